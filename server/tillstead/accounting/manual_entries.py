"""Posts and reverses the entries that an admin writes."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.accounting.entries import PendingEntry, PendingLine, build_reversal, write_entries
from tillstead.accounting.models import Account, EntrySource, JournalEntry, ManualFlowTotal
from tillstead.accounting.schemas import JournalEntryCreate, JournalLineCreate, ReversalCreate
from tillstead.audit.log import Snapshot, take_snapshot, write_audit_event
from tillstead.business.locking import lock_business
from tillstead.business.models import Business
from tillstead.business.periods import require_open_date
from tillstead.core.errors import (
    ConflictError,
    InactiveRecordError,
    InvalidRequestError,
    NotFoundError,
)
from tillstead.core.money import format_money, sum_amounts
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record
from tillstead.core.scope import build_scope_filter, require_pos_in_scope
from tillstead.core.totals import increment_totals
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


def validate_amounts(lines: Sequence[JournalLineCreate]) -> None:
    for index, line in enumerate(lines):
        if bool(line.debit) == bool(line.credit):
            message = f"exactly one of debit {line.debit} and credit {line.credit} must be positive"
            raise InvalidRequestError("one_side_required", message, field=f"lines.{index}.debit")
    debit = sum_amounts(line.debit for line in lines)
    credit = sum_amounts(line.credit for line in lines)
    if debit != credit:
        message = f"total debit {debit} differs from total credit {credit}"
        difference = format_money(debit - credit)
        raise InvalidRequestError("unbalanced_entry", message, field="lines", difference=difference)


def validate_accounts(
    session: Session, principal: Principal, lines: Sequence[JournalLineCreate]
) -> None:
    accounts = session.scalars(select(Account).where(build_scope_filter(principal, Account)))
    accounts_by_id = {account.id: account for account in accounts}
    for index, line in enumerate(lines):
        field = f"lines.{index}.accountId"
        account = accounts_by_id.get(line.account_id)
        if account is None:
            raise NotFoundError("account", line.account_id, field)
        if account.is_control:
            message = f"a manual entry may not use the control account with code={account.code}"
            raise InvalidRequestError("control_account", message, field=field, name=account.name)
        if not account.active:
            raise InactiveRecordError("account", account.name, field)


def validate_entry_date(business: Business, date: dt.date) -> None:
    start_date = business.financial_start_date
    if start_date is None:
        raise ConflictError("financial_mode_off", "a manual entry requires financialMode=true")
    require_open_date(business, date)
    if date < start_date:
        message = f"date {date} is before financialStartDate {start_date}"
        raise ConflictError("before_start_date", message, field="date", start_date=start_date)


def require_reversible(entry: JournalEntry, reversal_date: dt.date) -> None:
    if entry.source is not EntrySource.MANUAL:
        message = f"entry_id={entry.id} has source={entry.source}, expected manual"
        raise ConflictError("entry_not_manual", message)
    if entry.reversed_entry_id:
        message = f"entry_id={entry.id} is the reversal of entry_id={entry.reversed_entry_id}"
        raise ConflictError("entry_is_reversal", message)
    if entry.reversal:
        message = f"entry_id={entry.id} is already reversed by entry_id={entry.reversal.id}"
        raise ConflictError("already_reversed", message)
    if reversal_date < entry.date:
        message = f"date {reversal_date} is before the entry's date {entry.date}"
        raise InvalidRequestError("reversal_before_entry", message, field="date")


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
    increment_totals(session, ManualFlowTotal, increments)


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
