import pytest

from tests.support.books import get_account, list_document_lines, list_entries, list_entry_lines
from tests.support.factories import (
    allow_negative_stock,
    build_line,
    build_tender,
    cancel_document,
    create_customer,
    create_member,
    create_product,
    create_stocked_product,
    create_supplier,
    create_tax_rate,
    post_document,
    post_purchase,
    post_return,
    post_sale,
)
from tests.support.queries import get_ledger_balances


@pytest.fixture
def product(admin):
    tax_rate = create_tax_rate(admin, "20")
    return create_stocked_product(admin, "100", "4.00", taxRateId=tax_rate["id"])


def test_sale_writes_one_entry_for_tenders_debt_discount_tax_and_cost(admin, product):
    tenders = [build_tender("50"), build_tender("20", "card"), build_tender("10", "bank_transfer")]
    customer = create_customer(admin)

    sale = post_sale(
        admin, product, "10", contactId=customer["id"], fixedDiscount="10", tenders=tenders
    )

    assert list_document_lines(admin, sale) == [
        {
            "1000": "50.00",
            "1010": "30.00",
            "1100": "28.00",
            "4200": "10.00",
            "5000": "40.00",
            "4000": "-100.00",
            "2100": "-18.00",
            "1200": "-40.00",
        }
    ]


def test_service_sale_omits_cost_and_zero_lines(admin):
    service = create_product(admin, kind="service", cost="3.00")

    sale = post_sale(admin, service, tenders=[build_tender("10")])

    assert list_document_lines(admin, sale) == [{"1000": "10.00", "4000": "-10.00"}]


def test_sale_return_debits_returns_net_of_discount(admin, product):
    sale = post_sale(admin, product, "10", fixedDiscount="10")

    sale_return = post_return(admin, sale, "5", tenders=[build_tender("30")])

    assert list_document_lines(admin, sale_return) == [
        {
            "4100": "45.00",
            "2100": "9.00",
            "1200": "20.00",
            "1000": "-30.00",
            "1100": "-24.00",
            "5000": "-20.00",
        }
    ]


def test_purchase_debits_inventory_services_and_tax(admin, product):
    service = create_product(admin, "Delivery", kind="service")

    purchase = post_document(
        admin,
        "purchase",
        contactId=create_supplier(admin)["id"],
        lines=[build_line(product, "10", unitPrice="5"), build_line(service, unitPrice="7")],
        tenders=[build_tender("12"), build_tender("25", "bank_transfer")],
    )

    assert list_document_lines(admin, purchase) == [
        {
            "1200": "50.00",
            "6100": "7.00",
            "2100": "10.00",
            "1000": "-12.00",
            "1010": "-25.00",
            "2000": "-30.00",
        }
    ]


def test_purchase_return_is_the_opposite_of_a_purchase(admin, product):
    purchase = post_purchase(admin, product, "10", "4.00")

    purchase_return = post_return(admin, purchase, "5", tenders=[build_tender("10")])

    assert list_document_lines(admin, purchase_return) == [
        {"1000": "10.00", "2000": "14.00", "1200": "-20.00", "2100": "-4.00"}
    ]


def test_agent_sale_accrues_commission(admin, product):
    post_sale(create_member(admin, "agent", commissionPercent="5"), product, "10")

    assert list_entry_lines(admin, source="compensation") == [{"6010": "5.00", "2200": "-5.00"}]


def test_revaluation_has_an_entry_of_its_own(admin):
    allow_negative_stock(admin)
    product = create_product(admin)
    post_sale(admin, product, "10")

    purchase = post_purchase(admin, product, "5", "10.00")

    assert list_document_lines(admin, purchase) == [
        {"1200": "50.00", "2000": "-50.00"},
        {"5000": "100.00", "1200": "-100.00"},
    ]


def test_cancellation_restores_every_balance(admin, product):
    sale = post_sale(admin, product, "10", fixedDiscount="10")

    cancel_document(admin, sale)

    assert get_ledger_balances(admin) == {"1200": "400.00", "2100": "80.00", "2000": "-480.00"}


def test_cancellation_reverses_on_the_original_date(admin, product):
    sale = post_sale(admin, product, date="2027-02-10")

    cancel_document(admin, sale)

    entry, reversal = list_entries(admin, sourceDocumentId=sale["id"])
    assert (reversal["date"], reversal["reversedEntryId"]) == ("2027-02-10", entry["id"])


def test_posting_finds_an_account_after_its_code_and_name_change(admin):
    admin.patch(f"/accounts/{get_account(admin, '4000')['id']}", code="700", name="Turnover")

    sale = post_sale(admin, create_product(admin, kind="service"))

    assert list_document_lines(admin, sale) == [{"1100": "10.00", "700": "-10.00"}]
