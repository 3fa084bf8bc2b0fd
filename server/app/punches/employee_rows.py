"""The employees that the day view, timesheets and exports list."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    any_,
    func,
    select,
    tuple_,
)
from sqlmodel import Session, col

from app.core.pagination import decode_cursor, split_page
from app.core.sql import AnyRow, AnySelect, build_uuid_array
from app.employees.models import REMOVED_EMPLOYEE_NAME, Employee
from app.punches.models import Punch
from app.punches.pairing import Period

IS_REMOVED = col(Employee.deleted_at).is_not(None)
# The fields of `EmployeeReference`.
EMPLOYEE_REFERENCE_COLUMNS: Sequence[SQLColumnExpression[Any]] = (
    col(Employee.id).label("employee_id"),
    col(Employee.number).label("employee_number"),
    func.coalesce(Employee.name, REMOVED_EMPLOYEE_NAME).label("employee_name"),
    col(Employee.department),
    IS_REMOVED.label("is_employee_removed"),
)
SORT_COLUMNS = (IS_REMOVED, col(Employee.search_text), col(Employee.id))
SORT_KEY_ADAPTER = TypeAdapter(tuple[bool, str, UUID])


def build_expected_filter(period: Period) -> ColumnElement[bool]:
    """Match the employees who can clock in, and who are therefore listed without any punch."""
    return and_(
        col(Employee.active),
        ~IS_REMOVED,
        col(Employee.consent_at).is_not(None),
        col(Employee.created_at) < period.end_time,
    )


def select_employee_rows(site_id: UUID, *filters: ColumnElement[bool]) -> AnySelect:
    """Select `EmployeeReference` rows by name, with removed employees last."""
    return (
        select(*EMPLOYEE_REFERENCE_COLUMNS, col(Employee.search_text))
        .where(col(Employee.site_id) == site_id, *filters)
        .order_by(*SORT_COLUMNS)
    )


def read_employee_page(
    session: Session, statement: AnySelect, cursor: str | None, limit: int
) -> tuple[Sequence[AnyRow], str | None]:
    """Return a page of `statement`, from `select_employee_rows`, and the next cursor."""
    if cursor is not None:
        statement = statement.where(tuple_(*SORT_COLUMNS) > decode_cursor(cursor, SORT_KEY_ADAPTER))
    rows = session.connection().execute(statement.limit(limit + 1)).all()
    return split_page(
        rows, limit, lambda row: (row.is_employee_removed, row.search_text, row.employee_id)
    )


def build_punch_filter(employees: Iterable[AnyRow]) -> ColumnElement[bool]:
    employee_ids = [employee.employee_id for employee in employees]
    return col(Punch.employee_id) == any_(build_uuid_array(employee_ids))
