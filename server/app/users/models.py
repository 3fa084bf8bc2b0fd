from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from app.core.tables import Entity, create_enum_column

UNIQUE_EMAIL_INDEX = "uq_users_email"


class UserRole(StrEnum):
    ADMIN = "admin"
    RECEPTIONIST = "receptionist"


class AppUser(Entity, table=True):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            UNIQUE_EMAIL_INDEX, "email", unique=True, postgresql_where=text("removed_at IS NULL")
        ),
    )

    organisation_id: UUID = Field(foreign_key="organisations.id", index=True)
    role: UserRole = Field(sa_column=create_enum_column(UserRole))
    name: str
    email: str
    password_hash: str | None = Field(repr=False)
    created_at: datetime
    # The row outlives removal, because timelines and the audit log name the user.
    removed_at: datetime | None = None
