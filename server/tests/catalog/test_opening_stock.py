from uuid import uuid4

from tests.support.client import get_error
from tests.support.factories import create_pos, enable_financial_mode
from tests.support.queries import get_ledger_balances, get_stock


def send_stocked_product(admin, warehouse_id=None, **fields):
    stock = {"warehouseId": warehouse_id or admin.warehouse_id, "quantity": "12.5"}
    product = {"name": "Brie", "basePrice": "24.50", "cost": "14.90", **fields}
    return admin.send("POST", "/products", openingStock=stock, **product)


def test_opening_stock_is_valued_at_the_product_cost(admin):
    warehouse_id = create_pos(admin)["warehouseIds"][0]

    product = send_stocked_product(admin, warehouse_id).json()

    assert get_stock(admin, product, warehouseId=warehouse_id) == ("12.500", "186.25")


def test_opening_stock_is_credited_to_opening_balance_equity(admin):
    enable_financial_mode(admin)

    send_stocked_product(admin)

    assert get_ledger_balances(admin) == {"1200": "186.25", "3100": "-186.25"}


def test_repeated_create_posts_the_opening_stock_once(admin):
    product_id = str(uuid4())
    send_stocked_product(admin, id=product_id)

    product = send_stocked_product(admin, id=product_id).json()

    assert get_stock(admin, product) == ("12.500", "186.25")


def test_refused_opening_stock_creates_no_product(admin):
    response = send_stocked_product(admin, kind="service")

    assert get_error(response)[:2] == (422, "service_holds_no_stock")
    assert admin.list_items("/products") == []


def test_warehouse_of_another_business_returns_404(admin, other_admin):
    response = send_stocked_product(admin, other_admin.warehouse_id)

    assert get_error(response) == (404, "not_found", "openingStock.warehouseId")
