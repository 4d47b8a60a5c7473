"""Ranges that combine day, month and quarter totals."""

import pytest

from tests.support.dashboards import get_dashboard, get_report
from tests.support.factories import (
    build_line,
    cancel_document,
    create_customer,
    create_pos,
    create_product,
    post_document,
    post_payment,
    post_purchase,
    post_sale,
)

YEAR_RANGE = {"from": "2026-02-11", "to": "2027-02-10"}
# The first and the last date lie just outside of YEAR_RANGE.
QUANTITIES_BY_DATE = {
    "2026-02-10": "1",
    "2026-02-11": "2",
    "2026-03-31": "4",
    "2026-04-01": "8",
    "2026-12-31": "16",
    "2027-01-01": "32",
    "2027-02-10": "64",
    "2027-02-11": "128",
}


@pytest.fixture
def product(admin):
    product = create_product(admin)
    post_purchase(admin, product, "1000", "4.00", date="2026-01-01")
    for date, quantity in QUANTITIES_BY_DATE.items():
        post_sale(admin, product, quantity, date=date)
    return product


@pytest.fixture(params=["admin", "manager"])
def viewer(request, product):
    """An admin reads the totals of the business, and a manager those of a POS."""
    return request.getfixturevalue(request.param)


def get_closing_stock(client, end_date, **query):
    report = get_report(client, "inventory-value", {"from": end_date, "to": end_date}, **query)
    return [(row["stockQuantity"], row["inventoryValue"]) for row in report["rows"]]


def get_previous_kpis(client, name):
    kpis = get_dashboard(client, name, YEAR_RANGE)["kpis"]
    return {kpi["key"]: kpi["previousValue"] for kpi in kpis}


def test_top_products_count_each_day_of_the_range_once(viewer):
    (row,) = get_dashboard(viewer, "top-products", YEAR_RANGE)["chart"]["rows"]

    assert (row["quantitySold"], row["netRevenue"], row["grossProfit"]) == (
        "126.000",
        "1260.00",
        "756.00",
    )


def test_top_products_compare_with_the_year_before(viewer):
    expected = {"netRevenue": "10.00", "productCount": 1, "quantitySold": "1.000"}

    assert get_previous_kpis(viewer, "top-products") == expected


def test_top_customers_compare_with_the_year_before(viewer):
    expected = {"netRevenue": "10.00", "customerCount": 1, "averageSale": "10.00"}

    assert get_previous_kpis(viewer, "top-customers") == expected


def test_product_that_was_only_purchased_is_not_a_top_product(admin):
    post_purchase(admin, create_product(admin), "5", "4.00", date="2026-06-01")

    assert get_report(admin, "top-products", YEAR_RANGE)["rows"] == []


def test_closing_stock_excludes_the_movements_of_later_quarters(viewer):
    assert get_closing_stock(viewer, "2026-02-11") == [("997.000", "3988.00")]


def test_closing_stock_excludes_a_cancelled_purchase(admin, product):
    cancel_document(admin, post_purchase(admin, product, "7", "4.00", date="2026-06-01"))

    assert get_closing_stock(admin, "2026-02-11") == [("997.000", "3988.00")]


def test_transferred_stock_is_at_its_destination_from_the_date_of_the_transfer(admin, product):
    pos_id = create_pos(admin)["id"]
    lines = [build_line(product, "5")]
    post_document(admin, "transfer", date="2026-06-01", destinationPosId=pos_id, lines=lines)

    stock = [get_closing_stock(admin, date, posId=pos_id) for date in ("2026-05-31", "2026-06-01")]

    assert stock == [[], [("5.000", "20.00")]]


def test_debt_that_was_paid_after_the_range_keeps_its_age_in_the_range(admin, service):
    customer = create_customer(admin)
    post_sale(admin, service, date="2026-06-01", contactId=customer["id"])
    post_payment(admin, customer["id"], "in", "10.00", date="2027-02-11")

    rows = get_dashboard(admin, "receivables-payables", YEAR_RANGE)["chart"]["rows"]

    assert [row["receivables"] for row in rows] == ["0.00", "0.00", "0.00", "10.00"]


def test_debt_from_after_the_range_is_not_in_the_range(admin, service):
    post_sale(admin, service, date="2027-02-11")

    assert get_report(admin, "receivables-payables", YEAR_RANGE)["rows"] == []
