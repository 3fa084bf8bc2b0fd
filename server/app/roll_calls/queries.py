from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, func
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import Session, col, select

from app.auth.callers import Caller
from app.core.errors import NotFoundError
from app.core.pagination import TIME_KEY_ADAPTER, decode_cursor, split_page
from app.core.sql import build_uuid_array
from app.roll_calls.grouping import RollCall, load_roll_calls
from app.roll_calls.models import PresenceStatus, RollCallEntry, RollCallMark, RollCallPart
from app.roll_calls.names import list_named_people, load_actor_names
from app.roll_calls.presence import select_presence_since
from app.roll_calls.schemas import (
    LatestMarksResponse,
    MarkResponse,
    PresenceResponse,
    RollCallHeader,
    RollCallPage,
    RollCallResponse,
    RollCallSummary,
)
from app.sites.access import build_site_filter
from app.sites.models import Site
from app.terminals.service import list_terminals


def get_presence(session: Session, site: Site, now: datetime) -> PresenceResponse:
    roll_call, revision = _load_current_roll_call(session, site, now)
    terminals = list_terminals(session, site, now)
    return PresenceResponse(
        site_id=site.id,
        revision=revision,
        server_time=now,
        people=list_named_people(session, site, select_presence_since(site, now, now).subquery()),
        lagging_terminal_labels=[terminal.label for terminal in terminals if terminal.is_behind],
        roll_call=_build_response(session, site, roll_call, now) if roll_call else None,
    )


def get_latest_marks(session: Session, site: Site, now: datetime) -> LatestMarksResponse:
    roll_call, revision = _load_current_roll_call(session, site, now)
    marks = _list_marks(session, roll_call, load_actor_names(session, site)) if roll_call else []
    return LatestMarksResponse(site_id=site.id, revision=revision, marks=marks)


def get_roll_call(
    session: Session, caller: Caller, part_id: UUID, now: datetime
) -> RollCallResponse:
    site = session.exec(
        select(Site)
        .join(RollCallPart)
        .where(RollCallPart.id == part_id, build_site_filter(caller, col(Site.id)))
    ).first()
    if site is None:
        raise NotFoundError("rollCallNotFound", f"Roll call {part_id} does not exist")
    roll_calls = load_roll_calls(session, site.id)
    roll_call = next(candidate for candidate in roll_calls if part_id in candidate.part_ids)
    return _build_response(session, site, roll_call, now)


def list_roll_calls(
    session: Session, site: Site, now: datetime, cursor: str | None, limit: int
) -> RollCallPage:
    roll_calls = load_roll_calls(session, site.id)[::-1]
    if cursor:
        last_key = decode_cursor(cursor, TIME_KEY_ADAPTER)
        roll_calls = [roll_call for roll_call in roll_calls if _get_sort_key(roll_call) < last_key]
    page, next_cursor = split_page(roll_calls, limit, _get_sort_key)
    actor_names = load_actor_names(session, site)
    headers = [_build_header(roll_call, actor_names, now) for roll_call in page]
    person_counts = _count_people(session, headers, RollCallEntry)
    safe_counts = _count_people(session, headers, RollCallMark, ~col(RollCallMark.is_retracted))
    items = [
        RollCallSummary(
            **dict(header),
            person_count=person_counts.get(header.id, 0),
            safe_count=safe_counts.get(header.id, 0),
        )
        for header in headers
    ]
    return RollCallPage(items=items, next_cursor=next_cursor)


def _get_sort_key(roll_call: RollCall) -> tuple[datetime, UUID]:
    return roll_call.started_at, roll_call.parts[0].id


def _count_people(
    session: Session,
    headers: list[RollCallHeader],
    table: type[RollCallEntry | RollCallMark],
    *filters: ColumnElement[bool],
) -> dict[UUID, int]:
    """Count the people in `table` by roll call id. A person can be in several of its parts."""
    part_ids = [part_id for header in headers for part_id in header.part_ids]
    roll_call_ids = [header.id for header in headers for _ in header.part_ids]
    parts = select(
        func.unnest(build_uuid_array(part_ids)).label("id"),
        func.unnest(build_uuid_array(roll_call_ids)).label("roll_call_id"),
    ).subquery()
    rows = session.exec(
        select(parts.c.roll_call_id, func.count(col(table.person_id).distinct()))
        .join_from(parts, table, parts.c.id == table.part_id)
        .where(*filters)
        .group_by(parts.c.roll_call_id)
    )
    return dict(rows.all())


def _load_current_roll_call(
    session: Session, site: Site, now: datetime
) -> tuple[RollCall | None, int]:
    """Also return the site's revision."""
    roll_calls = load_roll_calls(session, site.id)
    revision = sum(part.revision for roll_call in roll_calls for part in roll_call.parts)
    has_current = roll_calls and roll_calls[-1].is_current(now)
    return roll_calls[-1] if has_current else None, revision


def _build_header(
    roll_call: RollCall, actor_names: dict[UUID, str], now: datetime
) -> RollCallHeader:
    return RollCallHeader(
        id=roll_call.parts[0].id,
        part_ids=roll_call.part_ids,
        started_at=roll_call.started_at,
        started_by_name=actor_names[roll_call.parts[0].started_by],
        ended_at=roll_call.ended_at,
        ended_by_name=actor_names[roll_call.ended_by] if roll_call.ended_by else None,
        is_running=roll_call.is_running(now),
    )


def _build_response(
    session: Session, site: Site, roll_call: RollCall, now: datetime
) -> RollCallResponse:
    actor_names = load_actor_names(session, site)
    return RollCallResponse(
        **dict(_build_header(roll_call, actor_names, now)),
        people=list_named_people(session, site, _select_entries(site, roll_call, now)),
        marks=_list_marks(session, roll_call, actor_names),
    )


def _select_entries(site: Site, roll_call: RollCall, now: datetime) -> Subquery:
    entry = RollCallEntry
    stored_entries = select(entry.person_id, entry.kind, entry.status).where(
        col(entry.part_id).in_(roll_call.part_ids)
    )
    if roll_call.is_running(now):
        # Adds later arrivals, and those whose punch or visit was still in a terminal's queue.
        presence = select_presence_since(site, roll_call.started_at, now)
        rows = stored_entries.union_all(presence).subquery()
    else:
        rows = stored_entries.subquery()
    certainty_order = [rows.c.status != status for status in PresenceStatus]
    return (
        rows.select()
        .ext(distinct_on(rows.c.person_id))
        .order_by(rows.c.person_id, *certainty_order)
        .subquery()
    )


def _list_marks(
    session: Session, roll_call: RollCall, actor_names: dict[UUID, str]
) -> list[MarkResponse]:
    mark = RollCallMark
    rows = session.exec(
        select(mark.id, mark.person_id, mark.marked_at, mark.marked_by)
        .where(col(mark.part_id).in_(roll_call.part_ids), ~col(mark.is_retracted))
        .order_by(col(mark.marked_at), col(mark.id))
    )
    return [
        MarkResponse(
            id=mark_id,
            person_id=person_id,
            marked_at=marked_at,
            marked_by_name=actor_names[marked_by],
        )
        for mark_id, person_id, marked_at, marked_by in rows
    ]
