import logging
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.core.errors import ConflictError, NotFoundError, ServiceUnavailableError
from app.photos.models import Photo
from app.photos.references import IS_VISITOR_PHOTO, publish_photo_arrival
from app.photos.storage import get_photo_path, write_photo_file
from app.sites.access import build_site_filter
from app.users.models import AppUser, UserRole

logger = logging.getLogger(__name__)


def store_photo(
    session: Session,
    photo_directory: Path,
    site_id: UUID,
    photo_key: UUID,
    jpeg: bytes,
    now: datetime,
) -> None:
    """Store `jpeg`. Repeating `photo_key` within a site succeeds and keeps the first image."""
    inserted_key = session.scalar(
        insert(Photo)
        .values(id=photo_key, site_id=site_id, uploaded_at=now)
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(col(Photo.id))
    )
    if inserted_key is None:
        if session.get_one(Photo, photo_key).site_id != site_id:
            raise ConflictError("photoKeyTaken", f"id {photo_key} is already in use", "id")
        return
    try:
        write_photo_file(photo_directory, photo_key, jpeg)
    except OSError as error:
        logger.error("Cannot write to PHOTO_DIRECTORY: %s", error)
        raise ServiceUnavailableError(
            "serviceUnavailable", "The photo directory is not writable"
        ) from error
    publish_photo_arrival(session, site_id, photo_key)


def read_photo(session: Session, photo_directory: Path, user: AppUser, photo_key: UUID) -> bytes:
    statement = select(Photo.id).where(
        Photo.id == photo_key, ~col(Photo.is_deleted), build_site_filter(user, col(Photo.site_id))
    )
    if user.role != UserRole.ADMIN:
        statement = statement.where(IS_VISITOR_PHOTO)
    if session.exec(statement).first() is None:
        raise NotFoundError("photoNotFound", f"Photo {photo_key} does not exist")
    try:
        return get_photo_path(photo_directory, photo_key).read_bytes()
    except FileNotFoundError as error:
        logger.error("PHOTO_DIRECTORY has no file for photo %s", photo_key)
        raise NotFoundError("photoNotFound", f"The file of photo {photo_key} is missing") from error
