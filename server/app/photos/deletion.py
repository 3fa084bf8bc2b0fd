from collections.abc import Iterable
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import any_
from sqlmodel import Session, col, delete, update

from app.core.runtime import run_after_commit
from app.core.sql import build_uuid_array
from app.photos.models import Photo
from app.photos.references import IS_PUNCH_SNAPSHOT, IS_VISITOR_PHOTO
from app.photos.storage import delete_photo_files

# Long enough for an admin to retry the failed punch or visit that the photo belongs to.
UNREFERENCED_RETENTION = timedelta(days=7)


def delete_photos(session: Session, site_id: UUID, photo_keys: Iterable[UUID | None]) -> None:
    """Make the site's photos unreadable now, and delete their files after the commit."""
    key_array = build_uuid_array(list(filter(None, photo_keys)))
    deleted_keys = session.scalars(
        update(Photo)
        .where(col(Photo.site_id) == site_id, col(Photo.id) == any_(key_array))
        .values(is_deleted=True)
        .returning(col(Photo.id))
    ).all()
    run_after_commit(
        session, lambda runtime: delete_photo_files(runtime.settings.photo_directory, deleted_keys)
    )


def purge_photos(session: Session, photo_directory: Path, now: datetime) -> None:
    """Remove deleted and unreferenced photos. If a file remains, so do the rows, for a retry."""
    is_old = col(Photo.uploaded_at) <= now - UNREFERENCED_RETENTION
    purged_keys = session.scalars(
        delete(Photo)
        .where(col(Photo.is_deleted) | (is_old & ~IS_VISITOR_PHOTO & ~IS_PUNCH_SNAPSHOT))
        .returning(col(Photo.id))
    )
    delete_photo_files(photo_directory, purged_keys)
