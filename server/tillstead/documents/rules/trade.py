from decimal import Decimal
from typing import ClassVar

from tillstead.balances.movements import CashChange
from tillstead.core.errors import InvalidRequestError
from tillstead.documents.models import Document
from tillstead.documents.rules.base import DocumentRules, list_tender_changes


class TradeRules(DocumentRules):
    """Sales, purchases and their returns: tenders pay the total, and the contact owes the rest."""

    # 1 when the tenders are money in, -1 when they are money out.
    tender_sign: ClassVar[int]
    allows_services = True

    def validate_posting(self, document: Document) -> None:
        amounts = f"tender total {document.tender_total}, total {document.total}"
        if document.unpaid_amount < 0:
            message = f"tenders exceed the total: {amounts}"
            raise InvalidRequestError("tenders_exceed_total", message, field="tenders")
        if document.unpaid_amount and document.contact_id is None:
            message = f"a document without contactId must be paid in full: {amounts}"
            raise InvalidRequestError("payment_incomplete", message, field="tenders")

    def list_cash_changes(self, document: Document) -> list[CashChange]:
        return list_tender_changes(document, self.tender_sign)

    def calculate_balance_change(self, document: Document) -> Decimal:
        return document.unpaid_amount


class ReturnRules(TradeRules):
    required_fields = ("original_document_id", "lines")
    optional_fields = ("warehouse_id", "contact_id", "agent_id", "tenders")
    required_line_fields = ("original_line_id",)

    def calculate_balance_change(self, document: Document) -> Decimal:
        return -document.unpaid_amount
