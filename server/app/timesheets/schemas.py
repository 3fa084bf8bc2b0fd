from datetime import date

from pydantic import Field, with_config
from typing_extensions import TypedDict

from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.punches.models import PunchFlag
from app.punches.schemas import EmployeeReference


# A page has tens of thousands of these, and a dict validates faster than a model.
@with_config(ApiModel.model_config)
class TimesheetDay(TypedDict):
    date: date
    worked_minutes: int
    flags: tuple[PunchFlag, ...]


class Timesheet(EmployeeReference):
    total_minutes: int
    days: list[TimesheetDay] = Field(description="The days that have a shift or a flagged punch")


class TimesheetPage(Page[Timesheet]):
    pass


class DayTotal(ApiModel):
    date: date
    worked_minutes: int
    flagged_punch_count: int


class TimesheetTotal(ApiModel):
    total_minutes: int
    employee_count: int = Field(description="Employees with a shift or a flagged punch")
    flagged_punch_count: int


class DepartmentTotal(TimesheetTotal):
    department: str | None


class TimesheetSummary(TimesheetTotal):
    average_day_minutes: int = Field(description="Per employee and day with a finished shift")
    days: list[DayTotal] = Field(description="Every day of the range")
    departments: list[DepartmentTotal] = Field(description="Most minutes first")
