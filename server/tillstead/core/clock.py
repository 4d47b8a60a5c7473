from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_today(time_zone: str) -> date:
    return get_local_date(get_now(), time_zone)


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(time_zone))
