import datetime as dt
from dataclasses import dataclass, replace
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlalchemy.orm import Session

from tillstead.core.clock import get_today
from tillstead.core.database import apply_report_settings
from tillstead.core.models import BusinessRow
from tillstead.core.periods import ONE_DAY, Period
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.core.totals import PeriodTotal, build_period_filter
from tillstead.dashboards.buckets import choose_interval, list_bucket_starts
from tillstead.dashboards.schemas import Interval
from tillstead.reports.filters import RangeQuery


@dataclass(frozen=True)
class ReportContext:
    """Who asks, and for which POS and dates. Every query takes its scope filter from here."""

    session: Session
    principal: Principal
    pos_id: UUID | None
    start_date: dt.date
    end_date: dt.date
    interval: Interval
    bucket_starts: list[dt.date]

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def today(self) -> dt.date:
        return get_today(self.principal.time_zone)

    @property
    def balance_date(self) -> dt.date:
        """The day from which ages count. A range that ends after today makes nothing older."""
        return min(self.end_date, self.today)

    @property
    def is_whole_business(self) -> bool:
        return self.principal.is_admin and self.pos_id is None

    @property
    def has_several_pos_units(self) -> bool:
        return self.pos_id is None and len(self.principal.pos_ids) > 1

    @property
    def previous(self) -> Self:
        """The period of equal length just before, in buckets of the same lengths."""
        offset = dt.timedelta(days=self.day_count)
        return replace(
            self,
            start_date=self.start_date - offset,
            end_date=self.end_date - offset,
            bucket_starts=[start - offset for start in self.bucket_starts],
        )

    def replace_range(self, end_date: dt.date, day_count: int) -> Self:
        """Return the context of the `day_count` days up to `end_date`, as a single bucket."""
        start_date = end_date - dt.timedelta(days=day_count - 1)
        return replace(
            self,
            start_date=start_date,
            end_date=end_date,
            interval=Interval.DAY,
            bucket_starts=[start_date],
        )

    def match_scope(self, model: type[BusinessRow]) -> ColumnElement[bool]:
        return build_scope_filter(self.principal, model, self.pos_id)

    def match_dates(self, date_column: SQLColumnExpression[dt.date]) -> ColumnElement[bool]:
        return date_column.between(self.start_date, self.end_date)

    def match_totals(self, model: type[PeriodTotal]) -> ColumnElement[bool]:
        return self.match_scope(model) & build_period_filter(model, self.start_date, self.end_date)

    def match_bucket_totals(self, model: type[PeriodTotal]) -> ColumnElement[bool]:
        """Like `match_totals`, but with day rows only if a bucket starts within a month."""
        if all(start.day == 1 for start in self.bucket_starts[1:]):
            return self.match_totals(model)
        return self.match_scope(model) & (model.period == Period.DAY) & self.match_dates(model.date)

    def match_cumulative_totals(self, model: type[PeriodTotal]) -> ColumnElement[bool]:
        return self.match_scope(model) & build_period_filter(model, None, self.end_date)

    def match_later_totals(self, model: type[PeriodTotal]) -> ColumnElement[bool]:
        return self.match_scope(model) & build_period_filter(model, self.end_date + ONE_DAY, None)


def create_context(session: Session, principal: Principal, filters: RangeQuery) -> ReportContext:
    apply_report_settings(session)
    start_date, end_date = filters.start_date, filters.end_date
    interval = choose_interval(start_date, end_date)
    starts = list_bucket_starts(start_date, end_date, interval)
    return ReportContext(session, principal, filters.pos_id, start_date, end_date, interval, starts)
