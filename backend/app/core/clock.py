"""The injectable clock, and calendar boundaries in Kuwait time."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

KUWAIT_TIME_ZONE = ZoneInfo("Asia/Kuwait")

Clock = Callable[[], datetime]


@dataclass(frozen=True)
class TimeRange:
    """A half-open interval: start <= time < end."""

    start: datetime
    end: datetime


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_kuwait_date(timestamp: datetime) -> date:
    return timestamp.astimezone(KUWAIT_TIME_ZONE).date()


def get_day_range(day: date) -> TimeRange:
    start = datetime.combine(day, time.min, KUWAIT_TIME_ZONE)
    return TimeRange(start, start + timedelta(days=1))


def get_month_range(day: date) -> TimeRange:
    """Return the range of the month that contains `day`."""
    start = datetime(day.year, day.month, 1, tzinfo=KUWAIT_TIME_ZONE)
    return TimeRange(start, (start + timedelta(days=31)).replace(day=1))
