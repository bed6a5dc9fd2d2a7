"""Ranks projects. The results are the bodies of ScanResponse and ShortlistResponse."""

from collections.abc import Mapping, Sequence
from typing import Any

import orjson
from sqlalchemy import Row

from storeyline.dataset.reads import JsonObject, Market
from storeyline.gazetteer.distance import (
    build_position,
    convert_chord_to_km,
    convert_radius_to_chord,
)
from storeyline.metrics.periods import Period, format_period_bounds
from storeyline.metrics.statistics import MIN_RECORD_COUNT
from storeyline.rankings.parameters import (
    Preset,
    Rank,
    RankingCriteria,
    ScanParameters,
    ShortlistParameters,
)
from storeyline.rankings.query import (
    MAX_ROW_COUNT,
    are_traded_projects_first,
    build_filter_parameters,
    build_ranking_query,
)
from storeyline.rankings.sale_filter import build_sale_parameters

PRESET_RANKS: dict[Preset | None, Rank] = {
    None: "volume",
    "hotSellers": "volume",
    "undervalued": "vsDistrict",
    "cheapDeals": "discount",
}


def build_item(row: Sequence[Any], *, preset: Preset | None) -> JsonObject:
    """Return a ScanRow body for a row that has a chord, else a ShortlistRow body."""
    _total_count, chord, project_json, metrics_json, deal_json, *matching_sales = row
    item: JsonObject = {
        "project": orjson.Fragment(project_json),
        "metrics": orjson.Fragment(metrics_json),
        "matchingSales": None,
    }
    if matching_sales:
        sale_count, min_price, max_price = matching_sales
        item["matchingSales"] = {
            "saleCount": sale_count,
            "minPrice": min_price,
            "maxPrice": max_price,
        }
    if chord is not None:
        item["distanceKm"] = convert_chord_to_km(chord)
    else:
        item["deal"] = orjson.Fragment(deal_json) if preset == "cheapDeals" else None
    return item


def rank_projects(
    market: Market,
    criteria: RankingCriteria,
    *,
    period: Period,
    rank: Rank,
    preset: Preset | None = None,
    circle: Mapping[str, object] | None = None,
) -> JsonObject:
    order = criteria.get_order(rank)
    query = build_ranking_query(
        has_radius=circle is not None,
        has_sale_filter=criteria.has_sale_filter,
        has_deal=preset == "cheapDeals",
        rank=rank,
        order=order,
    )
    parameters = {
        **build_filter_parameters(criteria, preset),
        **build_sale_parameters(criteria),
        **(circle or {}),
        "period": period,
    }
    connection = market.session.connection()
    matches_every_project = (
        parameters["is_unfiltered"] and parameters["min_volume"] == 0 and circle is None
    )
    rows: Sequence[Row[*tuple[Any, ...]]] = []
    if matches_every_project and are_traded_projects_first(rank, order):
        # Most projects have too few sales to rank, and an index skips them.
        rows = connection.execute(query, parameters | {"min_volume": MIN_RECORD_COUNT}).all()
    if market.dataset and len(rows) == MAX_ROW_COUNT:
        total_count = market.dataset.project_count
    else:
        rows = connection.execute(query, parameters).all()
        total_count = rows[0].total_count if rows else 0
    start_month, end_month = format_period_bounds(market.as_of_month, period)
    return {
        "items": [build_item(row, preset=preset) for row in rows],
        "totalCount": total_count,
        "periodMonths": period,
        "startMonth": start_month,
        "endMonth": end_month,
        "rank": rank,
        "order": order,
    }


def scan_projects(market: Market, *, parameters: ScanParameters) -> JsonObject:
    return rank_projects(
        market,
        parameters,
        period=parameters.period,
        rank=parameters.rank,
        circle=build_position(parameters.lat, parameters.lng)
        | {"max_chord": convert_radius_to_chord(parameters.radius_km)},
    )


def shortlist_projects(market: Market, *, parameters: ShortlistParameters) -> JsonObject:
    preset = parameters.preset
    return rank_projects(
        market,
        parameters,
        period=Period.ONE_YEAR if preset == "hotSellers" else parameters.period,
        rank=parameters.rank or PRESET_RANKS[preset],
        preset=preset,
    )
