"""One project's prices by unit size, and its rents by quarter and by bedroom count."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from storeyline.metrics.periods import Period, format_quarter, get_start_month
from storeyline.metrics.records import Sale, compute_band_midpoint, load_sales
from storeyline.metrics.schemas import (
    BedroomRent,
    BreakdownResponse,
    PeriodBreakdown,
    QuarterlyRent,
    RentMedians,
    SizeBand,
)
from storeyline.metrics.service import load_quarterly_psf
from storeyline.metrics.statistics import compute_median
from storeyline.projects.models import RentalContract

# Areas within this ratio of a band's smallest area count as one unit size.
SIZE_BAND_RATIO = 1.15
MAX_SIZE_BAND_COUNT = 7

LEASES_QUERY = select(
    RentalContract.month,
    RentalContract.monthly_rent,
    RentalContract.area_from_sqft,
    RentalContract.area_to_sqft,
    RentalContract.bedrooms,
).where(RentalContract.project_id == bindparam("project_id"))


class Lease(NamedTuple):
    month: date
    monthly_rent: int
    # None for an open-ended area band.
    rent_psf: float | None
    bedrooms: int | None


def load_leases(session: Session, *, project_id: str) -> list[Lease]:
    rows = session.connection().execute(LEASES_QUERY, {"project_id": project_id}).all()
    leases = []
    for month, rent, area_from_sqft, area_to_sqft, bedrooms in rows:
        rent_psf = None
        if area_from_sqft is not None and area_to_sqft:
            rent_psf = rent / compute_band_midpoint(area_from_sqft, area_to_sqft)
        leases.append(Lease(month, rent, rent_psf, bedrooms))
    return leases


def group_by_size(sales: Sequence[Sale]) -> list[list[Sale]]:
    """Group similar areas, then merge the adjacent groups with the fewest sales."""
    groups: list[list[Sale]] = []
    for sale in sorted(sales, key=lambda sale: sale.area_sqft):
        if not groups or sale.area_sqft > groups[-1][0].area_sqft * SIZE_BAND_RATIO:
            groups.append([])
        groups[-1].append(sale)
    while len(groups) > MAX_SIZE_BAND_COUNT:
        index = min(range(len(groups) - 1), key=lambda i: len(groups[i]) + len(groups[i + 1]))
        groups[index] += groups.pop(index + 1)
    return groups


def build_size_band(sales: Sequence[Sale]) -> SizeBand:
    """`sales` are in ascending order of area."""
    prices = [sale.price for sale in sales]
    return SizeBand(
        area_from_sqft=round(sales[0].area_sqft),
        area_to_sqft=round(sales[-1].area_sqft),
        sale_count=len(sales),
        median_price=compute_median(prices).round_to_integer(),
        median_psf=compute_median([sale.psf for sale in sales]).round_value(2),
        min_price=min(prices),
        max_price=max(prices),
    )


def compute_rent_medians(leases: Sequence[Lease]) -> RentMedians:
    rents_psf = [lease.rent_psf for lease in leases if lease.rent_psf is not None]
    return RentMedians(
        rental_count=len(leases),
        median_rent=compute_median([lease.monthly_rent for lease in leases]).round_to_integer(),
        median_rent_psf=compute_median(rents_psf).round_value(4),
    )


def list_quarterly_rents(leases: Sequence[Lease]) -> list[QuarterlyRent]:
    groups = defaultdict(list)
    for lease in leases:
        groups[format_quarter(lease.month)].append(lease)
    return [
        QuarterlyRent(quarter=quarter, **dict(compute_rent_medians(groups[quarter])))
        for quarter in sorted(groups)
    ]


def list_bedroom_rents(leases: Sequence[Lease]) -> list[BedroomRent]:
    groups = defaultdict(list)
    for lease in leases:
        groups[lease.bedrooms].append(lease)
    return [
        BedroomRent(bedrooms=bedrooms, **dict(compute_rent_medians(groups[bedrooms])))
        for bedrooms in sorted(groups, key=lambda bedrooms: (bedrooms is None, bedrooms))
    ]


def build_period_breakdown(
    period: Period, *, as_of_month: date | None, sales: Sequence[Sale], leases: Sequence[Lease]
) -> PeriodBreakdown:
    if as_of_month is None:
        return PeriodBreakdown(period_months=period, size_bands=[], bedroom_rents=[])
    start_month = get_start_month(as_of_month, period)
    sales = [sale for sale in sales if sale.is_priced and start_month <= sale.month <= as_of_month]
    leases = [lease for lease in leases if start_month <= lease.month <= as_of_month]
    return PeriodBreakdown(
        period_months=period,
        size_bands=[build_size_band(group) for group in group_by_size(sales)],
        bedroom_rents=list_bedroom_rents(leases),
    )


def build_breakdown(
    session: Session, *, project_id: str, as_of_month: date | None
) -> BreakdownResponse:
    sales = load_sales(session, project_id=project_id)
    leases = load_leases(session, project_id=project_id)
    return BreakdownResponse(
        quarterly_psf=load_quarterly_psf(session, project_ids=[project_id])[project_id],
        quarterly_rent=list_quarterly_rents(leases),
        periods=[
            build_period_breakdown(period, as_of_month=as_of_month, sales=sales, leases=leases)
            for period in Period
        ],
    )
