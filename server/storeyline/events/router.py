"""The /events WebSocket."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from functools import partial

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, Field, ValidationError

from storeyline.accounts.tokens import AccountDeletedError, check_token_not_revoked, decode_token
from storeyline.database import UNAVAILABILITY_ERRORS, run_in_transaction
from storeyline.errors import InvalidParameterError, UnauthorizedError
from storeyline.events.hub import Subscription
from storeyline.settings import ApiSettings, AppSettings

UNAUTHORIZED_CLOSE_CODE = 4401
ACCOUNT_DELETED_CLOSE_CODE = 4410
MAX_TOKEN_LENGTH = 4096

router = APIRouter()


class CredentialsMessage(BaseModel):
    token: str | None = Field(default=None, max_length=MAX_TOKEN_LENGTH)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, settings: AppSettings) -> None:
    await websocket.accept()
    close_code = None
    try:
        with websocket.app.state.event_hub.open_subscription() as subscription:
            async with anyio.create_task_group() as tasks:
                tasks.start_soon(send_messages, websocket, subscription)
                await receive_messages(websocket, subscription, settings)
    except* AccountDeletedError:
        close_code = ACCOUNT_DELETED_CLOSE_CODE
    except* UnauthorizedError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (InvalidParameterError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* UNAVAILABILITY_ERRORS:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def receive_text(websocket: WebSocket) -> str:
    """Like WebSocket.receive_text, but a binary frame reads as empty text, not a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_messages(
    websocket: WebSocket, subscription: Subscription, settings: ApiSettings
) -> None:
    """Read the credentials, then wait for the reason to close, which is always raised."""
    credentials = CredentialsMessage.model_validate_json(await receive_text(websocket))
    seconds_until_expiry = None
    if credentials.token is not None:
        subscription.claims = decode_token(credentials.token, secret=settings.jwt_secret)
        seconds_until_expiry = (subscription.claims.expires_at - datetime.now(UTC)).total_seconds()
        # The sender checks for revocation first. A later revocation reaches the subscription.
        subscription.enqueue_message("tokenRevoked")
    subscription.enqueue_message("ready")
    try:
        await asyncio.wait_for(receive_text(websocket), seconds_until_expiry)
    except TimeoutError:
        raise UnauthorizedError("The token has expired") from None
    raise InvalidParameterError("The client may send only one message")


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        message_type = await subscription.dequeue_message()
        if message_type != "tokenRevoked":
            await websocket.send_json({"type": message_type})
        elif subscription.claims is not None:
            check = partial(check_token_not_revoked, claims=subscription.claims)
            await run_in_transaction(websocket, check)
