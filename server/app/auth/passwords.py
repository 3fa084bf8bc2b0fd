import unicodedata
from typing import Annotated

from passlib.context import CryptContext
from pydantic import StringConstraints

MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=MAX_PASSWORD_LENGTH)]

# Plain bcrypt ignores everything after the 72nd byte.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a hash, passlib does the same work, so timing does not reveal an account."""
    return password_context.verify(_normalize_password(password), password_hash)


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they compose accented letters.
    return unicodedata.normalize("NFKC", password)
