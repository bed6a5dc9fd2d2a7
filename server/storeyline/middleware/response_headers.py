"""Headers that every response carries."""

from datetime import UTC, datetime

from starlette.datastructures import MutableHeaders
from starlette.types import Message, Receive, Scope, Send

from storeyline.middleware.base import HttpMiddleware
from storeyline.timestamps import format_timestamp


class ResponseHeadersMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def add_headers_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                # The app measures its clock offset against this.
                headers["X-Server-Time"] = format_timestamp(datetime.now(UTC))
                # Tokens and user data stay out of HTTP caches; market reads set their own policy.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, add_headers_and_send)
