"""Converts statement rows to a table with one amount column, or one for each POS."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.accounting.models import Account, EntrySource
from tillstead.core.money import ZERO, sum_amounts
from tillstead.core.principal import Principal
from tillstead.pos.units import list_pos_units
from tillstead.reports.statements.amounts import PosAmounts, add_amounts, apply_sign
from tillstead.reports.statements.filters import StatementQuery
from tillstead.reports.table import Column, Table, ValueType, build_table, define_columns

PosColumns = dict[UUID | None, Column]

NAME_COLUMN = Column(key="name", type=ValueType.TEXT)
TOTAL_COLUMN = Column(key="total", type=ValueType.MONEY)
HEAD_OFFICE_COLUMN = Column(key="headOffice", type=ValueType.MONEY)
UNGROUPED_COLUMNS = define_columns(code=ValueType.TEXT, name=ValueType.TEXT, amount=ValueType.MONEY)


@dataclass(frozen=True)
class StatementRow:
    """A row is named by its `account`, or else by a `name_code` that the app translates."""

    amounts: PosAmounts
    account: Account | None = None
    name_code: str | None = None
    source: EntrySource | None = None
    section: str | None = None
    is_total: bool = False

    @property
    def total(self) -> Decimal:
        return sum_amounts(self.amounts.values())

    @property
    def is_zero(self) -> bool:
        return not any(self.amounts.values())


def build_account_row(account: Account, net_debits: PosAmounts) -> StatementRow:
    """Return a row whose amounts are positive on the account's normal side."""
    return StatementRow(apply_sign(account.normal_sign, net_debits), account)


def build_total_row(name_code: str, *addends: PosAmounts) -> StatementRow:
    return StatementRow(add_amounts(addends), name_code=name_code, is_total=True)


@dataclass(frozen=True)
class Section:
    name: str
    detail_rows: Sequence[StatementRow]

    @cached_property
    def amounts(self) -> PosAmounts:
        return add_amounts(row.amounts for row in self.detail_rows)

    @property
    def total(self) -> Decimal:
        return sum_amounts(self.amounts.values())

    @property
    def rows(self) -> list[StatementRow]:
        total_row = build_total_row(f"{self.name}_total", self.amounts)
        return [replace(row, section=self.name) for row in (*self.detail_rows, total_row)]


def define_pos_columns(
    session: Session, principal: Principal, filters: StatementQuery, figures: Iterable[PosAmounts]
) -> PosColumns:
    """Define a column for each active POS, and for an inactive one or the head office if any of
    `figures` has an amount there."""
    used_pos_ids = {pos_id for amounts in figures for pos_id, amount in amounts.items() if amount}
    columns: PosColumns = {
        pos.id: Column(key=str(pos.id), type=ValueType.MONEY, label=pos.name)
        for pos in list_pos_units(session, principal)
        if filters.pos_id in (None, pos.id) and (pos.active or pos.id in used_pos_ids)
    }
    if None in used_pos_ids:
        columns[None] = HEAD_OFFICE_COLUMN
    return columns


def build_pos_cells(columns: PosColumns, amounts: PosAmounts) -> dict[str, object]:
    cells = {column.key: amounts.get(pos_id, ZERO) for pos_id, column in columns.items()}
    return {**cells, TOTAL_COLUMN.key: sum_amounts(amounts.values())}


def build_label_cells(row: StatementRow) -> dict[str, object]:
    return {
        "section": row.section,
        "accountId": row.account and row.account.id,
        "code": row.account and row.account.code,
        "name": row.account and row.account.name,
        "nameCode": row.name_code,
        "source": row.source,
        "isTotal": row.is_total,
    }


def build_statement_table(
    session: Session,
    principal: Principal,
    filters: StatementQuery,
    rows: Sequence[StatementRow],
    totals: Mapping[str, Decimal],
) -> Table:
    """Lay out `rows` as `filters.group_by` asks. Detail rows that show only zeros are omitted."""
    if filters.group_by is None:
        visible_rows = [row for row in rows if row.is_total or row.total]
        cells = [build_label_cells(row) | {"amount": row.total} for row in visible_rows]
        return build_table(UNGROUPED_COLUMNS, cells, totals)

    visible_rows = [row for row in rows if row.is_total or not row.is_zero]
    columns = define_pos_columns(session, principal, filters, (row.amounts for row in rows))
    cells = [build_label_cells(row) | build_pos_cells(columns, row.amounts) for row in visible_rows]
    return build_table([NAME_COLUMN, *columns.values(), TOTAL_COLUMN], cells, totals)
