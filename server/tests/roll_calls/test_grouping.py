from datetime import timedelta
from itertools import permutations

import pytest

from tests.roll_calls.devices import build_retraction, get_safe_names


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_offline_starts_merge_in_any_arrival_order(phone, desk, amara, ben, clock, order):
    first_start, mistaken_mark = phone.build_start(), phone.build_mark(ben)
    clock.advance_time(minutes=2)
    second_start = desk.build_start()
    kept_marks = [phone.build_mark(amara), desk.build_mark(ben)]
    updates = [
        (phone, first_start, [kept_marks[0], mistaken_mark]),
        (phone, first_start, [build_retraction(mistaken_mark)]),
        (desk, second_start, [kept_marks[1]]),
    ]

    for device, start, marks in (updates[index] for index in order):
        device.send_update(start, marks=marks)

    roll_call = desk.get_roll_call()
    assert roll_call["partIds"] == [first_start["id"], second_start["id"]]
    assert {mark["id"] for mark in roll_call["marks"]} == {mark["id"] for mark in kept_marks}
    assert len(roll_call["people"]) == 2


@pytest.mark.parametrize("age", [timedelta(minutes=61), timedelta(days=7)])
def test_forgotten_roll_call_does_not_absorb_a_new_one(phone, desk, amara, clock, age):
    forgotten_start = phone.start_roll_call(marks=[phone.build_mark(amara)])
    clock.now += age

    start = desk.start_roll_call()

    roll_call = phone.get_roll_call()
    assert (roll_call["partIds"], roll_call["marks"]) == ([start["id"]], [])
    assert not phone.get_report(forgotten_start)["isRunning"]


def test_late_upload_of_an_old_roll_call_leaves_the_running_one(phone, desk, amara, clock):
    old_start = phone.build_start(marks=[phone.build_mark(amara)])
    clock.advance_time(days=7)
    desk.start_roll_call()
    roll_call = desk.get_roll_call()

    phone.send_update(old_start)

    assert desk.get_roll_call() == roll_call


def test_roll_call_expires_after_12_hours(phone, clock):
    start = phone.start_roll_call()
    clock.advance_time(hours=12)

    report = phone.get_report(start)
    assert (report["isRunning"], report["endedAt"]) == (False, None)
    assert phone.get_roll_call() is None


def test_late_end_separates_the_roll_call_that_started_after_it(phone, desk, amara, clock):
    first_start = phone.start_roll_call(marks=[phone.build_mark(amara)])
    clock.advance_time(minutes=10)
    ended_at = phone.format_time()
    clock.advance_time(minutes=10)
    desk.start_roll_call()

    phone.send_update(first_start, endedAt=ended_at)

    assert desk.get_roll_call()["isRunning"]
    assert get_safe_names(desk.get_roll_call()) == set()
    assert get_safe_names(desk.get_report(first_start)) == {"Amara"}


def test_restart_is_separate_even_when_its_time_is_earlier(phone, desk, amara):
    first_start = phone.start_roll_call(marks=[phone.build_mark(amara)])
    desk.clock_offset = timedelta(seconds=-20)

    start = desk.start_roll_call(previousId=first_start["id"])

    assert desk.get_roll_call()["partIds"] == [start["id"]]


def test_merged_roll_call_runs_until_every_part_has_ended(phone, desk, clock):
    starts = [phone.start_roll_call(), desk.start_roll_call()]
    clock.advance_time(minutes=5)

    phone.end_roll_call(starts[0])
    assert desk.get_roll_call()["isRunning"]
    desk.end_roll_call(starts[1])
    assert not desk.get_roll_call()["isRunning"]
