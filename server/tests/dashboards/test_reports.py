import pytest

from tests.support.client import get_error
from tests.support.dashboards import DEFAULT_RANGE, get_report
from tests.support.lists import list_cells
from tillstead.dashboards.schemas import DashboardName, InsightName

REPORT_NAMES = [name.value for name in (*DashboardName, *InsightName)]


@pytest.fixture
def admin(financial_business):
    return financial_business.admin


def list_names(report):
    return [row["name"] for row in report["rows"]]


def test_top_products_are_highest_first(admin):
    rows = get_report(admin, "top-products")["rows"]

    assert list_cells(rows, "name", "netRevenue", "grossMarginPercent") == [
        ("Mug", "150.00", "60.00"),
        ("Beans", "135.00", "55.56"),
        ("Grinding", "10.00", "80.00"),
    ]


def test_top_customers_have_a_walk_in_row_and_no_cancelled_customer(admin):
    rows = get_report(admin, "top-customers")["rows"]

    expected = [("Café Lumen", "135.00"), (None, "110.00"), ("Corner Deli", "50.00")]
    assert list_cells(rows, "name", "netRevenue") == expected


def test_receivables_and_payables_are_aged_apart(admin):
    totals = get_report(admin, "receivables-payables")["totals"]

    assert (totals["days0To30Receivables"], totals["days0To30Payables"]) == ("155.00", "366.00")


@pytest.mark.parametrize(
    ("sort", "direction", "expected"),
    [
        ("name", "asc", ["Beans", "Grinding", "Mug"]),
        ("quantitySold", "desc", ["Beans", "Mug", "Grinding"]),
        ("grossMarginPercent", "desc", ["Grinding", "Mug", "Beans"]),
    ],
)
def test_report_sorts_by_a_column(admin, sort, direction, expected):
    report = get_report(admin, "top-products", sort=sort, direction=direction)

    assert list_names(report) == expected


@pytest.mark.parametrize("direction", ["asc", "desc"])
def test_null_ratios_sort_last(admin, direction):
    rows = get_report(admin, "sales-overview", sort="averageSale", direction=direction)["rows"]

    assert [row["averageSale"] for row in rows[3:]] == [None] * 11


def test_sorting_keeps_the_running_cash_balance(admin):
    rows = get_report(admin, "cash-position", sort="cashIn", direction="desc", limit=1)["rows"]

    assert list_cells(rows, "date", "cashBalance") == [("2027-03-06", "1110.00")]


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_every_column_is_sortable(admin, name):
    keys = [column["key"] for column in get_report(admin, name)["columns"]]

    assert [get_report(admin, name, sort=key)["sortKey"] for key in keys] == keys


def test_cursor_continues_after_the_first_page(admin):
    cursor = get_report(admin, "top-products", limit=2)["nextCursor"]

    last_page = get_report(admin, "top-products", limit=2, cursor=cursor)

    assert (list_names(last_page), last_page["nextCursor"]) == (["Grinding"], None)


def test_totals_cover_all_pages(admin):
    assert get_report(admin, "top-products", limit=1)["totals"] == {
        "netRevenue": "295.00",
        "quantitySold": "23.000",
        "grossProfit": "173.00",
        "grossMarginPercent": "58.64",
    }


@pytest.mark.parametrize(
    ("name", "resource", "name_field"),
    [
        ("top-products", "products", "name"),
        ("top-customers", "contacts", "name"),
        ("agent-performance", "members", "displayName"),
    ],
)
def test_row_id_addresses_its_record(admin, name, resource, name_field):
    row = get_report(admin, name)["rows"][0]

    assert admin.get(f"/{resource}/{row['id']}")[name_field] == row["name"]


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_manager_report_equals_the_admin_report_of_that_pos(financial_business, admin, name):
    expected = get_report(admin, name, posId=financial_business.pos_ids[1])

    assert get_report(financial_business.riverside_manager, name) == expected


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_report_returns_404_for_a_pos_of_another_business(admin, other_admin, name):
    response = admin.send("GET", f"/reports/{name}", **DEFAULT_RANGE, posId=other_admin.pos_id)

    assert get_error(response) == (404, "not_found", "posId")


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"sort": "cost"}, (422, "validation_error", "sort")),
        ({"direction": "up"}, (422, "validation_error", "direction")),
        ({"cursor": "abc"}, (422, "invalid_cursor", "cursor")),
    ],
)
def test_report_refuses_an_invalid_parameter(admin, query, expected):
    response = admin.send("GET", "/reports/top-products", **DEFAULT_RANGE, **query)

    assert get_error(response) == expected
