"""Recomputes the day rows of each stored total from its source rows.

These queries share no code with the posting path that they check.
"""

from dataclasses import dataclass

from sqlalchemy import (
    ColumnElement,
    Uuid,
    case,
    cast,
    func,
    literal,
    null,
    select,
    true,
)

from tillstead.accounting.models import (
    Account,
    AccountTotal,
    EntrySource,
    JournalEntry,
    JournalLine,
    ManualFlowTotal,
)
from tillstead.balances.models import CashMovement
from tillstead.balances.totals_models import CashTotal
from tillstead.core.models import BusinessRow
from tillstead.core.pagination import AnySelect, Expression
from tillstead.core.totals import PeriodTotal
from tillstead.documents.enums import DocumentStatus, DocumentType
from tillstead.documents.models import Document, DocumentLine
from tillstead.documents.totals_models import CustomerTotal, ProductTotal, SalesTotal, TaxTotal
from tillstead.inventory.models import MovementKind, StockMovement, WarehouseTotal


def build_type_sign(**signs_by_type: int) -> ColumnElement[int]:
    return case(signs_by_type, value=Document.type, else_=0)


SALE_SIGN = build_type_sign(sale=1, sale_return=-1)
PURCHASE_SIGN = build_type_sign(purchase=1, purchase_return=-1)
SALE_COUNT = build_type_sign(sale=1)
RETURN_COUNT = build_type_sign(sale_return=1)
NET_AMOUNT = Document.subtotal - Document.discount
LINE_NET_AMOUNT = DocumentLine.subtotal - DocumentLine.discount

IS_POSTED = Document.status == DocumentStatus.POSTED
IS_POSTED_SALE = IS_POSTED & Document.type.in_([DocumentType.SALE, DocumentType.SALE_RETURN])
IS_OWN_LINE = DocumentLine.document_id == Document.id
IS_REVALUATION = StockMovement.kind == MovementKind.REVALUATION


@dataclass(frozen=True)
class TotalSource:
    """The rows of `model` that match `condition` add `values` to a total. Absent amounts are 0."""

    model: type[BusinessRow]
    condition: ColumnElement[bool]
    values: dict[str, Expression]
    group_by: tuple[Expression, ...] = ()

    def build_query(self, total_model: type[PeriodTotal]) -> AnySelect:
        """Select (date, key columns, amount columns) of `total_model`."""
        columns = self.model.__table__.columns
        values = {"date": columns.date, "pos_id": columns.pos_id, **self.values}
        names = ("date", *total_model.key_columns, *total_model.amount_columns)
        labels: list[Expression] = [values.get(name, literal(0)).label(name) for name in names]
        return select(*labels).where(self.condition).group_by(*self.group_by)


# A reversal is the negated copy of the movements that it takes out of the same column.
NET_CASH = func.sum(CashMovement.amount)
IS_CASH_IN = (NET_CASH > 0) != CashMovement.is_reversal

IS_CASH_LINE = JournalLine.account_id.in_(select(Account.id).where(Account.is_cash))
IS_MANUAL_CASH_ENTRY = (JournalEntry.source == EntrySource.MANUAL) & JournalEntry.lines.any(
    IS_CASH_LINE
)

SOURCES_BY_TOTAL: dict[type[PeriodTotal], list[TotalSource]] = {
    AccountTotal: [
        TotalSource(
            JournalEntry,
            JournalLine.entry_id == JournalEntry.id,
            {
                "account_id": JournalLine.account_id,
                "source": JournalEntry.source,
                "is_reversal": JournalEntry.reversed_entry_id.is_not(None),
                "debit": JournalLine.debit,
                "credit": JournalLine.credit,
            },
        )
    ],
    ManualFlowTotal: [
        TotalSource(
            JournalEntry,
            IS_MANUAL_CASH_ENTRY & (JournalLine.entry_id == JournalEntry.id) & ~IS_CASH_LINE,
            {
                "account_id": JournalLine.account_id,
                "inflow": JournalLine.credit - JournalLine.debit,
            },
        )
    ],
    SalesTotal: [
        TotalSource(
            Document,
            IS_POSTED_SALE & IS_OWN_LINE,
            {
                "agent_id": Document.agent_id,
                "gross_revenue": SALE_COUNT * Document.subtotal,
                "discounts": SALE_COUNT * Document.discount,
                "returns": RETURN_COUNT * NET_AMOUNT,
                "cogs": SALE_SIGN * Document.total_cost,
                "commission": SALE_SIGN * Document.commission,
                "sale_count": SALE_COUNT,
                "quantity": SALE_SIGN * func.sum(DocumentLine.quantity),
            },
            group_by=(Document.id,),
        ),
        TotalSource(
            StockMovement,
            IS_REVALUATION,
            {"agent_id": cast(null(), Uuid), "cogs": -StockMovement.value},
        ),
    ],
    ProductTotal: [
        TotalSource(
            Document,
            IS_POSTED_SALE & IS_OWN_LINE,
            {
                "product_id": DocumentLine.product_id,
                "net_revenue": SALE_SIGN * LINE_NET_AMOUNT,
                "cogs": SALE_SIGN * DocumentLine.total_cost,
                "quantity": SALE_SIGN * DocumentLine.quantity,
                "line_count": SALE_COUNT,
            },
        ),
        TotalSource(
            StockMovement,
            true(),
            {
                "product_id": StockMovement.product_id,
                "cogs": case((IS_REVALUATION, -StockMovement.value), else_=0),
                "stock_quantity": StockMovement.quantity,
                "stock_value": StockMovement.value,
            },
        ),
    ],
    CustomerTotal: [
        TotalSource(
            Document,
            IS_POSTED_SALE,
            {
                "contact_id": Document.contact_id,
                "net_revenue": SALE_SIGN * NET_AMOUNT,
                "sale_count": SALE_COUNT,
            },
        )
    ],
    TaxTotal: [
        TotalSource(
            Document,
            IS_POSTED & IS_OWN_LINE,
            {
                "tax_percent": DocumentLine.tax_percent,
                "sales_tax": SALE_SIGN * DocumentLine.tax,
                "sales_amount": SALE_SIGN * LINE_NET_AMOUNT,
                "purchase_tax": PURCHASE_SIGN * DocumentLine.tax,
                "purchase_amount": PURCHASE_SIGN * LINE_NET_AMOUNT,
            },
        )
    ],
    WarehouseTotal: [
        TotalSource(
            StockMovement,
            true(),
            {"warehouse_id": StockMovement.warehouse_id, "value": StockMovement.value},
        )
    ],
    CashTotal: [
        TotalSource(
            CashMovement,
            true(),
            {
                "cash_in": case((IS_CASH_IN, NET_CASH), else_=0),
                "cash_out": case((IS_CASH_IN, 0), else_=-NET_CASH),
            },
            group_by=(
                *(CashMovement.date, CashMovement.pos_id, CashMovement.is_reversal),
                *(CashMovement.document_id, CashMovement.compensation_entry_id),
            ),
        ),
    ],
}
