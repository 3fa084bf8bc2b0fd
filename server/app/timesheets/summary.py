from sqlalchemy import distinct, func, select
from sqlmodel import Session, col

from app.employees.models import Employee
from app.punches.employee_rows import build_punch_filter, select_employee_rows
from app.punches.pairing import Period
from app.timesheets.schemas import DayTotal, DepartmentTotal, TimesheetSummary
from app.timesheets.service import EmployeeFilters, select_employee_days


def read_summary(session: Session, period: Period, filters: EmployeeFilters) -> TimesheetSummary:
    punch_filters = []
    if filters:
        employees = session.connection().execute(select_employee_rows(period.site.id, *filters))
        punch_filters.append(build_punch_filter(employees))
    employee_day = select_employee_days(period, *punch_filters).c
    # One statement gives both groupings from one snapshot, so their sums are equal.
    statement = (
        select(
            employee_day.work_date,
            col(Employee.department),
            func.sum(employee_day.minutes).label("total_minutes"),
            func.count(distinct(employee_day.employee_id)).label("employee_count"),
            func.count().filter(employee_day.minutes > 0).label("worked_day_count"),
            func.sum(employee_day.flag_count).label("flagged_punch_count"),
        )
        .where(col(Employee.id) == employee_day.employee_id)
        .group_by(func.grouping_sets(employee_day.work_date, col(Employee.department)))
    )
    days = {
        day: DayTotal(date=day, worked_minutes=0, flagged_punch_count=0) for day in period.dates
    }
    departments = []
    worked_day_count = 0
    for row in session.connection().execute(statement):
        if row.work_date is None:
            departments.append(DepartmentTotal.model_validate(row))
        else:
            worked_day_count += row.worked_day_count
            days[row.work_date] = DayTotal(
                date=row.work_date,
                worked_minutes=row.total_minutes,
                flagged_punch_count=row.flagged_punch_count,
            )
    departments.sort(key=lambda total: (-total.total_minutes, total.department or ""))
    total_minutes = sum(total.total_minutes for total in departments)
    return TimesheetSummary(
        total_minutes=total_minutes,
        employee_count=sum(total.employee_count for total in departments),
        flagged_punch_count=sum(total.flagged_punch_count for total in departments),
        average_day_minutes=round(total_minutes / worked_day_count) if worked_day_count else 0,
        days=list(days.values()),
        departments=departments,
    )
