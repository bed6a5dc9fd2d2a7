"""The price level to expect of a project from its traits and its neighbours.

This is the prior of the project's own model, so it matters only where sales are few.
"""

import numpy as np
from scipy.spatial import KDTree

from storeyline.trends.sales import FloatArray, PricedSales, Records
from storeyline.valuation.features import list_district_flags

# Singapore is on the equator, so this holds for latitude and longitude alike.
KM_PER_DEGREE = 111.2
NEIGHBOUR_COUNT = 30
NEIGHBOUR_DECAY_KM = 0.3
# The weight of "no local effect" beside the neighbours' weights.
NEUTRAL_WEIGHT = 0.5
# A project with this many sales has half the weight of one with very many.
HALF_WEIGHT_SALE_COUNT = 2


def regress_levels_on_traits(
    levels: FloatArray, *, traits: Records, sale_counts: FloatArray, weights: FloatArray
) -> FloatArray:
    """Return the fitted values of a ridge regression."""
    flags = ("is_core_central", "is_rest_of_central", "is_ec", "is_apartment", "is_age_unknown")
    columns = np.column_stack(
        [
            np.ones(len(traits)),
            *(traits[flag] for flag in flags),
            traits["is_freehold"],
            traits["log_age"],
            np.exp(traits["log_age"]),
            traits["log_age"] * traits["is_freehold"],
            np.log1p(sale_counts),
            *list_district_flags(traits),
        ]
    )
    mean_level = np.average(levels, weights=weights)
    weighted = columns.T * weights
    coefficients = np.linalg.solve(
        weighted @ columns + np.eye(columns.shape[1]), weighted @ (levels - mean_level)
    )
    return np.asarray(mean_level + columns @ coefficients)


def average_over_neighbours(
    values: FloatArray, *, projects: Records, weights: FloatArray
) -> FloatArray:
    """Return the distance-weighted mean of other projects' `values`; 0 with no position."""
    averages = np.zeros(len(projects))
    positions = np.column_stack([projects["lat"], projects["lng"]]) * KM_PER_DEGREE
    is_located = np.isfinite(positions).all(axis=1)
    candidates = np.flatnonzero(is_located & (weights > 0))
    if len(candidates) == 0:
        return averages
    ranks = list(range(1, min(NEIGHBOUR_COUNT, len(candidates)) + 1))
    distances, nearest = KDTree(positions[candidates]).query(positions[candidates], k=ranks)
    neighbours = candidates[nearest]
    is_other = neighbours != candidates[:, None]
    neighbour_weights = np.exp(-distances / NEIGHBOUR_DECAY_KM) * weights[neighbours] * is_other
    averages[candidates] = (neighbour_weights * values[neighbours]).sum(axis=1) / (
        neighbour_weights.sum(axis=1) + NEUTRAL_WEIGHT
    )
    return averages


def compute_prior_levels(
    priced_sales: PricedSales, *, traits: Records, residuals: FloatArray
) -> FloatArray:
    """Return one log psf per project. `residuals` are the market model's, one per sale."""
    project_indexes = priced_sales.sales["project_index"]
    sale_counts = np.bincount(project_indexes, minlength=len(traits)).astype(np.float64)
    levels = np.bincount(project_indexes, residuals, len(traits)) / np.maximum(sale_counts, 1)
    weights = sale_counts / (sale_counts + HALF_WEIGHT_SALE_COUNT)
    fitted_levels = regress_levels_on_traits(
        levels, traits=traits, sale_counts=sale_counts, weights=weights
    )
    return fitted_levels + average_over_neighbours(
        levels - fitted_levels, projects=priced_sales.projects, weights=weights
    )
