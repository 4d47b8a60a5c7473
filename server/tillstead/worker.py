"""Background jobs: `celery -A tillstead.worker beat`.

Each job is an idempotent sweep over database state, so a lost or repeated run is harmless.
"""

from collections.abc import Callable

from celery import Celery

import tillstead.models  # noqa: F401  (resolves the foreign keys between features)
from tillstead.auth.expiry import purge_expired_auth_rows
from tillstead.core.settings import get_settings
from tillstead.mail.delivery import send_queued_mail
from tillstead.mail.outbox import purge_expired_mail
from tillstead.staff.jobs import accrue_salaries, close_overdue_attendance, purge_expired_locations

JOB_INTERVAL_SECONDS: dict[Callable[[], None], int] = {
    send_queued_mail: 5,
    purge_expired_mail: 300,
    purge_expired_auth_rows: 900,
    close_overdue_attendance: 60,
    accrue_salaries: 900,
    purge_expired_locations: 3600,
}

# Invalid settings must stop the process at start-up, instead of failing each job.
get_settings()

app = Celery("tillstead", broker="memory://")
# Beat runs each job itself. A sweep needs no queue, and with PostgreSQL as the broker, beat never
# reconnects after a database outage.
app.conf.task_always_eager = True
for job, interval_seconds in JOB_INTERVAL_SECONDS.items():
    app.add_periodic_task(interval_seconds, app.task(job).s(), name=job.__name__)
