"""Builds the one SQL statement behind a scan or a shortlist."""

from collections.abc import Callable, Sequence
from functools import cache
from operator import ge, le
from typing import Any

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    Double,
    FromClause,
    Integer,
    Label,
    Select,
    SQLColumnExpression,
    and_,
    any_,
    asc,
    bindparam,
    cast,
    desc,
    func,
    null,
    select,
    true,
)

from storeyline.gazetteer.distance import build_chord, build_radius_condition
from storeyline.metrics.models import MetricsDocument, ProjectMetrics
from storeyline.metrics.statistics import MIN_RECORD_COUNT
from storeyline.projects.conditions import (
    build_optional_condition,
    build_slice_condition,
    build_slice_parameters,
)
from storeyline.rankings.parameters import Order, Preset, Rank, RankingCriteria
from storeyline.rankings.sale_filter import (
    MATCHING_DEAL,
    build_matching_sales,
    build_sale_condition,
)

MAX_ROW_COUNT = 100
MAX_UNDERVALUED_PCT = -10

PERIOD = bindparam("period", type_=Integer)
CHORD = build_chord(ProjectMetrics)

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
MATCHING_DEAL_SORT_KEYS: dict[Rank, list[SQLColumnExpression[Any]]] = {
    **SORT_KEYS,
    "discount": [MATCHING_DEAL.c.is_confirmed, MATCHING_DEAL.c.discount_pct],
    "vsEstimate": [MATCHING_DEAL.c.vs_estimate_pct],
}


def build_bound_condition(
    column: SQLColumnExpression[Any], compare: Callable[..., ColumnElement[bool]], name: str
) -> ColumnElement[bool]:
    bound = cast(bindparam(name), Double)
    return build_optional_condition(bound, compare(column, bound))


DISTRICTS = bindparam("districts", type_=ARRAY(Integer))
MEETS_OPTIONAL_FILTERS = and_(
    build_optional_condition(DISTRICTS, ProjectMetrics.district == any_(DISTRICTS)),
    build_slice_condition(ProjectMetrics),
    build_bound_condition(ProjectMetrics.median_psf, ge, "min_psf"),
    build_bound_condition(ProjectMetrics.median_psf, le, "max_psf"),
    build_bound_condition(ProjectMetrics.yield_pct, ge, "min_yield_pct"),
    build_bound_condition(ProjectMetrics.vs_district_pct, le, "max_vs_district_pct"),
    build_bound_condition(ProjectMetrics.deal_discount_pct, ge, "min_discount_pct"),
)
MEETS_FILTERS = and_(
    ProjectMetrics.period_months == PERIOD,
    ProjectMetrics.volume >= bindparam("min_volume"),
    # One test per row instead of one per unset filter.
    bindparam("is_unfiltered", type_=Boolean) | MEETS_OPTIONAL_FILTERS,
)


def compute_min_volume(criteria: RankingCriteria, preset: Preset | None) -> int:
    """Include the volume that other filters imply, so that an index skips most projects."""
    measure_bounds = (criteria.min_psf, criteria.max_psf, criteria.min_yield_pct)
    if preset in ("undervalued", "cheapDeals") or measure_bounds != (None, None, None):
        implied_volume = MIN_RECORD_COUNT
    elif preset == "hotSellers" or criteria.has_sale_filter:
        implied_volume = 1
    else:
        implied_volume = 0
    return max(criteria.min_volume or 0, implied_volume)


def build_filter_parameters(criteria: RankingCriteria, preset: Preset | None) -> dict[str, object]:
    """Return the bound parameters of MEETS_FILTERS."""
    optional_filters = {
        **build_slice_parameters(
            segment=criteria.segment, type_filter=criteria.type, tenure=criteria.tenure
        ),
        "districts": criteria.district,
        "min_psf": criteria.min_psf,
        "max_psf": criteria.max_psf,
        "min_yield_pct": criteria.min_yield_pct,
        "max_vs_district_pct": MAX_UNDERVALUED_PCT if preset == "undervalued" else None,
        # Only a project with a deal has a discount.
        "min_discount_pct": 0 if preset == "cheapDeals" else None,
    }
    return optional_filters | {
        "is_unfiltered": all(value is None for value in optional_filters.values()),
        "min_volume": compute_min_volume(criteria, preset),
    }


def are_traded_projects_first(rank: Rank, order: Order) -> bool:
    """Whether the projects with MIN_RECORD_COUNT sales rank above all the others.

    A measure of fewer sales is null, and nulls sort last, by descending volume.
    """
    return order == "desc" if rank == "volume" else rank not in ("rent", "distance")


def list_sort_columns(
    rows: FromClause, labels: Sequence[Label[Any]], order: Order
) -> list[ColumnElement[Any]]:
    direction = asc if order == "asc" else desc
    return [*(direction(rows.c[label.name]).nulls_last() for label in labels), rows.c.volume_rank]


@cache
def build_ranking_query(
    *, has_radius: bool, has_sale_filter: bool, has_deal: bool, rank: Rank, order: Order
) -> Select[*tuple[Any, ...]]:
    """Rank and cap on the narrow table, then fetch the documents of those rows only.

    The statement is cached, since building it takes longer than running it.
    """
    has_deal_filter = has_deal and has_sale_filter
    sort_keys = (MATCHING_DEAL_SORT_KEYS if has_deal_filter else SORT_KEYS)[rank]
    labels: list[Label[Any]] = [
        key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
    ]
    candidates = select(
        ProjectMetrics.project_id,
        ProjectMetrics.volume_rank,
        (CHORD if has_radius else null()).label("chord"),
        *labels,
    ).where(MEETS_FILTERS)
    if has_radius:
        candidates = candidates.where(build_radius_condition(ProjectMetrics))
    if has_deal_filter:
        candidates = candidates.join_from(ProjectMetrics, MATCHING_DEAL, true()).add_columns(
            MATCHING_DEAL.c.deal_json
        )
    elif has_sale_filter:
        candidates = candidates.where(build_sale_condition())
    # Materialized, because under a LIMIT the planner would sort every row to start fast.
    matches = candidates.cte("matches").prefix_with("MATERIALIZED")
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
            top.c.deal_json if has_deal_filter else MetricsDocument.deal_json,
        )
        .join_from(top, MetricsDocument, MetricsDocument.project_id == top.c.project_id)
        .where(MetricsDocument.period_months == PERIOD)
        .order_by(*list_sort_columns(top, labels, order))
    )
    if not has_sale_filter:
        return query
    matching_sales = build_matching_sales(top.c.project_id)
    return query.join(matching_sales, true()).add_columns(matching_sales)
