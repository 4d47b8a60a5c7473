from sqlalchemy import ColumnElement, Exists, exists, select

from tillstead.catalog.models import Product
from tillstead.core.models import BusinessRow
from tillstead.core.scope import build_scope_filter
from tillstead.dashboards.columns import label_columns
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.schemas import Setup
from tillstead.documents.enums import DocumentStatus, DocumentType
from tillstead.documents.models import Document
from tillstead.inventory.models import StockLevel
from tillstead.members.models import Member


def load_setup(context: ReportContext) -> Setup | None:
    """Return the progress of the first steps, or None once the member's scope has a posted sale."""

    def build_exists(model: type[BusinessRow], *conditions: ColumnElement[bool]) -> Exists:
        return exists().where(build_scope_filter(context.principal, model), *conditions)

    is_posted = Document.status == DocumentStatus.POSTED
    columns = label_columns(
        has_sales=build_exists(Document, is_posted, Document.type == DocumentType.SALE),
        has_documents=build_exists(Document, is_posted),
        has_products=build_exists(Product),
        has_stock=build_exists(StockLevel, StockLevel.quantity > 0),
        has_team=build_exists(Member, Member.id != context.principal.member_id),
    )
    progress = context.session.execute(select(*columns)).one()
    return None if progress.has_sales else Setup.model_validate(progress)
