from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.client import get_error, run_concurrently
from tests.support.factories import create_member, enable_financial_mode
from tests.support.lists import list_values
from tests.support.queries import get_ledger_balances
from tests.support.staff import (
    build_compensation,
    get_compensation_balance,
    record_compensation,
    record_shift,
)
from tillstead.balances.models import CashMovement
from tillstead.core.database import begin_transaction


@pytest.fixture
def shared_member(admin, manager, other_manager):
    """Is owed 900.00 by the POS of `other_manager`, its first, and 100.00 by that of `manager`."""
    member = create_member(admin, "employee", [other_manager.pos_id, manager.pos_id])
    record_compensation(other_manager, member, "earned", "900.00")
    record_compensation(manager, member, "earned", "100.00")
    return member


def list_cash_movements(client):
    query = select(CashMovement).where(CashMovement.business_id == client.business_id)
    with begin_transaction() as session:
        movements = session.scalars(query.order_by(CashMovement.id))
        return [(movement.method, str(movement.amount)) for movement in movements]


def send_payment(client, member, **fields):
    body = build_compensation(member, "paid", "10.00") | fields
    return client.send("POST", "/compensation", **body)


def test_balance_is_earnings_and_commission_less_payments_and_advances(manager, employee):
    amounts_by_type = {"earned": "100", "commission": "20", "paid": "50", "advance": "5"}

    for entry_type, amount in amounts_by_type.items():
        record_compensation(manager, employee, entry_type, amount)

    assert get_compensation_balance(employee, employee) == "65.00"


def test_payout_moves_cash_by_default_in_operational_mode(manager, employee):
    record_compensation(manager, employee, "advance", "40.00")

    assert list_cash_movements(manager) == [("cash", "-40.00")]


def test_bonus_moves_no_cash(manager, employee):
    record_compensation(manager, employee, "earned", "40.00")

    assert list_cash_movements(manager) == []


@pytest.mark.parametrize(
    ("entry_type", "method", "expected_balances"),
    [
        ("paid", "bank_transfer", {"2200": "40.00", "1010": "-40.00"}),
        ("advance", "cash", {"2200": "40.00", "1000": "-40.00"}),
        ("earned", None, {"6000": "40.00", "2200": "-40.00"}),
    ],
)
def test_entry_reaches_the_ledger(admin, employee, entry_type, method, expected_balances):
    enable_financial_mode(admin)

    record_compensation(admin, employee, entry_type, "40.00", method=method)

    assert get_ledger_balances(admin) == expected_balances


def test_concurrent_payments_with_one_id_pay_once(manager, employee):
    body = build_compensation(employee, "paid", "40.00", id=str(uuid4()))

    run_concurrently(*[lambda: manager.post("/compensation", **body)] * 3)

    assert list_cash_movements(manager) == [("cash", "-40.00")]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"amount": "0"}, (422, "validation_error", "amount")),
        ({"amount": "-5"}, (422, "validation_error", "amount")),
        ({"date": "2027-03-16"}, (422, "future_date", "date")),
        ({"type": "earned", "method": "cash"}, (422, "field_not_applicable", "method")),
    ],
)
def test_invalid_entry_returns_422(manager, employee, fields, expected_error):
    assert get_error(send_payment(manager, employee, **fields)) == expected_error


def test_payment_in_a_locked_period_returns_409(admin, employee):
    admin.patch("/business", lockDate="2027-03-12")

    response = send_payment(admin, employee, date="2027-03-12")

    assert get_error(response) == (409, "period_locked", "date")


def test_manager_cannot_record_own_payment(manager):
    assert send_payment(manager, manager).status_code == 403


def test_employee_cannot_record_own_payment(employee):
    assert send_payment(employee, employee).status_code == 403


def test_payment_to_a_member_outside_the_scope_returns_404(other_manager, employee):
    assert get_error(send_payment(other_manager, employee)) == (404, "not_found", "memberId")


def test_payment_from_a_pos_outside_the_scope_returns_404(manager, other_manager, employee):
    response = send_payment(manager, employee, posId=other_manager.pos_id)

    assert get_error(response) == (404, "not_found", "posId")


def test_manager_lists_only_the_entries_in_scope(manager, shared_member):
    assert list_values(manager, "/compensation", "amount") == ["100.00"]


def test_manager_sees_only_the_balance_in_scope(manager, shared_member):
    balances = manager.get("/compensation/balances", memberId=shared_member.member_id)["items"]

    assert balances == [{"posId": manager.pos_id, "balance": "100.00"}]


def test_pos_balances_are_listed_highest_first(admin, shared_member):
    balances = admin.get("/compensation/balances", memberId=shared_member.member_id)["items"]

    assert [item["balance"] for item in balances] == ["900.00", "100.00"]


def test_entry_of_a_colleague_returns_404(manager, employee, agent):
    entry = record_compensation(manager, agent, "earned", "40.00")

    assert employee.send("GET", f"/compensation/{entry['id']}").status_code == 404


def test_repeated_reversal_returns_the_cash_once(manager, employee):
    entry = record_compensation(manager, employee, "paid", "40.00")

    manager.post(f"/compensation/{entry['id']}/reverse")
    manager.post(f"/compensation/{entry['id']}/reverse")

    assert list_cash_movements(manager) == [("cash", "-40.00"), ("cash", "40.00")]


def test_reversal_marks_the_original_entry(manager, employee):
    entry = record_compensation(manager, employee, "paid", "40.00")

    manager.post(f"/compensation/{entry['id']}/reverse")

    assert manager.get(f"/compensation/{entry['id']}")["isReversed"] is True


def test_reversal_restores_the_ledger(admin, employee):
    enable_financial_mode(admin)
    entry = record_compensation(admin, employee, "paid", "40.00")

    admin.post(f"/compensation/{entry['id']}/reverse")

    assert get_ledger_balances(admin) == {}


def test_reversal_of_hourly_wages_returns_409(manager, employee):
    record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T10:00:00Z")
    (entry,) = manager.list_items("/compensation")

    response = manager.send("POST", f"/compensation/{entry['id']}/reverse")

    assert get_error(response) == (409, "compensation_not_reversible", None)
