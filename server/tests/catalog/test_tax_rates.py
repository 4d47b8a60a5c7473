import pytest

from tests.support.client import get_error
from tests.support.factories import create_member, create_product, create_tax_rate
from tests.support.lists import list_values


@pytest.mark.parametrize(("percent", "expected_percent"), [("20", "20.00"), ("8.875", "8.875")])
def test_percent_has_two_to_four_decimal_places(admin, percent, expected_percent):
    assert create_tax_rate(admin, percent)["percent"] == expected_percent


@pytest.mark.parametrize("percent", ["-1", "100.01", "8.87501"])
def test_invalid_percent_returns_422(admin, percent):
    response = admin.send("POST", "/tax-rates", name="Standard", percent=percent)

    assert get_error(response) == (422, "validation_error", "percent")


def test_delete_deactivates_an_unused_rate(admin):
    path = f"/tax-rates/{create_tax_rate(admin, '20')['id']}"

    admin.delete(path)

    assert admin.get(path)["active"] is False


def test_rate_of_an_active_product_cannot_be_deactivated(admin):
    tax_rate = create_tax_rate(admin, "20")
    create_product(admin, taxRateId=tax_rate["id"])

    response = admin.send("PATCH", f"/tax-rates/{tax_rate['id']}", active=False)

    assert get_error(response) == (409, "tax_rate_in_use", "active")


def test_agent_lists_the_rates_of_own_business_only(admin, other_admin):
    create_tax_rate(admin, "20")
    create_tax_rate(other_admin, "7")

    assert list_values(create_member(admin, "agent"), "/tax-rates", "percent") == ["20.00"]
