from fastapi import APIRouter

from tillstead.auth import sessions
from tillstead.auth.dependencies import AnyPrincipal, AuthSessionId, ClientAddress
from tillstead.auth.rate_limits import LimitedAction, clear_account_attempts, enforce_rate_limit
from tillstead.auth.schemas import LoginRequest, LoginResponse, SessionResponse
from tillstead.core.database import RequestSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(session: RequestSession, address: ClientAddress, body: LoginRequest) -> LoginResponse:
    enforce_rate_limit(LimitedAction.LOGIN, address, body.email)
    member = sessions.authenticate_member(session, body)
    clear_account_attempts(session, LimitedAction.LOGIN, body.email)
    return sessions.start_session(session, member)


@router.post("/logout", status_code=204)
def log_out(auth_session_id: AuthSessionId, session: RequestSession) -> None:
    sessions.revoke_session(session, auth_session_id)


@router.get("/session")
def get_session(session: RequestSession, principal: AnyPrincipal) -> SessionResponse:
    return sessions.describe_session(session, principal)
