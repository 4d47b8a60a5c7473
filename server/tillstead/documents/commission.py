from collections.abc import Sequence
from decimal import Decimal

from tillstead.core.money import HUNDRED, ZERO, prorate_amount, sum_amounts
from tillstead.documents.enums import DocumentType
from tillstead.documents.models import Document
from tillstead.staff.models import CompensationEntry, CompensationType


def assign_sale_commission(sale: Document) -> None:
    sale.commission_percent = sale.agent.commission_percent if sale.agent else ZERO
    net_amount = sum_amounts(line.net_amount for line in sale.lines)
    sale.commission = prorate_amount(net_amount, sale.commission_percent, HUNDRED)


def calculate_returned_commission(
    document: Document, original: Document, posted_returns: Sequence[Document]
) -> Decimal:
    """Apply the original rate to the cumulative returns, so that rounding cannot accumulate."""
    returned_amount = sum_amounts(
        line.net_amount for returned in [*posted_returns, document] for line in returned.lines
    )
    commission = prorate_amount(returned_amount, original.commission_percent, HUNDRED)
    return max(commission - sum_amounts(returned.commission for returned in posted_returns), ZERO)


def build_commission_entries(document: Document, *, is_reversal: bool) -> list[CompensationEntry]:
    """Return the document's commission entry, or nothing when it earns no commission."""
    if not document.commission:
        return []
    amount = document.commission if document.type is DocumentType.SALE else -document.commission
    entry = CompensationEntry(
        business_id=document.business_id,
        pos_id=document.pos_id,
        member_id=document.agent_id,
        type=CompensationType.COMMISSION,
        amount=-amount if is_reversal else amount,
        date=document.date,
        note=document.number,
        source_document_id=document.id,
    )
    return [entry]
