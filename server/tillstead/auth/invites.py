from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.orm import Session

from tillstead.audit.log import (
    audit_changes,
    audit_creation,
    delete_with_audit,
    insert_with_audit,
)
from tillstead.auth.codes import generate_invite_code, hash_invite_code
from tillstead.auth.mail_templates import build_invite_mail
from tillstead.auth.models import Invite
from tillstead.auth.passwords import hash_password
from tillstead.auth.principals import load_member_principal
from tillstead.auth.schemas import (
    InviteAcceptance,
    InviteCreate,
    InvitePreview,
    InviteResponse,
    IssuedInvite,
)
from tillstead.business.locking import lock_business
from tillstead.business.models import Business
from tillstead.core.clock import get_now
from tillstead.core.errors import InvalidRequestError
from tillstead.core.principal import Principal, Role
from tillstead.core.records import find_created_record, get_record
from tillstead.core.scope import build_scope_filter
from tillstead.core.settings import get_settings
from tillstead.events.publishing import LiveEvent, publish_events
from tillstead.mail.outbox import cancel_mail, queue_mail
from tillstead.members.administration import create_member, publish_member_change, resolve_pos_ids
from tillstead.members.models import Member
from tillstead.pos.models import Pos

INVITE_LIFETIME = timedelta(days=7)


def build_pending_filter() -> ColumnElement[bool]:
    """Match the usable invites. A former admin must not regain access with a code they kept."""
    is_issuer_admin = exists().where(
        Member.id == Invite.issued_by, Member.role == Role.ADMIN, Member.active
    )
    return and_(Invite.expires_at > get_now(), is_issuer_admin)


def assign_new_code(principal: Principal, invite: Invite) -> str:
    code = generate_invite_code()
    invite.code_hash = hash_invite_code(code)
    invite.issued_by = principal.member_id
    invite.expires_at = get_now() + INVITE_LIFETIME
    return code


def deliver_code(session: Session, invite: Invite, code: str) -> IssuedInvite:
    """Queue the invite's mail if it has an email, and return the only reply that holds `code`."""
    is_mail_queued = invite.email is not None and get_settings().is_mail_configured
    if is_mail_queued:
        mail = build_invite_mail(
            invite,
            code,
            issuer_name=session.get_one(Member, invite.issued_by).display_name,
            business_name=session.get_one(Business, invite.business_id).name,
            lifetime=INVITE_LIFETIME,
        )
        queue_mail(session, mail)
    fields = dict(InviteResponse.model_validate(invite))
    return IssuedInvite(code=code, is_mail_queued=is_mail_queued, **fields)


def create_invite(session: Session, principal: Principal, body: InviteCreate) -> IssuedInvite:
    if find_created_record(session, principal, Invite, body.id):
        # Only the hash of the first request's code is stored, so a retry needs a new code.
        return renew_invite(session, principal, body.id)
    invite = Invite(
        id=body.id,
        business_id=principal.business_id,
        email=body.email,
        role=body.role,
        pos_ids=resolve_pos_ids(session, principal, body.role, body.pos_ids),
    )
    code = assign_new_code(principal, invite)
    insert_with_audit(session, principal, invite)
    publish_invite_change(session, invite)
    return deliver_code(session, invite, code)


def renew_invite(session: Session, principal: Principal, invite_id: UUID) -> IssuedInvite:
    invite = get_record(session, principal, Invite, invite_id, for_update=True)
    with audit_changes(session, principal, invite):
        code = assign_new_code(principal, invite)
    publish_invite_change(session, invite)
    return deliver_code(session, invite, code)


def delete_invite(
    session: Session, principal: Principal, invite: Invite, action: str = "delete"
) -> None:
    delete_with_audit(session, principal, invite, action)
    cancel_mail(session, invite.id)
    publish_invite_change(session, invite)


def delete_invites_by_email(session: Session, principal: Principal, email: str) -> None:
    """Delete the business's unused invites to `email`, with their unsent mail."""
    query = select(Invite).where(build_scope_filter(principal, Invite), Invite.email == email)
    for invite in session.scalars(query.with_for_update()).all():
        delete_invite(session, principal, invite)


def get_pending_invite(session: Session, code: str, *, for_update: bool = False) -> Invite:
    query = select(Invite).where(Invite.code_hash == hash_invite_code(code), build_pending_filter())
    invite = session.scalar(query.with_for_update() if for_update else query)
    if invite is None:
        message = "code is unknown, expired, revoked or already used"
        raise InvalidRequestError("invalid_invite_code", message, field="code")
    return invite


def preview_invite(session: Session, code: str) -> InvitePreview:
    invite = get_pending_invite(session, code)
    return InvitePreview(
        business_name=session.get_one(Business, invite.business_id).name,
        issuer_name=session.get_one(Member, invite.issued_by).display_name,
        role=invite.role,
        pos_names=[session.get_one(Pos, pos_id).name for pos_id in invite.pos_ids],
        email=invite.email,
    )


def accept_invite(session: Session, body: InviteAcceptance) -> Member:
    business_id = get_pending_invite(session, body.code).business_id
    password_hash = hash_password(body.password)
    # Check again under the locks: the invite can have been used, or its issuer demoted, meanwhile.
    lock_business(session, business_id, is_shared=True)
    invite = get_pending_invite(session, body.code, for_update=True)
    member = create_member(
        session,
        business_id=business_id,
        email=body.email,
        password_hash=password_hash,
        display_name=body.display_name,
        role=invite.role,
        pos_ids=invite.pos_ids,
    )
    principal = load_member_principal(session, member.id)
    audit_creation(session, principal, member)
    delete_invite(session, principal, invite, action="accept")
    publish_member_change(session, member)
    return member


def publish_invite_change(session: Session, invite: Invite) -> None:
    publish_events(session, LiveEvent(business_id=invite.business_id, entity="invite"))
