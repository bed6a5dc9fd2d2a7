"""Capital gain and yield with the mix of unit sizes and floors held constant."""

import math
from collections.abc import Sequence

import numpy as np

from storeyline.metrics.periods import WINDOW_MONTHS
from storeyline.metrics.records import BandRent, Sale, compute_band_midpoint
from storeyline.metrics.statistics import MIN_RECORD_COUNT, Median, compute_median
from storeyline.valuation.market_model import PRIOR_LOG_AREA_SLOPE, PRIOR_LOG_FLOOR_SLOPE

# The slopes of log psf on log area and on log(floor + FLOOR_OFFSET).
PRIOR_SLOPES = np.array([PRIOR_LOG_AREA_SLOPE, PRIOR_LOG_FLOOR_SLOPE])
FLOOR_OFFSET = 3
# Ridge penalties: the variance of a sale's log psf over the variance of a slope between projects.
PRIOR_WEIGHTS = np.diag([0.05**2 / 0.08**2, 0.05**2 / 0.04**2])

UNIT_MIX_THRESHOLD = 0.15

# A band's leases can stand for an area within this ratio of its midpoint.
MAX_NEAR_AREA_RATIO = 1.2
# The typical slope of log rent on log area within a project.
RENT_AREA_SLOPE = 0.7


def compute_adjusted_psfs(sales: Sequence[Sale]) -> dict[int, float]:
    """Map each sale's id to its psf restated for the project's average size and floor.

    The slopes are fitted within half-years, so that a price trend is not taken for a size or floor
    effect, and shrink to PRIOR_SLOPES when the project has few sales.
    """
    log_floors = {
        sale.id: math.log(max(sale.floor, 0) + FLOOR_OFFSET)
        for sale in sales
        if sale.floor is not None
    }
    mean_log_floor = sum(log_floors.values()) / max(len(log_floors), 1)
    features = np.array(
        [(math.log(sale.area_sqft), log_floors.get(sale.id, mean_log_floor)) for sale in sales]
    )
    features -= features.mean(axis=0)
    log_psfs = np.log([sale.psf for sale in sales])

    half_years = [(sale.month.year, (sale.month.month - 1) // WINDOW_MONTHS) for sale in sales]
    group_indexes = {half_year: index for index, half_year in enumerate(set(half_years))}
    membership = np.eye(len(group_indexes))[[group_indexes[key] for key in half_years]]
    group_means = membership.T @ features / membership.sum(axis=0)[:, None]
    deviations = features - membership @ group_means
    slopes = np.linalg.solve(
        deviations.T @ deviations + PRIOR_WEIGHTS,
        deviations.T @ log_psfs + PRIOR_WEIGHTS @ PRIOR_SLOPES,
    )
    adjusted_psfs = np.exp(log_psfs - features @ slopes).tolist()
    return {sale.id: psf for sale, psf in zip(sales, adjusted_psfs, strict=True)}


def has_unit_mix_changed(first_window: Sequence[Sale], last_window: Sequence[Sale]) -> bool:
    first_area = compute_median([sale.area_sqft for sale in first_window]).value
    last_area = compute_median([sale.area_sqft for sale in last_window]).value
    if first_area is None or last_area is None:
        return False
    return round(abs(last_area / first_area - 1), 6) > UNIT_MIX_THRESHOLD


def estimate_rent(area_sqft: int, bands: Sequence[BandRent]) -> float | None:
    """Return the median rent of the area's band, adding the nearest bands while leases are few."""
    area_ratios: dict[BandRent, float] = {}
    for band in bands:
        if band.area_from_sqft <= area_sqft <= band.area_to_sqft:
            area_ratios[band] = 1.0
            continue
        ratio = area_sqft / compute_band_midpoint(band.area_from_sqft, band.area_to_sqft)
        if 1 / MAX_NEAR_AREA_RATIO <= ratio <= MAX_NEAR_AREA_RATIO:
            area_ratios[band] = ratio
    rent_sum, lease_count = 0.0, 0
    for band in sorted(area_ratios, key=lambda band: abs(math.log(area_ratios[band]))):
        rent_sum += (
            band.median_rent * math.pow(area_ratios[band], RENT_AREA_SLOPE) * band.lease_count
        )
        lease_count += band.lease_count
        if lease_count >= MIN_RECORD_COUNT:
            return rent_sum / lease_count
    return None


def compute_matched_yield(sales: Sequence[Sale], bands: Sequence[BandRent]) -> Median:
    """Return the median, over the sales that have a rent, of a year's rent over the nett price."""
    areas = {sale.area_sqft for sale in sales}
    rents = {area: estimate_rent(round(area), bands) for area in areas}
    return compute_median(
        [
            rent * 12 / (sale.psf * sale.area_sqft) * 100
            for sale in sales
            if (rent := rents[sale.area_sqft]) is not None
        ]
    )
