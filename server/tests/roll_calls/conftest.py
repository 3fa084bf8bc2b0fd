import pytest

from harness.samples import build_visit
from tests.roll_calls.devices import Device


@pytest.fixture
def phone(admin_client, site, clock):
    return Device(admin_client, site, clock)


@pytest.fixture
def desk(receptionist_client, site, clock):
    return Device(receptionist_client, site, clock)


@pytest.fixture
def kiosk(terminal_client, site, clock):
    return Device(terminal_client, site, clock)


@pytest.fixture
def clock_in(factory, site):
    def create_present_employee(name, at=None, **overrides):
        employee = factory.create_employee(site, name=name, **overrides)
        factory.create_punch(employee, "in", at)
        return employee

    return create_present_employee


@pytest.fixture
def amara(clock_in):
    return clock_in("Amara", department="Design")


@pytest.fixture
def ben(clock_in):
    return clock_in("Ben")


@pytest.fixture
def check_in(terminal_client, employee, clock):
    def create_visit(name, visit_id=None, **visitor_fields):
        body = build_visit(employee.id, clock.now, name=name, **visitor_fields)
        body["id"] = visit_id or body["id"]
        return terminal_client.post("/visits", json=body).raise_for_status().json()

    return create_visit
