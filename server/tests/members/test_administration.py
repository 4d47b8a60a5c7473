import pytest

from tests.support.accounts import get_session_status, send_login
from tests.support.client import get_error, run_concurrently
from tests.support.factories import create_member, create_pos
from tests.support.lists import list_values


def send_change(client, member, **fields):
    return client.send("PATCH", f"/members/{member.member_id}", **fields)


def list_names(client, **query):
    return list_values(client, "/members", "displayName", **query)


def test_role_change_applies_to_the_next_request(admin, manager):
    send_change(admin, manager, role="employee")

    assert get_error(manager.send("GET", "/documents")) == (403, "forbidden", None)


def test_scope_change_applies_to_the_next_request(admin, manager):
    riverside_id = create_pos(admin)["id"]

    send_change(admin, manager, posIds=[riverside_id])

    assert manager.send("GET", f"/pos/{admin.pos_id}").status_code == 404
    assert manager.send("GET", f"/pos/{riverside_id}").status_code == 200


def test_deactivation_applies_to_the_next_request(admin, manager):
    send_change(admin, manager, active=False)

    assert get_session_status(manager) == 401


def test_reactivation_restores_the_login_but_no_earlier_token(admin, manager):
    send_change(admin, manager, active=False)

    send_change(admin, manager, active=True)

    assert (send_login(manager).status_code, get_session_status(manager)) == (200, 401)


@pytest.mark.parametrize(
    ("change", "expected_right"),
    [
        ({"role": "agent"}, False),
        ({"role": "agent", "canOverridePrice": True}, True),
        ({"role": "admin"}, True),
    ],
)
def test_role_change_defaults_the_price_right(admin, manager, change, expected_right):
    assert send_change(admin, manager, **change).json()["canOverridePrice"] is expected_right


def test_unchanged_role_keeps_a_withdrawn_price_right(admin):
    manager = create_member(admin, "manager", canOverridePrice=False)

    assert send_change(admin, manager, role="manager").json()["canOverridePrice"] is False


@pytest.mark.parametrize("change", [{"role": "manager"}, {"active": False}])
def test_last_admin_cannot_be_demoted_or_deactivated(admin, change):
    assert get_error(send_change(admin, admin, **change)) == (409, "last_admin", None)
    assert admin.get("/auth/session")["member"]["role"] == "admin"


def test_inactive_admin_does_not_count_as_a_second_admin(admin):
    send_change(admin, create_member(admin, "admin"), active=False)

    assert get_error(send_change(admin, admin, role="manager")) == (409, "last_admin", None)


def test_admin_can_be_demoted_when_another_is_active(admin):
    create_member(admin, "admin")

    assert send_change(admin, admin, role="manager").json()["role"] == "manager"


def test_one_of_two_admins_remains_when_they_demote_each_other(admin):
    second_admin = create_member(admin, "admin")

    run_concurrently(
        lambda: send_change(admin, second_admin, role="manager"),
        lambda: send_change(second_admin, admin, role="manager"),
    )

    roles = [client.get("/auth/session")["member"]["role"] for client in (admin, second_admin)]
    assert sorted(roles) == ["admin", "manager"]


def test_member_needs_at_least_one_pos(admin, manager):
    response = send_change(admin, manager, posIds=[])

    assert get_error(response) == (422, "member_pos_required", "posIds")


def test_pos_of_another_business_cannot_be_assigned(admin, other_admin, manager):
    response = send_change(admin, manager, posIds=[other_admin.pos_id])

    assert get_error(response) == (404, "not_found", "posIds")


def test_role_change_is_audited(admin, manager):
    send_change(admin, manager, role="agent")

    (event,) = admin.list_items("/audit-events", entityId=manager.member_id)

    assert (event["before"]["role"], event["after"]["role"]) == ("manager", "agent")


def test_manager_lists_themselves_and_the_staff_of_their_pos(admin, manager):
    create_member(admin, "employee", displayName="Elena Rossi")
    create_member(admin, "manager", displayName="Priya Raman")
    create_member(admin, "agent", [create_pos(admin)["id"]], displayName="Amara Okafor")

    assert list_names(manager) == ["Elena Rossi", "Manager"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"role": "agent"}, ["José Ruiz"]),
        ({"active": False}, ["Manager"]),
        ({"search": "jose"}, ["José Ruiz"]),
        ({"search": "josé"}, ["José Ruiz"]),
        ({"search": "%"}, []),
    ],
)
def test_list_applies_the_filter(admin, manager, query, expected_names):
    create_member(admin, "agent", displayName="José Ruiz")
    send_change(admin, manager, active=False)

    assert list_names(admin, **query) == expected_names


def test_new_terms_of_an_hourly_member_cannot_start_after_today(admin):
    employee = create_member(admin, "employee", payType="hourly", payRate="12.00")

    response = send_change(admin, employee, payRate="14.00", payStartDate="2027-03-16")

    assert get_error(response) == (422, "future_date", "payStartDate")
