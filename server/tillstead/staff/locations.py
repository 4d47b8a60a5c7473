"""Location pings. Coordinates must never enter the audit log, an error message or a log line."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from tillstead.core.clock import get_now
from tillstead.core.date_ranges import build_instant_filter
from tillstead.core.pagination import AnyRow, Page, fetch_page, fetch_record_page
from tillstead.core.principal import Principal
from tillstead.members.models import Member
from tillstead.members.visibility import get_member
from tillstead.staff.access import build_staff_filter, lock_member
from tillstead.staff.events import publish_staff_event
from tillstead.staff.location_retention import RETENTION_PERIOD
from tillstead.staff.models import MAX_CLOCK_SKEW, MAX_OPEN_DURATION, AttendanceRecord, LocationPing
from tillstead.staff.schemas import (
    LatestLocationQuery,
    LatestLocationResponse,
    PingCreate,
    PingQuery,
    PingResponse,
)


def match_pings_to_records(
    session: Session, member_id: UUID, pings: Sequence[PingCreate]
) -> list[tuple[PingCreate, AttendanceRecord]]:
    """Pair each ping with the record that contains its time, and omit the other pings."""
    now = get_now()
    earliest_time, latest_time = now - RETENTION_PERIOD, now + MAX_CLOCK_SKEW
    current_pings = [ping for ping in pings if earliest_time <= ping.recorded_at <= latest_time]
    first_time = min((ping.recorded_at for ping in current_pings), default=now)
    records = session.scalars(
        select(AttendanceRecord).where(
            AttendanceRecord.member_id == member_id,
            or_(AttendanceRecord.clock_out.is_(None), AttendanceRecord.clock_out >= first_time),
        )
    )
    return [
        (ping, record)
        for record in records
        for ping in current_pings
        if record.clock_in <= ping.recorded_at <= record.end_time
    ]


def store_pings(session: Session, principal: Principal, pings: Sequence[PingCreate]) -> int:
    """Store the new pings that lie within a tracked member's records, and return their count."""
    _, member = lock_member(session, principal.business_id, principal.member_id)
    matches = match_pings_to_records(session, member.id, pings) if member.track_location else []
    if not matches:
        return 0
    owner = {"business_id": member.business_id, "member_id": member.id}
    rows = [
        {**owner, "pos_id": record.pos_id, "attendance_record_id": record.id, **dict(ping)}
        for ping, record in matches
    ]
    statement = insert(LocationPing).on_conflict_do_nothing()
    record_ids = session.scalars(statement.returning(LocationPing.attendance_record_id), rows).all()
    for record in {record for _, record in matches if record.id in record_ids}:
        publish_staff_event(session, "location", record)
    return len(record_ids)


def list_pings(session: Session, principal: Principal, filters: PingQuery) -> Page[PingResponse]:
    member = get_member(session, principal, filters.member_id, "memberId")
    query = select(LocationPing).where(
        build_staff_filter(principal, LocationPing),
        LocationPing.member_id == member.id,
        build_instant_filter(
            LocationPing.recorded_at, filters.date, filters.date, principal.time_zone
        ),
    )
    return fetch_record_page(session, query, filters, [LocationPing.recorded_at], PingResponse)


def get_clock_in_position(record: AttendanceRecord) -> PingResponse | None:
    if record.latitude is None or record.longitude is None:
        return None
    return PingResponse(
        recorded_at=record.clock_in, latitude=record.latitude, longitude=record.longitude
    )


def serialize_latest_location(row: AnyRow) -> LatestLocationResponse:
    record = row.AttendanceRecord
    position = PingResponse.model_validate(row.ping) if row.ping else get_clock_in_position(record)
    return LatestLocationResponse(
        member_id=record.member_id,
        display_name=row.display_name,
        pos_id=record.pos_id,
        clock_in=record.clock_in,
        position=position,
    )


def list_latest_locations(
    session: Session, principal: Principal, filters: LatestLocationQuery
) -> Page[LatestLocationResponse]:
    """List the tracked members who are clocked in, each with the last position of that shift."""
    latest_ping = (
        select(LocationPing)
        .where(LocationPing.attendance_record_id == AttendanceRecord.id)
        .order_by(LocationPing.recorded_at.desc())
        .limit(1)
        .lateral()
    )
    ping = aliased(LocationPing, latest_ping, name="ping")
    query = (
        select(AttendanceRecord, Member.display_name, ping)
        .join_from(AttendanceRecord, Member)
        .outerjoin(ping, true())
        .where(
            build_staff_filter(principal, AttendanceRecord, filters.pos_id),
            AttendanceRecord.clock_out.is_(None),
            AttendanceRecord.clock_in > get_now() - MAX_OPEN_DURATION,
            Member.track_location,
            Member.active,
        )
    )
    rows, next_cursor = fetch_page(session, query, filters, [Member.display_name, Member.id])
    return Page(items=[serialize_latest_location(row) for row in rows], next_cursor=next_cursor)
