"""The demo's POS units, members, products, contacts and price lists."""

import csv
from decimal import Decimal
from pathlib import Path

from sqlalchemy.orm import Session

from seed.demo import Demo, DemoPos
from tillstead.auth.passwords import hash_password
from tillstead.auth.principals import load_member_principal
from tillstead.catalog.price_overrides import create_price_override
from tillstead.catalog.products import create_product
from tillstead.catalog.schemas import PriceOverrideCreate, ProductCreate, TaxRateCreate
from tillstead.catalog.tax_rates import create_tax_rate
from tillstead.contacts.editing import create_contact
from tillstead.contacts.schemas import ContactCreate
from tillstead.core.clock import get_today
from tillstead.core.principal import Role
from tillstead.members.administration import create_member, update_member
from tillstead.members.schemas import MemberUpdate
from tillstead.pos.schemas import PosCreate, PosUpdate, WarehouseCreate
from tillstead.pos.units import create_pos, list_pos_units, update_pos
from tillstead.pos.warehouses import create_warehouse

EMAIL_DOMAIN = "example.com"
PASSWORD = "harbor-demo"

# (login, name, role, POS index, pay type, pay rate, commission percent)
MEMBERS = [
    ("manager", "Marco Alvarez", Role.MANAGER, 0, "monthly", "1200", "0"),
    ("priya", "Priya Raman", Role.MANAGER, 1, "monthly", "1100", "0"),
    ("agent", "Jonas Berg", Role.AGENT, 0, "none", "0", "5"),
    ("amara", "Amara Okafor", Role.AGENT, 1, "none", "0", "4.5"),
    ("employee", "Elena Rossi", Role.EMPLOYEE, 0, "hourly", "14.50", "0"),
    ("tom", "Tom Gallagher", Role.EMPLOYEE, 1, "hourly", "14", "0"),
    ("yuki", "Yuki Tanaka", Role.EMPLOYEE, 2, "hourly", "15", "0"),
]
CUSTOMERS_BY_AGENT = {
    "agent": ["Café Lumen", "Hotel Meridian", "The Corner Deli", "Bistro Marigold", "Anchor Inn"],
    "amara": ["Northgate Canteen", "Saltwater Kitchen", "Fern & Fig Catering", "Pier Six Bar"],
    None: ["Grace Holloway", "Omar Haddad", "Lighthouse School", "Studio Verde", "Ines Moreau"],
}
CATEGORIES_BY_SUPPLIER = {
    "Highland Roasters": ["Coffee and tea", "Drinks"],
    "Millbrook Farm": ["Dairy", "Bakery", "Ingredients"],
    "Terra Imports": ["Pantry", "Deli", "Gifts"],
}


def seed_pos_units(session: Session, demo: Demo) -> None:
    (old_town,) = list_pos_units(session, demo.admin)
    update_pos(
        session,
        demo.admin,
        old_town,
        PosUpdate(name="Old Town", code="OT", address="14 Quay Street"),
    )
    back_room = create_warehouse(
        session, demo.admin, WarehouseCreate(pos_id=old_town.id, name="Back room")
    )
    riverside = create_pos(
        session, demo.admin, PosCreate(name="Riverside", code="RS", address="2 Mill Lane")
    )
    market_hall = create_pos(
        session, demo.admin, PosCreate(name="Market Hall", address="Stall 31, Corn Exchange")
    )
    admin = demo.admin = load_member_principal(session, demo.admin.member_id)
    demo.pos_units = [
        DemoPos(old_town.id, [old_town.warehouse_ids[0], back_room.id], 7, admin),
        DemoPos(riverside.id, riverside.warehouse_ids, 4.5, admin),
        DemoPos(market_hall.id, market_hall.warehouse_ids, 3, admin),
    ]


def seed_members(session: Session, demo: Demo) -> None:
    password_hash = hash_password(PASSWORD)
    for login, name, role, pos_index, pay_type, pay_rate, commission_percent in MEMBERS:
        pos = demo.pos_units[pos_index]
        member = create_member(
            session,
            business_id=demo.admin.business_id,
            email=f"{login}@{EMAIL_DOMAIN}",
            password_hash=password_hash,
            display_name=name,
            role=role,
            pos_ids=[pos.id],
        )
        terms = MemberUpdate(
            pay_type=pay_type, pay_rate=pay_rate, commission_percent=commission_percent
        )
        update_member(session, demo.admin, member.id, terms)
        demo.members[login] = load_member_principal(session, member.id)
        if role is Role.MANAGER:
            pos.manager = demo.members[login]


def seed_products(session: Session, demo: Demo) -> None:
    food_rate = create_tax_rate(session, demo.admin, TaxRateCreate(name="Food", percent=10))
    standard_rate = create_tax_rate(session, demo.admin, TaxRateCreate(name="Standard", percent=20))
    with Path(__file__).with_name("products.csv").open(encoding="utf-8", newline="") as file:
        rows = list(csv.DictReader(file))
    for number, row in enumerate(rows, start=101):
        tax_rate = standard_rate if row["category"] in ("Gifts", "Services") else food_rate
        popularity = demo.popularity_by_name[row["name"]] = int(row["popularity"])
        body = ProductCreate(
            name=row["name"],
            sku=f"{row['category'][:3].upper()}-{number}",
            barcode=f"2000000000{number}",
            category=row["category"],
            unit=row["unit"] or None,
            kind=row["kind"],
            base_price=row["price"],
            cost=row["cost"],
            tax_rate_id=tax_rate.id,
            reorder_level=popularity * 3 if popularity and row["kind"] == "good" else None,
        )
        demo.products[body.name] = create_product(session, demo.admin, body)


def seed_contacts(session: Session, demo: Demo) -> None:
    for login, names in CUSTOMERS_BY_AGENT.items():
        for name in names:
            body = ContactCreate(
                type="customer",
                name=name,
                phone=f"555 01{len(demo.customer_ids) + 2:02d}",
                email=f"{name.split()[-1].lower()}@{EMAIL_DOMAIN}",
                agent_id=demo.members[login].member_id if login else None,
            )
            demo.customer_ids[name] = create_contact(session, demo.admin, body).id
    for index, (name, categories) in enumerate(CATEGORIES_BY_SUPPLIER.items()):
        body = ContactCreate(
            type="supplier", name=name, phone=f"555 015{index}", tax_number=f"84-220{index}917"
        )
        supplier = create_contact(session, demo.admin, body)
        demo.supplier_ids_by_category |= dict.fromkeys(categories, supplier.id)


def seed_price_lists(session: Session, demo: Demo) -> None:
    price_lists = [
        (
            "customer",
            demo.customer_ids["Café Lumen"],
            {"Espresso beans 1 kg": 22, "Whole milk 1 l": 2},
        ),
        ("customer", demo.customer_ids["Hotel Meridian"], {"Smoked trout": "10.90", "Fig jam": 6}),
        ("agent", demo.members["agent"].member_id, {"Olive oil 750 ml": "13.50", "Parmesan": 30}),
        ("pos", demo.pos_units[2].id, {"Sparkling water": 2, "Butter croissant": "3.20"}),
    ]
    for scope, scope_id, prices_by_name in price_lists:
        for name, price in prices_by_name.items():
            body = PriceOverrideCreate(
                product_id=demo.products[name].id,
                scope=scope,
                scope_id=scope_id,
                price=Decimal(price),
                valid_from=get_today(demo.admin.time_zone),
            )
            create_price_override(session, demo.admin, body)


def seed_records(session: Session, demo: Demo) -> None:
    for step in (seed_pos_units, seed_members, seed_products, seed_contacts, seed_price_lists):
        step(session, demo)
