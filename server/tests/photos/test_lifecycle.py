from uuid import uuid4

import pytest

from app.photos.deletion import delete_photos
from app.photos.models import Photo
from app.photos.storage import get_photo_path
from app.photos.tasks import purge_photos
from harness.samples import build_visit, create_jpeg
from tests.helpers import get_refusal

PHOTO_NOT_FOUND = (404, "photoNotFound", None)


@pytest.fixture
def photo(factory, site):
    return factory.create_photo(site)


@pytest.fixture
def photo_path(photo, settings):
    return get_photo_path(settings.photo_directory, photo.id)


@pytest.fixture
def check_in_with_photo(terminal_client, employee, clock):
    return lambda photo_key: terminal_client.post(
        "/visits", json=build_visit(employee.id, clock.now, photoKey=str(photo_key))
    ).raise_for_status()


def test_receptionist_reads_a_visitor_photo(receptionist_client, photo, check_in_with_photo):
    check_in_with_photo(photo.id)

    response = receptionist_client.get(f"/photos/{photo.id}")

    assert response.content == create_jpeg()
    assert response.headers["Cache-Control"] == "no-store"


def test_receptionist_cannot_read_a_punch_snapshot(receptionist_client, photo, factory, employee):
    factory.create_punch(employee, photo_key=photo.id)

    assert get_refusal(receptionist_client.get(f"/photos/{photo.id}")) == PHOTO_NOT_FOUND


def test_reference_does_not_expose_another_organisations_photo(
    admin_client, factory, other_site, check_in_with_photo
):
    other_photo = factory.create_photo(other_site)
    check_in_with_photo(other_photo.id)

    assert get_refusal(admin_client.get(f"/photos/{other_photo.id}")) == PHOTO_NOT_FOUND


def test_photo_that_arrives_after_its_visit_updates_the_desk(
    terminal_client, check_in_with_photo, events
):
    photo_key = uuid4()
    visit_id = check_in_with_photo(photo_key).json()["id"]

    terminal_client.post("/photos", files={"file": create_jpeg()}, data={"id": str(photo_key)})

    assert (events[-1].name, events[-1].payload["ids"]) == ("visit:updated", [visit_id])


def test_missing_file_is_not_found(admin_client, photo, photo_path):
    photo_path.unlink()

    assert get_refusal(admin_client.get(f"/photos/{photo.id}")) == PHOTO_NOT_FOUND


def test_file_is_deleted_only_after_the_commit(runtime, site, photo, photo_path):
    with runtime.open_transaction() as session:
        delete_photos(session, site.id, [photo.id])
        assert photo_path.exists()

    assert not photo_path.exists()


def test_deletion_ignores_photos_of_other_sites(runtime, other_site, photo, photo_path):
    with runtime.open_transaction() as session:
        delete_photos(session, other_site.id, [photo.id])

    assert photo_path.exists()


def test_sweep_completes_an_interrupted_deletion(runtime, factory, site, settings):
    factory.create_photo(site, is_deleted=True)

    purge_photos(runtime)

    assert list(settings.photo_directory.rglob("*.jpg")) == []
    assert factory.list_rows(Photo) == []


@pytest.mark.parametrize(("age_days", "is_kept"), [(6, True), (7, False)])
def test_sweep_deletes_unreferenced_photos_after_7_days(
    runtime, photo_path, clock, age_days, is_kept
):
    clock.advance_time(days=age_days)

    purge_photos(runtime)

    assert photo_path.exists() is is_kept


def test_sweep_keeps_referenced_photos(
    runtime, factory, site, employee, check_in_with_photo, clock
):
    check_in_with_photo(factory.create_photo(site).id)
    factory.create_punch(employee, photo_key=factory.create_photo(site).id)
    clock.advance_time(days=8)

    purge_photos(runtime)

    assert len(factory.list_rows(Photo)) == 2
