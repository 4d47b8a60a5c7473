from datetime import timedelta

import pytest

from tests.support.client import run_concurrently
from tests.support.staff import POSITION, build_ping, list_dated_amounts, record_shift
from tillstead.staff.jobs import close_overdue_attendance, purge_expired_locations


def test_auto_close_leaves_a_record_of_under_sixteen_hours_open(employee, clock):
    record = employee.post("/attendance/clock-in")
    clock.shift(timedelta(hours=15, minutes=55))

    close_overdue_attendance()

    assert employee.list_items("/attendance", isOpen=True) == [record]


def test_auto_close_ends_and_flags_a_record_at_sixteen_hours(employee, clock):
    employee.post("/attendance/clock-in")
    clock.shift(timedelta(hours=20))

    close_overdue_attendance()

    (record,) = employee.list_items("/attendance")
    assert (record["hours"], record["flags"]) == ("16.00", ["auto_closed"])


def test_auto_close_earns_wages_once_when_run_twice(employee, clock):
    employee.post("/attendance/clock-in")
    clock.shift(timedelta(hours=20))

    close_overdue_attendance()
    close_overdue_attendance()

    assert list_dated_amounts(employee, employee) == [("2027-03-15", "240.00")]


def test_auto_close_earns_wages_once_when_run_concurrently(employee, clock):
    employee.post("/attendance/clock-in")
    clock.shift(timedelta(hours=20))

    run_concurrently(close_overdue_attendance, close_overdue_attendance)

    assert list_dated_amounts(employee, employee) == [("2027-03-15", "240.00")]


@pytest.fixture
def expiring_record(agent, clock):
    """Its clock-in and 10:00 ping are over 90 days old, and its 14:00 ping is not."""
    record = record_shift(agent, "2026-12-16T09:00:00Z", "2026-12-16T15:00:00Z", **POSITION)
    pings = [build_ping("2026-12-16T10:00:00Z"), build_ping("2026-12-16T14:00:00Z")]
    agent.post("/locations", pings=pings)
    clock.shift(timedelta(days=1))
    return record


def test_purge_deletes_only_expired_pings_when_run_twice(agent, expiring_record):
    purge_expired_locations()
    purge_expired_locations()

    pings = agent.list_items("/locations", memberId=agent.member_id, date="2026-12-16")
    assert pings == [build_ping("2026-12-16T14:00:00Z")]


def test_purge_clears_the_clock_in_position_and_keeps_the_hours(agent, expiring_record):
    purge_expired_locations()

    record = agent.get(f"/attendance/{expiring_record['id']}")
    assert (record["latitude"], record["longitude"], record["hours"]) == (None, None, "6.00")
