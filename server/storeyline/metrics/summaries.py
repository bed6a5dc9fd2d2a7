"""The measures that need only one project's own records."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date

from storeyline.metrics.like_for_like import (
    compute_adjusted_psfs,
    compute_matched_yield,
    has_unit_mix_changed,
)
from storeyline.metrics.periods import WINDOW_MONTHS, Period, add_months, get_start_month
from storeyline.metrics.records import RentSummary, Sale
from storeyline.metrics.statistics import (
    EMPTY_MEDIAN,
    MIN_RECORD_COUNT,
    Median,
    compute_change_pct,
    compute_median,
)
from storeyline.projects.models import Project

# A cheap deal's psf is at most this share of the period's median psf.
MAX_DEAL_RATIO = 0.85
# Absorbs floating-point error, so that a sale at exactly MAX_DEAL_RATIO qualifies.
RATIO_TOLERANCE = 1e-9
# When few of a period's sales are of a leased size, those of this many earlier months count too.
MATCHED_YIELD_LOOKBACK_MONTHS = 12


@dataclass(slots=True)
class PeriodSummary:
    """One project in one period, unrounded. The defaults describe a project with no records."""

    project: Project
    period: Period
    volume: int = 0
    psfs: list[float] = field(default_factory=list)
    resale_psfs: list[float] = field(default_factory=list)
    prices_by_area: dict[float, list[int]] = field(default_factory=dict)
    psf: Median = EMPTY_MEDIAN
    price: Median = EMPTY_MEDIAN
    area_sqft: Median = EMPTY_MEDIAN
    rent_psf: Median = EMPTY_MEDIAN
    first_window_psf: Median = EMPTY_MEDIAN
    last_window_psf: Median = EMPTY_MEDIAN
    adjusted_gain_pct: float | None = None
    has_unit_mix_changed: bool = False
    matched_yield_pct: Median = EMPTY_MEDIAN
    deal_candidates: list[Sale] = field(default_factory=list)


def group_prices_by_area(sales: Sequence[Sale]) -> dict[float, list[int]]:
    prices_by_area = defaultdict(list)
    for sale in sales:
        prices_by_area[round(sale.area_sqft, 2)].append(sale.price)
    return prices_by_area


def list_deal_candidates(sales: Sequence[Sale], median_psf: float | None) -> list[Sale]:
    if median_psf is None:
        return []
    return [sale for sale in sales if sale.psf / median_psf <= MAX_DEAL_RATIO + RATIO_TOLERANCE]


def list_earlier_sales(sales: Sequence[Sale], start_month: date) -> list[Sale]:
    first_month = add_months(start_month, -MATCHED_YIELD_LOOKBACK_MONTHS)
    return [sale for sale in sales if sale.is_priced and first_month <= sale.month < start_month]


def summarize_period(
    project: Project,
    period: Period,
    *,
    as_of_month: date,
    all_sales: Sequence[Sale],
    adjusted_psfs: Mapping[int, float],
    rents: RentSummary | None,
) -> PeriodSummary:
    start_month = get_start_month(as_of_month, period)
    sales = [sale for sale in all_sales if start_month <= sale.month <= as_of_month]
    summary = PeriodSummary(project, period, volume=len(sales))
    if rents:
        summary.rent_psf = rents.rent_psf
    sales = [sale for sale in sales if sale.is_priced]
    if not sales:
        return summary

    summary.psfs = [sale.psf for sale in sales]
    summary.resale_psfs = [sale.psf for sale in sales if sale.is_resale]
    summary.prices_by_area = group_prices_by_area(sales)
    summary.psf = compute_median(summary.psfs)
    summary.price = compute_median([sale.price for sale in sales])
    summary.area_sqft = compute_median([sale.area_sqft for sale in sales])
    if rents and project.area_basis == "strata" and summary.psf.value is not None:
        summary.matched_yield_pct = compute_matched_yield(sales, rents.bands)
        if summary.matched_yield_pct.value is None:
            earlier_sales = list_earlier_sales(all_sales, start_month)
            summary.matched_yield_pct = compute_matched_yield(sales + earlier_sales, rents.bands)

    first_window_end = add_months(start_month, WINDOW_MONTHS - 1)
    last_window_start = get_start_month(as_of_month, WINDOW_MONTHS)
    first_window = [sale for sale in sales if sale.month <= first_window_end]
    last_window = [sale for sale in sales if sale.month >= last_window_start]
    summary.first_window_psf = compute_median([sale.psf for sale in first_window])
    summary.last_window_psf = compute_median([sale.psf for sale in last_window])
    summary.has_unit_mix_changed = has_unit_mix_changed(first_window, last_window)
    summary.deal_candidates = list_deal_candidates(last_window, summary.psf.value)
    if adjusted_psfs:
        summary.adjusted_gain_pct = compute_change_pct(
            compute_median([adjusted_psfs[sale.id] for sale in last_window]).value,
            base=compute_median([adjusted_psfs[sale.id] for sale in first_window]).value,
        )
    return summary


def summarize_project(
    project: Project,
    *,
    as_of_month: date,
    sales: Sequence[Sale],
    rent_summaries: Mapping[tuple[str, Period], RentSummary],
) -> list[PeriodSummary]:
    priced_sales = [sale for sale in sales if sale.is_priced]
    # A land psf includes the house, which the records do not describe, so it is not adjusted.
    is_adjustable = project.area_basis == "strata" and len(priced_sales) >= 2 * MIN_RECORD_COUNT
    adjusted_psfs = compute_adjusted_psfs(priced_sales) if is_adjustable else {}
    return [
        summarize_period(
            project,
            period,
            as_of_month=as_of_month,
            all_sales=sales,
            adjusted_psfs=adjusted_psfs,
            rents=rent_summaries.get((project.id, period)),
        )
        for period in Period
    ]
