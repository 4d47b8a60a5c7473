"""Monthly salaries.

Pay terms apply from their start date to each day that is not accrued yet. A new rate under the
same start date therefore covers the whole current month, and a new start date splits it.
"""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.audit.log import SystemActor
from tillstead.business.models import Business
from tillstead.business.periods import clamp_to_open_period
from tillstead.core.clock import get_today
from tillstead.core.fields import MIN_DATE
from tillstead.core.money import round_money, sum_amounts
from tillstead.core.periods import ONE_DAY, Period, get_next_period_start
from tillstead.members.models import Member, PayType
from tillstead.staff.access import get_default_pos_id
from tillstead.staff.compensation import write_compensation_entries
from tillstead.staff.models import (
    AttendanceRecord,
    CompensationEntry,
    CompensationType,
    SalaryPeriod,
)


def get_month_end(date: dt.date) -> dt.date:
    return get_next_period_start(Period.MONTH, date) - ONE_DAY


def load_periods(session: Session, member: Member) -> Sequence[SalaryPeriod]:
    query = select(SalaryPeriod).where(SalaryPeriod.member_id == member.id)
    return session.scalars(query.order_by(SalaryPeriod.id)).all()


def get_first_unaccrued_date(session: Session, member: Member) -> dt.date:
    query = select(func.max(CompensationEntry.salary_end_date))
    last_date = session.scalar(query.where(CompensationEntry.member_id == member.id))
    return last_date + ONE_DAY if last_date else MIN_DATE


def get_first_date_after_wages(session: Session, member: Member) -> dt.date:
    query = select(func.max(AttendanceRecord.date)).where(AttendanceRecord.hourly_rate > 0)
    last_date = session.scalar(query.where(AttendanceRecord.member_id == member.id))
    return last_date + ONE_DAY if last_date else MIN_DATE


def truncate_periods(periods: Sequence[SalaryPeriod], end_date: dt.date) -> None:
    for period in periods:
        period.end_date = min(period.end_date or end_date, end_date)


def update_periods(session: Session, member: Member, today: dt.date) -> None:
    """Make the member's salary periods reflect the current pay terms and active status."""
    periods = load_periods(session, member)
    pay_start_date = member.pay_start_date or today
    has_same_terms = bool(periods) and periods[-1].pay_start_date == pay_start_date
    if not member.active:
        truncate_periods(periods, today)
    elif member.pay_type is not PayType.MONTHLY:
        truncate_periods(periods, max(pay_start_date, today) - ONE_DAY)
    elif has_same_terms and periods[-1].end_date is None:
        periods[-1].monthly_rate = member.pay_rate
    else:
        # A resumed salary skips the interruption. No salary covers days that earned hourly wages.
        resume_date = today if has_same_terms else MIN_DATE
        start_date = max(pay_start_date, resume_date, get_first_date_after_wages(session, member))
        truncate_periods(periods, start_date - ONE_DAY)
        period = SalaryPeriod(
            business_id=member.business_id,
            member_id=member.id,
            monthly_rate=member.pay_rate,
            pay_start_date=pay_start_date,
            start_date=start_date,
        )
        session.add(period)
    session.flush()


def count_covered_days(period: SalaryPeriod, start_date: dt.date, end_date: dt.date) -> int:
    overlap = min(period.end_date or end_date, end_date) - max(period.start_date, start_date)
    return max(overlap.days + 1, 0)


def calculate_salary(
    periods: Sequence[SalaryPeriod], start_date: dt.date, end_date: dt.date
) -> Decimal:
    """Return the salary for an inclusive range of days within one month."""
    rate_days = sum_amounts(
        period.monthly_rate * count_covered_days(period, start_date, end_date) for period in periods
    )
    return round_money(rate_days / get_month_end(start_date).day)


def accrue_salary(session: Session, business: Business, member: Member) -> None:
    """Accrue each finished month, and at once the last days of a deactivated member."""
    today = get_today(business.time_zone)
    update_periods(session, member, today)
    periods = load_periods(session, member)
    if not periods:
        return
    last_due_date = today.replace(day=1) - ONE_DAY if member.active else today
    last_date = min(last_due_date, max(period.end_date or today for period in periods))
    first_date = min(period.start_date for period in periods)
    start_date = max(first_date, get_first_unaccrued_date(session, member))

    entries = []
    while start_date <= last_date:
        end_date = min(get_month_end(start_date), last_date)
        if amount := calculate_salary(periods, start_date, end_date):
            entry = CompensationEntry(
                business_id=business.id,
                pos_id=get_default_pos_id(session, member),
                member_id=member.id,
                type=CompensationType.EARNED,
                amount=amount,
                date=clamp_to_open_period(business, end_date),
                salary_end_date=end_date,
            )
            entries.append(entry)
        start_date = end_date + ONE_DAY
    write_compensation_entries(session, SystemActor(business.id), business, member, entries)
