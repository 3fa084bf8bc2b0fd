from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from app.core.tables import Entity, create_change_column, create_enum_column


class InvitationStatus(StrEnum):
    EXPECTED = "expected"
    USED = "used"
    CANCELLED = "cancelled"


class Invitation(Entity, table=True):
    """Erasure sets the personal columns to NULL. The row stays, so that terminals sync that."""

    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("site_id", "code"),
        Index(None, "site_id", "site_date"),
        Index(None, "site_id", "change_txid"),
        Index(None, "scheduled_at", postgresql_where=text("email IS NOT NULL")),
    )

    site_id: UUID = Field(foreign_key="sites.id")
    code: str = Field(repr=False)
    status: InvitationStatus = Field(sa_column=create_enum_column(InvitationStatus))
    scheduled_at: datetime
    # The only day on which `code` is valid.
    site_date: date
    host_employee_id: UUID = Field(foreign_key="employees.id")
    visitor_name: str | None
    company: str | None
    email: str | None
    purpose: str | None
    # Folded name and company, as in Visit.search_text.
    search_text: str
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime
    # When the latest e-mail was queued. NULL if the server has no SMTP settings.
    emailed_at: datetime | None = None
    change_txid: int = Field(default=None, sa_column=create_change_column())
