from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEBIBYTE = 1024 * 1024
MAX_JSON_BYTES = 2 * MEBIBYTE
# Above the largest accepted file, so that each upload route reports its own limit.
MAX_MULTIPART_BYTES = 11 * MEBIBYTE


class BodyLimitMiddleware:
    """Refuses an oversized body before buffering it.

    Starlette's own limit answers in plain text and cannot depend on the content type.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_body(receive, Headers(scope=scope))
        await self.app(scope, receive, send)


def limit_body(receive: Receive, headers: Headers) -> Receive:
    is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
    max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes:
            raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_size(int(headers.get("content-length", 0)))
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit
