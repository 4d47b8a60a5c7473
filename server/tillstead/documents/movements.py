"""The stock and money steps that posting and cancelling share."""

from sqlalchemy.orm import Session

from tillstead.balances.movements import BalanceChange, build_balance_writes, build_cash_writes
from tillstead.core.bulk import BulkWrite, build_inserts, get_column_values
from tillstead.documents.commission import build_commission_entries
from tillstead.documents.models import Document
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.inventory.movements import LockedLevels, lock_stock_levels
from tillstead.staff.models import CompensationEntry


def lock_document_stock(session: Session, document: Document) -> LockedLevels:
    product_ids = {line.product_id for line in document.stock_lines}
    return lock_stock_levels(session, document.warehouses, product_ids)


def build_money_writes(document: Document, *, is_reversal: bool) -> list[BulkWrite]:
    commission_entries = build_commission_entries(document, is_reversal=is_reversal)
    return [
        *build_cash_writes(
            RULES_BY_TYPE[document.type].list_cash_changes(document),
            business_id=document.business_id,
            date=document.date,
            document_id=document.id,
            is_reversal=is_reversal,
        ),
        *build_balance_writes(list_balance_changes(document), is_reversal=is_reversal),
        *build_inserts(CompensationEntry, list(map(get_column_values, commission_entries))),
    ]


def list_balance_changes(document: Document) -> list[BalanceChange]:
    if document.contact is None:
        return []
    amount = RULES_BY_TYPE[document.type].calculate_balance_change(document)
    return [BalanceChange(document.contact, amount, document.pos_id, document.date, document.id)]
