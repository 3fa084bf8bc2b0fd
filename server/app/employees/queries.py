from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    Uuid,
    and_,
    func,
    literal,
    select,
    true,
    tuple_,
)
from sqlmodel import Session, col

from app.core.pagination import decode_cursor, split_page
from app.core.search import build_search_filter
from app.core.sql import AnyRow, AnySelect
from app.employees.models import Employee
from app.employees.schemas import EmployeeFilter, EmployeePage, EmployeeResponse, HostPage
from app.punches.pairing import select_clocked_in_employee_ids
from app.sites.models import Site

SORT_KEY_ADAPTER = TypeAdapter(tuple[str, UUID])
RESPONSE_COLUMNS = [getattr(Employee, name) for name in EmployeeResponse.model_fields]


def build_employee_filter(site_id: UUID, search: str = "") -> ColumnElement[bool]:
    """Match the site's employees that are not deleted and have every word of `search`."""
    return and_(
        col(Employee.site_id) == site_id,
        col(Employee.deleted_at).is_(None),
        build_search_filter(col(Employee.search_text), search),
    )


def load_clocked_in_filter(session: Session, site: Site, now: datetime) -> ColumnElement[bool]:
    """Pair the day's punches once, for a filter that the counts and the rows can share."""
    clocked_in_ids = func.array(select_clocked_in_employee_ids(site, now).scalar_subquery())
    # The array stays text, because converting thousands of UUIDs costs more than the query.
    array_text = session.scalar(select(clocked_in_ids.cast(Text)))
    return col(Employee.id).in_(select(func.unnest(literal(array_text).cast(ARRAY(Uuid())))))


def list_employees(
    session: Session,
    site: Site,
    now: datetime,
    *,
    search: str,
    employee_filter: EmployeeFilter,
    model_id: str | None,
    cursor: str | None,
    limit: int,
) -> EmployeePage:
    stored_model_id = col(Employee.model_id)
    has_no_face = (
        stored_model_id.is_distinct_from(model_id) if model_id else stored_model_id.is_(None)
    )
    is_clocked_in = load_clocked_in_filter(session, site, now)
    conditions: dict[EmployeeFilter, ColumnElement[bool]] = {
        EmployeeFilter.ALL: true(),
        EmployeeFilter.CLOCKED_IN: is_clocked_in,
        EmployeeFilter.NO_FACE: and_(col(Employee.active), has_no_face),
        EmployeeFilter.INACTIVE: ~col(Employee.active),
    }
    matches_search = build_employee_filter(site.id, search)
    count_columns = [func.count().filter(value).label(key) for key, value in conditions.items()]
    counts = session.connection().execute(select(*count_columns).where(matches_search)).one()
    statement = select(*RESPONSE_COLUMNS, is_clocked_in.label("is_clocked_in")).where(
        matches_search, conditions[employee_filter]
    )
    rows, next_cursor = read_page(session, statement, cursor, limit)
    return EmployeePage.model_validate({"items": rows, "nextCursor": next_cursor, "counts": counts})


def list_hosts(
    session: Session, site_id: UUID, search: str, cursor: str | None, limit: int
) -> HostPage:
    statement = select(col(Employee.id), col(Employee.name), col(Employee.department)).where(
        build_employee_filter(site_id, search), col(Employee.active)
    )
    rows, next_cursor = read_page(session, statement, cursor, limit)
    return HostPage.model_validate({"items": rows, "nextCursor": next_cursor})


def read_page(
    session: Session, statement: AnySelect, cursor: str | None, limit: int
) -> tuple[Sequence[AnyRow], str | None]:
    # search_text starts with the folded name, so "Émile" sorts beside "Emma" in any collation.
    sort_columns = col(Employee.search_text), col(Employee.id)
    if cursor:
        sort_key = decode_cursor(cursor, SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(*sort_columns) > tuple_(*map(literal, sort_key)))
    statement = statement.add_columns(col(Employee.search_text)).order_by(*sort_columns)
    rows = session.connection().execute(statement.limit(limit + 1)).all()
    return split_page(rows, limit, lambda row: (row.search_text, row.id))


def list_departments(
    session: Session, site_id: UUID, excluded_employee_id: UUID | None = None
) -> list[str]:
    statement = (
        select(col(Employee.department))
        .distinct()
        .where(build_employee_filter(site_id), col(Employee.id) != excluded_employee_id)
    )
    return sorted(filter(None, session.scalars(statement)), key=str.casefold)


def resolve_department(
    session: Session, site_id: UUID, department: str, excluded_employee_id: UUID | None = None
) -> str:
    """Return the site's spelling of `department`, so that "sales" does not split "Sales"."""
    stored_names = list_departments(session, site_id, excluded_employee_id)
    return next(
        (name for name in stored_names if name.casefold() == department.casefold()), department
    )
