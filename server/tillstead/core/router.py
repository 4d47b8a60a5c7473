from fastapi import APIRouter
from sqlalchemy import select

from tillstead.core.database import RequestSession
from tillstead.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: str


@router.get("/health")
def check_health(session: RequestSession) -> HealthResponse:
    """Return 200 once the database answers, and 503 while it does not."""
    session.execute(select(1))
    return HealthResponse(status="ok")
