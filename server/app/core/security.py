import hashlib
import hmac
import secrets

from app.core.settings import Settings


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Return the stored form of `token`. A random 256-bit value needs no salt or slow hash."""
    return hashlib.sha256(token.encode()).hexdigest()


def compute_keyed_hash(settings: Settings, purpose: str, value: str = "") -> str:
    """Return the HMAC of `value` under SECRET_KEY. `purpose` separates the key's uses."""
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.new(secret_key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
