import pytest

from tests.support.client import get_error
from tests.support.factories import (
    cancel_document,
    create_customer,
    create_member,
    create_pos,
    create_supplier,
    enable_financial_mode,
    post_document,
)
from tests.support.invariants import list_failed_checks
from tests.support.lists import list_cells, list_values
from tests.support.queries import get_ledger_balances
from tests.support.workbooks import (
    build_workbook,
    commit_import,
    list_actions,
    list_created_values,
    list_errors,
    preview_import,
    send_import,
)

BALANCE_HEADER = ["Name", "Opening balance", "Opening balance date"]
BALANCES = (BALANCE_HEADER, ["Ana", 120.5, "2027-01-31"], ["Ben", "(20.00)"], ["Cy", 0])


def preview_customers(admin, *rows):
    return preview_import(admin, "customers", build_workbook(*rows))


def list_balances(admin):
    return list_values(admin, "/contacts", "balance")


def test_customer_is_created_with_every_column(admin):
    agent = create_member(admin, "agent")
    workbook = build_workbook(
        ["Client", "Tel.", "E-Mail", "VAT No", "Sales rep"],
        ["Café Lumen", 5550102, "Lumen@Example.com", "00123", "AGENT"],
    )

    commit_import(admin, "customers", workbook)

    (contact,) = admin.list_items("/contacts", type="customer")
    values = [contact[key] for key in ("name", "phone", "email", "taxNumber", "agentId")]
    assert values == ["Café Lumen", "5550102", "lumen@example.com", "00123", agent.member_id]


def test_name_falls_back_to_the_first_and_last_name(admin):
    header = ["First Name", "Last Name", "Company Name"]

    result = preview_customers(admin, header, ["Ana", "Ruiz"], ["Ben", "Okafor", "Hotel Meridian"])

    assert [row["name"] for row in list_created_values(result)] == ["Ana Ruiz", "Hotel Meridian"]


@pytest.mark.parametrize(
    ("heading", "value", "expected_error"),
    [
        ("Email", "lumen@", (2, "email", "invalid_value")),
        ("Phone", "5" * 65, (2, "phone", "too_long")),
        ("Agent", "Ada Admin", (2, "agent", "no_match")),
        ("Balance", 1.005, (2, "openingBalance", "too_many_decimals")),
        ("Balance", 10**12, (2, "openingBalance", "above_maximum")),
    ],
)
def test_value_that_the_form_refuses_is_a_row_error(admin, heading, value, expected_error):
    result = preview_customers(admin, ["Name", heading], ["Ana", value])

    assert list_errors(result) == [expected_error]


def test_placeholder_counts_as_an_empty_cell(admin):
    result = preview_customers(admin, ["Name", "Email", "Phone"], ["Ana", "n/a", "-"])

    assert list_created_values(result) == [{"name": "Ana"}]


def test_name_repeated_in_the_file_is_a_row_error(admin):
    result = preview_customers(admin, ["Name"], ["Ana"], ["ANA "])

    assert list_errors(result) == [(3, "name", "repeated_key")]


def test_name_of_two_stored_customers_is_a_row_error(admin):
    create_customer(admin, "Ana")
    create_customer(admin, "ana")

    result = preview_customers(admin, ["Name"], ["Ana"])

    assert list_errors(result) == [(2, "name", "ambiguous_match")]


def test_customer_does_not_match_a_supplier(admin):
    create_supplier(admin, "Ana")

    assert list_actions(preview_customers(admin, ["Name"], ["Ana"])) == ["create"]


def test_opening_balance_is_posted_on_its_date_or_today(admin):
    commit_import(admin, "customers", build_workbook(*BALANCES))

    documents = list_cells(admin.list_items("/documents"), "date", "total")
    assert documents == [("2027-03-15", "-20.00"), ("2027-01-31", "120.50")]


def test_opening_balance_becomes_the_contact_balance(admin):
    commit_import(admin, "customers", build_workbook(*BALANCES))

    assert list_balances(admin) == ["120.50", "-20.00", "0.00"]


def test_opening_balance_of_an_existing_contact_is_ignored(admin):
    create_customer(admin, "Ana")

    commit_import(admin, "customers", build_workbook(*BALANCES), updateExisting=True)

    assert list_balances(admin) == ["0.00", "-20.00", "0.00"]


@pytest.mark.parametrize(
    ("entity", "expected_balances"),
    [
        ("customers", {"1100": "100.50", "3100": "-100.50"}),
        ("suppliers", {"2000": "-100.50", "3100": "100.50"}),
    ],
)
def test_opening_balances_reach_the_ledger(admin, entity, expected_balances):
    enable_financial_mode(admin)

    commit_import(admin, entity, build_workbook(*BALANCES))

    assert get_ledger_balances(admin) == expected_balances
    assert list_failed_checks(admin) == []


def test_imported_balance_equals_the_document_that_the_form_posts_next(admin):
    commit_import(admin, "customers", build_workbook(BALANCE_HEADER, ["Ana", 120.5]))
    imported = admin.get(f"/documents/{admin.list_items('/documents')[0]['id']}")
    content = {"contactId": imported["contactId"], "reason": "opening", "amount": "120.50"}

    posted = post_document(admin, "balance_adjustment", **content)

    differing_keys = {key for key in posted if posted[key] != imported[key]}
    assert differing_keys == {"id", "number", "recordedAt", "postedAt"}


def test_imported_balance_can_be_cancelled(admin):
    enable_financial_mode(admin)
    commit_import(admin, "customers", build_workbook(BALANCE_HEADER, ["Ana", 120.5]))

    cancel_document(admin, admin.list_items("/documents")[0])

    assert (list_balances(admin), get_ledger_balances(admin)) == (["0.00"], {})


@pytest.mark.parametrize(
    ("date", "expected_code"), [("2027-03-16", "future_date"), ("2027-01-31", "period_locked")]
)
def test_opening_balance_outside_the_open_period_is_a_row_error(admin, date, expected_code):
    admin.patch("/business", lockDate="2027-01-31")

    result = preview_customers(admin, BALANCE_HEADER, ["Ana", 5, date])

    assert list_errors(result) == [(2, "openingBalanceDate", expected_code)]


def test_opening_balances_are_posted_in_the_given_pos(admin):
    pos = create_pos(admin, code="RS")

    commit_import(admin, "customers", build_workbook(*BALANCES), posId=pos["id"])

    numbers = list_values(admin, "/documents", "number")
    assert numbers == ["RS-BA-000002", "RS-BA-000001"]


def test_opening_balances_need_a_pos_when_there_are_several(admin):
    create_pos(admin)

    response = send_import(admin, "customers", build_workbook(*BALANCES))

    assert get_error(response) == (422, "field_required", "posId")


def test_pos_of_another_business_is_not_found(admin, other_admin):
    response = send_import(admin, "customers", build_workbook(*BALANCES), posId=other_admin.pos_id)

    assert get_error(response) == (404, "not_found", "posId")
