"""Tables of measures, rebuilt by each import."""

from sqlalchemy import ARRAY, BigInteger, Index, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base
from storeyline.gazetteer.distance import Located
from storeyline.projects.models import AreaBasis, PropertyType, Segment, TenureClass


class DerivedBuild(Base):
    """One row: the BUILD_DIGEST of the code that built the derived tables."""

    __tablename__ = "derived_build"

    digest: Mapped[str] = mapped_column(Text, primary_key=True)


class ProjectPeriodKey:
    period_months: Mapped[int] = mapped_column(SmallInteger, primary_key=True, sort_order=-1)
    project_id: Mapped[str] = mapped_column(Text, primary_key=True, sort_order=-1)


class ProjectMetrics(ProjectPeriodKey, Located, Base):
    """Everything that a ranking filters or sorts on, so that it scans one narrow table."""

    __tablename__ = "project_metrics"
    __table_args__ = (
        Index(None, "period_months", "z", "x"),
        Index(None, "period_months", "volume"),
    )

    # The tie-breaker: the index in an ordering by volume, then name, then id.
    volume_rank: Mapped[int]
    district: Mapped[int]
    segment: Mapped[Segment | None] = mapped_column(Text)
    type: Mapped[PropertyType] = mapped_column(Text)
    area_basis: Mapped[AreaBasis] = mapped_column(Text)
    tenure_class: Mapped[TenureClass | None] = mapped_column(Text)
    volume: Mapped[int]
    median_psf: Mapped[float | None]
    median_price: Mapped[int | None] = mapped_column(BigInteger)
    median_rent_psf: Mapped[float | None]
    yield_pct: Mapped[float | None]
    capital_gain_pct: Mapped[float | None]
    vs_district_pct: Mapped[float | None]
    adjusted_gain_pct: Mapped[float | None]
    matched_yield_pct: Mapped[float | None]
    vs_nearby_pct: Mapped[float | None]
    deal_discount_pct: Mapped[float | None]
    deal_vs_estimate_pct: Mapped[float | None]
    is_deal_confirmed: Mapped[bool | None]
    # The extremes of the period's priced sales.
    min_price: Mapped[int | None] = mapped_column(BigInteger)
    max_price: Mapped[int | None] = mapped_column(BigInteger)
    min_area_sqft: Mapped[float | None]
    max_area_sqft: Mapped[float | None]


class MetricsDocument(ProjectPeriodKey, Base):
    """Response bodies serialized at import time; a ranking embeds them without parsing."""

    __tablename__ = "metrics_documents"

    project_json: Mapped[str] = mapped_column(Text)
    metrics_json: Mapped[str] = mapped_column(Text)
    deal_json: Mapped[str | None] = mapped_column(Text)


class SizePrices(ProjectPeriodKey, Base):
    """The prices of a period's priced sales of one unit size, for the price and size filters."""

    __tablename__ = "size_prices"

    area_sqft: Mapped[float] = mapped_column(primary_key=True)
    # Ascending, so that a price range is two binary searches.
    prices: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))


class DealCandidate(ProjectPeriodKey, Base):
    """Every deal of a project, for a price or size filter that excludes the preferred one."""

    __tablename__ = "deal_candidates"

    # 0 is the deal that ProjectMetrics and MetricsDocument describe.
    preference_rank: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    price: Mapped[int] = mapped_column(BigInteger)
    area_sqft: Mapped[float]
    discount_pct: Mapped[float]
    vs_estimate_pct: Mapped[float | None]
    is_confirmed: Mapped[bool]
    deal_json: Mapped[str] = mapped_column(Text)


class QuarterlyPrice(Base):
    __tablename__ = "quarterly_prices"

    project_id: Mapped[str] = mapped_column(Text, primary_key=True)
    quarter: Mapped[str] = mapped_column(Text, primary_key=True)
    median_psf: Mapped[float | None]
    sale_count: Mapped[int]
