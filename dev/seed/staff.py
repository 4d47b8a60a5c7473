"""The demo's shifts, agents' routes, salaries and payouts."""

from datetime import date, datetime, timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from seed.demo import Demo
from seed.routes import STOPS_BY_LOGIN, get_coordinates, insert_route
from tillstead.business.models import Business
from tillstead.core.clock import get_day_start, get_local_date
from tillstead.members.models import Member, PayType
from tillstead.staff.attendance import assign_clock_out, auto_close_record
from tillstead.staff.compensation import get_compensation_balances
from tillstead.staff.manual_entries import create_entry
from tillstead.staff.models import AttendanceFlag, AttendanceRecord
from tillstead.staff.salaries import accrue_salary
from tillstead.staff.schemas import CompensationCreate
from tillstead.staff.wages import write_wage_difference

# By login: (weekdays with Monday as 0, start hour, duration in hours)
SCHEDULES = {
    "manager": ((0, 1, 3, 4, 5), 8, 6),
    "priya": ((1, 2, 3, 4, 5), 8.5, 5.5),
    "agent": ((0, 1, 2, 3, 4, 5), 9, 4.5),
    "amara": ((0, 1, 2, 3, 4), 10, 4.5),
    "employee": ((1, 3, 4, 5), 11, 4),
    "tom": ((2, 4, 5), 12, 3.5),
    "yuki": ((4, 5, 6), 10, 3),
}
# The members who are clocked in when seeding ends.
OPEN_HOURS_BY_LOGIN = {"manager": 3.1, "agent": 2.6, "amara": 1.9, "yuki": 1.2}
# By (login, days before today). These shifts take place whatever the weekday.
FLAGS = {
    ("tom", 2): AttendanceFlag.AUTO_CLOSED,
    ("amara", 3): AttendanceFlag.NO_LOCATION,
    ("agent", 1): AttendanceFlag.SYNCED_LATE,
}
# By days before today.
MANUAL_ENTRIES = {
    1: ("employee", {"type": "advance", "amount": 40, "note": "Bus pass"}),
    3: ("agent", {"type": "earned", "amount": 75, "note": "Won the Hotel Meridian account"}),
}
ROUTE_DAY_COUNT = 7
PAY_INTERVAL_DAYS = 14
DAYS_SINCE_LAST_PAYMENT = 9


def insert_record(
    session: Session, demo: Demo, login: str, clock_in: datetime, flag: AttendanceFlag | None
) -> AttendanceRecord:
    member = session.get_one(Member, demo.members[login].member_id)
    has_position = login in STOPS_BY_LOGIN and flag is not AttendanceFlag.NO_LOCATION
    record = AttendanceRecord(
        business_id=member.business_id,
        pos_id=member.pos_ids[0],
        member_id=member.id,
        date=get_local_date(clock_in, demo.admin.time_zone),
        clock_in=clock_in,
        flags=[flag] if flag else [],
        **(get_coordinates(STOPS_BY_LOGIN[login][0]) if has_position else {}),
    )
    session.add(record)
    session.flush()
    return record


def seed_open_shifts(session: Session, demo: Demo) -> None:
    for login, hours in OPEN_HOURS_BY_LOGIN.items():
        record = insert_record(session, demo, login, demo.end_time - timedelta(hours=hours), None)
        if stops := STOPS_BY_LOGIN.get(login):
            insert_route(session, demo.random, record, stops, demo.end_time, timedelta())


def seed_closed_shift(session: Session, demo: Demo, login: str, day: date, age_days: int) -> None:
    weekdays, start_hour, hours = SCHEDULES[login]
    flag = FLAGS.get((login, age_days))
    if day.weekday() not in weekdays and flag is None:
        return
    midnight = get_day_start(day, demo.admin.time_zone)
    clock_in = midnight + timedelta(hours=start_hour, minutes=demo.random.randint(-10, 10))
    clock_out = clock_in + timedelta(hours=hours, minutes=demo.random.randint(-20, 30))
    record = insert_record(session, demo, login, clock_in, flag)
    business = session.get_one(Business, record.business_id)
    member = session.get_one(Member, record.member_id)
    if flag is AttendanceFlag.AUTO_CLOSED:
        auto_close_record(session, business, member, record, record.auto_close_time)
        return
    record.clock_out_id = uuid4()
    assign_clock_out(record, member, clock_out)
    write_wage_difference(session, demo.members[login], business, member, record)
    if record.latitude and age_days <= ROUTE_DAY_COUNT:
        gap_duration = timedelta(minutes=40 if flag else 0)
        insert_route(session, demo.random, record, STOPS_BY_LOGIN[login], clock_out, gap_duration)


def pay_balances(session: Session, demo: Demo, day: date) -> None:
    member_ids = [principal.member_id for principal in demo.members.values()]
    for member_id, balance in get_compensation_balances(session, demo.admin, member_ids).items():
        if balance > 0:
            body = CompensationCreate(
                member_id=member_id, type="paid", amount=balance, date=day, method="bank_transfer"
            )
            create_entry(session, demo.admin, body)


def accrue_salaries(session: Session, demo: Demo) -> None:
    business = session.get_one(Business, demo.admin.business_id)
    for principal in demo.members.values():
        member = session.get_one(Member, principal.member_id)
        if member.pay_type is PayType.MONTHLY:
            accrue_salary(session, business, member)


def seed_staff_day(session: Session, demo: Demo, day: date, day_index: int) -> None:
    demo.set_time(day, 16.5)
    age_days = (get_local_date(demo.end_time, demo.admin.time_zone) - day).days
    if day_index == 0 or day.day == 1:
        accrue_salaries(session, demo)
    if age_days == 0:
        seed_open_shifts(session, demo)
        return
    for login in SCHEDULES:
        seed_closed_shift(session, demo, login, day, age_days)
    if age_days % PAY_INTERVAL_DAYS == DAYS_SINCE_LAST_PAYMENT:
        pay_balances(session, demo, day)
    if age_days in MANUAL_ENTRIES:
        login, fields = MANUAL_ENTRIES[age_days]
        body = CompensationCreate(member_id=demo.members[login].member_id, date=day, **fields)
        create_entry(session, demo.admin, body)
