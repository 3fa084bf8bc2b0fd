from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.attendance import service
from app.attendance.schemas import (
    AttendanceStatus,
    AttendanceSummary,
    EmployeeDayDetail,
    EmployeeDayPage,
)
from app.auth.dependencies import CurrentAdmin
from app.core.dependencies import CurrentTime, DatabaseSession
from app.core.field_types import SearchText, SiteDate
from app.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery
from app.punches.dependencies import RequestedDay
from app.punches.pairing import Period
from app.punches.queries import get_punch_employee
from app.sites.access import get_site

router = APIRouter(tags=["punches"])


@router.get("/attendance")
def list_attendance(
    day: RequestedDay,
    session: DatabaseSession,
    status: AttendanceStatus | None = None,
    search: SearchText = "",
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> EmployeeDayPage:
    """List employees with the shifts that began on `date`: by default, all who have one."""
    return service.read_employee_day_page(session, day, status, search, cursor, limit)


@router.get("/attendance/summary")
def get_attendance_summary(day: RequestedDay, session: DatabaseSession) -> AttendanceSummary:
    return service.read_summary(session, day)


@router.get("/attendance/employees/{id}")
def get_employee_day(
    admin: CurrentAdmin,
    session: DatabaseSession,
    now: CurrentTime,
    employee_id: Annotated[UUID, Path(alias="id")],
    date: SiteDate,
) -> EmployeeDayDetail:
    employee = get_punch_employee(session, admin, employee_id)
    day = Period(get_site(session, admin, employee.site_id), date, date, now)
    return service.read_employee_day(session, day, employee)
