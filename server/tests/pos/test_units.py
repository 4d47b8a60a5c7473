import pytest

from tests.support.client import get_error
from tests.support.documents import get_save_error, send_cancel
from tests.support.factories import (
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    create_warehouse,
    post_purchase,
    post_sale,
)
from tillstead.pos.units import generate_pos_code


@pytest.mark.parametrize(
    ("name", "existing_codes", "expected_code"),
    [
        ("Old Town", set(), "OT"),
        ("Old Town", {"OT", "OT2"}, "OT3"),
        ("Été", set(), "ET"),
        ("本店", set(), "ST"),
    ],
)
def test_generate_pos_code_uses_unused_initials(name, existing_codes, expected_code):
    assert generate_pos_code(name, existing_codes) == expected_code


def test_new_pos_starts_with_one_warehouse(admin):
    assert [warehouse["name"] for warehouse in create_pos(admin)["warehouses"]] == ["Shop floor"]


def test_create_pos_returns_409_when_code_is_in_use(admin):
    create_pos(admin, code="RS")

    response = admin.send("POST", "/pos", name="Rose Street", code="rs")

    assert get_error(response) == (409, "duplicate_value", "code")


def test_code_cannot_change_once_it_is_in_a_document_number(admin):
    create_stocked_product(admin)

    response = admin.send("PATCH", f"/pos/{admin.pos_id}", code="NEW")

    assert get_error(response) == (409, "pos_code_in_use", "code")


def test_pos_that_holds_stock_cannot_be_deactivated(admin):
    create_pos(admin)
    create_stocked_product(admin)

    assert get_error(admin.send("DELETE", f"/pos/{admin.pos_id}")) == (409, "holds_stock", "active")


def test_last_active_pos_cannot_be_deactivated(admin):
    response = admin.send("DELETE", f"/pos/{admin.pos_id}")

    assert get_error(response) == (409, "last_active_pos", "active")


def test_warehouse_that_holds_stock_cannot_be_deactivated(admin):
    create_warehouse(admin)
    create_stocked_product(admin)

    response = admin.send("DELETE", f"/warehouses/{admin.warehouse_id}")

    assert get_error(response) == (409, "holds_stock", "active")


def test_last_active_warehouse_cannot_be_deactivated(admin):
    response = admin.send("DELETE", f"/warehouses/{admin.warehouse_id}")

    assert get_error(response) == (409, "last_active_warehouse", "active")


def test_document_in_an_inactive_pos_is_refused(admin):
    pos = create_pos(admin)
    admin.delete(f"/pos/{pos['id']}")

    assert get_save_error(admin, "sale", posId=pos["id"]) == (409, "inactive_record", "posId")


def test_cancellation_cannot_move_stock_into_an_inactive_warehouse(admin):
    product, warehouse_id = create_product(admin), create_warehouse(admin)["id"]
    post_purchase(admin, product, "1", "4.00", warehouseId=warehouse_id)
    sale = post_sale(admin, product, warehouseId=warehouse_id)
    admin.delete(f"/warehouses/{warehouse_id}")

    assert get_error(send_cancel(admin, sale)) == (409, "inactive_record", None)


def test_manager_lists_only_own_pos_units(admin):
    pos = create_pos(admin)

    pos_units = create_member(admin, "manager", [pos["id"]]).list_items("/pos")

    assert [item["name"] for item in pos_units] == ["Riverside"]


def test_destinations_name_pos_units_outside_the_scope(admin):
    pos = create_pos(admin)

    destinations = create_member(admin, "manager").list_items("/pos/destinations")

    assert destinations[1] == {"id": pos["id"], "name": "Riverside"}
