from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from app.core.field_types import Email, Instant, Name, OptionalName, SearchText, SiteDate
from app.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery, Page
from app.core.schemas import ApiModel
from app.invitations.models import InvitationStatus


class InvitationCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a repeated request idempotent")
    site_id: UUID
    visitor_name: Name
    company: OptionalName = None
    email: Email
    host_employee_id: UUID
    purpose: Name
    scheduled_at: Instant


class InvitationListQuery(ApiModel):
    site_id: UUID
    status: InvitationStatus | None = None
    exclude_used: bool = False
    search: SearchText = Field(default="", description="Name or company")
    start_date: SiteDate | None = Field(
        default=None, description="Defaults to today when there is no `search`"
    )
    end_date: SiteDate | None = None
    cursor: CursorQuery = None
    limit: LimitQuery = DEFAULT_PAGE_SIZE


class InvitationResponse(ApiModel):
    id: UUID
    site_id: UUID
    code: str
    status: InvitationStatus
    date: date
    scheduled_at: datetime
    visitor_name: str
    company: str | None
    email: str
    host_employee_id: UUID
    host_name: str | None = Field(description="Null for a removed employee")
    purpose: str
    created_by_name: str
    emailed_at: datetime | None = Field(description="Null if the server has no SMTP settings")


class InvitationPage(Page[InvitationResponse]):
    pass
