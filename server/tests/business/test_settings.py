import pytest

from tests.support.client import get_error
from tests.support.factories import (
    create_stocked_product,
    create_tax_rate,
    post_purchase,
    post_sale,
)


@pytest.fixture
def taxed_product(admin):
    tax_rate_id = create_tax_rate(admin, "20")["id"]
    return create_stocked_product(admin, basePrice="12.00", taxRateId=tax_rate_id)


@pytest.mark.parametrize(
    "change",
    [
        {"name": "Quay Stores"},
        {"fiscalStartMonth": 4},
        {"pricesIncludeTax": True},
        {"lockDate": "2027-03-14"},
    ],
)
def test_update_changes_only_the_given_field(admin, change):
    business = admin.get("/business")

    admin.patch("/business", **change)

    assert admin.get("/business") == business | change


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", None),
        ("fiscalStartMonth", 13),
        ("currency", "EUR"),
        ("timeZone", "Europe/Berlin"),
    ],
)
def test_update_refuses_an_invalid_or_fixed_field(admin, field, value):
    response = admin.send("PATCH", "/business", **{field: value})

    assert get_error(response) == (422, "validation_error", field)


def test_lock_date_must_be_before_today(admin):
    response = admin.send("PATCH", "/business", lockDate="2027-03-15")

    assert get_error(response) == (422, "lock_date_not_past", "lockDate")


def test_lock_date_can_be_cleared(admin):
    admin.patch("/business", lockDate="2027-02-28")

    assert admin.patch("/business", lockDate=None)["lockDate"] is None


def test_update_is_audited(admin):
    admin.patch("/business", name="Quay Stores")

    event = admin.list_items("/audit-events", entityId=admin.business_id)[0]

    assert (event["before"]["name"], event["after"]["name"]) == ("Harbor Provisions", "Quay Stores")


def test_tax_inclusive_prices_apply_to_a_new_sale(admin, taxed_product):
    admin.patch("/business", pricesIncludeTax=True)

    sale = post_sale(admin, taxed_product)

    assert (sale["subtotal"], sale["tax"], sale["total"]) == ("10.00", "2.00", "12.00")


def test_tax_inclusive_prices_do_not_change_a_posted_sale(admin, taxed_product):
    sale = post_sale(admin, taxed_product)

    admin.patch("/business", pricesIncludeTax=True)

    assert admin.get(f"/documents/{sale['id']}")["total"] == "14.40"


def test_tax_inclusive_prices_do_not_apply_to_a_purchase(admin, taxed_product):
    admin.patch("/business", pricesIncludeTax=True)

    assert post_purchase(admin, taxed_product, "1", "10.00")["total"] == "12.00"
