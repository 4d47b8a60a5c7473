from fastapi import APIRouter

from tillstead.auth import account, password_resets
from tillstead.auth.dependencies import AnyPrincipal, AuthSessionId, ClientAddress
from tillstead.auth.rate_limits import LimitedAction, clear_account_attempts, enforce_rate_limit
from tillstead.auth.schemas import (
    AccountDeletion,
    LoginResponse,
    PasswordChange,
    ProfileUpdate,
    ResetConfirmation,
    ResetRequest,
    ResetResponse,
)
from tillstead.auth.sessions import start_session
from tillstead.core.database import RequestSession
from tillstead.core.settings import get_settings
from tillstead.members.schemas import MemberProfile
from tillstead.staff.location_retention import delete_member_locations
from tillstead.staff.member_changes import apply_member_change

router = APIRouter(prefix="/auth", tags=["auth"])


@router.patch("/account")
def update_own_account(
    session: RequestSession, principal: AnyPrincipal, body: ProfileUpdate
) -> MemberProfile:
    return MemberProfile.model_validate(account.update_account(session, principal, body))


@router.post("/account/delete", status_code=204)
def delete_own_account(
    session: RequestSession, principal: AnyPrincipal, address: ClientAddress, body: AccountDeletion
) -> None:
    """Delete the caller's login, sessions and locations. The business's records stay."""
    account.confirm_password(session, principal, body.password, address=address, field="password")
    member = account.delete_account(session, principal)
    apply_member_change(session, member)
    delete_member_locations(session, member.id)


@router.post("/password", status_code=204)
def change_password(
    session: RequestSession,
    principal: AnyPrincipal,
    auth_session_id: AuthSessionId,
    address: ClientAddress,
    body: PasswordChange,
) -> None:
    """Change the caller's password and revoke their other sessions."""
    account.confirm_password(
        session, principal, body.current_password, address=address, field="currentPassword"
    )
    account.set_password(session, principal, body.new_password, kept_session_id=auth_session_id)


@router.post("/password-reset")
def request_password_reset(
    session: RequestSession, address: ClientAddress, body: ResetRequest
) -> ResetResponse:
    """Mail a reset code. The reply is the same whether or not `email` has an account."""
    enforce_rate_limit(LimitedAction.RESET_REQUEST, address, body.email)
    is_mail_configured = get_settings().is_mail_configured
    if is_mail_configured:
        password_resets.request_password_reset(session, body.email)
    return ResetResponse(is_mail_configured=is_mail_configured)


@router.post("/password-reset/confirm")
def confirm_password_reset(
    session: RequestSession, address: ClientAddress, body: ResetConfirmation
) -> LoginResponse:
    """Set the password with a mailed code, revoke all sessions and start a new one."""
    enforce_rate_limit(LimitedAction.RESET_CONFIRMATION, address, body.email)
    member = password_resets.confirm_password_reset(session, body)
    clear_account_attempts(session, LimitedAction.LOGIN, body.email)
    return start_session(session, member)
