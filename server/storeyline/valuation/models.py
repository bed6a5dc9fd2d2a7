"""The stored parts of the valuation: everything that depends on more than one project's sales."""

from datetime import date

from sqlalchemy import ARRAY, Double, Text
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base


class MarketCoefficients(Base):
    """One month of the market model. The last month is the one that estimates are for."""

    __tablename__ = "market_coefficients"

    month: Mapped[date] = mapped_column(primary_key=True)
    coefficients: Mapped[list[float]] = mapped_column(ARRAY(Double))


class PriorPriceLevel(Base):
    __tablename__ = "prior_price_levels"

    project_id: Mapped[str] = mapped_column(Text, primary_key=True)
    log_psf: Mapped[float]
