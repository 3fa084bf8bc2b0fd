from datetime import datetime, timedelta
from functools import partial

import pytest

from app.roll_calls.schemas import MAX_MARK_COUNT
from tests.helpers import get_refusal, run_concurrently
from tests.roll_calls.devices import Device, build_retraction, get_safe_names


def test_repeated_update_changes_nothing(phone, amara, clock):
    fields = {"marks": [phone.build_mark(amara)], "endedAt": phone.format_time()}
    start = phone.start_roll_call(**fields)
    report = phone.get_report(start)
    clock.advance_time(minutes=5)

    phone.send_update(start, **fields)

    assert phone.get_report(start) == report


@pytest.mark.parametrize("offset_hours", [-3, 3])
def test_retraction_applies_whatever_the_device_clock(phone, desk, amara, offset_hours):
    mark = phone.build_mark(amara)
    start = phone.start_roll_call(marks=[mark])
    desk.clock_offset = timedelta(hours=offset_hours)

    desk.send_update(start, marks=[build_retraction(mark)])

    assert get_safe_names(phone.get_roll_call()) == set()


def test_resent_mark_stays_retracted(phone, desk, amara):
    mark = phone.build_mark(amara)
    start = phone.start_roll_call(marks=[mark])
    desk.send_update(start, marks=[build_retraction(mark)])

    phone.send_update(start, marks=[mark])

    assert get_safe_names(phone.get_roll_call()) == set()


def test_retraction_keeps_a_mark_that_the_device_never_saw(phone, desk, amara):
    start = phone.start_roll_call(marks=[phone.build_mark(amara)])
    mistaken_mark = desk.build_mark(amara)

    desk.send_update(start, marks=[build_retraction(mistaken_mark), mistaken_mark])

    assert len(desk.get_marks()["marks"]) == 1
    assert get_safe_names(desk.get_roll_call()) == {"Amara"}


def test_mark_that_arrives_days_after_the_end_is_reported(phone, desk, amara, clock):
    start = phone.start_roll_call()
    mark = desk.build_mark(amara)
    phone.end_roll_call(start)
    clock.advance_time(days=3)

    desk.send_update(start, marks=[mark])

    assert get_safe_names(phone.get_report(start)) == {"Amara"}


@pytest.mark.parametrize("offset", [timedelta(days=-9500), timedelta(minutes=-15), timedelta(1)])
def test_times_are_corrected_by_the_device_clock_offset(phone, amara, clock, offset):
    phone.clock_offset = offset
    start, mark, expected_time = phone.build_start(), phone.build_mark(amara), clock.now
    clock.advance_time(minutes=20)

    phone.send_update(start, marks=[mark])

    roll_call = phone.get_roll_call()
    assert datetime.fromisoformat(roll_call["startedAt"]) == expected_time
    assert datetime.fromisoformat(roll_call["marks"][0]["markedAt"]) == expected_time


def test_concurrent_updates_keep_every_mark(phone, clock_in):
    start = phone.build_start()
    marks = [phone.build_mark(clock_in(f"Person {index}")) for index in range(6)]

    run_concurrently(*(partial(phone.send_update, start, marks=[mark]) for mark in marks))

    assert len(get_safe_names(phone.get_roll_call())) == 6


def test_revision_ignores_marks_but_not_the_end(phone, amara):
    start = phone.start_roll_call()
    revision = phone.get_presence()["revision"]

    phone.send_update(start, marks=[phone.build_mark(amara)])
    assert phone.get_marks()["revision"] == revision
    phone.end_roll_call(start)
    assert phone.get_marks()["revision"] != revision


def test_update_publishes_an_event(phone, site, events):
    start = phone.start_roll_call()

    expected_payload = {"siteId": str(site.id), "ids": [start["id"]]}
    assert [(event.name, event.payload) for event in events] == [
        ("rollCall:updated", expected_payload)
    ]


def test_too_many_marks_are_refused(phone, amara):
    marks = [phone.build_mark(amara)] * (MAX_MARK_COUNT + 1)

    response = phone.put_update(phone.build_start(), marks=marks)

    assert get_refusal(response) == (422, "validationFailed", "marks")


def test_another_organisation_cannot_retract_a_mark(
    phone, amara, other_admin_client, other_site, clock
):
    mark = phone.build_mark(amara)
    start = phone.start_roll_call(marks=[mark])
    other_phone = Device(other_admin_client, other_site, clock)

    response = other_phone.put_update(start, marks=[build_retraction(mark)])
    other_phone.start_roll_call(marks=[build_retraction(mark)])

    assert get_refusal(response) == (404, "rollCallNotFound", None)
    assert get_safe_names(phone.get_roll_call()) == {"Amara"}
