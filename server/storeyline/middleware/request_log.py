"""Logs each request."""

import time

import structlog
from starlette.types import Message, Receive, Scope, Send

from storeyline.middleware.base import HttpMiddleware

logger = structlog.get_logger()


class RequestLogMiddleware(HttpMiddleware):
    """Logs the endpoint's name instead of the URL, which can hold a position or search text."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope["method"],
                    endpoint=getattr(scope.get("route"), "name", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, log_and_send)
