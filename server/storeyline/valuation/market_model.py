"""The market model: how psf varies with month, size and floor within a project.

It is a ridge regression of log psf with one effect per project. A feature's coefficient in a month
is a sum of time curves, each scaled by its prior standard deviation. Steps and ramps make a random
walk, and linear trends carry a recent drift on to the month being estimated.
"""

from dataclasses import dataclass

import numpy as np
from scipy import linalg

from storeyline.trends.sales import (
    FloatArray,
    IndexArray,
    Records,
    compute_log_area,
    compute_log_floor,
)
from storeyline.valuation.features import FeatureGroups, build_feature_groups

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
        features = np.hstack(build_feature_groups(units, project_traits))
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


def build_time_curves(month_count: int, groups: FeatureGroups) -> tuple[FloatArray, IndexArray]:
    """Return every parameter's time curve as a column, and the feature that it multiplies."""
    curves_by_group = [
        build_drift_curves(month_count, MARKET_DRIFT),
        build_drift_curves(month_count, FEATURE_DRIFT),
        np.arange(month_count)[:, None] * DISTRICT_MONTHLY_TREND_PRIOR,
        np.full((month_count, 1), CONSTANT_PRIOR),
    ]
    curves_by_feature = [
        curves
        for group, curves in zip(groups, curves_by_group, strict=True)
        for _ in range(group.shape[1])
    ]
    curve_counts = [curves.shape[1] for curves in curves_by_feature]
    return np.hstack(curves_by_feature), np.repeat(np.arange(len(curve_counts)), curve_counts)


class MarketRegression:
    """Holds the features month by month, so that the full design matrix is never built."""

    def __init__(self, sales: Records, project_traits: Records, *, target_month: int) -> None:
        self.first_month = int(sales["month"].min())
        self.project_count = len(project_traits)
        self.project_indexes = sales["project_index"].astype(np.intp)
        self.targets = sales["log_psf"] - compute_prior_log_psf(sales)
        month_indexes = sales["month"] - self.first_month
        month_count = target_month - self.first_month + 1
        self.rows_by_month = [
            np.flatnonzero(month_indexes == index) for index in range(month_count)
        ]
        self.features_by_month = [
            np.hstack(build_feature_groups(sales[rows], project_traits))
            for rows in self.rows_by_month
        ]
        self.curves, self.curve_features = build_time_curves(
            month_count, build_feature_groups(sales[:0], project_traits)
        )

    def sum_by_project(self, values: FloatArray) -> FloatArray:
        return np.bincount(self.project_indexes, values, self.project_count).astype(np.float64)

    def subtract_project_means(self, values: FloatArray, weights: FloatArray) -> FloatArray:
        weighted_sums = self.sum_by_project(values * weights)[self.project_indexes]
        return values - weighted_sums / self.sum_by_project(weights)[self.project_indexes]

    def fit_coefficients(self, weights: FloatArray) -> FloatArray:
        """Solve the weighted normal equations with the project effects eliminated."""
        parameter_count = len(self.curve_features)
        gram_matrix = np.zeros((parameter_count, parameter_count))
        moments = np.zeros(parameter_count)
        project_sums = np.zeros((self.project_count, parameter_count))
        centred_targets = self.subtract_project_means(self.targets, weights)
        selection = self.curve_features
        for rows, features, curve_values in zip(
            self.rows_by_month, self.features_by_month, self.curves, strict=True
        ):
            weighted = features * weights[rows, None]
            feature_products = (features.T @ weighted)[selection][:, selection]
            gram_matrix += feature_products * np.outer(curve_values, curve_values)
            moments += (centred_targets[rows] @ weighted)[selection] * curve_values
            # A month's rows are ordered by project.
            projects, starts = np.unique(self.project_indexes[rows], return_index=True)
            project_sums[projects] += np.add.reduceat(weighted, starts)[:, selection] * curve_values

        project_weights = self.sum_by_project(weights)
        has_sales = project_weights > 0
        scaled_sums = project_sums[has_sales] / np.sqrt(project_weights[has_sales, None])
        gram_matrix += SALE_NOISE**2 * np.eye(parameter_count) - scaled_sums.T @ scaled_sums
        parameters = linalg.cho_solve(linalg.cho_factor(gram_matrix), moments)
        feature_starts = np.unique(selection, return_index=True)[1]
        return np.asarray(np.add.reduceat(self.curves * parameters, feature_starts, axis=1))

    def compute_residuals(self, coefficients: FloatArray) -> FloatArray:
        """Return log psf less the model's prediction. A residual includes its project's level."""
        residuals = np.array(self.targets, np.float64)
        for rows, features, month_coefficients in zip(
            self.rows_by_month, self.features_by_month, coefficients, strict=True
        ):
            residuals[rows] -= features @ month_coefficients
        return residuals


def fit_market_model(
    sales: Records, project_traits: Records, *, target_month: int
) -> tuple[MarketModel, FloatArray]:
    """Fit to `sales`, which are ordered by project; return the model and each sale's residual."""
    regression = MarketRegression(sales, project_traits, target_month=target_month)
    weights = np.where(sales["is_new"], NEW_SALE_WEIGHT, 1.0)
    residuals = regression.compute_residuals(regression.fit_coefficients(weights))
    deviations = regression.subtract_project_means(residuals, weights)
    coefficients = regression.fit_coefficients(weights / (1 + (deviations / OUTLIER_RESIDUAL) ** 2))
    model = MarketModel(regression.first_month, coefficients)
    return model, regression.compute_residuals(coefficients)
