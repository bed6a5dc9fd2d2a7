"""Recomputes every table that is derived from the imported records."""

from sqlalchemy.orm import Session


def rebuild_derived_tables(session: Session) -> None:
    """Run in the import's transaction, after the records and the dataset row are written."""
