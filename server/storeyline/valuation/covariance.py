"""How alike two units of one project are priced, once the market model is accounted for.

Amplitudes are standard deviations in log psf. Lengths are in log area, log floor or months. The
values were tuned for the likelihood of the resales of 2025, each predicted from earlier sales.
"""

import numpy as np

from storeyline.trends.sales import FloatArray, Records, compute_log_area, compute_log_floor

LEVEL_AMPLITUDE = 0.08

AREA_SLOPE_AMPLITUDE = 0.117
AREA_CURVE_AMPLITUDE = 0.085
AREA_CURVE_LENGTH = 0.48
# Units of nearly the same area share a layout, and those of the same area often a stack.
LAYOUT_AMPLITUDE = 0.042
LAYOUT_LENGTH = 0.043
SAME_AREA_AMPLITUDE = 0.019
# Wide enough that an area typed in whole square feet matches its recorded square metres.
SAME_AREA_LENGTH = 0.003
# Both vary more among a project's larger units and in newer projects.
LAYOUT_PER_RELATIVE_LOG_AREA = 0.63
LAYOUT_PER_LOG_AREA = 0.2
LAYOUT_PER_LOG_AGE = -0.5

FLOOR_SLOPE_AMPLITUDE = 0.011
FLOOR_CURVE_AMPLITUDE = 0.0125
FLOOR_CURVE_AREA_LENGTH = 0.54

PROJECT_DRIFT_AMPLITUDE = 0.04
PROJECT_DRIFT_MONTHS = 150
SIZE_DRIFT_AMPLITUDE = 0.0575
SIZE_DRIFT_MONTHS = 107
SIZE_DRIFT_LENGTH = 0.36

# The developer's prices differ from resale prices, overall and by size.
NEW_SALE_AMPLITUDE = 0.023
NEW_SALE_SIZE_AMPLITUDE = 0.031

# Factors on every amplitude but the level's.
CORE_CENTRAL_FACTOR = 1.15
FREEHOLD_FACTOR = 0.8

# What the records do not show (facing, condition, urgency), and the slopes of its logarithm.
NOISE_AMPLITUDE = 0.019
NOISE_PER_ELAPSED_MONTH = 0.026
NOISE_PER_LOG_AREA = 0.16
NOISE_PER_LOG_AGE = 0.15
NOISE_ON_LOW_FLOORS = 0.23
MAX_LOW_FLOOR = 5


def compute_distances(left: FloatArray, right: FloatArray) -> FloatArray:
    return np.abs(left[:, None] - right)


def compute_layout_factors(
    log_areas: FloatArray, *, traits: Records, mean_log_area: float
) -> FloatArray:
    log_factors = (
        LAYOUT_PER_RELATIVE_LOG_AREA * (log_areas - mean_log_area)
        + LAYOUT_PER_LOG_AREA * log_areas
        + LAYOUT_PER_LOG_AGE * traits["log_age"]
    )
    return np.asarray(np.exp(log_factors))


def compute_covariance(
    left: Records, right: Records, *, traits: Records, mean_log_area: float
) -> FloatArray:
    """Return the prior covariance of each pair of units. `traits` holds their one project."""
    left_areas, right_areas = compute_log_area(left), compute_log_area(right)
    left_floors, right_floors = compute_log_floor(left), compute_log_floor(right)
    area_distances = compute_distances(left_areas, right_areas)
    floor_distances = compute_distances(left_floors, right_floors)
    month_distances = compute_distances(left["month"], right["month"])
    curve_distances = area_distances / AREA_CURVE_LENGTH
    size_similarity = np.exp(-area_distances / SIZE_DRIFT_LENGTH)

    area_terms = AREA_SLOPE_AMPLITUDE**2 * np.outer(
        left_areas - mean_log_area, right_areas - mean_log_area
    ) + AREA_CURVE_AMPLITUDE**2 * (1 + curve_distances) * np.exp(-curve_distances)
    layout_terms = np.outer(
        compute_layout_factors(left_areas, traits=traits, mean_log_area=mean_log_area),
        compute_layout_factors(right_areas, traits=traits, mean_log_area=mean_log_area),
    ) * (
        LAYOUT_AMPLITUDE**2 * np.exp(-area_distances / LAYOUT_LENGTH)
        + SAME_AREA_AMPLITUDE**2 / (1 + (area_distances / SAME_AREA_LENGTH) ** 2)
    )
    floor_terms = FLOOR_SLOPE_AMPLITUDE**2 * np.outer(left_floors, right_floors)
    floor_terms += FLOOR_CURVE_AMPLITUDE**2 * np.exp(
        -floor_distances - area_distances / FLOOR_CURVE_AREA_LENGTH
    )
    drift_terms = PROJECT_DRIFT_AMPLITUDE**2 * np.exp(-month_distances / PROJECT_DRIFT_MONTHS)
    drift_terms += (
        SIZE_DRIFT_AMPLITUDE**2 * size_similarity * np.exp(-month_distances / SIZE_DRIFT_MONTHS)
    )
    new_sale_terms = np.outer(left["is_new"], right["is_new"]) * (
        NEW_SALE_AMPLITUDE**2 + NEW_SALE_SIZE_AMPLITUDE**2 * size_similarity
    )
    factor = (
        CORE_CENTRAL_FACTOR ** traits["is_core_central"] * FREEHOLD_FACTOR ** traits["is_freehold"]
    )
    terms = area_terms + layout_terms + floor_terms + drift_terms + new_sale_terms
    return np.asarray(LEVEL_AMPLITUDE**2 + factor**2 * terms)


def compute_noise_variances(units: Records, *, traits: Records, target_month: int) -> FloatArray:
    log_factors = (
        NOISE_PER_ELAPSED_MONTH * (target_month - units["month"])
        + NOISE_PER_LOG_AREA * compute_log_area(units)
        + NOISE_PER_LOG_AGE * traits["log_age"]
        + NOISE_ON_LOW_FLOORS * (units["floor"] <= MAX_LOW_FLOOR)
    )
    return np.asarray((NOISE_AMPLITUDE * np.exp(log_factors)) ** 2)
