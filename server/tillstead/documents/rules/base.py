from collections.abc import Sequence
from decimal import Decimal
from typing import ClassVar
from uuid import UUID

from tillstead.accounting.entries import PendingEntry, PendingLine, credit_account, debit_account
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.balances.movements import CashChange, get_cash_account_key
from tillstead.contacts.models import ContactType
from tillstead.core.money import ZERO
from tillstead.documents.enums import Reason
from tillstead.documents.models import Document
from tillstead.inventory.movements import LockedLevels


class DocumentRules:
    """What one document type accepts and does. No method touches the database."""

    # The type's part of a document number.
    code: ClassVar[str]
    # Request fields, besides type, pos_id, date and note. A draft may lack the required ones.
    required_fields: ClassVar[tuple[str, ...]]
    optional_fields: ClassVar[tuple[str, ...]] = ()
    # Line fields, besides quantity.
    required_line_fields: ClassVar[tuple[str, ...]] = ("product_id",)
    optional_line_fields: ClassVar[tuple[str, ...]] = ()
    reasons: ClassVar[tuple[Reason, ...]] = ()
    # None accepts customers and suppliers.
    contact_type: ClassVar[ContactType | None] = None
    allows_services: ClassVar[bool] = False

    def validate_posting(self, document: Document) -> None:
        """Raise if the type's own rules refuse to post `document`."""

    def move_stock(self, document: Document, levels: LockedLevels) -> None:
        """Apply the lines to the in-memory `levels`, and set each line's `total_cost`."""

    def list_cash_changes(self, document: Document) -> list[CashChange]:
        return []

    def calculate_balance_change(self, document: Document) -> Decimal:
        return ZERO

    def build_entries(self, document: Document) -> list[PendingEntry]:
        return []


def list_tender_changes(document: Document, sign: int) -> list[CashChange]:
    """Return the tenders as money in (`sign` 1) or money out (`sign` -1)."""
    return [
        CashChange(document.pos_id, tender.method, sign * tender.amount)
        for tender in document.tenders
    ]


def build_cash_lines(changes: Sequence[CashChange]) -> list[PendingLine]:
    return [debit_account(get_cash_account_key(change.method), change.amount) for change in changes]


def build_entry(
    document: Document,
    source: EntrySource,
    lines: Sequence[PendingLine],
    pos_id: UUID | None = None,
) -> PendingEntry:
    return PendingEntry(
        pos_id=pos_id or document.pos_id,
        date=document.date,
        source=source,
        memo=document.number or "",
        source_document_id=document.id,
        lines=lines,
    )


def build_transfer_entries(
    document: Document,
    source: EntrySource,
    source_lines: Sequence[PendingLine],
    destination_lines: Sequence[PendingLine],
) -> list[PendingEntry]:
    """Return one entry within a POS, or one for each POS through the clearing account."""
    if document.destination_pos_id in (None, document.pos_id):
        return [build_entry(document, source, [*destination_lines, *source_lines])]
    clearing_debit = debit_account(AccountKey.CLEARING, document.total)
    clearing_credit = credit_account(AccountKey.CLEARING, document.total)
    return [
        build_entry(document, source, [clearing_debit, *source_lines]),
        build_entry(
            document, source, [*destination_lines, clearing_credit], document.destination_pos_id
        ),
    ]
