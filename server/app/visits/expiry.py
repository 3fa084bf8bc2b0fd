"""The instant at which an open visit expires."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

EXPIRY_TIME = time(23, 59)


def compute_expiry(check_in_at: datetime, time_zone: str) -> datetime:
    """Return the first 23:59 in `time_zone` after `check_in_at`."""
    zone = ZoneInfo(time_zone)
    check_in_date = check_in_at.astimezone(zone).date()
    # Zones that end daylight saving at midnight repeat 23:59, hence both values of `fold`.
    local_times = (
        datetime.combine(check_in_date + timedelta(days=day_offset), EXPIRY_TIME, zone).replace(
            fold=fold
        )
        for day_offset in (0, 1)
        for fold in (0, 1)
    )
    instants = (local_time.astimezone(UTC) for local_time in local_times)
    return next(instant for instant in instants if instant > check_in_at)
