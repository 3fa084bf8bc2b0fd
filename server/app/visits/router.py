from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import StreamingResponse

from app.audit.models import AuditAction
from app.audit.service import record_audit_entry
from app.auth.dependencies import CurrentAdmin, CurrentCaller, CurrentStaff, CurrentTerminal
from app.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession
from app.core.site_time import get_site_date
from app.exports.response import EXPORT_RESPONSES, create_export_response
from app.sites.access import get_site
from app.visits import erasure, queries, transitions
from app.visits.check_in import check_in_visitor
from app.visits.export import VISIT_SHEET, generate_visit_rows
from app.visits.kiosk import KioskVisit, find_open_visit
from app.visits.schemas import (
    CodeLookup,
    ErasurePreview,
    ErasureResult,
    VisitCheckout,
    VisitCreate,
    VisitExportQuery,
    VisitListQuery,
    VisitorErasure,
    VisitPage,
    VisitRejection,
    VisitResponse,
    VisitVerification,
)

router = APIRouter(tags=["visits"])

VisitId = Annotated[UUID, Path(alias="id")]


@router.post("/visits", status_code=201)
def create_visit(
    body: VisitCreate,
    terminal: CurrentTerminal,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> VisitResponse:
    """Check a visitor in. Idempotent by `id`; a repeat with `code` replaces the stored code."""
    check_in_visitor(session, runtime.settings, terminal, body, now)
    return queries.read_visit(session, terminal, body.id, now)


@router.get("/visits")
def list_visits(
    query: Annotated[VisitListQuery, Query()],
    user: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
) -> VisitPage:
    """List visits, latest check-in first."""
    return queries.list_visits(session, get_site(session, user, query.site_id), query, now)


@router.get("/visits/export", response_class=StreamingResponse, responses=EXPORT_RESPONSES)
def export_visits(
    query: Annotated[VisitExportQuery, Query()],
    user: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
) -> StreamingResponse:
    site = get_site(session, user, query.site_id)
    # The search text is omitted, because it can be the name of a visitor who is erased later.
    details = query.model_dump(by_alias=True, exclude={"site_id", "search"}, exclude_none=True)
    record_audit_entry(
        session, user, AuditAction.VISITOR_LOG_EXPORTED, now, site_id=site.id, details=details
    )
    file_stem = f"visitors-{get_site_date(now, site.time_zone)}"
    rows = generate_visit_rows(session, site, query, now)
    return create_export_response(query.format, file_stem, [VISIT_SHEET], rows)


@router.post("/visits/lookup")
def look_up_visit(
    body: CodeLookup, terminal: CurrentTerminal, session: DatabaseSession, now: CurrentTime
) -> KioskVisit:
    """Find the open visit with a typed code."""
    return find_open_visit(session, terminal.site_id, body.code, now)


@router.get("/visits/{id}")
def get_visit(
    visit_id: VisitId, user: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> VisitResponse:
    return queries.read_visit(session, user, visit_id, now)


@router.post("/visits/{id}/verify")
def verify_visit(
    visit_id: VisitId,
    body: VisitVerification,
    user: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
) -> VisitResponse:
    transitions.verify_visit(session, user, visit_id, body, now)
    return queries.read_visit(session, user, visit_id, now)


@router.post("/visits/{id}/reject")
def reject_visit(
    visit_id: VisitId,
    body: VisitRejection,
    user: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
) -> VisitResponse:
    transitions.reject_visit(session, user, visit_id, body.reason, now)
    return queries.read_visit(session, user, visit_id, now)


@router.post("/visits/{id}/checkout")
def check_out_visit(
    visit_id: VisitId,
    caller: CurrentCaller,
    session: DatabaseSession,
    now: CurrentTime,
    body: VisitCheckout | None = None,
) -> VisitResponse:
    """Close an open visit. A terminal's request with `checkOutAt` is idempotent."""
    reported_at = body.check_out_at if body else None
    transitions.check_out_visit(session, caller, visit_id, reported_at, now)
    return queries.read_visit(session, caller, visit_id, now)


@router.get("/visits/{id}/erasure")
def preview_erasure(
    visit_id: VisitId, admin: CurrentAdmin, session: DatabaseSession
) -> ErasurePreview:
    return ErasurePreview(other_visit_count=erasure.count_other_visits(session, admin, visit_id))


@router.post("/visits/{id}/erasure")
def erase_visitor(
    visit_id: VisitId,
    body: VisitorErasure,
    admin: CurrentAdmin,
    session: DatabaseSession,
    now: CurrentTime,
) -> ErasureResult:
    """Erase the personal data, photo and invitations of a closed visit's visitor."""
    erased_visit_count = erasure.erase_visitor(
        session, admin, visit_id, now, include_other_visits=body.include_other_visits
    )
    return ErasureResult(erased_visit_count=erased_visit_count)
