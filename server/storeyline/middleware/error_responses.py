"""Turns an exception from an endpoint or from inner middleware into a response."""

import structlog
from starlette.requests import ClientDisconnect
from starlette.types import Message, Receive, Scope, Send

from storeyline.database import UNAVAILABILITY_ERRORS
from storeyline.error_handlers import build_error_response
from storeyline.errors import ApiError, DatabaseUnavailableError
from storeyline.middleware.base import HttpMiddleware

logger = structlog.get_logger()


class ErrorResponseMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_response_started = False

        async def track_and_send(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        async def send_error(error: ApiError) -> None:
            if not has_response_started:
                await build_error_response(error)(scope, receive, send)

        try:
            await self.app(scope, receive, track_and_send)
        except ApiError as error:
            await send_error(error)
        except UNAVAILABILITY_ERRORS as error:
            logger.warning("database_unavailable", cause=type(error.__cause__ or error).__name__)
            await send_error(DatabaseUnavailableError("The database is unavailable"))
        except ClientDisconnect:
            logger.info("client_disconnected")
        except Exception:
            internal_error = ApiError("The server failed to handle the request")
            # The ASGI server logs the exception and then closes the connection.
            internal_error.headers["Connection"] = "close"
            await send_error(internal_error)
            raise
