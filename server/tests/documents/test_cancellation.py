from tests.support.client import get_error
from tests.support.documents import send_cancel
from tests.support.factories import (
    build_tender,
    cancel_document,
    create_draft,
    create_product,
    create_stocked_product,
    post_purchase,
    post_return,
    post_sale,
)
from tests.support.queries import get_contact_balance, get_pos_day, get_stock


def test_cancel_sale_restores_stock_at_its_original_value(admin):
    product = create_stocked_product(admin, "1", "4.00")
    sale = post_sale(admin, product)
    post_purchase(admin, product, "1", "8.00")

    cancel_document(admin, sale)

    assert get_stock(admin, product) == ("2.000", "12.00")


def test_cancel_sale_clears_the_customer_balance(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    cancel_document(admin, sale)

    assert get_contact_balance(admin, sale["contactId"]) == "0.00"


def test_cancel_reverses_cash_on_the_original_date(admin):
    product = create_stocked_product(admin)
    sale = post_sale(admin, product, date="2027-03-01", tenders=[build_tender("10.00")])

    cancel_document(admin, sale)

    assert get_pos_day(admin, date="2027-03-01")["cash"]["closing"] == "0.00"


def test_repeated_cancel_restores_stock_once(admin):
    product = create_stocked_product(admin, "10", "4.00")
    sale = post_sale(admin, product, "3")

    cancel_document(admin, sale)
    cancel_document(admin, sale)

    assert get_stock(admin, product) == ("10.000", "40.00")


def test_cancel_purchase_is_refused_when_its_stock_was_sold(admin):
    product = create_product(admin)
    purchase = post_purchase(admin, product, "10", "4.00")
    post_sale(admin, product, "6")

    assert get_error(send_cancel(admin, purchase)) == (409, "insufficient_stock", None)
    assert get_stock(admin, product) == ("4.000", "16.00")


def test_cancel_is_refused_while_a_posted_return_refers_to_the_document(admin):
    sale = post_sale(admin, create_stocked_product(admin))
    post_return(admin, sale)

    assert get_error(send_cancel(admin, sale)) == (409, "document_has_returns", None)


def test_cancel_succeeds_once_the_return_is_cancelled(admin):
    sale = post_sale(admin, create_stocked_product(admin))
    cancel_document(admin, post_return(admin, sale))

    assert cancel_document(admin, sale)["status"] == "cancelled"


def test_cancel_is_refused_in_a_locked_period(admin):
    sale = post_sale(admin, create_stocked_product(admin), date="2027-03-10")
    admin.patch("/business", lockDate="2027-03-10")

    assert get_error(send_cancel(admin, sale)) == (409, "period_locked", "date")


def test_draft_cannot_be_cancelled(admin):
    draft = create_draft(admin, "sale")

    assert get_error(send_cancel(admin, draft)) == (409, "document_not_posted", None)
