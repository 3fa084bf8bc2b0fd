from datetime import datetime, timedelta

MAX_CLOCK_LEAD = timedelta(minutes=5)
MAX_AGE = timedelta(days=730)


def correct_terminal_time(instant: datetime, now: datetime) -> datetime:
    """Return `now` in place of an `instant` that can only come from a wrong device clock."""
    return instant if now - MAX_AGE <= instant <= now + MAX_CLOCK_LEAD else now
