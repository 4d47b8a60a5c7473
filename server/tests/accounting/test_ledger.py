import pytest

from tests.support.books import CURRENT_MONTH, get_account, post_entry
from tests.support.factories import create_member


@pytest.fixture(autouse=True)
def bank_entries(admin):
    post_entry(admin, {"6300": "30", "1010": "-30"}, date="2027-03-09")
    post_entry(admin, {"6900": "20", "1010": "-20"}, date="2027-03-09", posId=None)
    post_entry(admin, {"1010": "500", "2500": "-500"}, date="2027-02-28")
    post_entry(admin, {"2500": "100", "1010": "-100"}, date="2027-03-01")


def get_ledger(client, code="1010", **query):
    account_id = get_account(client, code)["id"]
    return client.get(f"/accounts/{account_id}/ledger", **CURRENT_MONTH, **query)


def list_balances(ledger):
    return [row["balance"] for row in ledger["rows"]]


def test_totals_lead_from_the_opening_to_the_closing_balance(admin):
    assert get_ledger(admin)["totals"] == {
        "opening": "500.00",
        "debit": "0.00",
        "credit": "150.00",
        "closing": "350.00",
        "balance": "350.00",
    }


def test_running_balance_follows_date_order_not_posting_order(admin):
    assert list_balances(get_ledger(admin)) == ["500.00", "400.00", "370.00", "350.00"]


def test_liability_balance_is_positive_on_the_credit_side(admin):
    assert list_balances(get_ledger(admin, "2500")) == ["500.00", "400.00"]


@pytest.mark.parametrize(
    ("query", "expected_pages"),
    [
        ({"limit": 2}, [["500.00", "400.00", "370.00"], ["350.00"]]),
        ({"limit": 2, "isNewestFirst": True}, [["350.00", "370.00"], ["400.00", "500.00"]]),
    ],
)
def test_running_balance_continues_across_pages(admin, query, expected_pages):
    first_page = get_ledger(admin, **query)

    second_page = get_ledger(admin, cursor=first_page["nextCursor"], **query)

    assert [list_balances(first_page), list_balances(second_page)] == expected_pages


def test_manager_ledger_omits_head_office_lines(admin):
    manager = create_member(admin, "manager")

    assert list_balances(get_ledger(manager)) == ["500.00", "400.00", "370.00"]


def test_head_office_ledger_omits_pos_lines(admin):
    assert list_balances(get_ledger(admin, isHeadOffice=True)) == ["0.00", "-20.00"]
