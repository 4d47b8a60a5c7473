from sqlalchemy.orm import Session

from tillstead.accounting.default_chart import create_default_accounts
from tillstead.audit.log import audit_creation
from tillstead.auth.passwords import hash_password
from tillstead.auth.principals import load_member_principal
from tillstead.business.models import Business
from tillstead.core.principal import Role
from tillstead.members.administration import create_member
from tillstead.members.models import Member
from tillstead.onboarding.schemas import RegisterRequest
from tillstead.pos.schemas import PosCreate
from tillstead.pos.units import create_pos

FIRST_POS_NAME = "Main store"


def register_business(session: Session, body: RegisterRequest) -> Member:
    """Create a business with its admin, one POS, one warehouse and the chart of accounts."""
    business = Business(**body.business.model_dump())
    session.add(business)
    session.flush()
    first_pos = PosCreate(name=FIRST_POS_NAME)
    admin = create_member(
        session,
        business_id=business.id,
        email=body.email,
        password_hash=hash_password(body.password),
        display_name=body.display_name,
        role=Role.ADMIN,
        pos_ids=[first_pos.id],
    )
    principal = load_member_principal(session, admin.id)
    for record in (business, admin):
        audit_creation(session, principal, record)
    create_default_accounts(session, business.id)
    create_pos(session, principal, first_pos)
    return admin
