import pytest

from app.audit.models import AuditEntry
from app.employees.models import FaceTemplate
from harness.samples import PIN_HASH
from tests.employees.requests import CONSENT_AT, FACE_FIELDS, VECTORS, list_names, patch_employee


@pytest.fixture
def enrolled_employee(factory, site):
    return factory.create_employee(
        site, has_templates=True, department="Design", email="amara@example.com"
    )


@pytest.fixture
def imported_employee(factory, site):
    return factory.create_employee(site, pin_hash=None, consent_at=None, consent_version=None)


def test_absent_fields_keep_their_values(admin_client, enrolled_employee):
    original_body = admin_client.get(f"/employees/{enrolled_employee.id}").json()

    response = patch_employee(admin_client, enrolled_employee, active=False)

    assert response.json() == original_body | {"active": False}


def test_null_or_blank_clears_an_optional_field(admin_client, enrolled_employee):
    body = patch_employee(admin_client, enrolled_employee, department=None, email=" ").json()

    assert (body["department"], body["email"]) == (None, None)


def test_new_name_is_searchable(admin_client, site, employee):
    patch_employee(admin_client, employee, name="Zoë Müller")

    assert list_names(admin_client, site, search="muller") == ["Zoë Müller"]


def test_number_of_another_employee_is_a_conflict(admin_client, employee, enrolled_employee):
    response = patch_employee(admin_client, employee, number=enrolled_employee.number)

    assert (response.status_code, response.json()["field"]) == (409, "number")


def test_new_templates_replace_the_stored_ones(admin_client, factory, enrolled_employee):
    patch_employee(admin_client, enrolled_employee, **FACE_FIELDS)

    assert {template.vector for template in factory.list_rows(FaceTemplate)} == set(VECTORS)


def test_new_templates_mark_the_employee_for_sync(admin_client, factory, enrolled_employee):
    patch_employee(admin_client, enrolled_employee, **FACE_FIELDS)

    assert factory.reload_row(enrolled_employee).change_txid > enrolled_employee.change_txid


def test_withdrawal_deletes_the_templates_and_keeps_the_pin(
    admin_client, factory, enrolled_employee
):
    response = patch_employee(admin_client, enrolled_employee, templates=[])

    assert response.json()["modelId"] is None
    assert factory.list_rows(FaceTemplate) == []
    assert factory.reload_row(enrolled_employee).pin_hash == PIN_HASH


@pytest.mark.parametrize(
    ("body", "expected_actions"),
    [
        ({"department": "Sales"}, ["employeeUpdated"]),
        ({"department": "Design"}, []),
        (FACE_FIELDS, ["faceEnrolled"]),
        ({"templates": []}, ["faceConsentWithdrawn"]),
    ],
)
def test_change_is_audited(admin_client, factory, enrolled_employee, body, expected_actions):
    patch_employee(admin_client, enrolled_employee, **body)

    assert [entry.action for entry in factory.list_rows(AuditEntry)] == expected_actions


def test_first_templates_need_a_new_consent(admin_client, employee):
    assert patch_employee(admin_client, employee, **FACE_FIELDS).json()["code"] == "consentRequired"


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [({"pinHash": PIN_HASH}, "consentAt"), ({"consentAt": CONSENT_AT, **FACE_FIELDS}, "pinHash")],
)
def test_partial_enrolment_is_refused(admin_client, imported_employee, body, expected_field):
    response = patch_employee(admin_client, imported_employee, **body)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


def test_imported_employee_is_enrolled_with_consent_and_pin(admin_client, imported_employee):
    body = patch_employee(
        admin_client, imported_employee, pinHash=PIN_HASH, consentAt=CONSENT_AT, consentVersion=2
    ).json()

    assert (body["consentAt"], body["consentVersion"]) == (CONSENT_AT, 2)
