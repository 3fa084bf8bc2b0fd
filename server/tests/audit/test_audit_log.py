from app.audit.models import AuditAction
from app.audit.queries import CATEGORIES_BY_ACTION
from app.audit.service import apply_changes, erase_audit_subject, record_audit_entry


def list_entries(client, **params):
    return client.get("/audit-entries", params=params).json()["items"]


def list_actions(client, **params):
    return [entry["action"] for entry in list_entries(client, **params)]


def test_entry_names_the_actor_and_only_the_changed_fields(admin_client, site):
    admin_client.patch(f"/sites/{site.id}", json={"matchThreshold": 0.85, "name": site.name})

    [entry] = list_entries(admin_client)

    assert (entry["action"], entry["actorName"]) == ("siteUpdated", "Ada Admin")
    assert entry["changes"] == [{"field": "matchThreshold", "oldValue": 0.8, "newValue": 0.85}]


def test_refused_change_leaves_no_entry(admin_client, admin):
    admin_client.delete(f"/users/{admin.id}")

    assert list_entries(admin_client) == []


def test_pages_run_from_newest_to_oldest(admin_client, site):
    for name in ("First", "Second", "Third"):
        admin_client.patch(f"/sites/{site.id}", json={"name": name})

    first_page = admin_client.get("/audit-entries", params={"limit": 2}).json()
    entries = first_page["items"] + list_entries(admin_client, cursor=first_page["nextCursor"])

    assert [entry["subjectName"] for entry in entries] == ["Third", "Second", "First"]


def test_category_filters_entries(admin_client, site, receptionist):
    admin_client.patch(f"/sites/{site.id}", json={"name": "Renamed"})
    admin_client.delete(f"/users/{receptionist.id}")

    assert list_actions(admin_client, category="users") == ["userRemoved"]


def test_site_filter_keeps_entries_without_a_site(admin_client, site, receptionist, factory):
    second_site = factory.create_site(organisation_id=site.organisation_id)
    admin_client.patch(f"/sites/{second_site.id}", json={"name": "Renamed"})
    admin_client.delete(f"/users/{receptionist.id}")

    assert list_actions(admin_client, siteId=site.id) == ["userRemoved"]


def test_other_organisations_see_no_entries(admin_client, other_admin_client, site):
    admin_client.patch(f"/sites/{site.id}", json={"name": "Renamed"})

    assert list_entries(other_admin_client) == []


def test_erasure_removes_the_name_and_note(admin_client, admin, employee, runtime, clock):
    with runtime.open_transaction() as session:
        record_audit_entry(
            session,
            admin,
            AuditAction.PUNCH_ADDED,
            clock.now,
            subject_id=employee.id,
            subject_name="Maya",
            details={"note": "Maya forgot", "kind": "out"},
        )
        erase_audit_subject(session, employee.id)

    [entry] = list_entries(admin_client)

    assert (entry["subjectName"], entry["details"]) == (None, {"kind": "out"})


def test_changes_omit_personal_and_secret_values(employee):
    changes = apply_changes(employee, {"name": "Maya", "pin_hash": "x"}, personal_fields=["name"])

    assert [change.model_dump(exclude_none=True) for change in changes] == [
        {"field": "name"},
        {"field": "pinHash"},
    ]


def test_every_action_has_a_category():
    assert set(CATEGORIES_BY_ACTION) == set(AuditAction)
