import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session

from app.audit.models import AuditAction
from app.auth.models import PasswordReset
from app.auth.passwords import hash_password, verify_password
from app.auth.schemas import PasswordChange, PasswordResetConfirmation
from app.auth.service import lock_user_by_email, revoke_credentials
from app.core.errors import ConflictError, InvalidInputError
from app.core.security import compute_keyed_hash
from app.core.settings import Settings
from app.mail.content import MailContent
from app.mail.service import cancel_mail, enqueue_mail
from app.users.models import AppUser
from app.users.service import record_user_action

RESET_CODE_LIFETIME_MINUTES = 15


def change_password(
    session: Session, user: AppUser, login_session_id: UUID, change: PasswordChange, now: datetime
) -> None:
    """Set the password and sign out every device except that of `login_session_id`."""
    if not verify_password(change.current_password, user.password_hash):
        raise InvalidInputError("wrongPassword", "currentPassword is incorrect", "currentPassword")
    user.password_hash = hash_password(change.new_password)
    revoke_credentials(session, user.id, kept_session_id=login_session_id)
    record_user_action(session, user, AuditAction.PASSWORD_CHANGED, user, now)


def reset_password(session: Session, user: AppUser, new_password: str, now: datetime) -> None:
    """Set the password and sign out every device."""
    user.password_hash = hash_password(new_password)
    revoke_credentials(session, user.id)
    record_user_action(session, user, AuditAction.PASSWORD_RESET, user, now)


def send_reset_code(session: Session, settings: Settings, email: str, now: datetime) -> None:
    """E-mail a code that replaces any earlier one. An unknown `email` is not an error."""
    if not settings.is_mail_enabled:
        raise ConflictError(
            "mailUnavailable", "SMTP_HOST is not set; run `python -m app.cli reset-password`"
        )
    user = lock_user_by_email(session, email)
    if user is None:
        return
    code = f"{secrets.randbelow(10**6):06}"
    expires_at = now + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
    code_hash = _hash_reset_code(settings, code)
    session.merge(PasswordReset(user_id=user.id, code_hash=code_hash, expires_at=expires_at))
    content = MailContent(
        subject="Your Lintel password reset code",
        heading="Reset your password",
        paragraphs=[f"Enter this code in Lintel within {RESET_CODE_LIFETIME_MINUTES} minutes."],
        code=code,
        footer="If you didn't ask for this, ignore this e-mail. Your password stays the same.",
    )
    cancel_mail(session, [user.id])
    enqueue_mail(session, user.email, content, now, expires_at=expires_at, related_id=user.id)


def redeem_reset_code(
    session: Session, settings: Settings, confirmation: PasswordResetConfirmation, now: datetime
) -> AppUser:
    user = lock_user_by_email(session, confirmation.email)
    reset = session.get(PasswordReset, user.id) if user else None
    code_hash = _hash_reset_code(settings, confirmation.reset_code)
    if user is None or reset is None or reset.expires_at <= now or reset.code_hash != code_hash:
        raise InvalidInputError(
            "invalidResetCode", "resetCode is incorrect, used or expired", "resetCode"
        )
    reset_password(session, user, confirmation.new_password, now)
    return user


def _hash_reset_code(settings: Settings, code: str) -> str:
    return compute_keyed_hash(settings, "reset-code", code)
