"""The books start on 2027-03-01. Each sale is dated before that day."""

import pytest

from tests.support.books import get_line_amounts, list_document_lines, list_entries
from tests.support.client import get_error
from tests.support.factories import (
    build_line,
    build_tender,
    cancel_document,
    create_customer,
    create_draft,
    create_member,
    create_product,
    create_tax_rate,
    enable_financial_mode,
    post_purchase,
    post_sale,
)
from tests.support.invariants import list_failed_checks

START_DATE = "2027-03-01"
SALE_DATE = "2027-02-20"


@pytest.fixture
def product(admin):
    product = create_product(admin, taxRateId=create_tax_rate(admin, "20")["id"])
    post_purchase(admin, product, "100", "4.00", date="2027-02-01")
    return product


def post_earlier_sale(client, product):
    """Sell 100.00 plus 20.00 tax at a cost of 40.00, with 50.00 paid in cash."""
    payment = {"contactId": create_customer(client)["id"], "tenders": [build_tender("50")]}
    return post_sale(client, product, "10", date=SALE_DATE, **payment)


def test_back_dated_sale_corrects_the_opening_balances_except_cash(admin, product):
    enable_financial_mode(admin, startDate=START_DATE)

    sale = post_earlier_sale(admin, product)

    assert list_document_lines(admin, sale) == [
        {"1100": "70.00", "2100": "-20.00", "1200": "-40.00", "3100": "-10.00"}
    ]


def test_correction_is_an_opening_entry_on_the_start_date(admin, product):
    enable_financial_mode(admin, startDate=START_DATE)

    (entry,) = list_entries(admin, sourceDocumentId=post_earlier_sale(admin, product)["id"])

    assert (entry["source"], entry["date"]) == ("opening", START_DATE)


def test_back_dated_commission_corrects_wages_payable(admin, product):
    enable_financial_mode(admin, startDate=START_DATE)

    sale = post_earlier_sale(create_member(admin, "agent", commissionPercent="5"), product)

    assert list_document_lines(admin, sale)[-1] == {"3100": "5.00", "2200": "-5.00"}


def test_cancelling_a_sale_without_an_entry_refunds_its_tenders(admin, product):
    sale = post_earlier_sale(admin, product)
    enable_financial_mode(admin, startDate=START_DATE)

    cancel_document(admin, sale)

    (correction,) = list_entries(admin, sourceDocumentId=sale["id"])
    assert get_line_amounts(correction) == {
        "2100": "20.00",
        "1200": "40.00",
        "3100": "60.00",
        "1000": "-50.00",
        "1100": "-70.00",
    }


def test_cancelling_a_back_dated_sale_keeps_the_invariants(admin, product):
    enable_financial_mode(admin, startDate=START_DATE)

    cancel_document(admin, post_earlier_sale(admin, product))

    assert list_failed_checks(admin) == []


def test_lock_date_refuses_a_back_dated_sale(admin, product):
    enable_financial_mode(admin, startDate=START_DATE)
    draft = create_draft(admin, "sale", date=SALE_DATE, lines=[build_line(product)])
    admin.patch("/business", lockDate=SALE_DATE)

    response = admin.send("POST", f"/documents/{draft['id']}/post")

    assert get_error(response) == (409, "period_locked", "date")
