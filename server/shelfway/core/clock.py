from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

MAX_CLOCK_SKEW = timedelta(hours=1)
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_interval_start(interval: timedelta) -> datetime:
    """Round the current time down to a multiple of `interval`, on which all processes agree."""
    now = get_current_time()
    return now - (now - UNIX_EPOCH) % interval


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(local_date: date, time_zone: str) -> datetime:
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone))


def get_day_end(local_date: date, time_zone: str) -> datetime:
    return get_day_start(local_date + timedelta(days=1), time_zone)


def resolve_device_time(instant: datetime | None) -> datetime:
    """Return a phone's timestamp, or the current time if it is missing or implausibly late."""
    now = get_current_time()
    return instant if instant and instant <= now + MAX_CLOCK_SKEW else now
