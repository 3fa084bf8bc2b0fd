import pytest

from harness.samples import build_visit


@pytest.fixture
def host(factory, site):
    return factory.create_employee(
        site, name="Amara Okafor", department="Design", email="amara@example.com"
    )


@pytest.fixture
def post_visit(terminal_client, host, clock):
    def send_request(client=terminal_client, visitor=None, **overrides):
        visitor_fields = {"name": "Lena Fischer", "company": "Brightside Ltd"} | (visitor or {})
        body = build_visit(host.id, clock.now, **visitor_fields)
        return client.post("/visits", json=body | overrides)

    return send_request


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
    def send_request(**overrides):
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

    return send_request


@pytest.fixture
def create_invitation(post_invitation):
    return lambda **overrides: post_invitation(**overrides).raise_for_status().json()


@pytest.fixture
def invitation(create_invitation):
    return create_invitation()
