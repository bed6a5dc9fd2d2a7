"""Builds the one SQL statement behind a scan or a shortlist."""

import math
from collections.abc import Sequence
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Double,
    FromClause,
    Integer,
    Label,
    Select,
    SQLColumnExpression,
    and_,
    asc,
    bindparam,
    desc,
    exists,
    func,
    null,
    select,
    true,
)

from storeyline.gazetteer.distance import build_chord, build_radius_condition
from storeyline.metrics.models import MetricsDocument, ProjectMetrics, SizePrices
from storeyline.metrics.statistics import MIN_RECORD_COUNT
from storeyline.projects.conditions import list_property_types
from storeyline.rankings.parameters import Order, Preset, Rank, RankingCriteria

MAX_ROW_COUNT = 100
MAX_UNDERVALUED_PCT = -10
# Above any price or area, and within a bigint.
UNBOUNDED = 2**62

PERIOD = bindparam("period", type_=Integer)
CHORD = build_chord(ProjectMetrics)
# Most projects have few or no sales. Stating these, even where implied, lets an index skip them.
HAS_SALES = ProjectMetrics.volume > 0
HAS_ENOUGH_SALES = ProjectMetrics.volume >= MIN_RECORD_COUNT

SORT_KEYS: dict[Rank, list[SQLColumnExpression[Any]]] = {
    "price": [ProjectMetrics.median_psf],
    "rent": [ProjectMetrics.median_rent_psf],
    "volume": [ProjectMetrics.volume],
    "yield": [ProjectMetrics.yield_pct],
    "capitalGain": [ProjectMetrics.capital_gain_pct],
    "vsDistrict": [ProjectMetrics.vs_district_pct],
    "totalPrice": [ProjectMetrics.median_price],
    "adjustedGain": [ProjectMetrics.adjusted_gain_pct],
    "matchedYield": [ProjectMetrics.matched_yield_pct],
    "vsNearby": [ProjectMetrics.vs_nearby_pct],
    "distance": [CHORD],
    "discount": [ProjectMetrics.is_deal_confirmed, ProjectMetrics.deal_discount_pct],
    "vsEstimate": [ProjectMetrics.deal_vs_estimate_pct],
}
PRESET_CONDITIONS: dict[Preset | None, ColumnElement[bool]] = {
    None: true(),
    "hotSellers": HAS_SALES,
    "undervalued": HAS_ENOUGH_SALES & (ProjectMetrics.vs_district_pct <= MAX_UNDERVALUED_PCT),
    "cheapDeals": HAS_ENOUGH_SALES & ProjectMetrics.deal_discount_pct.is_not(None),
}

# The matching prices of a SizePrices row are those at these 1-based indexes, inclusive.
FIRST_PRICE_INDEX = (
    func.width_bucket(bindparam("min_price", type_=BigInteger) - 1, SizePrices.prices) + 1
)
LAST_PRICE_INDEX = func.width_bucket(bindparam("max_price", type_=BigInteger), SizePrices.prices)
HAS_MATCHING_SALE = and_(
    SizePrices.period_months == PERIOD,
    SizePrices.area_sqft.between(
        bindparam("min_area_sqft", type_=Double), bindparam("max_area_sqft", type_=Double)
    ),
    FIRST_PRICE_INDEX <= LAST_PRICE_INDEX,
)

# A condition applies when the bound parameter of its name has a value.
FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "max_chord": build_radius_condition(ProjectMetrics),
    "district": ProjectMetrics.district.in_(bindparam("district")),
    "segment": ProjectMetrics.segment == bindparam("segment"),
    "type": ProjectMetrics.type.in_(bindparam("type")),
    "tenure": ProjectMetrics.tenure_class == bindparam("tenure"),
    "min_psf": ProjectMetrics.median_psf >= bindparam("min_psf"),
    "max_psf": ProjectMetrics.median_psf <= bindparam("max_psf"),
    "min_yield_pct": ProjectMetrics.yield_pct >= bindparam("min_yield_pct"),
    "min_volume": ProjectMetrics.volume >= bindparam("min_volume"),
    "min_price": HAS_SALES
    & exists().where(SizePrices.project_id == ProjectMetrics.project_id, HAS_MATCHING_SALE),
}


def build_filter_values(criteria: RankingCriteria) -> dict[str, object]:
    """Return the bound parameters of `criteria`. The price and size bounds come all or none."""
    values: dict[str, object] = {name: value for name, value in criteria if value is not None}
    if criteria.type:
        values["type"] = list_property_types(criteria.type)
    if values.keys() & {"min_price", "max_price", "min_area_sqft", "max_area_sqft"}:
        max_price, max_area_sqft = criteria.max_price, criteria.max_area_sqft
        values["min_price"] = math.ceil(criteria.min_price or 0)
        values["max_price"] = UNBOUNDED if max_price is None else math.floor(max_price)
        # Areas are stored to 2 decimals. Rounding lets a size converted from m² match itself.
        values["min_area_sqft"] = round(criteria.min_area_sqft or 0, 2)
        values["max_area_sqft"] = UNBOUNDED if max_area_sqft is None else round(max_area_sqft, 2)
    return values


def list_sort_columns(
    rows: FromClause, labels: Sequence[Label[Any]], order: Order
) -> list[ColumnElement[Any]]:
    direction = asc if order == "asc" else desc
    return [*(direction(rows.c[label.name]).nulls_last() for label in labels), rows.c.volume_rank]


@lru_cache(maxsize=256)
def build_ranking_query(
    *, filter_names: tuple[str, ...], preset: Preset | None, rank: Rank, order: Order
) -> Select[*tuple[Any, ...]]:
    """Rank and cap on the narrow table, then fetch the documents of those rows only.

    The statement is cached, since building it takes longer than running it.
    """
    labels: list[Label[Any]] = [
        key.label(f"sort_key_{index}") for index, key in enumerate(SORT_KEYS[rank])
    ]
    # Materialized, because under a LIMIT the planner would sort every row to start fast.
    matches = (
        select(
            ProjectMetrics.project_id,
            ProjectMetrics.volume_rank,
            (CHORD if "max_chord" in filter_names else null()).label("chord"),
            *labels,
        )
        .where(
            ProjectMetrics.period_months == PERIOD,
            PRESET_CONDITIONS[preset],
            *(FILTER_CONDITIONS[name] for name in filter_names),
        )
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    top = (
        select(matches)
        .order_by(*list_sort_columns(matches, labels, order))
        .limit(MAX_ROW_COUNT)
        .subquery()
    )
    query = (
        select(
            select(func.count()).select_from(matches).scalar_subquery().label("total_count"),
            top.c.chord,
            MetricsDocument.project_json,
            MetricsDocument.metrics_json,
            MetricsDocument.deal_json,
        )
        .join_from(top, MetricsDocument, MetricsDocument.project_id == top.c.project_id)
        .where(MetricsDocument.period_months == PERIOD)
        .order_by(*list_sort_columns(top, labels, order))
    )
    if "min_price" not in filter_names:
        return query
    matching_sales = (
        select(
            func.sum(LAST_PRICE_INDEX - FIRST_PRICE_INDEX + 1).label("sale_count"),
            func.min(SizePrices.prices[FIRST_PRICE_INDEX]).label("min_price"),
            func.max(SizePrices.prices[LAST_PRICE_INDEX]).label("max_price"),
        )
        .where(SizePrices.project_id == top.c.project_id, HAS_MATCHING_SALE)
        .lateral()
    )
    return query.join(matching_sales, true()).add_columns(matching_sales)
