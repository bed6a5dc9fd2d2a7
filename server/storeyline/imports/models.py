"""State that only the import reads: name matching, coverage of JSON files, and upload jobs."""

import uuid
from datetime import date, datetime
from typing import Any, Literal

from sqlalchemy import ARRAY, DateTime, Integer, SmallInteger, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base
from storeyline.projects.models import PropertyType

JobState = Literal["queued", "running", "succeeded", "failed"]


class ProjectIdentity(Base):
    """A project as the source files name and locate it."""

    __tablename__ = "project_identities"

    project_id: Mapped[str] = mapped_column(Text, primary_key=True)
    name: Mapped[str] = mapped_column(Text)
    # From the first file that named the project. A project's sales take precedence.
    street: Mapped[str] = mapped_column(Text)
    district: Mapped[int] = mapped_column(SmallInteger)
    property_type: Mapped[PropertyType] = mapped_column(Text)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # The last month of the snapshot that supplied the name and position, and the number of
    # sales under them. A later or larger entry overrides both.
    snapshot_month: Mapped[date | None]
    snapshot_sale_count: Mapped[int]


class ProjectAlias(Base):
    __tablename__ = "project_aliases"

    # A normalized name, and the name that replaces it.
    key: Mapped[str] = mapped_column(Text, primary_key=True)
    name: Mapped[str] = mapped_column(Text)


class ProjectAttributes(Base):
    """A row of an attributes file, kept by name because its project may be imported later."""

    __tablename__ = "project_attributes"

    name: Mapped[str] = mapped_column(Text, primary_key=True)
    units: Mapped[int | None]
    completion_year: Mapped[int | None]
    is_year_estimated: Mapped[bool | None]
    floors: Mapped[int | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class SalesSnapshot(Base):
    """The extent of an imported sales JSON file."""

    __tablename__ = "sales_snapshots"

    id: Mapped[int] = mapped_column(primary_key=True)
    first_month: Mapped[date]
    last_month: Mapped[date]
    districts: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    # The number of sales in `last_month`, for each of `districts`.
    last_month_sale_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class RentalCoverage(Base):
    """The projects whose contracts in a month came from a rentals JSON file."""

    __tablename__ = "rental_coverage"

    month: Mapped[date] = mapped_column(primary_key=True)
    project_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))


class ImportJob(Base):
    __tablename__ = "import_jobs"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    state: Mapped[JobState] = mapped_column(Text)
    # The uploaded names, for display only. A file is stored under its index in this list.
    file_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    directory: Mapped[str] = mapped_column(Text)
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    error: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())
    finished_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
