"""Builds the one SQL statement behind a scan or a shortlist."""

import math
from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Integer,
    Label,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    func,
    literal,
    select,
    true,
)

from storeyline.metrics.models import MetricsDocument, ProjectMetrics, SizePrices
from storeyline.metrics.periods import Period
from storeyline.projects.conditions import build_project_conditions
from storeyline.rankings.parameters import Order, RankingCriteria

MAX_ROW_COUNT = 100
# Above any price, and within a bigint.
UNBOUNDED_PRICE = 2**62


class SaleFilter(NamedTuple):
    """Selects the SizePrices rows with a matching price, at 1-based indexes `first` to `last`."""

    condition: ColumnElement[bool]
    first: ColumnElement[int]
    last: ColumnElement[int]


def build_criteria_conditions(criteria: RankingCriteria) -> list[ColumnElement[bool]]:
    conditions = build_project_conditions(
        ProjectMetrics, segment=criteria.segment, type_filter=criteria.type, tenure=criteria.tenure
    )
    if criteria.district:
        conditions.append(ProjectMetrics.district.in_(criteria.district))
    if criteria.min_psf is not None:
        conditions.append(ProjectMetrics.median_psf >= criteria.min_psf)
    if criteria.max_psf is not None:
        conditions.append(ProjectMetrics.median_psf <= criteria.max_psf)
    if criteria.min_yield_pct is not None:
        conditions.append(ProjectMetrics.yield_pct >= criteria.min_yield_pct)
    if criteria.min_volume is not None:
        conditions.append(ProjectMetrics.volume >= criteria.min_volume)
    return conditions


def count_prices_up_to(price: int) -> ColumnElement[int]:
    return func.width_bucket(literal(price, BigInteger), SizePrices.prices, type_=Integer)


def build_sale_filter(criteria: RankingCriteria, period: Period) -> SaleFilter | None:
    min_area, max_area = criteria.min_area_sqft, criteria.max_area_sqft
    if all(bound is None for bound in (criteria.min_price, criteria.max_price, min_area, max_area)):
        return None
    min_price = math.ceil(criteria.min_price or 0)
    max_price = UNBOUNDED_PRICE if criteria.max_price is None else math.floor(criteria.max_price)
    first, last = count_prices_up_to(min_price - 1) + 1, count_prices_up_to(max_price)
    conditions = [SizePrices.period_months == period, first <= last]
    # Areas are stored to 2 decimals; so a bound converted from square metres matches its own size.
    if min_area is not None:
        conditions.append(SizePrices.area_sqft >= round(min_area, 2))
    if max_area is not None:
        conditions.append(SizePrices.area_sqft <= round(max_area, 2))
    return SaleFilter(and_(*conditions), first, last)


def build_ranking_query(
    criteria: RankingCriteria,
    *,
    period: Period,
    conditions: Sequence[ColumnElement[bool]],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    order: Order,
    chord: ColumnElement[float] | None = None,
) -> Select[*tuple[Any, ...]]:
    """Rank and cap on the narrow table, then fetch the documents of those rows only."""
    labels: list[Label[Any]] = [
        key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
    ]
    ranking = select(
        ProjectMetrics.project_id,
        ProjectMetrics.volume_rank,
        func.count().over().label("total_count"),
        *labels,
    ).where(
        ProjectMetrics.period_months == period, *conditions, *build_criteria_conditions(criteria)
    )
    if chord is not None:
        ranking = ranking.add_columns(chord.label("chord"))
    sale_filter = build_sale_filter(criteria, period)
    if sale_filter:
        ranking = ranking.where(
            exists().where(
                SizePrices.project_id == ProjectMetrics.project_id, sale_filter.condition
            )
        )
    top = (
        ranking.order_by(*apply_order(labels, order), ProjectMetrics.volume_rank)
        .limit(MAX_ROW_COUNT)
        .subquery()
    )
    query = (
        select(
            top,
            MetricsDocument.project_json,
            MetricsDocument.metrics_json,
            MetricsDocument.deal_json,
        )
        .join(MetricsDocument, MetricsDocument.project_id == top.c.project_id)
        .where(MetricsDocument.period_months == period)
        .order_by(*apply_order([top.c[label.name] for label in labels], order), top.c.volume_rank)
    )
    if sale_filter:
        matching_sales = (
            select(
                func.sum(sale_filter.last - sale_filter.first + 1).label("sale_count"),
                func.min(SizePrices.prices[sale_filter.first]).label("min_price"),
                func.max(SizePrices.prices[sale_filter.last]).label("max_price"),
            )
            .where(SizePrices.project_id == top.c.project_id, sale_filter.condition)
            .lateral()
        )
        query = query.join(matching_sales, true()).add_columns(matching_sales)
    return query


def apply_order(keys: Sequence[ColumnElement[Any]], order: Order) -> list[ColumnElement[Any]]:
    return [(key.asc() if order == "asc" else key.desc()).nulls_last() for key in keys]
