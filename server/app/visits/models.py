from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from app.core.tables import Entity, create_change_column, create_enum_column


class VisitStatus(StrEnum):
    PENDING = "pending"
    # Never stored: verification sets ON_SITE in the same step.
    VERIFIED = "verified"
    REJECTED = "rejected"
    ON_SITE = "onSite"
    CHECKED_OUT = "checkedOut"
    EXPIRED = "expired"


class IdType(StrEnum):
    PASSPORT = "passport"
    NATIONAL_ID = "nationalId"
    DRIVING = "driving"
    OTHER = "other"


OPEN_STATUSES = (VisitStatus.PENDING, VisitStatus.ON_SITE)


class Visitor(Entity, table=True):
    """The personal data of one visit. Erasure sets it to NULL."""

    __tablename__ = "visitors"
    __table_args__ = (Index(None, "photo_key", postgresql_where=text("photo_key IS NOT NULL")),)

    site_id: UUID = Field(foreign_key="sites.id")
    name: str | None
    company: str | None = None
    phone: str | None = None
    photo_key: UUID | None = None
    # Present only while the visit is open, and only with consent to face checkout.
    face_vector: bytes | None = Field(default=None, repr=False)
    model_id: str | None = None
    erased_at: datetime | None = None


class Visit(Entity, table=True):
    __tablename__ = "visits"
    __table_args__ = (
        Index(
            "uq_visits_open_code",
            "site_id",
            "code",
            unique=True,
            postgresql_where=text("status IN ('pending', 'onSite')"),
        ),
        Index(None, "site_id", "check_in_at", "id"),
        Index(None, "site_id", "change_txid"),
        CheckConstraint("id_last4 ~ '^[A-Z0-9]{4}$'", name="id_last4"),
    )

    site_id: UUID = Field(foreign_key="sites.id")
    terminal_id: UUID = Field(foreign_key="terminals.id")
    visitor_id: UUID = Field(foreign_key="visitors.id", unique=True)
    host_employee_id: UUID = Field(foreign_key="employees.id")
    invitation_id: UUID | None = Field(default=None, foreign_key="invitations.id", unique=True)
    # NULL once the visitor is erased.
    purpose: str | None
    code: str
    # An open status can be stale; read it through app.visits.status.
    status: VisitStatus = Field(sa_column=create_enum_column(VisitStatus))
    # The visitor's folded name and company, stored here so that a search needs no join.
    search_text: str
    agreement_accepted_at: datetime
    agreement_version: int
    check_in_at: datetime
    expires_at: datetime
    verified_at: datetime | None = None
    verified_by: UUID | None = Field(default=None, foreign_key="users.id")
    id_type: IdType | None = Field(
        default=None, sa_column=create_enum_column(IdType, nullable=True)
    )
    id_last4: str | None = Field(default=None, repr=False)
    rejected_at: datetime | None = None
    rejected_by: UUID | None = Field(default=None, foreign_key="users.id")
    reject_reason: str | None = None
    check_out_at: datetime | None = None
    # NULL when the visitor checked out at a terminal.
    checked_out_by: UUID | None = Field(default=None, foreign_key="users.id")
    change_txid: int = Field(default=None, sa_column=create_change_column())
