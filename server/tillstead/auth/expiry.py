from sqlalchemy import delete

from tillstead.auth.models import AuthSession, Invite, PasswordReset, RateLimitCounter
from tillstead.core.clock import get_now
from tillstead.core.database import begin_transaction


def purge_expired_auth_rows() -> None:
    for model in (AuthSession, Invite, PasswordReset, RateLimitCounter):
        with begin_transaction() as session:
            session.execute(delete(model).where(model.expires_at <= get_now()))
