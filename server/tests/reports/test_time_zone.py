"""A sale at 23:30 on 31 January in Mexico City, when it is already February in UTC."""

import pytest

from tests.support.dashboards import get_report
from tests.support.factories import (
    build_tender,
    create_product,
    enable_financial_mode,
    post_sale,
    register_business,
)
from tests.support.lists import list_export_cells

JANUARY = {"from": "2027-01-01", "to": "2027-01-31"}


@pytest.fixture
def admin(http, clock):
    clock.move_to("2027-02-01T05:30:00+00:00")
    admin = register_business(http, timeZone="America/Mexico_City")
    enable_financial_mode(admin)
    post_sale(admin, create_product(admin, kind="service"), tenders=[build_tender("10.00")])
    return admin


@pytest.mark.parametrize(
    ("name", "key"),
    [
        ("revenue", "netRevenue"),
        ("top-products", "netRevenue"),
        ("top-customers", "netRevenue"),
        ("cash-position", "cashIn"),
        ("trial-balance", "debit"),
        ("balance-sheet", "assets"),
        ("income-statement", "income"),
        ("cash-flow", "operating"),
        ("tax-summary", "taxableSales"),
    ],
)
def test_report_counts_the_sale_in_its_local_month(admin, name, key):
    assert get_report(admin, name, JANUARY)["totals"][key] == "10.00"


def test_export_lists_the_sale_in_its_local_month(admin):
    assert list_export_cells(admin, "sales", "date", **JANUARY) == [("2027-01-31",)]
