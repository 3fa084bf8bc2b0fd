import pytest

from app.employees.models import FaceTemplate
from app.photos.storage import get_photo_path
from harness.samples import PIN_HASH
from tests.employees.requests import list_names, patch_employee, post_employee
from tests.visits.actions import dump_database


@pytest.fixture
def employee(factory, site):
    return factory.create_employee(
        site, has_templates=True, name="Amara Okafor", email="amara@example.com"
    )


def test_no_table_keeps_the_name_email_or_pin_hash(admin_client, runtime, employee):
    patch_employee(admin_client, employee, name="Amara Eze", email="amara.eze@example.com")

    admin_client.delete(f"/employees/{employee.id}")

    assert "amara" not in dump_database(runtime).lower()
    assert PIN_HASH not in dump_database(runtime)


def test_templates_are_deleted(admin_client, factory, employee):
    assert admin_client.delete(f"/employees/{employee.id}").status_code == 204
    assert factory.list_rows(FaceTemplate) == []


def test_punch_is_kept_without_its_snapshot(admin_client, factory, settings, site, employee):
    photo = factory.create_photo(site)
    punch = factory.create_punch(employee, photo_key=photo.id)

    admin_client.delete(f"/employees/{employee.id}")

    assert factory.reload_row(punch).photo_key is None
    assert not get_photo_path(settings.photo_directory, photo.id).exists()


def test_number_can_be_reused(admin_client, site, employee):
    admin_client.delete(f"/employees/{employee.id}")

    post_employee(admin_client, site, number=employee.number, name="Ben Larsen")

    assert list_names(admin_client, site) == ["Ben Larsen"]


def test_deletion_publishes_an_event(admin_client, employee, events):
    admin_client.delete(f"/employees/{employee.id}")

    assert [event.name for event in events] == ["employee:updated"]


def test_deleted_employee_cannot_be_edited(admin_client, employee):
    admin_client.delete(f"/employees/{employee.id}")

    assert patch_employee(admin_client, employee, name="Amara").json()["code"] == "employeeNotFound"


def test_another_organisation_cannot_delete(other_admin_client, employee):
    assert other_admin_client.delete(f"/employees/{employee.id}").status_code == 404
