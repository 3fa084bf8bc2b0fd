import struct

import pytest

from app.audit.models import AuditEntry
from app.core.face_vectors import encode_face_vector
from app.employees.models import Employee, FaceTemplate
from tests.employees.requests import CONSENT_AT, TEMPLATES, VECTORS, post_employee

NAN_TEMPLATE = encode_face_vector(struct.pack("<f", float("nan")) + VECTORS[0][4:])
SHORT_TEMPLATE = encode_face_vector(VECTORS[0][4:])


def test_three_templates_are_stored(admin_client, site, factory):
    response = post_employee(admin_client, site)

    assert response.status_code == 201
    assert {template.vector for template in factory.list_rows(FaceTemplate)} == set(VECTORS)


def test_response_has_no_pin_hash_or_template(admin_client, site):
    assert not {"pinHash", "templates"} & post_employee(admin_client, site).json().keys()


def test_pin_only_employee_has_no_model_id(admin_client, site):
    assert post_employee(admin_client, site, templates=[]).json()["modelId"] is None


def test_consent_without_a_version_gets_the_current_one(admin_client, site):
    body = post_employee(admin_client, site).json()

    assert (body["consentAt"], body["consentVersion"]) == (CONSENT_AT, 1)


def test_creation_is_audited(admin_client, site, factory):
    post_employee(admin_client, site)

    [entry] = factory.list_rows(AuditEntry)
    assert (entry.action, entry.subject_name) == ("employeeCreated", "Amara Okafor")


def test_creation_publishes_an_event(admin_client, site, events):
    employee_id = post_employee(admin_client, site).json()["id"]

    assert [(event.name, event.payload["ids"]) for event in events] == [
        ("employee:updated", [employee_id])
    ]


@pytest.mark.parametrize("number", ["E-7", "e-7", " E-7 "])
def test_duplicate_number_is_a_conflict(admin_client, site, factory, number):
    factory.create_employee(site, number="E-7")

    response = post_employee(admin_client, site, number=number)

    assert response.status_code == 409
    assert (response.json()["code"], response.json()["field"]) == ("employeeNumberTaken", "number")


def test_number_of_another_site_is_available(admin_client, site, other_site, factory):
    factory.create_employee(other_site, number="0042")

    assert post_employee(admin_client, site, number="0042").status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"templates": TEMPLATES[:2]}, "templates"),
        ({"templates": [*TEMPLATES, TEMPLATES[0]]}, "templates"),
        ({"templates": [*TEMPLATES[:2], SHORT_TEMPLATE]}, "templates.2"),
        ({"templates": [NAN_TEMPLATE, *TEMPLATES[1:]]}, "templates.0"),
        ({"modelId": None}, "modelId"),
        ({"consentAt": None}, "consentAt"),
        ({"pinHash": "1234"}, "pinHash"),
        ({"name": "  "}, "name"),
        ({"name": "A\0"}, "name"),
        ({"number": "1" * 33}, "number"),
        ({"email": "amara"}, "email"),
    ],
)
def test_bad_input_names_its_field(admin_client, site, factory, overrides, expected_field):
    response = post_employee(admin_client, site, **overrides)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)
    assert factory.list_rows(Employee) == []
