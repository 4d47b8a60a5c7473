from dataclasses import replace

from sqlalchemy import ColumnElement, func, literal, select

from tillstead.core.pagination import AnySelect
from tillstead.dashboards.columns import label_columns
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import Figures, load_ranked_period_figures
from tillstead.dashboards.queries import group_by_bucket, group_by_record
from tillstead.dashboards.schemas import Interval
from tillstead.dashboards.tables import Report
from tillstead.members.models import Member
from tillstead.staff.access import build_staff_filter
from tillstead.staff.attendance import IS_FLAGGED
from tillstead.staff.models import AttendanceRecord


def match_attendance(context: ReportContext) -> ColumnElement[bool]:
    is_visible = build_staff_filter(context.principal, AttendanceRecord, context.pos_id)
    return (
        is_visible
        & context.match_scope(AttendanceRecord)
        & context.match_dates(AttendanceRecord.date)
    )


def select_attendance_sums(context: ReportContext) -> AnySelect:
    sums = label_columns(
        # An open record has no hours yet.
        hoursWorked=func.coalesce(func.sum(AttendanceRecord.hours), 0),
        shiftCount=func.count(),
        flaggedCount=func.count().filter(IS_FLAGGED),
    )
    return select(*sums).where(match_attendance(context))


def build_attendance_report(context: ReportContext) -> Report:
    sums = select_attendance_sums(context).add_columns(literal(1).label("clockedInCount"))
    query = group_by_record(sums, AttendanceRecord.member_id, Member)
    return Report(query, ("name", "hoursWorked", "shiftCount", "flaggedCount"), "hoursWorked")


def load_attendance_figures(context: ReportContext) -> Figures:
    if context.interval is Interval.HOUR:
        # A record's hours belong to its clock-in date, not to one hour of it.
        context = replace(context, interval=Interval.DAY, bucket_starts=[context.start_date])
    periods = group_by_bucket(context, select_attendance_sums(context), AttendanceRecord.date)
    return load_ranked_period_figures(context, build_attendance_report, periods)
