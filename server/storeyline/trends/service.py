"""Stores and reads market trends."""

from sqlalchemy.orm import Session


def rebuild_trends(session: Session) -> None:
    """Replace the trend points of every slice."""
