from tests.support.client import get_error, run_concurrently
from tests.support.factories import (
    build_line,
    build_tender,
    cancel_document,
    create_draft,
    create_stocked_product,
    create_tax_rate,
    enable_financial_mode,
    post_sale,
)
from tests.support.queries import get_ledger_balances, get_stock


def create_cash_sale_draft(client, product, quantity="1", amount="10.00"):
    lines = [build_line(product, quantity)]
    return create_draft(client, "sale", lines=lines, tenders=[build_tender(amount)])


def test_post_sale_issues_stock_at_the_average_cost(admin):
    product = create_stocked_product(admin, "10", "4.00")

    post_sale(admin, product, "3")

    assert get_stock(admin, product) == ("7.000", "28.00")


def test_post_sale_returns_409_when_stock_is_insufficient(admin):
    draft = create_cash_sale_draft(admin, create_stocked_product(admin, "2"), "3", "30.00")

    response = admin.send("POST", f"/documents/{draft['id']}/post")

    assert get_error(response) == (409, "insufficient_stock", None)


def test_post_sale_books_revenue_tax_and_cost_in_financial_mode(admin):
    product = create_stocked_product(admin, "1", "60.00", basePrice="100.00")
    admin.patch(f"/products/{product['id']}", taxRateId=create_tax_rate(admin, "20")["id"])
    enable_financial_mode(admin)

    post_sale(admin, product, tenders=[build_tender("120.00")])

    assert get_ledger_balances(admin) == {
        "1000": "120.00",
        "2000": "-60.00",
        "2100": "-20.00",
        "4000": "-100.00",
        "5000": "60.00",
    }


def test_concurrent_posts_of_one_sale_move_stock_once(admin):
    product = create_stocked_product(admin, "10", "4.00")
    draft = create_cash_sale_draft(admin, product)

    run_concurrently(*[lambda: admin.post(f"/documents/{draft['id']}/post")] * 5)

    assert get_stock(admin, product) == ("9.000", "36.00")


def test_cancel_sale_restores_stock(admin):
    product = create_stocked_product(admin, "10", "4.00")
    sale = post_sale(admin, product, "3")

    cancel_document(admin, sale)

    assert get_stock(admin, product) == ("10.000", "40.00")
