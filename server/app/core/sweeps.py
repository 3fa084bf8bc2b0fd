from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from app.core.runtime import Runtime


@dataclass(frozen=True)
class Sweep:
    """A periodic task. It must be idempotent, because runs can overlap or be skipped."""

    function: Callable[[Runtime], None]
    interval: timedelta
