import re

import pytest

from app.audit.models import AuditEntry
from app.visits.models import Visitor
from tests.helpers import get_refusal
from tests.visits.actions import FACE, dump_database, reject_visit, verify_visit


def erase_visitor(client, visit, **body):
    return client.post(f"/visits/{visit['id']}/erasure", json=body)


def test_erasure_leaves_no_personal_data_in_any_table_or_file(
    create_visit, create_invitation, admin_client, factory, site, runtime, clock
):
    visitor = FACE | {"phone": "+44 7700 900123", "photoKey": str(factory.create_photo(site).id)}
    visit = create_visit(visitor=visitor, invitationId=create_invitation()["id"])
    verify_visit(admin_client, visit)
    reject_visit(admin_client, create_visit(purpose="Lena's appeal"), "Lena had no ID")
    create_invitation(scheduledAt="2026-04-01T10:00:00Z")
    clock.advance_time(days=1)
    personal_data = re.compile(r"\b(lena|fischer|brightside|900123|7K2Q)\b", re.IGNORECASE)
    assert personal_data.search(dump_database(runtime))

    erase_visitor(admin_client, visit, includeOtherVisits=True)

    assert personal_data.findall(dump_database(runtime)) == []
    assert {(row.face_vector, row.photo_key) for row in factory.list_rows(Visitor)} == {
        (None, None)
    }
    assert factory.list_outbox_messages() == []
    assert list(runtime.settings.photo_directory.rglob("*.jpg")) == []


def test_erased_visit_stays_in_the_log_without_a_name(visit, admin_client, list_visits, clock):
    clock.advance_time(days=1)

    erase_visitor(admin_client, visit)

    [erased] = list_visits()
    assert erased["checkInAt"] == visit["checkInAt"]
    assert erased["visitor"]["name"] is None
    assert erased["visitor"]["erasedAt"] == "2026-03-03T09:00:00Z"


@pytest.mark.parametrize(
    ("include_other_visits", "expected_companies"),
    [(False, {"BRIGHTSIDE LTD", "Other GmbH"}), (True, {"Other GmbH"})],
)
def test_other_visits_with_the_same_name_and_company_are_erased_on_request(
    visit, create_visit, admin_client, list_visits, clock, include_other_visits, expected_companies
):
    create_visit(visitor={"company": "BRIGHTSIDE LTD"})
    create_visit(visitor={"company": "Other GmbH"})
    clock.advance_time(days=1)

    erase_visitor(admin_client, visit, includeOtherVisits=include_other_visits)

    assert {item["visitor"]["company"] for item in list_visits(search="lena")} == expected_companies


def test_preview_counts_matching_visits_of_the_organisation_only(
    visit, create_visit, admin_client, create_client, factory, other_site
):
    create_visit()
    create_visit(
        client=create_client(factory.create_terminal(other_site)),
        hostEmployeeId=str(factory.create_employee(other_site).id),
    )

    assert admin_client.get(f"/visits/{visit['id']}/erasure").json() == {"otherVisitCount": 1}


def test_erasure_keeps_the_invitations_of_other_people(
    visit, create_invitation, admin_client, site
):
    other_invitation = create_invitation(visitorName="Omar Haddad")
    reject_visit(admin_client, visit)

    erase_visitor(admin_client, visit)

    page = admin_client.get("/invitations", params={"siteId": site.id}).json()
    assert page["items"] == [other_invitation]


def test_terminals_are_told_to_remove_the_erased_invitation(
    visit, invitation, admin_client, terminal_client, site
):
    path = f"/sites/{site.id}/kiosk-data"
    cursor = terminal_client.get(path).json()["nextCursor"]
    reject_visit(admin_client, visit)

    erase_visitor(admin_client, visit)

    changes = terminal_client.get(path, params={"cursor": cursor})
    assert invitation["id"] in changes.text
    assert "Lena" not in changes.text


def test_open_visit_cannot_be_erased(visit, admin_client):
    assert get_refusal(erase_visitor(admin_client, visit)) == (409, "visitStillOpen", None)


def test_receptionist_cannot_erase(visit, receptionist_client):
    assert get_refusal(erase_visitor(receptionist_client, visit)) == (403, "forbidden", None)


def test_erasure_is_audited(visit, admin_client, admin, factory):
    reject_visit(admin_client, visit)

    erase_visitor(admin_client, visit)

    [entry] = factory.list_rows(AuditEntry)
    assert (entry.action, entry.actor_id) == ("visitorErased", admin.id)
    assert entry.details == {"visitCode": visit["code"], "visitCount": 1}
