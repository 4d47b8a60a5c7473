import pytest

from tests.support.documents import get_post_error, get_save_error
from tests.support.factories import (
    build_line,
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    create_warehouse,
    post_document,
    post_purchase,
)
from tests.support.queries import get_stock


def post_inbound_adjustment(admin, product, quantity, **line_fields):
    lines = [build_line(product, quantity, direction="in", **line_fields)]
    return post_document(admin, "adjustment", reason="count", lines=lines)


def test_transfer_moves_the_value_that_left_the_source(admin):
    product, warehouse = create_stocked_product(admin, "10", "4.00"), create_warehouse(admin)

    post_document(
        admin, "transfer", destinationWarehouseId=warehouse["id"], lines=[build_line(product, "3")]
    )

    assert get_stock(admin, product, warehouseId=warehouse["id"]) == ("3.000", "12.00")


def test_transfer_to_its_own_warehouse_is_refused(admin):
    error = get_save_error(admin, "transfer", destinationWarehouseId=admin.warehouse_id)

    assert error == (422, "same_warehouse", "destinationWarehouseId")


def test_transfer_outside_the_scope_reaches_the_first_warehouse(admin):
    product, pos = create_stocked_product(admin), create_pos(admin)
    manager = create_member(admin, "manager")

    post_document(manager, "transfer", destinationPosId=pos["id"], lines=[build_line(product)])

    assert get_stock(admin, product, warehouseId=pos["warehouseIds"][0]) == ("1.000", "4.00")


def test_inbound_adjustment_takes_the_unit_price_of_its_line(admin):
    adjustment = post_inbound_adjustment(admin, create_product(admin), "3", unitPrice="2.50")

    assert adjustment["total"] == "7.50"


def test_inbound_adjustment_defaults_to_the_average_cost(admin):
    product = create_stocked_product(admin, "1", "4.00")
    post_purchase(admin, product, "1", "8.00")

    assert post_inbound_adjustment(admin, product, "1")["total"] == "6.00"


def test_first_inbound_adjustment_defaults_to_the_product_cost(admin):
    product = create_product(admin, cost="3.00")

    assert post_inbound_adjustment(admin, product, "2")["total"] == "6.00"


def test_outbound_adjustment_is_subject_to_the_stock_check(admin):
    lines = [build_line(create_stocked_product(admin, "2"), "3", direction="out")]

    error = get_post_error(admin, "adjustment", reason="damage", lines=lines)

    assert error == (409, "insufficient_stock", None)


@pytest.mark.parametrize(
    ("base_prices", "expected_costs"),
    [(["9.00", "0.50"], ["9.00", "1.00"]), (["9.00", "0.00"], ["3.33", "6.67"])],
    ids=["by sales value", "by quantity when a price is 0"],
)
def test_manufacturing_shares_the_input_value(admin, base_prices, expected_costs):
    flour = create_stocked_product(admin, "5", "2.00", name="Flour")
    loaf = create_product(admin, "Loaf", basePrice=base_prices[0])
    roll = create_product(admin, "Roll", basePrice=base_prices[1])
    outputs = [build_line(loaf, "1", direction="in"), build_line(roll, "2", direction="in")]

    post_document(admin, "manufacturing", lines=[build_line(flour, "5", direction="out"), *outputs])

    assert [get_stock(admin, product)[1] for product in (loaf, roll)] == expected_costs


def test_manufacturing_without_an_output_is_refused(admin):
    lines = [build_line(create_stocked_product(admin), direction="out")]

    error = get_post_error(admin, "manufacturing", lines=lines)

    assert error == (422, "input_and_output_required", "lines")


def test_manufacturing_into_another_pos_is_refused(admin):
    product, warehouse_id = create_stocked_product(admin), create_pos(admin)["warehouseIds"][0]
    lines = [build_line(product, direction=direction) for direction in ("out", "in")]

    error = get_post_error(admin, "manufacturing", lines=lines, destinationWarehouseId=warehouse_id)

    assert error == (422, "pos_mismatch", "destinationWarehouseId")
