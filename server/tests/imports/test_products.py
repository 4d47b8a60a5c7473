import pytest

from tests.support.factories import create_product, create_stocked_product, create_tax_rate
from tests.support.lists import list_values
from tests.support.workbooks import (
    FormattedValue,
    build_workbook,
    commit_import,
    list_actions,
    list_errors,
)

HEADER = ["Name", "Price", "SKU"]


def import_products(admin, *rows):
    workbook = build_workbook(*rows)
    return commit_import(admin, "products", workbook, updateExisting=True, skipErrors=True)


def import_column(admin, heading, *values):
    rows = [[f"Product {index}", 5, value] for index, value in enumerate(values)]
    return import_products(admin, ["Name", "Price", heading], *rows)


def list_stored(admin, key):
    return list_values(admin, "/products", key)


def test_product_is_created_with_every_column(admin):
    import_products(
        admin,
        [*HEADER, "EAN", "Category", "UOM", "Type", "Cost price", "Reorder point"],
        ["Flour", "13,75", "00123", 4006381333931, "Bakery", "kg", "Raw material", "$9.99 ", 2.5],
    )

    (product,) = admin.list_items("/products")
    assert product == {
        "id": product["id"],
        "name": "Flour",
        "basePrice": "13.75",
        "sku": "00123",
        "barcode": "4006381333931",
        "category": "Bakery",
        "unit": "kg",
        "kind": "material",
        "cost": "9.99",
        "taxRateId": None,
        "reorderLevel": "2.500",
        "active": True,
    }


def test_new_product_needs_a_price(admin):
    result = import_products(admin, HEADER, ["Honey"])

    assert list_errors(result) == [(2, "basePrice", "field_required")]


def test_existing_product_needs_no_price(admin):
    create_product(admin, "Honey")

    assert list_actions(import_products(admin, HEADER, ["honey"])) == ["unchanged"]


def test_row_matched_by_sku_renames_the_product(admin):
    create_product(admin, "Honey", sku="H-1")

    import_products(admin, HEADER, ["Wildflower honey", 9, "h-1"])

    assert list_stored(admin, "name") == ["Wildflower honey"]


def test_new_sku_is_given_to_the_product_of_that_name_that_has_none(admin):
    create_product(admin, "Honey")

    import_products(admin, HEADER, ["Honey", 9, "H-1"])

    assert list_stored(admin, "sku") == ["H-1"]


def test_same_name_with_another_sku_is_another_product(admin):
    create_product(admin, "Honey", sku="H-1")

    assert list_actions(import_products(admin, HEADER, ["Honey", 9, "H-2"])) == ["create"]


def test_two_rows_for_one_stored_product_are_a_row_error(admin):
    create_product(admin, "Honey", sku="H-1")

    result = import_products(admin, HEADER, ["Clover honey", 9, "H-1"], ["Honey", 8])

    assert list_errors(result) == [(3, "name", "repeated_key")]


@pytest.mark.parametrize("field", ["sku", "barcode"])
def test_identifier_repeated_in_the_file_is_a_row_error(admin, field):
    assert list_errors(import_column(admin, field, "77", "77")) == [(3, field, "repeated_key")]


def test_barcode_of_another_product_is_a_row_error(admin):
    create_product(admin, barcode="77")

    assert list_errors(import_column(admin, "Barcode", "77")) == [(2, "barcode", "duplicate_value")]


def test_negative_cost_is_a_row_error(admin):
    assert list_errors(import_column(admin, "Cost", -1)) == [(2, "cost", "below_minimum")]


def test_unknown_kind_is_a_row_error(admin):
    assert list_errors(import_column(admin, "Kind", "gadget")) == [(2, "kind", "invalid_value")]


def test_stocked_product_cannot_become_a_service(admin):
    create_stocked_product(admin, name="Product 0")

    result = import_column(admin, "Kind", "Service")

    assert list_errors(result) == [(2, "kind", "product_has_stock_history")]


def test_spellings_of_a_category_become_the_most_frequent_one(admin):
    import_column(admin, "Category", "Diy", "DIY", "diy.", "DIY")

    assert set(list_stored(admin, "category")) == {"DIY"}


def test_equally_frequent_spellings_of_a_category_become_the_capitalized_one(admin):
    import_column(admin, "Category", "BAKERY", "Bakery.", "Bakery")

    assert set(list_stored(admin, "category")) == {"Bakery"}


def test_stored_spelling_of_a_category_is_preferred(admin):
    create_product(admin, category="Bakery")

    import_column(admin, "Category", "bakery", "bakery")

    assert set(list_stored(admin, "category")) == {"Bakery"}


def test_words_for_piece_are_stored_as_no_unit(admin):
    import_column(admin, "Unit", "pcs", "Each", "Unit(s)")

    assert list_stored(admin, "unit") == [None, None, None]


def test_each_variant_becomes_a_product(admin):
    header = ["Title", "Variant Price", "Option1 Value"]

    import_products(admin, header, ["Apron", 9, "M"], [None, 9, "S"], ["Mug", 5, "Default Title"])

    assert list_stored(admin, "name") == ["Apron (M)", "Apron (S)", "Mug"]


@pytest.mark.parametrize(
    "value", [FormattedValue(0.055, "0.0%"), 5.5, 0.055, "5,5 %", "5.5% (VAT on Income)", "reduced"]
)
def test_tax_rate_is_found_by_percentage_or_name(admin, value):
    create_tax_rate(admin, "20")
    tax_rate = admin.post("/tax-rates", name="Reduced", percent="5.5")

    import_column(admin, "Tax rate", value)

    assert list_stored(admin, "taxRateId") == [tax_rate["id"]]


def test_zero_and_exempt_mean_no_tax(admin):
    import_column(admin, "Tax rate", 0, "Exempt")

    assert list_stored(admin, "taxRateId") == [None, None]


def test_unknown_tax_rate_is_a_row_error(admin):
    assert list_errors(import_column(admin, "Tax rate", "7%")) == [(2, "taxRate", "no_match")]


def test_percentage_of_two_tax_rates_is_a_row_error(admin):
    create_tax_rate(admin, "7")
    create_tax_rate(admin, "7")

    assert list_errors(import_column(admin, "Tax", "7%")) == [(2, "taxRate", "ambiguous_match")]


def test_product_keeps_its_own_among_equal_tax_rates(admin):
    create_tax_rate(admin, "7")
    create_product(admin, "Product 0", basePrice="5", taxRateId=create_tax_rate(admin, "7")["id"])

    assert list_actions(import_column(admin, "Tax rate", "7%")) == ["unchanged"]


def test_inactive_tax_rate_is_a_row_error(admin):
    admin.delete(f"/tax-rates/{create_tax_rate(admin, '7')['id']}")

    assert list_errors(import_column(admin, "Tax", "7%")) == [(2, "taxRate", "inactive_record")]


def test_imported_reorder_level_makes_stock_low(admin):
    product = create_stocked_product(admin, "10")

    import_products(admin, ["Name", "Reorder level"], [product["name"], 10])

    assert admin.get("/stock-levels/summary")["lowStockCount"] == 1
