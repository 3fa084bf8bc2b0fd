from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from app.core.face_vectors import FaceVector
from app.core.field_types import (
    SINGLE_LINE,
    Instant,
    Name,
    OptionalEmail,
    OptionalName,
    PinHash,
    Version,
)
from app.core.pagination import Page
from app.core.schemas import ApiModel

TEMPLATE_COUNT = 3
CURRENT_CONSENT_VERSION = 1


def check_template_count(templates: list[bytes]) -> list[bytes]:
    if len(templates) not in (0, TEMPLATE_COUNT):
        raise ValueError(f"expected 0 or {TEMPLATE_COUNT} vectors, got {len(templates)}")
    return templates


EmployeeNumber = Annotated[str, StringConstraints(min_length=1, max_length=32), SINGLE_LINE]
ModelId = Annotated[str, StringConstraints(min_length=1, max_length=100), SINGLE_LINE]
Templates = Annotated[
    list[FaceVector], Field(max_length=TEMPLATE_COUNT), AfterValidator(check_template_count)
]


class EmployeeDetails(ApiModel):
    """The fields that the editor and the import have in common."""

    number: EmployeeNumber
    name: Name
    department: OptionalName = None
    email: OptionalEmail = None


class EmployeeCreate(EmployeeDetails):
    site_id: UUID
    pin_hash: PinHash
    consent_at: Instant
    consent_version: Version = CURRENT_CONSENT_VERSION
    active: bool = True
    has_overnight_shifts: bool = False
    templates: Templates = Field(default_factory=list)
    model_id: ModelId | None = None


class EmployeeUpdate(ApiModel):
    """An absent or null field keeps its value, except that null clears `department` and `email`."""

    number: EmployeeNumber | None = None
    name: Name | None = None
    department: OptionalName = None
    email: OptionalEmail = None
    pin_hash: PinHash | None = None
    consent_at: Instant | None = None
    consent_version: Version = CURRENT_CONSENT_VERSION
    active: bool | None = None
    has_overnight_shifts: bool | None = None
    templates: Templates | None = Field(
        default=None, description="Replaces the templates. An empty list withdraws face consent."
    )
    model_id: ModelId | None = None


class EmployeeResponse(ApiModel):
    id: UUID
    site_id: UUID
    number: str
    name: str
    department: str | None
    email: str | None
    active: bool
    has_overnight_shifts: bool
    consent_at: datetime | None = Field(description="Null until an imported person is enrolled")
    consent_version: int | None
    model_id: str | None = Field(description="Null when the employee has no templates")


class EmployeeListItem(EmployeeResponse):
    is_clocked_in: bool


class EmployeeFilter(StrEnum):
    ALL = "all"
    CLOCKED_IN = "clockedIn"
    NO_FACE = "noFace"
    INACTIVE = "inactive"


class EmployeeCounts(ApiModel):
    """The number of employees that match the search, for each filter."""

    all: int
    clocked_in: int
    no_face: int
    inactive: int


class EmployeePage(Page[EmployeeListItem]):
    counts: EmployeeCounts


class DepartmentPage(Page[str]):
    pass


class Host(ApiModel):
    id: UUID
    name: str
    department: str | None


class HostPage(Page[Host]):
    pass


class FaceMatchRequest(ApiModel):
    site_id: UUID
    templates: list[FaceVector] = Field(min_length=1, max_length=TEMPLATE_COUNT)
    model_id: ModelId
    excluded_employee_id: UUID | None = None


class FaceMatchResult(ApiModel):
    employee: EmployeeResponse | None
