"""What follows the end of a visit: stored expiry, erasure of the face vector, photo retention."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import Session, col, select, update

from app.mail.service import cancel_mail
from app.photos.deletion import delete_photos
from app.realtime.events import EventName, publish_events_by_site
from app.visits.models import Visit, Visitor, VisitStatus
from app.visits.status import build_overdue_filter

PHOTO_RETENTION = timedelta(days=30)
# For an open visit, this is the instant at which it will expire.
CLOSED_AT: ColumnElement[datetime | None] = func.coalesce(
    col(Visit.check_out_at), col(Visit.rejected_at), col(Visit.expires_at)
)


def close_visits(session: Session, visits: Sequence[Visit], status: VisitStatus) -> None:
    """Set the closed `status` on locked `visits`, and drop what only an open visit needs."""
    if not visits:
        return
    visit_ids = [visit.id for visit in visits]
    session.exec(update(Visit).where(col(Visit.id).in_(visit_ids)).values(status=status))
    session.exec(
        update(Visitor)
        .where(col(Visitor.id).in_([visit.visitor_id for visit in visits]))
        .values(face_vector=None, model_id=None)
    )
    cancel_mail(session, visit_ids)
    publish_events_by_site(session, EventName.VISIT_UPDATED, visits)


def expire_visits(session: Session, site_id: UUID, now: datetime) -> None:
    overdue_visits = session.exec(
        select(Visit)
        .where(Visit.site_id == site_id, build_overdue_filter(now))
        .order_by(col(Visit.id))
        .with_for_update()
    ).all()
    close_visits(session, overdue_visits, VisitStatus.EXPIRED)


def delete_old_visitor_photos(session: Session, site_id: UUID, now: datetime) -> None:
    is_due = (
        col(Visitor.site_id) == site_id,
        col(Visitor.photo_key).is_not(None),
        col(Visitor.id) == Visit.visitor_id,
        now - PHOTO_RETENTION >= CLOSED_AT,
    )
    delete_photos(session, site_id, session.exec(select(Visitor.photo_key).where(*is_due)).all())
    session.exec(update(Visitor).where(*is_due).values(photo_key=None))
