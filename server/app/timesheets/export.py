from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, or_, select
from sqlmodel import Session

from app.exports.sheets import CellType, Column, Sheet, SheetRow
from app.punches.employee_rows import ResultRow, build_punch_filter
from app.punches.models import PunchFlag, PunchKind, PunchMethod
from app.punches.pairing import Period, select_shifts
from app.timesheets.service import (
    EmployeeFilters,
    get_max_employee_count,
    select_timesheet_employees,
)

EMPLOYEE_COLUMNS = (Column("Employee number"), Column("Name", width=30), Column("Department"))
# The two sheets share no numeric column, so that no sum over the CSV counts an hour twice.
TOTALS = Sheet(
    "Totals",
    (
        *EMPLOYEE_COLUMNS,
        Column("Total minutes", CellType.INTEGER),
        Column("Total hours", CellType.DECIMAL),
        Column("Days worked", CellType.INTEGER),
        Column("Punches to review", CellType.INTEGER, width=20),
    ),
)
SHIFTS = Sheet(
    "Shifts",
    (
        *EMPLOYEE_COLUMNS,
        Column("Date", CellType.DATE, width=12),
        Column("Clock in", CellType.DATE_TIME),
        Column("Clock out", CellType.DATE_TIME),
        Column("Minutes", CellType.INTEGER, width=12),
        Column("Status", width=20),
    ),
)
TIMESHEET_SHEETS = (TOTALS, SHIFTS)
FLAG_LABELS = {
    PunchFlag.MISSING_CLOCK_OUT: "Missing clock-out",
    PunchFlag.MISSING_CLOCK_IN: "Missing clock-in",
    PunchFlag.CLOCK_SKEW: "Wrong terminal clock",
}


class ExportedShift(NamedTuple):
    work_date: date
    kind: PunchKind
    at: datetime
    clock_out_at: datetime | None
    minutes: int | None
    flag: PunchFlag | None
    is_corrected: bool | None


def generate_export_rows(
    session: Session, period: Period, filters: EmployeeFilters
) -> Iterator[SheetRow]:
    """Yield each employee's total followed by the shifts that it is the sum of."""
    zone = ZoneInfo(period.site.time_zone)
    employees = session.connection().execute(select_timesheet_employees(period, filters)).all()
    chunk_size = get_max_employee_count(period)
    for start_index in range(0, len(employees), chunk_size):
        chunk = employees[start_index : start_index + chunk_size]
        shifts_by_employee = _read_shifts(session, period, chunk)
        for employee in chunk:
            shifts = shifts_by_employee[employee.employee_id]
            yield from _generate_employee_rows(employee, shifts, zone)


def _read_shifts(
    session: Session, period: Period, employees: Sequence[ResultRow]
) -> defaultdict[UUID, list[ExportedShift]]:
    shift = select_shifts(period, build_punch_filter(employees)).c
    statement = select(
        *shift["employee_id", "work_date", "kind"],
        # Hidden seconds would make a subtraction in Excel disagree with the minutes.
        func.date_trunc("minute", shift.at),
        func.date_trunc("minute", shift.clock_out_at),
        *shift["minutes", "flag"],
        or_(shift.method == PunchMethod.ADMIN, shift.clock_out_method == PunchMethod.ADMIN.value),
    ).order_by(shift.employee_id, shift.listed_at, shift.at)
    shifts_by_employee = defaultdict(list)
    for employee_id, *values in session.connection().execute(statement).all():
        shifts_by_employee[employee_id].append(ExportedShift._make(values))
    return shifts_by_employee


def _generate_employee_rows(
    employee: ResultRow, shifts: Sequence[ExportedShift], zone: ZoneInfo
) -> Iterator[SheetRow]:
    identity = (employee.employee_number, employee.employee_name, employee.department)
    total_minutes = sum(shift.minutes or 0 for shift in shifts)
    day_count = len({shift.work_date for shift in shifts if shift.minutes})
    flag_count = sum(shift.flag is not None for shift in shifts)
    yield TOTALS, (*identity, total_minutes, round(total_minutes / 60, 2), day_count, flag_count)

    for shift in shifts:
        at = shift.at.astimezone(zone)
        clock_out_at = shift.clock_out_at and shift.clock_out_at.astimezone(zone)
        times = (at, clock_out_at) if shift.kind == PunchKind.IN else (None, at)
        yield SHIFTS, (*identity, shift.work_date, *times, shift.minutes, _get_status(shift))


def _get_status(shift: ExportedShift) -> str:
    if shift.flag is not None:
        return FLAG_LABELS[shift.flag]
    if shift.minutes is None:
        return "In progress"
    return "Corrected" if shift.is_corrected else "Complete"
