"""Reads the state of the imported data set."""

from datetime import date
from typing import Annotated

from fastapi import Depends
from sqlalchemy import select

from storeyline.database import DatabaseSession
from storeyline.dataset.models import Dataset

DATASET_QUERY = select(Dataset)


def get_dataset(session: DatabaseSession) -> Dataset | None:
    """Return the dataset row, or None before the first import."""
    return session.scalar(DATASET_QUERY)


# FastAPI resolves a dependency once per request, so the row is read once.
CurrentDataset = Annotated[Dataset | None, Depends(get_dataset)]


async def get_as_of_month(dataset: CurrentDataset) -> date | None:
    return dataset.as_of_month if dataset else None


AsOfMonth = Annotated[date | None, Depends(get_as_of_month)]
