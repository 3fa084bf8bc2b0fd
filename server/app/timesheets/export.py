from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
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


def generate_export_rows(
    session: Session, period: Period, filters: EmployeeFilters
) -> Iterator[SheetRow]:
    """Yield each employee's total followed by the shifts that it is the sum of."""
    connection = session.connection()
    zone = ZoneInfo(period.site.time_zone)
    employees = connection.execute(select_timesheet_employees(period, filters)).all()
    chunk_size = get_max_employee_count(period)
    for start_index in range(0, len(employees), chunk_size):
        chunk = employees[start_index : start_index + chunk_size]
        shift = select_shifts(period, build_punch_filter(chunk)).c
        statement = select(
            *shift["employee_id", "work_date", "kind", "at", "clock_out_at"],
            *shift["minutes", "flag", "method", "clock_out_method"],
        ).order_by(shift.employee_id, shift.listed_at, shift.at)
        shifts_by_employee = defaultdict(list)
        for row in connection.execute(statement).all():
            shifts_by_employee[row.employee_id].append(row)
        for employee in chunk:
            shifts = shifts_by_employee[employee.employee_id]
            yield from _generate_employee_rows(employee, shifts, zone)


def _generate_employee_rows(
    employee: ResultRow, shifts: Sequence[ResultRow], zone: ZoneInfo
) -> Iterator[SheetRow]:
    identity = (employee.employee_number, employee.employee_name, employee.department)
    finished_shifts = [shift for shift in shifts if shift.minutes is not None]
    total_minutes = sum(shift.minutes for shift in finished_shifts)
    day_count = len({shift.work_date for shift in finished_shifts})
    flag_count = sum(shift.flag is not None for shift in shifts)
    yield TOTALS, (*identity, total_minutes, round(total_minutes / 60, 2), day_count, flag_count)

    for shift in shifts:
        at = _convert_to_local_minute(shift.at, zone)
        clock_out_at = shift.clock_out_at and _convert_to_local_minute(shift.clock_out_at, zone)
        times = (at, clock_out_at) if shift.kind == PunchKind.IN else (None, at)
        yield SHIFTS, (*identity, shift.work_date, *times, shift.minutes, _get_status(shift))


def _convert_to_local_minute(instant: datetime, zone: ZoneInfo) -> datetime:
    return instant.astimezone(zone).replace(second=0, microsecond=0)


def _get_status(shift: ResultRow) -> str:
    if shift.flag is not None:
        return FLAG_LABELS[shift.flag]
    if shift.minutes is None:
        return "In progress"
    is_corrected = PunchMethod.ADMIN in (shift.method, shift.clock_out_method)
    return "Corrected" if is_corrected else "Complete"
