from datetime import datetime
from uuid import UUID

import jwt

from app.core.errors import UnauthorizedError
from app.core.settings import Settings

ALGORITHM = "HS256"


def create_access_token(settings: Settings, login_session_id: UUID, now: datetime) -> str:
    claims = {
        "sid": str(login_session_id),
        "exp": int(now.timestamp()) + settings.access_token_lifetime_seconds,
    }
    return jwt.encode(claims, _load_signing_key(settings), ALGORITHM)


def is_access_token(token: str) -> bool:
    """Tell a JWT from a terminal token, whose alphabet has no full stop."""
    return "." in token


def verify_access_token(settings: Settings, token: str, now: datetime) -> UUID:
    """Return the id of the login session that `token` belongs to."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(settings),
            [ALGORITHM],
            # PyJWT would compare `exp` with the system time instead of `now`.
            options={"require": ["sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalidToken", "The access token is not valid") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError("tokenExpired", "The access token has expired")
    return UUID(claims["sid"])


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
