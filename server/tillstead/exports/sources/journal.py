from sqlalchemy import join

from tillstead.accounting.models import Account, JournalEntry, JournalLine
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.exports.schemas import ExportQuery
from tillstead.exports.source import (
    ExportColumn,
    ExportSource,
    define_code,
    define_lookup,
    define_money,
)
from tillstead.pos.models import Pos
from tillstead.reports.table import ValueType


def build_journal_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    return ExportSource(
        table=join(JournalEntry, JournalLine),
        conditions=[
            build_scope_filter(principal, JournalEntry, filters.pos_id),
            JournalEntry.date.between(filters.start_date, filters.end_date),
        ],
        sort_keys=(JournalEntry.date, JournalEntry.sequence, JournalLine.id),
        columns={
            "date": ExportColumn(JournalEntry.date, ValueType.DATE),
            "source": define_code(JournalEntry.source),
            "memo": ExportColumn(JournalEntry.memo),
            "code": define_lookup(Account.code, JournalLine.account_id),
            "account": define_lookup(Account.name, JournalLine.account_id),
            "debit": define_money(JournalLine.debit),
            "credit": define_money(JournalLine.credit),
            "pos": define_lookup(Pos.name, JournalEntry.pos_id),
            "isReversal": ExportColumn(
                JournalEntry.reversed_entry_id.is_not(None), ValueType.BOOLEAN
            ),
            "entryId": ExportColumn(JournalEntry.id),
        },
    )
