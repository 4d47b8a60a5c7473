from fastapi import APIRouter

from tillstead.auth.dependencies import ClientAddress
from tillstead.auth.rate_limits import LimitedAction, enforce_rate_limit
from tillstead.auth.schemas import LoginResponse
from tillstead.auth.sessions import start_session
from tillstead.core.database import RequestSession
from tillstead.onboarding import registration
from tillstead.onboarding.schemas import RegisterRequest

router = APIRouter(tags=["auth"])


@router.post("/auth/register", status_code=201)
def register_business(
    session: RequestSession, address: ClientAddress, body: RegisterRequest
) -> LoginResponse:
    enforce_rate_limit(LimitedAction.REGISTRATION, address, body.email)
    return start_session(session, registration.register_business(session, body))
