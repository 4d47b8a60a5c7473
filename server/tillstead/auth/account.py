"""The changes that members make to their own accounts."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes, write_audit_event
from tillstead.auth.invites import delete_invites_by_email
from tillstead.auth.models import AuthSession, PasswordReset
from tillstead.auth.passwords import hash_password, verify_password
from tillstead.auth.rate_limits import LimitedAction, enforce_rate_limit
from tillstead.auth.schemas import ProfileUpdate
from tillstead.business.locking import lock_business
from tillstead.core.errors import InvalidRequestError
from tillstead.core.principal import Principal
from tillstead.core.records import get_record
from tillstead.core.schemas import assign_fields
from tillstead.mail.outbox import cancel_mail
from tillstead.members.administration import (
    has_active_member,
    publish_member_change,
    require_active_admin,
)
from tillstead.members.models import Member


def lock_own_member(session: Session, principal: Principal) -> Member:
    return get_record(session, principal, Member, principal.member_id, for_update=True)


def update_account(session: Session, principal: Principal, body: ProfileUpdate) -> Member:
    member = lock_own_member(session, principal)
    with audit_changes(session, principal, member):
        assign_fields(member, body)
    publish_member_change(session, member)
    return member


def confirm_password(
    session: Session, principal: Principal, password: str, *, address: str, field: str
) -> None:
    enforce_rate_limit(LimitedAction.PASSWORD_CONFIRMATION, address, str(principal.member_id))
    if not verify_password(password, session.get_one(Member, principal.member_id).password_hash):
        # Not 401, which tells a client that its token is no longer valid.
        raise InvalidRequestError("incorrect_password", f"{field} is incorrect", field=field)


def revoke_credentials(session: Session, member_id: UUID, kept_session_id: UUID | None) -> None:
    """Revoke the member's reset code, and all sessions except `kept_session_id`."""
    is_revoked = (AuthSession.member_id == member_id, AuthSession.id != kept_session_id)
    session.execute(delete(AuthSession).where(*is_revoked))
    session.execute(delete(PasswordReset).where(PasswordReset.member_id == member_id))
    cancel_mail(session, member_id)


def set_password(
    session: Session, principal: Principal, password: str, *, kept_session_id: UUID | None
) -> None:
    password_hash = hash_password(password)
    member = lock_own_member(session, principal)
    member.password_hash = password_hash
    revoke_credentials(session, member.id, kept_session_id)
    write_audit_event(session, principal, "change_password", member)
    publish_member_change(session, member)


def delete_account(session: Session, principal: Principal) -> Member:
    """Remove the login. The member row stays, because the business's records refer to it."""
    # The exclusive lock prevents two admins from leaving concurrently.
    lock_business(session, principal.business_id, is_shared=False)
    member = lock_own_member(session, principal)
    if member.email:
        delete_invites_by_email(session, principal, member.email)
    with audit_changes(session, principal, member, action="delete_account"):
        member.email = None
        member.password_hash = None
        member.active = False
        member.track_location = False
    if has_active_member(session, principal.business_id):
        require_active_admin(session, principal.business_id)
    revoke_credentials(session, member.id, kept_session_id=None)
    publish_member_change(session, member)
    return member
