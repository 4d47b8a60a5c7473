"""Documents without lines, which move only money or a contact's balance."""

from decimal import Decimal

from tillstead.accounting.entries import PendingEntry, credit_account, debit_account
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.balances.models import TenderMethod
from tillstead.balances.movements import CashChange, get_cash_account_key
from tillstead.contacts.models import ContactType
from tillstead.core.errors import InvalidRequestError, MissingFieldError
from tillstead.documents.enums import Direction, Reason
from tillstead.documents.models import Document
from tillstead.documents.rules.base import (
    DocumentRules,
    build_cash_lines,
    build_entry,
    build_transfer_entries,
    list_tender_changes,
)

OFFSET_ACCOUNT_KEYS: dict[Reason | None, AccountKey] = {
    Reason.OPENING: AccountKey.OPENING_EQUITY,
    Reason.OWNER: AccountKey.OWNER_CAPITAL,
    Reason.WRITE_OFF: AccountKey.WRITE_OFFS,
}


def get_direction_sign(document: Document) -> int:
    return 1 if document.direction is Direction.IN else -1


def has_customer(document: Document) -> bool:
    return document.contact is not None and document.contact.type is ContactType.CUSTOMER


def get_control_account_key(document: Document) -> AccountKey:
    return AccountKey.RECEIVABLE if has_customer(document) else AccountKey.PAYABLE


class PaymentRules(DocumentRules):
    code = "PM"
    required_fields = ("contact_id", "direction", "tenders")
    optional_fields = ("agent_id",)

    def list_cash_changes(self, document: Document) -> list[CashChange]:
        return list_tender_changes(document, get_direction_sign(document))

    def calculate_balance_change(self, document: Document) -> Decimal:
        received_amount = get_direction_sign(document) * document.total
        return -received_amount if has_customer(document) else received_amount

    def build_entries(self, document: Document) -> list[PendingEntry]:
        received_amount = get_direction_sign(document) * document.total
        lines = [
            *build_cash_lines(self.list_cash_changes(document)),
            credit_account(get_control_account_key(document), received_amount),
        ]
        source = (
            EntrySource.CUSTOMER_PAYMENT if has_customer(document) else EntrySource.SUPPLIER_PAYMENT
        )
        return [build_entry(document, source, lines)]


class BalanceAdjustmentRules(DocumentRules):
    code = "BA"
    required_fields = ("contact_id", "reason", "amount")
    reasons = (Reason.OPENING, Reason.WRITE_OFF)

    def calculate_balance_change(self, document: Document) -> Decimal:
        return document.total

    def build_entries(self, document: Document) -> list[PendingEntry]:
        amount = document.total if has_customer(document) else -document.total
        lines = [
            debit_account(get_control_account_key(document), amount),
            credit_account(OFFSET_ACCOUNT_KEYS[document.reason], amount),
        ]
        return [build_entry(document, EntrySource.BALANCE_ADJUSTMENT, lines)]


class CashAdjustmentRules(DocumentRules):
    code = "CA"
    required_fields = ("reason", "direction", "tenders")
    optional_fields = ("account_id", "destination_method", "destination_pos_id")
    reasons = (Reason.OPENING, Reason.EXPENSE, Reason.OWNER, Reason.TRANSFER)

    def validate_posting(self, document: Document) -> None:
        if document.reason is Reason.EXPENSE and document.account_id is None:
            raise MissingFieldError("accountId")
        if document.reason is not Reason.TRANSFER:
            return
        if document.direction is not Direction.OUT:
            message = "reason=transfer requires direction=out"
            raise InvalidRequestError("field_not_applicable", message, field="direction")
        for tender, change in zip(
            document.tenders, list_destination_changes(document), strict=True
        ):
            source = (document.pos_id, get_cash_account_key(tender.method))
            if source == (change.pos_id, get_cash_account_key(change.method)):
                message = f"the destination of the {tender.method} tender equals its source"
                raise InvalidRequestError("same_destination", message, field="destinationMethod")

    def list_cash_changes(self, document: Document) -> list[CashChange]:
        source_changes = list_tender_changes(document, get_direction_sign(document))
        return [*source_changes, *list_destination_changes(document)]

    def build_entries(self, document: Document) -> list[PendingEntry]:
        sign = get_direction_sign(document)
        cash_lines = build_cash_lines(list_tender_changes(document, sign))
        is_opening = document.reason is Reason.OPENING
        source = EntrySource.OPENING_CASH if is_opening else EntrySource.CASH_ADJUSTMENT
        if document.reason is Reason.TRANSFER:
            destination_lines = build_cash_lines(list_destination_changes(document))
            return build_transfer_entries(document, source, cash_lines, destination_lines)
        offset_account = document.account_id or OFFSET_ACCOUNT_KEYS[document.reason]
        offset_line = credit_account(offset_account, sign * document.total)
        return [build_entry(document, source, [*cash_lines, offset_line])]


def list_destination_changes(document: Document) -> list[CashChange]:
    if document.reason is not Reason.TRANSFER:
        return []
    pos_id = document.destination_pos_id or document.pos_id
    return [
        CashChange(pos_id, document.destination_method or tender.method, tender.amount)
        for tender in document.tenders
    ]


def assign_default_destination_method(document: Document) -> None:
    """Within one POS, a transfer goes by default to the other of cash and bank."""
    is_within_pos = document.destination_pos_id in (None, document.pos_id)
    if is_within_pos and document.tenders and document.destination_method is None:
        is_deposit = document.tenders[0].method is TenderMethod.CASH
        document.destination_method = (
            TenderMethod.BANK_TRANSFER if is_deposit else TenderMethod.CASH
        )
