from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from app.mail.content import MailContent, build_message
from app.mail.models import OutboxMail


def enqueue_mail(
    session: Session,
    recipient: str,
    content: MailContent,
    now: datetime,
    *,
    expires_at: datetime,
    related_id: UUID | None = None,
) -> None:
    """Store an e-mail in the caller's transaction. The worker retries it until `expires_at`."""
    message = build_message(content)
    message["Date"] = now
    session.add(
        OutboxMail(
            recipient=recipient,
            message=message.as_bytes(),
            related_id=related_id,
            next_attempt_at=now,
            expires_at=expires_at,
        )
    )


def cancel_mail(session: Session, related_ids: Collection[UUID]) -> None:
    """Delete unsent e-mail. A row that the worker is sending is skipped, not waited for."""
    unlocked_ids = (
        select(OutboxMail.id)
        .where(col(OutboxMail.related_id).in_(related_ids))
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(OutboxMail).where(col(OutboxMail.id).in_(unlocked_ids)))
