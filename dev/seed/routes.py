"""The routes that the demo's agents drive between their customers."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random

from sqlalchemy import insert
from sqlalchemy.orm import Session

from tillstead.staff.models import AttendanceRecord, LocationPing

# A street corner, in blocks east and north of the origin.
Corner = tuple[int, int]

ORIGIN_LATITUDE, ORIGIN_LONGITUDE = 51.454, -2.595
# About 200 m each, so a phone sends one ping per corner.
BLOCK_LATITUDE, BLOCK_LONGITUDE = 0.002, 0.003
# The first stop is the agent's POS.
STOPS_BY_LOGIN: dict[str, list[Corner]] = {
    "agent": [(0, 0), (-3, 2), (-1, 5), (3, 7), (5, 3), (2, 1)],
    "amara": [(6, -2), (9, 1), (11, -3), (8, -6), (3, -5), (4, -3)],
}
BLOCK_DURATION = timedelta(seconds=80)
PING_INTERVAL = timedelta(minutes=5)


def get_coordinates(corner: Corner) -> dict[str, float]:
    return {
        "latitude": ORIGIN_LATITUDE + corner[1] * BLOCK_LATITUDE,
        "longitude": ORIGIN_LONGITUDE + corner[0] * BLOCK_LONGITUDE,
    }


def get_next_corner(corner: Corner, stop: Corner) -> Corner:
    east, north = corner
    if east != stop[0]:
        return east + (1 if stop[0] > east else -1), north
    return east, north + (1 if stop[1] > north else -1)


def generate_steps(random: Random, stops: list[Corner]) -> Iterator[tuple[timedelta, Corner]]:
    """Yield the time since the previous ping and the position, in endless rounds of `stops`."""
    corner = stops[0]
    while True:
        for stop in stops:
            while corner != stop:
                corner = get_next_corner(corner, stop)
                yield BLOCK_DURATION, corner
            yield from [(PING_INTERVAL, corner)] * random.randint(4, 9)


def insert_route(
    session: Session,
    random: Random,
    record: AttendanceRecord,
    stops: list[Corner],
    end_time: datetime,
    gap_duration: timedelta,
) -> None:
    """Insert the pings of `record`, except for `gap_duration` in the middle of the shift."""
    gap_start = record.clock_in + (end_time - record.clock_in) / 2
    rows, recorded_at = [], record.clock_in
    for elapsed, corner in generate_steps(random, stops):
        recorded_at += elapsed
        if recorded_at > end_time:
            break
        if not gap_start < recorded_at < gap_start + gap_duration:
            accuracy = random.randint(5, 20)
            rows.append(
                {"recorded_at": recorded_at, "accuracy": accuracy} | get_coordinates(corner)
            )
    statement = insert(LocationPing).values(
        business_id=record.business_id,
        member_id=record.member_id,
        pos_id=record.pos_id,
        attendance_record_id=record.id,
    )
    if rows:
        session.execute(statement, rows)
