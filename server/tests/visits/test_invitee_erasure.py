import pytest

from app.audit.models import AuditEntry
from tests.helpers import get_refusal
from tests.visits.actions import cancel_invitation, dump_database


def erase_invitee(client, invitation):
    return client.post(f"/invitations/{invitation['id']}/erasure")


@pytest.fixture
def list_invitation_ids(admin_client, site):
    def list_ids(**params):
        page = admin_client.get("/invitations", params={"siteId": site.id} | params).json()
        return {item["id"] for item in page["items"]}

    return list_ids


def test_search_finds_unused_invitations_of_past_days(
    invitation, create_invitation, create_visit, list_invitation_ids, clock
):
    create_visit(invitationId=create_invitation()["id"])
    create_invitation(visitorName="Omar Haddad")
    clock.advance_time(days=3)

    assert list_invitation_ids(search="LÉNA", excludeUsed=True) == {invitation["id"]}


def test_search_is_limited_to_its_dates(invitation, create_invitation, list_invitation_ids):
    expected = create_invitation(scheduledAt="2026-03-03T10:00:00Z")
    create_invitation(scheduledAt="2026-03-04T10:00:00Z")

    found_ids = list_invitation_ids(search="lena", startDate="2026-03-03", endDate="2026-03-03")

    assert found_ids == {expected["id"]}


def test_erasure_leaves_no_personal_data(invitation, create_invitation, admin_client, runtime):
    cancel_invitation(admin_client, create_invitation(email="Lena@Example.com", company=None))

    assert erase_invitee(admin_client, invitation).status_code == 204

    assert "fischer" not in dump_database(runtime).lower()
    assert "lena@" not in dump_database(runtime).lower()


@pytest.mark.parametrize("fields", [{"visitorName": "Omar Haddad"}, {"email": "lf@example.com"}])
def test_erasure_keeps_another_persons_invitation(
    invitation, create_invitation, admin_client, list_invitation_ids, fields
):
    other_invitation = create_invitation(**fields)

    erase_invitee(admin_client, invitation)

    assert list_invitation_ids() == {other_invitation["id"]}


def test_used_invitation_is_refused(invitation, create_visit, admin_client):
    create_visit(invitationId=invitation["id"])

    assert get_refusal(erase_invitee(admin_client, invitation)) == (409, "invitationUsed", None)


def test_erasure_is_audited(invitation, admin_client, admin, factory):
    erase_invitee(admin_client, invitation)

    [entry] = factory.list_rows(AuditEntry)
    assert (entry.action, entry.actor_id) == ("visitorErased", admin.id)
