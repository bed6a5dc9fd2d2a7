"""The options and the summary of an import, and the state of an upload job."""

import uuid
from datetime import datetime

from pydantic import ConfigDict, Field

from storeyline.imports.models import JobState
from storeyline.schemas import ApiModel


class ImportOptions(ApiModel):
    # A misspelled dryRun must not start a real import.
    model_config = ConfigDict(extra="forbid")

    dry_run: bool = False
    skip_invalid: bool = False
    allow_removals: bool = False
    sample: bool = False


class FileSummary(ApiModel):
    """Each row read is added, replaced, already stored, skipped or a dropped repeat."""

    name: str
    format: str
    period: str | None = None
    read_count: int = 0
    added_count: int = 0
    replaced_count: int = 0
    removed_count: int = 0
    already_stored_count: int = 0
    skipped_count: int = 0
    repeated_count: int = 0
    invalid_rows: list[str] = Field(default_factory=list)
    notes: list[str] = Field(default_factory=list)


class ImportSummary(ApiModel):
    files: list[FileSummary]
    is_dry_run: bool
    has_changes: bool
    project_count: int
    transaction_count: int
    rental_count: int
    projects_without_coordinates: list[str]
    unmatched_names: list[str]
    notes: list[str]


class ImportJobResponse(ApiModel):
    id: uuid.UUID
    state: JobState
    file_names: list[str]
    summary: ImportSummary | None
    error: str | None
    created_at: datetime
    finished_at: datetime | None
