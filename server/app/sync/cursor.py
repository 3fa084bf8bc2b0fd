"""The delta cursor.

Each synced row stores the id of the transaction that last wrote it. Ids are assigned at the first
write, not at commit, so "greater than the last id seen" would skip a slow transaction. The cursor
therefore holds a PostgreSQL snapshot, and a round returns what that snapshot could not see.
"""

from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import text
from sqlmodel import Session

from app.core.pagination import decode_cursor

TransactionId = Annotated[int, Field(ge=0, lt=2**63)]

# Bounds the cursor's length.
MAX_RUNNING_ID_COUNT = 100
# A restored backup has new table OIDs, which invalidates the cursors of the original database.
SNAPSHOT_QUERY = text("""
    SELECT 'employees'::regclass::oid::bigint,
           pg_snapshot_xmax(snapshot)::text::bigint,
           ARRAY(SELECT pg_snapshot_xip(snapshot)::text::bigint ORDER BY 1)
    FROM pg_current_snapshot() AS snapshot
""")


class Snapshot(NamedTuple):
    """Every transaction below `next_id` has finished, except those in `running_ids`."""

    next_id: TransactionId
    running_ids: list[TransactionId]


class SyncCursor(BaseModel):
    database_id: int
    # The start of the last complete round. None during a full sync.
    since: Snapshot | None = None
    # The start of the round in progress, and the last id sent from each of its collections.
    until: Snapshot | None = None
    last_ids: dict[str, UUID] = {}


CURSOR_ADAPTER = TypeAdapter(SyncCursor)


def _read_snapshot(session: Session) -> tuple[int, Snapshot]:
    database_id, next_id, running_ids = session.connection().execute(SNAPSHOT_QUERY).one()
    return database_id, Snapshot(next_id, running_ids)


def _truncate_snapshot(snapshot: Snapshot) -> Snapshot:
    """Return an earlier snapshot if this one is too long. The next round covers the difference."""
    running_ids = snapshot.running_ids
    if len(running_ids) <= MAX_RUNNING_ID_COUNT:
        return snapshot
    return Snapshot(running_ids[MAX_RUNNING_ID_COUNT], running_ids[:MAX_RUNNING_ID_COUNT])


def resume_cursor(session: Session, encoded_cursor: str | None) -> SyncCursor:
    """Return a cursor with a round in progress. One from another database starts a full sync."""
    database_id, snapshot = _read_snapshot(session)
    cursor = decode_cursor(encoded_cursor, CURSOR_ADAPTER) if encoded_cursor else None
    is_from_future = cursor and cursor.since and cursor.since.next_id > snapshot.next_id
    if cursor is None or cursor.database_id != database_id or is_from_future:
        cursor = SyncCursor(database_id=database_id)
    cursor.until = cursor.until or _truncate_snapshot(snapshot)
    return cursor
