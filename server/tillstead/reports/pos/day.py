"""One day's sales of a POS, as a cashier closes it."""

import datetime as dt
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, SQLColumnExpression, and_, case, func, select, true
from sqlalchemy.orm import Session

from tillstead.core.pagination import AnyRow, AnySelect
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.enums import DocumentStatus, DocumentType
from tillstead.documents.models import Document, Tender
from tillstead.members.models import Member
from tillstead.reports.pos.cash import summarize_cash
from tillstead.reports.pos.schemas import PosDayResponse, PosTenderTotal

IS_SALE = Document.type == DocumentType.SALE
IS_RETURN = Document.type == DocumentType.SALE_RETURN
SIGN = case((IS_SALE, 1), else_=-1)


def build_day_filter(
    principal: Principal, date: dt.date, pos_id: UUID | None = None
) -> ColumnElement[bool]:
    return and_(
        build_scope_filter(principal, Document, pos_id),
        Document.date == date,
        Document.status == DocumentStatus.POSTED,
        IS_SALE | IS_RETURN,
    )


def build_sum(
    name: str, amount: SQLColumnExpression[Any], *conditions: ColumnElement[bool]
) -> Label[Any]:
    return func.coalesce(func.sum(amount).filter(true(), *conditions), 0).label(name)


def select_sales_amount(amount: SQLColumnExpression[Any]) -> AnySelect:
    document_count = func.count(Document.id.distinct())
    return select(
        build_sum("amount", SIGN * amount),
        document_count.filter(IS_SALE).label("sale_count"),
        document_count.filter(IS_RETURN).label("return_count"),
    ).select_from(Document)


def sum_tenders(
    session: Session, day_filter: ColumnElement[bool], *group_keys: SQLColumnExpression[Any]
) -> Sequence[AnyRow]:
    query = select_sales_amount(Tender.amount).add_columns(*group_keys)
    query = query.outerjoin(Tender).join(Member, Member.id == Document.posted_by)
    return session.execute(
        query.where(day_filter).group_by(*group_keys).order_by(*group_keys)
    ).all()


def sum_unpaid_amounts(session: Session, day_filter: ColumnElement[bool]) -> AnyRow:
    tender_total = select(build_sum("tender_total", Tender.amount)).where(
        Tender.document_id == Document.id
    )
    unpaid_amount = Document.total - tender_total.scalar_subquery()
    query = select_sales_amount(unpaid_amount).where(day_filter, unpaid_amount > 0)
    return session.execute(query).one()


def sum_day_totals(session: Session, day_filter: ColumnElement[bool]) -> AnyRow:
    query = select(
        build_sum("gross_revenue", Document.subtotal, IS_SALE),
        build_sum("discounts", Document.discount, IS_SALE),
        build_sum("returns", Document.subtotal - Document.discount, IS_RETURN),
        build_sum("tax", SIGN * Document.tax),
        build_sum("total", SIGN * Document.total),
    )
    return session.execute(query.where(day_filter)).one()


def list_pos_tender_totals(
    session: Session, principal: Principal, date: dt.date
) -> list[PosTenderTotal]:
    rows = sum_tenders(session, build_day_filter(principal, date), Document.pos_id)
    return [PosTenderTotal.model_validate(row) for row in rows]


def summarize_pos_day(
    session: Session, principal: Principal, pos_id: UUID, date: dt.date
) -> PosDayResponse:
    day_filter = build_day_filter(principal, date, pos_id)
    hour = func.extract("hour", func.timezone(principal.time_zone, Document.posted_at))
    member_keys = (Member.display_name, Member.id.label("member_id"))
    return PosDayResponse(
        date=date,
        tendered=sum_tenders(session, day_filter)[0],
        unpaid=sum_unpaid_amounts(session, day_filter),
        hours=sum_tenders(session, day_filter, hour.label("hour")),
        methods=sum_tenders(session, day_filter & Tender.id.is_not(None), Tender.method),
        members=sum_tenders(session, day_filter, *member_keys),
        totals=sum_day_totals(session, day_filter),
        cash=summarize_cash(session, principal, pos_id, date),
    )
