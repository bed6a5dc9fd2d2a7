"""Capital gain and yield with the mix of unit sizes and floors held constant."""

import math
from bisect import bisect_left, bisect_right
from collections.abc import Sequence

import numpy as np

from storeyline.metrics.periods import WINDOW_MONTHS
from storeyline.metrics.records import BandRent, Sale
from storeyline.metrics.statistics import Median, compute_median

# Typical slopes of log psf on log area and on log(floor + FLOOR_OFFSET).
PRIOR_SLOPES = np.array([-0.09, 0.075])
FLOOR_OFFSET = 3
# Ridge penalties: the variance of a sale's log psf over the variance of a slope between projects.
PRIOR_WEIGHTS = np.diag([0.05**2 / 0.08**2, 0.05**2 / 0.04**2])

UNIT_MIX_THRESHOLD = 0.15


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


def compute_matched_yield(sales: Sequence[Sale], bands: Sequence[BandRent]) -> Median:
    """Return the median, over the sales, of a year's median rent for that size over its price.

    A sale counts only when its size band has a median rent.
    """
    sales = sorted(sales, key=lambda sale: sale.area_sqft)
    areas = [round(sale.area_sqft) for sale in sales]
    yields_by_sale_id = {}
    for band in bands:
        if band.monthly_rent.value is not None:
            start, end = (
                bisect_left(areas, band.area_from_sqft),
                bisect_right(areas, band.area_to_sqft),
            )
            for sale in sales[start:end]:
                nett_price = sale.psf * sale.area_sqft
                yields_by_sale_id[sale.id] = band.monthly_rent.value * 12 / nett_price * 100
    return compute_median(list(yields_by_sale_id.values()))
