from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, func, or_
from sqlmodel import Session

from app.core.pagination import encode_cursor
from app.core.sql import AnyRow, AnySelect
from app.sync.cursor import SyncCursor, resume_cursor
from app.sync.schemas import DeltaPage


class PageReader:
    """Reads one page of a round, which ends when no collection has more rows.

    The first round is a full sync of the current rows. Later rounds read the changed ones.
    """

    def __init__(self, session: Session, encoded_cursor: str | None) -> None:
        self._connection = session.connection()
        self._cursor = resume_cursor(session, encoded_cursor)
        self._has_more = False
        starts_full_sync = self._cursor.since is None and not self._cursor.last_ids
        self._full_sync_count = 0 if starts_full_sync else None

    def build_change_filter(self, change_txid: SQLColumnExpression[int]) -> ColumnElement[bool]:
        since, until = self._cursor.since, self._cursor.until
        if since is None or until is None:
            return false()
        # The upper bound excludes restored rows, whose ids come from another cluster.
        return or_(
            and_(change_txid >= since.next_id, change_txid < until.next_id),
            change_txid.in_(since.running_ids),
        )

    def read_collection(
        self,
        name: str,
        statement: AnySelect,
        *,
        is_current: ColumnElement[bool],
        is_changed: ColumnElement[bool],
        limit: int,
    ) -> tuple[list[AnyRow], list[UUID]]:
        """Return the next rows to store and ids to remove.

        `statement` needs a column `id`. Each row gets `is_current` as its last column.
        """
        statement = statement.where(is_changed if self._cursor.since else is_current)
        id_column = statement.selected_columns.id
        if self._full_sync_count is not None:
            count_statement = statement.with_only_columns(func.count(id_column))
            self._full_sync_count += self._connection.execute(count_statement).scalar_one()
        if last_id := self._cursor.last_ids.get(name):
            statement = statement.where(id_column > last_id)
        statement = statement.add_columns(is_current.label("is_current")).order_by(id_column)
        rows = self._connection.execute(statement.limit(limit + 1)).all()
        self._has_more |= len(rows) > limit
        if rows := rows[:limit]:
            self._cursor.last_ids[name] = rows[-1].id
        return [row for row in rows if row[-1]], [row.id for row in rows if not row[-1]]

    def finish_page(self) -> DeltaPage:
        cursor = self._cursor
        if not self._has_more:
            cursor = SyncCursor(database_id=cursor.database_id, since=cursor.until)
        return DeltaPage(
            next_cursor=encode_cursor(cursor),
            has_more=self._has_more,
            full_sync_count=self._full_sync_count,
        )
