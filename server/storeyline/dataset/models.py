"""The state of the imported data set, and imported reference tables."""

from datetime import date

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base


class Dataset(Base):
    """One row, present after the first import."""

    __tablename__ = "dataset"

    # Opaque. Changes whenever an import changes any market data.
    version: Mapped[str] = mapped_column(Text, primary_key=True)
    # The month of the newest sale; every period ends with it.
    as_of_month: Mapped[date | None]
    # The first and last month whose sales are known to be complete.
    first_complete_month: Mapped[date | None]
    last_complete_month: Mapped[date | None]
    is_sample: Mapped[bool]
    has_listings: Mapped[bool]
    project_count: Mapped[int]
    transaction_count: Mapped[int]
    rental_count: Mapped[int]
    sources: Mapped[list[str]] = mapped_column(ARRAY(Text))


class PostalCode(Base):
    __tablename__ = "postal_codes"

    code: Mapped[str] = mapped_column(Text, primary_key=True)
    block: Mapped[str] = mapped_column(Text)
    street: Mapped[str] = mapped_column(Text)
    building: Mapped[str | None] = mapped_column(Text)
    lat: Mapped[float]
    lng: Mapped[float]


class OfficialIndexValue(Base):
    """One quarter of URA's price index."""

    __tablename__ = "official_index_values"

    # CCR, RCR or OCR (non-landed homes), or all, landed or nonLanded (the whole island).
    series: Mapped[str] = mapped_column(Text, primary_key=True)
    # Formatted as "2024Q3".
    quarter: Mapped[str] = mapped_column(Text, primary_key=True)
    value: Mapped[float]
