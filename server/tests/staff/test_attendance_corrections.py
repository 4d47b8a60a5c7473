import pytest

from tests.support.client import get_error
from tests.support.staff import record_compensation


def send_correction(client, record, **fields):
    return client.send("PATCH", f"/attendance/{record['id']}", **{"reason": "Forgot", **fields})


def test_correction_recalculates_the_date_and_hours(manager, record):
    corrected = send_correction(manager, record, clockIn="2027-03-14T23:30:00Z").json()

    assert (corrected["date"], corrected["hours"]) == ("2027-03-14", "10.50")


def test_correction_closes_an_open_record(employee, manager):
    record = employee.post("/attendance/clock-in", occurredAt="2027-03-15T08:00:00Z")

    corrected = send_correction(manager, record, clockOut="2027-03-15T11:00:00Z").json()

    assert corrected["hours"] == "3.00"


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"reason": " "}, "validation_error", "reason"),
        ({"clockOut": None}, "validation_error", "clockOut"),
        ({"clockOut": "2027-03-15T07:00:00Z"}, "clock_out_before_clock_in", "clockOut"),
        ({"clockOut": "2027-03-15T13:00:00Z"}, "future_time", "clockOut"),
        ({"clockIn": "2027-03-14T09:00:00Z"}, "shift_too_long", "clockOut"),
    ],
)
def test_invalid_correction_returns_422(manager, record, fields, expected_code, expected_field):
    response = send_correction(manager, record, **fields)

    assert get_error(response) == (422, expected_code, expected_field)


def test_correction_into_another_record_returns_409(employee, manager, record):
    employee.post("/attendance/clock-in", occurredAt="2027-03-15T11:00:00Z")

    response = send_correction(manager, record, clockOut="2027-03-15T11:30:00Z")

    assert get_error(response) == (409, "attendance_overlap", None)


def test_manager_cannot_correct_own_record(manager):
    own_record = manager.post("/attendance/clock-in")

    assert send_correction(manager, own_record).status_code == 403


def test_employee_cannot_correct_own_record(employee, record):
    assert send_correction(employee, record).status_code == 403


def test_review_list_holds_only_flagged_records(employee, manager, record):
    employee.post("/attendance/clock-in")

    assert manager.list_items("/attendance", needsReview=True) == [record]


def test_corrected_record_leaves_the_review_list(manager, record):
    send_correction(manager, record)

    assert manager.list_items("/attendance", needsReview=True) == []


def test_paid_record_leaves_the_review_list(employee, manager, record):
    record_compensation(manager, employee, "paid", "30.00")

    assert manager.list_items("/attendance", needsReview=True) == []


def test_review_list_omits_the_managers_own_records(manager):
    manager.post("/attendance/clock-in", occurredAt="2027-03-15T08:00:00Z")

    assert manager.list_items("/attendance", needsReview=True) == []


def test_late_clock_out_returns_an_approved_record_to_the_review_list(agent, manager, clock):
    record = agent.post("/attendance/clock-in")
    manager.patch(f"/attendance/{record['id']}", reason="Approved as recorded")
    clock.move_to("2027-03-15T15:00:00+00:00")

    agent.post("/attendance/clock-out", occurredAt="2027-03-15T14:00:00Z")

    review_records = manager.list_items("/attendance", needsReview=True)
    assert [record["flags"] for record in review_records] == [["no_location", "synced_late"]]
