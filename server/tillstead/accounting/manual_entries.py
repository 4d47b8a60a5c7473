"""Posts and reverses the entries that an admin writes."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.accounting.entries import PendingEntry, PendingLine, build_reversal, write_entries
from tillstead.accounting.entry_validation import (
    require_reversible,
    validate_accounts,
    validate_amounts,
    validate_entry_date,
)
from tillstead.accounting.models import EntrySource, JournalEntry, ManualFlowTotal
from tillstead.accounting.schemas import JournalEntryCreate, ReversalCreate
from tillstead.audit.log import Snapshot, take_snapshot, write_audit_event
from tillstead.business.locking import lock_business
from tillstead.core.bulk import execute_writes
from tillstead.core.errors import (
    ConflictError,
)
from tillstead.core.money import format_money
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record
from tillstead.core.scope import require_pos_in_scope
from tillstead.core.totals import build_increments
from tillstead.events.publishing import LiveEvent, publish_events


def post_manual_entry(
    session: Session, principal: Principal, body: JournalEntryCreate
) -> JournalEntry:
    business = lock_business(session, principal.business_id, is_shared=True)
    pending_entry = PendingEntry(
        id=body.id,
        pos_id=body.pos_id,
        date=body.date,
        source=EntrySource.MANUAL,
        memo=body.memo,
        lines=[PendingLine(line.account_id, line.debit - line.credit) for line in body.lines],
    )
    if existing_entry := find_posted_entry(session, principal, pending_entry):
        return existing_entry
    if body.pos_id:
        require_pos_in_scope(principal, body.pos_id)
    validate_amounts(body.lines)
    validate_accounts(session, principal, body.lines)
    validate_entry_date(business, body.date)

    entry = write_manual_entry(session, principal, pending_entry)
    write_audit_event(session, principal, "create", entry, after=take_entry_snapshot(entry))
    return entry


def reverse_manual_entry(
    session: Session, principal: Principal, entry_id: UUID, body: ReversalCreate
) -> JournalEntry:
    business = lock_business(session, principal.business_id, is_shared=True)
    # The row lock serializes concurrent reversals, so `entry.reversal` is read after any other.
    entry = get_record(session, principal, JournalEntry, entry_id, for_update=True)
    pending_reversal = replace(build_reversal(entry, body.date or entry.date), id=body.id)
    if existing_reversal := find_posted_entry(session, principal, pending_reversal):
        return existing_reversal
    require_reversible(entry, pending_reversal.date)
    validate_entry_date(business, pending_reversal.date)

    reversal = write_manual_entry(session, principal, pending_reversal)
    write_audit_event(session, principal, "reverse", entry, after=take_entry_snapshot(reversal))
    return reversal


def find_posted_entry(
    session: Session, principal: Principal, pending_entry: PendingEntry
) -> JournalEntry | None:
    """Return the entry that an earlier request wrote with this id. Its content must be equal."""
    entry = find_created_record(session, principal, JournalEntry, pending_entry.id)
    if entry is None:
        return None
    lines = [PendingLine(line.account_id, line.debit - line.credit) for line in entry.lines]
    has_equal_fields = all(
        getattr(entry, name) == getattr(pending_entry, name)
        for name in ("pos_id", "date", "source", "memo", "reversed_entry_id")
    )
    if not has_equal_fields or lines != pending_entry.lines:
        message = f"entry_id={entry.id} is already posted with different content"
        raise ConflictError("entry_already_posted", message)
    return entry


def write_manual_entry(
    session: Session, principal: Principal, pending_entry: PendingEntry
) -> JournalEntry:
    write_entries(session, principal, [pending_entry])
    entry = session.get_one(JournalEntry, pending_entry.id)
    increment_flow_totals(session, entry)
    event = LiveEvent(
        business_id=principal.business_id,
        entity="journal",
        # An event without a POS also reaches managers, who may not see a head-office entry's id.
        entity_id=entry.id if entry.pos_id else None,
        pos_ids=[entry.pos_id] if entry.pos_id else [],
    )
    publish_events(session, event)
    return entry


def increment_flow_totals(session: Session, entry: JournalEntry) -> None:
    if not any(line.account.is_cash for line in entry.lines):
        return
    key = {"business_id": entry.business_id, "date": entry.date, "pos_id": entry.pos_id}
    increments = [
        key | {"account_id": line.account_id, "inflow": line.credit - line.debit}
        for line in entry.lines
        if not line.account.is_cash
    ]
    execute_writes(session, build_increments(ManualFlowTotal, increments))


def take_entry_snapshot(entry: JournalEntry) -> Snapshot:
    lines = [
        {
            "accountName": line.account.name,
            "debit": format_money(line.debit),
            "credit": format_money(line.credit),
        }
        for line in entry.lines
    ]
    return take_snapshot(entry) | {"lines": lines}
