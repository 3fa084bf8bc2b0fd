from datetime import datetime

from sqlmodel import Session, col, select

from app.auth.access_tokens import is_access_token, verify_access_token
from app.auth.models import LoginSession
from app.core.errors import UnauthorizedError
from app.core.security import hash_token
from app.core.settings import Settings
from app.terminals.models import Terminal
from app.users.models import AppUser

Caller = AppUser | Terminal


def authenticate_caller(session: Session, settings: Settings, token: str, now: datetime) -> Caller:
    """Look `token` up in the database, so that a removal or revocation applies at once."""
    if not is_access_token(token):
        return _authenticate_terminal(session, token)
    login_session_id = verify_access_token(settings, token, now)
    user = session.exec(
        select(AppUser)
        .join(LoginSession)
        .where(LoginSession.id == login_session_id, col(AppUser.removed_at).is_(None))
    ).first()
    if user is None:
        raise UnauthorizedError("invalidToken", "The session of the access token has ended")
    return user


def _authenticate_terminal(session: Session, token: str) -> Terminal:
    statement = select(Terminal).where(Terminal.token_hash == hash_token(token))
    terminal = session.exec(statement).first()
    if terminal is None:
        raise UnauthorizedError("invalidToken", "The bearer token is not valid")
    if terminal.revoked_at is not None:
        raise UnauthorizedError("terminalRevoked", f"Terminal {terminal.id} has been revoked")
    return terminal
