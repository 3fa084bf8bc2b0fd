from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Path, Response, UploadFile

from app.auth.dependencies import CurrentStaff, CurrentTerminal
from app.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession, limit_concurrency
from app.core.schemas import ApiModel
from app.photos import service
from app.photos.images import sanitize_image

router = APIRouter(prefix="/photos", tags=["photos"])

JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
# Bounds the memory that decoded images occupy.
DECODING_LIMIT = limit_concurrency(2)


class PhotoResponse(ApiModel):
    photo_key: UUID


@router.post("", status_code=201, dependencies=[DECODING_LIMIT])
def upload_photo(
    file: UploadFile,
    terminal: CurrentTerminal,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
    id: Annotated[UUID | None, Form()] = None,
) -> PhotoResponse:
    """Store a JPEG or PNG. `id` becomes the `photoKey` and makes the upload idempotent."""
    photo_key = id or uuid4()
    jpeg = sanitize_image(file.file)
    photo_directory = runtime.settings.photo_directory
    service.store_photo(session, photo_directory, terminal.site_id, photo_key, jpeg, now)
    return PhotoResponse(photo_key=photo_key)


@router.get("/{photoKey}", response_class=Response, responses={200: {"content": JPEG_CONTENT}})
def get_photo(
    photo_key: Annotated[UUID, Path(alias="photoKey")],
    user: CurrentStaff,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> Response:
    """Return the image. A receptionist can read visitors' photos only."""
    jpeg = service.read_photo(session, runtime.settings.photo_directory, user, photo_key)
    return Response(jpeg, media_type="image/jpeg")
