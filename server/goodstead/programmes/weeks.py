"""Dates in a member's time zone. A week starts on Monday."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEK = timedelta(weeks=1)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_week_start(instant: datetime, time_zone: str) -> date:
    local_date = get_local_date(instant, time_zone)
    return local_date - timedelta(days=local_date.weekday())


def get_local_midnight(local_date: date, time_zone: str) -> datetime:
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone))
