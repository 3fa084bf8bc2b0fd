import json
import time
from contextlib import suppress
from threading import Thread
from typing import Any, NamedTuple

import websocket
from redis import Redis

from app.core.event_publisher import get_event_channel
from app.core.settings import Settings
from harness.processes import LOOPBACK_HOST, wait_until

# The packet prefixes of Engine.IO 4 and Socket.IO 5.
PING, PONG, CONNECT, DISCONNECT, EVENT = "2", "3", "40", "41", "42"


class ReceivedEvent(NamedTuple):
    name: str
    payload: dict[str, Any]
    received_at: float


class SocketClient:
    """Connects as the app does, and records the refusal or every event.

    python-socketio's client starts a thread for each message, which reorders events and makes
    the load generator slower than the server.
    """

    def __init__(self, server_url: str, auth: object) -> None:
        self.events: list[ReceivedEvent] = []
        self._connection = websocket.create_connection(
            f"{server_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket",
            timeout=60,
            http_no_proxy=[LOOPBACK_HOST],
            skip_utf8_validation=True,
        )
        self._connection.recv()
        self._connection.send(CONNECT + json.dumps(auth))
        reply = str(self._connection.recv())
        self.is_connected = reply.startswith(CONNECT)
        self.refusal_code: str | None = json.loads(reply[len(CONNECT) :]).get("message")
        Thread(target=self._read_packets, daemon=True).start()

    @property
    def event_names(self) -> list[str]:
        return [event.name for event in self.events]

    @property
    def arrival_times_by_id(self) -> dict[str, float]:
        return {
            row_id: event.received_at for event in self.events for row_id in event.payload["ids"]
        }

    def close(self) -> None:
        with suppress(OSError):
            self._connection.abort()

    def _read_packets(self) -> None:
        with suppress(websocket.WebSocketException, OSError):
            while (packet := str(self._connection.recv())) not in ("", DISCONNECT):
                if packet == PING:
                    self._connection.send(PONG)
                elif packet.startswith(EVENT):
                    name, payload = json.loads(packet.removeprefix(EVENT))
                    self.events.append(ReceivedEvent(name, payload, time.perf_counter()))
        self.is_connected = False
        self._connection.shutdown()


def wait_for_subscribers(settings: Settings, process_count: int) -> None:
    """An API process subscribes to Redis in the background, after its first socket connects."""
    channel = get_event_channel(settings)
    with Redis.from_url(settings.redis_url) as redis:
        wait_until(lambda: redis.pubsub_numsub(channel)[0][1] >= process_count)
