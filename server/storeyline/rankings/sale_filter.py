"""The price and size filters, which keep a project when one priced sale meets them all."""

import math
from itertools import combinations
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Double,
    FromClause,
    Integer,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    or_,
    select,
    true,
)

from storeyline.metrics.models import DealCandidate, ProjectMetrics, SizePrices
from storeyline.rankings.parameters import RankingCriteria

# Above any price or area, and within a bigint.
UNBOUNDED = 2**62

MIN_PRICE = bindparam("min_price", type_=BigInteger)
MAX_PRICE = bindparam("max_price", type_=BigInteger)
MIN_AREA = bindparam("min_area_sqft", type_=Double)
MAX_AREA = bindparam("max_area_sqft", type_=Double)

# The matching prices of a SizePrices row are those at these 1-based indexes, inclusive.
FIRST_PRICE_INDEX = func.width_bucket(MIN_PRICE - 1, SizePrices.prices) + 1
LAST_PRICE_INDEX = func.width_bucket(MAX_PRICE, SizePrices.prices)
HAS_MATCHING_PRICES = and_(
    SizePrices.period_months == bindparam("period", type_=Integer),
    SizePrices.area_sqft.between(MIN_AREA, MAX_AREA),
    FIRST_PRICE_INDEX <= LAST_PRICE_INDEX,
)

# The preferred deal of a ProjectMetrics row, among those within the bounds.
MATCHING_DEAL = (
    select(DealCandidate)
    .where(
        DealCandidate.period_months == ProjectMetrics.period_months,
        DealCandidate.project_id == ProjectMetrics.project_id,
        DealCandidate.price.between(MIN_PRICE, MAX_PRICE),
        DealCandidate.area_sqft.between(MIN_AREA, MAX_AREA),
    )
    .order_by(DealCandidate.preference_rank)
    .limit(1)
    .lateral("matching_deal")
)


def build_sale_parameters(criteria: RankingCriteria) -> dict[str, object]:
    max_price, max_area_sqft = criteria.max_price, criteria.max_area_sqft
    return {
        "min_price": math.ceil(criteria.min_price or 0),
        "max_price": UNBOUNDED if max_price is None else math.floor(max_price),
        # Areas are stored to 2 decimals. Rounding lets a size converted from m² match itself.
        "min_area_sqft": round(criteria.min_area_sqft or 0, 2),
        "max_area_sqft": UNBOUNDED if max_area_sqft is None else round(max_area_sqft, 2),
    }


def build_sale_condition() -> ColumnElement[bool]:
    """Select ProjectMetrics rows. The extremes decide most of them without reading SizePrices."""
    project = ProjectMetrics
    overlaps_bounds = and_(
        project.min_price <= MAX_PRICE,
        project.max_price >= MIN_PRICE,
        project.min_area_sqft <= MAX_AREA,
        project.max_area_sqft >= MIN_AREA,
    )
    # When every sale meets three of the bounds, the overlap shows that one meets the fourth too.
    bounds_met_by_every_sale = [
        project.min_price >= MIN_PRICE,
        project.max_price <= MAX_PRICE,
        project.min_area_sqft >= MIN_AREA,
        project.max_area_sqft <= MAX_AREA,
    ]
    meets_three_bounds = or_(*(and_(*three) for three in combinations(bounds_met_by_every_sale, 3)))
    # Not EXISTS, which the planner would turn into a scan of the whole table.
    has_matching_sale = (
        select(true())
        .where(SizePrices.project_id == project.project_id, HAS_MATCHING_PRICES)
        .limit(1)
        .scalar_subquery()
    )
    return overlaps_bounds & (meets_three_bounds | has_matching_sale)


def build_matching_sales(project_id: SQLColumnExpression[Any]) -> FromClause:
    """Return a lateral subquery of the count and price range of a project's matching sales."""
    return (
        select(
            func.sum(LAST_PRICE_INDEX - FIRST_PRICE_INDEX + 1).label("sale_count"),
            func.min(SizePrices.prices[FIRST_PRICE_INDEX]).label("min_price"),
            func.max(SizePrices.prices[LAST_PRICE_INDEX]).label("max_price"),
        )
        .where(SizePrices.project_id == project_id, HAS_MATCHING_PRICES)
        .lateral()
    )
