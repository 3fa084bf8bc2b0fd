from datetime import date, timedelta

import pytest

from app.core.site_time import get_day_bounds, get_site_date


@pytest.mark.parametrize(
    ("time_zone", "site_date", "expected_hours"),
    [
        ("Australia/Brisbane", date(2026, 3, 19), 24),
        ("Europe/Berlin", date(2026, 3, 29), 23),
        ("Europe/Berlin", date(2026, 10, 25), 25),
        ("America/Santiago", date(2026, 9, 6), 23),
    ],
)
def test_day_bounds_cover_exactly_the_local_day(time_zone, site_date, expected_hours):
    start, end = get_day_bounds(site_date, time_zone)

    assert end - start == timedelta(hours=expected_hours)
    assert get_site_date(start, time_zone) == site_date
    assert get_site_date(start - timedelta(seconds=1), time_zone) < site_date
