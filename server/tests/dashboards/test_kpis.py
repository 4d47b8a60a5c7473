"""The expected figures are worked out from the table in conftest.py."""

from decimal import Decimal

import pytest

from tests.support.client import get_error
from tests.support.dashboards import (
    DEFAULT_RANGE,
    TODAY_RANGE,
    get_dashboard,
    get_kpis,
    get_report,
    sum_column,
)
from tests.support.lists import list_cells
from tests.support.queries import get_ledger_balances

# (key, value, previous value)
EXPECTED_KPIS = {
    "sales-overview": [
        ("netRevenue", "295.00", "100.00"),
        ("saleCount", 3, 1),
        ("averageSale", "98.33", "100.00"),
        ("quantitySold", "23.000", "10.000"),
    ],
    "revenue": [
        ("grossRevenue", "360.00", "100.00"),
        ("discounts", "20.00", "0.00"),
        ("returns", "45.00", "0.00"),
        ("netRevenue", "295.00", "100.00"),
    ],
    "profit-margins": [
        ("netRevenue", "295.00", "100.00"),
        ("cogs", "122.00", "40.00"),
        ("grossProfit", "173.00", "60.00"),
        ("grossMarginPercent", "58.64", "60.00"),
    ],
    "top-products": [
        ("netRevenue", "295.00", "100.00"),
        ("productCount", 3, 1),
        ("quantitySold", "23.000", "10.000"),
    ],
    "top-customers": [
        ("netRevenue", "295.00", "100.00"),
        ("customerCount", 2, 1),
        ("averageSale", "98.33", "100.00"),
    ],
    "purchases": [
        ("purchaseTotal", "180.00", "400.00"),
        ("purchaseCount", 1, 1),
        ("supplierCount", 1, 1),
    ],
    "inventory-value": [
        ("inventoryValue", "420.00", "360.00"),
        ("lowStockCount", 1, None),
        ("daysOfStock", 48, 126),
    ],
    "agent-performance": [
        ("netRevenue", "135.00", "0.00"),
        ("saleCount", 1, 0),
        ("commission", "13.50", "0.00"),
    ],
    "attendance": [
        ("hoursWorked", "12.75", "0.00"),
        ("clockedInCount", 2, 0),
        ("flaggedCount", 1, 0),
    ],
    "receivables-payables": [("receivables", "155.00", "100.00"), ("payables", "366.00", "400.00")],
    "cash-position": [
        ("cashBalance", "1020.00", "1000.00"),
        ("cashIn", "270.00", "0.00"),
        ("cashOut", "250.00", "0.00"),
    ],
}
CHARTED_KEYS = {
    "sales-overview": ["netRevenue", "saleCount", "quantitySold"],
    "revenue": ["grossRevenue", "discounts", "returns", "netRevenue"],
    "profit-margins": ["netRevenue", "cogs", "grossProfit"],
    "top-products": ["netRevenue", "quantitySold"],
    "top-customers": ["netRevenue"],
    "purchases": ["purchaseTotal", "purchaseCount"],
    "inventory-value": ["inventoryValue"],
    "agent-performance": ["netRevenue", "saleCount", "commission"],
    "attendance": ["hoursWorked", "flaggedCount"],
    "receivables-payables": ["receivables", "payables"],
    "cash-position": ["cashIn", "cashOut"],
}
RANGES_BY_INTERVAL = {
    "hour": {"from": "2027-03-03", "to": "2027-03-03"},
    "day": DEFAULT_RANGE,
    "week": {"from": "2026-12-17", "to": "2027-03-09"},
    "month": {"from": "2026-03-16", "to": "2027-03-15"},
}


@pytest.mark.parametrize("name", EXPECTED_KPIS)
def test_kpis_equal_the_worked_figures(business, name):
    kpis = get_dashboard(business.admin, name)["kpis"]

    assert list_cells(kpis, "key", "value", "previousValue") == EXPECTED_KPIS[name]


@pytest.mark.parametrize("interval", RANGES_BY_INTERVAL)
@pytest.mark.parametrize("name", CHARTED_KEYS)
def test_chart_and_report_sum_to_the_kpi(financial_business, name, interval):
    request = (financial_business.admin, name, RANGES_BY_INTERVAL[interval])

    kpis, chart, report = get_kpis(*request), get_dashboard(*request)["chart"], get_report(*request)

    for key in CHARTED_KEYS[name]:
        assert sum_column(chart["rows"], key) == Decimal(kpis[key])
        assert sum_column(report["rows"], key) == Decimal(kpis[key])
        assert report["totals"][key] == kpis[key]


@pytest.mark.parametrize("name", CHARTED_KEYS)
def test_amounts_of_the_pos_units_sum_to_the_whole(business, name):
    whole = get_kpis(business.admin, name)

    parts = [get_kpis(business.admin, name, posId=pos_id) for pos_id in business.pos_ids]

    for key in whole.keys() & {*CHARTED_KEYS[name], "cashBalance", "lowStockCount"}:
        assert sum_column(parts, key) == Decimal(whole[key])


@pytest.mark.parametrize("pos_index", [None, 0, 1])
@pytest.mark.parametrize(
    ("name", "key", "account_codes", "sign"),
    [
        ("revenue", "netRevenue", ["4000", "4100", "4200"], -1),
        ("inventory-value", "inventoryValue", ["1200"], 1),
        ("receivables-payables", "receivables", ["1100"], 1),
        ("receivables-payables", "payables", ["2000"], -1),
        ("cash-position", "cashBalance", ["1000", "1010"], 1),
    ],
)
def test_kpi_equals_the_ledger(financial_business, name, key, account_codes, sign, pos_index):
    admin = financial_business.admin
    query = {} if pos_index is None else {"posId": financial_business.pos_ids[pos_index]}
    balances = get_ledger_balances(admin, query.get("posId"))

    value = get_kpis(admin, name, RANGES_BY_INTERVAL["month"], **query)[key]

    assert Decimal(value) == sign * sum(Decimal(balances.get(code, 0)) for code in account_codes)


@pytest.mark.parametrize("name", EXPECTED_KPIS)
def test_manager_sees_what_an_admin_sees_for_that_pos(financial_business, name):
    expected = get_dashboard(financial_business.admin, name, posId=financial_business.pos_ids[1])

    assert get_dashboard(financial_business.riverside_manager, name) == expected


@pytest.mark.parametrize("name", EXPECTED_KPIS)
def test_dashboard_returns_404_for_a_pos_out_of_scope(financial_business, name):
    query = {**DEFAULT_RANGE, "posId": financial_business.pos_ids[0]}

    response = financial_business.riverside_manager.send("GET", f"/dashboards/{name}", **query)

    assert get_error(response) == (404, "not_found", "posId")


@pytest.mark.parametrize("route", ["dashboards", "reports"])
def test_agent_gets_403(financial_business, route):
    response = financial_business.agent.send("GET", f"/{route}/revenue", **DEFAULT_RANGE)

    assert response.status_code == 403


@pytest.mark.parametrize("name", EXPECTED_KPIS)
@pytest.mark.usefixtures("financial_business")
def test_new_business_has_an_empty_dashboard_without_insights(admin, name):
    dashboard = get_dashboard(admin, name)

    assert (dashboard["isEmpty"], dashboard["insights"], dashboard["ranking"]) == (True, [], [])


@pytest.mark.parametrize(
    ("name", "key"),
    [
        ("profit-margins", "grossMarginPercent"),
        ("sales-overview", "averageSale"),
        ("top-customers", "averageSale"),
        ("inventory-value", "daysOfStock"),
    ],
)
def test_ratio_is_null_without_a_denominator(admin, name, key):
    assert get_kpis(admin, name, TODAY_RANGE)[key] is None


@pytest.mark.parametrize(
    ("name", "key", "expected"),
    [
        ("sales-overview", "netRevenue", [("Riverside", "160.00"), ("Main", "135.00")]),
        ("profit-margins", "grossProfit", [("Riverside", "98.00"), ("Main", "75.00")]),
        ("purchases", "purchaseTotal", [("Clayworks", "180.00")]),
        ("inventory-value", "inventoryValue", [("Beans", "300.00"), ("Mug", "120.00")]),
        ("attendance", "hoursWorked", [("Employee", "8.50"), ("Agent", "4.25")]),
        (
            "receivables-payables",
            "receivables",
            [("Café Lumen", "95.00"), ("Corner Deli", "60.00")],
        ),
        ("cash-position", "cashBalance", [("Main", "990.00"), ("Riverside", "30.00")]),
    ],
)
def test_ranking_lists_the_largest_parts_first(business, name, key, expected):
    assert list_cells(get_dashboard(business.admin, name)["ranking"], "name", key) == expected
