"""The stock and money steps that posting and cancelling share."""

from sqlalchemy.orm import Session

from tillstead.balances.movements import (
    BalanceChange,
    write_balance_movements,
    write_cash_movements,
)
from tillstead.documents.commission import build_commission_entries
from tillstead.documents.models import Document
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.inventory.movements import LockedLevels, lock_stock_levels


def lock_document_stock(session: Session, document: Document) -> LockedLevels:
    product_ids = {line.product_id for line in document.stock_lines}
    return lock_stock_levels(session, document.warehouses, product_ids)


def write_money_movements(session: Session, document: Document, *, is_reversal: bool) -> None:
    rules = RULES_BY_TYPE[document.type]
    write_cash_movements(
        session,
        rules.list_cash_changes(document),
        business_id=document.business_id,
        date=document.date,
        document_id=document.id,
        is_reversal=is_reversal,
    )
    write_balance_movements(session, list_balance_changes(document), is_reversal=is_reversal)
    session.add_all(build_commission_entries(document, is_reversal=is_reversal))


def list_balance_changes(document: Document) -> list[BalanceChange]:
    if document.contact is None:
        return []
    amount = RULES_BY_TYPE[document.type].calculate_balance_change(document)
    return [BalanceChange(document.contact, amount, document.pos_id, document.date, document.id)]
