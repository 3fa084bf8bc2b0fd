import logging
import time
from concurrent.futures import ThreadPoolExecutor
from threading import Lock
from typing import NamedTuple, NotRequired, TypedDict

import socketio

from app.core.settings import Settings

logger = logging.getLogger(__name__)

REDIS_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2, "socket_keepalive": True}
MIN_FLUSH_INTERVAL_SECONDS = 0.05


class EventPayload(TypedDict):
    siteId: str
    ids: list[str]
    punches: NotRequired[list[dict[str, str]]]


class EventKey(NamedTuple):
    name: str
    site_id: str
    rooms: tuple[str, ...]


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:events"


def merge_payloads(payloads: list[EventPayload]) -> EventPayload:
    merged: EventPayload = {"siteId": payloads[0]["siteId"], "ids": []}
    for payload in payloads:
        merged["ids"] += payload["ids"]
        if "punches" in payload:
            merged.setdefault("punches", []).extend(payload["punches"])
    return merged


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
        self._pending_payloads: dict[EventKey, list[EventPayload]] = {}

    def emit_event(self, name: str, payload: EventPayload, rooms: list[str]) -> None:
        key = EventKey(name, payload["siteId"], tuple(rooms))
        with self._lock:
            if not self._pending_payloads:
                self._executor.submit(self._flush_events)
            self._pending_payloads.setdefault(key, []).append(payload)

    def close(self) -> None:
        self._executor.shutdown()

    def _flush_events(self) -> None:
        with self._lock:
            pending_payloads, self._pending_payloads = self._pending_payloads, {}
        for key, payloads in pending_payloads.items():
            # The manager logs and drops what it cannot publish. Clients also poll.
            self._manager.emit(key.name, merge_payloads(payloads), to=key.rooms)
        time.sleep(MIN_FLUSH_INTERVAL_SECONDS)
