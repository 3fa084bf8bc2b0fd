from datetime import timedelta

import pytest

from harness.samples import MODEL_ID
from tests.employees.requests import list_names


@pytest.fixture
def mixed_employees(factory, site, clock):
    factory.create_punch(factory.create_employee(site, name="In", has_templates=True))
    absent_employee = factory.create_employee(site, name="In yesterday", has_templates=True)
    factory.create_punch(absent_employee, at=clock.now - timedelta(days=1))
    factory.create_employee(site, name="PIN only")
    factory.create_employee(site, name="Outdated", has_templates=True, model_id="earlier-model")
    factory.create_employee(site, name="Inactive", active=False)


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("d’ar", ["Niamh D'Arcy"]),
        ("jose", ["José Ruiz"]),
        (" RUIZ  josé ", ["José Ruiz"]),
        ("0042", ["José Ruiz"]),
        ("design", ["Niamh D'Arcy"]),
        ("%", []),
        ("_", []),
    ],
)
def test_search_matches_folded_words(admin_client, factory, site, search, expected_names):
    factory.create_employee(site, name="Niamh D'Arcy", department="Design")
    factory.create_employee(site, name="José Ruiz", number="0042")

    assert list_names(admin_client, site, search=search) == expected_names


def test_pages_are_ordered_by_folded_name(admin_client, factory, site):
    for name in ["Zoe", "Émile", "ben", "Emma"]:
        factory.create_employee(site, name=name)

    first_page = admin_client.get("/employees", params={"siteId": site.id, "limit": 2}).json()

    assert [item["name"] for item in first_page["items"]] == ["ben", "Émile"]
    assert list_names(admin_client, site, cursor=first_page["nextCursor"]) == ["Emma", "Zoe"]


@pytest.mark.usefixtures("mixed_employees")
@pytest.mark.parametrize(
    ("employee_filter", "expected_names"),
    [("clockedIn", ["In"]), ("noFace", ["Outdated", "PIN only"]), ("inactive", ["Inactive"])],
)
def test_filter_selects_its_employees(admin_client, site, employee_filter, expected_names):
    assert (
        list_names(admin_client, site, filter=employee_filter, modelId=MODEL_ID) == expected_names
    )


@pytest.mark.usefixtures("mixed_employees")
def test_counts_ignore_the_filter_and_the_page(admin_client, site):
    parameters = {"siteId": site.id, "filter": "inactive", "limit": 1, "modelId": MODEL_ID}

    counts = admin_client.get("/employees", params=parameters).json()["counts"]

    assert counts == {"all": 5, "clockedIn": 1, "noFace": 2, "inactive": 1}


@pytest.mark.usefixtures("mixed_employees")
def test_items_say_who_is_clocked_in(admin_client, site):
    items = admin_client.get("/employees", params={"siteId": site.id}).json()["items"]

    assert [item["name"] for item in items if item["isClockedIn"]] == ["In"]


def test_departments_are_distinct_and_sorted(admin_client, factory, site, other_site):
    for department in ["Sales", "design", "Sales", None]:
        factory.create_employee(site, department=department)
    factory.create_employee(other_site, department="Legal")

    response = admin_client.get("/departments", params={"siteId": site.id})

    assert response.json()["items"] == ["design", "Sales"]


def test_host_search_returns_names_of_active_employees(receptionist_client, factory, site):
    host = factory.create_employee(site, name="José Ruiz", pin_hash=None, consent_at=None)
    factory.create_employee(site, name="Josephine Bell", active=False)

    response = receptionist_client.get("/hosts", params={"siteId": site.id, "search": "jose"})

    assert response.json()["items"] == [{"id": str(host.id), "name": host.name, "department": None}]
