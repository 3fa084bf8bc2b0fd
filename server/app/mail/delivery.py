import asyncio
import logging
from datetime import datetime, timedelta
from email import message_from_bytes

import aiosmtplib
from sqlmodel import Session, col, delete, select

from app.core.settings import Settings
from app.mail.content import MESSAGE_POLICY
from app.mail.models import OutboxMail

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
RETRY_DELAY_STEP = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
# After these, the server can still accept other messages.
SINGLE_MESSAGE_ERRORS = (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPDataError)


def delete_expired_mail(session: Session, now: datetime) -> None:
    session.exec(delete(OutboxMail).where(col(OutboxMail.expires_at) <= now))


def deliver_next_mail(session: Session, settings: Settings, now: datetime) -> bool:
    """Attempt the e-mail that has been due longest, and return whether to attempt another.

    The row lock keeps other workers from sending it too.
    """
    mail = session.exec(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= now, OutboxMail.expires_at > now)
        .order_by(col(OutboxMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if mail is None:
        return False
    try:
        asyncio.run(_send_mail(settings, mail))
    except (aiosmtplib.SMTPException, OSError, ValueError) as error:
        mail.attempt_count += 1
        mail.next_attempt_at = now + min(RETRY_DELAY_STEP * mail.attempt_count, MAX_RETRY_DELAY)
        logger.warning("Attempt %d of mail %s failed: %r", mail.attempt_count, mail.id, error)
        if _is_recipient_rejected(error):
            session.delete(mail)
        return isinstance(error, SINGLE_MESSAGE_ERRORS)
    session.delete(mail)
    return True


def _is_recipient_rejected(error: Exception) -> bool:
    """A 5xx reply to RCPT is permanent. Other errors can end with a retry or a settings change."""
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and error.recipients[0].code >= 500


async def _send_mail(settings: Settings, mail: OutboxMail) -> None:
    message = message_from_bytes(mail.message, policy=MESSAGE_POLICY)
    message["From"] = settings.smtp_from
    message["To"] = mail.recipient
    # Stable across attempts, so that a mailbox can discard a duplicate.
    message["Message-ID"] = f"<{mail.id}@{message['From'].addresses[0].domain}>"
    await aiosmtplib.send(
        message,
        recipients=[mail.recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
