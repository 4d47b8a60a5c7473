from tests.support.client import get_error
from tests.support.factories import create_member, update_member
from tests.support.staff import record_shift


def test_employee_lists_only_own_records(employee, agent, record):
    agent.post("/attendance/clock-in")

    assert employee.list_items("/attendance") == [record]


def test_manager_lists_no_records_of_admins_or_other_managers(admin, manager, record):
    admin.post("/attendance/clock-in")
    create_member(admin, "manager").post("/attendance/clock-in")

    assert manager.list_items("/attendance") == [record]


def test_manager_lists_no_shift_that_a_shared_member_works_elsewhere(admin, manager, other_manager):
    member = create_member(admin, "employee", [other_manager.pos_id, manager.pos_id])
    member.post("/attendance/clock-in")

    assert manager.list_items("/attendance") == []


def test_member_keeps_own_history_after_moving_to_another_pos(
    admin, employee, other_manager, record
):
    update_member(admin, employee, posIds=[other_manager.pos_id])

    assert employee.list_items("/attendance") == [record]


def test_member_filter_outside_the_scope_returns_404(employee, other_manager):
    response = other_manager.send("GET", "/attendance", memberId=employee.member_id)

    assert get_error(response) == (404, "not_found", "memberId")


def test_list_filters_by_date_range(employee):
    for day in (12, 13, 14):
        record_shift(employee, f"2027-03-{day}T08:00:00Z", f"2027-03-{day}T10:00:00Z")

    records = employee.list_items("/attendance", **{"from": "2027-03-13", "to": "2027-03-13"})

    assert [record["date"] for record in records] == ["2027-03-13"]


def test_second_page_continues_with_older_records(employee, record):
    employee.post("/attendance/clock-in")
    cursor = employee.get("/attendance", limit=1)["nextCursor"]

    assert employee.list_items("/attendance", cursor=cursor) == [record]


def test_deactivation_closes_the_open_record(admin, employee, clock):
    record_id = employee.post("/attendance/clock-in", occurredAt="2027-03-15T12:00:00Z")["id"]
    clock.move_to("2027-03-15T15:00:00+00:00")

    update_member(admin, employee, active=False)

    record = admin.get(f"/attendance/{record_id}")
    assert (record["hours"], record["flags"]) == ("3.00", ["auto_closed"])
