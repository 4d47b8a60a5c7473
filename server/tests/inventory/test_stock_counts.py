from datetime import timedelta

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import (
    allow_negative_stock,
    build_line,
    cancel_document,
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    enable_financial_mode,
    post_sale,
)
from tests.support.invariants import list_failed_checks
from tests.support.queries import get_ledger_balances, get_stock

MINUTE_MS = 60_000


@pytest.fixture
def product(admin, clock):
    """10 units at 4.00, received an hour ago."""
    product = create_stocked_product(admin, "10", "4.00")
    clock.shift(timedelta(hours=1))
    return product


def send_count(client, *lines, path="/stock-counts", **fields):
    return client.send("POST", path, **{"warehouseId": client.warehouse_id, **fields}, lines=lines)


def post_count(client, *lines):
    """Return the adjustment that the count posts, or None."""
    reply = client.post("/stock-counts", warehouseId=client.warehouse_id, lines=lines)
    return reply["documentId"] and client.get(f"/documents/{reply['documentId']}")


def preview_line(client, line):
    return send_count(client, line, path="/stock-counts/preview").json()["lines"][0]


def test_preview_values_the_difference_at_the_average_cost(admin, product):
    assert preview_line(admin, build_line(product, "7.5")) == {
        "productId": product["id"],
        "quantity": "7.500",
        "expectedQuantity": "10.000",
        "movedQuantity": "0.000",
        "difference": "-2.500",
        "isOpening": False,
        "unitCost": "4.00",
        "value": "-10.00",
    }


def test_preview_changes_no_stock(admin, product):
    preview_line(admin, build_line(product, "0"))

    assert get_stock(admin, product) == ("10.000", "40.00")


def test_count_posts_only_the_differences_as_one_adjustment(admin, product):
    tea = create_stocked_product(admin, "5", name="Tea")
    cocoa = create_stocked_product(admin, "5", name="Cocoa")

    adjustment = post_count(
        admin, build_line(product, "0"), build_line(tea, "5"), build_line(cocoa, "6")
    )

    lines = [
        (line["productName"], line["direction"], line["quantity"]) for line in adjustment["lines"]
    ]
    assert (adjustment["status"], adjustment["reason"]) == ("posted", "count")
    assert lines == [("Espresso beans", "out", "10.000"), ("Cocoa", "in", "1.000")]


def test_matching_count_posts_nothing(admin, product):
    assert post_count(admin, build_line(product, "10")) is None


def test_sale_after_the_count_is_not_a_difference(admin, product):
    post_sale(admin, product, "3")

    post_count(admin, build_line(product, "9", elapsedMs=30 * MINUTE_MS))

    assert get_stock(admin, product) == ("6.000", "24.00")


def test_each_line_is_compared_at_its_own_count_time(admin, product, clock):
    post_sale(admin, product, "3")
    clock.shift(timedelta(minutes=10))
    earlier_line = build_line(create_product(admin), "0", elapsedMs=30 * MINUTE_MS)

    assert post_count(admin, earlier_line, build_line(product, "7", elapsedMs=MINUTE_MS)) is None


def test_mistaken_sale_that_is_cancelled_after_the_count_is_no_difference(admin, product, clock):
    sale = post_sale(admin, product, "3")
    clock.shift(timedelta(minutes=10))
    cancel_document(admin, sale)

    assert post_count(admin, build_line(product, "10", elapsedMs=MINUTE_MS)) is None


def test_concurrent_repeats_of_a_count_adjust_the_stock_once(admin, product):
    line = build_line(product, "8", elapsedMs=MINUTE_MS)

    run_concurrently(*[lambda: post_count(admin, line)] * 3)

    assert get_stock(admin, product) == ("8.000", "32.00")


def test_first_count_is_opening_stock_at_the_given_unit_cost(admin):
    enable_financial_mode(admin)
    line = build_line(create_product(admin, cost="1.00"), "6", unitCost="2.50")

    adjustment = post_count(admin, line)

    assert adjustment["reason"] == "opening"
    assert get_ledger_balances(admin) == {"1200": "15.00", "3100": "-15.00"}


def test_repeated_first_count_posts_nothing(admin):
    line = build_line(create_product(admin), "6", unitCost="2.50", elapsedMs=MINUTE_MS)
    post_count(admin, line)

    assert post_count(admin, line) is None


def test_first_count_defaults_to_the_product_cost(admin):
    line = preview_line(admin, build_line(create_product(admin, cost="1.20"), "5"))

    assert (line["isOpening"], line["unitCost"], line["value"]) == (True, "1.20", "6.00")


def test_unit_cost_is_ignored_after_the_first_stock_receipt(admin, product):
    post_count(admin, build_line(product, "11", unitCost="99.00"))

    assert get_stock(admin, product) == ("11.000", "44.00")


def test_concurrent_sales_are_not_differences(admin, product):
    enable_financial_mode(admin)
    line = build_line(product, "8", elapsedMs=MINUTE_MS)

    run_concurrently(lambda: post_count(admin, line), *[lambda: post_sale(admin, product)] * 3)

    assert get_stock(admin, product) == ("5.000", "20.00")
    assert list_failed_checks(admin) == []


def test_more_than_500_lines_return_422(admin, product):
    response = send_count(admin, *[build_line(product)] * 501)

    assert get_error(response) == (422, "validation_error", "lines")


def test_count_below_the_later_sales_returns_409_and_leaves_no_draft(admin, product):
    post_sale(admin, product, "3")

    response = send_count(admin, build_line(product, "2", elapsedMs=MINUTE_MS))

    assert get_error(response) == (409, "insufficient_stock", None)
    assert admin.list_items("/documents", type="adjustment") == []


def test_difference_above_the_quantity_limit_returns_422(admin, product):
    allow_negative_stock(admin)
    post_sale(admin, product, "11")

    response = send_count(admin, build_line(product, "999999999.999"))

    assert get_error(response) == (422, "amount_too_large", None)


def test_repeated_product_returns_422(admin, product):
    response = send_count(admin, build_line(product, "1"), build_line(product, "2"))

    assert get_error(response) == (422, "validation_error", "lines.1.productId")


def test_product_of_another_business_returns_404(other_admin, product):
    response = send_count(other_admin, build_line(product), path="/stock-counts/preview")

    assert get_error(response) == (404, "not_found", "lines.0.productId")


@pytest.mark.parametrize("path", ["/stock-counts", "/stock-counts/preview"])
def test_warehouse_outside_the_scope_returns_404(admin, product, path):
    manager = create_member(admin, "manager", [create_pos(admin)["id"]])

    response = send_count(manager, build_line(product), path=path, warehouseId=admin.warehouse_id)

    assert get_error(response) == (404, "not_found", "warehouseId")
