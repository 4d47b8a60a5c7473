from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes
from tillstead.business.locking import lock_business
from tillstead.business.models import Business
from tillstead.business.schemas import BusinessUpdate
from tillstead.core.clock import get_today
from tillstead.core.errors import InvalidRequestError
from tillstead.core.principal import Principal
from tillstead.core.schemas import assign_fields
from tillstead.events.publishing import LiveEvent, publish_events


def update_business(session: Session, principal: Principal, body: BusinessUpdate) -> Business:
    business = lock_business(session, principal.business_id, is_shared=False)
    today = get_today(business.time_zone)
    if body.lock_date and body.lock_date >= today:
        message = f"lockDate {body.lock_date} must be before today {today}"
        raise InvalidRequestError("lock_date_not_past", message, field="lockDate")
    with audit_changes(session, principal, business):
        assign_fields(business, body)
    publish_business_change(session, business)
    return business


def publish_business_change(session: Session, business: Business) -> None:
    event = LiveEvent(business_id=business.id, entity="business", entity_id=business.id)
    publish_events(session, event)
