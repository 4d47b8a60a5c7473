"""Purchases before tax and less returns. They are few, so these queries read the documents."""

from sqlalchemy import case, func, select

from tillstead.contacts.models import Contact
from tillstead.core.pagination import AnySelect
from tillstead.dashboards.columns import label_sums
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import Figures, load_ranked_period_figures
from tillstead.dashboards.queries import group_by_bucket, group_by_record
from tillstead.dashboards.tables import Report
from tillstead.documents.enums import DocumentStatus, DocumentType
from tillstead.documents.models import Document
from tillstead.documents.stored_totals import PURCHASE_SIGNS

PURCHASE_COUNT = case((Document.type == DocumentType.PURCHASE, 1), else_=0)
NET_AMOUNT = case(PURCHASE_SIGNS, value=Document.type) * (Document.subtotal - Document.discount)


def select_purchase_sums(context: ReportContext) -> AnySelect:
    return select(*label_sums(purchaseTotal=NET_AMOUNT, purchaseCount=PURCHASE_COUNT)).where(
        context.match_scope(Document),
        context.match_dates(Document.date),
        Document.type.in_(PURCHASE_SIGNS),
        Document.status == DocumentStatus.POSTED,
    )


def build_supplier_report(context: ReportContext) -> Report:
    sums = select_purchase_sums(context).add_columns(
        func.max(PURCHASE_COUNT).label("supplierCount")
    )
    query = group_by_record(sums, Document.contact_id, Contact)
    return Report(query, ("name", "purchaseTotal", "purchaseCount"), "purchaseTotal")


def load_purchase_figures(context: ReportContext) -> Figures:
    sums = select_purchase_sums(context)
    periods = group_by_bucket(context, sums, Document.date, Document.posted_at)
    return load_ranked_period_figures(context, build_supplier_report, periods)
