from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel
from app.invitations.kiosk import KioskInvitation
from app.punches.models import PunchKind
from app.sites.schemas import SiteResponse
from app.visits.kiosk import KioskVisit


class DeltaPage(ApiModel):
    next_cursor: str = Field(description="Send it at once if `hasMore`, else at the next refresh.")
    has_more: bool
    full_sync_count: int | None = Field(
        description="On the first page of a full sync, the number of records in all of its pages. "
        "The caller discards what it has cached."
    )


class EmployeeTemplates(ApiModel):
    employee_id: UUID
    model_id: str | None
    templates: list[str] = Field(description="Empty when the terminal must delete them.")


class TemplatePage(DeltaPage):
    items: list[EmployeeTemplates]


class RecentPunch(ApiModel):
    id: UUID
    kind: PunchKind
    at: datetime


class KioskEmployee(ApiModel):
    id: UUID
    number: str
    name: str
    department: str | None
    pin_hash: str | None = Field(description="Null for someone who can host but not clock.")
    has_overnight_shifts: bool
    recent_punches: list[RecentPunch] = Field(
        description="The counted punches of the last 42 hours, and the last clock-out."
    )


class KioskTerminal(ApiModel):
    id: UUID
    label: str
    code_suffix: str
    admin_pin_hash: str


class KioskDataPage(DeltaPage):
    site: SiteResponse
    terminal: KioskTerminal
    employees: list[KioskEmployee]
    removed_employee_ids: list[UUID]
    open_visits: list[KioskVisit]
    closed_visit_ids: list[UUID]
    invitations: list[KioskInvitation]
    removed_invitation_ids: list[UUID]
