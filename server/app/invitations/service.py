from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from app.audit.models import AuditAction
from app.audit.service import record_audit_entry
from app.core.errors import ApiError, ConflictError, InvalidInputError, NotFoundError
from app.core.search import build_search_text
from app.core.settings import Settings
from app.core.site_time import get_day_bounds, get_site_date
from app.employees.models import Employee
from app.invitations.codes import generate_invitation_code
from app.invitations.erasure import erase_invitations
from app.invitations.mail import (
    InvitationMailContext,
    build_cancellation_mail,
    build_invitation_mail,
)
from app.invitations.models import Invitation, InvitationStatus
from app.invitations.schemas import InvitationCreate
from app.mail.service import cancel_mail, enqueue_mail
from app.realtime.events import EventName, publish_event
from app.sites.access import build_site_filter, get_site
from app.sites.models import Organisation, Site
from app.users.models import AppUser
from app.visits.hosts import get_host, require_available_host

MAX_LEAD_TIME = timedelta(days=366)
ERROR_CODES_BY_STATUS = {
    InvitationStatus.USED: "invitationUsed",
    InvitationStatus.CANCELLED: "invitationCancelled",
}


def create_invitation(
    session: Session, settings: Settings, user: AppUser, request: InvitationCreate, now: datetime
) -> None:
    site = get_site(session, user, request.site_id)
    require_available_host(get_host(session, site.id, request.host_employee_id))
    site_date = get_site_date(request.scheduled_at, site.time_zone)
    today = get_site_date(now, site.time_zone)
    if not today <= site_date <= today + MAX_LEAD_TIME:
        detail = f"scheduledAt is on {site_date}, outside {today} to {today + MAX_LEAD_TIME}"
        raise InvalidInputError("invitationDateOutOfRange", detail, "scheduledAt")

    inserted_id = session.scalar(
        insert(Invitation)
        .values(
            **request.model_dump(),
            code=generate_invitation_code(),
            status=InvitationStatus.EXPECTED,
            site_date=site_date,
            search_text=build_search_text(request.visitor_name, request.company),
            created_by=user.id,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(col(Invitation.id))
    )
    invitation = _lock_invitation(session, user, request.id)
    if inserted_id:
        _announce_invitation(session, settings, invitation, now)


def resend_invitation(
    session: Session, settings: Settings, user: AppUser, invitation_id: UUID, now: datetime
) -> None:
    invitation = _lock_invitation(session, user, invitation_id)
    _require_upcoming(session, invitation, now)
    if not settings.is_mail_enabled:
        raise ConflictError("mailNotConfigured", "SMTP_HOST is not set")
    _announce_invitation(session, settings, invitation, now)


def cancel_invitation(
    session: Session, settings: Settings, user: AppUser, invitation_id: UUID, now: datetime
) -> None:
    invitation = _lock_invitation(session, user, invitation_id)
    _require_upcoming(session, invitation, now)
    invitation.status = InvitationStatus.CANCELLED
    _announce_invitation(session, settings, invitation, now)


def erase_invitee(session: Session, admin: AppUser, invitation_id: UUID, now: datetime) -> None:
    invitation = _lock_invitation(session, admin, invitation_id)
    if invitation.status == InvitationStatus.USED:
        detail = f"Invitation {invitation_id} is used, so it is erased with its visit"
        raise ConflictError("invitationUsed", detail)
    # The name is compared too, because an assistant's address can receive several people's codes.
    erase_invitations(
        session,
        build_site_filter(admin, col(Invitation.site_id))
        & (col(Invitation.email) == invitation.email)
        & (func.lower(Invitation.visitor_name) == func.lower(invitation.visitor_name))
        & (col(Invitation.status) != InvitationStatus.USED),
    )
    record_audit_entry(
        session,
        admin,
        AuditAction.VISITOR_ERASED,
        now,
        site_id=invitation.site_id,
        subject_id=invitation_id,
    )


def redeem_invitation(session: Session, site_id: UUID, invitation_id: UUID, day: date) -> None:
    """Mark the invitation as used on `day`. A refusal raises an ApiError before any write."""
    invitation = session.exec(
        select(Invitation)
        .where(Invitation.id == invitation_id, Invitation.site_id == site_id)
        .with_for_update()
    ).first()
    if invitation is None:
        raise _create_not_found_error(invitation_id)
    _require_expected(invitation)
    if invitation.site_date != day:
        detail = f"Invitation {invitation_id} is valid on {invitation.site_date}, not on {day}"
        raise ConflictError("invitationWrongDay", detail)
    invitation.status = InvitationStatus.USED
    cancel_mail(session, [invitation_id])
    publish_event(session, site_id, EventName.INVITATION_UPDATED, [invitation_id])


def _create_not_found_error(invitation_id: UUID) -> ApiError:
    return NotFoundError("invitationUnknown", f"Invitation {invitation_id} does not exist")


def _lock_invitation(session: Session, user: AppUser, invitation_id: UUID) -> Invitation:
    invitation = session.exec(
        select(Invitation)
        .where(
            Invitation.id == invitation_id,
            col(Invitation.email).is_not(None),
            build_site_filter(user, col(Invitation.site_id)),
        )
        .with_for_update()
    ).first()
    if invitation is None:
        raise _create_not_found_error(invitation_id)
    return invitation


def _require_expected(invitation: Invitation) -> None:
    if error_code := ERROR_CODES_BY_STATUS.get(invitation.status):
        raise ConflictError(error_code, f"Invitation {invitation.id} is {invitation.status}")


def _require_upcoming(session: Session, invitation: Invitation, now: datetime) -> None:
    _require_expected(invitation)
    site = session.get_one(Site, invitation.site_id)
    if invitation.site_date < get_site_date(now, site.time_zone):
        detail = f"Invitation {invitation.id} was valid on {invitation.site_date}"
        raise ConflictError("invitationExpired", detail)


def _announce_invitation(
    session: Session, settings: Settings, invitation: Invitation, now: datetime
) -> None:
    """Send the invitation's current state to the clients and, by e-mail, to the visitor."""
    site = session.get_one(Site, invitation.site_id)
    publish_event(session, site.id, EventName.INVITATION_UPDATED, [invitation.id])
    cancel_mail(session, [invitation.id])
    if not settings.is_mail_enabled or invitation.email is None:
        return
    context = InvitationMailContext(
        invitation=invitation,
        organisation_name=session.get_one(Organisation, site.organisation_id).name,
        site_name=site.name,
        time_zone=site.time_zone,
        host_name=session.get_one(Employee, invitation.host_employee_id).name,
    )
    is_cancelled = invitation.status == InvitationStatus.CANCELLED
    build_mail = build_cancellation_mail if is_cancelled else build_invitation_mail
    _, day_end = get_day_bounds(invitation.site_date, site.time_zone)
    enqueue_mail(
        session,
        invitation.email,
        build_mail(context, now),
        now,
        expires_at=day_end,
        related_id=invitation.id,
    )
    invitation.emailed_at = now
