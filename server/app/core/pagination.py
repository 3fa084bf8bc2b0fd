import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json

from app.core.errors import InvalidInputError
from app.core.field_types import Instant
from app.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 1000
# The sort key of a list that is ordered by time, then by id.
TIME_KEY_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Instant, UUID])

CursorQuery = Annotated[
    str | None, Query(max_length=4000, description="`nextCursor` of the previous page")
]
LimitQuery = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: object) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    """Return the sort key in `cursor`. It is client input, so adapt constrained types."""
    try:
        key_json = base64.urlsafe_b64decode(cursor)
        if rb"\u0000" in key_json.replace(rb"\\", b""):
            raise ValueError("PostgreSQL text cannot contain NUL")
        return key_adapter.validate_json(key_json)
    except ValueError as error:
        detail = f"cursor {cursor[:80]!r} was not issued by this route"
        raise InvalidInputError("invalidCursor", detail, "cursor") from error


def split_page(
    rows: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], object]
) -> tuple[Sequence[ItemT], str | None]:
    """Return the page and the next cursor of `rows`, which were read with LIMIT `limit` + 1."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_sort_key(rows[limit - 1]))
