import logging
import time
from concurrent.futures import ThreadPoolExecutor

import socketio
from pydantic import JsonValue

from app.core.settings import Settings

logger = logging.getLogger(__name__)

REDIS_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2, "socket_keepalive": True}
# Clients also poll, so an older event is dropped. This bounds the backlog during an outage.
MAX_EVENT_AGE_SECONDS = 5


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:events"


class EventPublisher:
    """Publishes socket events from a background thread, so that no caller waits for Redis."""

    def __init__(self, settings: Settings) -> None:
        self._manager = socketio.RedisManager(
            settings.redis_url,
            channel=get_event_channel(settings),
            write_only=True,
            logger=logger,
            redis_options=REDIS_OPTIONS,
        )
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="event-publisher")

    def emit_event(self, name: str, payload: JsonValue, rooms: list[str]) -> None:
        deadline = time.monotonic() + MAX_EVENT_AGE_SECONDS

        def emit_unless_stale() -> None:
            if time.monotonic() < deadline:
                self._manager.emit(name, payload, to=rooms)

        self._executor.submit(emit_unless_stale)

    def close(self) -> None:
        self._executor.shutdown()
