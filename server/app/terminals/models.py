from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from app.core.tables import Entity


class Terminal(Entity, table=True):
    __tablename__ = "terminals"
    __table_args__ = (UniqueConstraint("site_id", "code_suffix"),)

    site_id: UUID = Field(foreign_key="sites.id")
    label: str
    admin_pin_hash: str
    token_hash: str = Field(unique=True)
    code_suffix: str
    paired_at: datetime
    last_seen_at: datetime
    revoked_at: datetime | None = None
    app_version: str | None = None
    pending_count: int = 0
    failed_count: int = 0
    has_unsent_records: bool = False
