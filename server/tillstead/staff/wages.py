"""Hourly earnings."""

import datetime as dt
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.audit.log import Actor
from tillstead.business.models import Business
from tillstead.business.periods import clamp_to_open_period
from tillstead.core.clock import get_today
from tillstead.core.money import ZERO, round_money
from tillstead.members.models import Member, PayType
from tillstead.staff.compensation import write_compensation_entries
from tillstead.staff.models import AttendanceRecord, CompensationEntry, CompensationType


def get_hourly_rate(member: Member, date: dt.date) -> Decimal:
    has_started = member.pay_start_date is None or member.pay_start_date <= date
    return member.pay_rate if member.pay_type is PayType.HOURLY and has_started else ZERO


def write_wage_difference(
    session: Session, actor: Actor, business: Business, member: Member, record: AttendanceRecord
) -> None:
    """Write the entry that brings the earnings of `record` to `round(hours * hourly_rate)`."""
    if record.hours is None or not record.hourly_rate:
        return
    earned_amount = session.scalar(
        select(func.sum(CompensationEntry.amount)).where(
            CompensationEntry.attendance_record_id == record.id
        )
    )
    difference = round_money(record.hours * record.hourly_rate) - (earned_amount or ZERO)
    if not difference:
        return
    entry = CompensationEntry(
        business_id=business.id,
        pos_id=record.pos_id,
        member_id=member.id,
        type=CompensationType.EARNED,
        amount=difference,
        # Just before midnight, a device clock that is ahead can date a record tomorrow.
        date=clamp_to_open_period(business, min(record.date, get_today(business.time_zone))),
        attendance_record_id=record.id,
    )
    write_compensation_entries(session, actor, business, member, [entry])
