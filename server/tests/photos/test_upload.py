from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from app.photos.images import MAX_PHOTO_BYTES
from app.photos.models import Photo
from harness.samples import create_jpeg
from tests.helpers import get_refusal, run_concurrently


def upload_photo(client, content, photo_key=None):
    data = {"id": str(photo_key)} if photo_key else {}
    return client.post("/photos", files={"file": ("photo.jpg", content, "image/jpeg")}, data=data)


def encode_image(image_format, size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


@pytest.fixture
def store_and_download(terminal_client, admin_client):
    def run_round_trip(content, photo_key=None):
        photo_key = upload_photo(terminal_client, content, photo_key).json()["photoKey"]
        return admin_client.get(f"/photos/{photo_key}").content

    return run_round_trip


@pytest.mark.parametrize("mode", ["1", "L", "P", "RGB", "RGBA"])
def test_png_is_stored_as_jpeg(store_and_download, mode):
    image = Image.open(BytesIO(store_and_download(encode_image("PNG", mode=mode))))

    assert (image.format, image.size) == ("JPEG", (40, 20))


def test_metadata_and_trailing_data_are_removed(store_and_download):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image("JPEG", exif=exif, comment="private", xmp=b"private") + b"private"

    assert b"private" not in store_and_download(content)


def test_exif_orientation_is_applied(store_and_download):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored = store_and_download(encode_image("JPEG", exif=exif))

    assert Image.open(BytesIO(stored)).size == (20, 40)


def test_large_photo_is_scaled_down(store_and_download):
    assert Image.open(BytesIO(store_and_download(create_jpeg(4000, 3000)))).size == (1280, 960)


def test_repeated_upload_keeps_the_first_image(store_and_download):
    photo_key = uuid4()
    first_image = store_and_download(create_jpeg(64, 48), photo_key)

    assert store_and_download(create_jpeg(10, 10), photo_key) == first_image


def test_concurrent_retries_store_one_photo(terminal_client, factory):
    photo_key = uuid4()

    responses = run_concurrently(
        *[lambda: upload_photo(terminal_client, create_jpeg(), photo_key)] * 3
    )

    assert [response.json() for response in responses] == [{"photoKey": str(photo_key)}] * 3
    assert len(factory.list_rows(Photo)) == 1


def test_key_of_another_site_is_refused(terminal_client, factory, other_site):
    response = upload_photo(terminal_client, create_jpeg(), factory.create_photo(other_site).id)

    assert get_refusal(response) == (409, "photoKeyTaken", "id")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", create_jpeg(640, 480)[:2000], encode_image("GIF")],
    ids=["empty", "text", "truncated", "gif"],
)
def test_invalid_image_is_refused(terminal_client, content):
    assert get_refusal(upload_photo(terminal_client, content)) == (422, "invalidImage", "file")


@pytest.mark.parametrize(
    "content",
    [
        create_jpeg().ljust(MAX_PHOTO_BYTES + 1),
        encode_image("JPEG", (4001, 4000), "L"),
        encode_image("PNG", (2001, 2000), "1"),
    ],
    ids=["bytes", "jpeg pixels", "png pixels"],
)
def test_oversized_image_is_refused(terminal_client, content):
    assert get_refusal(upload_photo(terminal_client, content)) == (413, "photoTooLarge", "file")


def test_unwritable_directory_gives_a_retryable_error(terminal_client, settings, factory):
    settings.photo_directory.touch()

    response = upload_photo(terminal_client, create_jpeg())

    assert get_refusal(response) == (503, "serviceUnavailable", None)
    assert factory.list_rows(Photo) == []
