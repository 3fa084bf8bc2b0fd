"""The part of an invitation that a terminal needs for check-in. It has no e-mail address."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import Session, col

from app.core.codes import normalize_code
from app.core.errors import NotFoundError
from app.core.schemas import ApiModel
from app.core.sql import AnyRow, AnySelect
from app.invitations.models import Invitation, InvitationStatus


class KioskInvitation(ApiModel):
    """`visitorName` and `purpose` are empty once the invitation is erased."""

    id: UUID
    code: str
    status: InvitationStatus
    date: date
    scheduled_at: datetime
    visitor_name: str
    company: str | None
    host_employee_id: UUID
    purpose: str


def select_kiosk_invitations() -> AnySelect:
    return select(
        col(Invitation.id),
        col(Invitation.code),
        col(Invitation.status),
        col(Invitation.site_date).label("date"),
        col(Invitation.scheduled_at),
        func.coalesce(Invitation.visitor_name, "").label("visitor_name"),
        col(Invitation.company),
        col(Invitation.host_employee_id),
        func.coalesce(Invitation.purpose, "").label("purpose"),
    )


def build_kiosk_invitation(row: AnyRow) -> KioskInvitation:
    return KioskInvitation.model_validate(row._asdict())


def find_invitation(session: Session, site_id: UUID, text: str) -> KioskInvitation:
    statement = select_kiosk_invitations().where(
        col(Invitation.site_id) == site_id, col(Invitation.code) == normalize_code(text)
    )
    row = session.connection().execute(statement).first()
    if row is None:
        raise NotFoundError("invitationUnknown", "No invitation of this site has that code", "code")
    return build_kiosk_invitation(row)
