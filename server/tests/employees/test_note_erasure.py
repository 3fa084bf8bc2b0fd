import pytest

from app.audit.models import AuditEntry
from app.employees.note_erasure import NameRedactor, extract_words
from app.punches.models import Punch, PunchCorrection
from tests.visits.actions import dump_database


@pytest.fixture
def employee(factory, site):
    return factory.create_employee(site, name="Amara Okafor")


def add_punch(client, employee, note):
    body = {"employeeId": str(employee.id), "kind": "in", "at": "2026-03-02T08:00:00Z"}
    return client.post("/punches", json=body | {"note": note}).raise_for_status().json()


def list_stored_notes(factory):
    punch_rows = factory.list_rows(Punch) + factory.list_rows(PunchCorrection)
    audit_notes = [entry.details.get("note") for entry in factory.list_rows(AuditEntry)]
    return [row.note for row in punch_rows] + list(filter(None, audit_notes))


def test_notes_on_own_punches_are_erased(admin_client, runtime, employee):
    punch = add_punch(admin_client, employee, "Ammy was at the dentist")
    admin_client.post(f"/punches/{punch['id']}/void", json={"note": "No dentist after all"})

    admin_client.delete(f"/employees/{employee.id}")

    assert "dentist" not in dump_database(runtime)


def test_name_is_redacted_in_each_copy_of_a_colleagues_note(admin_client, factory, site, employee):
    add_punch(admin_client, factory.create_employee(site, name="Ben Li"), "Covered for Amara")

    admin_client.delete(f"/employees/{employee.id}")

    assert list_stored_notes(factory) == ["Covered for […]"] * 3


def test_first_name_that_a_colleague_shares_is_kept(admin_client, factory, site, employee):
    add_punch(admin_client, factory.create_employee(site, name="Amara Eze"), "Amara forgot")

    admin_client.delete(f"/employees/{employee.id}").raise_for_status()

    assert list_stored_notes(factory) == ["Amara forgot"] * 3


def test_another_organisations_notes_are_kept(
    admin_client, other_admin_client, factory, other_site, employee
):
    add_punch(other_admin_client, factory.create_employee(other_site), "Ask Amara Okafor")

    admin_client.delete(f"/employees/{employee.id}").raise_for_status()

    assert list_stored_notes(factory) == ["Ask Amara Okafor"] * 3


@pytest.mark.parametrize(
    ("name", "note", "expected_note"),
    [
        ("José Ruiz", "swapped with jose ruiz.", "swapped with […] […]."),
        ("José Ruiz", "RUIZ, José: late", "[…], […]: late"),
        ("José Ruiz", "Took José’s shift", "Took […]’s shift"),
        ("José Ruiz", "Joseph agreed", "Joseph agreed"),
        ("Will Day", "Half day, will confirm", "Half day, will confirm"),
        ("प्रिया शर्मा", "प्रिया की जगह", "[…] की जगह"),
    ],
)
def test_only_the_name_is_redacted(name, note, expected_note):
    assert NameRedactor(extract_words(name), set()).redact_note(note) == expected_note
