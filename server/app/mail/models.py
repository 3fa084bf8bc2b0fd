from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.core.tables import Entity


class OutboxMail(Entity, table=True):
    """An unsent e-mail. Delivery deletes the row, because bodies hold codes and names."""

    __tablename__ = "mail_outbox"

    recipient: str
    # The MIME message. Delivery adds the From, To and Message-ID headers.
    message: bytes = Field(repr=False)
    related_id: UUID | None = Field(index=True)
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
    expires_at: datetime
