from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from app.core.tables import Entity, create_change_column, create_enum_column


class PunchKind(StrEnum):
    IN = "in"
    OUT = "out"


class PunchMethod(StrEnum):
    FACE = "face"
    PIN = "pin"
    ADMIN = "admin"


class Punch(Entity, table=True):
    __tablename__ = "punches"
    __table_args__ = (
        Index(None, "employee_id", "at"),
        Index(None, "site_id", "change_txid"),
        Index(None, "photo_key", postgresql_where=text("photo_key IS NOT NULL")),
    )

    site_id: UUID = Field(foreign_key="sites.id")
    employee_id: UUID = Field(foreign_key="employees.id")
    terminal_id: UUID | None = Field(default=None, foreign_key="terminals.id")
    kind: PunchKind = Field(sa_column=create_enum_column(PunchKind))
    method: PunchMethod = Field(sa_column=create_enum_column(PunchMethod))
    score: float | None = None
    at: datetime
    received_at: datetime
    has_clock_skew: bool = False
    is_overnight: bool = False
    photo_key: UUID | None = None
    edited_by: UUID | None = Field(default=None, foreign_key="users.id")
    note: str | None = None
    voided_at: datetime | None = None
    change_txid: int = Field(default=None, sa_column=create_change_column())
