from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from app.core.face_vectors import FaceVector
from app.core.field_types import (
    BLANK_AS_NONE,
    SINGLE_LINE,
    Instant,
    Name,
    Note,
    OptionalName,
    SearchText,
    SiteDate,
    Version,
)
from app.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery, Page
from app.core.schemas import ApiModel
from app.exports.sheets import ExportFormat
from app.visits.models import IdType, VisitStatus

Phone = Annotated[str, StringConstraints(max_length=32), SINGLE_LINE]
IdLast4 = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9]{4}$")
]
OfflineCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}[0-9]{4}-[A-Z]{1,4}$")]


class VisitorCreate(ApiModel):
    name: Name
    company: OptionalName = None
    phone: Annotated[Phone | None, BLANK_AS_NONE] = None
    photo_key: UUID | None = Field(default=None, description="The upload may follow later")
    face_vector: FaceVector | None = None
    model_id: OptionalName = Field(default=None, description="The model that made `faceVector`")


class VisitCreate(ApiModel):
    id: UUID
    visitor: VisitorCreate
    host_employee_id: UUID
    purpose: Name
    check_in_at: Instant
    agreement_accepted_at: Instant
    agreement_version: Version | None = None
    code: OfflineCode | None = Field(
        default=None, description="The code that an offline terminal has already shown"
    )
    invitation_id: UUID | None = None


class VisitVerification(ApiModel):
    id_type: IdType
    id_last4: IdLast4


class VisitRejection(ApiModel):
    reason: Note


class VisitCheckout(ApiModel):
    check_out_at: Instant | None = Field(
        default=None, description="Limited to the interval from check-in to the present"
    )


class CodeLookup(ApiModel):
    code: SearchText = Field(description="Case, spaces and hyphens are ignored")


class VisitFilter(ApiModel):
    site_id: UUID
    status: VisitStatus | None = None
    date: SiteDate | None = Field(default=None, description="Open at any time on this day")
    start_date: SiteDate | None = Field(default=None, description="First day of check-in")
    end_date: SiteDate | None = Field(default=None, description="Last day of check-in")
    search: SearchText = Field(default="", description="Name, company, host or visit code")

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError(f"startDate {self.start_date} is after endDate {self.end_date}")
        return self


class VisitListQuery(VisitFilter):
    cursor: CursorQuery = None
    limit: LimitQuery = DEFAULT_PAGE_SIZE


class VisitExportQuery(VisitFilter):
    format: ExportFormat


class VisitorResponse(ApiModel):
    id: UUID
    name: str | None = Field(description="Null once erased")
    company: str | None
    phone: str | None
    photo_key: UUID | None
    erased_at: datetime | None


class VisitResponse(ApiModel):
    id: UUID
    site_id: UUID
    visitor_id: UUID
    visitor: VisitorResponse
    host_employee_id: UUID
    host_name: str | None = Field(description="Null for a removed employee")
    purpose: str | None
    code: str
    status: VisitStatus
    invited_at: datetime | None
    invited_by_name: str | None
    terminal_label: str
    agreement_accepted_at: datetime
    agreement_version: int
    check_in_at: datetime
    expires_at: datetime
    verified_at: datetime | None
    verified_by: UUID | None
    verified_by_name: str | None
    id_type: IdType | None
    id_last4: str | None
    rejected_at: datetime | None
    rejected_by_name: str | None
    reject_reason: str | None
    check_out_at: datetime | None
    checked_out_by_name: str | None = Field(description="Null for a checkout at a terminal")


class VisitPage(Page[VisitResponse]):
    pass


class VisitorErasure(ApiModel):
    include_other_visits: bool = Field(
        default=False, description="Also erase visits with the same name and company"
    )


class ErasurePreview(ApiModel):
    other_visit_count: int = Field(description="Other visits with the same name and company")


class ErasureResult(ApiModel):
    erased_visit_count: int
