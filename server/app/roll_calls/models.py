"""Rows hold ids only. Names are joined on read, so erasure and deletion apply to reports too."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.core.tables import Entity, create_enum_column


class PersonKind(StrEnum):
    EMPLOYEE = "employee"
    VISITOR = "visitor"


class PresenceStatus(StrEnum):
    # Where sources disagree about a person, the earliest member applies.
    ON_SITE = "onSite"
    WAITING = "waiting"
    POSSIBLY_ON_SITE = "possiblyOnSite"


class RollCallPart(Entity, table=True):
    """One device's start. `grouping` decides which parts form one roll call."""

    __tablename__ = "roll_call_parts"

    site_id: UUID = Field(foreign_key="sites.id", index=True)
    # The part that the starting device knew to be over. It may not have been uploaded.
    previous_id: UUID | None = None
    started_at: datetime
    # Like `ended_by` and `marked_by`, the id of a user or of a terminal.
    started_by: UUID
    ended_at: datetime | None = None
    ended_by: UUID | None = None
    # Incremented by every change other than a mark.
    revision: int = 0


class RollCallEntry(SQLModel, table=True):
    __tablename__ = "roll_call_entries"

    part_id: UUID = Field(foreign_key="roll_call_parts.id", primary_key=True)
    # The id of an employee or of a visit, which can still be in a terminal's queue.
    person_id: UUID = Field(primary_key=True)
    kind: PersonKind = Field(sa_column=create_enum_column(PersonKind))
    status: PresenceStatus = Field(sa_column=create_enum_column(PresenceStatus))


class RollCallMark(SQLModel, table=True):
    """A member of an observed-remove set: a person with any unretracted mark is safe."""

    __tablename__ = "roll_call_marks"

    site_id: UUID = Field(foreign_key="sites.id", primary_key=True)
    id: UUID = Field(primary_key=True)
    part_id: UUID = Field(foreign_key="roll_call_parts.id", index=True)
    person_id: UUID
    marked_at: datetime
    marked_by: UUID
    is_retracted: bool
