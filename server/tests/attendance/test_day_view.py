import pytest

from app.punches.models import PunchMethod
from tests.punches.helpers import create_shift, get_json, parse_time

DATE = "2026-03-02"


@pytest.fixture
def workforce(factory, site, clock):
    """Monday at 18:00: Amara has left, Ben is in, Chen never clocked in, José is absent."""
    employees = {
        name: factory.create_employee(site, name=name) for name in ["José", "Chen", "Ben", "Amara"]
    }
    factory.create_employee(site, name="Inactive", active=False)
    factory.create_employee(site, name="Not enrolled", consent_at=None, pin_hash=None)
    amara = employees["Amara"]
    create_shift(factory, amara, f"{DATE}T09:00", f"{DATE}T12:00", method=PunchMethod.FACE)
    create_shift(factory, amara, f"{DATE}T13:00", f"{DATE}T17:30", method=PunchMethod.FACE)
    create_shift(factory, employees["Ben"], f"{DATE}T10:00", None)
    create_shift(factory, employees["Chen"], None, f"{DATE}T16:00")
    clock.now = parse_time(f"{DATE}T18:00")
    return employees


def list_days(admin_client, site, **parameters):
    return get_json(admin_client, "/attendance", site, **{"date": DATE} | parameters)["items"]


def test_summary_counts_the_day(admin_client, site, workforce):
    assert get_json(admin_client, "/attendance/summary", site, date=DATE) == {
        "presentCount": 3,
        "absentCount": 1,
        "clockedInCount": 1,
        "reviewCount": 1,
        "workedMinutes": 450,
        "punchCount": 6,
        "facePunchCount": 4,
    }


def test_nobody_is_absent_before_they_were_added(admin_client, site, workforce):
    summary = get_json(admin_client, "/attendance/summary", site, date="2026-03-01")

    assert set(summary.values()) == {0}


def test_each_employee_has_their_shifts_in_order(admin_client, site, workforce):
    days = list_days(admin_client, site)

    assert [
        (day["workedMinutes"], [(shift["minutes"], shift["flag"]) for shift in day["shifts"]])
        for day in days
    ] == [
        (450, [(180, None), (270, None)]),
        (0, [(None, None)]),
        (0, [(None, "missingClockIn")]),
    ]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["Amara", "Ben", "Chen"]),
        ({"status": "needsReview"}, ["Chen"]),
        ({"status": "clockedIn"}, ["Ben"]),
        ({"status": "absent"}, ["José"]),
        ({"search": " AMÁ"}, ["Amara"]),
        ({"search": "%"}, []),
    ],
)
def test_list_is_filtered(admin_client, site, workforce, parameters, expected):
    days = list_days(admin_client, site, **parameters)

    assert [day["employeeName"] for day in days] == expected


def test_cursor_continues_the_list(admin_client, site, workforce):
    cursor = get_json(admin_client, "/attendance", site, date=DATE, limit=2)["nextCursor"]

    assert [day["employeeName"] for day in list_days(admin_client, site, cursor=cursor)] == ["Chen"]


def test_night_shift_appears_whole_on_the_day_it_began(admin_client, factory, site):
    employee = factory.create_employee(site, has_overnight_shifts=True)
    create_shift(factory, employee, "2026-03-01T22:00", "2026-03-02T06:00")

    [day] = list_days(admin_client, site, date="2026-03-01")

    assert day["shifts"][0]["clockOut"]["at"] == "2026-03-02T06:00:00Z"
    assert list_days(admin_client, site, date="2026-03-02") == []


def test_employee_day_lists_voided_punches(admin_client, factory, employee, clock):
    voided = factory.create_punch(employee, voided_at=clock.now)

    day = admin_client.get(f"/attendance/employees/{employee.id}", params={"date": DATE}).json()

    assert day["shifts"] == []
    assert [punch["id"] for punch in day["voidedPunches"]] == [str(voided.id)]
