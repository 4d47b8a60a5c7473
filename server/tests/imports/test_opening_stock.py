import pytest

from tests.support.client import get_error
from tests.support.factories import (
    allow_negative_stock,
    build_line,
    cancel_document,
    create_product,
    create_warehouse,
    enable_financial_mode,
    post_document,
    post_sale,
)
from tests.support.invariants import list_failed_checks
from tests.support.lists import list_values
from tests.support.queries import get_ledger_balances, get_stock
from tests.support.workbooks import (
    build_workbook,
    commit_import,
    list_actions,
    list_errors,
    send_import,
)

HEADER = ["Product", "Quantity", "Unit cost"]


@pytest.fixture(autouse=True)
def flour(admin):
    return create_product(admin, "Flour", sku="F-1", unit="kg", cost="2.00")


def import_stock(admin, *rows, **fields):
    workbook = build_workbook(HEADER, *rows)
    return commit_import(admin, "opening-stock", workbook, skipErrors=True, **fields)


def test_stock_is_booked_against_opening_equity(admin, flour):
    enable_financial_mode(admin)

    import_stock(admin, ["Flour", "12.5 kg", 3])

    assert get_stock(admin, flour) == ("12.500", "37.50")
    assert get_ledger_balances(admin) == {"1200": "37.50", "3100": "-37.50"}


def test_unit_cost_defaults_to_the_product_cost(admin, flour):
    import_stock(admin, ["Flour", 10])

    assert get_stock(admin, flour) == ("10.000", "20.00")


def test_sku_column_takes_precedence_over_the_name(admin, flour):
    workbook = build_workbook(["Item name", "SKU", "On hand"], ["Plain flour", "F-1", 10])

    commit_import(admin, "opening-stock", workbook)

    assert get_stock(admin, flour) == ("10.000", "20.00")


def test_imported_stock_equals_the_adjustment_that_the_form_posts_next(admin, flour):
    import_stock(admin, ["Flour", 10, 3])
    imported = admin.get(f"/documents/{admin.list_items('/documents')[0]['id']}")
    lines = [build_line(flour, "10", direction="in", unitPrice="3.00")]

    posted = post_document(admin, "adjustment", reason="opening", lines=lines)

    posted["lines"][0]["id"] = imported["lines"][0]["id"]
    differing_keys = {key for key in posted if posted[key] != imported[key]}
    assert differing_keys == {"id", "number", "recordedAt", "postedAt"}


def test_stock_imported_after_overselling_reconciles(admin, flour):
    enable_financial_mode(admin)
    allow_negative_stock(admin)
    post_sale(admin, flour, "4")

    import_stock(admin, ["Flour", 10, 3])

    assert get_stock(admin, flour) == ("6.000", "18.00")
    assert list_failed_checks(admin) == []


def test_second_import_does_not_double_the_stock(admin, flour):
    import_stock(admin, ["Flour", 10])

    result = import_stock(admin, ["Flour", 10])

    assert list_actions(result) == ["has_opening_stock"]
    assert get_stock(admin, flour) == ("10.000", "20.00")


def test_cancelled_opening_stock_can_be_imported_again(admin, flour):
    import_stock(admin, ["Flour", 100])
    cancel_document(admin, admin.list_items("/documents")[0])

    import_stock(admin, ["Flour", 10])

    assert get_stock(admin, flour) == ("10.000", "20.00")


def test_each_warehouse_has_its_own_opening_stock(admin, flour):
    warehouse = create_warehouse(admin)
    import_stock(admin, ["Flour", 10])

    import_stock(admin, ["Flour", 4], warehouseId=warehouse["id"])

    assert get_stock(admin, flour, warehouseId=warehouse["id"]) == ("4.000", "8.00")


def test_warehouse_of_another_business_is_not_found(admin, other_admin):
    workbook = build_workbook(HEADER, ["Flour", 10])

    response = send_import(admin, "opening-stock", workbook, warehouseId=other_admin.warehouse_id)

    assert get_error(response) == (404, "not_found", "warehouseId")


def test_zero_quantity_is_skipped(admin):
    assert list_actions(import_stock(admin, ["Flour", 0])) == ["zero_quantity"]


@pytest.mark.parametrize(
    ("row", "expected_field", "expected_code"),
    [
        (["Flour", -1], "quantity", "below_minimum"),
        (["Flour", None], "quantity", "field_required"),
        (["Flour", "500 g"], "quantity", "unit_mismatch"),
        (["Flour", 10**8, 10**8], "quantity", "amount_too_large"),
        (["Flour", 1, 0.125], "unitCost", "too_many_decimals"),
        (["Sugar", 1], "product", "no_match"),
        (["Delivery", 1], "product", "service_holds_no_stock"),
    ],
)
def test_invalid_row_is_a_row_error(admin, row, expected_field, expected_code):
    create_product(admin, "Delivery", kind="service")

    assert list_errors(import_stock(admin, row)) == [(2, expected_field, expected_code)]


def test_501_rows_are_posted_as_two_adjustments(admin):
    rows = [[f"Spice {number}", 1, 2] for number in range(501)]
    commit_import(admin, "products", build_workbook(["Name", "Price", "Cost"], *rows))

    import_stock(admin, *rows)

    assert list_values(admin, "/documents", "total") == ["2.00", "1000.00"]
    assert list_failed_checks(admin) == []
