"""Background jobs: `celery -A tillstead.worker worker --beat`.

Each job is an idempotent sweep over database state, so a lost or repeated run is harmless.
"""

from collections.abc import Callable

from celery import Celery

import tillstead.models  # noqa: F401  (resolves the foreign keys between features)
from tillstead.auth.sessions import purge_expired_sessions
from tillstead.core.database import get_database_url
from tillstead.core.settings import get_settings

JOB_INTERVAL_SECONDS: dict[Callable[[], None], int] = {
    purge_expired_sessions: 3600,
}


def get_broker_url() -> str:
    if broker_url := get_settings().celery_broker_url:
        return broker_url.get_secret_value()
    return f"sqla+{get_database_url().render_as_string(hide_password=False)}"


app = Celery("tillstead", broker=get_broker_url())
for job, interval_seconds in JOB_INTERVAL_SECONDS.items():
    signature = app.task(job).s()
    app.add_periodic_task(interval_seconds, signature, name=job.__name__, expires=interval_seconds)
