"""The conditions for posting or reversing a manual entry."""

import datetime as dt
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.accounting.models import Account, EntrySource, JournalEntry
from tillstead.accounting.schemas import JournalLineCreate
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
from tillstead.core.scope import build_scope_filter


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
