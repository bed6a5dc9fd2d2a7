"""Ranks projects. The results are ScanResponse and ShortlistResponse, already serialized."""

from collections.abc import Mapping
from datetime import date

import orjson
from sqlalchemy import RowMapping
from sqlalchemy.orm import Session

from storeyline.gazetteer.distance import (
    build_position,
    convert_chord_to_km,
    convert_radius_to_chord,
)
from storeyline.metrics.periods import Period, format_period_bounds
from storeyline.rankings.parameters import (
    Preset,
    Rank,
    RankingCriteria,
    ScanParameters,
    ShortlistParameters,
)
from storeyline.rankings.query import FILTER_CONDITIONS, build_filter_values, build_ranking_query

PRESET_RANKS: dict[Preset | None, Rank] = {
    None: "volume",
    "hotSellers": "volume",
    "undervalued": "vsDistrict",
    "cheapDeals": "discount",
}


def build_item(row: RowMapping, *, preset: Preset | None) -> dict[str, object]:
    """Return a ScanRow for a row that has a chord, else a ShortlistRow."""
    item: dict[str, object] = {
        "project": orjson.Fragment(row["project_json"]),
        "metrics": orjson.Fragment(row["metrics_json"]),
        "matchingSales": None,
    }
    if "sale_count" in row:
        item["matchingSales"] = {
            "saleCount": row["sale_count"],
            "minPrice": row["min_price"],
            "maxPrice": row["max_price"],
        }
    if row["chord"] is not None:
        item["distanceKm"] = convert_chord_to_km(row["chord"])
    else:
        item["deal"] = orjson.Fragment(row["deal_json"]) if preset == "cheapDeals" else None
    return item


def rank_projects(
    session: Session,
    criteria: RankingCriteria,
    *,
    as_of_month: date | None,
    period: Period,
    rank: Rank,
    preset: Preset | None = None,
    circle: Mapping[str, object] | None = None,
) -> bytes:
    order = criteria.get_order(rank)
    values = {**build_filter_values(criteria), **(circle or {}), "period": period}
    query = build_ranking_query(
        filter_names=tuple(name for name in FILTER_CONDITIONS if name in values),
        preset=preset,
        rank=rank,
        order=order,
    )
    rows = session.connection().execute(query, values).mappings().all()
    start_month, end_month = format_period_bounds(as_of_month, period)
    return orjson.dumps(
        {
            "items": [build_item(row, preset=preset) for row in rows],
            "totalCount": rows[0]["total_count"] if rows else 0,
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
    return rank_projects(
        session,
        parameters,
        as_of_month=as_of_month,
        period=parameters.period,
        rank=parameters.rank,
        circle=build_position(parameters.lat, parameters.lng)
        | {"max_chord": convert_radius_to_chord(parameters.radius_km)},
    )


def shortlist_projects(
    session: Session, *, parameters: ShortlistParameters, as_of_month: date | None
) -> bytes:
    preset = parameters.preset
    return rank_projects(
        session,
        parameters,
        as_of_month=as_of_month,
        period=Period.ONE_YEAR if preset == "hotSellers" else parameters.period,
        rank=parameters.rank or PRESET_RANKS[preset],
        preset=preset,
    )
