from fastapi import APIRouter

from tillstead.auth.dependencies import AdminPrincipal
from tillstead.business.schemas import BusinessResponse
from tillstead.core.database import RequestSession
from tillstead.onboarding import financial_mode
from tillstead.onboarding.schemas import FinancialModeUpdate, OpeningPreview

router = APIRouter(prefix="/business", tags=["business"])


@router.get("/opening-balances")
def preview_opening_balances(session: RequestSession, principal: AdminPrincipal) -> OpeningPreview:
    """Return the figures that turning financial mode on would book, for the admin to confirm."""
    return financial_mode.preview_opening_balances(session, principal)


@router.put("/financial-mode")
def set_financial_mode(
    session: RequestSession, principal: AdminPrincipal, body: FinancialModeUpdate
) -> BusinessResponse:
    business = financial_mode.set_financial_mode(session, principal, body)
    return BusinessResponse.model_validate(business)
