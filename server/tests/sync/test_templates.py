import json

import pytest

from app.core.face_vectors import encode_face_vector
from app.employees.models import FaceTemplate
from app.sync.templates import PAGE_SIZE
from harness.samples import MODEL_ID

BYTES_PER_SECOND = 2_000_000 / 8


@pytest.fixture
def employee(factory, site):
    return factory.create_employee(site, has_templates=True)


def test_the_stored_vectors_are_sent(template_feed, employee, factory):
    rows = sorted(factory.list_rows(FaceTemplate), key=lambda row: row.id)
    vectors = [encode_face_vector(row.vector) for row in rows]

    assert template_feed.read_round("items") == [
        {"employeeId": str(employee.id), "modelId": MODEL_ID, "templates": vectors}
    ]


def test_a_full_sync_omits_inactive_and_other_sites_employees(
    template_feed, factory, site, other_site
):
    factory.create_employee(site, has_templates=True, active=False)
    factory.create_employee(other_site, has_templates=True)

    assert template_feed.read_round("items") == []


@pytest.mark.parametrize(
    ("method", "body"),
    [("DELETE", None), ("PATCH", {"active": False}), ("PATCH", {"templates": []})],
)
def test_deletion_deactivation_and_withdrawal_remove_the_templates(
    template_feed, admin_client, employee, method, body
):
    template_feed.read_round("items")

    admin_client.request(method, f"/employees/{employee.id}", json=body).raise_for_status()

    assert template_feed.read_round("items") == [
        {"employeeId": str(employee.id), "modelId": None, "templates": []}
    ]


def test_reactivation_sends_the_templates_again(template_feed, admin_client, employee):
    admin_client.patch(f"/employees/{employee.id}", json={"active": False})
    template_feed.read_round("items")

    admin_client.patch(f"/employees/{employee.id}", json={"active": True})

    assert [len(item["templates"]) for item in template_feed.read_round("items")] == [3]


@pytest.mark.usefixtures("employee")
def test_a_full_page_takes_at_most_5_seconds_at_2_megabits(template_feed):
    [item] = template_feed.read_round("items")

    assert len(json.dumps(item)) * PAGE_SIZE / BYTES_PER_SECOND <= 5
