"""Check-in. A request with a `code` was completed offline, so it is recorded, not judged."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from app.core.errors import ApiError, ConflictError
from app.core.search import build_search_text
from app.core.settings import Settings
from app.core.site_time import get_site_date
from app.core.sql import acquire_advisory_lock
from app.invitations.service import redeem_invitation
from app.mail.service import enqueue_mail
from app.realtime.events import EventName, publish_event
from app.sites.models import Site
from app.terminals.clock_skew import correct_terminal_time
from app.terminals.models import Terminal
from app.visits.closure import expire_visits
from app.visits.codes import choose_visit_code
from app.visits.expiry import compute_expiry
from app.visits.hosts import get_host, is_host_available, require_available_host
from app.visits.mail import build_arrival_mail
from app.visits.models import OPEN_STATUSES, Visit, Visitor, VisitStatus
from app.visits.schemas import VisitCreate
from app.visits.transitions import lock_visit

# A checkout that follows in the terminal's queue arrives within this time and cancels the e-mail.
OFFLINE_MAIL_DELAY = timedelta(minutes=1)


def check_in_visitor(
    session: Session, settings: Settings, terminal: Terminal, request: VisitCreate, now: datetime
) -> None:
    site = session.get_one(Site, terminal.site_id)
    # Serialises the site's check-ins, so that neither an id nor a code is stored twice.
    acquire_advisory_lock(session, f"check-in:{site.id}")
    # Releases yesterday's codes even while the worker is down.
    expire_visits(session, site.id, now)

    if session.exec(select(Visit.id).where(Visit.id == request.id)).first():
        _replace_code(session, lock_visit(session, terminal, request.id), request.code)
        return

    host = get_host(session, site.id, request.host_employee_id)
    if request.code is None:
        require_available_host(host)
    visit, visitor = _insert_visit(session, site, terminal, request, now)
    publish_event(session, site.id, EventName.VISIT_CREATED, [visit.id])

    is_waiting = visit.status == VisitStatus.PENDING
    if is_waiting and settings.is_mail_enabled and is_host_available(host) and host.email:
        enqueue_mail(
            session,
            host.email,
            build_arrival_mail(site, visit, visitor),
            now + OFFLINE_MAIL_DELAY if request.code else now,
            expires_at=visit.expires_at,
            related_id=visit.id,
        )


def _insert_visit(
    session: Session, site: Site, terminal: Terminal, request: VisitCreate, now: datetime
) -> tuple[Visit, Visitor]:
    check_in_at = correct_terminal_time(request.check_in_at, now)
    expires_at = compute_expiry(check_in_at, site.time_zone)
    is_open = now < expires_at
    if request.code and is_open:
        _require_unused_code(session, site.id, request.code)

    omitted_fields = None if is_open else {"face_vector", "model_id"}
    visitor = Visitor(site_id=site.id, **request.visitor.model_dump(exclude=omitted_fields))
    session.add(visitor)
    session.flush()
    visit = Visit(
        id=request.id,
        site_id=site.id,
        terminal_id=terminal.id,
        visitor_id=visitor.id,
        host_employee_id=request.host_employee_id,
        invitation_id=_redeem_invitation(session, site, request, check_in_at),
        purpose=request.purpose,
        code=request.code or _assign_code(session, site),
        status=VisitStatus.PENDING if is_open else VisitStatus.EXPIRED,
        search_text=build_search_text(visitor.name, visitor.company),
        agreement_accepted_at=correct_terminal_time(request.agreement_accepted_at, now),
        agreement_version=request.agreement_version or site.agreement_version,
        check_in_at=check_in_at,
        expires_at=expires_at,
    )
    session.add(visit)
    return visit, visitor


def _redeem_invitation(
    session: Session, site: Site, request: VisitCreate, check_in_at: datetime
) -> UUID | None:
    if request.invitation_id is None:
        return None
    check_in_date = get_site_date(check_in_at, site.time_zone)
    try:
        redeem_invitation(session, site.id, request.invitation_id, check_in_date)
    except ApiError:
        if request.code is None:
            raise
        # The terminal could not know. The visit is stored as one without an invitation.
        return None
    return request.invitation_id


def _replace_code(session: Session, visit: Visit, offline_code: str | None) -> None:
    """Store the code that the terminal showed after the response to its first attempt was lost."""
    if offline_code is None or offline_code == visit.code:
        return
    if visit.status in OPEN_STATUSES:
        _require_unused_code(session, visit.site_id, offline_code)
    visit.code = offline_code
    publish_event(session, visit.site_id, EventName.VISIT_UPDATED, [visit.id])


def _get_open_codes(session: Session, site_id: UUID) -> set[str]:
    is_open = col(Visit.status).in_(OPEN_STATUSES)
    return set(session.exec(select(Visit.code).where(Visit.site_id == site_id, is_open)))


def _require_unused_code(session: Session, site_id: UUID, code: str) -> None:
    if code in _get_open_codes(session, site_id):
        raise ConflictError("visitCodeInUse", f"Another open visit has code {code!r}", "code")


def _assign_code(session: Session, site: Site) -> str:
    code = choose_visit_code(site.code_prefix, _get_open_codes(session, site.id))
    if code is None:
        raise ConflictError("visitCodesExhausted", f"Site {site.id} has no unused visit code")
    return code
