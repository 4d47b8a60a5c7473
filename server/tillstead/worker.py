"""Background jobs: `celery -A tillstead.worker worker --beat --pool solo`.

Each job is an idempotent sweep over database state, so a lost or repeated run is harmless.
"""

from collections.abc import Callable

from celery import Celery
from sqlalchemy import text

import tillstead.models  # noqa: F401  (resolves the foreign keys between features)
from tillstead.auth.expiry import purge_expired_auth_rows
from tillstead.core.database import begin_transaction, get_database_url
from tillstead.core.settings import get_settings
from tillstead.mail.delivery import send_queued_mail
from tillstead.mail.outbox import purge_expired_mail
from tillstead.staff.jobs import accrue_salaries, close_overdue_attendance, purge_expired_locations


def purge_delivered_broker_messages() -> None:
    """Delete the rows that Celery's PostgreSQL broker only marks as delivered."""
    if get_settings().celery_broker_url is None:
        with begin_transaction() as session:
            session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


JOB_INTERVAL_SECONDS: dict[Callable[[], None], int] = {
    send_queued_mail: 5,
    purge_expired_mail: 300,
    purge_expired_auth_rows: 900,
    purge_delivered_broker_messages: 900,
    close_overdue_attendance: 60,
    accrue_salaries: 900,
    purge_expired_locations: 3600,
}


def get_broker_url() -> str:
    if broker_url := get_settings().celery_broker_url:
        return broker_url.get_secret_value()
    return f"sqla+{get_database_url().render_as_string(hide_password=False)}"


app = Celery("tillstead", broker=get_broker_url())
for job, interval_seconds in JOB_INTERVAL_SECONDS.items():
    signature = app.task(job).s()
    app.add_periodic_task(interval_seconds, signature, name=job.__name__, expires=interval_seconds)
