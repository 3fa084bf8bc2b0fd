from datetime import UTC, datetime, timedelta
from typing import NamedTuple

# A Monday, 09:00 in the default site's time zone.
START_TIME = datetime(2026, 3, 2, 9, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class RecordedEvent(NamedTuple):
    name: str
    payload: dict
    rooms: list[str]
