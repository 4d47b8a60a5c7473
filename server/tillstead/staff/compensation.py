from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from tillstead.accounting.automatic_entries import apply_financial_mode
from tillstead.accounting.entries import PendingEntry, credit_account, debit_account, write_entries
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.audit.log import Actor, insert_with_audit
from tillstead.balances.movements import CashChange, build_cash_writes, get_cash_account_key
from tillstead.business.models import Business
from tillstead.core.bulk import execute_writes
from tillstead.core.database import build_id_filter
from tillstead.core.principal import Principal, Role
from tillstead.members.models import Member
from tillstead.members.visibility import get_member
from tillstead.staff.access import build_staff_filter
from tillstead.staff.events import publish_staff_event
from tillstead.staff.models import PAYOUT_TYPES, CompensationEntry, CompensationType
from tillstead.staff.schemas import CompensationBalanceResponse

# An entry's effect on the member's balance.
BALANCE_CHANGE = case(
    (CompensationEntry.type.in_(PAYOUT_TYPES), -CompensationEntry.amount),
    else_=CompensationEntry.amount,
)


def get_compensation_balances(
    session: Session, principal: Principal, member_ids: Iterable[UUID]
) -> dict[UUID, Decimal]:
    """Return what each member is owed within the scope. One's own balance covers every POS."""
    rows = session.execute(
        select(CompensationEntry.member_id, func.sum(BALANCE_CHANGE).label("balance"))
        .where(
            build_staff_filter(principal, CompensationEntry),
            build_id_filter(CompensationEntry.member_id, member_ids),
        )
        .group_by(CompensationEntry.member_id)
    )
    return {row.member_id: row.balance for row in rows}


def list_pos_balances(
    session: Session, principal: Principal, member_id: UUID
) -> list[CompensationBalanceResponse]:
    """Return the member's non-zero balance in each POS, highest first."""
    member = get_member(session, principal, member_id, "memberId")
    balance = func.sum(BALANCE_CHANGE).label("balance")
    rows = session.execute(
        select(CompensationEntry.pos_id, balance)
        .where(
            build_staff_filter(principal, CompensationEntry),
            CompensationEntry.member_id == member.id,
        )
        .group_by(CompensationEntry.pos_id)
        .having(balance != 0)
        .order_by(balance.desc(), CompensationEntry.pos_id)
    )
    return [CompensationBalanceResponse.model_validate(row) for row in rows]


def build_compensation_journal_entry(entry: CompensationEntry, memo: str) -> PendingEntry:
    if entry.method:
        debit_key, credit_key = AccountKey.WAGES_PAYABLE, get_cash_account_key(entry.method)
    elif entry.type is CompensationType.COMMISSION:
        debit_key, credit_key = AccountKey.COMMISSIONS, AccountKey.WAGES_PAYABLE
    else:
        debit_key, credit_key = AccountKey.WAGES, AccountKey.WAGES_PAYABLE
    return PendingEntry(
        pos_id=entry.pos_id,
        date=entry.date,
        source=EntrySource.COMPENSATION,
        memo=memo,
        source_document_id=entry.source_document_id,
        lines=[debit_account(debit_key, entry.amount), credit_account(credit_key, entry.amount)],
    )


def write_compensation_entries(
    session: Session,
    actor: Actor,
    business: Business,
    member: Member,
    entries: Sequence[CompensationEntry],
) -> None:
    """Insert one member's `entries` with their cash movements and journal entries."""
    for entry in entries:
        insert_with_audit(session, actor, entry)
        if entry.method:
            cash_writes = build_cash_writes(
                [CashChange(entry.pos_id, entry.method, -entry.amount)],
                business_id=business.id,
                date=entry.date,
                compensation_entry_id=entry.id,
            )
            execute_writes(session, *cash_writes)
        publish_staff_event(session, "compensation", entry)
    # A manager reads the ledger of a POS, but may not read the pay of other managers or admins.
    memo = member.display_name if member.role in (Role.AGENT, Role.EMPLOYEE) else ""
    journal_entries = [build_compensation_journal_entry(entry, memo) for entry in entries]
    write_entries(session, actor, apply_financial_mode(business, journal_entries))
