"""Attempt limits. They are counted in PostgreSQL, so they hold across processes without Redis."""

import math
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, update

from app.auth.models import AttemptCounter
from app.core.errors import TooManyAttemptsError
from app.core.runtime import Runtime
from app.core.security import hash_token


@dataclass(frozen=True)
class AttemptLimit:
    key: str
    max_attempts: int
    window: timedelta = timedelta(minutes=15)


def get_login_limits(email: str, client_address: str) -> list[AttemptLimit]:
    # The strictest limit is per address, so that a stranger cannot easily lock the owner out.
    return [
        AttemptLimit(f"login:{email}:{client_address}", 10),
        AttemptLimit(f"login-address:{client_address}", 100),
        AttemptLimit(f"login-email:{email}", 50),
    ]


def get_setup_code_limits(client_address: str) -> list[AttemptLimit]:
    return [AttemptLimit(f"setup-code:{client_address}", 10)]


def get_password_change_limits(email: str) -> list[AttemptLimit]:
    return [AttemptLimit(f"password-change:{email}", 10)]


def get_reset_request_limits(email: str, client_address: str) -> list[AttemptLimit]:
    return [
        AttemptLimit(f"reset-request-address:{client_address}", 30),
        AttemptLimit(f"reset-request:{email}", 5),
    ]


def get_reset_code_limits(email: str) -> list[AttemptLimit]:
    return [
        AttemptLimit(f"reset-code:{email}", 5),
        AttemptLimit(f"reset-code-daily:{email}", 15, timedelta(days=1)),
    ]


def count_attempt(runtime: Runtime, limits: Sequence[AttemptLimit]) -> None:
    """Count an attempt, or raise TooManyAttemptsError without counting it.

    The count has its own transaction and precedes the attempt, so it survives the request's
    rollback and parallel guesses cannot exceed a limit.
    """
    now = runtime.clock()
    attempt_count, expires_at = col(AttemptCounter.attempt_count), col(AttemptCounter.expires_at)
    with runtime.open_transaction() as session:
        for limit in limits:
            window_end = now + limit.window
            counter = session.exec(
                insert(AttemptCounter)
                .values(key_hash=hash_token(limit.key), attempt_count=1, expires_at=window_end)
                .on_conflict_do_update(
                    index_elements=["key_hash"],
                    set_={
                        "attempt_count": case((expires_at <= now, 1), else_=attempt_count + 1),
                        "expires_at": case((expires_at <= now, window_end), else_=expires_at),
                    },
                )
                .returning(attempt_count, expires_at)
            ).one()
            if counter.attempt_count > limit.max_attempts:
                raise TooManyAttemptsError(math.ceil((counter.expires_at - now).total_seconds()))


@contextmanager
def limit_failures(
    runtime: Runtime, session: Session, limits: Sequence[AttemptLimit]
) -> Iterator[None]:
    """Count the block as an attempt, and subtract it again unless it raises."""
    count_attempt(runtime, limits)
    yield
    # One row at a time, to take the locks in the same order as `count_attempt`.
    for limit in limits:
        session.exec(
            update(AttemptCounter)
            .where(col(AttemptCounter.key_hash) == hash_token(limit.key))
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )
