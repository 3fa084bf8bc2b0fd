"""Stores a device's changes. Repeating or reordering updates gives the same marks and end."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, CompoundSelect, String, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.auth.callers import Caller
from app.core.errors import NotFoundError
from app.core.sql import acquire_advisory_lock, build_uuid_array
from app.realtime.events import EventName, publish_event
from app.roll_calls.grouping import MAX_DURATION
from app.roll_calls.models import PresenceStatus, RollCallEntry, RollCallMark, RollCallPart
from app.roll_calls.presence import select_presence
from app.roll_calls.schemas import PersonReference, RollCallUpdate
from app.sites.access import get_site
from app.terminals.clock_skew import correct_terminal_time

# A smaller difference between `sent_at` and the server's time can be the request's latency.
CLOCK_TOLERANCE = timedelta(seconds=30)
ENTRY_COLUMNS = ("part_id", "person_id", "kind", "status")


def apply_update(
    session: Session, caller: Caller, part_id: UUID, update: RollCallUpdate, now: datetime
) -> None:
    site = get_site(session, caller, update.site_id)
    acquire_advisory_lock(session, f"roll-call:{site.id}")
    stored_part = session.get(RollCallPart, part_id)
    if stored_part and stored_part.site_id != site.id:
        raise NotFoundError("rollCallNotFound", f"Site {site.id} has no roll call {part_id}")
    part = stored_part or _create_part(session, caller, part_id, update, now)

    has_new_interval = _apply_end(part, caller, update, now) or stored_part is None
    if has_new_interval:
        # Stored, so that a later correction of a punch does not change the report.
        end_time = min(part.ended_at or part.started_at, part.started_at + MAX_DURATION)
        _store_presence(session, part, select_presence(site, part.started_at, end_time))
    people = update.people + [mark.person for mark in update.marks]
    if _store_reported_people(session, part, people) or has_new_interval:
        part.revision += 1
    _store_marks(session, caller, part, update, now)
    publish_event(session, site.id, EventName.ROLL_CALL_UPDATED, [part.id])


def _correct_time(instant: datetime, update: RollCallUpdate, now: datetime) -> datetime:
    clock_offset = now - update.sent_at
    if abs(clock_offset) > CLOCK_TOLERANCE:
        instant += clock_offset
    return min(correct_terminal_time(instant, now), now)


def _create_part(
    session: Session, caller: Caller, part_id: UUID, update: RollCallUpdate, now: datetime
) -> RollCallPart:
    started_at = _correct_time(update.started_at, update, now)
    previous_part = session.get(RollCallPart, update.previous_id) if update.previous_id else None
    if previous_part and previous_part.site_id == update.site_id:
        started_at = max(started_at, previous_part.started_at + timedelta.resolution)
    part = RollCallPart(
        id=part_id,
        site_id=update.site_id,
        previous_id=update.previous_id,
        started_at=started_at,
        started_by=caller.id,
    )
    session.add(part)
    session.flush()
    return part


def _apply_end(part: RollCallPart, caller: Caller, update: RollCallUpdate, now: datetime) -> bool:
    """Keep the latest of several ends, and return whether `part` changed."""
    if update.ended_at is None:
        return False
    ended_at = max(_correct_time(update.ended_at, update, now), part.started_at)
    if part.ended_at and part.ended_at >= ended_at:
        return False
    part.ended_at, part.ended_by = ended_at, caller.id
    return True


def _store_presence(
    session: Session, part: RollCallPart, presence: CompoundSelect[UUID, str, str]
) -> None:
    person = presence.subquery().c
    rows = select(literal(part.id), person.person_id, person.kind, person.status)
    statement = insert(RollCallEntry).from_select(ENTRY_COLUMNS, rows)
    session.exec(
        statement.on_conflict_do_update(
            index_elements=["part_id", "person_id"],
            set_={"status": statement.excluded.status},
            where=col(RollCallEntry.status) != statement.excluded.status,
        )
    )


def _store_reported_people(
    session: Session, part: RollCallPart, people: Sequence[PersonReference]
) -> bool:
    """Add those on the device's list whom the server's records omit; return whether any were."""
    rows = select(
        literal(part.id),
        func.unnest(build_uuid_array([person.id for person in people])),
        func.unnest(literal([person.kind.value for person in people], ARRAY(String()))),
        literal(PresenceStatus.POSSIBLY_ON_SITE.value),
    )
    statement = insert(RollCallEntry).from_select(ENTRY_COLUMNS, rows).on_conflict_do_nothing()
    return session.exec(statement.returning(col(RollCallEntry.person_id))).first() is not None


def _store_marks(
    session: Session, caller: Caller, part: RollCallPart, update: RollCallUpdate, now: datetime
) -> None:
    retracted_ids = {mark.id for mark in update.marks if mark.is_retracted}
    rows_by_id = {
        mark.id: {
            "site_id": part.site_id,
            "id": mark.id,
            "part_id": part.id,
            "person_id": mark.person.id,
            "marked_at": _correct_time(mark.marked_at, update, now),
            "marked_by": caller.id,
            "is_retracted": mark.id in retracted_ids,
        }
        for mark in update.marks
    }
    if rows_by_id:
        statement = insert(RollCallMark)
        statement = statement.on_conflict_do_update(
            index_elements=["site_id", "id"],
            set_={"is_retracted": statement.excluded.is_retracted},
            where=statement.excluded.is_retracted,
        )
        session.connection().execute(statement, list(rows_by_id.values()))
