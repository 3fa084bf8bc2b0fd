from collections.abc import Iterator, Sequence
from datetime import date, datetime
from itertools import groupby
from operator import itemgetter
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import func, or_, select
from sqlmodel import Session

from app.core.sql import AnyRow, build_uuid_array
from app.exports.sheets import CellType, Column, Sheet, SheetRow
from app.punches.employee_rows import build_punch_filter
from app.punches.models import PunchFlag, PunchKind, PunchMethod
from app.punches.pairing import Period, select_shifts
from app.timesheets.service import (
    EmployeeFilters,
    select_timesheet_employees,
)

FETCH_SIZE = 2000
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
    for employee, shifts in zip(employees, _stream_shifts(session, period, employees), strict=True):
        yield from _generate_employee_rows(employee, shifts, zone)


def _stream_shifts(
    session: Session, period: Period, employees: Sequence[AnyRow]
) -> Iterator[list[ExportedShift]]:
    """Yield the shifts of each of `employees` in turn, from one server-side cursor."""
    shifts = select_shifts(period, build_punch_filter(employees))
    shift = shifts.c
    employee_ids = build_uuid_array([employee.employee_id for employee in employees])
    listed = func.unnest(employee_ids).table_valued("id", with_ordinality="rank").render_derived()
    is_corrected = or_(
        shift.method == PunchMethod.ADMIN, shift.clock_out_method == PunchMethod.ADMIN.value
    )
    statement = (
        select(
            listed.c.rank,
            *shift["work_date", "kind"],
            # Hidden seconds would make a subtraction in Excel disagree with the minutes.
            func.date_trunc("minute", shift.at),
            func.date_trunc("minute", shift.clock_out_at),
            *shift["minutes", "flag"],
            is_corrected,
        )
        # Unlike a left join, a full join is never planned as a nested loop.
        .join_from(listed, shifts, listed.c.id == shift.employee_id, full=True)
        .order_by(listed.c.rank, shift.listed_at, shift.at)
        .execution_options(yield_per=FETCH_SIZE)
    )
    for _, rows in groupby(session.connection().execute(statement), key=itemgetter(0)):
        yield [ExportedShift._make(row[1:]) for row in rows if row.kind]


def _generate_employee_rows(
    employee: AnyRow, shifts: Sequence[ExportedShift], zone: ZoneInfo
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
