from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.field_types import Instant
from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.roll_calls.models import PersonKind, PresenceStatus

MAX_PERSON_COUNT = 25_000
MAX_MARK_COUNT = 1_000


class PersonReference(ApiModel):
    id: UUID = Field(description="The id of an employee or of a visit.")
    kind: PersonKind


class PresentPerson(PersonReference):
    status: PresenceStatus
    name: str | None = Field(description="Null when deleted, erased or not yet uploaded.")
    affiliation: str | None = Field(description="The department or the company.")
    host_name: str | None
    phone: str | None


class MarkUpdate(ApiModel):
    id: UUID
    person: PersonReference
    marked_at: Instant
    is_retracted: bool = Field(description="Permanent. Marking the person again takes a new id.")


class RollCallUpdate(ApiModel):
    site_id: UUID
    sent_at: Instant = Field(description="The device's time, by which the others are corrected.")
    started_at: Instant
    previous_id: UUID | None = Field(
        default=None, description="A finished roll call with which this one must not merge."
    )
    ended_at: Instant | None = None
    people: list[PersonReference] = Field(default=[], max_length=MAX_PERSON_COUNT)
    marks: list[MarkUpdate] = Field(default=[], max_length=MAX_MARK_COUNT)


class RollCallReceipt(ApiModel):
    id: UUID


class MarkResponse(ApiModel):
    id: UUID
    person_id: UUID
    marked_at: datetime
    marked_by_name: str


class RollCallHeader(ApiModel):
    id: UUID
    part_ids: list[UUID] = Field(
        description="The merged starts, oldest first. Send marks to the last, and the end to all."
    )
    started_at: datetime
    started_by_name: str
    ended_at: datetime | None
    ended_by_name: str | None
    is_running: bool


class RollCallResponse(RollCallHeader):
    people: list[PresentPerson]
    marks: list[MarkResponse] = Field(description="The unretracted marks, oldest first.")


class RollCallSummary(RollCallHeader):
    person_count: int
    safe_count: int


class RollCallPage(Page[RollCallSummary]):
    pass


class RollCallRevision(ApiModel):
    site_id: UUID
    revision: int = Field(description="Changes when a roll call starts, ends or gains a person.")


class LatestMarksResponse(RollCallRevision):
    marks: list[MarkResponse]


class PresenceResponse(RollCallRevision):
    server_time: datetime
    people: list[PresentPerson]
    lagging_terminal_labels: list[str]
    roll_call: RollCallResponse | None = Field(description="The latest, for 12 hours.")
