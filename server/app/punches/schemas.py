from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.core.field_types import Instant, Note
from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.punches.models import CorrectionAction, PunchFlag, PunchKind, PunchMethod

MAX_BATCH_SIZE = 500
# A cosine computed in float32 can slightly exceed 1.
MAX_SCORE = 1.001


class TerminalPunch(ApiModel):
    id: UUID
    employee_id: UUID
    kind: PunchKind
    method: Literal["face", "pin"]
    at: Instant
    score: float | None = Field(default=None, ge=-1, le=MAX_SCORE)
    photo_key: UUID | None = Field(default=None, description="The upload may follow later")
    has_overnight_shifts: bool | None = Field(
        default=None,
        description="The setting that the terminal applied; defaults to the employee's",
    )
    has_clock_skew: bool = Field(
        default=False, description="The terminal knows that its clock was reset"
    )


class PunchBatch(ApiModel):
    punches: list[TerminalPunch] = Field(max_length=MAX_BATCH_SIZE)


class PunchRejectionCode(StrEnum):
    EMPLOYEE_NOT_FOUND = "employeeNotFound"
    EMPLOYEE_DELETED = "employeeDeleted"
    EMPLOYEE_NOT_ENROLLED = "employeeNotEnrolled"
    DUPLICATE_PUNCH = "duplicatePunch"
    ID_CONFLICT = "idConflict"


class PunchResult(ApiModel):
    id: UUID
    status: Literal["created", "existing", "rejected"]
    code: PunchRejectionCode | None


class PunchBatchResponse(ApiModel):
    results: list[PunchResult] = Field(description="One for each punch, in request order")


class PunchCreate(ApiModel):
    employee_id: UUID
    kind: PunchKind
    at: Instant
    note: Note


class PunchUpdate(ApiModel):
    note: Note
    at: Instant | None = Field(default=None, description="Setting it clears the clockSkew flag")
    kind: PunchKind | None = None


class PunchVoid(ApiModel):
    note: Note


class EmployeeReference(ApiModel):
    employee_id: UUID
    employee_number: str
    employee_name: str = Field(description='"Removed employee" after deletion')
    department: str | None
    is_employee_removed: bool


class PunchResponse(EmployeeReference):
    id: UUID
    terminal_id: UUID | None
    kind: PunchKind
    method: PunchMethod
    score: float | None
    at: datetime
    photo_key: UUID | None
    edited_by: UUID | None
    note: str | None
    flags: list[PunchFlag]


class PunchPage(Page[PunchResponse]):
    pass


class PunchCorrectionResponse(ApiModel):
    id: UUID
    action: CorrectionAction
    corrected_by_name: str
    corrected_at: datetime
    note: str
    kind: PunchKind
    at: datetime
    previous_kind: PunchKind | None
    previous_at: datetime | None
    previous_method: PunchMethod | None


class PunchDetail(PunchResponse):
    work_date: date = Field(description="The day of the shift that the punch belongs to")
    terminal_label: str | None
    received_at: datetime
    voided_at: datetime | None
    history: list[PunchCorrectionResponse] = Field(description="Oldest first")
