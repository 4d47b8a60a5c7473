"""The one code path that writes journal entries, their lines and the account totals."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session
from uuid_utils.compat import uuid7

from tillstead.accounting.models import (
    Account,
    AccountKey,
    AccountTotal,
    EntrySource,
    JournalEntry,
    JournalLine,
)
from tillstead.audit.log import Actor
from tillstead.core.bulk import BulkWrite, build_inserts, execute_writes
from tillstead.core.money import ZERO
from tillstead.core.totals import build_increments

ACCOUNT_ID_QUERY = select(Account.key, Account.id).where(
    Account.business_id == bindparam("business_id")
)


class PendingLine(NamedTuple):
    """A debit (positive `amount`) or credit (negative) to an account, given by key or by id."""

    account: AccountKey | UUID
    amount: Decimal


def debit_account(account: AccountKey | UUID, amount: Decimal) -> PendingLine:
    return PendingLine(account, amount)


def credit_account(account: AccountKey | UUID, amount: Decimal) -> PendingLine:
    return PendingLine(account, -amount)


def negate_lines(lines: Iterable[PendingLine]) -> list[PendingLine]:
    return [PendingLine(line.account, -line.amount) for line in lines]


def merge_lines(lines: Iterable[PendingLine]) -> list[PendingLine]:
    """Net the lines per account, omit zero lines, and order debits before credits."""
    amounts: defaultdict[AccountKey | UUID, Decimal] = defaultdict(Decimal)
    for line in lines:
        amounts[line.account] += line.amount
    merged_lines = [PendingLine(account, amount) for account, amount in amounts.items() if amount]
    return sorted(merged_lines, key=lambda line: line.amount < 0)


@dataclass(frozen=True, kw_only=True)
class PendingEntry:
    id: UUID = field(default_factory=uuid7)
    pos_id: UUID | None
    date: dt.date
    source: EntrySource
    memo: str = ""
    source_document_id: UUID | None = None
    reversed_entry_id: UUID | None = None
    lines: Sequence[PendingLine]


def build_reversal(entry: JournalEntry, date: dt.date) -> PendingEntry:
    lines = [PendingLine(line.account_id, line.credit - line.debit) for line in entry.lines]
    return PendingEntry(
        pos_id=entry.pos_id,
        date=date,
        source=entry.source,
        memo=entry.memo,
        source_document_id=entry.source_document_id,
        reversed_entry_id=entry.id,
        lines=sorted(lines, key=lambda line: line.amount < 0),
    )


def write_entries(session: Session, actor: Actor, pending_entries: Iterable[PendingEntry]) -> None:
    execute_writes(session, *build_entry_writes(session, actor, pending_entries))


def build_entry_writes(
    session: Session, actor: Actor, pending_entries: Iterable[PendingEntry]
) -> list[BulkWrite]:
    """Write the entries that have lines.

    Write all of a transaction's entries at once, or it could lock account totals out of order.
    """
    entries = [entry for entry in pending_entries if entry.lines]
    if not entries:
        return []
    account_ids = load_account_ids(session, actor.business_id)
    entry_rows = [
        vars(entry) | {"business_id": actor.business_id, "created_by": actor.member_id}
        for entry in entries
    ]
    line_rows = [
        {
            "business_id": actor.business_id,
            "entry_id": entry.id,
            "pos_id": entry.pos_id,
            "date": entry.date,
            "source": entry.source,
            "is_reversal": entry.reversed_entry_id is not None,
            "account_id": account if isinstance(account, UUID) else account_ids[account],
            "debit": max(amount, ZERO),
            "credit": max(-amount, ZERO),
        }
        for entry in entries
        for account, amount in entry.lines
    ]
    return [
        *build_inserts(JournalEntry, entry_rows),
        *build_inserts(JournalLine, line_rows),
        build_increments(AccountTotal, line_rows),
    ]


def load_account_ids(session: Session, business_id: UUID) -> dict[AccountKey, UUID]:
    rows = session.connection().execute(ACCOUNT_ID_QUERY, {"business_id": business_id}).all()
    return {key: account_id for key, account_id in rows if key}
