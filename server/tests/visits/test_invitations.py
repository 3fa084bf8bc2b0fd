import re
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from icalendar import Calendar

from app.invitations.models import Invitation
from app.invitations.tasks import sweep_invitations
from tests.helpers import get_refusal, run_concurrently
from tests.visits.actions import cancel_invitation


def resend_invitation(client, invitation):
    return client.post(f"/invitations/{invitation['id']}/resend")


def look_up_invitation(client, code):
    return client.post("/invitations/lookup", json={"code": code})


def get_part(message, content_type):
    [part] = [part for part in message.walk() if part.get_content_type() == content_type]
    return part


def get_calendar_event(message):
    [event] = Calendar.from_ical(get_part(message, "text/calendar").get_content()).events
    return event


def test_mail_has_the_short_code_and_an_inline_qr_image(invitation, factory):
    [(recipient, message)] = factory.list_outbox_messages()

    assert recipient == "lena@example.com"
    assert re.fullmatch(r"[2-9A-Z]{4}-[2-9A-Z]{4}", invitation["code"])
    assert invitation["code"] in message.get_body(["plain"]).get_content()
    content_id = get_part(message, "image/png")["Content-ID"].strip("<>")
    assert f"cid:{content_id}" in message.get_body(["html"]).get_content()


def test_mail_has_a_calendar_event(invitation, factory):
    [(_, message)] = factory.list_outbox_messages()

    event = get_calendar_event(message)
    assert event.start == datetime(2026, 3, 2, 14, 30, tzinfo=UTC)
    assert event.location == "Harbour Works, Harbour House"


def test_repeated_request_creates_one_invitation(create_invitation, factory):
    invitation_id = str(uuid4())

    first, second = run_concurrently(*[lambda: create_invitation(id=invitation_id)] * 2)

    assert first == second
    assert len(factory.list_outbox_messages()) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"email": "lena@"}, "email"),
        ({"visitorName": " "}, "visitorName"),
        ({"scheduledAt": "2026-03-01T23:59:00Z"}, "scheduledAt"),
        ({"scheduledAt": "2028-03-02T10:00:00Z"}, "scheduledAt"),
    ],
)
def test_invalid_value_is_refused_at_its_field(post_invitation, overrides, expected_field):
    response = post_invitation(**overrides)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


def test_removed_host_is_refused(post_invitation, admin_client, host):
    admin_client.delete(f"/employees/{host.id}")

    assert get_refusal(post_invitation()) == (409, "hostRemoved", "hostEmployeeId")


def test_list_has_expected_invitations_from_today_in_time_order(
    create_invitation, receptionist_client, site, clock
):
    for name, scheduled_at in [("C", "04T08:00"), ("B", "03T07:00"), ("A", "02T18:00")]:
        create_invitation(visitorName=name, scheduledAt=f"2026-03-{scheduled_at}:00Z")
    cancel_invitation(receptionist_client, create_invitation(scheduledAt="2026-03-03T12:00:00Z"))
    clock.advance_time(days=1)

    params = {"siteId": site.id, "status": "expected"}
    page = receptionist_client.get("/invitations", params=params).json()

    assert [item["visitorName"] for item in page["items"]] == ["B", "C"]


def test_resend_replaces_unsent_mail_and_keeps_the_code(
    invitation, receptionist_client, factory, clock
):
    clock.advance_time(hours=1)

    resend_invitation(receptionist_client, invitation)

    [(_, message)] = factory.list_outbox_messages()
    assert message["Date"].datetime == clock.now
    assert invitation["code"] in message.get_body(["plain"]).get_content()


def test_server_without_smtp_reports_that_no_mail_was_sent(
    create_invitation, receptionist_client, settings
):
    settings.smtp_host = None

    invitation = create_invitation()

    assert invitation["emailedAt"] is None
    response = resend_invitation(receptionist_client, invitation)
    assert get_refusal(response) == (409, "mailNotConfigured", None)


def test_cancellation_sends_a_cancelled_calendar_event(invitation, receptionist_client, factory):
    cancel_invitation(receptionist_client, invitation)

    [(_, message)] = factory.list_outbox_messages()
    event = get_calendar_event(message)
    assert (event.uid, event.status, event.sequence) == (invitation["id"], "CANCELLED", 1)


@pytest.mark.parametrize("action", [resend_invitation, cancel_invitation])
def test_used_invitation_cannot_be_changed(invitation, create_visit, receptionist_client, action):
    create_visit(invitationId=invitation["id"])

    assert get_refusal(action(receptionist_client, invitation)) == (409, "invitationUsed", None)


def test_past_invitation_cannot_be_resent(invitation, receptionist_client, clock):
    clock.advance_time(days=1)

    response = resend_invitation(receptionist_client, invitation)

    assert get_refusal(response) == (409, "invitationExpired", None)


def test_lookup_ignores_case_and_separators(invitation, terminal_client):
    found = look_up_invitation(terminal_client, invitation["code"].lower().replace("-", " ")).json()

    assert (found["id"], found["date"]) == (invitation["id"], "2026-03-02")


def test_lookup_does_not_find_another_sites_invitation(
    invitation, create_client, factory, other_site
):
    other_client = create_client(factory.create_terminal(other_site))

    response = look_up_invitation(other_client, invitation["code"])

    assert get_refusal(response) == (404, "invitationUnknown", "code")


def test_invited_visitor_still_needs_verification(invitation, create_visit):
    visit = create_visit(invitationId=invitation["id"])

    assert (visit["status"], visit["invitedByName"]) == ("pending", "Rae Reception")


def test_invitation_works_once_under_concurrency(invitation, post_visit):
    responses = run_concurrently(*[lambda: post_visit(invitationId=invitation["id"])] * 3)

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(409, "invitationUsed", None)] * 2


def test_cancelled_invitation_is_refused(invitation, post_visit, receptionist_client):
    cancel_invitation(receptionist_client, invitation)

    assert get_refusal(post_visit(invitationId=invitation["id"])) == (
        409,
        "invitationCancelled",
        None,
    )


def test_invitation_is_refused_on_another_day(invitation, post_visit, clock):
    clock.advance_time(days=1)

    assert get_refusal(post_visit(invitationId=invitation["id"])) == (
        409,
        "invitationWrongDay",
        None,
    )


def test_offline_visit_redeems_the_invitation_of_its_check_in_day(invitation, create_visit, clock):
    clock.advance_time(days=2)

    visit = create_visit(
        invitationId=invitation["id"], code="HAR4827-B", checkInAt="2026-03-02T14:25:00Z"
    )

    assert visit["invitedByName"] == "Rae Reception"


def test_offline_visit_is_kept_when_its_invitation_was_used_meanwhile(invitation, create_visit):
    create_visit(invitationId=invitation["id"])

    visit = create_visit(invitationId=invitation["id"], code="HAR4827-B")

    assert (visit["status"], visit["invitedByName"]) == ("pending", None)


def test_personal_data_is_erased_30_days_after_the_scheduled_time(
    invitation, create_invitation, runtime, factory, clock
):
    create_invitation(email="omar@example.com", scheduledAt="2026-03-04T10:00:00Z")
    clock.advance_time(days=31)

    sweep_invitations(runtime)

    assert {row.email for row in factory.list_rows(Invitation)} == {None, "omar@example.com"}
