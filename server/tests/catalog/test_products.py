from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import (
    build_line,
    create_draft,
    create_member,
    create_product,
    create_stocked_product,
    create_tax_rate,
)
from tests.support.lists import list_audit_actions, list_page_values, list_values


def send_product(client, **fields):
    return client.send("POST", "/products", **{"name": "Tea", "basePrice": "3.00", **fields})


def test_new_product_is_an_active_untaxed_good_with_zero_cost(admin):
    product = admin.post("/products", name="  Green tea ", basePrice="7.4")

    assert product == {
        "id": product["id"],
        "name": "Green tea",
        "basePrice": "7.40",
        "cost": "0.00",
        "kind": "good",
        "active": True,
        **dict.fromkeys(["sku", "barcode", "category", "unit", "taxRateId", "reorderLevel"]),
    }


def test_concurrent_creates_with_one_id_create_one_product(admin):
    product_id = str(uuid4())

    run_concurrently(*[lambda: create_product(admin, id=product_id, sku="A1")] * 3)

    assert list_values(admin, "/products", "id") == [product_id]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "x" * 201),
        ("name", "a\x00b"),
        ("basePrice", "-1"),
        ("basePrice", "1.005"),
        ("cost", "NaN"),
        ("reorderLevel", "0.0001"),
        ("kind", "bundle"),
    ],
)
def test_invalid_field_returns_422(admin, field, value):
    assert get_error(send_product(admin, **{field: value})) == (422, "validation_error", field)


@pytest.mark.parametrize(("field", "value"), [("sku", "cof-1"), ("barcode", "4006381333931")])
def test_duplicate_code_returns_409(admin, field, value):
    create_product(admin, sku="COF-1", barcode="4006381333931")

    assert get_error(send_product(admin, **{field: value})) == (409, "duplicate_value", field)


def test_update_to_a_duplicate_sku_returns_409(admin):
    create_product(admin, sku="COF-1")
    product = create_product(admin)

    response = admin.send("PATCH", f"/products/{product['id']}", sku="COF-1")

    assert get_error(response) == (409, "duplicate_value", "sku")


def test_two_businesses_may_use_one_sku(admin, other_admin):
    create_product(admin, sku="COF-1")

    assert send_product(other_admin, sku="COF-1").status_code == 201


def test_tax_rate_of_another_business_returns_404(admin, other_admin):
    tax_rate = create_tax_rate(other_admin, "20")

    response = send_product(admin, taxRateId=tax_rate["id"])

    assert get_error(response) == (404, "not_found", "taxRateId")


def test_reactivation_with_an_inactive_tax_rate_returns_409(admin):
    tax_rate = create_tax_rate(admin, "20")
    path = f"/products/{create_product(admin, taxRateId=tax_rate['id'])['id']}"
    admin.patch(path, active=False)
    admin.delete(f"/tax-rates/{tax_rate['id']}")

    response = admin.send("PATCH", path, active=True)

    assert get_error(response) == (409, "inactive_record", "taxRateId")


def test_update_changes_only_the_fields_sent(admin):
    product = create_product(admin, sku="COF-1", category="Coffee")

    updated_product = admin.patch(f"/products/{product['id']}", basePrice="12", category=None)

    assert updated_product == product | {"basePrice": "12.00", "category": None}


def test_product_with_stock_history_cannot_become_a_service(admin):
    product = create_stocked_product(admin)

    response = admin.send("PATCH", f"/products/{product['id']}", kind="service")

    assert get_error(response) == (409, "product_has_stock_history", "kind")


def test_delete_removes_an_unused_product(admin):
    path = f"/products/{create_product(admin)['id']}"

    assert admin.delete(path) == {"outcome": "deleted"}
    assert admin.send("GET", path).status_code == 404


def test_delete_deactivates_a_product_that_is_on_a_document(admin):
    product = create_product(admin)
    create_draft(admin, "sale", lines=[build_line(product)])

    assert admin.delete(f"/products/{product['id']}") == {"outcome": "deactivated"}
    assert admin.get(f"/products/{product['id']}")["active"] is False


def test_each_change_writes_an_audit_event(admin):
    product = create_product(admin)
    admin.patch(f"/products/{product['id']}", name="Decaf")
    admin.delete(f"/products/{product['id']}")

    assert list_audit_actions(admin, product) == ["create", "delete", "update"]


@pytest.mark.parametrize(("role", "expected_cost"), [("manager", "4.00"), ("agent", None)])
def test_cost_is_hidden_from_agents_only(admin, role, expected_cost):
    product = create_product(admin, cost="4.00")
    member = create_member(admin, role)

    assert member.get(f"/products/{product['id']}")["cost"] == expected_cost
    assert list_values(member, "/products", "cost") == [expected_cost]


def test_list_pages_by_name_ignoring_case(admin):
    for name in ("cocoa", "Brie", "apple", "Brie", "Dates"):
        create_product(admin, name)

    pages = list_page_values(admin, "/products", "name", limit=2)

    assert pages == [["apple", "Brie"], ["Brie", "cocoa"], ["Dates"]]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"category": "Deli"}, ["Duck pâté"]),
        ({"kind": "service"}, ["Delivery"]),
        ({"active": False}, ["Old stock"]),
        ({"search": "PATE duck"}, ["Duck pâté"]),
        ({"search": "délivery"}, ["Delivery"]),
        ({"search": "del-7"}, ["Duck pâté"]),
        ({"search": "40063"}, ["Cocoa 70%"]),
        ({"search": "%"}, ["Cocoa 70%"]),
        ({"search": "_"}, []),
        ({"search": "\\"}, []),
        ({"search": "' OR '1'='1"}, []),
    ],
)
def test_list_applies_the_filter(admin, query, expected_names):
    create_product(admin, "Duck pâté", category="Deli", sku="DEL-7")
    create_product(admin, "Cocoa 70%", barcode="4006381333931")
    create_product(admin, "Delivery", kind="service")
    admin.patch(f"/products/{create_product(admin, 'Old stock')['id']}", active=False)

    assert list_values(admin, "/products", "name", **query) == expected_names
