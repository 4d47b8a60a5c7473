import pytest

from tests.support.client import get_error
from tests.support.workbooks import (
    build_archive,
    build_workbook,
    preview_import,
    replace_xml,
    save_workbook,
    send_import,
)

MEGABYTE = 1024 * 1024
OLE_HEADER = bytes.fromhex("d0cf11e0a1b11ae1") + bytes(504)
CUSTOMERS = (["Name"], ["Café Lumen"])


def get_refusal_code(admin, workbook, **fields):
    response = send_import(admin, "customers", workbook, **fields)
    assert response.status_code == 422
    return response.json()["code"]


def append_sheet_xml(xml):
    return replace_xml(build_workbook(*CUSTOMERS), b"</sheetData>", xml + b"</sheetData>")


def build_customer_rows(row_count):
    return [[f"Customer {number}", 1] for number in range(row_count)]


@pytest.mark.parametrize(
    ("file_name", "content", "expected_code"),
    [
        ("list.xlsx", b"", "empty_file"),
        ("list.CSV", b"Name\nAna\n", "csv_file"),
        ("list.xls", b"<html><table></table></html>", "xls_file"),
        ("list.xlsx", OLE_HEADER, "xls_file"),
        ("list.xlsx", OLE_HEADER + "EncryptedPackage".encode("utf-16-le"), "encrypted_workbook"),
        ("list.pdf", b"%PDF-1.7", "unsupported_file"),
        ("list.ods", build_archive({"content.xml": b"<office/>"}), "unsupported_file"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_file_of_another_format_is_refused_by_name(admin, file_name, content, expected_code):
    assert get_refusal_code(admin, content, file_name=file_name) == expected_code


def test_file_over_5_mb_is_refused(admin):
    assert get_refusal_code(admin, b"PK".ljust(5 * MEGABYTE + 1)) == "file_too_large"


def test_strict_open_xml_workbook_is_refused(admin):
    namespaces = (b"schemas.openxmlformats.org/officeDocument/2006", b"purl.oclc.org/ooxml")
    content = replace_xml(build_workbook(*CUSTOMERS), *namespaces, part_name="_rels/.rels")

    assert get_refusal_code(admin, content) == "strict_workbook"


def test_truncated_archive_is_refused_as_damaged(admin):
    content = save_workbook(build_workbook(*CUSTOMERS))[:2000]

    assert get_refusal_code(admin, content) == "damaged_workbook"


def test_malformed_sheet_is_refused_as_damaged(admin):
    assert get_refusal_code(admin, append_sheet_xml(b"<row>")) == "damaged_workbook"


def test_xml_entity_declaration_is_refused_as_damaged(admin):
    declaration = b'<!DOCTYPE worksheet [<!ENTITY name "Ana">]><worksheet'
    content = replace_xml(build_workbook(*CUSTOMERS), b"<worksheet", declaration)

    assert get_refusal_code(admin, content) == "damaged_workbook"


def test_archive_that_expands_past_25_mb_is_refused(admin):
    content = append_sheet_xml(b"<row/>".ljust(MEGABYTE) * 25)

    assert get_refusal_code(admin, content) == "workbook_too_large"


def test_row_over_2_mb_is_refused(admin):
    content = append_sheet_xml(b"<row>" + b"<c/>" * 600_000 + b"</row>")

    assert get_refusal_code(admin, content) == "workbook_too_large"


def test_workbook_with_150000_stored_rows_is_refused(admin):
    assert get_refusal_code(admin, append_sheet_xml(b"<row/>" * 150_000)) == "workbook_too_large"


def test_sheet_with_5001_data_rows_is_refused(admin):
    workbook = build_workbook(["Name", "Visits"], *build_customer_rows(5001))

    assert get_refusal_code(admin, workbook) == "too_many_rows"


def test_blank_and_total_rows_do_not_count_towards_the_limit(admin):
    workbook = build_workbook(["Name", "Visits"], [], *build_customer_rows(5000), ["Total", 5000])

    assert preview_import(admin, "customers", workbook)["createCount"] == 5000


@pytest.mark.parametrize("rows", [[], [["Name", "Phone"]]])
def test_sheet_without_data_rows_is_refused(admin, rows):
    assert get_refusal_code(admin, build_workbook(*rows)) == "no_data_rows"


def test_missing_required_column_is_refused_with_the_columns_to_choose_from(admin):
    response = send_import(admin, "products", build_workbook(["Ware"], ["Honig"]))

    error = response.json()
    assert (error["code"], error["details"]["fields"]) == ("missing_required_column", ["name"])
    assert error["details"]["layout"]["columns"] == [
        {"letter": "A", "heading": "Ware", "samples": ["Honig"]}
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("sheet", "Missing"),
        ("headerRow", 9),
        ("mapping", {"name": "Z"}),
        ("mapping", {"name": "A", "nickname": "A"}),
        ("mapping", ["A"]),
    ],
)
def test_option_that_does_not_fit_the_workbook_is_refused(admin, field, value):
    response = send_import(admin, "customers", build_workbook(*CUSTOMERS), **{field: value})

    assert get_error(response) == (422, "validation_error", field)
