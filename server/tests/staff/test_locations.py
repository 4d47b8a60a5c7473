from datetime import timedelta

import pytest

from tests.support.client import get_error
from tests.support.factories import create_member, register_business, update_member
from tests.support.staff import POSITION, build_ping, record_shift


@pytest.fixture
def open_record(agent):
    return agent.post("/attendance/clock-in", occurredAt="2027-03-15T08:00:00Z", **POSITION)


def upload_pings(client, *times, **fields):
    """Return (accepted count, dropped count)."""
    counts = client.post("/locations", pings=[build_ping(time, **fields) for time in times])
    return counts["acceptedCount"], counts["droppedCount"]


def list_ping_times(client, member, date="2027-03-15"):
    pings = client.list_items("/locations", memberId=member.member_id, date=date)
    return [ping["recordedAt"] for ping in pings]


def test_location_history_lists_the_pings_in_time_order(agent, manager, open_record):
    upload_pings(agent, "2027-03-15T09:05:00Z", "2027-03-15T09:00:00Z")

    assert list_ping_times(manager, agent) == ["2027-03-15T09:00:00Z", "2027-03-15T09:05:00Z"]


def test_location_history_covers_one_day_in_the_business_time_zone(http):
    agent = create_member(register_business(http, timeZone="America/Mexico_City"), "agent")
    agent.post("/attendance/clock-in", occurredAt="2027-03-15T05:00:00Z")

    upload_pings(agent, "2027-03-15T05:59:00Z", "2027-03-15T06:00:00Z")

    assert list_ping_times(agent, agent, "2027-03-14") == ["2027-03-15T05:59:00Z"]


def test_pings_outside_a_closed_record_are_dropped(agent):
    record_shift(agent, "2027-03-15T08:00:00Z", "2027-03-15T10:00:00Z")
    times = ("2027-03-15T07:59:00Z", "2027-03-15T09:00:00Z", "2027-03-15T10:01:00Z")

    assert upload_pings(agent, *times) == (1, 2)


def test_ping_from_the_future_is_dropped(agent, open_record):
    assert upload_pings(agent, "2027-03-15T13:00:00Z") == (0, 1)


def test_ping_after_sixteen_hours_of_an_open_record_is_dropped(agent, open_record, clock):
    clock.shift(timedelta(days=1))

    assert upload_pings(agent, "2027-03-16T00:01:00Z") == (0, 1)


def test_ping_is_dropped_once_tracking_is_withdrawn(admin, agent, open_record):
    update_member(admin, agent, trackLocation=False)

    assert upload_pings(agent, "2027-03-15T09:00:00Z") == (0, 1)


def test_repeated_pings_are_dropped(agent, open_record):
    upload_pings(agent, "2027-03-15T09:00:00Z")
    times = ("2027-03-15T09:00:00Z", "2027-03-15T09:05:00Z", "2027-03-15T09:05:00Z")

    assert upload_pings(agent, *times) == (1, 2)


def test_batch_of_501_pings_returns_422(agent):
    response = agent.send("POST", "/locations", pings=[build_ping("2027-03-15T09:00:00Z")] * 501)

    assert get_error(response) == (422, "validation_error", "pings")


def test_late_clock_out_deletes_the_pings_after_it(agent, open_record):
    upload_pings(agent, "2027-03-15T09:00:00Z", "2027-03-15T11:00:00Z")

    agent.post("/attendance/clock-out", occurredAt="2027-03-15T10:00:00Z")

    assert list_ping_times(agent, agent) == ["2027-03-15T09:00:00Z"]


def test_location_history_returns_404_to_a_manager_of_another_pos(agent, other_manager):
    response = other_manager.send("GET", "/locations", memberId=agent.member_id, date="2027-03-15")

    assert get_error(response) == (404, "not_found", "memberId")


def test_location_history_omits_a_shift_at_a_pos_outside_the_scope(
    admin, agent, other_manager, open_record
):
    update_member(admin, agent, posIds=[agent.pos_id, other_manager.pos_id])

    upload_pings(agent, "2027-03-15T09:00:00Z")

    assert list_ping_times(other_manager, agent) == []


def test_latest_location_is_the_newest_ping(agent, manager, open_record):
    upload_pings(agent, "2027-03-15T11:00:00Z", latitude=51.46)
    upload_pings(agent, "2027-03-15T09:00:00Z", latitude=51.47)

    (location,) = manager.list_items("/locations/latest")

    assert location["position"]["latitude"] == 51.46


def test_latest_location_is_the_clock_in_position_before_the_first_ping(manager, open_record):
    (location,) = manager.list_items("/locations/latest")

    assert location["position"] == build_ping("2027-03-15T08:00:00Z", accuracy=None)


def test_latest_locations_omit_untracked_and_clocked_out_members(
    agent, employee, manager, open_record
):
    employee.post("/attendance/clock-in")
    agent.post("/attendance/clock-out")

    assert manager.list_items("/locations/latest") == []


def test_latest_locations_omit_the_members_of_another_pos(other_manager, open_record):
    assert other_manager.list_items("/locations/latest") == []


def test_latest_locations_omit_an_employees_colleagues(employee, open_record):
    assert employee.list_items("/locations/latest") == []
