"""Loads the records that measures are computed from."""

import statistics
from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import date
from itertools import groupby
from operator import itemgetter
from typing import Any, NamedTuple

from sqlalchemy import Double, bindparam, case, func, select
from sqlalchemy.orm import Session

from storeyline.metrics.periods import Period, get_start_month
from storeyline.metrics.statistics import Median, compute_median
from storeyline.projects.models import (
    IS_PRICED_SALE,
    SQFT_PER_SQM,
    Project,
    RentalContract,
    Transaction,
)

FETCH_SIZE = 10_000


class Sale(NamedTuple):
    id: int
    month: date
    area_sqft: float
    price: int
    psf: float
    # The middle of the floor band.
    floor: float | None
    is_resale: bool
    is_priced: bool


class BandRent(NamedTuple):
    area_from_sqft: int
    area_to_sqft: int
    median_rent: float
    lease_count: int


class RentSummary(NamedTuple):
    rent_psf: Median
    bands: list[BandRent]


SALES_QUERY = select(
    Transaction.project_id,
    Transaction.id,
    Transaction.month,
    Transaction.area_sqm * SQFT_PER_SQM,
    Transaction.price,
    Transaction.psf,
    (Transaction.floor_from + Transaction.floor_to).cast(Double) * 0.5,
    Transaction.sale_type == "resale",
    IS_PRICED_SALE.is_(True),
).join(Project, Project.id == Transaction.project_id)
PROJECT_SALES_QUERY = SALES_QUERY.where(Transaction.project_id == bindparam("project_id"))


def load_sales(session: Session, *, project_id: str) -> list[Sale]:
    rows = session.connection().execute(PROJECT_SALES_QUERY, {"project_id": project_id}).all()
    return [Sale._make(row[1:]) for row in rows]


def stream_sales(session: Session) -> Iterator[tuple[str, list[Sale]]]:
    """Yield each project's id and sales, holding one project's in memory at a time."""
    query = SALES_QUERY.order_by(Transaction.project_id).execution_options(yield_per=FETCH_SIZE)
    for project_id, rows in groupby(session.connection().execute(query), key=itemgetter(0)):
        yield project_id, [Sale._make(row[1:]) for row in rows]


def compute_band_midpoint(area_from_sqft: int, area_to_sqft: int) -> float:
    return (area_from_sqft + area_to_sqft) / 2


def summarize_rents(rent_groups: Iterable[tuple[int, int, list[int]]]) -> RentSummary:
    rents_by_band: dict[tuple[int, int], list[int]] = defaultdict(list)
    for area_from_sqft, area_to_sqft, rents in rent_groups:
        rents_by_band[area_from_sqft, area_to_sqft] += rents
    rents_psf = []
    bands = []
    for band, rents in sorted(rents_by_band.items()):
        midpoint = compute_band_midpoint(*band)
        rents_psf += [rent / midpoint for rent in rents]
        bands.append(BandRent(*band, statistics.median(rents), len(rents)))
    return RentSummary(compute_median(rents_psf), bands)


def load_rent_summaries(
    session: Session, *, as_of_month: date
) -> dict[tuple[str, Period], RentSummary]:
    """Summarize the leases of each project and period. Open-ended bands are excluded."""
    start_months = {period: get_start_month(as_of_month, period) for period in Period}
    shortest_period = case(
        *((RentalContract.month >= start_months[period], period.value) for period in Period)
    ).label("shortest_period")
    group_columns = (
        RentalContract.project_id,
        shortest_period,
        RentalContract.area_from_sqft,
        RentalContract.area_to_sqft,
    )
    query = (
        select(*group_columns, func.array_agg(RentalContract.monthly_rent))
        .where(
            RentalContract.month.between(min(start_months.values()), as_of_month),
            RentalContract.area_from_sqft.is_not(None),
            RentalContract.area_to_sqft > 0,
        )
        .group_by(*group_columns)
        .order_by(RentalContract.project_id)
        .execution_options(yield_per=FETCH_SIZE)
    )
    summaries = {}
    for project_id, rows in groupby(session.connection().execute(query), key=itemgetter(0)):
        groups: list[tuple[int, Any]] = [(row[1], row[2:]) for row in rows]
        for period in Period:
            summaries[project_id, period] = summarize_rents(
                group for shortest, group in groups if shortest <= period
            )
    return summaries
