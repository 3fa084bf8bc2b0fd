import pytest

from tests.punches.helpers import get_json

RANGE = {"startDate": "2026-02-02", "endDate": "2026-02-04"}


@pytest.fixture
def summary(admin_client, site, workforce):
    return get_json(admin_client, "/timesheets/summary", site, **RANGE)


def test_totals_cover_all_employees(summary):
    fields = ["totalMinutes", "employeeCount", "flaggedPunchCount", "averageDayMinutes"]

    assert [summary[field] for field in fields] == [810, 3, 1, 270]


def test_every_day_of_the_range_has_a_total(summary):
    assert summary["days"] == [
        {"date": "2026-02-02", "workedMinutes": 570, "flaggedPunchCount": 1},
        {"date": "2026-02-03", "workedMinutes": 0, "flaggedPunchCount": 0},
        {"date": "2026-02-04", "workedMinutes": 240, "flaggedPunchCount": 0},
    ]


def test_departments_are_ordered_by_minutes(summary):
    assert summary["departments"] == [
        {"department": "Design", "totalMinutes": 740, "employeeCount": 2, "flaggedPunchCount": 1},
        {"department": None, "totalMinutes": 70, "employeeCount": 1, "flaggedPunchCount": 0},
    ]


def test_summary_of_one_employee(admin_client, site, workforce):
    employee_id = workforce["Chen"].id

    summary = get_json(admin_client, "/timesheets/summary", site, employeeId=employee_id, **RANGE)

    assert summary["totalMinutes"] == 70


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"department": "Design"}, ["Amara", "Ben"]),
        ({"department": ""}, ["Chen"]),
        ({"needsReview": True}, ["Ben"]),
        ({"search": "0042"}, ["Amara"]),
    ],
)
def test_timesheets_are_filtered(admin_client, site, workforce, parameters, expected):
    page = get_json(admin_client, "/timesheets", site, **RANGE, **parameters)

    assert [row["employeeName"] for row in page["items"]] == expected
