from collections import defaultdict
from collections.abc import Iterable, Sequence
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from sqlmodel import Session

from app.core.event_publisher import EventPayload
from app.core.runtime import run_after_commit
from app.realtime.rooms import get_staff_room, get_terminal_room
from app.sites.models import Site
from app.users.models import UserRole


class EventName(StrEnum):
    VISIT_CREATED = "visit:created"
    VISIT_UPDATED = "visit:updated"
    PUNCH_CREATED = "punch:created"
    PUNCH_UPDATED = "punch:updated"
    EMPLOYEE_UPDATED = "employee:updated"
    SITE_UPDATED = "site:updated"
    TERMINAL_UPDATED = "terminal:updated"
    INVITATION_UPDATED = "invitation:updated"
    ROLL_CALL_UPDATED = "rollCall:updated"


EVENTS_HIDDEN_FROM_RECEPTIONISTS = {EventName.PUNCH_CREATED, EventName.PUNCH_UPDATED}


def publish_event(
    session: Session,
    site_id: UUID,
    name: EventName,
    ids: Iterable[UUID] = (),
    punches: Sequence[dict[str, str]] = (),
) -> None:
    """Send `{siteId, ids}` to the site's terminals and staff once `session` has committed.

    New `punches` travel in the event, because every terminal would otherwise refetch each one.
    """
    organisation_id = session.get_one(Site, site_id).organisation_id
    rooms = [get_terminal_room(site_id), get_staff_room(organisation_id, UserRole.ADMIN)]
    if name not in EVENTS_HIDDEN_FROM_RECEPTIONISTS:
        rooms.append(get_staff_room(organisation_id, UserRole.RECEPTIONIST))
    payload: EventPayload = {"siteId": str(site_id), "ids": [str(row_id) for row_id in ids]}
    if punches:
        payload["punches"] = list(punches)
    run_after_commit(
        session, lambda runtime: runtime.event_publisher.emit_event(name, payload, rooms)
    )


class SiteRow(Protocol):
    id: UUID
    site_id: UUID


def publish_events_by_site(session: Session, name: EventName, rows: Iterable[SiteRow]) -> None:
    """Publish one event for each site that has any of `rows`."""
    ids_by_site = defaultdict(list)
    for row in rows:
        ids_by_site[row.site_id].append(row.id)
    for site_id, ids in ids_by_site.items():
        publish_event(session, site_id, name, ids)
