from concurrent.futures import Future

import pytest

from tests.support.dashboards import DEFAULT_RANGE, TODAY_RANGE, get_dashboard, get_report
from tests.support.factories import (
    build_tender,
    create_customer,
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    post_purchase,
    post_return,
    post_sale,
)
from tests.support.lists import list_cells
from tests.support.staff import record_compensation, record_shift
from tillstead.dashboards.responses import INSIGHT_EXECUTOR

PREVIOUS_DATE, CURRENT_DATE = "2027-02-20", "2027-03-05"


def find_insight(client, dashboard_name, insight_name, date_range=TODAY_RANGE):
    """Return (count, subject, amount) of the insight, or None."""
    insights = get_dashboard(client, dashboard_name, date_range)["insights"]
    matches = [insight for insight in insights if insight["name"] == insight_name]
    return next(iter(list_cells(matches, "count", "subject", "amount")), None)


def post_sales_in_both_periods(admin, product, previous_quantity, quantity, **fields):
    for date, sold_quantity in ((PREVIOUS_DATE, previous_quantity), (CURRENT_DATE, quantity)):
        if sold_quantity:
            post_sale(admin, product, str(sold_quantity), date=date, **fields)


@pytest.mark.parametrize(
    ("main_quantities", "riverside_quantities", "expected"),
    [
        pytest.param((10, 14), (10, 16), (2, "Riverside", "60.00"), id="increase"),
        pytest.param((10, 12), (10, 3), (2, "Riverside", "-70.00"), id="decrease"),
        pytest.param((10, 10), (5, 0), (2, "Riverside", "-50.00"), id="no sales now"),
        pytest.param((10, 15), (10, 5), None, id="changes cancel out"),
        pytest.param((100, 100), (100, 101), None, id="under 1 percent"),
        pytest.param((0, 10), (0, 20), None, id="no previous sales"),
    ],
)
def test_pos_with_the_largest_share_of_a_revenue_change_is_named(
    admin, service, main_quantities, riverside_quantities, expected
):
    post_sales_in_both_periods(admin, service, *main_quantities)
    post_sales_in_both_periods(admin, service, *riverside_quantities, posId=create_pos(admin)["id"])

    assert find_insight(admin, "sales-overview", "pos-change", DEFAULT_RANGE) == expected


def test_only_store_and_only_product_are_not_named_as_drivers(admin, service):
    post_sales_in_both_periods(admin, service, 10, 20)

    assert get_dashboard(admin, "sales-overview")["insights"] == []


@pytest.mark.parametrize("name", ["top-products", "sales-overview"])
def test_product_change_gives_its_share_of_the_change_in_one_pos(admin, service, name):
    post_sales_in_both_periods(admin, service, 10, 11)
    post_sales_in_both_periods(admin, create_product(admin, "Tasting", kind="service"), 0, 3)

    insights = get_dashboard(admin, name)["insights"]

    expected = [("product-change", "Tasting", "30.00", "75.00")]
    assert list_cells(insights, "name", "subject", "amount", "sharePercent") == expected


def test_no_product_drives_a_change_that_is_evenly_spread(admin):
    for index in range(11):
        product = create_product(admin, f"Service {index}", kind="service")
        post_sales_in_both_periods(admin, product, 1, 0)

    assert find_insight(admin, "top-products", "product-change", DEFAULT_RANGE) is None


@pytest.mark.parametrize(
    ("unit_cost", "expected"), [("12.00", (1, "Espresso beans", "6.00")), ("10.00", None)]
)
def test_product_is_reported_only_when_sold_below_its_cost(admin, unit_cost, expected):
    post_sale(admin, create_stocked_product(admin, unit_cost=unit_cost), "3")

    assert find_insight(admin, "profit-margins", "below-cost") == expected


def test_return_of_a_profitable_sale_is_not_below_cost(admin):
    post_return(admin, post_sale(admin, create_stocked_product(admin), date=PREVIOUS_DATE))

    assert find_insight(admin, "profit-margins", "below-cost") is None


@pytest.mark.parametrize(
    ("purchased_quantity", "expected"),
    [
        pytest.param("60", (1, "Espresso beans", None), id="sold out"),
        pytest.param("73", (1, "Espresso beans", None), id="6.5 days"),
        pytest.param("74", None, id="7 days"),
    ],
)
def test_best_seller_is_low_below_seven_days_of_stock(admin, purchased_quantity, expected):
    post_sale(admin, create_stocked_product(admin, purchased_quantity), "60")

    assert find_insight(admin, "inventory-value", "low-best-sellers") == expected


def test_service_is_not_a_low_best_seller(admin, service):
    post_sale(admin, service, "60")

    assert find_insight(admin, "inventory-value", "low-best-sellers") is None


def test_inactive_product_is_not_a_low_best_seller(admin):
    product = create_stocked_product(admin, "60")
    post_sale(admin, product, "60")
    admin.patch(f"/products/{product['id']}", active=False)

    assert find_insight(admin, "inventory-value", "low-best-sellers") is None


@pytest.mark.parametrize(
    ("last_sale_date", "sold_quantity", "expected"),
    [
        pytest.param("2027-01-14", "1", (1, "Espresso beans", "36.00"), id="60 days"),
        pytest.param("2027-01-15", "1", None, id="59 days"),
        pytest.param("2027-01-14", "10", None, id="sold out"),
    ],
)
def test_stock_is_idle_after_sixty_days_without_a_movement(
    admin, last_sale_date, sold_quantity, expected
):
    product = create_product(admin)
    post_purchase(admin, product, "10", "4.00", date="2026-12-01")
    post_sale(admin, product, sold_quantity, date=last_sale_date)

    assert find_insight(admin, "inventory-value", "idle-stock") == expected


@pytest.mark.parametrize(
    ("later_dates", "expected"),
    [
        pytest.param(["2027-02-13"], (1, "Café Lumen", "30.00"), id="30 days without a sale"),
        pytest.param(["2027-02-01", "2027-02-14"], None, id="29 days without a sale"),
        pytest.param([], None, id="only two sales"),
    ],
)
def test_regular_customer_lapses_after_thirty_days_without_a_sale(
    admin, service, later_dates, expected
):
    customer = create_customer(admin)
    for date in ("2026-12-01", "2027-01-01", *later_dates):
        post_sale(admin, service, date=date, contactId=customer["id"])

    assert find_insight(admin, "top-customers", "lapsed-customers") == expected


def test_walk_in_sales_are_not_a_lapsed_customer(admin, service):
    for _ in range(3):
        post_sale(admin, service, date="2027-01-01", tenders=[build_tender("10.00")])

    assert find_insight(admin, "top-customers", "lapsed-customers") is None


@pytest.mark.parametrize(
    ("sale_date", "expected"),
    [
        pytest.param("2027-01-13", (1, "Café Lumen", "50.00"), id="61 days"),
        pytest.param("2027-01-14", None, id="60 days"),
    ],
)
def test_debt_is_overdue_after_sixty_days(admin, service, sale_date, expected):
    post_sale(admin, service, "5", date=sale_date)

    assert find_insight(admin, "receivables-payables", "overdue-debts") == expected


def test_old_payable_is_not_an_overdue_debt(admin, service):
    post_purchase(admin, service, "1", "40.00", date="2026-11-01")

    assert find_insight(admin, "receivables-payables", "overdue-debts") is None


def test_flagged_attendance_counts_only_flagged_records(admin):
    create_member(admin, "agent").post("/attendance/clock-in")
    create_member(admin, "employee").post("/attendance/clock-in")

    assert find_insight(admin, "attendance", "flagged-attendance") == (1, "Agent", None)


def test_flagged_attendance_needs_no_review_once_paid(admin):
    employee = create_member(admin, "employee")
    record_shift(employee, "2027-03-15T06:00:00Z", "2027-03-15T08:00:00Z")

    record_compensation(admin, employee, "paid", "20.00", method="cash")

    assert find_insight(admin, "attendance", "flagged-attendance") is None


def test_evidence_of_low_best_sellers_is_most_urgent_first(admin):
    post_sale(admin, create_stocked_product(admin, "70"), "60")
    post_sale(admin, create_stocked_product(admin, "32", name="Olive oil"), "30")

    rows = get_report(admin, "low-best-sellers")["rows"]

    expected = [("Olive oil", 2, "2.000"), ("Espresso beans", 5, "10.000")]
    assert list_cells(rows, "name", "daysOfStock", "stockQuantity") == expected


def test_dashboard_keeps_the_first_three_of_four_findings(admin, service):
    post_sales_in_both_periods(admin, service, 10, 10)
    post_sale(admin, create_stocked_product(admin, "60"), "60", date=CURRENT_DATE)
    post_sale(admin, service, date="2026-11-01")
    record_shift(create_member(admin, "agent"), "2027-03-14T06:00:00Z", "2027-03-14T08:00:00Z")

    insights = get_dashboard(admin, "sales-overview")["insights"]

    expected = ["product-change", "low-best-sellers", "overdue-debts"]
    assert [insight["name"] for insight in insights] == expected


def test_dashboard_has_its_insights_while_no_worker_is_free(admin, service, monkeypatch):
    post_sale(admin, service, date="2026-11-01")
    monkeypatch.setattr(INSIGHT_EXECUTOR, "submit", lambda *_: Future())

    insights = get_dashboard(admin, "receivables-payables")["insights"]

    assert [insight["name"] for insight in insights] == ["overdue-debts"]
