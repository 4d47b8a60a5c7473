import pytest

from tests.support.books import get_account, list_document_lines
from tests.support.factories import build_tender, create_pos, post_cash_adjustment, post_document
from tests.support.queries import get_ledger_balances


def post_contact_document(admin, document_type, contact_type, **fields):
    contact = admin.post("/contacts", type=contact_type, name="Café Lumen")
    return post_document(admin, document_type, contactId=contact["id"], **fields)


@pytest.mark.parametrize(
    ("contact_type", "direction", "expected_lines"),
    [
        ("customer", "in", {"1000": "10.00", "1010": "5.00", "1100": "-15.00"}),
        ("customer", "out", {"1100": "15.00", "1000": "-10.00", "1010": "-5.00"}),
        ("supplier", "in", {"1000": "10.00", "1010": "5.00", "2000": "-15.00"}),
        ("supplier", "out", {"2000": "15.00", "1000": "-10.00", "1010": "-5.00"}),
    ],
)
def test_payment_offsets_the_control_account(admin, contact_type, direction, expected_lines):
    tenders = [build_tender("10"), build_tender("5", "card")]

    payment = post_contact_document(
        admin, "payment", contact_type, direction=direction, tenders=tenders
    )

    assert list_document_lines(admin, payment) == [expected_lines]


@pytest.mark.parametrize(
    ("contact_type", "reason", "amount", "expected_lines"),
    [
        ("customer", "opening", "30", {"1100": "30.00", "3100": "-30.00"}),
        ("supplier", "opening", "30", {"3100": "30.00", "2000": "-30.00"}),
        ("customer", "write_off", "-30", {"6800": "30.00", "1100": "-30.00"}),
        ("supplier", "write_off", "-30", {"2000": "30.00", "6800": "-30.00"}),
    ],
)
def test_balance_adjustment_offsets_by_reason(admin, contact_type, reason, amount, expected_lines):
    adjustment = post_contact_document(
        admin, "balance_adjustment", contact_type, reason=reason, amount=amount
    )

    assert list_document_lines(admin, adjustment) == [expected_lines]


@pytest.mark.parametrize(
    ("reason", "direction", "expected_lines"),
    [
        ("opening", "in", {"1000": "25.00", "3100": "-25.00"}),
        ("opening", "out", {"3100": "25.00", "1000": "-25.00"}),
        ("owner", "in", {"1000": "25.00", "3000": "-25.00"}),
        ("owner", "out", {"3000": "25.00", "1000": "-25.00"}),
    ],
)
def test_cash_adjustment_offsets_equity_by_reason(admin, reason, direction, expected_lines):
    adjustment = post_cash_adjustment(admin, reason, direction, "25")

    assert list_document_lines(admin, adjustment) == [expected_lines]


def test_cash_expense_debits_its_category(admin):
    rent_id = get_account(admin, "6200")["id"]

    expense = post_cash_adjustment(admin, "expense", "out", "25", accountId=rent_id)

    assert list_document_lines(admin, expense) == [{"6200": "25.00", "1000": "-25.00"}]


def test_deposit_moves_cash_to_bank(admin):
    deposit = post_cash_adjustment(
        admin, "transfer", "out", "25", destinationMethod="bank_transfer"
    )

    assert list_document_lines(admin, deposit) == [{"1010": "25.00", "1000": "-25.00"}]


def test_money_moved_between_pos_units_passes_through_clearing(admin):
    destination_id = create_pos(admin)["id"]

    post_cash_adjustment(admin, "transfer", "out", "25", destinationPosId=destination_id)

    assert get_ledger_balances(admin, admin.pos_id) == {"1900": "25.00", "1000": "-25.00"}
    assert get_ledger_balances(admin, destination_id) == {"1000": "25.00", "1900": "-25.00"}
