"""Publishes events to every API process through PostgreSQL NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

EVENT_CHANNEL = "storeyline_events"

# tokenRevoked is internal: it makes the user's sockets check their tokens again.
EventType = Literal["datasetChanged", "userDataChanged", "tokenRevoked"]


class Event(BaseModel):
    type: EventType
    user_id: UUID | None = None


def publish_event(session: Session, *, event_type: EventType, user_id: UUID | None = None) -> None:
    """Queue an event for `user_id`, or for everyone. PostgreSQL delivers it on commit."""
    payload = Event(type=event_type, user_id=user_id).model_dump_json()
    session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
