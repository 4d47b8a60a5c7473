from fastapi import APIRouter

from tillstead.auth.dependencies import AdminPrincipal, AnyPrincipal
from tillstead.business import settings
from tillstead.business.models import Business
from tillstead.business.schemas import BusinessResponse, BusinessUpdate
from tillstead.core.database import RequestSession

router = APIRouter(prefix="/business", tags=["business"])


@router.get("")
def get_business(session: RequestSession, principal: AnyPrincipal) -> BusinessResponse:
    return BusinessResponse.model_validate(session.get_one(Business, principal.business_id))


@router.patch("")
def update_business(
    session: RequestSession, principal: AdminPrincipal, body: BusinessUpdate
) -> BusinessResponse:
    return BusinessResponse.model_validate(settings.update_business(session, principal, body))
