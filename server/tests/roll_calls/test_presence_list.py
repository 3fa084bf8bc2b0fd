from datetime import UTC, datetime, timedelta

from tests.roll_calls.devices import get_statuses
from tests.visits.actions import check_out_visit, reject_visit, verify_visit


def test_lists_clocked_in_employees_and_open_visits(desk, amara, check_in):
    verify_visit(desk.client, check_in("Lena"))
    check_in("Omar")

    expected = {"Amara": "onSite", "Lena": "onSite", "Omar": "waiting"}
    assert get_statuses(desk.get_presence()) == expected


def test_omits_people_who_left(desk, amara, check_in, factory, clock):
    check_out_visit(desk.client, check_in("Lena"))
    reject_visit(desk.client, check_in("Omar"))
    clock.advance_time(hours=1)
    factory.create_punch(amara, "out")

    assert desk.get_presence()["people"] == []


def test_employee_has_no_punch_data(desk, amara):
    assert desk.get_presence()["people"] == [
        {
            "id": str(amara.id),
            "kind": "employee",
            "status": "onSite",
            "name": "Amara",
            "affiliation": "Design",
            "hostName": None,
            "phone": None,
        }
    ]


def test_visitor_has_host_and_phone(desk, check_in, employee):
    check_in("Lena", phone="+44 7700 900123")

    [person] = desk.get_presence()["people"]
    assert (person["hostName"], person["phone"]) == (employee.name, "+44 7700 900123")


def test_midnight_hides_nobody(desk, clock_in, check_in, clock):
    clock.advance_time(hours=13)
    clock_in("Amara")
    clock_in("Nia", has_overnight_shifts=True)
    check_in("Lena")
    clock.advance_time(hours=3)

    expected = {"Amara": "possiblyOnSite", "Nia": "onSite", "Lena": "possiblyOnSite"}
    assert get_statuses(desk.get_presence()) == expected


def test_unclosed_stay_is_listed_for_24_hours(desk, amara, check_in, clock):
    check_in("Lena")

    clock.advance_time(hours=24)
    assert len(desk.get_presence()["people"]) == 2
    clock.advance_time(seconds=1)
    assert desk.get_presence()["people"] == []


def test_open_stay_is_listed_throughout_a_25_hour_day(desk, clock_in, check_in, clock):
    clock.now = datetime(2026, 10, 24, 23, 5, tzinfo=UTC)
    clock_in("Amara")
    check_in("Lena")
    clock.advance_time(hours=24, minutes=30)

    assert get_statuses(desk.get_presence()) == {"Amara": "onSite", "Lena": "waiting"}


def test_completed_shift_closes_an_earlier_unclosed_clock_in(desk, amara, factory, clock):
    clock.advance_time(hours=21)
    factory.create_punch(amara, "in")
    clock.advance_time(hours=1)
    factory.create_punch(amara, "out")

    assert desk.get_presence()["people"] == []


def test_voided_clock_out_hides_nobody(desk, amara, factory, clock):
    clock.advance_time(hours=1)
    factory.create_punch(amara, "out", voided_at=clock.now)

    assert get_statuses(desk.get_presence()) == {"Amara": "onSite"}


def test_punches_from_a_reset_clock_hide_nobody(desk, amara, employee, factory, clock):
    clock.advance_time(hours=1)
    skew = {"has_clock_skew": True, "received_at": clock.now}
    factory.create_punch(amara, "out", datetime(2000, 1, 1, tzinfo=UTC), **skew)
    factory.create_punch(employee, "in", datetime(2000, 1, 1, tzinfo=UTC), **skew)

    assert get_statuses(desk.get_presence()) == {"Amara": "onSite", employee.name: "possiblyOnSite"}


def test_clock_in_from_a_fast_clock_is_listed(desk, clock_in, clock):
    clock_in("Amara", clock.now + timedelta(minutes=4))

    assert get_statuses(desk.get_presence()) == {"Amara": "onSite"}


def test_deactivated_employee_is_listed(desk, clock_in):
    clock_in("Amara", active=False)

    assert get_statuses(desk.get_presence()) == {"Amara": "onSite"}


def test_omits_other_sites(desk, factory, other_site):
    factory.create_punch(factory.create_employee(other_site))

    assert desk.get_presence()["people"] == []


def test_names_terminals_that_are_behind(desk, terminal, clock):
    clock.advance_time(hours=2)

    assert desk.get_presence()["laggingTerminalLabels"] == [terminal.label]
