from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.core.tables import Entity


class LoginSession(Entity, table=True):
    """One signed-in device. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "login_sessions"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    refresh_token_hash: str = Field(unique=True)
    previous_token_hash: str | None = Field(default=None, unique=True)
    expires_at: datetime


class PasswordReset(SQLModel, table=True):
    __tablename__ = "password_resets"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    code_hash: str
    expires_at: datetime


class AttemptCounter(SQLModel, table=True):
    __tablename__ = "attempt_counters"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
