from uuid import uuid4

import pytest

from tests.support.books import (
    build_entry_body,
    get_account,
    get_line_amounts,
    list_entries,
    post_entry,
    send_entry,
)
from tests.support.client import get_error, run_concurrently
from tests.support.factories import post_cash_adjustment
from tests.support.queries import get_ledger_balances

LOAN = {"1010": "500.00", "2500": "-500.00"}


def send_reversal(client, entry, **fields):
    return client.send("POST", f"/journals/{entry['id']}/reverse", **fields)


def test_balanced_entry_changes_the_ledger(admin):
    post_entry(admin, {"2500": "400", "6900": "55", "1010": "-455"})

    assert get_ledger_balances(admin) == {"2500": "400.00", "6900": "55.00", "1010": "-455.00"}


def test_unbalanced_entry_returns_422_with_the_difference(admin):
    response = send_entry(admin, {"1010": "500.00", "2500": "-499.99"})

    assert get_error(response) == (422, "unbalanced_entry", "lines")
    assert response.json()["details"]["difference"] == "0.01"


@pytest.mark.parametrize("amount", ["0", "5"])
def test_line_needs_exactly_one_side(admin, amount):
    line = {"accountId": get_account(admin, "1010")["id"], "debit": amount, "credit": amount}

    response = send_entry(admin, {}, lines=[line])

    assert get_error(response) == (422, "one_side_required", "lines.0.debit")


@pytest.mark.parametrize("code", ["1100", "1200", "1900", "2000", "2200"])
def test_control_account_is_refused(admin, code):
    response = send_entry(admin, {"1010": "5", code: "-5"})

    assert get_error(response) == (422, "control_account", "lines.1.accountId")


def test_inactive_account_is_refused(admin):
    admin.patch(f"/accounts/{get_account(admin, '2500')['id']}", active=False)

    assert get_error(send_entry(admin, LOAN)) == (409, "inactive_record", "lines.1.accountId")


def test_account_of_another_business_returns_404(admin, other_admin):
    response = send_entry(admin, {}, lines=build_entry_body(other_admin, LOAN)["lines"])

    assert get_error(response) == (404, "not_found", "lines.0.accountId")


def test_pos_of_another_business_returns_404(admin, other_admin):
    response = send_entry(admin, LOAN, posId=other_admin.pos_id)

    assert get_error(response) == (404, "not_found", "posId")


@pytest.mark.parametrize(
    ("date", "expected_error"),
    [
        ("2027-03-16", (422, "future_date", "date")),
        ("2025-12-31", (409, "before_start_date", "date")),
    ],
)
def test_date_outside_the_books_is_refused(admin, date, expected_error):
    assert get_error(send_entry(admin, LOAN, date=date)) == expected_error


def test_date_on_the_lock_date_is_refused(admin):
    admin.patch("/business", lockDate="2027-02-28")

    assert get_error(send_entry(admin, LOAN, date="2027-02-28")) == (409, "period_locked", "date")


def test_entry_is_refused_while_financial_mode_is_off(other_admin):
    assert get_error(send_entry(other_admin, LOAN)) == (409, "financial_mode_off", None)


def test_concurrent_posts_of_one_id_write_one_entry(admin):
    body = build_entry_body(admin, LOAN, id=str(uuid4()))

    run_concurrently(*[lambda: admin.post("/journals", **body)] * 4)

    assert get_ledger_balances(admin) == LOAN


def test_repeated_id_with_other_amounts_returns_409(admin):
    entry = post_entry(admin, LOAN)

    response = send_entry(admin, {"1010": "50", "2500": "-50"}, id=entry["id"])

    assert get_error(response) == (409, "entry_already_posted", None)


def test_reversal_swaps_the_sides_on_the_original_date(admin):
    entry = post_entry(admin, LOAN, date="2027-02-10")

    reversal = send_reversal(admin, entry).json()

    assert reversal["date"] == "2027-02-10"
    assert get_line_amounts(reversal) == {"2500": "500.00", "1010": "-500.00"}


def test_reversed_entry_links_to_its_reversal(admin):
    entry = post_entry(admin, LOAN)

    reversal = send_reversal(admin, entry).json()

    assert admin.get(f"/journals/{entry['id']}")["reversalId"] == reversal["id"]


def test_only_one_of_concurrent_reversals_succeeds(admin):
    entry = post_entry(admin, LOAN)

    responses = run_concurrently(*[lambda: send_reversal(admin, entry)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_repeated_reversal_id_returns_the_first_reversal(admin):
    entry = post_entry(admin, LOAN)
    reversal = send_reversal(admin, entry).json()

    assert send_reversal(admin, entry, id=reversal["id"]).json() == reversal


def test_reversal_cannot_be_reversed(admin):
    reversal = send_reversal(admin, post_entry(admin, LOAN)).json()

    assert get_error(send_reversal(admin, reversal)) == (409, "entry_is_reversal", None)


def test_automatic_entry_cannot_be_reversed(admin):
    post_cash_adjustment(admin, "owner", "in", "25")
    (entry,) = list_entries(admin)

    assert get_error(send_reversal(admin, entry)) == (409, "entry_not_manual", None)


def test_reversal_cannot_precede_its_entry(admin):
    response = send_reversal(admin, post_entry(admin, LOAN), date="2027-03-14")

    assert get_error(response) == (422, "reversal_before_entry", "date")


@pytest.mark.parametrize(("date", "expected_status"), [(None, 409), ("2027-03-01", 201)])
def test_locked_entry_is_reversed_only_on_an_open_date(admin, date, expected_status):
    entry = post_entry(admin, LOAN, date="2027-02-10")
    admin.patch("/business", lockDate="2027-02-28")

    assert send_reversal(admin, entry, date=date).status_code == expected_status
