import pytest

from tests.support.dashboards import TODAY, get_dashboard, get_kpis, list_cells
from tests.support.factories import (
    build_tender,
    cancel_document,
    create_customer,
    create_member,
    create_product,
    create_stocked_product,
    create_warehouse,
    post_document,
    post_purchase,
    post_sale,
    register_business,
)


def get_sales_chart(client, start_date, end_date):
    return get_dashboard(client, "sales-overview", {"from": start_date, "to": end_date})["chart"]


def get_receivable_ages(client, date_range=TODAY):
    rows = get_dashboard(client, "receivables-payables", date_range)["chart"]["rows"]
    return [row["receivables"] for row in rows]


def post_customer_payment(admin, customer, amount):
    payment = {"contactId": customer["id"], "direction": "in", "tenders": [build_tender(amount)]}
    return post_document(admin, "payment", **payment)


@pytest.fixture
def service(admin):
    return create_product(admin, kind="service")


@pytest.mark.parametrize(
    ("end_date", "expected_interval", "expected_row_count"),
    [
        ("2026-01-01", "hour", 24),
        ("2026-01-02", "day", 2),
        ("2026-03-03", "day", 62),
        ("2026-03-04", "week", 10),
        ("2026-07-02", "week", 27),
        ("2026-07-03", "month", 7),
    ],
)
def test_interval_follows_the_range(admin, end_date, expected_interval, expected_row_count):
    chart = get_sales_chart(admin, "2026-01-01", end_date)

    assert (chart["interval"], len(chart["rows"])) == (expected_interval, expected_row_count)


def test_days_without_sales_are_zero(financial_business):
    rows = get_sales_chart(financial_business.admin, "2027-03-02", "2027-03-06")["rows"]

    assert [row["netRevenue"] for row in rows] == ["0.00", "180.00", "0.00", "-45.00", "110.00"]


def test_weeks_start_on_monday_and_are_clipped_to_the_range(financial_business):
    rows = get_sales_chart(financial_business.admin, "2026-12-31", "2027-03-09")["rows"]

    assert list_cells([rows[0], *rows[-2:]], "date", "endDate", "netRevenue") == [
        ("2026-12-31", "2027-01-03", "0.00"),
        ("2027-03-01", "2027-03-07", "245.00"),
        ("2027-03-08", "2027-03-09", "50.00"),
    ]


def test_previous_rows_cover_the_period_just_before(financial_business):
    rows = get_sales_chart(financial_business.admin, "2027-03-05", "2027-03-06")["previousRows"]

    expected = [("2027-03-03", "180.00"), ("2027-03-04", "0.00")]
    assert list_cells(rows, "date", "netRevenue") == expected


def test_widest_range_has_a_row_for_each_month(admin):
    assert len(get_sales_chart(admin, "1970-01-01", "2099-12-31")["rows"]) == 1560


def test_hours_are_in_the_time_zone_of_the_business(http, clock):
    admin = register_business(http, timeZone="America/Mexico_City")
    clock.move_to("2027-03-16T05:30:00Z")
    post_sale(admin, create_product(admin, kind="service"))

    rows = get_sales_chart(admin, "2027-03-15", "2027-03-15")["rows"]

    assert [row["hour"] for row in rows if row["saleCount"]] == ["23:00"]


def test_cogs_of_one_day_includes_revaluations(admin):
    admin.patch(f"/pos/{admin.pos_id}", allowNegativeStock=True)
    product = create_product(admin)
    post_sale(admin, product, "10")
    post_purchase(admin, product, "5", "10.00")

    assert get_kpis(admin, "profit-margins", TODAY)["cogs"] == "100.00"


def test_inventory_of_one_pos_is_split_by_warehouse(admin):
    admin.patch(f"/warehouses/{admin.warehouse_id}", name="Shop floor")
    product = create_stocked_product(admin, "10", "4.00")
    post_purchase(admin, product, "30", "4.00", warehouseId=create_warehouse(admin)["id"])

    rows = get_dashboard(admin, "inventory-value", TODAY)["chart"]["rows"]

    expected = [("Back room", "120.00"), ("Shop floor", "40.00")]
    assert list_cells(rows, "name", "inventoryValue") == expected


@pytest.mark.parametrize(
    ("sale_date", "expected"),
    [
        pytest.param("2027-02-13", ["10.00", "0.00", "0.00", "0.00"], id="30 days"),
        pytest.param("2027-02-12", ["0.00", "10.00", "0.00", "0.00"], id="31 days"),
        pytest.param("2027-01-14", ["0.00", "10.00", "0.00", "0.00"], id="60 days"),
        pytest.param("2027-01-13", ["0.00", "0.00", "10.00", "0.00"], id="61 days"),
        pytest.param("2026-12-15", ["0.00", "0.00", "10.00", "0.00"], id="90 days"),
        pytest.param("2026-12-14", ["0.00", "0.00", "0.00", "10.00"], id="91 days"),
    ],
)
def test_debt_falls_in_the_group_of_its_age(admin, service, sale_date, expected):
    post_sale(admin, service, date=sale_date)

    assert get_receivable_ages(admin) == expected


def test_range_that_ends_after_today_makes_no_debt_older(admin, service):
    post_sale(admin, service)

    ages = get_receivable_ages(admin, {"from": "2027-01-01", "to": "2027-12-31"})

    assert ages == ["10.00", "0.00", "0.00", "0.00"]


def test_payment_settles_the_oldest_charges_first(admin, service):
    customer = create_customer(admin)
    for date in ("2026-11-01", "2027-02-01", "2027-03-10"):
        post_sale(admin, service, "10", date=date, contactId=customer["id"])

    post_customer_payment(admin, customer, "130.00")

    assert get_receivable_ages(admin) == ["100.00", "70.00", "0.00", "0.00"]


def test_cancelled_payment_leaves_the_debt_at_its_age(admin, service):
    customer = create_customer(admin)
    post_sale(admin, service, date="2026-11-01", contactId=customer["id"])

    cancel_document(admin, post_customer_payment(admin, customer, "10.00"))

    assert get_receivable_ages(admin) == ["0.00", "0.00", "0.00", "10.00"]


def test_credit_balance_reduces_the_first_age_group(admin):
    post_customer_payment(admin, create_customer(admin), "25.00")

    assert get_receivable_ages(admin) == ["-25.00", "0.00", "0.00", "0.00"]


def test_manager_sees_no_attendance_of_another_manager(admin):
    manager, other_manager = create_member(admin, "manager"), create_member(admin, "manager")
    other_manager.post("/attendance/clock-in")

    assert get_kpis(manager, "attendance", TODAY)["clockedInCount"] == 0


def test_setup_shows_the_steps_that_are_done(admin):
    create_stocked_product(admin)

    setup = get_dashboard(admin, "sales-overview", TODAY)["setup"]

    assert setup == {"hasDocuments": True, "hasProducts": True, "hasStock": True, "hasTeam": False}


def test_empty_period_has_no_setup_after_the_first_sale(admin, service):
    post_sale(admin, service, date="2027-01-10")

    dashboard = get_dashboard(admin, "sales-overview", TODAY)

    assert (dashboard["isEmpty"], dashboard["setup"]) == (True, None)


def test_dashboard_is_not_empty_when_a_debt_and_a_credit_cancel_out(admin, service):
    post_sale(admin, service)
    post_customer_payment(admin, create_customer(admin, "Corner Deli"), "10.00")

    assert get_dashboard(admin, "receivables-payables", TODAY)["isEmpty"] is False
