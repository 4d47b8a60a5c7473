"""Applies financial mode and its start date to the entries that operations produce."""

import datetime as dt
from collections.abc import Iterable, Sequence
from dataclasses import replace

from tillstead.accounting.entries import (
    PendingEntry,
    PendingLine,
    credit_account,
    merge_lines,
    negate_lines,
)
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.business.models import Business
from tillstead.business.periods import clamp_to_open_period
from tillstead.core.money import sum_amounts

# Cash and Bank are absent: the amounts confirmed at the start date include every earlier tender.
CORRECTED_ACCOUNT_KEYS = frozenset(
    {
        AccountKey.INVENTORY,
        AccountKey.RECEIVABLE,
        AccountKey.PAYABLE,
        AccountKey.WAGES_PAYABLE,
        AccountKey.TAX_PAYABLE,
    }
)


def apply_financial_mode(business: Business, entries: Iterable[PendingEntry]) -> list[PendingEntry]:
    """Return the entries to write: none while the mode is off, and an opening correction in
    place of each entry that is dated before the start date."""
    start_date = business.financial_start_date
    if start_date is None:
        return []
    return [
        replace(entry, lines=merge_lines(entry.lines))
        if entry.date >= start_date
        else build_opening_correction(business, entry, start_date, CORRECTED_ACCOUNT_KEYS)
        for entry in entries
    ]


def build_cancellation_corrections(
    business: Business, entries: Iterable[PendingEntry]
) -> list[PendingEntry]:
    """Remove from the opening balances a cancelled document whose `entries` were never written.

    The cancellation hands back the document's tenders, so Cash and Bank are corrected too.
    """
    start_date = business.financial_start_date
    if start_date is None:
        return []
    account_keys = CORRECTED_ACCOUNT_KEYS | {AccountKey.CASH, AccountKey.BANK}
    return [
        build_opening_correction(
            business, replace(entry, lines=negate_lines(entry.lines)), start_date, account_keys
        )
        for entry in entries
    ]


def build_opening_correction(
    business: Business,
    entry: PendingEntry,
    start_date: dt.date,
    account_keys: frozenset[AccountKey],
) -> PendingEntry:
    lines = [line for line in entry.lines if line.account in account_keys]
    return replace(
        entry,
        date=clamp_to_open_period(business, start_date),
        source=EntrySource.OPENING,
        lines=balance_with_opening_equity(lines),
    )


def balance_with_opening_equity(lines: Sequence[PendingLine]) -> list[PendingLine]:
    net_debit = sum_amounts(line.amount for line in lines)
    return merge_lines([*lines, credit_account(AccountKey.OPENING_EQUITY, net_debit)])
