import pytest

from tests.helpers import get_refusal
from tests.punches.helpers import (
    build_punch,
    create_shift,
    get_json,
    list_timesheets,
    parse_time,
    submit_punches,
)

FEBRUARY = ("2026-02-01", "2026-02-28")


@pytest.fixture
def night_worker(factory, site):
    return factory.create_employee(site, has_overnight_shifts=True)


def list_days(admin_client, site, date_range=FEBRUARY):
    [timesheet] = list_timesheets(admin_client, site, *date_range)
    return [(day["date"], day["workedMinutes"], day["flags"]) for day in timesheet["days"]]


def test_total_is_the_sum_of_the_shifts(admin_client, factory, site, employee):
    create_shift(factory, employee, "2026-02-02T09:00", "2026-02-02T12:00")
    create_shift(factory, employee, "2026-02-02T12:45", "2026-02-02T17:00")
    create_shift(factory, employee, "2026-02-03T09:00", "2026-02-03T10:00")

    [timesheet] = list_timesheets(admin_client, site, *FEBRUARY)

    assert [day["workedMinutes"] for day in timesheet["days"]] == [435, 60]
    assert timesheet["totalMinutes"] == 495


def test_minutes_match_the_times_shown_without_seconds(admin_client, factory, site, employee):
    create_shift(factory, employee, "2026-02-02T08:57:40", "2026-02-02T17:32:10")

    assert list_days(admin_client, site) == [("2026-02-02", 515, [])]


def test_night_shift_belongs_to_the_day_it_began(terminal_client, admin_client, site, night_worker):
    submit_punches(
        terminal_client,
        build_punch(night_worker, "in", "2026-02-02T18:30"),
        build_punch(night_worker, "out", "2026-02-03T07:10"),
    )

    assert list_days(admin_client, site) == [("2026-02-02", 760, [])]


def test_night_shift_across_a_month_end_counts_once(admin_client, factory, site, night_worker):
    create_shift(factory, night_worker, "2026-02-28T22:00", "2026-03-01T06:00")

    assert list_days(admin_client, site) == [("2026-02-28", 480, [])]
    assert list_days(admin_client, site, ("2026-03-01", "2026-03-31")) == []


@pytest.mark.parametrize("time_zone", ["Europe/Berlin", "CET"])
@pytest.mark.parametrize(
    ("clock_in", "clock_out", "expected_minutes"),
    [
        ("2026-10-24T22:00+02:00", "2026-10-25T06:00+01:00", 540),
        ("2026-03-28T22:00+01:00", "2026-03-29T06:00+02:00", 420),
        ("2026-10-25T00:00+02:00", "2026-10-25T23:59+01:00", 1499),
    ],
)
def test_minutes_are_elapsed_time_across_a_clock_change(
    create_client, factory, time_zone, clock_in, clock_out, expected_minutes
):
    site = factory.create_site(time_zone=time_zone)
    employee = factory.create_employee(site, has_overnight_shifts=True)
    create_shift(factory, employee, clock_in, clock_out)

    days = list_days(create_client(factory.create_user(site)), site, ("2026-01-01", "2026-12-31"))

    assert days == [(clock_in[:10], expected_minutes, [])]


@pytest.mark.parametrize(
    ("is_overnight", "clock_out"), [(False, "2026-02-03T00:10"), (True, "2026-02-03T14:01")]
)
def test_overdue_clock_out_is_flagged_and_not_counted(
    admin_client, factory, site, employee, is_overnight, clock_out
):
    create_shift(factory, employee, "2026-02-02T22:00", clock_out, is_overnight=is_overnight)

    assert list_days(admin_client, site) == [
        ("2026-02-02", 0, ["missingClockOut"]),
        ("2026-02-03", 0, ["missingClockIn"]),
    ]


@pytest.mark.parametrize("has_overnight_shifts", [True, False])
def test_changing_the_overnight_setting_rewrites_no_hours(
    terminal_client, admin_client, factory, site, has_overnight_shifts
):
    employee = factory.create_employee(site, has_overnight_shifts=has_overnight_shifts)
    submit_punches(
        terminal_client,
        build_punch(employee, "in", "2026-02-02T22:00"),
        build_punch(employee, "out", "2026-02-03T06:00"),
    )
    days_before = list_days(admin_client, site)

    employee.has_overnight_shifts = not has_overnight_shifts
    factory.save_row(employee)

    assert list_days(admin_client, site) == days_before


@pytest.mark.parametrize("was_overnight", [True, False])
def test_shift_counts_when_the_setting_changed_during_it(
    admin_client, factory, site, employee, was_overnight
):
    create_shift(factory, employee, "2026-02-02T22:00", None, is_overnight=was_overnight)
    create_shift(factory, employee, None, "2026-02-03T06:00", is_overnight=not was_overnight)

    assert list_days(admin_client, site) == [("2026-02-02", 480, [])]


def test_punches_dated_2000_are_left_out_of_totals(
    terminal_client, admin_client, factory, site, employee, clock
):
    create_shift(factory, employee, "2026-02-02T09:00", "2026-02-02T17:00")
    clock.now = parse_time("2026-02-02T12:00")
    submit_punches(
        terminal_client,
        build_punch(employee, "in", "2000-01-01T00:03"),
        build_punch(employee, "out", "2000-01-01T02:03"),
    )

    assert list_days(admin_client, site) == [("2026-02-02", 480, ["clockSkew"])]


def test_reused_number_keeps_two_people_in_separate_rows(admin_client, factory, site, clock):
    leaver = factory.create_employee(site, number="42", name=None, deleted_at=clock.now)
    starter = factory.create_employee(site, number="42", name="Zoe")
    create_shift(factory, leaver, "2026-02-02T09:00", "2026-02-02T10:00")
    create_shift(factory, starter, "2026-02-03T09:00", "2026-02-03T11:00")

    timesheets = list_timesheets(admin_client, site, *FEBRUARY)

    assert [(row["employeeName"], row["totalMinutes"]) for row in timesheets] == [
        ("Zoe", 120),
        ("Removed employee", 60),
    ]


def test_employee_without_punches_is_listed_only_if_they_can_clock(admin_client, factory, site):
    factory.create_employee(site, name="Active")
    factory.create_employee(site, name="Inactive", active=False)

    timesheets = list_timesheets(admin_client, site, "2026-03-01", "2026-03-31")

    assert [(row["employeeName"], row["totalMinutes"]) for row in timesheets] == [("Active", 0)]


def test_cursor_continues_the_list(admin_client, factory, site):
    for name in ["Chen", "Amara", "Ben"]:
        factory.create_employee(site, name=name)
    march = {"startDate": "2026-03-01", "endDate": "2026-03-31"}
    cursor = get_json(admin_client, "/timesheets", site, limit=2, **march)["nextCursor"]

    page = get_json(admin_client, "/timesheets", site, cursor=cursor, **march)

    assert [row["employeeName"] for row in page["items"]] == ["Chen"]


def test_leap_year_is_the_longest_range(admin_client, site):
    assert list_timesheets(admin_client, site, "2024-01-01", "2024-12-31") == []


@pytest.mark.parametrize(
    ("end_date", "code"), [("2023-12-31", "invalidDateRange"), ("2025-01-01", "dateRangeTooLong")]
)
def test_unusable_range_is_refused(admin_client, site, end_date, code):
    parameters = {"siteId": site.id, "startDate": "2024-01-01", "endDate": end_date}

    assert get_refusal(admin_client.get("/timesheets", params=parameters)) == (422, code, "endDate")
