from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.punches.models import PunchFlag, PunchKind, PunchMethod
from app.punches.schemas import EmployeeReference


class AttendanceStatus(StrEnum):
    NEEDS_REVIEW = "needsReview"
    CLOCKED_IN = "clockedIn"
    ABSENT = "absent"


class ShiftPunch(ApiModel):
    id: UUID
    kind: PunchKind
    method: PunchMethod
    at: datetime


class Shift(ApiModel):
    """A pair of punches, or one unpaired punch. Without `minutes` and `flag`, it is in progress."""

    clock_in: ShiftPunch | None
    clock_out: ShiftPunch | None
    minutes: int | None
    flag: PunchFlag | None


class EmployeeDay(EmployeeReference):
    worked_minutes: int
    shifts: list[Shift]


class EmployeeDayPage(Page[EmployeeDay]):
    pass


class EmployeeDayDetail(EmployeeDay):
    has_overnight_shifts: bool
    voided_punches: list[ShiftPunch]


class AttendanceSummary(ApiModel):
    present_count: int
    absent_count: int = Field(description="Active, enrolled employees without a punch")
    clocked_in_count: int = Field(description="Employees whose shift of this day is in progress")
    review_count: int = Field(description="Employees with a flagged punch")
    worked_minutes: int
    punch_count: int
    face_punch_count: int
