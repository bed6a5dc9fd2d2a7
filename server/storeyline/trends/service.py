"""Reads the stored market trends."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import date
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from storeyline.dataset.reads import JsonObject
from storeyline.metrics.periods import parse_quarter
from storeyline.metrics.statistics import compute_change_pct
from storeyline.projects.conditions import build_slice_condition, build_slice_parameters
from storeyline.projects.models import Project
from storeyline.projects.responses import compute_remaining_lease_years
from storeyline.trends.models import ProjectVolume, TrendPoint
from storeyline.trends.schemas import TrendPointResponse, TrendResponse
from storeyline.trends.slices import MarketSlice

QUARTERS_PER_YEAR = 4

POINTS_QUERY = (
    select(TrendPoint)
    .where(TrendPoint.slice_key == bindparam("slice_key"))
    .order_by(TrendPoint.quarter)
)
DRILL_QUERY = (
    select(
        ProjectVolume.volume,
        Project.id,
        Project.name,
        Project.street,
        Project.district,
        Project.segment,
        Project.type,
        Project.tenure_class,
        Project.lease_years,
        Project.lease_start_year,
    )
    .join_from(Project, ProjectVolume, Project.id == ProjectVolume.project_id)
    .where(
        ProjectVolume.quarter_start == bindparam("quarter_start"), build_slice_condition(Project)
    )
    .order_by(ProjectVolume.volume.desc(), Project.name, Project.id)
)


def round_index(value: float | None) -> float | None:
    return None if value is None else round(value, 2)


def compute_year_change_pct(values: list[float | None]) -> float | None:
    """Compare the last of the quarterly `values` with the one a year before it."""
    if len(values) <= QUARTERS_PER_YEAR:
        return None
    return compute_change_pct(values[-1], base=values[-1 - QUARTERS_PER_YEAR])


def get_trend(session: Session, *, market_slice: MarketSlice) -> TrendResponse:
    points = session.connection().execute(POINTS_QUERY, {"slice_key": market_slice.key}).all()
    complete_points = [point for point in points if not point.is_partial]
    slice_fields = asdict(market_slice)
    return TrendResponse(
        **slice_fields,
        items=[
            TrendPointResponse(
                **slice_fields,
                quarter=point.quarter,
                index_value=round_index(point.index_value),
                volume=point.volume,
                is_partial=point.is_partial,
                official_index_value=round_index(point.official_index_value),
            )
            for point in points
        ],
        total_count=len(points),
        base_quarter=next((point.quarter for point in points if point.is_base), None),
        latest_quarter=complete_points[-1].quarter if complete_points else None,
        year_change_pct=compute_year_change_pct([point.index_value for point in complete_points]),
        official_year_change_pct=compute_year_change_pct(
            [point.official_index_value for point in complete_points]
        ),
    )


def build_drill_item(row: Sequence[Any], *, as_of_month: date | None) -> JsonObject:
    """Convert a row of DRILL_QUERY to a DrillRow body."""
    volume, project_id, name, street, district, segment, property_type, *tenure = row
    tenure_class, lease_years, lease_start_year = tenure
    project = {
        "id": project_id,
        "name": name,
        "street": street,
        "district": district,
        "segment": segment,
        "type": property_type,
        "tenureClass": tenure_class,
        "leaseYears": lease_years,
        "leaseStartYear": lease_start_year,
        "remainingLeaseYears": compute_remaining_lease_years(
            lease_years, lease_start_year, as_of_month
        ),
    }
    return {"project": project, "volume": volume}


def list_quarter_projects(
    session: Session, *, market_slice: MarketSlice, quarter: str, as_of_month: date | None
) -> JsonObject:
    """Return the DrillResponse body: the slice's projects with sales in `quarter`."""
    parameters = build_slice_parameters(
        segment=market_slice.segment, type_filter=market_slice.type, tenure=market_slice.tenure
    )
    parameters["quarter_start"] = parse_quarter(quarter)
    rows = session.connection().execute(DRILL_QUERY, parameters).all()
    return {
        "items": [build_drill_item(row, as_of_month=as_of_month) for row in rows],
        "totalCount": len(rows),
        "totalVolume": sum(volume for volume, *_ in rows),
    }
