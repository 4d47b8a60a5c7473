import pytest

from tests.support.books import get_account
from tests.support.documents import get_post_error, get_save_error
from tests.support.factories import (
    build_line,
    build_tender,
    create_customer,
    create_pos,
    post_document,
    post_payment,
    post_purchase,
    post_sale,
)
from tests.support.queries import get_contact_balance, get_pos_day

CASH_TRANSFER = {"reason": "transfer", "direction": "out", "tenders": [build_tender("50.00")]}


def test_cash_rises_by_the_amount_and_not_by_the_received_amount(admin, service):
    post_sale(admin, service, "6", tenders=[build_tender("60.00", receivedAmount="100.00")])

    assert get_pos_day(admin)["cash"]["closing"] == "60.00"


def test_received_amount_below_the_amount_is_refused(admin):
    error = get_save_error(admin, "sale", tenders=[build_tender("60.00", receivedAmount="50.00")])

    assert error == (422, "received_below_amount", "tenders.0.receivedAmount")


@pytest.mark.parametrize(
    ("amount", "expected_code"), [("9.99", "payment_incomplete"), ("10.01", "tenders_exceed_total")]
)
def test_walk_in_sale_must_be_paid_exactly(admin, service, amount, expected_code):
    content = {"lines": [build_line(service)], "tenders": [build_tender(amount)]}

    assert get_post_error(admin, "sale", **content) == (422, expected_code, "tenders")


def test_payment_lowers_the_unpaid_part_of_a_sale(admin, service):
    customer_id = create_customer(admin)["id"]
    post_sale(admin, service, "150", contactId=customer_id, tenders=[build_tender("500.00")])

    post_payment(admin, customer_id, "in", "400.00")

    assert get_contact_balance(admin, customer_id) == "600.00"


def test_payment_leaves_revenue_unchanged(admin, service):
    sale = post_sale(admin, service, "150")

    post_payment(admin, sale["contactId"], "in", "400.00")

    assert get_pos_day(admin)["totals"]["grossRevenue"] == "1500.00"


def test_payment_out_lowers_a_supplier_balance(admin, service):
    supplier_id = post_purchase(admin, service, "1", "100.00")["contactId"]

    post_payment(admin, supplier_id, "out", "30.00")

    assert get_contact_balance(admin, supplier_id) == "70.00"


def test_payment_accepts_an_inactive_contact(admin, service):
    customer_id = post_sale(admin, service)["contactId"]
    admin.delete(f"/contacts/{customer_id}")

    post_payment(admin, customer_id, "in", "10.00")

    assert get_contact_balance(admin, customer_id) == "0.00"


def test_write_off_lowers_a_balance(admin, service):
    customer_id = post_sale(admin, service)["contactId"]

    post_document(
        admin, "balance_adjustment", contactId=customer_id, reason="write_off", amount="-4.00"
    )

    assert get_contact_balance(admin, customer_id) == "6.00"


def test_cash_transfer_reaches_the_other_pos(admin):
    pos_id = create_pos(admin)["id"]

    post_document(admin, "cash_adjustment", **CASH_TRANSFER, destinationPosId=pos_id)

    assert admin.get(f"/pos/{pos_id}/day")["cash"]["closing"] == "50.00"


@pytest.mark.parametrize(
    ("method", "expected_method"), [("cash", "bank_transfer"), ("bank_transfer", "cash")]
)
def test_cash_transfer_defaults_to_the_other_of_cash_and_bank(admin, method, expected_method):
    fields = CASH_TRANSFER | {"tenders": [build_tender("50.00", method)]}

    assert post_document(admin, "cash_adjustment", **fields)["destinationMethod"] == expected_method


def test_cash_transfer_to_its_own_source_is_refused(admin):
    error = get_post_error(admin, "cash_adjustment", **CASH_TRANSFER, destinationMethod="cash")

    assert error == (422, "same_destination", "destinationMethod")


def test_expense_without_an_account_is_refused(admin):
    error = get_post_error(admin, "cash_adjustment", **CASH_TRANSFER | {"reason": "expense"})

    assert error == (422, "field_required", "accountId")


def test_expense_with_an_asset_account_is_refused(admin):
    fields = {"reason": "expense", "accountId": get_account(admin, "1500")["id"]}

    error = get_save_error(admin, "cash_adjustment", **fields)

    assert error == (422, "expense_account_required", "accountId")
