import pytest

from tests.support.factories import (
    allow_negative_stock,
    build_line,
    cancel_document,
    create_draft,
    create_product,
    enable_financial_mode,
    post_purchase,
    post_return,
    post_sale,
)
from tests.support.lists import list_values
from tests.support.queries import get_ledger_balances, get_stock


@pytest.fixture
def product(admin):
    enable_financial_mode(admin)
    allow_negative_stock(admin)
    return create_product(admin)


def get_cogs(admin):
    return get_ledger_balances(admin)["5000"]


def test_selling_every_unit_leaves_no_value(admin, product):
    post_purchase(admin, product, "2", "1.00")
    post_purchase(admin, product, "1", "1.01")

    for _ in range(3):
        post_sale(admin, product)

    assert (get_stock(admin, product), get_cogs(admin)) == (("0.000", "0.00"), "3.01")


def test_sale_return_is_valued_at_its_original_cost(admin, product):
    post_purchase(admin, product, "1", "100.00")
    sale = post_sale(admin, product)
    post_purchase(admin, product, "1", "200.00")

    post_return(admin, sale)

    assert get_stock(admin, product) == ("2.000", "300.00")


def test_units_beyond_the_stock_are_valued_at_the_latest_receipt_cost(admin, product):
    post_purchase(admin, product, "1", "2.00")
    post_purchase(admin, product, "1", "10.00")

    assert post_sale(admin, product, "3")["totalCost"] == "22.00"


def test_receipt_on_a_negative_level_revalues_it(admin, product):
    post_sale(admin, product, "10")

    post_purchase(admin, product, "5", "10.00")

    assert (get_stock(admin, product), get_cogs(admin)) == (("-5.000", "-50.00"), "100.00")


def test_cancelling_a_mistaken_purchase_restores_the_cost(admin, product):
    post_purchase(admin, product, "10", "5.00")
    mistaken_purchase = post_purchase(admin, product, "10", "500.00")
    post_sale(admin, product)

    cancel_document(admin, mistaken_purchase)

    assert (get_stock(admin, product), get_cogs(admin)) == (("9.000", "45.00"), "5.00")


def test_purchase_return_keeps_the_average_within_the_receipt_costs(admin, product):
    first_purchase = post_purchase(admin, product, "10", "10.00")
    post_purchase(admin, product, "10", "20.00")
    post_sale(admin, product, "9")

    post_return(admin, first_purchase, "10")

    assert get_stock(admin, product) == ("1.000", "20.00")


def test_back_dated_purchase_leaves_an_earlier_posted_cost_unchanged(admin, product):
    post_purchase(admin, product, "2", "4.00")
    post_sale(admin, product)

    post_purchase(admin, product, "2", "40.00", date="2027-03-01")

    assert get_cogs(admin) == "4.00"


def test_purchase_price_defaults_to_the_latest_uncancelled_receipt(admin, product):
    post_purchase(admin, product, "1", "4.00")
    cancel_document(admin, post_purchase(admin, product, "1", "400.00"))

    draft = create_draft(admin, "purchase", lines=[build_line(product)])

    assert draft["lines"][0]["unitPrice"] == "4.00"


def test_cancellation_does_not_reverse_a_revaluation(admin, product):
    post_sale(admin, product, "10")

    cancel_document(admin, post_purchase(admin, product, "5", "10.00"))

    assert set(list_values(admin, "/journals", "reversedEntryId", source="revaluation")) == {None}
