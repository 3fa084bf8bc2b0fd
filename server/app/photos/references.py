"""The records that refer to photos."""

from uuid import UUID

from sqlmodel import Session, col, exists, select

from app.photos.models import Photo
from app.punches.models import Punch
from app.realtime.events import EventName, publish_event
from app.visits.models import Visit, Visitor

IS_VISITOR_PHOTO = exists().where(
    col(Visitor.photo_key) == Photo.id, col(Visitor.site_id) == Photo.site_id
)
IS_PUNCH_SNAPSHOT = exists().where(
    col(Punch.photo_key) == Photo.id, col(Punch.site_id) == Photo.site_id
)


def publish_photo_arrival(session: Session, site_id: UUID, photo_key: UUID) -> None:
    """Tell the desk to load the photo of a visit that it already shows."""
    visit_ids = session.exec(
        select(Visit.id)
        .join(Visitor)
        .where(Visitor.photo_key == photo_key, Visitor.site_id == site_id)
    ).all()
    if visit_ids:
        publish_event(session, site_id, EventName.VISIT_UPDATED, visit_ids)
