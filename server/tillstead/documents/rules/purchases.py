from collections import defaultdict

from tillstead.accounting.entries import (
    PendingEntry,
    PendingLine,
    credit_account,
    debit_account,
    negate_lines,
)
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.contacts.models import ContactType
from tillstead.core.money import sum_amounts
from tillstead.documents.models import Document
from tillstead.documents.rules.base import build_cash_lines, build_entry, list_tender_changes
from tillstead.documents.rules.trade import ReturnRules, TradeRules
from tillstead.inventory.models import MovementKind
from tillstead.inventory.movements import LockedLevels


def build_purchase_lines(document: Document) -> list[PendingLine]:
    stock_amount = sum_amounts(line.net_amount for line in document.stock_lines)
    return [
        debit_account(AccountKey.INVENTORY, stock_amount),
        debit_account(AccountKey.PURCHASED_SERVICES, document.net_amount - stock_amount),
        debit_account(AccountKey.TAX_PAYABLE, document.tax),
        *build_cash_lines(list_tender_changes(document, -1)),
        credit_account(AccountKey.PAYABLE, document.unpaid_amount),
    ]


class PurchaseRules(TradeRules):
    code = "P"
    required_fields = ("contact_id", "lines")
    optional_fields = ("warehouse_id", "fixed_discount", "tenders")
    optional_line_fields = ("unit_price", "discount_percent", "tax_rate_id")
    contact_type = ContactType.SUPPLIER
    tender_sign = -1

    def move_stock(self, document: Document, levels: LockedLevels) -> None:
        for line in document.stock_lines:
            line.total_cost = line.net_amount
            level = levels[document.warehouse_id, line.product_id]
            level.receive_stock(line.quantity, line.total_cost)

    def build_entries(self, document: Document) -> list[PendingEntry]:
        return [build_entry(document, EntrySource.PURCHASE, build_purchase_lines(document))]


class PurchaseReturnRules(ReturnRules):
    code = "PR"
    tender_sign = 1

    def move_stock(self, document: Document, levels: LockedLevels) -> None:
        # One product's lines leave together, so that its level is revalued at most once.
        changes_by_product_id = defaultdict(list)
        for line in document.stock_lines:
            line.total_cost = line.net_amount
            changes_by_product_id[line.product_id].append((-line.quantity, -line.total_cost))
        for product_id, changes in changes_by_product_id.items():
            levels[document.warehouse_id, product_id].apply_movements(MovementKind.RETURN, changes)

    def build_entries(self, document: Document) -> list[PendingEntry]:
        lines = negate_lines(build_purchase_lines(document))
        return [build_entry(document, EntrySource.PURCHASE_RETURN, lines)]
