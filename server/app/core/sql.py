from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Row, Select, Uuid, func, literal
from sqlmodel import Session, select

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


def build_uuid_array(ids: list[UUID]) -> ColumnElement[Sequence[UUID]]:
    """Bind `ids` as one parameter, so that the statement's text does not depend on their count."""
    return literal(ids, ARRAY(Uuid()))


def acquire_advisory_lock(session: Session, lock_name: str) -> None:
    """Wait for the lock, which excludes every process until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))
