"""The stored trend of every slice."""

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base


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
