from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Column, Computed, DateTime, Identity, Index, and_, text
from sqlmodel import Field, col

from app.core.tables import Entity, create_change_column, create_enum_column


class PunchKind(StrEnum):
    IN = "in"
    OUT = "out"


class PunchMethod(StrEnum):
    FACE = "face"
    PIN = "pin"
    ADMIN = "admin"


class PunchFlag(StrEnum):
    MISSING_CLOCK_OUT = "missingClockOut"
    MISSING_CLOCK_IN = "missingClockIn"
    CLOCK_SKEW = "clockSkew"


class CorrectionAction(StrEnum):
    ADDED = "added"
    EDITED = "edited"
    VOIDED = "voided"


class Punch(Entity, table=True):
    __tablename__ = "punches"
    __table_args__ = (
        Index(None, "employee_id", "at"),
        Index(None, "site_id", "listed_at"),
        Index(
            "ix_punches_overnight", "site_id", "listed_at", postgresql_where=text("is_overnight")
        ),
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
    # Selects the day on which the punch appears. A skewed `at` would hide it in another year.
    listed_at: datetime = Field(
        default=None,
        sa_column=Column(
            DateTime(timezone=True),
            Computed("CASE WHEN has_clock_skew THEN received_at ELSE at END", persisted=True),
            nullable=False,
        ),
    )
    # A copy of the employee's `has_overnight_shifts`, so that changing it rewrites no past hours.
    is_overnight: bool = False
    photo_key: UUID | None = None
    edited_by: UUID | None = Field(default=None, foreign_key="users.id")
    note: str | None = None
    voided_at: datetime | None = None
    change_txid: int = Field(default=None, sa_column=create_change_column())


class PunchCorrection(Entity, table=True):
    """One change by an admin, with the values before it (none for an addition) and after it."""

    __tablename__ = "punch_corrections"

    sequence_number: int = Field(default=None, sa_column=Column(BigInteger, Identity()))
    punch_id: UUID = Field(foreign_key="punches.id", index=True)
    action: CorrectionAction = Field(sa_column=create_enum_column(CorrectionAction))
    corrected_by: UUID = Field(foreign_key="users.id")
    corrected_at: datetime
    note: str
    kind: PunchKind = Field(sa_column=create_enum_column(PunchKind))
    at: datetime
    previous_kind: str | None = None
    previous_at: datetime | None = None
    previous_method: PunchMethod | None = Field(
        default=None, sa_column=create_enum_column(PunchMethod, nullable=True)
    )


# Matches the punches that can form shifts.
IS_COUNTED = and_(col(Punch.voided_at).is_(None), ~col(Punch.has_clock_skew))
