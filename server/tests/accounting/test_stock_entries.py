import pytest

from tests.support.books import list_document_lines, list_entry_lines
from tests.support.factories import (
    build_line,
    create_pos,
    create_product,
    create_stocked_product,
    create_warehouse,
    post_document,
)


@pytest.fixture
def product(admin):
    return create_stocked_product(admin, "100", "4.00")


@pytest.mark.parametrize(
    ("reason", "direction", "expected_lines"),
    [
        ("count", "in", {"1200": "8.00", "5100": "-8.00"}),
        ("damage", "out", {"5100": "8.00", "1200": "-8.00"}),
        ("opening", "in", {"1200": "8.00", "3100": "-8.00"}),
    ],
)
def test_adjustment_offsets_inventory_by_reason(admin, product, reason, direction, expected_lines):
    lines = [build_line(product, "2", direction=direction)]

    adjustment = post_document(admin, "adjustment", reason=reason, lines=lines)

    assert list_document_lines(admin, adjustment) == [expected_lines]


def test_transfer_between_pos_units_writes_a_clearing_entry_in_each(admin, product):
    destination_id = create_pos(admin)["id"]

    post_document(admin, "transfer", destinationPosId=destination_id, lines=[build_line(product)])

    assert [
        list_entry_lines(admin, source="transfer", posId=pos_id)
        for pos_id in (admin.pos_id, destination_id)
    ] == [[{"1900": "4.00", "1200": "-4.00"}], [{"1200": "4.00", "1900": "-4.00"}]]


def test_transfer_within_a_pos_writes_no_entry(admin, product):
    warehouse_id = create_warehouse(admin)["id"]

    transfer = post_document(
        admin, "transfer", destinationWarehouseId=warehouse_id, lines=[build_line(product)]
    )

    assert list_document_lines(admin, transfer) == []


def test_manufacturing_writes_no_entry(admin, product):
    output = create_product(admin, "Ground coffee")
    lines = [build_line(product, "2", direction="out"), build_line(output, direction="in")]

    manufacturing = post_document(admin, "manufacturing", lines=lines)

    assert list_document_lines(admin, manufacturing) == []
