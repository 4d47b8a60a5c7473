from decimal import Decimal

from sqlalchemy.orm import Session

from tillstead.core.money import sum_amounts
from tillstead.core.totals import increment_totals
from tillstead.documents.enums import DocumentType
from tillstead.documents.models import Document, SalesTotal
from tillstead.documents.movements import sum_revaluations
from tillstead.inventory.movements import LockedLevels


def calculate_sales_amounts(document: Document) -> dict[str, Decimal | int]:
    quantity = sum_amounts(line.quantity for line in document.lines)
    if document.type is DocumentType.SALE:
        return {
            "sale_count": 1,
            "gross_revenue": document.subtotal,
            "discounts": document.discount,
            "cogs": document.total_cost,
            "quantity": quantity,
        }
    if document.type is DocumentType.SALE_RETURN:
        return {"returns": document.net_amount, "cogs": -document.total_cost, "quantity": -quantity}
    return {}


def update_sales_totals(
    session: Session, document: Document, levels: LockedLevels, *, is_reversal: bool
) -> None:
    key = {"business_id": document.business_id, "date": document.date}
    increments = [
        {**key, "pos_id": pos_id, "cogs": -value}
        for pos_id, value in sum_revaluations(levels).items()
    ]
    sign = -1 if is_reversal else 1
    amounts = {name: sign * amount for name, amount in calculate_sales_amounts(document).items()}
    if amounts:
        increments.append({**key, "pos_id": document.pos_id, **amounts})
    increment_totals(session, SalesTotal, increments)
