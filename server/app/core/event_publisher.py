import logging
import time
from concurrent.futures import ThreadPoolExecutor
from threading import Lock
from typing import NamedTuple, TypedDict

import socketio

from app.core.settings import Settings

logger = logging.getLogger(__name__)

REDIS_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2, "socket_keepalive": True}
MIN_FLUSH_INTERVAL_SECONDS = 0.05


class EventPayload(TypedDict):
    siteId: str
    ids: list[str]


class EventKey(NamedTuple):
    name: str
    site_id: str
    rooms: tuple[str, ...]


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:events"


class EventPublisher:
    """Publishes socket events from a background thread, so that no caller waits for Redis.

    Events of one name and site that accumulate between flushes are merged. Otherwise a rush would
    cost one socket message for each punch and each terminal.
    """

    def __init__(self, settings: Settings) -> None:
        self._manager = socketio.RedisManager(
            settings.redis_url,
            channel=get_event_channel(settings),
            write_only=True,
            logger=logger,
            redis_options=REDIS_OPTIONS,
        )
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="event-publisher")
        self._lock = Lock()
        self._pending_ids: dict[EventKey, list[str]] = {}

    def emit_event(self, name: str, payload: EventPayload, rooms: list[str]) -> None:
        key = EventKey(name, payload["siteId"], tuple(rooms))
        with self._lock:
            if not self._pending_ids:
                self._executor.submit(self._flush_events)
            self._pending_ids.setdefault(key, []).extend(payload["ids"])

    def close(self) -> None:
        self._executor.shutdown()

    def _flush_events(self) -> None:
        with self._lock:
            pending_ids, self._pending_ids = self._pending_ids, {}
        for key, ids in pending_ids.items():
            # The manager logs and drops what it cannot publish. Clients also poll.
            self._manager.emit(key.name, {"siteId": key.site_id, "ids": ids}, to=key.rooms)
        time.sleep(MIN_FLUSH_INTERVAL_SECONDS)
