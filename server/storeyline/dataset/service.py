"""Reads the state of the imported data set."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.dataset.models import Dataset

DATASET_QUERY = select(Dataset)


def get_dataset(session: Session) -> Dataset | None:
    """Return the dataset row, or None before the first import."""
    return session.scalar(DATASET_QUERY)
