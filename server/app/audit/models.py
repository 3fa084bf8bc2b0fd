from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.core.tables import Entity, create_enum_column


class AuditAction(StrEnum):
    PUNCH_ADDED = "punchAdded"
    PUNCH_EDITED = "punchEdited"
    PUNCH_VOIDED = "punchVoided"
    EMPLOYEE_CREATED = "employeeCreated"
    EMPLOYEE_UPDATED = "employeeUpdated"
    EMPLOYEE_DELETED = "employeeDeleted"
    EMPLOYEES_IMPORTED = "employeesImported"
    FACE_ENROLLED = "faceEnrolled"
    FACE_CONSENT_WITHDRAWN = "faceConsentWithdrawn"
    SITE_CREATED = "siteCreated"
    SITE_UPDATED = "siteUpdated"
    USER_CREATED = "userCreated"
    USER_UPDATED = "userUpdated"
    USER_REMOVED = "userRemoved"
    PASSWORD_CHANGED = "passwordChanged"
    PASSWORD_RESET = "passwordReset"
    TERMINAL_PAIRED = "terminalPaired"
    TERMINAL_UPDATED = "terminalUpdated"
    TERMINAL_REVOKED = "terminalRevoked"
    TIMESHEET_EXPORTED = "timesheetExported"
    VISITOR_LOG_EXPORTED = "visitorLogExported"
    VISITOR_ERASED = "visitorErased"


class AuditEntry(Entity, table=True):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "organisation_id", "sequence_number"),)

    # Orders the entries of one request, which share `at`.
    sequence_number: int = Field(default=None, sa_column=Column(BigInteger, Identity()))
    organisation_id: UUID = Field(foreign_key="organisations.id")
    site_id: UUID | None = Field(foreign_key="sites.id")
    actor_id: UUID = Field(foreign_key="users.id")
    action: AuditAction = Field(sa_column=create_enum_column(AuditAction))
    at: datetime
    subject_id: UUID | None = Field(index=True)
    subject_name: str | None
    changes: list[dict[str, Any]] = Field(sa_type=JSONB)
    details: dict[str, Any] = Field(sa_type=JSONB)
