import pytest

from tests.support.dashboards import TODAY_RANGE, get_dashboard, get_kpis
from tests.support.factories import (
    allow_negative_stock,
    create_member,
    create_product,
    create_stocked_product,
    create_warehouse,
    post_purchase,
    post_sale,
    register_business,
)
from tests.support.lists import list_cells


def get_sales_chart(client, start_date, end_date):
    return get_dashboard(client, "sales-overview", {"from": start_date, "to": end_date})["chart"]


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
    allow_negative_stock(admin)
    product = create_product(admin)
    post_sale(admin, product, "10")
    post_purchase(admin, product, "5", "10.00")

    assert get_kpis(admin, "profit-margins", TODAY_RANGE)["cogs"] == "100.00"


def test_inventory_of_one_pos_is_split_by_warehouse(admin):
    admin.patch(f"/warehouses/{admin.warehouse_id}", name="Shop floor")
    product = create_stocked_product(admin, "10", "4.00")
    post_purchase(admin, product, "30", "4.00", warehouseId=create_warehouse(admin)["id"])

    rows = get_dashboard(admin, "inventory-value", TODAY_RANGE)["chart"]["rows"]

    expected = [("Back room", "120.00"), ("Shop floor", "40.00")]
    assert list_cells(rows, "name", "inventoryValue") == expected


def test_manager_sees_no_attendance_of_another_manager(admin):
    manager, other_manager = create_member(admin, "manager"), create_member(admin, "manager")
    other_manager.post("/attendance/clock-in")

    assert get_kpis(manager, "attendance", TODAY_RANGE)["clockedInCount"] == 0
