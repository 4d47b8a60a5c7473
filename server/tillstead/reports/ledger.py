"""An account's lines with running balances. Balances are positive on the account's normal side."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from tillstead.accounting.models import Account, AccountTotal, JournalEntry, JournalLine
from tillstead.accounting.scope import BookQuery, build_book_filter
from tillstead.core.money import ZERO
from tillstead.core.pagination import AnyRow, fetch_page
from tillstead.core.principal import Principal
from tillstead.core.totals import build_period_filter
from tillstead.pos.models import Pos
from tillstead.reports.statements.filters import BookRangeQuery
from tillstead.reports.table import Table, ValueType, build_table, define_columns

AmountModel = type[AccountTotal] | type[JournalLine]

COLUMNS = define_columns(
    date=ValueType.DATE,
    source=ValueType.CODE,
    memo=ValueType.TEXT,
    pos=ValueType.TEXT,
    debit=ValueType.MONEY,
    credit=ValueType.MONEY,
    balance=ValueType.MONEY,
)


class LedgerQuery(BookRangeQuery):
    is_newest_first: bool = False


@dataclass(frozen=True)
class LedgerReader:
    """Reads one account in the selected `books`."""

    session: Session
    principal: Principal
    account: Account
    books: BookQuery

    def build_filter(self, model: AmountModel) -> ColumnElement[bool]:
        book_filter = build_book_filter(self.principal, model, self.books)
        return and_(book_filter, model.account_id == self.account.id)

    def sum_sides(
        self, model: AmountModel, *conditions: ColumnElement[bool]
    ) -> tuple[Decimal, Decimal]:
        query = select(func.sum(model.debit), func.sum(model.credit))
        query = query.where(self.build_filter(model), *conditions)
        debit, credit = self.session.execute(query).one()
        return debit or ZERO, credit or ZERO

    def calculate_change(self, debit: Decimal, credit: Decimal) -> Decimal:
        return self.account.normal_sign * (debit - credit)

    def load_balance_before_date(self, date: dt.date) -> Decimal:
        is_earlier = build_period_filter(AccountTotal, None, date - dt.timedelta(days=1))
        return self.calculate_change(*self.sum_sides(AccountTotal, is_earlier))

    def load_balance_before_line(self, date: dt.date, line_id: int) -> Decimal:
        """Read the stored totals up to the previous day, and only the lines of `date`."""
        sides = self.sum_sides(JournalLine, JournalLine.date == date, JournalLine.id < line_id)
        return self.load_balance_before_date(date) + self.calculate_change(*sides)


def build_ledger(
    session: Session, principal: Principal, account: Account, filters: LedgerQuery
) -> Table:
    reader = LedgerReader(session, principal, account, filters)
    opening = reader.load_balance_before_date(filters.start_date)
    is_in_range = build_period_filter(AccountTotal, filters.start_date, filters.end_date)
    debit, credit = reader.sum_sides(AccountTotal, is_in_range)
    closing = opening + reader.calculate_change(debit, credit)

    lines, next_cursor = fetch_lines(reader, filters)
    rows = build_line_rows(reader, sorted(lines, key=lambda line: (line.date, line.id)))
    cursor_to_older_lines = next_cursor if filters.is_newest_first else filters.cursor
    if cursor_to_older_lines is None:
        rows.insert(0, build_opening_row(filters.start_date, opening))
    if filters.is_newest_first:
        rows.reverse()
    totals = {"opening": opening, "debit": debit, "credit": credit, "closing": closing}
    return build_table(COLUMNS, rows, totals | {"balance": closing}, next_cursor)


def fetch_lines(reader: LedgerReader, filters: LedgerQuery) -> tuple[Sequence[AnyRow], str | None]:
    query = (
        select(
            *(JournalLine.id, JournalLine.entry_id, JournalLine.date),
            *(JournalLine.debit, JournalLine.credit),
            *(JournalEntry.source, JournalEntry.memo, JournalEntry.reversed_entry_id),
            Pos.name.label("pos_name"),
        )
        .join(JournalEntry, JournalEntry.id == JournalLine.entry_id)
        .outerjoin(Pos, Pos.id == JournalLine.pos_id)
        .where(
            reader.build_filter(JournalLine),
            JournalLine.date.between(filters.start_date, filters.end_date),
        )
    )
    sort_keys = (JournalLine.date, JournalLine.id)
    is_descending = filters.is_newest_first
    return fetch_page(reader.session, query, filters, sort_keys, is_descending=is_descending)


def build_line_rows(reader: LedgerReader, lines: Sequence[AnyRow]) -> list[dict[str, object]]:
    """`lines` must be consecutive lines of the ledger, oldest first."""
    if not lines:
        return []
    balance = reader.load_balance_before_line(lines[0].date, lines[0].id)
    rows: list[dict[str, object]] = []
    for line in lines:
        change = reader.calculate_change(line.debit, line.credit)
        balance += change
        rows.append(
            {
                "id": line.id,
                "entryId": line.entry_id,
                "reversedEntryId": line.reversed_entry_id,
                "date": line.date,
                "source": line.source,
                "memo": line.memo,
                "pos": line.pos_name,
                "debit": line.debit,
                "credit": line.credit,
                "change": change,
                "balance": balance,
            }
        )
    return rows


def build_opening_row(date: dt.date, balance: Decimal) -> dict[str, object]:
    empty_row = dict.fromkeys(column.key for column in COLUMNS)
    cells = {"date": date, "memoCode": "brought_forward", "balance": balance, "isTotal": True}
    return {**empty_row, **cells}
