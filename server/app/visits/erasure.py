"""Erasure on a visitor's request. The visit's times, status and host stay in the log."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import Session, col, select, update

from app.audit.models import AuditAction
from app.audit.service import record_audit_entry
from app.core.errors import ConflictError
from app.invitations.erasure import erase_invitations
from app.invitations.models import Invitation, InvitationStatus
from app.mail.service import cancel_mail
from app.photos.deletion import delete_photos
from app.realtime.events import EventName, publish_events_by_site
from app.sites.access import build_site_filter
from app.users.models import AppUser
from app.visits.models import OPEN_STATUSES, Visit, Visitor
from app.visits.status import get_current_status
from app.visits.transitions import lock_visit

ERASED_VISITOR_VALUES = dict.fromkeys(
    ("name", "company", "phone", "photo_key", "face_vector", "model_id")
)
ERASED_VISIT_VALUES = dict.fromkeys(("purpose", "id_type", "id_last4", "reject_reason"))


def count_other_visits(session: Session, admin: AppUser, visit_id: UUID) -> int:
    visit = lock_visit(session, admin, visit_id)
    return session.exec(select(func.count()).where(_build_other_visit_filter(admin, visit))).one()


def erase_visitor(
    session: Session, admin: AppUser, visit_id: UUID, now: datetime, *, include_other_visits: bool
) -> int:
    """Erase the visitor of `visit_id`, and return the number of erased visits."""
    selected_visit = lock_visit(session, admin, visit_id)
    visits = [selected_visit]
    if include_other_visits:
        is_other_visit = _build_other_visit_filter(admin, selected_visit)
        visits += session.exec(select(Visit).where(is_other_visit).with_for_update())
    for visit in visits:
        if get_current_status(visit.status, visit.expires_at, now) in OPEN_STATUSES:
            detail = f"Visit {visit.id} is {visit.status}, so a roll call needs the visitor's name"
            raise ConflictError("visitStillOpen", detail)

    is_redeemed = col(Invitation.id).in_([visit.invitation_id for visit in visits])
    is_unused_by_same_visitor = (
        build_site_filter(admin, col(Invitation.site_id))
        & (col(Invitation.search_text) == selected_visit.search_text)
        & (col(Invitation.status) != InvitationStatus.USED)
    )
    erase_invitations(session, is_redeemed | is_unused_by_same_visitor)
    _erase_visits(session, visits, now)
    record_audit_entry(
        session,
        admin,
        AuditAction.VISITOR_ERASED,
        now,
        site_id=selected_visit.site_id,
        subject_id=selected_visit.visitor_id,
        details={"visitCode": selected_visit.code, "visitCount": len(visits)},
    )
    return len(visits)


def _build_other_visit_filter(admin: AppUser, visit: Visit) -> ColumnElement[bool]:
    """Match the organisation's other visits with the same name and company."""
    return (
        build_site_filter(admin, col(Visit.site_id))
        & (col(Visit.search_text) == visit.search_text)
        & (col(Visit.search_text) != "")
        & (col(Visit.id) != visit.id)
    )


def _erase_visits(session: Session, visits: Sequence[Visit], now: datetime) -> None:
    visit_ids = [visit.id for visit in visits]
    is_selected = col(Visitor.id).in_([visit.visitor_id for visit in visits])
    photo_keys = session.exec(select(Visitor.photo_key).where(is_selected)).all()
    for site_id in {visit.site_id for visit in visits}:
        delete_photos(session, site_id, photo_keys)
    session.exec(update(Visitor).where(is_selected).values(**ERASED_VISITOR_VALUES, erased_at=now))
    session.exec(
        update(Visit)
        .where(col(Visit.id).in_(visit_ids))
        .values(**ERASED_VISIT_VALUES, search_text="")
    )
    cancel_mail(session, visit_ids)
    publish_events_by_site(session, EventName.VISIT_UPDATED, visits)
