"""The demo's sales, which vary by weekday and grow slowly."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from itertools import zip_longest
from uuid import UUID

from sqlalchemy.orm import Session

from seed.demo import CLOSING_HOUR, OPENING_HOUR, Demo, DemoPos, build_line, post_new_document
from seed.records import CUSTOMERS_BY_AGENT
from seed.stock import load_quantities
from tillstead.balances.models import TenderMethod
from tillstead.business.locking import lock_business
from tillstead.catalog.models import ProductKind
from tillstead.documents.drafts import build_draft, create_draft
from tillstead.documents.models import Document
from tillstead.documents.posting import cancel_document, create_posted_document
from tillstead.documents.schemas import DocumentCreate, TenderContent

# Monday first.
WEEKDAY_FACTORS = (0.7, 0.75, 0.85, 1.0, 1.35, 1.55, 0.8)
AGENT_LOGINS = ("agent", "amara")
# This customer stops buying, and paying, after LAPSE_DAY_INDEX.
LAPSED_CUSTOMER = "Anchor Inn"
LAPSE_DAY_INDEX = 28


def choose_lines(
    demo: Demo, quantities: defaultdict[UUID, Decimal], pack_size: int
) -> list[dict[str, object]]:
    """Choose products by popularity, and deduct the lines from `quantities`."""
    weights = list(demo.popularity_by_name.values())
    names = demo.random.choices(list(demo.products), weights, k=demo.random.randint(3, 7))
    lines = []
    for name in dict.fromkeys(names):
        product = demo.products[name]
        quantity = Decimal(demo.random.randint(1, 3) * pack_size)
        if product.unit:
            quantity *= Decimal("0.35")
        if product.kind is ProductKind.SERVICE:
            lines.append(build_line(product, 1))
        elif quantity <= quantities[product.id]:
            quantities[product.id] -= quantity
            lines.append(build_line(product, quantity))
    return lines


def post_counter_sale(
    session: Session, demo: Demo, pos: DemoPos, lines: list[dict[str, object]]
) -> Document:
    if demo.random.random() < 0.25:
        lines[0]["discount_percent"] = demo.random.choice([10, 15, 25])
    customer = demo.random.choice(CUSTOMERS_BY_AGENT[None]) if demo.random.random() < 0.25 else None
    body = DocumentCreate(
        type="sale", pos_id=pos.id, contact_id=demo.customer_ids.get(customer), lines=lines
    )
    business = lock_business(session, pos.manager.business_id, is_shared=True)
    total = build_draft(session, pos.manager, business, body).total
    method = demo.random.choices([TenderMethod.CASH, TenderMethod.CARD], [2, 3])[0]
    body.tenders = [TenderContent(method=method, amount=total)]
    return create_posted_document(session, pos.manager, body)


def cancel_or_return_at_random(session: Session, demo: Demo, pos: DemoPos, sale: Document) -> None:
    random_value = demo.random.random()
    if random_value < 0.012:
        cancel_document(session, pos.manager, sale.id, "Rung up twice")
    elif random_value < 0.045:
        line = {"original_line_id": sale.lines[0].id, "quantity": sale.lines[0].quantity}
        post_new_document(
            session,
            pos.manager,
            type="sale_return",
            pos_id=pos.id,
            original_document_id=sale.id,
            lines=[line],
            tenders=[{"method": sale.tenders[0].method, "amount": sale.lines[0].total}],
        )


def post_agent_sale(
    session: Session, demo: Demo, login: str, day_index: int, lines: list[dict[str, object]]
) -> None:
    names = [
        name
        for name in CUSTOMERS_BY_AGENT[login]
        if name != LAPSED_CUSTOMER or day_index <= LAPSE_DAY_INDEX
    ]
    agent, contact_id = demo.members[login], demo.customer_ids[demo.random.choice(names)]
    (pos_id,) = agent.pos_ids
    post_new_document(
        session, agent, type="sale", pos_id=pos_id, contact_id=contact_id, lines=lines
    )


def seed_sales_day(session: Session, demo: Demo, day: date, day_index: int) -> None:
    factor = WEEKDAY_FACTORS[day.weekday()] * (0.85 + day_index / 280)
    for pos, agent_login in zip_longest(demo.pos_units, AGENT_LOGINS):
        quantities = load_quantities(session, pos)
        sale_count = round(pos.daily_sale_count * factor)
        hours = [
            demo.random.triangular(OPENING_HOUR, CLOSING_HOUR - 1, 12.5) for _ in range(sale_count)
        ]
        for index, hour in enumerate(sorted(hours)):
            demo.set_time(day, hour)
            if lines := choose_lines(demo, quantities, pack_size=1):
                sale = post_counter_sale(session, demo, pos, lines)
                cancel_or_return_at_random(session, demo, pos, sale)
            has_agent_sale = agent_login and index == sale_count // 3
            if has_agent_sale and (lines := choose_lines(demo, quantities, round(4 * factor))):
                post_agent_sale(session, demo, agent_login, day_index, lines)


def seed_drafts(session: Session, demo: Demo) -> None:
    lines = [
        build_line(demo.products[name], 2) for name in ("Fig jam", "Baguette", "Earl Grey 100 g")
    ]
    for login, customer in (("manager", None), ("agent", "Hotel Meridian")):
        body = DocumentCreate(
            type="sale",
            pos_id=demo.pos_units[0].id,
            contact_id=demo.customer_ids.get(customer),
            lines=lines,
        )
        create_draft(session, demo.members[login], body)
