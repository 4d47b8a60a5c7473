from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.client import get_error, run_concurrently
from tests.support.factories import create_member, create_pos, register_business
from tests.support.staff import POSITION, get_compensation_balance, record_shift
from tillstead.core.database import begin_transaction
from tillstead.staff.jobs import close_overdue_attendance


def test_clock_out_two_hours_after_clock_in_records_two_hours(employee, clock):
    employee.post("/attendance/clock-in", occurredAt="2027-03-15T12:00:00Z")
    clock.shift(timedelta(hours=2))

    record = employee.post("/attendance/clock-out", occurredAt="2027-03-15T14:00:00Z")

    assert (record["hours"], record["flags"]) == ("2.00", [])


def test_hours_round_half_up(employee):
    record = record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T09:07:30Z")

    assert record["hours"] == "1.13"


def test_night_shift_counts_on_the_clock_in_date(employee):
    record = record_shift(employee, "2027-03-14T22:00:00Z", "2027-03-15T06:00:00Z")

    assert (record["date"], record["hours"]) == ("2027-03-14", "8.00")


def test_night_shift_is_an_hour_shorter_when_daylight_saving_starts(http, clock):
    clock.move_to("2027-03-28T12:00:00+00:00")
    admin = register_business(http, timeZone="Europe/Berlin")

    record = record_shift(admin, "2027-03-27T22:00:00+01:00", "2027-03-28T06:00:00+02:00")

    assert record["hours"] == "7.00"


def test_record_date_is_in_the_business_time_zone(http):
    admin = register_business(http, timeZone="America/Mexico_City")

    record = admin.post("/attendance/clock-in", occurredAt="2027-03-15T05:30:00Z")

    assert record["date"] == "2027-03-14"


def test_second_clock_in_returns_409(employee):
    employee.post("/attendance/clock-in")

    response = employee.send("POST", "/attendance/clock-in")

    assert get_error(response) == (409, "already_clocked_in", None)


def test_one_of_two_concurrent_clock_ins_succeeds(employee):
    responses = run_concurrently(*[lambda: employee.send("POST", "/attendance/clock-in")] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_database_refuses_a_second_open_record(employee):
    closed_record = record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T09:00:00Z")
    employee.post("/attendance/clock-in")
    statement = text("UPDATE attendance_records SET clock_out = NULL WHERE id = :id")

    with pytest.raises(IntegrityError), begin_transaction() as session:
        session.execute(statement, {"id": closed_record["id"]})


def test_repeated_clock_in_returns_the_same_record(employee):
    record = employee.post("/attendance/clock-in", id=str(uuid4()))

    assert employee.post("/attendance/clock-in", id=record["id"]) == record


def test_clock_in_with_the_id_of_another_members_record_returns_404(employee, agent):
    record = agent.post("/attendance/clock-in")

    response = employee.send("POST", "/attendance/clock-in", id=record["id"])

    assert get_error(response) == (404, "not_found", "id")


def test_repeated_clock_out_leaves_the_next_shift_open(employee):
    event_id = str(uuid4())
    employee.post("/attendance/clock-in")
    employee.post("/attendance/clock-out", id=event_id)
    next_record = employee.post("/attendance/clock-in")

    employee.post("/attendance/clock-out", id=event_id)

    assert employee.list_items("/attendance", isOpen=True) == [next_record]


def test_clock_out_without_an_open_record_returns_409(employee):
    record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T09:00:00Z")

    response = employee.send("POST", "/attendance/clock-out")

    assert get_error(response) == (409, "not_clocked_in", None)


def test_clock_out_before_the_clock_in_returns_422(employee):
    employee.post("/attendance/clock-in")

    response = employee.send("POST", "/attendance/clock-out", occurredAt="2027-03-15T11:00:00Z")

    assert get_error(response) == (422, "clock_out_before_clock_in", "occurredAt")


@pytest.mark.parametrize("route", ["/attendance/clock-in", "/attendance/clock-out"])
def test_event_more_than_five_minutes_ahead_returns_422(employee, route):
    response = employee.send("POST", route, occurredAt="2027-03-15T12:07:00Z")

    assert get_error(response) == (422, "future_time", "occurredAt")


@pytest.mark.parametrize(
    "fields",
    [
        {"occurredAt": "2027-03-15T11:00:00"},
        {"occurredAt": "0001-01-01T00:00:00+14:00"},
        {"latitude": 51.45},
        {"latitude": 91, "longitude": 0},
    ],
)
def test_invalid_clock_in_returns_422(agent, fields):
    assert agent.send("POST", "/attendance/clock-in", **fields).status_code == 422


@pytest.mark.parametrize(
    ("occurred_at", "expected_flags"),
    [("2027-03-15T11:57:00Z", []), ("2027-03-15T11:54:00Z", ["synced_late"])],
)
def test_clock_in_is_flagged_when_over_five_minutes_late(employee, occurred_at, expected_flags):
    record = employee.post("/attendance/clock-in", occurredAt=occurred_at)

    assert (record["clockIn"], record["flags"]) == (occurred_at, expected_flags)


@pytest.mark.parametrize("occurred_at", ["2027-03-15T07:00:00Z", "2027-03-15T09:00:00Z"])
def test_clock_in_before_the_end_of_another_record_returns_409(employee, occurred_at):
    record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T10:00:00Z")

    response = employee.send("POST", "/attendance/clock-in", occurredAt=occurred_at)

    assert get_error(response) == (409, "attendance_overlap", None)


@pytest.mark.parametrize(
    ("role", "is_tracked", "expected_flags"),
    [
        ("agent", True, ["no_location"]),
        ("agent", False, ["no_location"]),
        ("employee", True, ["no_location"]),
        ("employee", False, []),
    ],
)
def test_clock_in_without_coordinates_is_flagged_for_agents_and_tracked_members(
    admin, role, is_tracked, expected_flags
):
    member = create_member(admin, role, trackLocation=is_tracked)

    assert member.post("/attendance/clock-in")["flags"] == expected_flags


def test_agent_clock_in_keeps_its_position(agent):
    record = agent.post("/attendance/clock-in", **POSITION)

    assert (record["latitude"], record["longitude"], record["flags"]) == (51.4501, -2.5987, [])


def test_untracked_employee_clock_in_discards_its_position(employee):
    assert employee.post("/attendance/clock-in", **POSITION)["latitude"] is None


def test_clock_in_defaults_to_the_members_first_pos(admin):
    pos_id = create_pos(admin)["id"]
    member = create_member(admin, "employee", [pos_id, admin.pos_id])

    assert member.post("/attendance/clock-in")["posId"] == pos_id


def test_clock_in_at_a_pos_outside_the_scope_returns_404(employee, other_manager):
    response = employee.send("POST", "/attendance/clock-in", posId=other_manager.pos_id)

    assert get_error(response) == (404, "not_found", "posId")


@pytest.mark.parametrize("route", ["/attendance/clock-in", "/attendance/clock-out"])
def test_next_event_closes_an_overdue_record_at_sixteen_hours(employee, clock, route):
    record_id = employee.post("/attendance/clock-in", occurredAt="2027-03-15T12:00:00Z")["id"]
    clock.shift(timedelta(hours=20))

    employee.post(route)

    record = employee.get(f"/attendance/{record_id}")
    assert (record["clockOut"], record["flags"]) == ("2027-03-16T04:00:00Z", ["auto_closed"])


@pytest.fixture
def auto_closed_record(employee, clock):
    record = employee.post("/attendance/clock-in", occurredAt="2027-03-15T12:00:00Z")
    clock.shift(timedelta(hours=20))
    close_overdue_attendance()
    return record


def test_late_clock_out_replaces_the_auto_close(employee, auto_closed_record):
    record = employee.post("/attendance/clock-out", occurredAt="2027-03-15T20:00:00Z")

    assert (record["hours"], record["flags"]) == ("8.00", ["synced_late"])


def test_late_clock_out_corrects_the_auto_closed_wages(employee, auto_closed_record):
    employee.post("/attendance/clock-out", occurredAt="2027-03-15T20:00:00Z")

    assert get_compensation_balance(employee, employee) == "120.00"


def test_late_clock_out_finds_its_record_during_the_next_shift(employee, auto_closed_record):
    employee.post("/attendance/clock-in")

    record = employee.post("/attendance/clock-out", occurredAt="2027-03-15T20:00:00Z")

    assert record["id"] == auto_closed_record["id"]


def test_clock_out_after_the_mark_keeps_the_auto_close(employee, auto_closed_record):
    record = employee.post("/attendance/clock-out")

    assert (record["hours"], record["flags"]) == ("16.00", ["auto_closed"])


def test_late_clock_out_keeps_a_managers_correction(employee, manager, auto_closed_record):
    path = f"/attendance/{auto_closed_record['id']}"
    manager.patch(path, clockOut="2027-03-15T18:00:00Z", reason="Left at six")

    record = employee.post("/attendance/clock-out", occurredAt="2027-03-15T20:00:00Z")

    assert record["hours"] == "6.00"


def test_earlier_shift_is_accepted_after_a_later_one(employee):
    record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T10:00:00Z")

    record = record_shift(employee, "2027-03-14T08:00:00Z", "2027-03-14T11:00:00Z")

    assert (record["date"], record["hours"]) == ("2027-03-14", "3.00")


def test_earlier_shift_without_a_clock_out_is_closed_before_the_later_one(employee):
    record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T10:00:00Z")
    employee.post("/attendance/clock-in", occurredAt="2027-03-14T08:00:00Z")

    assert employee.post("/attendance/clock-out")["clockOut"] == "2027-03-15T00:00:00Z"
