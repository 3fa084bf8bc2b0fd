from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Subquery, exists, func, or_, select
from sqlmodel import Session, col

from app.employees.models import Employee
from app.punches.employee_rows import (
    EmployeeSelect,
    build_expected_filter,
    build_punch_filter,
    read_employee_page,
    select_employee_rows,
)
from app.punches.models import Punch
from app.punches.pairing import Period, build_period_filter, select_shifts
from app.timesheets.schemas import TimesheetPage

# Bounds the rows in memory: a month of about 1,000 employees, or a year of 87.
MAX_EMPLOYEE_DAYS = 32_000

EmployeeFilters = Sequence[ColumnElement[bool]]


def get_max_employee_count(period: Period) -> int:
    return MAX_EMPLOYEE_DAYS // len(period.dates)


def select_timesheet_employees(period: Period, filters: EmployeeFilters) -> EmployeeSelect:
    has_punch = exists().where(
        col(Punch.employee_id) == Employee.id,
        col(Punch.site_id) == period.site.id,
        col(Punch.voided_at).is_(None),
        build_period_filter(period, col(Punch.listed_at)),
    )
    is_listed = or_(build_expected_filter(period), has_punch)
    return select_employee_rows(period.site.id, is_listed, *filters)


def build_review_filter(period: Period) -> ColumnElement[bool]:
    shift = select_shifts(period).c
    return col(Employee.id).in_(select(shift.employee_id).where(shift.flag.is_not(None)))


def select_employee_days(period: Period, *punch_filters: ColumnElement[bool]) -> Subquery:
    shift = select_shifts(period, *punch_filters).c
    return (
        select(
            shift.employee_id,
            shift.work_date,
            func.coalesce(func.sum(shift.minutes), 0).label("minutes"),
            func.array_agg(shift.flag).filter(shift.flag.is_not(None)).label("flags"),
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
        min(limit, get_max_employee_count(period)),
    )
    employee_days = select_employee_days(period, build_punch_filter(employees))
    statement = select(employee_days).order_by(*employee_days.c["employee_id", "work_date"])
    days_by_employee = defaultdict(list)
    for employee_id, work_date, minutes, flags in session.connection().execute(statement).all():
        days_by_employee[employee_id].append(
            {"date": work_date, "worked_minutes": minutes, "flags": sorted(set(flags or ()))}
        )
    items = []
    for employee in employees:
        days = days_by_employee[employee.employee_id]
        total_minutes = sum(day["worked_minutes"] for day in days)
        items.append(employee._asdict() | {"total_minutes": total_minutes, "days": days})
    return TimesheetPage.model_validate({"items": items, "next_cursor": next_cursor})
