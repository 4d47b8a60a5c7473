from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.factories import (
    create_customer,
    create_draft,
    create_member,
    create_pos,
    create_product,
    create_supplier,
)
from tests.support.lists import list_audit_actions, list_page_values, list_values
from tests.support.prices import create_override


def send_contact(client, **fields):
    return client.send("POST", "/contacts", **{"type": "customer", "name": "Anchor Inn", **fields})


def test_new_contact_is_active_and_has_no_balance(admin):
    customer = create_customer(admin)

    assert (customer["active"], customer["balance"], customer["posBalances"]) == (True, "0.00", [])


def test_repeated_create_creates_one_contact(admin):
    contact_id = str(uuid4())
    create_customer(admin, id=contact_id)

    create_customer(admin, id=contact_id)

    assert list_values(admin, "/contacts", "id") == [contact_id]


@pytest.mark.parametrize(("field", "value"), [("name", ""), ("email", "inn@"), ("type", "lead")])
def test_invalid_field_returns_422(admin, field, value):
    assert get_error(send_contact(admin, **{field: value})) == (422, "validation_error", field)


def test_update_changes_only_the_fields_sent(admin):
    customer = create_customer(admin, phone="555 0102", taxNumber="DE1")

    updated_customer = admin.patch(f"/contacts/{customer['id']}", name="Lumen", phone=None)

    assert updated_customer == customer | {"name": "Lumen", "phone": None}


def test_supplier_with_an_agent_returns_422(admin, agent):
    response = send_contact(admin, type="supplier", agentId=agent.member_id)

    assert get_error(response) == (422, "field_not_applicable", "agentId")


def test_manager_cannot_assign_an_agent_of_another_pos(admin, agent):
    manager = create_member(admin, "manager", [create_pos(admin)["id"]])

    response = send_contact(manager, agentId=agent.member_id)

    assert get_error(response) == (404, "not_found", "agentId")


def test_manager_may_keep_the_agent_of_another_pos(admin, agent):
    path = f"/contacts/{create_customer(agent)['id']}"
    manager = create_member(admin, "manager", [create_pos(admin)["id"]])

    assert manager.patch(path, phone="555 0199", agentId=agent.member_id)["phone"] == "555 0199"


def test_customer_that_an_agent_creates_becomes_theirs(agent):
    assert create_customer(agent)["agentId"] == agent.member_id


def test_agent_cannot_create_a_supplier(agent):
    assert send_contact(agent, type="supplier").status_code == 403


def test_agent_cannot_unassign_own_customer(agent):
    path = f"/contacts/{create_customer(agent)['id']}"

    assert agent.send("PATCH", path, agentId=None).status_code == 403


def test_agent_lists_only_own_customers(admin, agent):
    create_customer(agent, "Own")
    create_customer(admin, "Unassigned")
    create_customer(create_member(admin, "agent"), "Assigned to another agent")
    create_supplier(admin)

    assert list_values(agent, "/contacts", "name") == ["Own"]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_unassigned_customer_returns_404_to_an_agent(admin, agent, method):
    assert agent.send(method, f"/contacts/{create_customer(admin)['id']}").status_code == 404


def test_create_with_the_id_of_a_hidden_contact_returns_404(admin, agent):
    customer = create_customer(admin)

    assert get_error(send_contact(agent, id=customer["id"])) == (404, "not_found", "id")


def test_delete_removes_an_unused_contact(admin):
    path = f"/contacts/{create_customer(admin)['id']}"

    assert admin.delete(path) == {"outcome": "deleted"}
    assert admin.send("GET", path).status_code == 404


def test_delete_deactivates_a_contact_that_is_on_a_document(admin):
    customer = create_customer(admin)
    create_draft(admin, "sale", contactId=customer["id"])

    assert admin.delete(f"/contacts/{customer['id']}") == {"outcome": "deactivated"}
    assert admin.get(f"/contacts/{customer['id']}")["active"] is False


def test_delete_deactivates_a_customer_who_has_a_price_list(admin):
    customer = create_customer(admin)
    create_override(admin, create_product(admin), "customer", customer["id"])

    assert admin.delete(f"/contacts/{customer['id']}") == {"outcome": "deactivated"}


def test_each_change_writes_an_audit_event(admin):
    customer = create_customer(admin)
    admin.patch(f"/contacts/{customer['id']}", name="Lumen")
    admin.delete(f"/contacts/{customer['id']}")

    assert list_audit_actions(admin, customer) == ["create", "delete", "update"]


def test_list_pages_by_name_ignoring_case(admin):
    for name in ("de Vries", "Ek", "Costa"):
        create_customer(admin, name)

    assert list_page_values(admin, "/contacts", "name", limit=2) == [["Costa", "de Vries"], ["Ek"]]


@pytest.mark.parametrize(("name", "search"), [("Чайная", "ЧАЙ"), ("한강 식당", "한강")])
def test_search_matches_a_name_in_a_non_latin_script(admin, name, search):
    create_customer(admin, name)

    assert list_values(admin, "/contacts", "name", search=search) == [name]


def test_list_filters_by_agent(admin, agent):
    create_customer(agent, "Own")
    create_customer(admin, "Unassigned")

    assert list_values(admin, "/contacts", "name", agentId=agent.member_id) == ["Own"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"type": "supplier"}, ["O'Neill Farm"]),
        ({"active": False}, ["Closed shop"]),
        ({"search": "cafe"}, ["Café Lumen"]),
        ({"search": "0102"}, ["Café Lumen"]),
        ({"search": "orders@"}, ["O'Neill Farm"]),
        ({"search": "'"}, ["O'Neill Farm"]),
        ({"search": "%"}, []),
    ],
)
def test_list_applies_the_filter(admin, query, expected_names):
    create_customer(admin, "Café Lumen", phone="555 0102")
    create_supplier(admin, "O'Neill Farm", email="orders@example.com")
    admin.patch(f"/contacts/{create_customer(admin, 'Closed shop')['id']}", active=False)

    assert list_values(admin, "/contacts", "name", **query) == expected_names
