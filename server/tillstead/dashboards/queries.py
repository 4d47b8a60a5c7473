"""The two shapes of a report's query: one row per period, or one row per named record."""

from collections.abc import Sequence

from sqlalchemy import ARRAY, Date, Integer, case, cast, extract, func, literal, select

from tillstead.catalog.models import Product
from tillstead.contacts.models import Contact
from tillstead.core.pagination import AnySelect, Expression
from tillstead.dashboards.columns import label_columns
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.schemas import Interval
from tillstead.dashboards.tables import Report
from tillstead.members.models import Member
from tillstead.pos.models import Pos, Warehouse

NamedModel = type[Product | Contact | Member | Pos | Warehouse]


def group_by_record(sums: AnySelect, id_column: Expression, model: NamedModel) -> AnySelect:
    """Group `sums` by `id_column`, and add `id` and `name`. Both are NULL for a NULL id."""
    groups = sums.add_columns(id_column.label("id")).group_by(id_column).subquery()
    name = model.display_name if issubclass(model, Member) else model.name
    # Unlike a join, the subquery runs only for the rows of the page, and no wrong row estimate
    # can make the planner repeat the aggregation for each record.
    return select(groups, select(name).where(model.id == groups.c.id).label("name"))


def build_bucket_number(
    context: ReportContext, date: Expression, instant: Expression | None
) -> Expression:
    """Number the buckets from 1, as WITH ORDINALITY does."""
    if context.interval is Interval.HOUR:
        local_time = func.timezone(context.principal.time_zone, instant)
        return cast(extract("hour", local_time), Integer) + 1
    return func.width_bucket(date, literal(context.bucket_starts, ARRAY(Date)))


def group_by_bucket(
    context: ReportContext, sums: AnySelect, date: Expression, instant: Expression | None = None
) -> AnySelect:
    """Group `sums` by period, with zeros for an empty one. Hourly buckets require `instant`.

    Each row has its `date` and `endDate`, and an hourly one also its `hour`, such as "09:00".
    """
    number = build_bucket_number(context, date, instant)
    groups = sums.add_columns(number.label("bucket_number")).group_by("bucket_number").subquery()
    buckets = (
        func.unnest(literal(context.bucket_starts, ARRAY(Date)))
        .table_valued("start_date", with_ordinality="number")
        .render_derived()
    )
    next_start = func.lead(buckets.c.start_date).over(order_by=buckets.c.number)
    period: dict[str, Expression] = {"id": buckets.c.number, "date": buckets.c.start_date}
    if context.interval is Interval.HOUR:
        period["endDate"] = buckets.c.start_date
        period["hour"] = func.to_char(buckets.c.number - 1, 'FM00":00"')
    else:
        period["endDate"] = func.coalesce(next_start - 1, context.end_date)
    amounts = {
        column.name: func.coalesce(groups.c[column.name], 0) for column in sums.selected_columns
    }
    return select(*label_columns(**period, **amounts)).outerjoin_from(
        buckets, groups, groups.c.bucket_number == buckets.c.number
    )


def build_period_report(
    context: ReportContext, query: AnySelect, value_keys: Sequence[str]
) -> Report:
    period_key = "hour" if context.interval is Interval.HOUR else "date"
    return Report(query, (period_key, *value_keys), period_key, is_descending=False)


def add_name_code(query: AnySelect, code: str) -> AnySelect:
    """Give the row without a record a `nameCode`, which the app translates."""
    return query.add_columns(case((query.selected_columns.id.is_(None), code)).label("nameCode"))
