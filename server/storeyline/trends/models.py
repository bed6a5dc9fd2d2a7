"""The stored trend of every slice, and the volumes behind it."""

from datetime import date

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base


class ProjectVolume(Base):
    """A project's transactions in one quarter, priced or not. Bars and drill-downs read this."""

    __tablename__ = "project_volumes"

    # The quarter's first day.
    quarter_start: Mapped[date] = mapped_column(primary_key=True)
    project_id: Mapped[str] = mapped_column(Text, primary_key=True)
    volume: Mapped[int]


class TrendPoint(Base):
    """One quarter of one slice."""

    __tablename__ = "trend_points"

    # See MarketSlice.key.
    slice_key: Mapped[str] = mapped_column(Text, primary_key=True)
    # Formatted as "2024Q3".
    quarter: Mapped[str] = mapped_column(Text, primary_key=True)
    volume: Mapped[int]
    index_value: Mapped[float | None]
    official_index_value: Mapped[float | None]
    is_partial: Mapped[bool]
    is_base: Mapped[bool]
