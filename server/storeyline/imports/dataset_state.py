"""Maintains the dataset row, and keeps sample data and real data apart."""

import secrets
from collections.abc import Iterable
from datetime import date
from typing import Any

from sqlalchemy import delete, func, select, text
from sqlalchemy.orm import Session

from storeyline.dataset.models import Dataset, OfficialIndexValue, PostalCode
from storeyline.derived_tables import are_derived_tables_current, rebuild_derived_tables
from storeyline.events.service import publish_event
from storeyline.imports import models
from storeyline.imports.dates import list_months
from storeyline.imports.errors import ImportFailedError
from storeyline.imports.snapshots import list_complete_months, load_snapshots
from storeyline.projects.models import (
    Listing,
    Project,
    ProjectRedirect,
    RentalContract,
    Transaction,
)

SAMPLE_SOURCE = "Fictional sample data"

_IMPORTED_MODELS = (
    Dataset,
    Project,
    ProjectRedirect,
    Transaction,
    RentalContract,
    Listing,
    PostalCode,
    OfficialIndexValue,
    models.ProjectIdentity,
    models.ProjectAlias,
    models.ProjectAttributes,
    models.SalesSnapshot,
    models.RentalCoverage,
)


def separate_sample_data(session: Session, *, is_sample: bool) -> bool:
    """Delete stored sample data before a real import, and return whether there was any."""
    is_stored_sample = session.scalar(select(Dataset.is_sample))
    if is_stored_sample is None or is_stored_sample == is_sample:
        return False
    if is_sample:
        raise ImportFailedError("the database holds real data, so --sample is refused")
    for model in _IMPORTED_MODELS:
        session.execute(delete(model))
    return True


def describe_dataset(
    session: Session, *, is_sample: bool, sources: Iterable[str], has_listings_file: bool
) -> dict[str, Any]:
    """Compute the columns of the dataset row, except its version."""
    stored = session.scalar(select(Dataset))
    first_month, last_month, transaction_count = session.execute(
        select(func.min(Transaction.month), func.max(Transaction.month), func.count())
    ).one()
    complete_months = _list_complete_months(session, first_month, last_month)
    all_sources = {*sources, *(stored.sources if stored else [])}
    return {
        "as_of_month": last_month,
        "first_complete_month": min(complete_months, default=None),
        "last_complete_month": max(complete_months, default=None),
        "is_sample": is_sample,
        "has_listings": has_listings_file or bool(stored and stored.has_listings),
        "project_count": session.scalar(select(func.count()).select_from(Project)),
        "transaction_count": transaction_count,
        "rental_count": session.scalar(select(func.count()).select_from(RentalContract)),
        "sources": [SAMPLE_SOURCE] if is_sample else sorted(all_sources),
    }


def is_dataset_current(session: Session, description: dict[str, Any]) -> bool:
    stored = session.scalar(select(Dataset))
    return (
        stored is not None
        and are_derived_tables_current(session)
        and all(getattr(stored, name) == value for name, value in description.items())
    )


def publish_dataset(session: Session, description: dict[str, Any]) -> None:
    """Store a new version, rebuild the derived tables, and notify clients on commit."""
    session.execute(delete(Dataset))
    session.add(Dataset(version=secrets.token_hex(8), **description))
    session.flush()
    table_names = ", ".join(model.__tablename__ for model in _IMPORTED_MODELS)
    session.execute(text(f"ANALYZE {table_names}"))
    rebuild_derived_tables(session)
    publish_event(session, event_type="datasetChanged")


def _list_complete_months(
    session: Session, first_month: date | None, last_month: date | None
) -> list[date]:
    """List the months that snapshots complete in all their districts.

    Without such a month, every month between the first sale's and the last sale's counts.
    """
    if first_month is None or last_month is None:
        return []
    complete = list_complete_months(load_snapshots(session))
    districts = {district for district, _ in complete}
    inner_months = list_months(first_month, last_month)[1:-1]
    return [
        month
        for month in inner_months
        if all((district, month) in complete for district in districts)
    ] or inner_months
