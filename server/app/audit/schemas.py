from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.audit.models import AuditAction
from app.core.pagination import Page
from app.core.schemas import ApiModel

AuditValue = str | bool | int | float | None


class AuditCategory(StrEnum):
    PUNCHES = "punches"
    EMPLOYEES = "employees"
    SETTINGS = "settings"
    USERS = "users"
    TERMINALS = "terminals"
    EXPORTS = "exports"
    VISITORS = "visitors"


class AuditChange(ApiModel):
    """One changed field. Both values are null where the field is secret or personal."""

    field: str
    old_value: AuditValue
    new_value: AuditValue


class AuditEntryResponse(ApiModel):
    id: UUID
    at: datetime
    action: AuditAction
    category: AuditCategory
    site_id: UUID | None
    actor_id: UUID
    actor_name: str
    subject_id: UUID | None
    subject_name: str | None = Field(description="Null when there is no subject or it was erased")
    changes: list[AuditChange]
    details: dict[str, AuditValue]


class AuditEntryPage(Page[AuditEntryResponse]):
    pass
