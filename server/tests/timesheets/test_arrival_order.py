"""Random punch sequences around a clock change, compared with a plain reference calculation."""

from collections import Counter
from datetime import timedelta
from itertools import accumulate, pairwise
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.punches.helpers import build_punch, list_timesheets, parse_time, submit_punches

FIRST_TIME = parse_time("2026-03-27T12:00")
DATE_RANGE = ("2026-03-27", "2026-04-10")

gap_seconds = st.builds(
    lambda hours, seconds: hours * 3600 + seconds, st.integers(0, 18), st.integers(60, 3600)
)
steps = st.lists(st.tuples(st.sampled_from(["in", "out"]), gap_seconds), min_size=4, max_size=14)


def calculate_expected_minutes(sequence, zone, has_overnight_shifts):
    minutes_by_date = Counter()
    for (kind, at), (next_kind, next_at) in pairwise(sequence):
        date = at.astimezone(zone).date()
        is_in_time = next_at.astimezone(zone).date() == date or (
            has_overnight_shifts and next_at - at <= timedelta(hours=16)
        )
        if (kind, next_kind) == ("in", "out") and is_in_time:
            minutes_by_date[str(date)] += next_at.timestamp() // 60 - at.timestamp() // 60
    return minutes_by_date


@seed(1)
# Each example uses new employees, so the shared database does not connect examples.
@settings(
    max_examples=40,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    steps=steps, has_overnight_shifts=st.booleans(), batch_size=st.integers(1, 5), data=st.data()
)
def test_totals_do_not_depend_on_arrival_order(
    terminal_client,
    admin_client,
    factory,
    site,
    clock,
    steps,
    has_overnight_shifts,
    batch_size,
    data,
):
    clock.now = parse_time("2026-04-11T12:00")
    kinds, gaps = zip(*steps, strict=True)
    times = [FIRST_TIME + timedelta(seconds=seconds) for seconds in accumulate(gaps)]
    sequence = list(zip(kinds, times, strict=True))

    def read_days_after(arrivals):
        employee = factory.create_employee(site, has_overnight_shifts=has_overnight_shifts)
        punches = [build_punch(employee, kind, at) for kind, at in arrivals]
        for index in range(0, len(punches), batch_size):
            submit_punches(terminal_client, *punches[index : index + batch_size])
        return list_timesheets(admin_client, site, *DATE_RANGE, employeeId=employee.id)[0]["days"]

    days = read_days_after(data.draw(st.permutations(sequence)))

    assert days == read_days_after(sequence)
    assert Counter({day["date"]: day["workedMinutes"] for day in days}) == (
        calculate_expected_minutes(sequence, ZoneInfo(site.time_zone), has_overnight_shifts)
    )
