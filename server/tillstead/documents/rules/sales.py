from decimal import Decimal

from tillstead.accounting.entries import PendingEntry, credit_account, debit_account
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.catalog.models import ProductKind
from tillstead.contacts.models import ContactType
from tillstead.core.money import round_money, sum_amounts
from tillstead.documents.models import Document
from tillstead.documents.rules.base import build_cash_lines, build_entry
from tillstead.documents.rules.trade import ReturnRules, TradeRules
from tillstead.inventory.models import MovementKind
from tillstead.inventory.movements import LockedLevels


def sum_stock_cost(document: Document) -> Decimal:
    return sum_amounts(line.total_cost for line in document.stock_lines)


class SaleRules(TradeRules):
    code = "S"
    required_fields = ("lines",)
    optional_fields = ("warehouse_id", "contact_id", "agent_id", "fixed_discount", "tenders")
    optional_line_fields = ("unit_price", "discount_percent", "tax_rate_id")
    contact_type = ContactType.CUSTOMER
    tender_sign = 1

    def move_stock(self, document: Document, levels: LockedLevels) -> None:
        for line in document.lines:
            if line.product_kind is ProductKind.SERVICE:
                line.total_cost = round_money(line.quantity * line.product.cost)
            else:
                level = levels[document.warehouse_id, line.product_id]
                line.total_cost = level.issue_stock(line.quantity)

    def build_entries(self, document: Document) -> list[PendingEntry]:
        stock_cost = sum_stock_cost(document)
        lines = [
            *build_cash_lines(self.list_cash_changes(document)),
            debit_account(AccountKey.RECEIVABLE, document.unpaid_amount),
            debit_account(AccountKey.SALES_DISCOUNTS, document.discount),
            debit_account(AccountKey.COGS, stock_cost),
            credit_account(AccountKey.SALES_REVENUE, document.subtotal),
            credit_account(AccountKey.TAX_PAYABLE, document.tax),
            credit_account(AccountKey.INVENTORY, stock_cost),
        ]
        return [build_entry(document, EntrySource.SALE, lines)]


class SaleReturnRules(ReturnRules):
    code = "R"
    tender_sign = -1

    def move_stock(self, document: Document, levels: LockedLevels) -> None:
        for line in document.stock_lines:
            level = levels[document.warehouse_id, line.product_id]
            level.apply_movements(MovementKind.RETURN, [(line.quantity, line.total_cost)])

    def build_entries(self, document: Document) -> list[PendingEntry]:
        stock_cost = sum_stock_cost(document)
        lines = [
            debit_account(AccountKey.SALES_RETURNS, document.net_amount),
            debit_account(AccountKey.TAX_PAYABLE, document.tax),
            debit_account(AccountKey.INVENTORY, stock_cost),
            *build_cash_lines(self.list_cash_changes(document)),
            credit_account(AccountKey.RECEIVABLE, document.unpaid_amount),
            credit_account(AccountKey.COGS, stock_cost),
        ]
        return [build_entry(document, EntrySource.SALE_RETURN, lines)]
