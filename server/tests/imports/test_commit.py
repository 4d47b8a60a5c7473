from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import create_customer
from tests.support.workbooks import (
    build_workbook,
    commit_import,
    list_actions,
    preview_import,
    save_workbook,
    send_import,
)


@pytest.fixture
def workbook():
    """Ten customers. The one in row 7 has no name."""
    rows = [[f"Customer {number}", f"555 010{number}"] for number in range(10)]
    rows[5][0] = None
    return save_workbook(build_workbook(["Customer", "Phone"], *rows))


@pytest.fixture
def new_phone_workbook(admin):
    create_customer(admin, "Café Lumen", phone="555 0100", email="lumen@example.com")
    return build_workbook(["Name", "Phone", "Email"], ["  CAFÉ LUMEN", "555 0199", None])


def list_profiles(admin):
    return [(item["name"], item["phone"], item["email"]) for item in admin.list_items("/contacts")]


def test_preview_counts_the_valid_and_the_error_rows(admin, workbook):
    result = preview_import(admin, "customers", workbook)

    assert (result["createCount"], result["errorCount"]) == (9, 1)


def test_preview_lists_the_error_row_first(admin, workbook):
    first_row = preview_import(admin, "customers", workbook)["rows"][0]

    assert (first_row["rowNumber"], first_row["action"]) == (7, "error")


def test_error_names_its_column_value_and_cause(admin):
    workbook = build_workbook(["Name", "Price"], ["Honey", "1,375"])

    (row,) = preview_import(admin, "products", workbook)["rows"]

    assert row["errors"] == [
        {
            "field": "basePrice",
            "column": "B",
            "value": "1,375",
            "code": "ambiguous_number",
            "message": "the value can mean 1375 or 1.375",
            "details": {"first": "1375", "second": "1.375"},
        }
    ]


def test_preview_writes_nothing(admin, workbook):
    preview_import(admin, "customers", workbook, skipErrors=True)

    assert admin.list_items("/contacts") == []


def test_commit_writes_nothing_while_a_row_has_an_error(admin, workbook):
    response = send_import(admin, "customers", workbook, commit=True)

    assert get_error(response) == (422, "import_has_errors", None)
    assert admin.list_items("/contacts") == []


def test_commit_with_skip_errors_creates_the_other_rows(admin, workbook):
    commit_import(admin, "customers", workbook, skipErrors=True)

    assert len(admin.list_items("/contacts")) == 9


def test_concurrent_commits_with_one_id_create_once_and_report_the_same_count(admin, workbook):
    fields = {"id": str(uuid4()), "skipErrors": True}

    results = run_concurrently(*[lambda: commit_import(admin, "customers", workbook, **fields)] * 3)

    assert [result["createCount"] for result in results] == [9, 9, 9]
    assert len(admin.list_items("/contacts")) == 9


def test_concurrent_commits_with_different_ids_create_once(admin, workbook):
    run_concurrently(*[lambda: commit_import(admin, "customers", workbook, skipErrors=True)] * 3)

    assert len(admin.list_items("/contacts")) == 9


def test_committed_id_is_refused_with_other_options(admin, workbook):
    fields = {"id": str(uuid4()), "commit": True, "skipErrors": True}
    send_import(admin, "customers", workbook, **fields)

    response = send_import(admin, "customers", workbook, updateExisting=True, **fields)

    assert get_error(response) == (409, "import_already_committed", None)


def test_existing_record_is_skipped_by_default(admin, new_phone_workbook):
    result = commit_import(admin, "customers", new_phone_workbook)

    assert list_actions(result) == ["existing"]
    assert list_profiles(admin) == [("Café Lumen", "555 0100", "lumen@example.com")]


def test_update_existing_changes_only_the_filled_cells(admin, new_phone_workbook):
    result = commit_import(admin, "customers", new_phone_workbook, updateExisting=True)

    assert result["rows"][0]["changedFields"] == ["phone"]
    assert list_profiles(admin) == [("Café Lumen", "555 0199", "lumen@example.com")]


def test_record_of_another_business_is_not_matched(other_admin, new_phone_workbook):
    result = commit_import(other_admin, "customers", new_phone_workbook, updateExisting=True)

    assert list_actions(result) == ["create"]


def test_update_is_audited_with_both_values(admin, new_phone_workbook):
    commit_import(admin, "customers", new_phone_workbook, updateExisting=True)

    event = admin.list_items("/audit-events", entity="contact")[0]
    assert event["action"] == "update"
    assert (event["before"]["phone"], event["after"]["phone"]) == ("555 0100", "555 0199")


def test_commit_is_audited_with_its_file_and_counts(admin, workbook):
    commit_import(admin, "customers", workbook, skipErrors=True, fileName="March.xlsx")

    (event,) = admin.list_items("/audit-events", entity="import_run")
    assert (event["after"]["fileName"], event["after"]["createCount"]) == ("March.xlsx", 9)


def test_update_reaches_the_stored_catalog_of_a_phone(admin, new_phone_workbook):
    revision = admin.get("/catalog/changes")["revision"]

    commit_import(admin, "customers", new_phone_workbook, updateExisting=True)

    (contact,) = admin.get("/catalog/changes", since=revision)["contacts"]
    assert contact["phone"] == "555 0199"
