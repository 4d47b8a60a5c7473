import pytest

from tests.support.factories import create_customer, create_member, create_pos, create_product
from tests.support.workbooks import build_workbook, commit_import, list_errors

HEADER = ["Product", "Price", "Customer", "Agent", "Store", "Valid from"]


@pytest.fixture(autouse=True)
def catalog(admin):
    create_product(admin, "Honey", sku="H-1", barcode="4006381333931")
    create_customer(admin, "Ana")


def import_prices(admin, *rows):
    workbook = build_workbook(HEADER, *rows)
    return commit_import(admin, "price-overrides", workbook, updateExisting=True, skipErrors=True)


def list_prices(admin):
    overrides = admin.list_items("/price-overrides")
    return sorted((item["scope"], item["validFrom"], item["price"]) for item in overrides)


def test_filled_column_decides_the_scope(admin):
    create_member(admin, "agent")
    create_pos(admin, "Riverside")

    import_prices(
        admin, ["Honey", 9, "ana"], ["Honey", 8, "", "Agent"], ["Honey", 7, "", "", "Riverside"]
    )

    assert list_prices(admin) == [
        ("agent", "2027-03-15", "8.00"),
        ("customer", "2027-03-15", "9.00"),
        ("pos", "2027-03-15", "7.00"),
    ]


@pytest.mark.parametrize("product", ["honey", "H-1", 4006381333931])
def test_product_is_found_by_name_sku_or_barcode(admin, product):
    assert import_prices(admin, [product, 9, "Ana"])["createCount"] == 1


def test_same_start_date_updates_the_price(admin):
    import_prices(admin, ["Honey", 9, "Ana"])

    import_prices(admin, ["Honey", 8.5, "Ana"])

    assert list_prices(admin) == [("customer", "2027-03-15", "8.50")]


def test_another_start_date_adds_a_price(admin):
    import_prices(admin, ["Honey", 9, "Ana"], ["Honey", 8, "Ana", "", "", "1 Apr 2027"])

    assert list_prices(admin) == [
        ("customer", "2027-03-15", "9.00"),
        ("customer", "2027-04-01", "8.00"),
    ]


def test_key_repeated_in_the_file_is_a_row_error(admin):
    result = import_prices(admin, ["Honey", 9, "Ana"], ["H-1", 8, "Ana"])

    assert list_errors(result) == [(3, "product", "repeated_key")]


@pytest.mark.parametrize(
    ("row", "expected_field", "expected_code"),
    [
        (["Jam", 9, "Ana"], "product", "no_match"),
        ([None, 9, "Ana"], "product", "field_required"),
        (["Honey", None, "Ana"], "price", "field_required"),
        (["Honey", 9, "Ben"], "customer", "no_match"),
        (["Honey", 9], "customer", "price_scope_required"),
        (["Honey", 9, "Ana", None, "Riverside"], "pos", "several_price_scopes"),
        (["Honey", 9, "Ana", None, None, "2227-01-01"], "validFrom", "above_maximum"),
    ],
)
def test_invalid_row_is_a_row_error(admin, row, expected_field, expected_code):
    assert list_errors(import_prices(admin, row)) == [(2, expected_field, expected_code)]
