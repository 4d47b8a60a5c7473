"""The demo's purchases, transfers, manufacturing and stock losses."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from seed.demo import Demo, DemoPos, build_line, post_new_document
from tillstead.catalog.models import ProductKind
from tillstead.core.money import round_money
from tillstead.inventory.levels import list_changed_quantities
from tillstead.inventory.models import StockLevel

DELIVERY_INTERVAL_DAYS = 10
BAKED_PRODUCT = "Sourdough loaf"
BACK_ROOM_PRODUCTS = (
    "Espresso beans 1 kg",
    "Olive oil 750 ml",
    "Wildflower honey",
    "Sparkling water",
)


def load_quantities(session: Session, pos: DemoPos) -> defaultdict[UUID, Decimal]:
    is_on_shop_floor = StockLevel.warehouse_id == pos.warehouse_ids[0]
    quantities = list_changed_quantities(session, [is_on_shop_floor], since=0).quantities
    return defaultdict(Decimal, quantities)


def post_restocking_purchases(session: Session, demo: Demo, pos: DemoPos) -> None:
    quantities = load_quantities(session, pos)
    lines_by_supplier_id = defaultdict(list)
    for name, product in demo.products.items():
        target = round(demo.popularity_by_name[name] * (pos.daily_sale_count + 3)) + 6
        if product.kind is ProductKind.MATERIAL:
            target = 120 if pos is demo.pos_units[0] else 0
        missing_quantity = int(target - quantities[product.id])
        if product.kind is not ProductKind.SERVICE and missing_quantity > target / 3:
            price = round_money(product.cost * demo.random.randint(97, 104) / 100)
            line = build_line(product, missing_quantity, unit_price=price)
            lines_by_supplier_id[demo.supplier_ids_by_category[product.category]].append(line)
    for supplier_id, lines in lines_by_supplier_id.items():
        purchase = post_new_document(
            session,
            pos.manager,
            type="purchase",
            pos_id=pos.id,
            contact_id=supplier_id,
            lines=lines,
        )
        if demo.random.random() < 0.08:
            post_new_document(
                session,
                pos.manager,
                type="purchase_return",
                pos_id=pos.id,
                original_document_id=purchase.id,
                note="Damaged in delivery",
                lines=[{"original_line_id": purchase.lines[0].id, "quantity": 2}],
            )


def post_manufacturing(session: Session, demo: Demo, pos: DemoPos) -> None:
    lines = [
        build_line(demo.products["Bread flour"], 20, direction="out"),
        build_line(demo.products["Sourdough starter"], 2, direction="out"),
        build_line(demo.products[BAKED_PRODUCT], 24, direction="in"),
    ]
    post_new_document(session, pos.manager, type="manufacturing", pos_id=pos.id, lines=lines)


def post_back_room_document(
    session: Session, demo: Demo, line_fields: dict[str, object], **fields: object
) -> None:
    pos = demo.pos_units[0]
    lines = [build_line(demo.products[name], **line_fields) for name in BACK_ROOM_PRODUCTS]
    post_new_document(
        session,
        pos.manager,
        pos_id=pos.id,
        warehouse_id=pos.warehouse_ids[1],
        lines=lines,
        **fields,
    )


def write_off_damage(session: Session, demo: Demo, pos: DemoPos) -> None:
    product = demo.products[
        demo.random.choice(["Burrata", "Whole milk 1 l", "Free-range eggs (12)"])
    ]
    if load_quantities(session, pos)[product.id] >= 2:
        lines = [build_line(product, 2, direction="out")]
        post_new_document(
            session, pos.manager, type="adjustment", pos_id=pos.id, reason="damage", lines=lines
        )


def seed_stock_day(session: Session, demo: Demo, day: date, day_index: int) -> None:
    demo.set_time(day, 7)
    for pos_index, pos in enumerate(demo.pos_units):
        if day_index == 0 or day_index % DELIVERY_INTERVAL_DAYS == pos_index * 4:
            post_restocking_purchases(session, demo, pos)
        if day_index % 17 == pos_index + 2:
            write_off_damage(session, demo, pos)
    demo.set_time(day, 7.5)
    if day_index % 4 == 0:
        post_manufacturing(session, demo, demo.pos_units[0])
    if day_index == 0:
        post_back_room_document(
            session, demo, {"quantity": 200, "direction": "in"}, type="adjustment", reason="opening"
        )
    elif day_index % 6 == 5:
        destination = demo.pos_units[day_index // 6 % 2]
        post_back_room_document(
            session, demo, {"quantity": 8}, type="transfer", destination_pos_id=destination.id
        )
