"""Bodies of the portfolio endpoints."""

from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from storeyline.schemas import STORABLE_TEXT, ApiModel
from storeyline.sync.schemas import LiveRecord, RecordName, RecordWrite

MAX_PROJECT_COUNT = 20
MAX_PROJECT_ID_LENGTH = 200


def normalize_project_ids(project_ids: list[str]) -> list[str]:
    unique_ids = list(dict.fromkeys(project_ids))
    if len(unique_ids) > MAX_PROJECT_COUNT:
        raise ValueError(f"the limit is {MAX_PROJECT_COUNT} projects per portfolio")
    return unique_ids


# Not checked against the projects table: a portfolio still syncs after a project disappears.
ProjectId = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_PROJECT_ID_LENGTH), STORABLE_TEXT
]


class PortfolioContent(ApiModel):
    name: RecordName
    project_ids: Annotated[list[ProjectId], AfterValidator(normalize_project_ids)]


class PortfolioWrite(PortfolioContent, RecordWrite):
    pass


class Portfolio(PortfolioContent, LiveRecord):
    pass
