import math

import numpy as np
import pytest

from app.core.face_vectors import VECTOR_DIMENSION, VECTOR_DTYPE, encode_face_vector
from app.employees.models import FaceTemplate
from harness.samples import MODEL_ID


def create_similar_vector(similarity, scale=1):
    """Return a vector with this cosine similarity to the first axis."""
    components = np.zeros(VECTOR_DIMENSION, VECTOR_DTYPE)
    components[:2] = similarity * scale, math.sqrt(1 - similarity**2) * scale
    return components.tobytes()


def enrol_employee(factory, site, similarity, scale=3, **overrides):
    employee = factory.create_employee(site, has_templates=True, **overrides)
    vector = create_similar_vector(similarity, scale)
    factory.save_row(
        FaceTemplate(employee_id=employee.id, vector=vector, captured_at=employee.created_at)
    )
    return employee


def find_matching_name(client, site, **overrides):
    templates = [encode_face_vector(create_similar_vector(similarity)) for similarity in (-1, 1)]
    body = {"siteId": str(site.id), "templates": templates, "modelId": MODEL_ID} | overrides
    employee = client.post("/employees/face-match", json=body).json()["employee"]
    return employee and employee["name"]


@pytest.mark.parametrize(("similarity", "expected_name"), [(0.81, "Amara"), (0.79, None)])
def test_site_threshold_decides_the_match(admin_client, factory, site, similarity, expected_name):
    enrol_employee(factory, site, similarity, name="Amara")

    assert find_matching_name(admin_client, site) == expected_name


def test_best_match_wins_across_batches(admin_client, factory, site, monkeypatch):
    monkeypatch.setattr("app.employees.face_match.BATCH_SIZE", 2)
    employees = [enrol_employee(factory, site, similarity) for similarity in (0.9, 0.92, 0.91)]

    assert find_matching_name(admin_client, site) == employees[1].name


@pytest.mark.parametrize("scale", [3e38, 1e-30])
def test_extreme_vector_hides_no_match(admin_client, factory, site, scale):
    enrol_employee(factory, site, 0.5, scale)
    employee = enrol_employee(factory, site, 0.95)

    assert find_matching_name(admin_client, site) == employee.name


def test_inactive_employee_matches(admin_client, factory, site):
    employee = enrol_employee(factory, site, 0.95, active=False)

    assert find_matching_name(admin_client, site) == employee.name


def test_excluded_employee_does_not_match(admin_client, factory, site):
    employee = enrol_employee(factory, site, 0.95)

    assert find_matching_name(admin_client, site, excludedEmployeeId=str(employee.id)) is None


def test_template_of_another_model_does_not_match(admin_client, factory, site):
    enrol_employee(factory, site, 0.95, model_id="earlier-model")

    assert find_matching_name(admin_client, site) is None


def test_template_of_another_site_does_not_match(admin_client, factory, site, other_site):
    enrol_employee(factory, other_site, 0.95)

    assert find_matching_name(admin_client, site) is None
