import pytest

from tests.support.client import get_error
from tests.support.factories import (
    build_line,
    cancel_document,
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    create_warehouse,
    post_document,
    post_purchase,
    post_sale,
)
from tests.support.lists import list_page_values, list_values

QUANTITIES_PATH = "/stock-levels/quantities"


@pytest.fixture
def product(admin):
    """10 units at 4.00 in the first POS, with a reorder level of 10."""
    return create_stocked_product(admin, "10", "4.00", reorderLevel="10")


@pytest.fixture
def other_pos(admin, product):
    """A second POS that holds 50 units at 5.00."""
    pos = create_pos(admin)
    post_purchase(admin, product, "50", "5.00", posId=pos["id"])
    return pos


def test_agent_reads_quantities_without_cost(admin, product):
    (level,) = create_member(admin, "agent").list_items("/stock-levels")

    assert (level["quantity"], level["value"], level["receiptUnitCost"]) == ("10.000", None, None)


@pytest.mark.parametrize("path", ["/stock-levels", "/stock-movements"])
def test_manager_lists_only_the_stock_in_scope(manager, other_pos, path):
    assert list_values(manager, path, "quantity") == ["10.000"]


def test_manager_summary_covers_only_the_scope(manager, other_pos):
    assert manager.get("/stock-levels/summary")["value"] == "40.00"


def test_manager_quantities_cover_only_the_scope(manager, product, other_pos):
    assert manager.get(QUANTITIES_PATH)["quantities"] == {product["id"]: "10.000"}


@pytest.mark.parametrize(
    "path", ["/stock-levels", "/stock-levels/summary", QUANTITIES_PATH, "/stock-movements"]
)
def test_warehouse_outside_the_scope_returns_404(admin, other_pos, path):
    manager = create_member(admin, "manager")

    response = manager.send("GET", path, warehouseId=other_pos["warehouseIds"][0])

    assert get_error(response) == (404, "not_found", "warehouseId")


def test_stock_is_low_in_the_pos_that_is_at_the_reorder_level(admin, other_pos):
    assert list_values(admin, "/stock-levels", "posId", isLow=True) == [admin.pos_id]


def test_low_stock_compares_the_sum_of_the_warehouses_of_a_pos(admin, product):
    post_purchase(admin, product, "1", "4.00", warehouseId=create_warehouse(admin)["id"])

    assert admin.list_items("/stock-levels", isLow=True) == []


@pytest.mark.parametrize(
    ("reorder_level", "expected"), [("50", 2), ("49.999", 1), ("9", 0), (None, 0)]
)
def test_low_stock_follows_an_edited_reorder_level(
    admin, product, other_pos, reorder_level, expected
):
    admin.patch(f"/products/{product['id']}", reorderLevel=reorder_level)

    assert admin.get("/stock-levels/summary")["lowStockCount"] == expected


def test_purchase_above_the_reorder_level_ends_low_stock(admin, product):
    post_purchase(admin, product, "1", "4.00")

    assert admin.list_items("/stock-levels", isLow=True) == []


def test_summary_of_one_product_excludes_the_others(admin, product):
    create_stocked_product(admin, name="Mug")

    assert admin.get("/stock-levels/summary", productId=product["id"])["value"] == "40.00"


def test_summary_of_one_warehouse_excludes_the_others(admin, other_pos):
    assert admin.get("/stock-levels/summary", warehouseId=admin.warehouse_id)["value"] == "40.00"


def test_product_without_a_reorder_level_is_never_low(admin):
    post_sale(admin, create_stocked_product(admin, "1"))

    assert list_values(admin, "/stock-levels", "isLow") == [False]


def test_summary_counts_a_low_product_once_per_pos(admin, product):
    destination_id = create_warehouse(admin)["id"]
    lines = [build_line(product, "4")]
    post_document(admin, "transfer", destinationWarehouseId=destination_id, lines=lines)

    assert admin.get("/stock-levels/summary") == {"value": "40.00", "lowStockCount": 1}


def test_inactive_product_is_listed_only_while_it_has_stock(admin):
    held_product = create_stocked_product(admin, "1", name="Held")
    sold_product = create_stocked_product(admin, "1", name="Sold")
    post_sale(admin, sold_product)
    admin.delete(f"/products/{held_product['id']}")
    admin.delete(f"/products/{sold_product['id']}")

    assert list_values(admin, "/stock-levels", "productName") == ["Held"]


def test_level_search_treats_a_wildcard_as_text(admin, product):
    create_stocked_product(admin, name="Cocoa 70%")

    assert list_values(admin, "/stock-levels", "productName", search="%") == ["Cocoa 70%"]


def test_levels_page_by_product_name(admin, other_pos):
    create_stocked_product(admin, name="apples")

    pages = list_page_values(admin, "/stock-levels", "productName", limit=2)

    assert pages == [["apples", "Espresso beans"], ["Espresso beans"]]


def test_quantities_of_one_warehouse_exclude_the_others(admin, product, other_pos):
    reply = admin.get(QUANTITIES_PATH, warehouseId=admin.warehouse_id)

    assert reply["quantities"] == {product["id"]: "10.000"}


def test_changed_quantity_is_summed_over_unchanged_warehouses_too(admin, product, other_pos):
    revision = admin.get(QUANTITIES_PATH)["revision"]

    post_sale(admin, product, "3")

    assert admin.get(QUANTITIES_PATH, since=revision)["quantities"] == {product["id"]: "57.000"}


def test_revision_from_before_a_database_restore_returns_all_quantities(admin, product):
    reply = admin.get(QUANTITIES_PATH, since=2**52)

    assert reply["quantities"] == {product["id"]: "10.000"}


def test_movements_page_newest_first_with_the_running_quantity(admin, product):
    post_purchase(admin, create_product(admin, "Tea"), "99", "1.00")
    cancel_document(admin, post_sale(admin, product, "3"))

    pages = list_page_values(
        admin, "/stock-movements", "runningQuantity", productId=product["id"], limit=2
    )

    assert pages == [["10.000", "7.000"], ["10.000"]]


def test_receiving_manager_opens_a_transfer_from_its_movement(admin, product):
    pos_id = create_pos(admin)["id"]
    post_document(admin, "transfer", destinationPosId=pos_id, lines=[build_line(product)])
    manager = create_member(admin, "manager", [pos_id])

    (movement,) = manager.list_items("/stock-movements")

    assert manager.get(f"/documents/{movement['documentId']}")["type"] == "transfer"
