import datetime as dt
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.balances.models import CashMovement, TenderMethod
from tillstead.core.money import ZERO, sum_amounts
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.models import Document
from tillstead.reports.pos.schemas import CashSummary


def summarize_cash(
    session: Session, principal: Principal, pos_id: UUID, date: dt.date
) -> CashSummary:
    amount = func.sum(CashMovement.amount)
    query = select(amount.label("amount")).where(
        build_scope_filter(principal, CashMovement, pos_id),
        CashMovement.method == TenderMethod.CASH,
    )
    opening = session.scalar(query.where(CashMovement.date < date)) or ZERO
    changes = session.execute(
        query.add_columns(Document.type.label("document_type"))
        .outerjoin_from(CashMovement, Document)
        .where(CashMovement.date == date)
        .group_by(Document.type)
        .having(amount != 0)
        .order_by(amount.desc())
    ).all()
    closing = opening + sum_amounts(change.amount for change in changes)
    return CashSummary(opening=opening, changes=changes, closing=closing)
