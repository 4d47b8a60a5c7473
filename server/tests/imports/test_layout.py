import datetime as dt

import pytest
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.cell.text import InlineFont
from openpyxl.utils.datetime import MAC_EPOCH

from tests.support.workbooks import (
    add_sheet,
    build_workbook,
    list_actions,
    list_created_values,
    list_errors,
    preview_import,
    replace_xml,
)

HEADER, TEA, HONEY = ["Name", "Price"], ["Green tea", 7.4], ["Honey", 9]
EXPECTED_VALUES = [{"name": "Green tea", "basePrice": "7.4"}, {"name": "Honey", "basePrice": "9"}]
RICH_TEXT = CellRichText("Green ", TextBlock(InlineFont(b=True), "tea"))
ROWS_BY_VARIATION = {
    "title": [["Products"], [], HEADER, TEA, HONEY],
    "export details": [["Name", "Harbor"], ["Exported", "2027-03-01"], HEADER, TEA, HONEY],
    "blank rows": [HEADER, [], TEA, [" ", None], HONEY],
    "offset": [[], [None, *HEADER], [None, *TEA], [None, *HONEY]],
    "column order": [HEADER[::-1], TEA[::-1], HONEY[::-1]],
    "other headings": [[" *ITEM_NAME", "Selling price (USD)"], TEA, HONEY],
    "unknown column": [[*HEADER, "Shelf"], [*TEA, "A1"], HONEY],
    "repeated header": [HEADER, TEA, HEADER, HONEY],
    "units": [HEADER, [None, "$"], TEA, HONEY],
    "total": [HEADER, TEA, HONEY, ["Total", 16.4]],
    "rich text": [HEADER, [RICH_TEXT, 7.4], HONEY],
}


def preview_products(admin, workbook, **fields):
    return preview_import(admin, "products", workbook, **fields)


@pytest.mark.parametrize("variation", ROWS_BY_VARIATION)
def test_ordinary_sheet_gives_the_values_of_a_clean_one(admin, variation):
    result = preview_products(admin, build_workbook(*ROWS_BY_VARIATION[variation]))

    assert (list_created_values(result), result["errorCount"]) == (EXPECTED_VALUES, 0)


@pytest.mark.parametrize(
    "header",
    [
        ["Item Name", "Price", "SKU", "Default Unit Cost"],
        ["Title", "Variant Price", "Variant SKU", "Cost per item"],
        ["Product/Service Name", "Sales Price / Rate", "SKU", "Purchase Cost"],
        ["ItemName", "SalesUnitPrice", "*ItemCode", "PurchasesUnitPrice"],
        ["name", "retail_price", "sku", "supply_price"],
        ["Name", "Sales Price", "Internal Reference", "Cost"],
        ["Description", "Price excl. VAT", "Code", "Cost [EUR]"],
    ],
)
def test_headings_of_other_products_are_proposed(admin, header):
    result = preview_products(admin, build_workbook(header, ["Honey", 9, "H1", 4]))

    assert result["mapping"] == {"name": "A", "basePrice": "B", "sku": "C", "cost": "D"}


@pytest.mark.parametrize(("value", "expected_field"), [("Service", "kind"), ("Jars", "category")])
def test_values_decide_what_a_type_column_holds(admin, value, expected_field):
    result = preview_products(admin, build_workbook(["Name", "Type"], ["Honey", value]))

    assert result["mapping"] == {"name": "A", expected_field: "B"}


@pytest.mark.parametrize(("prices_include_tax", "expected_letter"), [(True, "B"), (False, "C")])
def test_price_column_follows_the_tax_setting(admin, prices_include_tax, expected_letter):
    admin.patch("/business", pricesIncludeTax=prices_include_tax)
    workbook = build_workbook(["Name", "Price (incl. VAT)", "Price ex VAT"], ["Honey", 12, 10])

    assert preview_products(admin, workbook)["mapping"]["basePrice"] == expected_letter


def test_filled_column_is_preferred_to_an_empty_one(admin):
    workbook = build_workbook(["Name", "Phone number", "Mobile"], ["Ana", None, "555 0102"])

    assert preview_import(admin, "customers", workbook)["mapping"]["phone"] == "C"


def test_columns_carry_their_distinct_samples(admin):
    result = preview_products(admin, build_workbook(HEADER, TEA, HONEY, ["Jam", 9]))

    assert result["columns"][1] == {"letter": "B", "heading": "Price", "samples": ["7.4", "9"]}


def test_given_mapping_replaces_the_proposal(admin):
    workbook = build_workbook(["Price", "Name"], TEA, HONEY)

    result = preview_products(admin, workbook, mapping={"name": "A", "basePrice": "B"})

    assert list_created_values(result) == EXPECTED_VALUES


def test_sheet_without_a_header_keeps_its_first_row(admin):
    mapping = {"name": "A", "basePrice": "B"}

    result = preview_products(admin, build_workbook(TEA, HONEY), headerRow=0, mapping=mapping)

    assert list_created_values(result) == EXPECTED_VALUES


def test_sheet_with_the_table_is_preferred_to_notes(admin):
    workbook = build_workbook(["Read this first"], title="Notes")
    add_sheet(workbook, "March", HEADER, TEA)

    assert preview_products(admin, workbook)["sheet"] == "March"


def test_sheet_named_after_the_entity_is_preferred(admin):
    workbook = build_workbook(["Name"], ["Café Lumen"], title="Customers")
    add_sheet(workbook, "Vendors", ["Name"], ["Highland Roasters"])

    assert preview_import(admin, "suppliers", workbook)["sheet"] == "Vendors"


def test_given_sheet_is_read(admin):
    workbook = build_workbook(HEADER, TEA)
    add_sheet(workbook, "April", HEADER, TEA, HONEY)

    assert list_created_values(preview_products(admin, workbook, sheet="April")) == EXPECTED_VALUES


def test_hidden_sheet_is_not_offered(admin):
    workbook = build_workbook(HEADER, TEA)
    add_sheet(workbook, "Products", HEADER, HONEY).sheet_state = "hidden"

    assert preview_products(admin, workbook)["sheets"] == ["Sheet1"]


def test_rows_past_the_declared_dimension_are_read(admin):
    content = replace_xml(build_workbook(HEADER, TEA, HONEY), b'ref="A1:B3"', b'ref="A1:A1"')

    assert list_created_values(preview_products(admin, content)) == EXPECTED_VALUES


def test_formula_gives_its_stored_value(admin):
    content = replace_xml(build_workbook(HEADER, TEA, HONEY), b"<v>9</v>", b"<f>3*3</f><v>9</v>")

    assert list_created_values(preview_products(admin, content)) == EXPECTED_VALUES


def test_formula_without_a_stored_value_is_an_error(admin):
    workbook = build_workbook([*HEADER, "Cost"], [*HONEY, "=B2/2"])

    assert list_errors(preview_products(admin, workbook)) == [(2, "cost", "uncalculated_formula")]


def test_cell_merged_downwards_applies_to_each_of_its_rows(admin):
    workbook = build_workbook([*HEADER, "Category"], [*TEA, "Pantry"], HONEY, ["Soap", 3])
    workbook.active.merge_cells("C2:C3")

    values = list_created_values(preview_products(admin, workbook))

    assert [row.get("category") for row in values] == ["Pantry", "Pantry", None]


def test_footer_merged_across_the_table_is_not_a_record(admin):
    workbook = build_workbook(["Name", "Phone"], ["Ana", "555"], ["Printed on Monday"])
    workbook.active.merge_cells("A3:B3")

    assert list_actions(preview_import(admin, "customers", workbook)) == ["create", "not_data"]


def test_supplier_named_total_is_a_record(admin):
    workbook = build_workbook(["Name", "Phone"], ["Total", "555 0102"])

    assert list_actions(preview_import(admin, "suppliers", workbook)) == ["create"]


def test_1904_date_system_gives_the_same_day(admin):
    workbook = build_workbook(["Name", "Balance", "As of"], ["Ana", 5, dt.date(2027, 1, 31)])
    workbook.epoch = MAC_EPOCH

    (values,) = list_created_values(preview_import(admin, "customers", workbook))

    assert values["openingBalanceDate"] == "2027-01-31"


def test_hyperlink_gives_its_text(admin):
    workbook = build_workbook(HEADER, TEA, HONEY)
    workbook.active["A3"].hyperlink = "https://example.com/honey"

    assert list_created_values(preview_products(admin, workbook)) == EXPECTED_VALUES
