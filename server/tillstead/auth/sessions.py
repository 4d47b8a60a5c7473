from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tillstead.auth.models import AuthSession
from tillstead.auth.passwords import verify_password
from tillstead.auth.principals import load_member_principal
from tillstead.auth.schemas import LoginRequest, LoginResponse, SessionResponse
from tillstead.auth.tokens import issue_token
from tillstead.business.models import Business
from tillstead.core.errors import UnauthorizedError
from tillstead.core.principal import Principal
from tillstead.members.models import Member
from tillstead.pos.units import list_pos_units


def authenticate_member(session: Session, body: LoginRequest) -> Member:
    # The lock makes a concurrent password change wait, so that it also revokes this new session.
    query = select(Member).where(Member.email == body.email).with_for_update(read=True)
    member = session.scalar(query)
    is_password_valid = verify_password(body.password, member.password_hash if member else None)
    if member is None or not is_password_valid:
        raise UnauthorizedError("invalid_credentials", "email or password is incorrect")
    if not member.active:
        raise UnauthorizedError("member_inactive", f"member_id={member.id} is inactive")
    return member


def describe_session(session: Session, principal: Principal) -> SessionResponse:
    return SessionResponse.model_validate(
        {
            "member": session.get_one(Member, principal.member_id),
            "business": session.get_one(Business, principal.business_id),
            "pos_units": list_pos_units(session, principal),
        }
    )


def start_session(session: Session, member: Member) -> LoginResponse:
    description = describe_session(session, load_member_principal(session, member.id))
    return LoginResponse(token=issue_token(session, member), **dict(description))


def revoke_session(session: Session, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
