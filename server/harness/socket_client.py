import logging
import time
from typing import Any, NamedTuple

import socketio
from redis import Redis

from app.core.event_publisher import get_event_channel
from app.core.settings import Settings
from harness.processes import wait_until

# After a normal disconnect, the client's writer thread can log a timeout as an error.
logging.getLogger("engineio.client").setLevel(logging.CRITICAL)


class ReceivedEvent(NamedTuple):
    name: str
    payload: dict[str, Any]
    received_at: float


class SocketClient:
    """Connects as the app does, and records the refusal or every event."""

    def __init__(self, server_url: str, auth: object) -> None:
        self.events: list[ReceivedEvent] = []
        self.refusal_code: str | None = None
        self._was_accepted = False
        self._client = socketio.Client(reconnection=False, handle_sigint=False, request_timeout=30)
        self._client.on("*", self._record_event)
        self._client.on("connect", self._record_acceptance)
        self._client.on("connect_error", self._record_refusal)
        self._client.connect(server_url, auth=auth, transports=["websocket"], wait=False)
        wait_until(lambda: self._was_accepted or self.refusal_code)

    @property
    def is_connected(self) -> bool:
        return bool(self._client.namespaces)

    @property
    def event_names(self) -> list[str]:
        return [event.name for event in self.events]

    @property
    def arrival_times_by_id(self) -> dict[str, float]:
        return {
            row_id: event.received_at for event in self.events for row_id in event.payload["ids"]
        }

    def close(self) -> None:
        self._client.eio.disconnect(abort=True)

    def _record_event(self, name: str, payload: dict[str, Any]) -> None:
        self.events.append(ReceivedEvent(name, payload, time.perf_counter()))

    def _record_acceptance(self) -> None:
        self._was_accepted = True

    def _record_refusal(self, refusal: dict[str, str]) -> None:
        self.refusal_code = refusal["message"]


def wait_for_subscribers(settings: Settings, process_count: int) -> None:
    """An API process subscribes to Redis in the background, after its first socket connects."""
    channel = get_event_channel(settings)
    with Redis.from_url(settings.redis_url) as redis:
        wait_until(lambda: redis.pubsub_numsub(channel)[0][1] >= process_count)
