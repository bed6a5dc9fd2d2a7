"""Computes the volume and the index of every quarter of every slice."""

from collections import defaultdict
from collections.abc import Iterator
from typing import Any

import numpy as np
from sqlalchemy import Date, DateTime, cast, delete, func, insert, select
from sqlalchemy.orm import Session

from storeyline.dataset.models import Dataset, OfficialIndexValue
from storeyline.dataset.service import get_dataset
from storeyline.metrics.periods import format_quarter
from storeyline.metrics.storage import replace_rows
from storeyline.projects.models import Project, Transaction
from storeyline.trends.models import ProjectVolume, TrendPoint
from storeyline.trends.price_index import (
    BASE_INDEX_VALUE,
    IndexStatistics,
    compute_index,
    compute_index_statistics,
    estimate_annual_ageing_rate,
)
from storeyline.trends.sales import PricedSales, get_month_date, get_month_number
from storeyline.trends.slices import ALL_SLICES, Cell


def replace_project_volumes(session: Session) -> None:
    session.execute(delete(ProjectVolume))
    quarter_start = cast(func.date_trunc("quarter", cast(Transaction.month, DateTime)), Date)
    keys = (quarter_start, Transaction.project_id)
    volumes = select(*keys, func.count()).group_by(*keys).order_by(*keys)
    session.execute(
        insert(ProjectVolume).from_select(["quarter_start", "project_id", "volume"], volumes)
    )


def count_sales_by_cell(session: Session) -> dict[Cell, dict[int, int]]:
    """Sum the stored project volumes by cell and quarter number."""
    keys = (Project.segment, Project.type, Project.tenure_class, ProjectVolume.quarter_start)
    rows = session.execute(
        select(*keys, func.sum(ProjectVolume.volume))
        .join_from(Project, ProjectVolume, ProjectVolume.project_id == Project.id)
        .group_by(*keys)
    )
    volumes: dict[Cell, dict[int, int]] = defaultdict(dict)
    for segment, property_type, tenure, quarter_start, volume in rows:
        volumes[segment, property_type, tenure][get_month_number(quarter_start) // 3] = volume
    return volumes


def compute_statistics_by_cell(
    priced_sales: PricedSales, quarters: range
) -> dict[Cell, IndexStatistics]:
    annual_ageing_rate = estimate_annual_ageing_rate(priced_sales)
    cells, project_cells = np.unique(
        priced_sales.projects[["segment", "type", "tenure_class"]], return_inverse=True
    )
    sale_cells = project_cells[priced_sales.sales["project_index"]]
    return {
        cell.item(): compute_index_statistics(
            priced_sales.sales[sale_cells == cell_index],
            quarters=quarters,
            is_landed=cell["type"] == "landed",
            annual_ageing_rate=annual_ageing_rate,
        )
        for cell_index, cell in enumerate(cells)
    }


def is_quarter_complete(quarter: int, dataset: Dataset | None) -> bool:
    if not (dataset and dataset.first_complete_month and dataset.last_complete_month):
        return False
    first_month = get_month_number(dataset.first_complete_month)
    last_month = get_month_number(dataset.last_complete_month)
    return first_month <= quarter * 3 and quarter * 3 + 2 <= last_month


def load_official_values(session: Session) -> dict[str | None, dict[str, float]]:
    values: dict[str | None, dict[str, float]] = defaultdict(dict)
    for official in session.scalars(select(OfficialIndexValue)):
        values[official.series][official.quarter] = official.value
    return values


def rebase_values(values: dict[str, float], base_quarter: str | None) -> dict[str, float]:
    if base_quarter is None or base_quarter not in values:
        return {}
    scale = BASE_INDEX_VALUE / values[base_quarter]
    return {quarter: value * scale for quarter, value in values.items()}


def compute_trend_points(session: Session, priced_sales: PricedSales) -> Iterator[dict[str, Any]]:
    """Yield the TrendPoint rows of each slice that has sales, over the data set's quarters."""
    volumes = count_sales_by_cell(session)
    if not volumes:
        return
    quarters = range(min(map(min, volumes.values())), max(map(max, volumes.values())) + 1)
    labels = [format_quarter(get_month_date(quarter * 3)) for quarter in quarters]
    dataset = get_dataset(session)
    is_complete = np.array([is_quarter_complete(quarter, dataset) for quarter in quarters])
    statistics = compute_statistics_by_cell(priced_sales, quarters)
    official_values = load_official_values(session)

    for market_slice in ALL_SLICES:
        slice_volumes = [volumes[cell] for cell in volumes if market_slice.contains_cell(cell)]
        if not slice_volumes:
            continue
        base, index_values = compute_index(
            [statistics[cell] for cell in statistics if market_slice.contains_cell(cell)],
            is_complete=is_complete,
        )
        rebased_values = rebase_values(
            official_values[market_slice.official_series], None if base is None else labels[base]
        )
        for index, (quarter, label) in enumerate(zip(quarters, labels, strict=True)):
            index_value = float(index_values[index])
            yield {
                "slice_key": market_slice.key,
                "quarter": label,
                "volume": sum(cell_volumes.get(quarter, 0) for cell_volumes in slice_volumes),
                "index_value": None if np.isnan(index_value) else index_value,
                "official_index_value": rebased_values.get(label),
                "is_partial": not is_complete[index],
                "is_base": index == base,
            }


def rebuild_trends(session: Session, *, priced_sales: PricedSales) -> None:
    """Replace the project volumes and the trend points of every slice."""
    replace_project_volumes(session)
    replace_rows(session, TrendPoint, list(compute_trend_points(session, priced_sales)))
