import pytest

from app.sites.models import SupersededAgreement
from tests.helpers import get_refusal

SITE_BODY = {"name": "Annex", "timeZone": "Asia/Kolkata", "codePrefix": "ANX"}


@pytest.fixture
def new_admin_client(create_client, factory, site):
    """An admin whose organisation has no site yet."""
    organisation = factory.create_organisation(name="")
    return create_client(factory.create_user(site, organisation_id=organisation.id))


def test_first_site_names_the_organisation(new_admin_client):
    response = new_admin_client.post("/sites", json=SITE_BODY | {"organisationName": "Acme"})

    assert response.json()["organisationName"] == "Acme"
    assert new_admin_client.get("/sites").json()["items"] == [response.json()]


def test_first_site_requires_an_organisation_name(new_admin_client):
    response = new_admin_client.post("/sites", json=SITE_BODY)

    assert get_refusal(response) == (422, "validationFailed", "organisationName")


def test_new_site_has_the_default_settings(admin_client):
    site = admin_client.post("/sites", json=SITE_BODY).json()

    assert site["matchThreshold"] == 0.8
    assert site["pinFallback"] is True
    assert site["livenessEnabled"] is True


def test_sites_are_listed_oldest_first(admin_client, other_site, clock):
    clock.advance_time(days=1)
    admin_client.post("/sites", json=SITE_BODY)

    sites = admin_client.get("/sites").json()["items"]

    assert [site["name"] for site in sites] == ["Harbour House", "Annex"]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  North \n Wing ", "North Wing"),
        ("codePrefix", " nyc ", "NYC"),
        ("timeZone", "america/new york", "America/New_York"),
        ("timeZone", "Asia/Calcutta", "Asia/Calcutta"),
        ("matchThreshold", 0.6, 0.6),
        ("matchThreshold", 0.95, 0.95),
        ("pinFallback", False, False),
        ("livenessEnabled", False, False),
        ("organisationName", "Acme", "Acme"),
        ("agreementText", "One\r\n\r\nTwo\n", "One\n\nTwo"),
    ],
)
def test_update_stores_the_normalized_value(admin_client, site, field, value, expected):
    admin_client.patch(f"/sites/{site.id}", json={field: value})

    assert admin_client.get(f"/sites/{site.id}").json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "x" * 121),
        ("codePrefix", "AB"),
        ("codePrefix", "AB1"),
        ("timeZone", "Mars/Olympus"),
        ("timeZone", "localtime"),
        ("matchThreshold", 0.59),
        ("matchThreshold", 0.96),
        ("agreementText", ""),
    ],
)
def test_invalid_value_is_a_field_error(admin_client, site, field, value):
    response = admin_client.patch(f"/sites/{site.id}", json={field: value})

    assert get_refusal(response) == (422, "validationFailed", field)


def test_new_agreement_gets_a_new_version_and_the_old_text_is_kept(admin_client, site, factory):
    response = admin_client.patch(f"/sites/{site.id}", json={"agreementText": "New terms"})

    [superseded] = factory.list_rows(SupersededAgreement)
    assert response.json()["agreementVersion"] == 2
    assert (superseded.version, superseded.text) == (1, site.agreement_text)


def test_unchanged_agreement_keeps_its_version(admin_client, site):
    response = admin_client.patch(f"/sites/{site.id}", json={"agreementText": site.agreement_text})

    assert response.json()["agreementVersion"] == 1


def test_update_publishes_an_event(admin_client, site, events):
    admin_client.patch(f"/sites/{site.id}", json={"pinFallback": False})

    assert [event.name for event in events] == ["site:updated"]
