from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case
from sqlmodel import Session, col, update

from app.invitations.models import Invitation, InvitationStatus
from app.mail.service import cancel_mail
from app.realtime.events import EventName, publish_events_by_site

INVITATION_RETENTION = timedelta(days=30)


def erase_invitations(session: Session, condition: ColumnElement[bool]) -> None:
    """Erase the matching invitations and their unsent e-mail, and cancel the unused ones."""
    is_expected = col(Invitation.status) == InvitationStatus.EXPECTED
    rows = session.exec(
        update(Invitation)
        .where(col(Invitation.email).is_not(None), condition)
        .values(
            visitor_name=None,
            company=None,
            email=None,
            purpose=None,
            search_text="",
            status=case((is_expected, InvitationStatus.CANCELLED.value), else_=Invitation.status),
        )
        .returning(col(Invitation.site_id), col(Invitation.id))
    ).all()
    cancel_mail(session, [row.id for row in rows])
    publish_events_by_site(session, EventName.INVITATION_UPDATED, rows)


def erase_old_invitations(session: Session, now: datetime) -> None:
    erase_invitations(session, col(Invitation.scheduled_at) <= now - INVITATION_RETENTION)
