from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from app.punches.models import Punch
from tests.helpers import get_refusal, run_concurrently
from tests.punches.helpers import build_punch, list_punches, parse_time, submit_punches


def test_face_punch_is_stored_with_its_score_and_terminal(
    terminal_client, admin_client, site, terminal, employee
):
    punch = build_punch(employee, "in", "2026-03-02T08:57", method="face", score=0.91)

    submit_punches(terminal_client, punch)

    [stored] = list_punches(admin_client, site, "2026-03-02")
    expected = punch | {
        "at": "2026-03-02T08:57:00Z",
        "terminalId": str(terminal.id),
        "employeeName": employee.name,
        "flags": [],
    }
    assert expected.items() <= stored.items()


def test_each_item_of_a_mixed_batch_has_a_result(terminal_client, factory, employee):
    first = build_punch(employee, "in", "2026-03-02T07:00")
    unknown = build_punch(employee, "in", "2026-03-02T07:30", employeeId=str(uuid4()))
    last = build_punch(employee, "out", "2026-03-02T08:00")

    outcomes = submit_punches(terminal_client, first, unknown, first, last)

    assert outcomes == ["created", "employeeNotFound", "existing", "created"]
    assert len(factory.list_rows(Punch)) == 2


def test_repeated_id_does_not_change_the_stored_punch(terminal_client, factory, employee):
    punch = build_punch(employee, "in", "2026-03-02T08:00")

    submit_punches(terminal_client, punch, punch | {"at": "2026-03-02T07:00:00Z"})

    assert [row.at for row in factory.list_rows(Punch)] == [parse_time("2026-03-02T08:00")]


def test_resend_by_another_terminal_of_the_site_is_existing(
    terminal_client, create_client, factory, site, employee
):
    punch = build_punch(employee, "in", "2026-03-02T08:00")
    submit_punches(terminal_client, punch)

    assert submit_punches(create_client(factory.create_terminal(site)), punch) == ["existing"]


def test_id_of_another_sites_punch_is_rejected(terminal_client, factory, other_site, employee):
    foreign_punch = factory.create_punch(factory.create_employee(other_site))
    punch = build_punch(employee, "in", "2026-03-02T08:00", id=str(foreign_punch.id))

    assert submit_punches(terminal_client, punch) == ["idConflict"]


def test_employee_of_another_site_is_not_found(terminal_client, factory, other_site):
    punch = build_punch(factory.create_employee(other_site), "in", "2026-03-02T08:00")

    assert submit_punches(terminal_client, punch) == ["employeeNotFound"]


@pytest.mark.parametrize(
    ("employee_values", "expected"),
    [
        ({"active": False}, "created"),
        ({"consent_at": None, "pin_hash": None}, "employeeNotEnrolled"),
        ({"name": None, "deleted_at": parse_time("2026-03-02T08:30")}, "created"),
        ({"name": None, "deleted_at": parse_time("2026-03-02T07:30")}, "employeeDeleted"),
    ],
    ids=["inactive", "not enrolled", "deleted after the punch", "deleted before the punch"],
)
def test_outcome_depends_on_employee_state(
    terminal_client, factory, site, employee_values, expected
):
    punch = build_punch(factory.create_employee(site, **employee_values), "in", "2026-03-02T08:00")

    assert submit_punches(terminal_client, punch) == [expected]


def test_late_punch_of_a_deleted_employee_keeps_no_snapshot(terminal_client, factory, site, clock):
    employee = factory.create_employee(site, name=None, deleted_at=clock.now)
    punch = build_punch(employee, "in", "2026-03-02T08:00", photoKey=str(uuid4()))

    submit_punches(terminal_client, punch)

    assert [row.photo_key for row in factory.list_rows(Punch)] == [None]


@pytest.mark.parametrize(
    ("offset_seconds", "expected"),
    [(59, "duplicatePunch"), (-59, "duplicatePunch"), (60, "created"), (-60, "created")],
)
def test_punches_are_60_seconds_apart_by_punch_time(
    terminal_client, factory, employee, offset_seconds, expected
):
    stored = factory.create_punch(employee, "in", parse_time("2026-03-01T08:00"))
    punch = build_punch(employee, "out", stored.at + timedelta(seconds=offset_seconds))

    assert submit_punches(terminal_client, punch) == [expected]


def test_earlier_of_two_close_punches_in_a_batch_is_kept(terminal_client, employee):
    later = build_punch(employee, "out", "2026-03-02T08:00:30")
    earlier = build_punch(employee, "in", "2026-03-02T08:00:00")

    assert submit_punches(terminal_client, later, earlier) == ["duplicatePunch", "created"]


@pytest.mark.parametrize(
    "values", [{"voided_at": parse_time("2026-03-02T09:00")}, {"has_clock_skew": True}]
)
def test_uncounted_punch_blocks_no_other(terminal_client, factory, employee, values):
    stored = factory.create_punch(employee, **values)

    assert submit_punches(terminal_client, build_punch(employee, "in", stored.at)) == ["created"]


@pytest.mark.parametrize(
    ("age", "expected"),
    [
        (timedelta(minutes=-5), False),
        (timedelta(minutes=-5, seconds=-1), True),
        (timedelta(days=90), False),
        (timedelta(days=90, seconds=1), True),
    ],
)
def test_clock_skew_limits(terminal_client, factory, employee, clock, age, expected):
    submit_punches(terminal_client, build_punch(employee, "in", clock.now - age))

    assert [row.has_clock_skew for row in factory.list_rows(Punch)] == [expected]


def test_clock_skew_that_the_terminal_reports_is_flagged(terminal_client, factory, employee, clock):
    submit_punches(terminal_client, build_punch(employee, "in", clock.now, hasClockSkew=True))

    assert [row.has_clock_skew for row in factory.list_rows(Punch)] == [True]


def test_terminal_that_was_offline_for_30_days_syncs(terminal_client, employee, clock):
    punch = build_punch(employee, "in", clock.now)
    clock.advance_time(days=30)

    assert submit_punches(terminal_client, punch) == ["created"]


def test_overnight_setting_that_the_terminal_applied_is_stored(terminal_client, factory, employee):
    punch = build_punch(employee, "in", "2026-03-01T22:00", hasOvernightShifts=True)

    submit_punches(terminal_client, punch)

    assert [row.is_overnight for row in factory.list_rows(Punch)] == [True]


def submit_concurrently(terminal_client, punches):
    requests = [partial(submit_punches, terminal_client, punch) for punch in punches]
    return sorted(outcome for [outcome] in run_concurrently(*requests))


def test_concurrent_copies_of_a_punch_are_stored_once(terminal_client, employee):
    punches = [build_punch(employee, "in", "2026-03-02T08:00")] * 6

    assert submit_concurrently(terminal_client, punches) == ["created"] + ["existing"] * 5


def test_concurrent_punches_within_a_minute_are_stored_once(terminal_client, employee):
    punches = [build_punch(employee, "in", f"2026-03-02T08:00:0{second}") for second in range(6)]

    assert submit_concurrently(terminal_client, punches) == ["created"] + ["duplicatePunch"] * 5


def test_only_created_punches_are_announced(terminal_client, employee, events):
    punch = build_punch(employee, "in", "2026-03-02T08:00")

    submit_punches(terminal_client, punch)
    submit_punches(terminal_client, punch)

    assert [(event.name, event.payload["ids"]) for event in events] == [
        ("punch:created", [punch["id"]])
    ]


def test_event_carries_the_counted_punches(terminal_client, employee, events):
    punch = build_punch(employee, "in", "2026-03-02T08:00")

    submit_punches(terminal_client, punch, build_punch(employee, "out", "2000-01-01T00:03"))

    expected = {field: punch[field] for field in ["id", "employeeId", "kind", "at"]}
    assert events[0].payload["punches"] == [expected]


def test_empty_batch_has_no_results(terminal_client):
    assert submit_punches(terminal_client) == []


def test_batch_of_more_than_500_is_refused(terminal_client, employee):
    punches = [build_punch(employee, "in", "2026-03-02T08:00")] * 501

    response = terminal_client.post("/punches/batch", json={"punches": punches})

    assert get_refusal(response) == (422, "validationFailed", "punches")


@pytest.mark.parametrize(
    ("field", "value"), [("method", "admin"), ("score", 7), ("at", "2026-03-02T08:00:00")]
)
def test_malformed_punch_is_refused_at_its_field(terminal_client, employee, field, value):
    punch = build_punch(employee, "in", "2026-03-02T08:00") | {field: value}

    response = terminal_client.post("/punches/batch", json={"punches": [punch]})

    assert get_refusal(response) == (422, "validationFailed", f"punches.0.{field}")
