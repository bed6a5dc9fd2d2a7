"""Delivers the events of PostgreSQL's NOTIFY channel to this process's sockets."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Literal, get_args

import psycopg
import structlog
from pydantic import ValidationError

from storeyline.accounts.tokens import TokenClaims
from storeyline.database import build_connection_url
from storeyline.events.service import EVENT_CHANNEL, Event, EventType

RECONNECT_DELAY_SECONDS = 0.5

MessageType = EventType | Literal["ready"]

logger = structlog.get_logger()


class Subscription:
    """One socket's pending messages. Repeats coalesce, so a slow client costs no memory."""

    def __init__(self) -> None:
        self.claims: TokenClaims | None = None
        self._pending_types: list[MessageType] = []
        self._has_pending_types = asyncio.Event()

    def enqueue_message(self, message_type: MessageType) -> None:
        if message_type not in self._pending_types:
            self._pending_types.append(message_type)
        self._has_pending_types.set()

    async def dequeue_message(self) -> MessageType:
        while not self._pending_types:
            self._has_pending_types.clear()
            await self._has_pending_types.wait()
        return self._pending_types.pop(0)

    def is_recipient(self, event: Event) -> bool:
        if event.type == "datasetChanged":
            return True
        return self.claims is not None and event.user_id in (None, self.claims.user_id)


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._conninfo = build_connection_url(database_url).render_as_string(hide_password=False)
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        """Listen in the background. Enters after the first connection attempt ends."""
        has_attempted = asyncio.Event()
        task = asyncio.create_task(self._listen_with_retries(has_attempted))
        try:
            await has_attempted.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_retries(self, has_attempted: asyncio.Event) -> None:
        while True:
            try:
                await self._listen_until_disconnected(has_attempted)
            except psycopg.Error as error:
                logger.warning("event_listener_disconnected", cause=type(error).__name__)
            finally:
                has_attempted.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self, has_attempted: asyncio.Event) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            logger.info("event_listener_connected")
            # PostgreSQL does not replay notifications, so any event may have been missed.
            for event_type in get_args(EventType):
                self._dispatch_event(Event(type=event_type))
            has_attempted.set()
            async for notification in connection.notifies():
                # During a rolling upgrade, a newer process can publish an unknown event type.
                with suppress(ValidationError):
                    self._dispatch_event(Event.model_validate_json(notification.payload))

    def _dispatch_event(self, event: Event) -> None:
        for subscription in self._subscriptions:
            if subscription.is_recipient(event):
                subscription.enqueue_message(event.type)
