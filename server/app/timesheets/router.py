from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse
from sqlmodel import col

from app.audit.models import AuditAction
from app.audit.service import record_audit_entry
from app.auth.dependencies import CurrentAdmin
from app.core.dependencies import DatabaseSession
from app.core.field_types import SearchText
from app.core.pagination import MAX_PAGE_SIZE, CursorQuery, LimitQuery
from app.core.search import build_search_filter
from app.employees.models import Employee
from app.exports.response import EXPORT_RESPONSES, create_export_response
from app.exports.sheets import ExportFormat
from app.timesheets.dependencies import RequestedEmployees, RequestedPeriod
from app.timesheets.export import TIMESHEET_SHEETS, generate_export_rows
from app.timesheets.schemas import TimesheetPage, TimesheetSummary
from app.timesheets.service import build_review_filter, read_timesheet_page
from app.timesheets.summary import read_summary

router = APIRouter(tags=["timesheets"])


@router.get("/timesheets")
def list_timesheets(
    period: RequestedPeriod,
    employee_filters: RequestedEmployees,
    session: DatabaseSession,
    search: SearchText = "",
    needs_review: Annotated[bool, Query(alias="needsReview")] = False,
    cursor: CursorQuery = None,
    limit: LimitQuery = MAX_PAGE_SIZE,
) -> TimesheetPage:
    """List employees by name. A range longer than a month gives pages shorter than `limit`."""
    filters = [*employee_filters, build_search_filter(col(Employee.search_text), search)]
    if needs_review:
        filters.append(build_review_filter(period))
    return read_timesheet_page(session, period, filters, cursor, limit)


@router.get("/timesheets/summary")
def get_timesheet_summary(
    period: RequestedPeriod, employee_filters: RequestedEmployees, session: DatabaseSession
) -> TimesheetSummary:
    return read_summary(session, period, employee_filters)


@router.get("/timesheets/export", response_class=StreamingResponse, responses=EXPORT_RESPONSES)
def export_timesheets(
    admin: CurrentAdmin,
    period: RequestedPeriod,
    employee_filters: RequestedEmployees,
    session: DatabaseSession,
    export_format: Annotated[ExportFormat, Query(alias="format")],
) -> StreamingResponse:
    record_audit_entry(
        session,
        admin,
        AuditAction.TIMESHEET_EXPORTED,
        period.now,
        site_id=period.site.id,
        details={
            "startDate": period.start_date,
            "endDate": period.end_date,
            "format": export_format,
        },
    )
    file_stem = f"timesheet-{period.site.code_prefix}-{period.start_date}-{period.end_date}"
    rows = generate_export_rows(session, period, employee_filters)
    return create_export_response(export_format, file_stem, TIMESHEET_SHEETS, rows)
