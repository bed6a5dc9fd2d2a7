"""Turns a project model's prediction into a price, a range and its evidence."""

import math
from dataclasses import dataclass
from typing import Literal

import numpy as np

from storeyline.trends.sales import Records
from storeyline.valuation.project_model import Prediction, ProjectModel

UnavailableReason = Literal["landed", "tooFewSales", "sizeOutOfRange"]

# Quantiles of absolute error over predicted standard deviation, on the resales of 2025.
MEDIAN_ERROR_SCORE = 0.75
RANGE_SCORE = 1.57

# No estimate is given for an area this many times beyond the sold ones, or this uncertain.
MAX_AREA_RATIO = 1.75
MAX_STANDARD_DEVIATION = 0.19

MAX_COMPARABLE_COUNT = 8
MIN_COMPARABLE_WEIGHT = 0.005


@dataclass(frozen=True)
class Estimate:
    unit: Records
    prediction: Prediction

    def compute_price(self, score: float = 0) -> float:
        """Return the price that is `score` standard deviations above the estimate."""
        log_psf = self.prediction.log_psf + score * self.prediction.standard_deviation
        return math.exp(log_psf) * float(self.unit["area_sqft"][0])

    @property
    def price(self) -> int:
        return round(self.compute_price())

    @property
    def low_price(self) -> int:
        return round(self.compute_price(-RANGE_SCORE))

    @property
    def high_price(self) -> int:
        return round(self.compute_price(RANGE_SCORE))

    @property
    def typical_error_pct(self) -> float:
        return 100 * MEDIAN_ERROR_SCORE * self.prediction.standard_deviation


@dataclass(frozen=True)
class Comparable:
    """A sale, and the factors that move its psf to the estimated unit's month, size and floor."""

    transaction_id: int
    weight: float
    date_factor: float
    size_factor: float
    floor_factor: float


def estimate_unit(
    model: ProjectModel | None, *, area_sqft: float, floor: float | None
) -> Estimate | UnavailableReason:
    """`model` is None for a project with no usable sale; `floor` is None for a typical floor."""
    if model is None:
        return "tooFewSales"
    if (
        not model.min_area_sqft / MAX_AREA_RATIO
        <= area_sqft
        <= model.max_area_sqft * MAX_AREA_RATIO
    ):
        return "sizeOutOfRange"
    unit = model.build_unit(area_sqft=area_sqft, floor=floor)
    prediction = model.predict_unit(unit)
    if prediction.standard_deviation > MAX_STANDARD_DEVIATION:
        is_among_sold_sizes = model.min_area_sqft <= area_sqft <= model.max_area_sqft
        return "tooFewSales" if is_among_sold_sizes else "sizeOutOfRange"
    return Estimate(unit, prediction)


def list_comparables(model: ProjectModel, estimate: Estimate) -> list[Comparable]:
    """Return the sales with the most weight in `estimate`, heaviest first."""
    weights = np.maximum(estimate.prediction.sale_weights, 0)
    weights /= weights.sum()
    heaviest = np.argsort(-weights, kind="stable")[:MAX_COMPARABLE_COUNT]
    heaviest = heaviest[weights[heaviest] >= MIN_COMPARABLE_WEIGHT]

    # Change each sale into the estimated unit one step at a time, and price every step.
    units = model.sales[heaviest]
    log_psf_by_step = [model.predict_log_psf(units)]
    for fields in (["month", "is_new", "is_resale"], ["area_sqft"], ["floor"]):
        units[fields] = estimate.unit[fields]
        log_psf_by_step.append(model.predict_log_psf(units))
    factors = np.exp(np.diff(log_psf_by_step, axis=0)).T
    return [
        Comparable(int(model.sales["id"][index]), float(weights[index]), *sale_factors.tolist())
        for index, sale_factors in zip(heaviest, factors, strict=True)
    ]
