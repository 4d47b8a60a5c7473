import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.audit.models import NOT_AUDITED
from tillstead.balances.models import TenderMethod
from tillstead.core.models import BusinessRow, MoneyColumn, Record, SequenceKey

# A record that stays open for longer is closed at this duration.
MAX_OPEN_DURATION = dt.timedelta(hours=16)
# A device's time may differ from the server's by this much before it counts as ahead or late.
MAX_CLOCK_SKEW = dt.timedelta(minutes=5)


class AttendanceFlag(StrEnum):
    NO_LOCATION = "no_location"
    AUTO_CLOSED = "auto_closed"
    SYNCED_LATE = "synced_late"


class AttendanceRecord(Record):
    """One shift. `id` is the client id of its clock-in. It is open while `clock_out` is NULL."""

    __tablename__ = "attendance_records"
    __table_args__ = (
        CheckConstraint("clock_out >= clock_in", "time_order"),
        Index(None, "member_id", unique=True, postgresql_where=text("clock_out IS NULL")),
        Index(None, "member_id", "clock_in"),
        Index(None, "business_id", "date", "clock_in"),
        Index(
            "ix_attendance_records_flagged",
            *("business_id", "date", "clock_in"),
            postgresql_where=text("cardinality(flags) > 0"),
        ),
        UniqueConstraint("member_id", "clock_out_id"),
    )

    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The local date of `clock_in`, on which the hours count.
    date: Mapped[dt.date]
    clock_in: Mapped[dt.datetime]
    clock_out: Mapped[dt.datetime | None]
    hours: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    # `AttendanceFlag` values.
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    latitude: Mapped[float | None] = mapped_column(info=NOT_AUDITED)
    longitude: Mapped[float | None] = mapped_column(info=NOT_AUDITED)
    # The client id of the member's own clock-out. NULL until that event arrives.
    clock_out_id: Mapped[UUID | None] = mapped_column(info=NOT_AUDITED)
    # Fixed when the record first closes, so that a correction ignores later pay terms.
    hourly_rate: Mapped[MoneyColumn | None]
    correction_reason: Mapped[str | None]

    @property
    def auto_close_time(self) -> dt.datetime:
        return self.clock_in + MAX_OPEN_DURATION

    @property
    def end_time(self) -> dt.datetime:
        return self.clock_out or self.auto_close_time

    def add_flag(self, flag: AttendanceFlag) -> None:
        self.flags = sorted({*self.flags, flag.value})
        # A review of the open record covered its clock-in only, so it needs another.
        self.correction_reason = None

    def remove_flag(self, flag: AttendanceFlag) -> None:
        self.flags = [other for other in self.flags if other != flag]


class LocationPing(BusinessRow):
    __tablename__ = "location_pings"
    __table_args__ = (Index(None, "attendance_record_id", "recorded_at"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    recorded_at: Mapped[dt.datetime] = mapped_column(primary_key=True, index=True)
    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"))
    attendance_record_id: Mapped[UUID] = mapped_column(ForeignKey("attendance_records.id"))
    latitude: Mapped[float]
    longitude: Mapped[float]
    # The radius of uncertainty, in meters.
    accuracy: Mapped[float | None]


class SalaryPeriod(BusinessRow):
    """The days, both ends inclusive, on which a member earns one monthly rate."""

    __tablename__ = "salary_periods"

    id: Mapped[SequenceKey]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    monthly_rate: Mapped[MoneyColumn]
    # The member's `pay_start_date` when the period was created. Another value means new terms.
    pay_start_date: Mapped[dt.date]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date | None]


class CompensationType(StrEnum):
    EARNED = "earned"
    COMMISSION = "commission"
    PAID = "paid"
    ADVANCE = "advance"


PAYOUT_TYPES = (CompensationType.PAID, CompensationType.ADVANCE)


class CompensationEntry(Record):
    """An immutable change to what a member is owed. A correction has a negative `amount`."""

    __tablename__ = "compensation_entries"
    __table_args__ = (
        Index(None, "member_id", "date"),
        Index(None, "business_id", "date"),
        Index(
            "ix_compensation_entries_paid",
            "member_id",
            "date",
            postgresql_where=text("type = 'paid'"),
        ),
        UniqueConstraint("member_id", "salary_end_date"),
    )

    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    type: Mapped[CompensationType]
    amount: Mapped[MoneyColumn]
    date: Mapped[dt.date]
    # Set for a payout only.
    method: Mapped[TenderMethod | None]
    note: Mapped[str | None]
    source_document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"), index=True)
    attendance_record_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attendance_records.id"), index=True
    )
    # Set for a salary only: the last day that it covers.
    salary_end_date: Mapped[dt.date | None]
    reversed_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("compensation_entries.id"), unique=True
    )
    # NULL for an automatic entry: wages, salary or a document's commission.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
