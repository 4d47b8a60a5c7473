from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tillstead.business.models import Business
from tillstead.core.database import acquire_advisory_lock

BUSINESS_QUERY = (
    select(Business).where(Business.id == bindparam("id")).execution_options(populate_existing=True)
)


def lock_business(session: Session, business_id: UUID, *, is_shared: bool) -> Business:
    """Take the business lock, before any row lock, and return the current settings.

    Whatever saves a document or moves stock or money takes it shared. A change to the conditions
    of posting (financial mode, lock date, deactivation) takes it exclusive, and so waits for the
    posts in flight.
    """
    acquire_advisory_lock(session, f"business:{business_id}", is_shared=is_shared)
    return session.scalars(BUSINESS_QUERY, {"id": business_id}).one()
