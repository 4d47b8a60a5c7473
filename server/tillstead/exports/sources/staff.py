from pydantic.alias_generators import to_camel

from tillstead.core.principal import Principal
from tillstead.documents.models import Document
from tillstead.exports.schemas import ExportQuery
from tillstead.exports.source import (
    ExportColumn,
    ExportSource,
    define_code,
    define_lookup,
    define_money,
)
from tillstead.members.models import Member
from tillstead.pos.models import Pos
from tillstead.reports.table import ValueType
from tillstead.staff.access import build_staff_filter
from tillstead.staff.models import AttendanceFlag, AttendanceRecord, CompensationEntry

FLAG_COLUMNS = {
    to_camel(flag): ExportColumn(AttendanceRecord.flags.contains([flag]), ValueType.BOOLEAN)
    for flag in AttendanceFlag
}


def build_attendance_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    return ExportSource(
        table=AttendanceRecord,
        conditions=[
            build_staff_filter(principal, AttendanceRecord, filters.pos_id),
            AttendanceRecord.date.between(filters.start_date, filters.end_date),
        ],
        sort_keys=(AttendanceRecord.date, AttendanceRecord.clock_in, AttendanceRecord.id),
        columns={
            "date": ExportColumn(AttendanceRecord.date, ValueType.DATE),
            "member": define_lookup(Member.display_name, AttendanceRecord.member_id),
            "clockIn": ExportColumn(AttendanceRecord.clock_in, ValueType.DATETIME),
            "clockOut": ExportColumn(AttendanceRecord.clock_out, ValueType.DATETIME),
            "hours": ExportColumn(AttendanceRecord.hours, ValueType.HOURS),
            "pos": define_lookup(Pos.name, AttendanceRecord.pos_id),
            **FLAG_COLUMNS,
            "correctionReason": ExportColumn(AttendanceRecord.correction_reason),
        },
    )


def build_compensation_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    return ExportSource(
        table=CompensationEntry,
        conditions=[
            build_staff_filter(principal, CompensationEntry, filters.pos_id),
            CompensationEntry.date.between(filters.start_date, filters.end_date),
        ],
        sort_keys=(CompensationEntry.date, CompensationEntry.created_at, CompensationEntry.id),
        columns={
            "date": ExportColumn(CompensationEntry.date, ValueType.DATE),
            "member": define_lookup(Member.display_name, CompensationEntry.member_id),
            "type": define_code(CompensationEntry.type),
            "amount": define_money(CompensationEntry.amount),
            "method": define_code(CompensationEntry.method),
            "documentNumber": define_lookup(Document.number, CompensationEntry.source_document_id),
            "pos": define_lookup(Pos.name, CompensationEntry.pos_id),
            "note": ExportColumn(CompensationEntry.note),
        },
    )
