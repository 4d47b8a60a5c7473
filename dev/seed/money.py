"""The demo's payments, expenses and bank deposits."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from seed.demo import Demo, DemoPos, post_new_document
from seed.sales import LAPSED_CUSTOMER
from tillstead.accounting.models import Account
from tillstead.balances.contact_balances import get_pos_balances
from tillstead.reports.pos.cash import summarize_cash

# (account code, monthly amount for each daily sale of the POS)
MONTHLY_EXPENSES = (("6200", 150), ("6300", 28))
CASH_FLOAT = 400
# Monday and Friday.
DEPOSIT_WEEKDAYS = (0, 4)


def post_cash_adjustment(
    session: Session, pos: DemoPos, method: str, amount: int, **fields: object
) -> None:
    tenders = [{"method": method, "amount": amount}]
    post_new_document(
        session, pos.manager, type="cash_adjustment", pos_id=pos.id, tenders=tenders, **fields
    )


def post_opening_balances(session: Session, demo: Demo) -> None:
    for pos in demo.pos_units:
        post_cash_adjustment(session, pos, "cash", CASH_FLOAT, reason="opening", direction="in")
        post_cash_adjustment(session, pos, "bank_transfer", 15_000, reason="owner", direction="in")
    post_new_document(
        session,
        demo.admin,
        type="balance_adjustment",
        pos_id=demo.pos_units[0].id,
        contact_id=demo.customer_ids[LAPSED_CUSTOMER],
        reason="opening",
        amount=240,
    )


def settle_balances(session: Session, demo: Demo, contact_ids: list[UUID], direction: str) -> None:
    balances_by_contact_id = get_pos_balances(session, demo.admin, contact_ids)
    for contact_id in contact_ids:
        for pos_balance in balances_by_contact_id[contact_id]:
            amount = int(pos_balance.balance * Decimal("0.8"))
            if amount >= 50:
                post_new_document(
                    session,
                    demo.admin,
                    type="payment",
                    pos_id=pos_balance.pos_id,
                    contact_id=contact_id,
                    direction=direction,
                    tenders=[{"method": "bank_transfer", "amount": amount}],
                )


def pay_monthly_expenses(session: Session, pos: DemoPos) -> None:
    for code, rate in MONTHLY_EXPENSES:
        account_id = session.scalar(select(Account.id).where(Account.code == code))
        amount = round(rate * pos.daily_sale_count)
        post_cash_adjustment(
            session,
            pos,
            "bank_transfer",
            amount,
            reason="expense",
            direction="out",
            account_id=account_id,
        )


def deposit_cash(session: Session, pos: DemoPos, day: date) -> None:
    amount = int(summarize_cash(session, pos.manager, pos.id, day).closing) - CASH_FLOAT
    if amount > 0:
        fields = {"reason": "transfer", "direction": "out", "destination_method": "bank_transfer"}
        post_cash_adjustment(session, pos, "cash", amount, **fields)


def seed_money_day(session: Session, demo: Demo, day: date, day_index: int) -> None:
    demo.set_time(day, 16)
    if day_index == 0:
        post_opening_balances(session, demo)
    paying_ids = [
        contact_id for name, contact_id in demo.customer_ids.items() if name != LAPSED_CUSTOMER
    ]
    settle_balances(session, demo, [paying_ids[day_index % len(paying_ids)]], "in")
    if day_index % 5 == 3:
        supplier_ids = list(dict.fromkeys(demo.supplier_ids_by_category.values()))
        settle_balances(session, demo, [supplier_ids[day_index // 5 % len(supplier_ids)]], "out")
    for pos in demo.pos_units:
        if day.day == 1:
            pay_monthly_expenses(session, pos)
        if day.weekday() in DEPOSIT_WEEKDAYS:
            deposit_cash(session, pos, day)
