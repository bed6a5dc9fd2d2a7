"""Ranks projects. The results are ScanResponse and ShortlistResponse, already serialized."""

from collections.abc import Sequence
from datetime import date
from typing import Any

import orjson
from sqlalchemy import ColumnElement, RowMapping, SQLColumnExpression
from sqlalchemy.orm import Session

from storeyline.gazetteer.distance import build_chord, convert_chord_to_km, convert_radius_to_chord
from storeyline.metrics.models import ProjectMetrics
from storeyline.metrics.periods import Period, format_period_bounds
from storeyline.metrics.statistics import MIN_RECORD_COUNT
from storeyline.rankings.parameters import (
    Order,
    Preset,
    Rank,
    ScanParameters,
    ShortlistParameters,
)
from storeyline.rankings.query import build_ranking_query

MAX_UNDERVALUED_PCT = -10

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
    "discount": [ProjectMetrics.is_deal_confirmed, ProjectMetrics.deal_discount_pct],
    "vsEstimate": [ProjectMetrics.deal_vs_estimate_pct],
}
PRESET_CONDITIONS: dict[Preset | None, list[ColumnElement[bool]]] = {
    None: [],
    "hotSellers": [ProjectMetrics.volume > 0],
    "undervalued": [
        ProjectMetrics.vs_district_pct <= MAX_UNDERVALUED_PCT,
        ProjectMetrics.volume >= MIN_RECORD_COUNT,
    ],
    "cheapDeals": [ProjectMetrics.deal_discount_pct.is_not(None)],
}
PRESET_RANKS: dict[Preset | None, Rank] = {
    None: "volume",
    "hotSellers": "volume",
    "undervalued": "vsDistrict",
    "cheapDeals": "discount",
}


def build_item(row: RowMapping, **extra_fields: object) -> dict[str, object]:
    matching_sales = None
    if "sale_count" in row:
        matching_sales = {
            "saleCount": row["sale_count"],
            "minPrice": row["min_price"],
            "maxPrice": row["max_price"],
        }
    return {
        "project": orjson.Fragment(row["project_json"]),
        "metrics": orjson.Fragment(row["metrics_json"]),
        "matchingSales": matching_sales,
        **extra_fields,
    }


def serialize_ranking(
    items: Sequence[dict[str, object]],
    *,
    total_count: int,
    as_of_month: date | None,
    period: Period,
    rank: Rank,
    order: Order,
) -> bytes:
    start_month, end_month = format_period_bounds(as_of_month, period)
    return orjson.dumps(
        {
            "items": items,
            "totalCount": total_count,
            "periodMonths": period,
            "startMonth": start_month,
            "endMonth": end_month,
            "rank": rank,
            "order": order,
        }
    )


def scan_projects(
    session: Session, *, parameters: ScanParameters, as_of_month: date | None
) -> bytes:
    rank, order = parameters.rank, parameters.get_order(parameters.rank)
    chord = build_chord(ProjectMetrics, lat=parameters.lat, lng=parameters.lng)
    query = build_ranking_query(
        parameters,
        period=parameters.period,
        conditions=[chord <= convert_radius_to_chord(parameters.radius_km)],
        sort_keys=[chord] if rank == "distance" else SORT_KEYS[rank],
        order=order,
        chord=chord,
    )
    rows = session.connection().execute(query).mappings().all()
    return serialize_ranking(
        [build_item(row, distanceKm=convert_chord_to_km(row["chord"])) for row in rows],
        total_count=rows[0]["total_count"] if rows else 0,
        as_of_month=as_of_month,
        period=parameters.period,
        rank=rank,
        order=order,
    )


def shortlist_projects(
    session: Session, *, parameters: ShortlistParameters, as_of_month: date | None
) -> bytes:
    preset = parameters.preset
    period = Period.ONE_YEAR if preset == "hotSellers" else parameters.period
    rank = parameters.rank or PRESET_RANKS[preset]
    order = parameters.get_order(rank)
    query = build_ranking_query(
        parameters,
        period=period,
        conditions=PRESET_CONDITIONS[preset],
        sort_keys=SORT_KEYS[rank],
        order=order,
    )
    rows = session.connection().execute(query).mappings().all()
    has_deals = preset == "cheapDeals"
    return serialize_ranking(
        [
            build_item(row, deal=orjson.Fragment(row["deal_json"]) if has_deals else None)
            for row in rows
        ],
        total_count=rows[0]["total_count"] if rows else 0,
        as_of_month=as_of_month,
        period=period,
        rank=rank,
        order=order,
    )
