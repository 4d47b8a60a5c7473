"""Password reset by mailed code. Neither step reveals whether an account exists.

Codes are hashed with bcrypt, which runs for unknown emails too and so equalizes response times.
"""

from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillstead.auth.account import set_password
from tillstead.auth.codes import generate_reset_code, normalize_code
from tillstead.auth.mail_templates import build_reset_mail
from tillstead.auth.models import PasswordReset
from tillstead.auth.passwords import hash_password, verify_password
from tillstead.auth.principals import load_member_principal
from tillstead.auth.schemas import ResetConfirmation
from tillstead.core.clock import get_now
from tillstead.core.database import acquire_advisory_lock, begin_transaction
from tillstead.core.errors import InvalidRequestError
from tillstead.mail.outbox import queue_mail
from tillstead.members.models import Member

RESET_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPTS_PER_CODE = 5


def request_password_reset(session: Session, email: str) -> None:
    """Mail a new code to the active member with `email`, if any. It replaces an earlier code."""
    code = generate_reset_code()
    code_hash = hash_password(normalize_code(code))
    member = session.scalar(select(Member).where(Member.email == email, Member.active))
    if member is None:
        return
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": get_now() + RESET_LIFETIME}
    statement = insert(PasswordReset).values(member_id=member.id, **values)
    session.execute(statement.on_conflict_do_update(index_elements=["member_id"], set_=values))
    queue_mail(session, build_reset_mail(member, code, lifetime=RESET_LIFETIME))


def consume_code_attempt(email: str) -> PasswordReset | None:
    """Return the reset of `email` if it has an attempt left, and count that attempt."""
    statement = (
        update(PasswordReset)
        .where(
            PasswordReset.member_id.in_(
                select(Member.id).where(Member.email == email, Member.active)
            ),
            PasswordReset.expires_at > get_now(),
            PasswordReset.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
        .values(attempt_count=PasswordReset.attempt_count + 1)
        .returning(PasswordReset)
    )
    # A separate transaction keeps the count when the request rolls back.
    with begin_transaction() as session:
        return session.scalar(statement)


def confirm_password_reset(session: Session, body: ResetConfirmation) -> Member:
    # Serializes concurrent uses of one code, so that only the first finds it.
    acquire_advisory_lock(session, f"password_reset:{body.email}")
    reset = consume_code_attempt(body.email)
    is_code_valid = verify_password(normalize_code(body.code), reset.code_hash if reset else None)
    if reset is None or not is_code_valid:
        message = "code is incorrect, expired, already used or out of attempts"
        raise InvalidRequestError("invalid_reset_code", message, field="code")
    principal = load_member_principal(session, reset.member_id)
    set_password(session, principal, body.password, kept_session_id=None)
    return session.get_one(Member, reset.member_id)
