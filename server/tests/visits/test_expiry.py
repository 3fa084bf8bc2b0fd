from datetime import datetime

import pytest

from app.visits.expiry import compute_expiry
from app.visits.models import Visit, Visitor
from app.visits.tasks import sweep_expired_visits, sweep_visitor_photos
from tests.helpers import get_refusal
from tests.visits.actions import FACE, check_out_visit, reject_visit, verify_visit

parse_instant = datetime.fromisoformat


@pytest.mark.parametrize(
    ("time_zone", "check_in_at", "expected_expiry"),
    [
        ("Australia/Brisbane", "2026-03-19T07:30+10:00", "2026-03-19T23:59+10:00"),
        ("Europe/Berlin", "2026-03-29T00:30+01:00", "2026-03-29T23:59+02:00"),
        ("Europe/Berlin", "2026-10-25T00:30+02:00", "2026-10-25T23:59+01:00"),
        ("Europe/London", "2026-03-02T23:59:00Z", "2026-03-03T23:59Z"),
        ("America/Santiago", "2026-04-04T23:30-04:00", "2026-04-04T23:59-04:00"),
    ],
)
def test_expiry_is_the_first_2359_after_check_in(time_zone, check_in_at, expected_expiry):
    assert compute_expiry(parse_instant(check_in_at), time_zone) == parse_instant(expected_expiry)


@pytest.mark.parametrize(
    ("check_in_at", "last_open_instant"),
    [
        ("2026-03-02T09:00Z", "2026-03-02T23:58:59Z"),
        ("2026-03-29T00:30Z", "2026-03-29T23:58:59+01:00"),
        ("2026-10-25T00:30+01:00", "2026-10-25T23:58:59Z"),
    ],
    ids=["ordinary day", "start of daylight saving", "end of daylight saving"],
)
def test_open_visit_expires_at_2359_with_the_worker_stopped(
    create_visit, list_visits, receptionist_client, clock, check_in_at, last_open_instant
):
    clock.now = parse_instant(check_in_at)
    verify_visit(receptionist_client, create_visit())

    clock.now = parse_instant(last_open_instant)
    assert [visit["status"] for visit in list_visits(status="onSite")] == ["onSite"]

    clock.advance_time(seconds=1)
    assert list_visits(status="onSite") == []
    assert [visit["status"] for visit in list_visits(status="expired")] == ["expired"]


@pytest.mark.parametrize("action", [verify_visit, reject_visit, check_out_visit])
def test_desk_cannot_change_an_expired_visit(receptionist_client, visit, clock, action):
    clock.advance_time(days=1)

    assert get_refusal(action(receptionist_client, visit)) == (409, "visitExpired", None)


def test_sweep_stores_the_expiry_and_erases_the_vector(
    create_visit, runtime, factory, clock, events
):
    visit = create_visit(visitor=FACE)
    clock.now = parse_instant(visit["expiresAt"])

    sweep_expired_visits(runtime)

    assert [row.status for row in factory.list_rows(Visit)] == ["expired"]
    assert [row.face_vector for row in factory.list_rows(Visitor)] == [None]
    assert events[-1].name == "visit:updated"


def test_sweep_keeps_the_vector_of_an_open_visit(create_visit, runtime, factory):
    create_visit(visitor=FACE)

    sweep_expired_visits(runtime)

    assert factory.list_rows(Visitor)[0].face_vector is not None


def test_visit_that_arrives_expired_stores_no_vector(create_visit, factory):
    visit = create_visit(visitor=FACE, code="HAR4827-B", checkInAt="2026-03-01T10:00:00Z")

    assert visit["status"] == "expired"
    assert [row.face_vector for row in factory.list_rows(Visitor)] == [None]


@pytest.mark.parametrize(
    ("check_out_at", "expected_status"),
    [("2026-03-02T23:58:59Z", "checkedOut"), ("2026-03-02T23:59:00Z", "expired")],
)
def test_offline_checkout_wins_only_if_made_before_the_expiry(
    terminal_client, visit, runtime, clock, check_out_at, expected_status
):
    clock.advance_time(days=3)
    sweep_expired_visits(runtime)

    assert check_out_visit(terminal_client, visit, check_out_at).json()["status"] == expected_status


@pytest.mark.parametrize(
    ("action", "retention_end"),
    [
        (check_out_visit, "2026-04-01T09:00Z"),
        (reject_visit, "2026-04-01T09:00Z"),
        (verify_visit, "2026-04-01T23:59Z"),
    ],
    ids=["checkout", "rejection", "expiry"],
)
def test_photo_file_and_key_are_deleted_30_days_after_closure(
    create_visit, admin_client, factory, site, runtime, clock, action, retention_end
):
    def sweep_and_count_photos():
        sweep_visitor_photos(runtime)
        keys = [row.photo_key for row in factory.list_rows(Visitor) if row.photo_key]
        return len(keys), len(list(runtime.settings.photo_directory.rglob("*.jpg")))

    action(admin_client, create_visit(visitor={"photoKey": str(factory.create_photo(site).id)}))

    clock.now = parse_instant(retention_end)
    clock.advance_time(seconds=-1)
    assert sweep_and_count_photos() == (1, 1)

    clock.advance_time(seconds=1)
    assert sweep_and_count_photos() == (0, 0)
