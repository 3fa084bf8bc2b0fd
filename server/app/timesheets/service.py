from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, distinct, func, or_, select
from sqlmodel import Session, col

from app.core.sql import AnyRow, AnySelect
from app.employees.models import Employee
from app.punches.employee_rows import (
    build_expected_filter,
    build_punch_filter,
    read_employee_page,
    select_employee_rows,
)
from app.punches.models import Punch
from app.punches.pairing import Period, build_membership_filter, build_period_filter, select_shifts
from app.timesheets.schemas import TimesheetPage

# Bounds the rows in memory: a month of about 1,000 employees, or a year of 87.
MAX_EMPLOYEE_DAYS = 32_000

EmployeeFilters = Sequence[ColumnElement[bool]]


def select_timesheet_employees(period: Period, filters: EmployeeFilters) -> AnySelect:
    employee_ids = select(col(Punch.employee_id)).where(
        col(Punch.site_id) == period.site.id,
        col(Punch.voided_at).is_(None),
        build_period_filter(period, col(Punch.listed_at)),
    )
    has_punch = build_membership_filter(col(Employee.id), employee_ids.distinct())
    is_listed = or_(build_expected_filter(period), has_punch)
    return select_employee_rows(period.site.id, is_listed, *filters)


def build_review_filter(period: Period) -> ColumnElement[bool]:
    shift = select_shifts(period).c
    flagged_ids = select(shift.employee_id).where(shift.flag.is_not(None)).distinct()
    return build_membership_filter(col(Employee.id), flagged_ids)


def select_employee_days(period: Period, *punch_filters: ColumnElement[bool]) -> Subquery:
    shift = select_shifts(period, *punch_filters).c
    return (
        select(
            shift.employee_id,
            shift.work_date,
            func.coalesce(func.sum(shift.minutes), 0).label("minutes"),
            func.array_agg(distinct(shift.flag)).filter(shift.flag.is_not(None)).label("flags"),
            func.count(shift.flag).label("flag_count"),
        )
        .group_by(shift.employee_id, shift.work_date)
        .subquery("employee_days")
    )


def read_timesheet_page(
    session: Session,
    period: Period,
    filters: EmployeeFilters,
    cursor: str | None,
    limit: int,
) -> TimesheetPage:
    employees, next_cursor = read_employee_page(
        session,
        select_timesheet_employees(period, filters),
        cursor,
        min(limit, MAX_EMPLOYEE_DAYS // len(period.dates)),
    )
    days_by_employee = _read_days(session, period, employees)
    items = []
    for employee in employees:
        days = days_by_employee.get(employee.employee_id, [])
        total_minutes = sum(day["worked_minutes"] for day in days)
        items.append(employee._asdict() | {"total_minutes": total_minutes, "days": days})
    return TimesheetPage.model_validate({"items": items, "next_cursor": next_cursor})


def _read_days(
    session: Session, period: Period, employees: Sequence[AnyRow]
) -> dict[UUID, list[dict[str, Any]]]:
    day = select_employee_days(period, build_punch_filter(employees)).c
    # Arrays for each employee cost far less to build and read than a row or an object for each day.
    statement = select(
        day.employee_id,
        func.array_agg(day.work_date),
        func.array_agg(day.minutes),
        func.json_agg(day.flags),
    ).group_by(day.employee_id)
    return {
        employee_id: [
            {"date": work_date, "worked_minutes": minutes, "flags": flags or ()}
            for work_date, minutes, flags in sorted(zip(*columns, strict=True))
        ]
        for employee_id, *columns in session.connection().execute(statement)
    }
