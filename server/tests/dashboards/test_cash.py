import pytest

from tests.support.books import post_entry
from tests.support.dashboards import TODAY_RANGE, get_dashboard, get_kpis
from tests.support.factories import (
    create_member,
    enable_financial_mode,
    post_cash_adjustment,
)

LAST_THREE_DAYS = {"from": "2027-03-13", "to": "2027-03-15"}
CASH, BANK, LOANS = "1000", "1010", "2500"


@pytest.fixture(params=[TODAY_RANGE, LAST_THREE_DAYS], ids=["hours", "days"])
def date_range(request):
    return request.param


def test_manual_entry_counts_in_the_balance_and_as_money_in(admin, date_range):
    enable_financial_mode(admin)
    post_entry(admin, {BANK: "500.00", LOANS: "-500.00"}, posId=None)

    kpis = get_kpis(admin, "cash-position", date_range)

    assert kpis == {"cashBalance": "500.00", "cashIn": "500.00", "cashOut": "0.00"}


def test_manager_sees_no_head_office_cash(admin, date_range):
    enable_financial_mode(admin)
    post_entry(admin, {BANK: "500.00", LOANS: "-500.00"}, posId=None)

    kpis = get_kpis(create_member(admin, "manager"), "cash-position", date_range)

    assert kpis == {"cashBalance": "0.00", "cashIn": "0.00", "cashOut": "0.00"}


def test_bank_deposit_is_neither_money_in_nor_out(admin, date_range):
    enable_financial_mode(admin, startDate="2027-03-01")
    post_cash_adjustment(admin, "owner", "in", "300.00", date="2027-03-01")
    post_cash_adjustment(admin, "transfer", "out", "100.00", destinationMethod="bank_transfer")
    post_entry(admin, {BANK: "50.00", CASH: "-50.00"}, posId=None)

    kpis = get_kpis(admin, "cash-position", date_range)

    assert kpis == {"cashBalance": "300.00", "cashIn": "0.00", "cashOut": "0.00"}


def test_balance_switches_to_the_ledger_on_the_start_date(admin):
    post_cash_adjustment(admin, "owner", "in", "300.00", date="2027-03-14")
    enable_financial_mode(admin, openingBalances=[{"posId": admin.pos_id, "cash": "280.00"}])

    rows = get_dashboard(admin, "cash-position", LAST_THREE_DAYS)["chart"]["rows"]

    assert [row["cashBalance"] for row in rows] == ["0.00", "300.00", "280.00"]
