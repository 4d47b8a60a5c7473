"""The demo's manual entries: a loan, equipment, head-office costs and a reversed mistake."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from seed.demo import Demo
from tillstead.accounting.accounts import create_account
from tillstead.accounting.manual_entries import post_manual_entry, reverse_manual_entry
from tillstead.accounting.models import Account, JournalEntry
from tillstead.accounting.schemas import AccountCreate, JournalEntryCreate, ReversalCreate

BANK, EQUIPMENT, LOANS, OWNER_CAPITAL = "1010", "1500", "2500", "3000"
INTEREST, OTHER_EXPENSES = "6400", "6900"

LOAN_DAY_INDEX = 4
EQUIPMENT_DAY_INDEX = 68
CORRECTION_DAY_INDEX = 86
INSTALLMENT_INTERVAL_DAYS = 30


def post_entry(
    session: Session,
    demo: Demo,
    day: date,
    pos_id: UUID | None,
    memo: str,
    net_debits_by_code: dict[str, int],
) -> JournalEntry:
    account_ids = dict(session.execute(select(Account.code, Account.id)).all())
    lines = [
        {"account_id": account_ids[code], "debit": max(amount, 0), "credit": max(-amount, 0)}
        for code, amount in net_debits_by_code.items()
    ]
    body = JournalEntryCreate(date=day, memo=memo, pos_id=pos_id, lines=lines)
    return post_manual_entry(session, demo.admin, body)


def post_funding(session: Session, demo: Demo, day: date) -> None:
    account = AccountCreate(code=INTEREST, name="Loan interest", account_class="expense")
    create_account(session, demo.admin, account)
    loan = {BANK: 12_000, LOANS: -12_000}
    post_entry(session, demo, day, demo.pos_units[0].id, "Loan from Quayside Bank", loan)
    capital = {BANK: 3_000, OWNER_CAPITAL: -3_000}
    post_entry(session, demo, day, None, "Owner's deposit for office costs", capital)


def post_corrected_fee(session: Session, demo: Demo, day: date) -> None:
    mistyped_fee = {OTHER_EXPENSES: 540, BANK: -540}
    entry = post_entry(session, demo, day, None, "Accountant's fee", mistyped_fee)
    reverse_manual_entry(session, demo.admin, entry.id, ReversalCreate())
    fee = {OTHER_EXPENSES: 450, BANK: -450}
    post_entry(session, demo, day, None, "Accountant's fee, corrected", fee)


def seed_books_day(session: Session, demo: Demo, day: date, day_index: int) -> None:
    demo.set_time(day, 17)
    pos_id = demo.pos_units[0].id
    if day_index == LOAN_DAY_INDEX:
        post_funding(session, demo, day)
    elif day_index % INSTALLMENT_INTERVAL_DAYS == LOAN_DAY_INDEX:
        installment = {LOANS: 400, INTEREST: 55, BANK: -455}
        post_entry(session, demo, day, pos_id, "Loan repayment", installment)
    elif day_index == EQUIPMENT_DAY_INDEX:
        oven = {EQUIPMENT: 7_800, BANK: -7_800}
        post_entry(session, demo, day, pos_id, "Deck oven for the bakery", oven)
    elif day_index == CORRECTION_DAY_INDEX:
        post_corrected_fee(session, demo, day)
