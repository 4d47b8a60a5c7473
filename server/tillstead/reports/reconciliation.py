"""Recomputes each invariant of the books from the underlying rows."""

from functools import partial
from uuid import UUID

from sqlalchemy import func, literal, select, text
from sqlalchemy.orm import Session

from tillstead.accounting.models import Account, AccountKey, JournalLine
from tillstead.balances.models import BalanceMovement
from tillstead.business.models import Business
from tillstead.contacts.models import ContactType
from tillstead.core.pagination import AnySelect
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.enums import DocumentStatus
from tillstead.documents.models import Document, DocumentCounter, DocumentLine
from tillstead.inventory.models import StockLevel, StockMovement
from tillstead.pos.models import Pos
from tillstead.reports.reconciliation_comparison import (
    Checks,
    Comparison,
    ScopeFilter,
    compare_queries,
    run_comparison,
)
from tillstead.reports.reconciliation_totals import (
    define_business_level_check,
    define_business_product_check,
    define_reorder_level_check,
    define_total_checks,
)
from tillstead.reports.table import Table, ValueType, build_table, define_columns, format_cell
from tillstead.staff.compensation import BALANCE_CHANGE
from tillstead.staff.models import CompensationEntry

COLUMNS = define_columns(
    check=ValueType.CODE,
    expected=ValueType.QUANTITY,
    actual=ValueType.QUANTITY,
    isPassed=ValueType.BOOLEAN,
)
FIGURE_TYPES = {"stock_quantities": ValueType.QUANTITY, "document_numbers": ValueType.INTEGER}
DOCUMENT_AMOUNTS = ("total", "subtotal", "discount", "tax", "total_cost")


def select_ledger_balances(in_scope: ScopeFilter, key: AccountKey, sign: int) -> AnySelect:
    account_id = select(Account.id).where(in_scope(Account), Account.key == key).scalar_subquery()
    return select(JournalLine.pos_id, sign * (JournalLine.debit - JournalLine.credit)).where(
        in_scope(JournalLine), JournalLine.account_id == account_id
    )


def define_ledger_checks(in_scope: ScopeFilter) -> Checks:
    balances = select(BalanceMovement.pos_id, BalanceMovement.amount).where(
        in_scope(BalanceMovement)
    )
    is_customer = BalanceMovement.contact_type == ContactType.CUSTOMER
    stock = select(StockLevel.pos_id, StockLevel.value).where(in_scope(StockLevel))
    wages = select(CompensationEntry.pos_id, BALANCE_CHANGE).where(in_scope(CompensationEntry))
    return {
        name: compare_queries(1, records, select_ledger_balances(in_scope, key, sign))
        for name, records, key, sign in (
            ("inventory_ledger", stock, AccountKey.INVENTORY, 1),
            ("receivable_ledger", balances.where(is_customer), AccountKey.RECEIVABLE, 1),
            ("payable_ledger", balances.where(~is_customer), AccountKey.PAYABLE, -1),
            ("wages_ledger", wages, AccountKey.WAGES_PAYABLE, -1),
        )
    }


def define_clearing_check(in_scope: ScopeFilter) -> list[Comparison]:
    _, balance = select_ledger_balances(in_scope, AccountKey.CLEARING, 1).subquery().columns
    return [Comparison(1, [], [select(literal("business"), balance)])]


def define_entry_check(in_scope: ScopeFilter) -> list[Comparison]:
    debits, credits = (
        select(JournalLine.entry_id, side).where(in_scope(JournalLine), side != 0)
        for side in (JournalLine.debit, JournalLine.credit)
    )
    return compare_queries(1, debits, credits)


def define_stock_check(in_scope: ScopeFilter, amount_name: str) -> list[Comparison]:
    movements, levels = (
        select(*model.__table__.columns["warehouse_id", "product_id", amount_name]).where(
            in_scope(model)
        )
        for model in (StockMovement, StockLevel)
    )
    return compare_queries(2, movements, levels)


def define_document_total_check(in_scope: ScopeFilter) -> list[Comparison]:
    line_amounts = select(Document.id, *DocumentLine.__table__.columns[DOCUMENT_AMOUNTS]).join(
        Document.lines
    )
    amounts = select(Document.id, *Document.__table__.columns[DOCUMENT_AMOUNTS])
    return compare_queries(
        1,
        line_amounts.where(in_scope(Document)),
        amounts.where(in_scope(Document), Document.warehouse_id.is_not(None)),
    )


def define_number_check(in_scope: ScopeFilter) -> list[Comparison]:
    """Numbers are unique, so they have no gap if their count, their range and the counter agree."""
    last_number, number = DocumentCounter.last_number, Document.sequence_number
    counters = select(
        DocumentCounter.pos_id,
        DocumentCounter.type,
        last_number,
        last_number.label("highest"),
        literal(1),
    ).join(Pos)
    numbers = select(
        Document.pos_id, Document.type, func.count(), func.max(number), func.min(number)
    )
    numbers = numbers.where(in_scope(Document), Document.status != DocumentStatus.DRAFT)
    return compare_queries(
        2, counters.where(in_scope(Pos)), numbers.group_by(Document.pos_id, Document.type)
    )


def define_checks(business: Business, principal: Principal, pos_id: UUID | None) -> Checks:
    in_scope: ScopeFilter = partial(build_scope_filter, principal, pos_id=pos_id)
    is_whole_business = principal.is_admin and pos_id is None
    checks = {"entries_balanced": define_entry_check(in_scope)}
    if business.financial_mode:
        checks |= define_ledger_checks(in_scope)
    if business.financial_mode and is_whole_business:
        checks["clearing_zero"] = define_clearing_check(in_scope)
    checks |= {
        "stock_quantities": [
            *define_stock_check(in_scope, "quantity"),
            *define_reorder_level_check(in_scope),
        ],
        "stock_values": define_stock_check(in_scope, "value"),
        **define_total_checks(in_scope),
        "document_totals": define_document_total_check(in_scope),
        "document_numbers": define_number_check(in_scope),
    }
    if is_whole_business:
        checks["product_totals"] += define_business_product_check(in_scope)
        checks["stock_values"] += define_business_level_check(in_scope)
    return checks


def run_check(session: Session, name: str, comparisons: list[Comparison]) -> dict[str, object]:
    results = [run_comparison(session, comparison) for comparison in comparisons]
    expected, actual = next((result for result in results if result[0] != result[1]), results[0])
    figure_type = FIGURE_TYPES.get(name, ValueType.MONEY)
    return {
        "check": name,
        "expected": format_cell(expected, figure_type),
        "actual": format_cell(actual, figure_type),
        "isPassed": expected == actual,
        "figureType": figure_type,
    }


def build_reconciliation(session: Session, principal: Principal, pos_id: UUID | None) -> Table:
    # This report reads every row of the business, unlike any other request.
    session.execute(text("SET LOCAL statement_timeout = '2min'"))
    session.execute(text("SET LOCAL work_mem = '256MB'"))
    checks = define_checks(session.get_one(Business, principal.business_id), principal, pos_id)
    rows = [run_check(session, name, comparisons) for name, comparisons in checks.items()]
    return build_table(COLUMNS, rows, {"failedCount": sum(not row["isPassed"] for row in rows)})
