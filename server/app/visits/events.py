from collections import defaultdict
from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from sqlmodel import Session

from app.realtime.events import EventName, publish_event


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
