from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlmodel import col

from app.auth.dependencies import CurrentAdmin
from app.core.dependencies import CurrentTime, DatabaseSession, SiteIdQuery
from app.core.errors import InvalidInputError
from app.core.field_types import SearchText, SiteDate
from app.employees.models import Employee
from app.punches.pairing import Period
from app.sites.access import get_site
from app.timesheets.service import EmployeeFilters

MAX_RANGE_DAYS = 366


def get_requested_period(
    admin: CurrentAdmin,
    session: DatabaseSession,
    now: CurrentTime,
    site_id: SiteIdQuery,
    start_date: Annotated[SiteDate, Query(alias="startDate")],
    end_date: Annotated[SiteDate, Query(alias="endDate", description="Inclusive")],
) -> Period:
    site = get_site(session, admin, site_id)
    day_count = (end_date - start_date).days + 1
    if day_count < 1:
        detail = f"endDate {end_date} is before startDate {start_date}"
        raise InvalidInputError("invalidDateRange", detail, "endDate")
    if day_count > MAX_RANGE_DAYS:
        detail = (
            f"startDate {start_date} to endDate {end_date} is {day_count} days; "
            f"the limit is {MAX_RANGE_DAYS}"
        )
        raise InvalidInputError("dateRangeTooLong", detail, "endDate")
    return Period(site, start_date, end_date, now)


async def build_employee_filters(
    department: Annotated[
        SearchText | None, Query(description="Empty selects employees without a department")
    ] = None,
    employee_id: Annotated[UUID | None, Query(alias="employeeId")] = None,
) -> EmployeeFilters:
    filters = []
    if department is not None:
        filters.append(col(Employee.department) == (department or None))
    if employee_id is not None:
        filters.append(col(Employee.id) == employee_id)
    return filters


RequestedPeriod = Annotated[Period, Depends(get_requested_period)]
RequestedEmployees = Annotated[EmployeeFilters, Depends(build_employee_filters)]
