from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentAdmin, CurrentStaff
from app.core.dependencies import CurrentTime, DatabaseSession, SiteIdQuery
from app.core.field_types import SearchText
from app.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery
from app.employees import queries, service
from app.employees.face_match import find_matching_employee
from app.employees.schemas import (
    DepartmentPage,
    EmployeeCreate,
    EmployeeFilter,
    EmployeePage,
    EmployeeResponse,
    EmployeeUpdate,
    FaceMatchRequest,
    FaceMatchResult,
    HostPage,
    ModelId,
)
from app.sites.access import get_site

router = APIRouter(tags=["employees"])


@router.post("/employees", status_code=201)
def create_employee(
    session: DatabaseSession, admin: CurrentAdmin, now: CurrentTime, request: EmployeeCreate
) -> EmployeeResponse:
    return EmployeeResponse.model_validate(service.create_employee(session, admin, request, now))


@router.get("/employees")
def list_employees(
    session: DatabaseSession,
    admin: CurrentAdmin,
    now: CurrentTime,
    site_id: SiteIdQuery,
    search: SearchText = "",
    employee_filter: Annotated[EmployeeFilter, Query(alias="filter")] = EmployeeFilter.ALL,
    model_id: Annotated[
        ModelId | None,
        Query(alias="modelId", description="Templates of another model count as `noFace`"),
    ] = None,
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> EmployeePage:
    return queries.list_employees(
        session,
        get_site(session, admin, site_id),
        now,
        search=search,
        employee_filter=employee_filter,
        model_id=model_id,
        cursor=cursor,
        limit=limit,
    )


@router.post("/employees/face-match")
def match_employee_face(
    session: DatabaseSession, admin: CurrentAdmin, request: FaceMatchRequest
) -> FaceMatchResult:
    """Find the employee who is already enrolled with this face. Stores nothing."""
    employee = find_matching_employee(session, get_site(session, admin, request.site_id), request)
    return FaceMatchResult.model_validate({"employee": employee})


@router.get("/employees/{id}")
def get_employee(session: DatabaseSession, admin: CurrentAdmin, id: UUID) -> EmployeeResponse:
    return EmployeeResponse.model_validate(service.get_employee(session, admin, id))


@router.patch("/employees/{id}")
def update_employee(
    session: DatabaseSession,
    admin: CurrentAdmin,
    now: CurrentTime,
    id: UUID,
    request: EmployeeUpdate,
) -> EmployeeResponse:
    employee = service.update_employee(session, admin, id, request, now)
    return EmployeeResponse.model_validate(employee)


@router.delete("/employees/{id}", status_code=204)
def delete_employee(
    session: DatabaseSession, admin: CurrentAdmin, now: CurrentTime, id: UUID
) -> None:
    service.delete_employee(session, admin, id, now)


@router.get("/departments")
def list_departments(
    session: DatabaseSession, admin: CurrentAdmin, site_id: SiteIdQuery
) -> DepartmentPage:
    site = get_site(session, admin, site_id)
    return DepartmentPage(items=queries.list_departments(session, site.id), next_cursor=None)


@router.get("/hosts")
def list_hosts(
    session: DatabaseSession,
    user: CurrentStaff,
    site_id: SiteIdQuery,
    search: SearchText = "",
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> HostPage:
    return queries.list_hosts(session, get_site(session, user, site_id).id, search, cursor, limit)
