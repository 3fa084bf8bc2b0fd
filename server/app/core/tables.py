from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import BigInteger, Column, Enum, text
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

CURRENT_TRANSACTION_ID = text("pg_current_xact_id()::text::bigint")


class Entity(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)


def create_enum_column(enum_class: type[StrEnum], *, nullable: bool = False) -> Column[Any]:
    """Return a varchar column that stores the members' values under a CHECK constraint."""
    column_type = Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=nullable)


def create_change_column() -> Column[int]:
    """Return the column that delta sync reads: the transaction that last wrote the row.

    Every INSERT and every SQLAlchemy UPDATE sets it. Textual UPDATE statements and
    ON CONFLICT DO UPDATE must assign CURRENT_TRANSACTION_ID themselves.
    """
    return Column(
        BigInteger,
        nullable=False,
        server_default=CURRENT_TRANSACTION_ID,
        onupdate=CURRENT_TRANSACTION_ID,
    )
