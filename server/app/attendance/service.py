from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, func, select
from sqlmodel import Session, col

from app.attendance.schemas import (
    AttendanceStatus,
    AttendanceSummary,
    EmployeeDay,
    EmployeeDayDetail,
    EmployeeDayPage,
    Shift,
    ShiftPunch,
)
from app.core.search import build_search_filter
from app.core.sql import AnyRow
from app.employees.models import Employee
from app.punches.employee_rows import (
    build_expected_filter,
    build_punch_filter,
    read_employee_page,
    select_employee_rows,
)
from app.punches.models import Punch, PunchKind, PunchMethod
from app.punches.pairing import (
    Period,
    build_membership_filter,
    build_period_filter,
    select_paired_punches,
    select_shifts,
)


def read_summary(session: Session, day: Period) -> AttendanceSummary:
    punch = select_paired_punches(day).c
    punch_count = func.count().filter(~punch.has_clock_skew)
    totals = (
        select(
            punch.employee_id,
            func.bool_or(punch.is_open).label("is_clocked_in"),
            func.count(punch.flag).label("flag_count"),
            func.sum(punch.minutes).label("worked_minutes"),
            punch_count.label("punch_count"),
            punch_count.filter(punch.method == PunchMethod.FACE).label("face_punch_count"),
        )
        .where(punch.work_date == day.start_date)
        .group_by(punch.employee_id)
        .subquery()
    )
    expected_ids = select(col(Employee.id)).where(
        col(Employee.site_id) == day.site.id, build_expected_filter(day)
    )
    expected_count = expected_ids.with_only_columns(func.count()).scalar_subquery()
    is_expected = build_membership_filter(totals.c.employee_id, expected_ids)
    is_present = totals.c.punch_count > 0
    summed_columns = totals.c["worked_minutes", "punch_count", "face_punch_count"]
    statement = select(
        func.count().filter(is_present).label("present_count"),
        (expected_count - func.count().filter(is_present, is_expected)).label("absent_count"),
        func.count().filter(totals.c.is_clocked_in).label("clocked_in_count"),
        func.count().filter(totals.c.flag_count > 0).label("review_count"),
        *(func.coalesce(func.sum(column), 0).label(column.name) for column in summed_columns),
    )
    return AttendanceSummary.model_validate(session.connection().execute(statement).one())


def read_employee_day_page(
    session: Session,
    day: Period,
    status: AttendanceStatus | None,
    search: str,
    cursor: str | None,
    limit: int,
) -> EmployeeDayPage:
    statement = select_employee_rows(
        day.site.id,
        _build_status_filter(day, status),
        build_search_filter(col(Employee.search_text), search),
    )
    employees, next_cursor = read_employee_page(session, statement, cursor, limit)
    items = _read_employee_days(session, day, employees)
    return EmployeeDayPage(items=items, next_cursor=next_cursor)


def read_employee_day(session: Session, day: Period, employee: Employee) -> EmployeeDayDetail:
    statement = select_employee_rows(day.site.id, col(Employee.id) == employee.id)
    [employee_day] = _read_employee_days(
        session, day, session.connection().execute(statement).all()
    )
    voided_punches = session.scalars(
        select(Punch)
        .where(
            col(Punch.employee_id) == employee.id,
            col(Punch.voided_at).is_not(None),
            build_period_filter(day, col(Punch.listed_at)),
        )
        .order_by(col(Punch.listed_at))
    )
    return EmployeeDayDetail(
        **dict(employee_day),
        has_overnight_shifts=employee.has_overnight_shifts,
        voided_punches=[ShiftPunch.model_validate(punch) for punch in voided_punches],
    )


def _build_status_filter(day: Period, status: AttendanceStatus | None) -> ColumnElement[bool]:
    shift = select_shifts(day).c

    def has_shift(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
        employee_ids = select(shift.employee_id).where(*conditions)
        return build_membership_filter(col(Employee.id), employee_ids)

    match status:
        case None:
            return has_shift()
        case AttendanceStatus.NEEDS_REVIEW:
            return has_shift(shift.flag.is_not(None))
        case AttendanceStatus.CLOCKED_IN:
            return has_shift(shift.is_open)
        case AttendanceStatus.ABSENT:
            return and_(build_expected_filter(day), ~has_shift(~shift.has_clock_skew))


def _read_employee_days(
    session: Session, day: Period, employees: Sequence[AnyRow]
) -> list[EmployeeDay]:
    shift = select_shifts(day, build_punch_filter(employees)).c
    statement = select(
        *shift["employee_id", "id", "kind", "method", "at", "minutes", "flag"],
        *shift["clock_out_id", "clock_out_method", "clock_out_at"],
    ).order_by(shift.listed_at, shift.at)
    shifts_by_employee = defaultdict(list)
    for row in session.connection().execute(statement):
        shifts_by_employee[row.employee_id].append(_build_shift(row))
    return [
        _build_employee_day(employee, shifts_by_employee[employee.employee_id])
        for employee in employees
    ]


def _build_employee_day(employee: AnyRow, shifts: list[Shift]) -> EmployeeDay:
    worked_minutes = sum(shift.minutes or 0 for shift in shifts)
    return EmployeeDay(**employee._asdict(), worked_minutes=worked_minutes, shifts=shifts)


def _build_shift(row: AnyRow) -> Shift:
    punch = ShiftPunch(id=row.id, kind=row.kind, method=row.method, at=row.at)
    if punch.kind == PunchKind.OUT:
        return Shift(clock_in=None, clock_out=punch, minutes=None, flag=row.flag)
    clock_out = row.clock_out_id and ShiftPunch(
        id=row.clock_out_id, kind=PunchKind.OUT, method=row.clock_out_method, at=row.clock_out_at
    )
    return Shift(clock_in=punch, clock_out=clock_out, minutes=row.minutes, flag=row.flag)
