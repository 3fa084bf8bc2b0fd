"""Status changes. Each locks the visit's row, so concurrent requests have one winner."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from app.auth.callers import Caller
from app.core.errors import ConflictError
from app.realtime.events import EventName, publish_event
from app.sites.access import build_site_filter
from app.terminals.clock_skew import correct_terminal_time
from app.terminals.models import Terminal
from app.users.models import AppUser
from app.visits.closure import close_visits
from app.visits.models import OPEN_STATUSES, Visit, VisitStatus
from app.visits.queries import VisitNotFoundError
from app.visits.schemas import VisitVerification
from app.visits.status import get_current_status

ERROR_CODES_BY_STATUS = {
    VisitStatus.ON_SITE: "visitAlreadyVerified",
    VisitStatus.REJECTED: "visitAlreadyRejected",
    VisitStatus.CHECKED_OUT: "visitAlreadyCheckedOut",
    VisitStatus.EXPIRED: "visitExpired",
}


def lock_visit(session: Session, caller: Caller, visit_id: UUID) -> Visit:
    visit = session.exec(
        select(Visit)
        .where(Visit.id == visit_id, build_site_filter(caller, col(Visit.site_id)))
        .with_for_update()
    ).first()
    if visit is None:
        raise VisitNotFoundError(visit_id)
    return visit


def verify_visit(
    session: Session, user: AppUser, visit_id: UUID, request: VisitVerification, now: datetime
) -> None:
    visit = lock_visit(session, user, visit_id)
    _require_status(visit, now, VisitStatus.PENDING)
    visit.status = VisitStatus.ON_SITE
    visit.verified_at = now
    visit.verified_by = user.id
    visit.id_type = request.id_type
    visit.id_last4 = request.id_last4
    publish_event(session, visit.site_id, EventName.VISIT_UPDATED, [visit.id])


def reject_visit(
    session: Session, user: AppUser, visit_id: UUID, reason: str, now: datetime
) -> None:
    visit = lock_visit(session, user, visit_id)
    _require_status(visit, now, VisitStatus.PENDING)
    visit.rejected_at = now
    visit.rejected_by = user.id
    visit.reject_reason = reason
    close_visits(session, [visit], VisitStatus.REJECTED)


def check_out_visit(
    session: Session, caller: Caller, visit_id: UUID, reported_at: datetime | None, now: datetime
) -> None:
    visit = lock_visit(session, caller, visit_id)
    check_out_at = max(visit.check_in_at, min(correct_terminal_time(reported_at or now, now), now))
    if isinstance(caller, Terminal) and reported_at:
        # A queued checkout is never refused. It applies if the visit was open when it was made.
        if visit.check_out_at or visit.rejected_at or check_out_at >= visit.expires_at:
            return
    else:
        _require_status(visit, now, *OPEN_STATUSES)
    visit.check_out_at = check_out_at
    visit.checked_out_by = caller.id if isinstance(caller, AppUser) else None
    close_visits(session, [visit], VisitStatus.CHECKED_OUT)


def _require_status(visit: Visit, now: datetime, *expected_statuses: VisitStatus) -> None:
    status = get_current_status(visit.status, visit.expires_at, now)
    if status not in expected_statuses:
        detail = f"Visit {visit.id} is {status}; expected {' or '.join(expected_statuses)}"
        raise ConflictError(ERROR_CODES_BY_STATUS[status], detail)
