"""Visit codes: `HAR4827` from the server, `HAR4827-B` from an offline terminal."""

import secrets
from collections.abc import Collection

from app.core.codes import normalize_code

CODE_NUMBER_COUNT = 10_000
SERVER_CODE_LENGTH = 7


def parse_visit_code(text: str) -> str:
    """Return a typed visit code in its stored form."""
    characters = normalize_code(text)
    suffix = characters[SERVER_CODE_LENGTH:]
    return f"{characters[:SERVER_CODE_LENGTH]}-{suffix}" if suffix else characters


def choose_visit_code(prefix: str, used_codes: Collection[str]) -> str | None:
    """Return a random code that is not in `used_codes`, or None if every code is in use."""
    start = secrets.randbelow(CODE_NUMBER_COUNT)
    candidates = (
        f"{prefix}{(start + offset) % CODE_NUMBER_COUNT:04d}" for offset in range(CODE_NUMBER_COUNT)
    )
    return next((code for code in candidates if code not in used_codes), None)
