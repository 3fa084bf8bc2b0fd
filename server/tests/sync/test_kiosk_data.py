from datetime import timedelta
from uuid import uuid4

import pytest

from harness.samples import PIN_HASH


def read_punch_ids(feed):
    [employee] = feed.read_round("employees")
    return [punch["id"] for punch in employee["recentPunches"]]


@pytest.fixture
def visit_id(terminal_client, employee, clock):
    body = {
        "id": str(uuid4()),
        "visitor": {"name": "Lena Fischer"},
        "hostEmployeeId": str(employee.id),
        "purpose": "Interview",
    } | dict.fromkeys(["checkInAt", "agreementAcceptedAt"], clock.now.isoformat())
    return terminal_client.post("/visits", json=body).raise_for_status().json()["id"]


@pytest.fixture
def invitation_id(admin_client, site, employee):
    body = {
        "siteId": str(site.id),
        "visitorName": "Lena Fischer",
        "email": "lena@example.com",
        "hostEmployeeId": str(employee.id),
        "purpose": "Interview",
        "scheduledAt": "2026-03-20T14:30:00Z",
    }
    return admin_client.post("/invitations", json=body).raise_for_status().json()["id"]


def test_an_employee_has_a_pin_hash_and_no_email_address(kiosk_feed, factory, site):
    employee = factory.create_employee(site, number="0042", name="Ana", email="ana@example.com")

    assert kiosk_feed.read_round("employees") == [
        {
            "id": str(employee.id),
            "number": "0042",
            "name": "Ana",
            "department": None,
            "pinHash": PIN_HASH,
            "hasOvernightShifts": False,
            "recentPunches": [],
        }
    ]


def test_changes_of_another_site_are_not_sent(kiosk_feed, factory, other_site):
    kiosk_feed.read_page()
    factory.create_punch(factory.create_employee(other_site))

    page = kiosk_feed.read_page()

    assert page["employees"] + page["removedEmployeeIds"] == []


def test_a_deleted_employee_is_removed(kiosk_feed, admin_client, employee):
    kiosk_feed.read_page()

    admin_client.delete(f"/employees/{employee.id}")

    assert kiosk_feed.read_round("removedEmployeeIds") == [str(employee.id)]


def test_every_page_has_the_current_settings(kiosk_feed, admin_client, site):
    kiosk_feed.read_page()

    admin_client.patch(f"/sites/{site.id}", json={"matchThreshold": 0.9})

    assert kiosk_feed.read_page()["site"]["matchThreshold"] == 0.9


def test_a_new_punch_sends_its_employee(kiosk_feed, factory, employee):
    kiosk_feed.read_page()

    punch = factory.create_punch(employee)

    assert read_punch_ids(kiosk_feed) == [str(punch.id)]


def test_a_voided_punch_leaves_the_history(kiosk_feed, factory, employee, admin_client):
    punch = factory.create_punch(employee)
    kiosk_feed.read_page()

    admin_client.post(f"/punches/{punch.id}/void", json={"note": "Wrong person"})

    assert read_punch_ids(kiosk_feed) == []


def test_a_punch_with_clock_skew_is_not_in_the_history(kiosk_feed, factory, employee, clock):
    factory.create_punch(employee, at=clock.now + timedelta(days=1), has_clock_skew=True)

    assert read_punch_ids(kiosk_feed) == []


def test_of_older_punches_only_the_last_clock_out_is_sent(kiosk_feed, factory, employee, clock):
    factory.create_punch(employee, "out", clock.now - timedelta(days=9))
    last_clock_out = factory.create_punch(employee, "out", clock.now - timedelta(days=8))
    factory.create_punch(employee, "in", clock.now - timedelta(days=7))
    recent_punch = factory.create_punch(employee, "in", clock.now - timedelta(hours=41))

    assert read_punch_ids(kiosk_feed) == [str(last_clock_out.id), str(recent_punch.id)]


def test_an_open_visit_is_sent(kiosk_feed, visit_id):
    assert [visit["id"] for visit in kiosk_feed.read_round("openVisits")] == [visit_id]


def test_a_visit_closed_at_the_desk_is_removed(kiosk_feed, visit_id, receptionist_client):
    kiosk_feed.read_page()

    receptionist_client.post(f"/visits/{visit_id}/reject", json={"reason": "No ID"})

    assert kiosk_feed.read_round("closedVisitIds") == [visit_id]


def test_a_full_sync_omits_an_expired_visit(kiosk_feed, visit_id, clock):
    clock.advance_time(days=1)

    assert visit_id not in str(kiosk_feed.read_page())


def test_an_invitation_is_sent_weeks_ahead(kiosk_feed, invitation_id):
    assert [item["id"] for item in kiosk_feed.read_round("invitations")] == [invitation_id]


def test_a_cancellation_is_sent(kiosk_feed, invitation_id, admin_client):
    kiosk_feed.read_page()

    admin_client.post(f"/invitations/{invitation_id}/cancel").raise_for_status()

    assert [item["status"] for item in kiosk_feed.read_round("invitations")] == ["cancelled"]
