from dataclasses import replace

import pytest

from tests.support.factories import (
    build_line,
    build_tender,
    cancel_document,
    create_customer,
    create_draft,
    create_member,
    create_pos,
    create_stocked_product,
    create_tax_rate,
    post_document,
    post_return,
    post_sale,
)
from tests.support.lists import list_export_cells
from tillstead.exports.sources.registry import SOURCE_BUILDERS


@pytest.fixture
def product(admin):
    return create_stocked_product(admin, sku="00123")


@pytest.fixture
def two_row_limit(monkeypatch):
    build_source = SOURCE_BUILDERS["sales"]

    def build_limited_source(principal, filters):
        return replace(build_source(principal, filters), max_row_count=2)

    monkeypatch.setitem(SOURCE_BUILDERS, "sales", build_limited_source)


def test_sales_start_with_number_date_customer_and_total(admin, product):
    sale = post_sale(admin, product, "3")

    (row,) = admin.get("/export/sales")["rows"]

    assert list(row.items())[:4] == [
        ("number", sale["number"]),
        ("date", "2027-03-15"),
        ("customer", "Café Lumen"),
        ("total", "30.00"),
    ]


def test_sale_row_splits_the_total_by_tender(admin, product):
    tenders = [build_tender("4.00"), build_tender("5.00", "card")]
    post_sale(admin, product, tenders=tenders, contactId=create_customer(admin)["id"])

    keys = ("cashAmount", "cardAmount", "bankTransferAmount", "unpaidAmount")
    assert list_export_cells(admin, "sales", *keys) == [("4.00", "5.00", "0.00", "1.00")]


def test_sales_leave_out_drafts_and_cancelled_sales(admin, product):
    create_draft(admin, "sale", lines=[build_line(product)])
    cancel_document(admin, post_sale(admin, product))

    assert admin.get("/export/sales")["rows"] == []


def test_cancelled_sale_is_among_the_cancelled_documents(admin, product):
    cancel_document(admin, post_sale(admin, product))

    assert list_export_cells(admin, "cancelled-documents", "type", "total") == [("sale", "10.00")]


def test_date_range_includes_both_ends(admin, product):
    for date in ("2027-01-31", "2027-02-01", "2027-02-28", "2027-03-01"):
        post_sale(admin, product, date=date)

    dates = list_export_cells(admin, "sales", "date", **{"from": "2027-02-01", "to": "2027-02-28"})

    assert dates == [("2027-02-01",), ("2027-02-28",)]


def test_return_names_its_original(admin, product):
    sale = post_sale(admin, product)
    post_return(admin, sale)

    assert list_export_cells(admin, "sale-returns", "originalNumber") == [(sale["number"],)]


def test_transfer_out_of_scope_names_only_the_destination_pos(admin, product):
    lines = [build_line(product)]
    post_document(admin, "transfer", destinationPosId=create_pos(admin)["id"], lines=lines)
    manager = create_member(admin, "manager")

    cells = list_export_cells(manager, "transfers", "destinationPos", "destinationWarehouse")

    assert cells == [("Riverside", None)]


def test_line_has_its_own_amounts_and_cost(admin, product):
    admin.patch(f"/products/{product['id']}", taxRateId=create_tax_rate(admin, "20")["id"])
    post_sale(admin, product, "2")

    keys = ("type", "sku", "quantity", "taxRate", "total", "cost")
    expected_cells = ("sale", "00123", "2.000", "20.00", "24.00", "8.00")
    assert list_export_cells(admin, "document-lines", *keys)[-1] == expected_cells


def test_pages_continue_inside_a_document(admin, product):
    lines = [build_line(product, quantity) for quantity in "123"]
    post_document(admin, "sale", lines=lines, tenders=[build_tender("60.00")])

    first_page = admin.get("/export/document-lines", limit=2)
    last_page = admin.get("/export/document-lines", limit=2, cursor=first_page["nextCursor"])

    quantities = [row["quantity"] for row in first_page["rows"] + last_page["rows"]]
    assert quantities == ["100.000", "1.000", "2.000", "3.000"]
    assert last_page["nextCursor"] is None


def test_row_count_covers_all_pages(admin, product):
    for _ in range(3):
        post_sale(admin, product)

    assert admin.get("/export/sales", limit=2)["rowCount"] == 3


@pytest.mark.usefixtures("two_row_limit")
@pytest.mark.parametrize(("sale_count", "expected_code"), [(2, None), (3, "export_too_large")])
def test_export_is_refused_only_past_its_row_limit(admin, product, sale_count, expected_code):
    for _ in range(sale_count):
        post_sale(admin, product)

    assert admin.send("GET", "/export/sales").json().get("code") == expected_code
