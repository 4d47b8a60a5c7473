from datetime import date, timedelta

from tillstead.business.models import Business
from tillstead.core.clock import get_today
from tillstead.core.errors import ConflictError, InvalidRequestError


def require_open_date(business: Business, posting_date: date, field: str = "date") -> None:
    """Raise unless `posting_date` is after the lock date and not after today."""
    today = get_today(business.time_zone)
    if posting_date > today:
        message = f"{field} {posting_date} is after today {today}"
        raise InvalidRequestError("future_date", message, field=field)
    if business.lock_date and posting_date <= business.lock_date:
        message = f"{field} {posting_date} is on or before lockDate {business.lock_date}"
        raise ConflictError("period_locked", message, field=field, lock_date=business.lock_date)


def clamp_to_open_period(business: Business, posting_date: date) -> date:
    """Return `posting_date`, or the first open day if it is locked."""
    if business.lock_date and posting_date <= business.lock_date:
        return business.lock_date + timedelta(days=1)
    return posting_date


def get_fiscal_year_start(business: Business, reference_date: date) -> date:
    is_before_start_month = reference_date.month < business.fiscal_start_month
    year = reference_date.year - 1 if is_before_start_month else reference_date.year
    return date(year, business.fiscal_start_month, 1)
