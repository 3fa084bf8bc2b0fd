import pytest

from app.punches import queries
from tests.punches.helpers import (
    build_punch,
    create_shift,
    get_json,
    list_punches,
    parse_time,
    submit_punches,
)


def list_flags(admin_client, site, date):
    return [punch["flags"] for punch in list_punches(admin_client, site, date)]


def test_forgotten_clock_out_flags_its_own_day_only(admin_client, factory, site, employee, clock):
    factory.create_punch(employee, "in", parse_time("2026-03-02T09:00"))
    clock.now = parse_time("2026-03-03T09:00")
    factory.create_punch(employee, "in", clock.now)

    assert list_flags(admin_client, site, "2026-03-02") == [["missingClockOut"]]
    assert list_flags(admin_client, site, "2026-03-03") == [[]]


@pytest.mark.parametrize(
    ("has_overnight_shifts", "now", "expected"),
    [
        (False, "2026-03-02T23:59:30", []),
        (False, "2026-03-03T00:00", ["missingClockOut"]),
        (True, "2026-03-03T10:30", []),
        (True, "2026-03-03T10:31", ["missingClockOut"]),
    ],
)
def test_clock_in_is_flagged_once_its_clock_out_is_overdue(
    admin_client, factory, site, clock, has_overnight_shifts, now, expected
):
    employee = factory.create_employee(site, has_overnight_shifts=has_overnight_shifts)
    factory.create_punch(employee, "in", parse_time("2026-03-02T18:30"))
    clock.now = parse_time(now)

    assert list_flags(admin_client, site, "2026-03-02") == [expected]


def test_punch_is_listed_on_its_site_local_date(create_client, factory):
    site = factory.create_site(time_zone="Australia/Brisbane")
    factory.create_punch(factory.create_employee(site), "in", parse_time("2026-02-19T07:30+10:00"))
    admin_client = create_client(factory.create_user(site))

    assert len(list_punches(admin_client, site, "2026-02-19")) == 1
    assert list_punches(admin_client, site, "2026-02-18") == []


def test_broken_sequence_keeps_its_kinds_and_is_flagged(admin_client, factory, site, employee):
    create_shift(factory, employee, "2026-03-01T08:00", "2026-03-01T17:05")
    create_shift(factory, employee, "2026-03-01T08:05", "2026-03-01T17:00")

    punches = list_punches(admin_client, site, "2026-03-01")

    assert [(punch["kind"], punch["flags"]) for punch in punches] == [
        ("in", ["missingClockOut"]),
        ("in", []),
        ("out", []),
        ("out", ["missingClockIn"]),
    ]


def test_morning_clock_out_of_a_night_shift_is_not_flagged(admin_client, factory, site):
    employee = factory.create_employee(site, has_overnight_shifts=True)
    create_shift(factory, employee, "2026-03-01T22:00", "2026-03-02T06:00")

    assert list_flags(admin_client, site, "2026-03-02") == [[]]


def test_punch_dated_2000_is_flagged_on_its_arrival_day(
    terminal_client, admin_client, site, employee
):
    submit_punches(terminal_client, build_punch(employee, "in", "2000-01-01T00:03"))

    [punch] = list_punches(admin_client, site, "2026-03-02")

    assert (punch["at"], punch["flags"]) == ("2000-01-01T00:03:00Z", ["clockSkew"])


def test_deleted_employee_is_shown_as_removed(admin_client, factory, site, clock):
    factory.create_punch(
        factory.create_employee(site, number="0042", name=None, deleted_at=clock.now)
    )

    [punch] = list_punches(admin_client, site, "2026-03-02")

    assert (punch["employeeName"], punch["employeeNumber"]) == ("Removed employee", "0042")


def test_cursor_continues_among_punches_with_equal_times(admin_client, factory, site, monkeypatch):
    monkeypatch.setattr(queries, "PUNCH_PAGE_SIZE", 2)
    punches = [factory.create_punch(factory.create_employee(site)) for _ in range(3)]

    first = get_json(admin_client, "/punches", site, date="2026-03-02")
    second = get_json(admin_client, "/punches", site, date="2026-03-02", cursor=first["nextCursor"])

    listed_ids = [punch["id"] for punch in first["items"] + second["items"]]
    assert listed_ids == sorted(str(punch.id) for punch in punches)
    assert second["nextCursor"] is None
