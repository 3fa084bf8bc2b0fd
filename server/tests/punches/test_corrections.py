import pytest

from app.audit.models import AuditEntry
from tests.helpers import get_refusal
from tests.punches.helpers import create_shift, list_punches, list_timesheets, parse_time


@pytest.fixture
def punch(factory, employee, terminal):
    at = parse_time("2026-03-01T09:00")
    return factory.create_punch(employee, "in", at, terminal_id=terminal.id)


def add_clock_out(client, employee, **overrides):
    body = {
        "employeeId": str(employee.id),
        "kind": "out",
        "at": "2026-03-01T17:30:00Z",
        "note": "Forgot to clock out",
    }
    return client.post("/punches", json=body | overrides)


def edit_punch(client, punch, **body):
    return client.patch(f"/punches/{punch.id}", json={"note": "Wrong time"} | body)


def void_punch(client, punch, note="Not at work"):
    return client.post(f"/punches/{punch.id}/void", json={"note": note})


def list_days(admin_client, site):
    [timesheet] = list_timesheets(admin_client, site, "2026-02-28", "2026-03-02")
    return [(day["date"], day["workedMinutes"], day["flags"]) for day in timesheet["days"]]


def test_added_clock_out_completes_the_shift(admin_client, site, employee, punch):
    assert add_clock_out(admin_client, employee).status_code == 201
    assert list_days(admin_client, site) == [("2026-03-01", 510, [])]


def test_edit_sets_method_editor_and_note(admin_client, admin, punch):
    edited = edit_punch(admin_client, punch, at="2026-03-01T08:30:00Z").json()

    assert [edited[field] for field in ["at", "method", "editedBy", "note"]] == [
        "2026-03-01T08:30:00Z",
        "admin",
        str(admin.id),
        "Wrong time",
    ]


def test_edit_moves_a_punch_to_another_day(admin_client, punch):
    edited = edit_punch(admin_client, punch, at="2026-02-20T09:00:00Z").json()

    assert (edited["workDate"], edited["flags"]) == ("2026-02-20", ["missingClockOut"])


def test_history_keeps_every_earlier_value(admin_client, punch):
    edit_punch(admin_client, punch, at="2026-03-01T08:30:00Z")
    edit_punch(admin_client, punch, kind="out", note="Was leaving")
    void_punch(admin_client, punch)

    history = admin_client.get(f"/punches/{punch.id}").json()["history"]

    fields = ["action", "previousAt", "previousKind", "previousMethod", "note", "correctedByName"]
    assert [[entry[field] for field in fields] for entry in history] == [
        ["edited", "2026-03-01T09:00:00Z", "in", "pin", "Wrong time", "Ada Admin"],
        ["edited", "2026-03-01T08:30:00Z", "in", "admin", "Was leaving", "Ada Admin"],
        ["voided", "2026-03-01T08:30:00Z", "out", "admin", "Not at work", "Ada Admin"],
    ]


def test_detail_names_the_terminal(admin_client, punch):
    assert admin_client.get(f"/punches/{punch.id}").json()["terminalLabel"] == "Lobby"


def test_voided_punch_leaves_the_list_and_the_timesheet(admin_client, site, punch):
    void_punch(admin_client, punch)

    assert list_punches(admin_client, site, "2026-03-01") == []
    assert list_days(admin_client, site) == []


@pytest.mark.parametrize("correct_punch", [edit_punch, void_punch])
def test_voided_punch_cannot_be_corrected(admin_client, punch, correct_punch):
    void_punch(admin_client, punch)

    assert get_refusal(correct_punch(admin_client, punch)) == (409, "punchVoided", None)


@pytest.mark.parametrize("note", [None, "", " \n"])
def test_every_correction_requires_a_note(admin_client, employee, punch, note):
    responses = [
        add_clock_out(admin_client, employee, note=note),
        edit_punch(admin_client, punch, note=note),
        void_punch(admin_client, punch, note=note),
    ]

    assert set(map(get_refusal, responses)) == {(422, "validationFailed", "note")}


@pytest.mark.parametrize(
    ("at", "expected"),
    [
        ("2026-03-02T09:01:00Z", (422, "punchInFuture", "at")),
        ("2026-03-01T12:00:30Z", (409, "duplicatePunch", "at")),
        ("2026-03-01T17:30:00", (422, "validationFailed", "at")),
    ],
    ids=["future", "within a minute of another", "no offset"],
)
def test_unusable_time_is_refused(admin_client, factory, employee, punch, at, expected):
    factory.create_punch(employee, "out", parse_time("2026-03-01T12:00"))

    assert get_refusal(add_clock_out(admin_client, employee, at=at)) == expected
    assert get_refusal(edit_punch(admin_client, punch, at=at)) == expected


def test_punch_can_move_by_less_than_a_minute(admin_client, punch):
    assert edit_punch(admin_client, punch, at="2026-03-01T09:00:20Z").status_code == 200


def test_setting_the_time_of_a_skewed_punch_makes_it_count(
    admin_client, factory, site, employee, punch
):
    skewed = factory.create_punch(
        employee, "out", parse_time("2000-01-01T00:03"), has_clock_skew=True
    )

    edit_punch(admin_client, skewed, at="2026-03-01T17:00:00Z")

    assert list_days(admin_client, site) == [("2026-03-01", 480, [])]


def test_edit_without_a_time_keeps_the_clock_skew_flag(admin_client, factory, employee):
    skewed = factory.create_punch(employee, has_clock_skew=True)

    assert edit_punch(admin_client, skewed, kind="out").json()["flags"] == ["clockSkew"]


def test_edit_repairs_a_night_shift_from_before_the_setting(admin_client, factory, site):
    employee = factory.create_employee(site, has_overnight_shifts=True)
    create_shift(factory, employee, "2026-02-28T22:00", None, is_overnight=False)
    [departure] = create_shift(factory, employee, "2026-03-01T06:00", None, is_overnight=False)

    edit_punch(admin_client, departure, kind="out")

    assert list_days(admin_client, site) == [("2026-02-28", 480, [])]


def test_last_shift_of_a_deleted_employee_can_be_completed(admin_client, factory, site, clock):
    employee = factory.create_employee(site, name=None, deleted_at=clock.now)
    create_shift(factory, employee, "2026-03-01T09:00", None)

    add_clock_out(admin_client, employee)

    assert list_days(admin_client, site) == [("2026-03-01", 510, [])]


def test_corrections_enter_the_audit_log(admin_client, factory, admin, employee, punch):
    add_clock_out(admin_client, employee)
    edit_punch(admin_client, punch, kind="out")
    void_punch(admin_client, punch)

    assert {
        (entry.action, entry.actor_id, entry.subject_id) for entry in factory.list_rows(AuditEntry)
    } == {
        (action, admin.id, employee.id) for action in ["punchAdded", "punchEdited", "punchVoided"]
    }


def test_correction_reaches_terminals(admin_client, factory, punch, events):
    void_punch(admin_client, punch)

    assert [event.name for event in events] == ["punch:updated"]
    assert factory.reload_row(punch).change_txid > punch.change_txid


def test_another_organisation_finds_nothing(other_admin_client, employee, punch):
    responses = [
        other_admin_client.get(f"/punches/{punch.id}"),
        add_clock_out(other_admin_client, employee),
        edit_punch(other_admin_client, punch),
        void_punch(other_admin_client, punch),
    ]

    assert [response.status_code for response in responses] == [404] * 4
