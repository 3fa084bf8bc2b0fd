from uuid import uuid4

import pytest


@pytest.fixture
def host(factory, site):
    return factory.create_employee(
        site, name="Amara Okafor", department="Design", email="amara@example.com"
    )


@pytest.fixture
def post_visit(terminal_client, host, clock):
    def post(client=terminal_client, visitor=None, **overrides):
        body = {
            "id": str(uuid4()),
            "visitor": {"name": "Lena Fischer", "company": "Brightside Ltd"} | (visitor or {}),
            "hostEmployeeId": str(host.id),
            "purpose": "Meeting",
            "checkInAt": clock.now.isoformat(),
            "agreementAcceptedAt": clock.now.isoformat(),
        }
        return client.post("/visits", json=body | overrides)

    return post


@pytest.fixture
def create_visit(post_visit):
    return lambda **overrides: post_visit(**overrides).raise_for_status().json()


@pytest.fixture
def visit(create_visit):
    return create_visit()


@pytest.fixture
def list_visits(receptionist_client, site):
    def list_items(**params):
        response = receptionist_client.get("/visits", params={"siteId": site.id} | params)
        return response.raise_for_status().json()["items"]

    return list_items


@pytest.fixture
def post_invitation(receptionist_client, site, host):
    def post(**overrides):
        body = {
            "siteId": str(site.id),
            "visitorName": "Lena Fischer",
            "company": "Brightside Ltd",
            "email": "lena@example.com",
            "hostEmployeeId": str(host.id),
            "purpose": "Interview",
            "scheduledAt": "2026-03-02T14:30:00Z",
        }
        return receptionist_client.post("/invitations", json=body | overrides)

    return post


@pytest.fixture
def create_invitation(post_invitation):
    return lambda **overrides: post_invitation(**overrides).raise_for_status().json()


@pytest.fixture
def invitation(create_invitation):
    return create_invitation()
