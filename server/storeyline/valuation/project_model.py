"""A Gaussian process over one project's sales, on top of the market model."""

from dataclasses import dataclass

import numpy as np
from scipy import linalg

from storeyline.trends.sales import SALE_DTYPE, FloatArray, Records, compute_log_area
from storeyline.valuation.covariance import compute_covariance, compute_noise_variances
from storeyline.valuation.market_model import MarketModel

# Bounds the cubic cost of a fit. The newest sales of every area are kept before any others.
MAX_SALE_COUNT = 256
KEPT_SALES_PER_AREA = 2

# Degrees of freedom of the Student's t distribution by which outliers lose weight.
OUTLIER_DEGREES_OF_FREEDOM = 3.3

# A project whose sales scatter more than expected gets a wider range, and the reverse.
SCATTER_PRIOR_SALE_COUNT = 8
MAX_SQUARED_SCORE = 9
SCATTER_EXPONENT = 0.32

# A unit unlike those that have sold tends to sell for less than the process's mean. The estimate
# is lowered by this share of the mean's standard deviation.
UNCERTAINTY_DISCOUNT = 0.1

# A unit is estimated as a new sale while most sales of the latest months are new sales.
RECENT_MONTHS = 3


@dataclass(frozen=True)
class Prediction:
    log_psf: float
    standard_deviation: float
    # One per sale of the model. The prior level has the remainder to 1.
    sale_weights: FloatArray


def select_sales(sales: Records) -> Records:
    """Return at most MAX_SALE_COUNT of `sales`, which are ordered by month, newest first."""
    newest_first = sales[::-1]
    if len(sales) <= MAX_SALE_COUNT:
        return newest_first
    by_area = np.argsort(newest_first["area_sqft"], kind="stable")
    sorted_areas = newest_first["area_sqft"][by_area]
    ranks_in_area = np.empty(len(sales), np.intp)
    ranks_in_area[by_area] = np.arange(len(sales)) - np.searchsorted(sorted_areas, sorted_areas)
    by_priority = np.argsort(ranks_in_area >= KEPT_SALES_PER_AREA, kind="stable")
    return newest_first[np.sort(by_priority[:MAX_SALE_COUNT])]


class ProjectModel:
    """Predicts log psf for any area, floor and month in one project."""

    def __init__(
        self, sales: Records, *, traits: Records, market: MarketModel, prior_level: float
    ) -> None:
        """`sales` is not empty and is ordered by month; `traits` holds the one project."""
        self.sale_count = len(sales)
        self.min_area_sqft = float(sales["area_sqft"].min())
        self.max_area_sqft = float(sales["area_sqft"].max())
        self.sales = select_sales(sales).copy()
        self.sales["project_index"] = 0
        self.traits = traits
        self.market = market
        self.prior_level = prior_level
        self.mean_log_area = float(compute_log_area(self.sales).mean())
        self.typical_floor = float(np.median(self.sales["floor"]))
        is_recent = self.sales["month"] > market.target_month - RECENT_MONTHS
        self.is_launch = bool(2 * self.sales["is_new"][is_recent].sum() > is_recent.sum())

        residuals = self.sales["log_psf"] - self.predict_prior(self.sales)
        covariance = self.compute_covariance(self.sales, self.sales)
        noise = self.compute_noise(self.sales)
        # Each sale's squared z-score when it is predicted from all the others.
        precision = linalg.inv(covariance + np.diag(noise), assume_a="pos")
        squared_scores = (precision @ residuals) ** 2 / np.diag(precision)
        noise *= (OUTLIER_DEGREES_OF_FREEDOM + squared_scores) / (OUTLIER_DEGREES_OF_FREEDOM + 1)
        self.cholesky_factor = linalg.cho_factor(covariance + np.diag(noise))
        self.dual_coefficients = linalg.cho_solve(self.cholesky_factor, residuals)

        score_sum = np.minimum(squared_scores, MAX_SQUARED_SCORE).sum() + SCATTER_PRIOR_SALE_COUNT
        self.scatter = float(score_sum / (len(self.sales) + SCATTER_PRIOR_SALE_COUNT))

    def compute_covariance(self, left: Records, right: Records) -> FloatArray:
        return compute_covariance(left, right, traits=self.traits, mean_log_area=self.mean_log_area)

    def compute_noise(self, units: Records) -> FloatArray:
        return compute_noise_variances(
            units, traits=self.traits, target_month=self.market.target_month
        )

    def predict_prior(self, units: Records) -> FloatArray:
        return self.prior_level + self.market.predict_log_psf(units, self.traits)

    def build_unit(self, *, area_sqft: float, floor: float | None) -> Records:
        """Return a one-record array for a unit that sells in the month being estimated."""
        unit = np.zeros(1, SALE_DTYPE)
        unit["month"] = self.market.target_month
        unit["area_sqft"] = area_sqft
        unit["floor"] = self.typical_floor if floor is None else floor
        unit["is_new"] = self.is_launch
        unit["is_resale"] = not self.is_launch
        return unit

    def predict_log_psf(self, units: Records) -> FloatArray:
        project_effects = self.compute_covariance(units, self.sales) @ self.dual_coefficients
        return np.asarray(self.predict_prior(units) + project_effects)

    def predict_unit(self, unit: Records) -> Prediction:
        sale_covariances = self.compute_covariance(unit, self.sales)[0]
        sale_weights = linalg.cho_solve(self.cholesky_factor, sale_covariances)
        mean_variance = self.compute_covariance(unit, unit)[0, 0] - sale_weights @ sale_covariances
        variance = mean_variance + self.compute_noise(unit)[0]
        return Prediction(
            log_psf=float(
                self.predict_log_psf(unit)[0] - UNCERTAINTY_DISCOUNT * mean_variance**0.5
            ),
            standard_deviation=float(np.sqrt(variance) * self.scatter**SCATTER_EXPONENT),
            sale_weights=sale_weights,
        )
