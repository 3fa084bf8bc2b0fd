from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import Session, col, update

from app.core.runtime import run_after_commit
from app.photos.models import Photo
from app.photos.storage import delete_photo_files


def delete_photos(session: Session, site_id: UUID, photo_keys: Iterable[UUID | None]) -> None:
    """Make the site's photos unreadable now, and delete their files after the commit."""
    key_array = literal(list(filter(None, photo_keys)), ARRAY(Uuid()))
    deleted_keys = session.scalars(
        update(Photo)
        .where(col(Photo.site_id) == site_id, col(Photo.id) == any_(key_array))
        .values(is_deleted=True)
        .returning(col(Photo.id))
    ).all()
    run_after_commit(
        session, lambda runtime: delete_photo_files(runtime.settings.photo_directory, deleted_keys)
    )
