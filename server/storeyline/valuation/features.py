"""The inputs of the market model: what describes a project and a unit."""

from collections.abc import Sequence
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray

from storeyline.trends.sales import Records, compute_log_area, compute_log_floor

DISTRICT_COUNT = 28

# Price is a piecewise linear function of log area between these sizes.
AREA_KNOTS_SQFT = (450, 700, 1000, 1400, 2200, 4000)

CONSTRUCTION_YEARS = 4
DEFAULT_AGE_YEARS = 15
MAX_AGE_YEARS = 45

TRAIT_DTYPE = np.dtype(
    [
        ("is_core_central", "?"),
        ("is_rest_of_central", "?"),
        ("is_ec", "?"),
        ("is_apartment", "?"),
        ("is_freehold", "?"),
        ("is_age_unknown", "?"),
        ("log_age", "f8"),
        ("district", "i4"),
    ]
)


class FeatureGroups(NamedTuple):
    """One array per feature, grouped by how their coefficients vary over time."""

    market: Sequence[NDArray[Any]]
    drifting: Sequence[NDArray[Any]]
    district: Sequence[NDArray[Any]]
    constant: Sequence[NDArray[Any]]


def compute_project_traits(projects: Records, *, month: int) -> Records:
    """Return one TRAIT_DTYPE record per project, with its age in `month`."""
    completion_years = np.where(
        np.isnan(projects["completion_year"]),
        projects["lease_start_year"] + CONSTRUCTION_YEARS,
        projects["completion_year"],
    )
    ages = np.nan_to_num(month // 12 - completion_years, nan=DEFAULT_AGE_YEARS)
    traits = np.empty(len(projects), TRAIT_DTYPE)
    traits["is_core_central"] = projects["segment"] == "CCR"
    traits["is_rest_of_central"] = projects["segment"] == "RCR"
    traits["is_ec"] = projects["type"] == "ec"
    traits["is_apartment"] = projects["type"] == "apartment"
    traits["is_freehold"] = projects["tenure_class"] == "freehold"
    traits["is_age_unknown"] = np.isnan(completion_years)
    # 0 at 15 years.
    traits["log_age"] = np.log((np.clip(ages, 0, MAX_AGE_YEARS) + 5) / 20)
    traits["district"] = projects["district"]
    return traits


def list_district_flags(traits: Records) -> list[NDArray[np.bool_]]:
    return list(np.arange(1, DISTRICT_COUNT + 1)[:, None] == traits["district"])


def build_feature_groups(units: Records, project_traits: Records) -> FeatureGroups:
    """`units` are sales, or units to estimate in the same layout."""
    traits = project_traits[units["project_index"]]
    log_area, log_floor = compute_log_area(units), compute_log_floor(units)
    is_new, log_age = units["is_new"], traits["log_age"]
    log_knots = np.log(np.array(AREA_KNOTS_SQFT) / 1000)
    size_bands = [
        np.interp(log_area, log_knots, log_knots == log_knot)
        for log_knot in log_knots
        if log_knot != 0
    ]
    drifting = [
        *size_bands,
        log_area,
        log_age,
        is_new,
        traits["is_core_central"],
        traits["is_rest_of_central"],
        traits["is_ec"],
        traits["is_freehold"],
    ]
    constant = [
        *size_bands,
        log_area,
        log_area * log_age,
        log_area * is_new,
        log_area * traits["is_core_central"],
        log_area * traits["is_freehold"],
        log_floor,
        log_floor**2,
        log_floor * log_age,
        log_floor * is_new,
        is_new,
        units["is_resale"],
    ]
    return FeatureGroups(
        market=[np.ones(len(units))],
        drifting=drifting,
        district=list_district_flags(traits),
        constant=constant,
    )


def stack_features(groups: FeatureGroups) -> NDArray[np.float32]:
    """Return one row per feature and one column per unit, in single precision to save memory."""
    return np.array([feature for group in groups for feature in group], np.float32)
