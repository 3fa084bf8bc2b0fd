from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

# A clock change can lengthen a day by up to two hours.
MAX_DAY_DURATION = timedelta(hours=26)


def get_site_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(site_date: date, time_zone: str) -> datetime:
    """Return the first instant of `site_date` in UTC, also where a clock change skips 00:00."""
    return datetime.combine(site_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_bounds(site_date: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval [start, end) of `site_date`."""
    next_date = site_date + timedelta(days=1)
    return get_day_start(site_date, time_zone), get_day_start(next_date, time_zone)
