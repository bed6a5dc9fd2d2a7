"""The market model: how psf varies with month, size and floor within a project.

It is a ridge regression of log psf with one effect per project. A feature's coefficient in a month
is a sum of time curves, each scaled by its prior standard deviation. Steps and ramps make a random
walk, and linear trends carry a recent drift on to the month being estimated.
"""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from scipy import linalg, sparse

from storeyline.trends.sales import (
    FloatArray,
    Records,
    compute_log_area,
    compute_log_floor,
)
from storeyline.valuation.features import FeatureGroups, build_feature_groups, stack_features

# The slopes that hold until the sales show otherwise.
PRIOR_LOG_AREA_SLOPE = -0.09
PRIOR_LOG_FLOOR_SLOPE = 0.075

# Standard deviations, in log psf.
SALE_NOISE = 0.07
CONSTANT_PRIOR = 0.05
DISTRICT_MONTHLY_TREND_PRIOR = 0.0004

NEW_SALE_WEIGHT = 0.5
# A sale whose residual is this large gets half the weight in the second pass.
OUTLIER_RESIDUAL = 0.08


@dataclass(frozen=True)
class DriftPrior:
    """Standard deviations of a coefficient's change, per month."""

    ramp_months: int
    walk: float
    trend: float
    trend_walk: float


MARKET_DRIFT = DriftPrior(ramp_months=1, walk=0.004, trend=0.002, trend_walk=0.0002)
FEATURE_DRIFT = DriftPrior(ramp_months=6, walk=0.002, trend=0.0006, trend_walk=0.00005)
TREND_CHANGE_MONTHS = 12


@dataclass(frozen=True)
class MarketModel:
    first_month: int
    # One row per month from `first_month` to the month being estimated; one column per feature.
    coefficients: FloatArray

    @property
    def target_month(self) -> int:
        return self.first_month + len(self.coefficients) - 1

    def predict_log_psf(self, units: Records, project_traits: Records) -> FloatArray:
        """Return each unit's log psf, relative to its project's price level."""
        features = stack_features(build_feature_groups(units, project_traits)).T
        coefficients = self.coefficients[units["month"] - self.first_month]
        return np.asarray(compute_prior_log_psf(units) + (features * coefficients).sum(axis=1))


def compute_prior_log_psf(units: Records) -> FloatArray:
    log_area, log_floor = compute_log_area(units), compute_log_floor(units)
    return PRIOR_LOG_AREA_SLOPE * log_area + PRIOR_LOG_FLOOR_SLOPE * log_floor


def build_drift_curves(month_count: int, prior: DriftPrior) -> FloatArray:
    """Return one row per month and one column per curve."""
    months = np.arange(month_count)[:, None]
    ramp_starts = np.arange(month_count - 1, 0, -prior.ramp_months) - prior.ramp_months
    ramps = np.clip((months - ramp_starts) / prior.ramp_months, 0, 1)
    trend_starts = np.arange(month_count - TREND_CHANGE_MONTHS, 0, -TREND_CHANGE_MONTHS)
    trend_changes = np.maximum(months - trend_starts, 0)
    return np.hstack(
        [
            ramps * prior.walk * prior.ramp_months**0.5,
            months * prior.trend,
            trend_changes * prior.trend_walk * TREND_CHANGE_MONTHS**0.5,
        ]
    )


def list_feature_curves(month_count: int, groups: FeatureGroups) -> list[FloatArray]:
    """Return each feature's time curves. Every curve has one parameter in the regression."""
    curves_by_group = [
        build_drift_curves(month_count, MARKET_DRIFT),
        build_drift_curves(month_count, FEATURE_DRIFT),
        np.arange(month_count)[:, None] * DISTRICT_MONTHLY_TREND_PRIOR,
        np.full((month_count, 1), CONSTANT_PRIOR),
    ]
    return [curves for group, curves in zip(groups, curves_by_group, strict=True) for _ in group]


class MarketRegression:
    """Sums features by month before it applies the curves, so no design matrix is built."""

    def __init__(self, sales: Records, project_traits: Records, *, target_month: int) -> None:
        """`sales` is ordered by month, then by project."""
        self.first_month = int(sales["month"][0])
        self.project_count = len(project_traits)
        self.project_indexes = sales["project_index"].astype(np.intp)
        self.targets = sales["log_psf"] - compute_prior_log_psf(sales)
        self.month_indexes = sales["month"] - self.first_month
        month_count = target_month - self.first_month + 1
        month_bounds = np.searchsorted(self.month_indexes, np.arange(month_count + 1))
        self.month_slices = [slice(start, stop) for start, stop in pairwise(month_bounds)]
        groups = build_feature_groups(sales, project_traits)
        self.features = stack_features(groups)
        self.feature_curves = list_feature_curves(month_count, groups)

    def sum_by_project(self, values: FloatArray) -> FloatArray:
        return np.bincount(self.project_indexes, values, self.project_count).astype(np.float64)

    def subtract_project_means(self, values: FloatArray, weights: FloatArray) -> FloatArray:
        weighted_sums = self.sum_by_project(values * weights)[self.project_indexes]
        return values - weighted_sums / self.sum_by_project(weights)[self.project_indexes]

    def sum_design_by_project(self, weights: FloatArray) -> FloatArray:
        """Return the weighted sum of the design matrix's rows for each project."""
        # One entry per sale; a product adds up the entries of the same project and month.
        by_project_and_month = sparse.coo_array(
            (weights, (self.project_indexes, self.month_indexes)),
            (self.project_count, len(self.month_slices)),
        )
        sums = []
        for feature, curves in zip(self.features, self.feature_curves, strict=True):
            by_project_and_month.data = feature * weights
            sums.append(by_project_and_month @ curves)
        return np.hstack(sums)

    def fit_coefficients(self, weights: FloatArray) -> FloatArray:
        """Solve the weighted normal equations with the project effects eliminated."""
        centred_targets = self.subtract_project_means(self.targets, weights)
        monthly_products, monthly_moments = [], []
        for rows in self.month_slices:
            root_weights = np.sqrt(weights[rows])
            scaled_features = self.features[:, rows] * root_weights
            monthly_products.append(scaled_features @ scaled_features.T)
            monthly_moments.append(scaled_features @ (centred_targets[rows] * root_weights))

        all_curves = np.hstack(self.feature_curves)
        curve_counts = [curves.shape[1] for curves in self.feature_curves]
        moments = (np.repeat(monthly_moments, curve_counts, axis=1) * all_curves).sum(axis=0)
        products_by_feature = np.stack(monthly_products, axis=1)
        gram_matrix = np.vstack(
            [
                curves.T @ (np.repeat(products, curve_counts, axis=1) * all_curves)
                for curves, products in zip(self.feature_curves, products_by_feature, strict=True)
            ]
        )
        project_weights = self.sum_by_project(weights)
        has_sales = project_weights > 0
        project_sums = self.sum_design_by_project(weights)[has_sales]
        project_sums /= np.sqrt(project_weights[has_sales, None])
        gram_matrix += SALE_NOISE**2 * np.eye(len(moments)) - project_sums.T @ project_sums
        parameters = linalg.cho_solve(linalg.cho_factor(gram_matrix), moments)
        feature_starts = np.cumsum(curve_counts) - curve_counts
        return np.asarray(np.add.reduceat(all_curves * parameters, feature_starts, axis=1))

    def compute_residuals(self, coefficients: FloatArray) -> FloatArray:
        """Return log psf less the model's prediction. A residual includes its project's level."""
        predictions = [
            month_coefficients @ self.features[:, rows]
            for rows, month_coefficients in zip(self.month_slices, coefficients, strict=True)
        ]
        return np.asarray(self.targets - np.concatenate(predictions))


def fit_market_model(
    sales: Records, project_traits: Records, *, target_month: int
) -> tuple[MarketModel, FloatArray]:
    """Fit to `sales`, which are ordered by project; return the model and each sale's residual."""
    by_month = np.argsort(sales["month"], kind="stable")
    sales = sales[by_month]
    regression = MarketRegression(sales, project_traits, target_month=target_month)
    weights = np.where(sales["is_new"], NEW_SALE_WEIGHT, 1.0)
    residuals = regression.compute_residuals(regression.fit_coefficients(weights))
    deviations = regression.subtract_project_means(residuals, weights)
    coefficients = regression.fit_coefficients(weights / (1 + (deviations / OUTLIER_RESIDUAL) ** 2))
    residuals[by_month] = regression.compute_residuals(coefficients)
    return MarketModel(regression.first_month, coefficients), residuals
