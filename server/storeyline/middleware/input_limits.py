"""Refuses oversized bodies and unstorable URL text before any endpoint sees them."""

from urllib.parse import unquote_to_bytes

from starlette.requests import Request
from starlette.types import Message, Receive, Scope, Send

from storeyline.errors import InvalidParameterError, PayloadTooLargeError
from storeyline.middleware.base import HttpMiddleware
from storeyline.schemas import check_storable_text

MAX_BODY_BYTES = 64 * 1024
# This endpoint streams its body to disk under a limit of its own.
UPLOAD_ENDPOINT = ("POST", "/imports")


def check_url_text(scope: Scope) -> None:
    url_bytes = unquote_to_bytes(scope.get("raw_path", b"") + b"?" + scope["query_string"])
    try:
        check_storable_text(url_bytes.decode())
    except ValueError:
        raise InvalidParameterError(
            "The path and query string must be UTF-8 with no NUL character or lone surrogate"
        ) from None


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise PayloadTooLargeError(f"The request body exceeds {MAX_BODY_BYTES // 1024} KB")


async def read_limited_body(request: Request) -> bytes:
    """Read the body, counting its chunks, since Content-Length can be absent."""
    content_length = request.headers.get("content-length", "")
    if content_length.isdecimal():
        check_body_size(int(content_length))
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        check_body_size(len(body))
    return bytes(body)


class InputLimitsMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        check_url_text(scope)
        route_path = scope["path"].removeprefix(scope.get("root_path", ""))
        if (scope["method"], route_path) == UPLOAD_ENDPOINT:
            await self.app(scope, receive, send)
            return

        body = await read_limited_body(Request(scope, receive))
        buffered_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def receive_buffered() -> Message:
            return buffered_messages.pop() if buffered_messages else await receive()

        await self.app(scope, receive_buffered, send)
