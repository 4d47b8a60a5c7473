from fastapi import APIRouter

from tillstead.auth import sessions
from tillstead.auth.dependencies import AnyPrincipal, AuthSessionId
from tillstead.auth.schemas import LoginRequest, LoginResponse, SessionResponse
from tillstead.core.database import RequestSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(session: RequestSession, body: LoginRequest) -> LoginResponse:
    return sessions.start_session(session, sessions.authenticate_member(session, body))


@router.post("/logout", status_code=204)
def log_out(auth_session_id: AuthSessionId, session: RequestSession) -> None:
    sessions.revoke_session(session, auth_session_id)


@router.get("/session")
def get_session(session: RequestSession, principal: AnyPrincipal) -> SessionResponse:
    return sessions.describe_session(session, principal)
