from collections import Counter
from functools import partial

import pytest

from tests.support.client import run_concurrently
from tests.support.documents import send_cancel, send_post
from tests.support.factories import (
    build_line,
    build_tender,
    create_cash_sale_draft,
    create_customer,
    create_draft,
    create_pos,
    create_return_draft,
    create_stocked_product,
    enable_financial_mode,
    post_purchase,
    post_sale,
)
from tests.support.invariants import list_failed_checks
from tests.support.queries import get_ledger_balances, get_stock

# Repeats a race between two requests, so that each of them gets chances to win.
repeat_race = pytest.mark.parametrize("attempt", range(4))


def post_concurrently(client, drafts):
    return run_concurrently(*(partial(send_post, client, draft) for draft in drafts))


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


@pytest.fixture
def pos_ids(admin):
    enable_financial_mode(admin)
    return [admin.pos_id, create_pos(admin)["id"]]


@pytest.fixture
def lines(admin, pos_ids):
    """Three products, each in stock in both POS units."""
    products = [create_stocked_product(admin, name=f"Product {index}") for index in range(3)]
    for product in products:
        post_purchase(admin, product, "100", "4.00", posId=pos_ids[1])
    return [build_line(product) for product in products]


def test_concurrent_posts_of_one_sale_move_stock_once(admin):
    product = create_stocked_product(admin, "10", "4.00")

    post_concurrently(admin, [create_cash_sale_draft(admin, product)] * 5)

    assert get_stock(admin, product) == ("9.000", "36.00")


def test_concurrent_posts_of_one_sale_write_one_entry(admin):
    enable_financial_mode(admin)
    draft = create_cash_sale_draft(admin, create_stocked_product(admin))

    post_concurrently(admin, [draft] * 5)

    assert len(admin.list_items("/journals", sourceDocumentId=draft["id"])) == 1


def test_numbers_have_no_gaps_after_a_deleted_draft_and_a_failed_post(admin):
    product = create_stocked_product(admin, "20")
    admin.delete(f"/documents/{create_cash_sale_draft(admin, product)['id']}")
    send_post(admin, create_cash_sale_draft(admin, product, "21", "210.00"))
    drafts = [create_cash_sale_draft(admin, product) for _ in range(20)]

    numbers = [response.json()["number"] for response in post_concurrently(admin, drafts)]

    assert sorted(int(number[-6:]) for number in numbers) == list(range(1, 21))


def test_50_sales_for_the_last_10_units_post_exactly_10(admin):
    product = create_stocked_product(admin, "10")
    drafts = [create_cash_sale_draft(admin, product) for _ in range(50)]

    assert count_statuses(post_concurrently(admin, drafts)) == {200: 10, 409: 40}


def test_3_returns_of_2_sold_units_post_exactly_2(admin):
    sale = post_sale(admin, create_stocked_product(admin), "2")
    drafts = [create_return_draft(admin, sale) for _ in range(3)]

    assert count_statuses(post_concurrently(admin, drafts)) == {200: 2, 409: 1}


def test_opposite_transfers_do_not_deadlock(admin, pos_ids, lines):
    drafts = [
        create_draft(admin, "transfer", posId=source, destinationPosId=destination, lines=lines)
        for source, destination in [pos_ids, pos_ids[::-1]] * 8
    ]

    assert count_statuses(post_concurrently(admin, drafts)) == {200: 16}


def test_sales_in_opposite_line_order_do_not_deadlock(admin, pos_ids, lines):
    drafts = [
        create_draft(admin, "sale", posId=pos_id, lines=sale_lines, tenders=[build_tender("30.00")])
        for sale_lines in [lines, lines[::-1]] * 4
        for pos_id in pos_ids
    ]

    assert count_statuses(post_concurrently(admin, drafts)) == {200: 16}


def test_documents_of_different_types_and_dates_do_not_deadlock(admin, pos_ids, lines, service):
    customer = {"contactId": create_customer(admin)["id"]}
    cash = {"tenders": [build_tender("1.00")]}
    drafts = [
        create_draft(admin, document_type, posId=source, date=date, **fields)
        for source, destination in (pos_ids, pos_ids[::-1])
        for date in ("2027-03-15", "2027-03-01", "2027-02-01")
        for document_type, fields in (
            ("sale", {"lines": [build_line(service), lines[0]], **customer, **cash}),
            ("payment", {"direction": "in", **customer, **cash}),
            ("transfer", {"destinationPosId": destination, "lines": lines[1:]}),
            (
                "cash_adjustment",
                {"reason": "transfer", "direction": "out", "destinationPosId": destination, **cash},
            ),
        )
    ]

    assert count_statuses(post_concurrently(admin, drafts)) == {200: 24}


@repeat_race
def test_either_the_cancellation_or_the_return_succeeds(admin, attempt):
    sale = post_sale(admin, create_stocked_product(admin))
    draft = create_return_draft(admin, sale)

    responses = run_concurrently(lambda: send_cancel(admin, sale), lambda: send_post(admin, draft))

    assert count_statuses(responses) == {200: 1, 409: 1}


@repeat_race
def test_stock_matches_the_posted_lines_when_an_update_races_the_post(admin, attempt):
    product = create_stocked_product(admin, "10")
    header = {"type": "sale", "posId": admin.pos_id, "contactId": create_customer(admin)["id"]}
    draft = admin.post("/documents", **header, lines=[build_line(product, "1")])
    path, update = f"/documents/{draft['id']}", {"version": 1, "lines": [build_line(product, "3")]}

    run_concurrently(
        lambda: admin.send("PUT", path, **header, **update), lambda: send_post(admin, draft)
    )

    outcome = admin.get(path)["lines"][0]["quantity"], get_stock(admin, product)[0]
    assert outcome in [("1.000", "9.000"), ("3.000", "7.000")]


@repeat_race
def test_each_sale_is_booked_once_when_posts_race_the_financial_mode_switch(admin, attempt):
    product = create_stocked_product(admin)
    posts = [partial(send_post, admin, create_cash_sale_draft(admin, product)) for _ in range(6)]

    run_concurrently(*posts[:3], lambda: enable_financial_mode(admin), *posts[3:])

    assert (get_ledger_balances(admin)["1000"], list_failed_checks(admin)) == ("60.00", [])
