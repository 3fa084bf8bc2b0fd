import asyncio
import logging
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from typing import NamedTuple

import socketio
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from app.auth.callers import authenticate_caller
from app.core.errors import UnauthorizedError
from app.core.event_publisher import REDIS_OPTIONS, get_event_channel
from app.core.runtime import Runtime
from app.realtime.rooms import get_caller_room, get_rooms_by_token

logger = logging.getLogger(__name__)

REVALIDATION_INTERVAL_SECONDS = 0.5
# A client sends nothing but its token.
MAX_MESSAGE_BYTES = 4096


class Subscription(NamedTuple):
    token: str
    room: str


class SocketServer:
    """Relays events from Redis to this process's sockets. The token alone decides the room."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._subscriptions: dict[str, Subscription] = {}
        manager = socketio.AsyncRedisManager(
            runtime.settings.redis_url,
            channel=get_event_channel(runtime.settings),
            # The manager's own backoff would resubscribe up to a minute after Redis is back.
            redis_options={**REDIS_OPTIONS, "retry": Retry(ConstantBackoff(1), retries=-1)},
        )
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=manager,
            # Polling needs every request of a client to reach the same process.
            transports=["websocket"],
            # There are no cookies, so a foreign origin has no credentials to borrow.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        revalidation = asyncio.create_task(self._revalidate_periodically())
        try:
            yield
        finally:
            revalidation.cancel()
            await self._server.shutdown()

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str) or not token.isascii():
            raise SocketRefusedError("invalidToken")
        try:
            room = await asyncio.to_thread(self._authenticate_token, token)
        except UnauthorizedError as error:
            raise SocketRefusedError(error.code) from error
        except SQLAlchemyError as error:
            raise SocketRefusedError("serviceUnavailable") from error
        await self._server.enter_room(socket_id, room)
        self._subscriptions[socket_id] = Subscription(token, room)

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self._subscriptions.pop(socket_id, None)

    async def _revalidate_periodically(self) -> None:
        """Disconnect sockets after expiry, sign-out, removal, revocation or a change of role.

        Reading the database covers every process, and works while Redis is down.
        """
        while True:
            await asyncio.sleep(REVALIDATION_INTERVAL_SECONDS)
            try:
                await self._disconnect_unauthorized_sockets()
            except SQLAlchemyError as error:
                logger.warning("Cannot revalidate sockets: %s", type(error).__name__)
            except Exception:
                logger.exception("Socket revalidation failed")

    async def _disconnect_unauthorized_sockets(self) -> None:
        subscriptions = self._subscriptions.copy()
        if not subscriptions:
            return
        tokens = {subscription.token for subscription in subscriptions.values()}
        rooms_by_token = await asyncio.to_thread(self._read_rooms, tokens)
        for socket_id, subscription in subscriptions.items():
            if rooms_by_token.get(subscription.token) != subscription.room:
                self._subscriptions.pop(socket_id, None)
                await self._server.disconnect(socket_id, ignore_queue=True)

    def _authenticate_token(self, token: str) -> str:
        runtime = self._runtime
        with runtime.open_transaction() as session:
            caller = authenticate_caller(session, runtime.settings, token, runtime.clock())
        return get_caller_room(caller)

    def _read_rooms(self, tokens: Collection[str]) -> dict[str, str]:
        runtime = self._runtime
        with runtime.open_transaction() as session:
            return get_rooms_by_token(session, runtime.settings, tokens, runtime.clock())
