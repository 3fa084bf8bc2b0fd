from collections.abc import Collection
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from app.auth.access_tokens import is_access_token, verify_access_token
from app.auth.callers import Caller
from app.auth.models import LoginSession
from app.core.errors import UnauthorizedError
from app.core.security import hash_token
from app.core.settings import Settings
from app.terminals.models import Terminal
from app.users.models import AppUser, UserRole


def get_terminal_room(site_id: UUID) -> str:
    return f"site:{site_id}:terminal"


def get_staff_room(organisation_id: UUID, role: UserRole) -> str:
    return f"organisation:{organisation_id}:{role}"


def get_caller_room(caller: Caller) -> str:
    if isinstance(caller, Terminal):
        return get_terminal_room(caller.site_id)
    return get_staff_room(caller.organisation_id, caller.role)


def get_rooms_by_token(
    session: Session, settings: Settings, tokens: Collection[str], now: datetime
) -> dict[str, str]:
    """Return the current room of each token that is still valid, in two queries."""
    session_ids_by_token = {}
    terminal_tokens_by_hash = {}
    for token in tokens:
        if is_access_token(token):
            with suppress(UnauthorizedError):
                session_ids_by_token[token] = verify_access_token(settings, token, now)
        else:
            terminal_tokens_by_hash[hash_token(token)] = token

    terminals = session.exec(
        select(Terminal.token_hash, Terminal.site_id).where(
            col(Terminal.token_hash).in_(terminal_tokens_by_hash.keys()),
            col(Terminal.revoked_at).is_(None),
        )
    )
    rooms_by_token = {
        terminal_tokens_by_hash[token_hash]: get_terminal_room(site_id)
        for token_hash, site_id in terminals
    }
    users = session.exec(
        select(LoginSession.id, AppUser)
        .join(AppUser)
        .where(col(LoginSession.id).in_(session_ids_by_token.values()))
        .where(col(AppUser.removed_at).is_(None))
    )
    users_by_session_id = dict(users.all())
    for token, login_session_id in session_ids_by_token.items():
        if user := users_by_session_id.get(login_session_id):
            rooms_by_token[token] = get_caller_room(user)
    return rooms_by_token
