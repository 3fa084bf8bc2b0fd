from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, or_, select

from app.auth.access_tokens import create_access_token
from app.auth.models import AttemptCounter, LoginSession, PasswordReset
from app.auth.passwords import verify_password
from app.auth.schemas import AuthResponse
from app.core.errors import UnauthorizedError
from app.core.security import compute_keyed_hash, generate_token, hash_token
from app.core.settings import Settings
from app.users.models import AppUser
from app.users.schemas import UserResponse

REFRESH_TOKEN_LIFETIME = timedelta(days=30)


def lock_user_by_email(session: Session, email: str) -> AppUser | None:
    """The lock stops a login with the old password from outliving a concurrent reset."""
    return session.exec(
        select(AppUser)
        .where(AppUser.email == email, col(AppUser.removed_at).is_(None))
        .with_for_update(key_share=True)
    ).first()


def verify_credentials(session: Session, email: str, password: str) -> AppUser:
    user = lock_user_by_email(session, email)
    is_password_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise UnauthorizedError("invalidCredentials", "email or password is incorrect")
    return user


def start_login_session(
    session: Session, settings: Settings, user: AppUser, now: datetime
) -> AuthResponse:
    login_session = LoginSession(user_id=user.id, refresh_token_hash="", expires_at=now)
    session.add(login_session)
    return _issue_tokens(settings, login_session, user, generate_token(), now)


def rotate_refresh_token(
    session: Session, settings: Settings, refresh_token: str, now: datetime
) -> AuthResponse:
    """Exchange `refresh_token` for its successor.

    A token stays valid until its successor is used, and always yields the same successor. So
    neither a lost response nor a delayed duplicate request signs the user out.
    """
    row = session.exec(
        select(LoginSession, AppUser)
        .join(AppUser)
        .where(_build_token_filter(refresh_token), LoginSession.expires_at > now)
        .where(col(AppUser.removed_at).is_(None))
        .with_for_update(of=LoginSession)
    ).first()
    if row is None:
        raise UnauthorizedError("invalidRefreshToken", "refreshToken is unknown, used or expired")
    login_session, user = row
    login_session.previous_token_hash = hash_token(refresh_token)
    successor = compute_keyed_hash(settings, "refresh-token", refresh_token)
    return _issue_tokens(settings, login_session, user, successor, now)


def end_login_session(session: Session, refresh_token: str) -> None:
    session.exec(delete(LoginSession).where(_build_token_filter(refresh_token)))


def revoke_credentials(
    session: Session, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    """End the user's login sessions and invalidate any password reset code."""
    session.exec(
        delete(LoginSession).where(
            col(LoginSession.user_id) == user_id, col(LoginSession.id) != kept_session_id
        )
    )
    session.exec(delete(PasswordReset).where(col(PasswordReset.user_id) == user_id))


def delete_expired_rows(session: Session, now: datetime) -> None:
    for table in (LoginSession, PasswordReset, AttemptCounter):
        session.exec(delete(table).where(col(table.expires_at) <= now))


def _build_token_filter(refresh_token: str) -> ColumnElement[bool]:
    token_hash = hash_token(refresh_token)
    return or_(
        LoginSession.refresh_token_hash == token_hash,
        LoginSession.previous_token_hash == token_hash,
    )


def _issue_tokens(
    settings: Settings,
    login_session: LoginSession,
    user: AppUser,
    refresh_token: str,
    now: datetime,
) -> AuthResponse:
    login_session.refresh_token_hash = hash_token(refresh_token)
    login_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    return AuthResponse(
        access_token=create_access_token(settings, login_session.id, now),
        refresh_token=refresh_token,
        user=UserResponse.model_validate(user),
    )
