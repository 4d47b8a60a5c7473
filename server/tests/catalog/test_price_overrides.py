from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.factories import (
    build_line,
    create_customer,
    create_draft,
    create_member,
    create_pos,
    create_product,
    create_supplier,
)
from tests.support.lists import list_audit_actions, list_page_values, list_values
from tests.support.prices import build_override, create_override

PATH = "/price-overrides"


@pytest.fixture
def product(admin):
    return create_product(admin)


@pytest.fixture
def override(admin, product):
    return create_override(admin, product, "pos", admin.pos_id)


def get_sale_price(client, product):
    return create_draft(client, "sale", lines=[build_line(product)])["lines"][0]["unitPrice"]


def test_changed_price_applies_to_the_next_sale(admin, product, override):
    admin.patch(f"{PATH}/{override['id']}", price="8.50")

    assert get_sale_price(admin, product) == "8.50"


def test_scheduled_price_applies_from_its_start_date(admin, product, override, clock):
    create_override(admin, product, "pos", admin.pos_id, price="7.00", validFrom="2027-03-16")
    price_before = get_sale_price(admin, product)

    clock.move_to("2027-03-16T00:00:00+00:00")

    assert (price_before, get_sale_price(admin, product)) == ("9.00", "7.00")


def test_deleted_override_restores_the_base_price(admin, product, override):
    admin.delete(f"{PATH}/{override['id']}")

    assert get_sale_price(admin, product) == "10.00"


def test_deleting_a_product_removes_its_overrides(admin, product, override):
    admin.delete(f"/products/{product['id']}")

    assert admin.list_items(PATH) == []


def test_deleting_a_product_audits_its_overrides(admin, product, override):
    admin.delete(f"/products/{product['id']}")

    assert list_audit_actions(admin, override) == ["create", "delete"]


def test_repeated_create_returns_the_same_override(admin, product):
    body = build_override(product, "pos", admin.pos_id, id=str(uuid4()))

    assert admin.post(PATH, **body) == admin.post(PATH, **body)


def test_second_price_with_the_same_start_returns_409(admin, product, override):
    response = admin.send("POST", PATH, **build_override(product, "pos", admin.pos_id))

    assert get_error(response) == (409, "duplicate_value", "validFrom")


def test_update_to_the_start_of_another_price_returns_409(admin, product, override):
    create_override(admin, product, "pos", admin.pos_id, validFrom="2027-04-01")

    response = admin.send("PATCH", f"{PATH}/{override['id']}", validFrom="2027-04-01")

    assert get_error(response) == (409, "duplicate_value", "validFrom")


@pytest.mark.parametrize("scope", ["agent", "customer", "pos"])
def test_scope_id_that_cannot_own_the_price_returns_404(admin, other_admin, product, scope):
    invalid_ids = {
        "agent": admin.member_id,
        "customer": create_supplier(admin)["id"],
        "pos": other_admin.pos_id,
    }

    response = admin.send("POST", PATH, **build_override(product, scope, invalid_ids[scope]))

    assert get_error(response) == (404, "not_found", "scopeId")


def test_product_of_another_business_returns_404(other_admin, product):
    response = other_admin.send("POST", PATH, **build_override(product, "pos", other_admin.pos_id))

    assert get_error(response) == (404, "not_found", "productId")


def test_each_change_writes_an_audit_event(admin, override):
    admin.patch(f"{PATH}/{override['id']}", price="8.50")
    admin.delete(f"{PATH}/{override['id']}")

    assert list_audit_actions(admin, override) == ["create", "delete", "update"]


def test_agent_lists_only_the_prices_that_can_apply_to_own_sales(admin, product):
    agent, other_agent = create_member(admin, "agent"), create_member(admin, "agent")
    owners_by_price = {
        "1.00": ("agent", agent.member_id),
        "2.00": ("customer", create_customer(agent)["id"]),
        "3.00": ("customer", create_customer(admin)["id"]),
        "4.00": ("pos", admin.pos_id),
        "5.00": ("agent", other_agent.member_id),
        "6.00": ("customer", create_customer(other_agent)["id"]),
        "7.00": ("pos", create_pos(admin)["id"]),
    }
    for price, owner in owners_by_price.items():
        create_override(admin, product, *owner, price=price)

    assert sorted(list_values(agent, PATH, "price")) == ["1.00", "2.00", "3.00", "4.00"]


def test_manager_lists_no_prices_of_another_pos_or_its_agents(admin, product, override):
    create_override(admin, product, "agent", create_member(admin, "agent").member_id)
    manager = create_member(admin, "manager", [create_pos(admin)["id"]])

    assert manager.list_items(PATH) == []


def test_list_filters_by_owner(admin, product, override):
    customer_id = create_customer(admin)["id"]
    create_override(admin, product, "customer", customer_id, price="8.00")

    assert list_values(admin, PATH, "price", scope="customer", scopeId=customer_id) == ["8.00"]


def test_list_filters_by_product(admin, override):
    tea = create_product(admin, "Tea")
    create_override(admin, tea, "pos", admin.pos_id, price="2.00")

    assert list_values(admin, PATH, "price", productId=tea["id"]) == ["2.00"]


def test_scope_id_filter_without_scope_returns_422(admin):
    response = admin.send("GET", PATH, scopeId=admin.pos_id)

    assert get_error(response) == (422, "field_required", "scope")


def test_list_pages_by_start_date_within_a_product(admin, product):
    for date in ("2027-05-01", "2027-01-01", "2027-03-01"):
        create_override(admin, product, "pos", admin.pos_id, validFrom=date)

    pages = list_page_values(admin, PATH, "validFrom", limit=2)

    assert pages == [["2027-01-01", "2027-03-01"], ["2027-05-01"]]
