"""The constant-quality price index: a regression of log psf with one effect per project."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy import sparse

from storeyline.projects.conditions import NON_LANDED_TYPES
from storeyline.trends.sales import (
    FloatArray,
    IndexArray,
    PricedSales,
    Records,
    compute_log_area,
    compute_log_floor,
)

BASE_INDEX_VALUE = 100

# A quarter has an index with this many priced sales, if the projects that it shares with other
# quarters tie it to the base quarter. The variance is in units of one sale's variance.
MIN_QUARTER_SALE_COUNT = 10
MAX_INDEX_VARIANCE = 0.5

MIN_AGEING_PROJECT_COUNT = 30
MAX_ANNUAL_AGEING_RATE = 0.03

# Makes the system solvable when a column is constant within every group.
RIDGE_PENALTY = 1e-6


@dataclass(frozen=True)
class IndexStatistics:
    """Sufficient statistics of the regression. Those of disjoint sets of projects add up."""

    # Centred cross products of the columns: quarters, then controls, then log psf.
    cross_products: FloatArray
    sale_counts: IndexArray


def compute_cross_products(columns: sparse.csr_array, group_keys: IndexArray) -> FloatArray:
    """Return `columns`' cross products after subtracting each group's mean from its rows."""
    _, groups, group_sizes = np.unique(group_keys, return_inverse=True, return_counts=True)
    membership = sparse.csr_array((group_sizes[groups] ** -0.5, (groups, np.arange(len(groups)))))
    group_sums = membership @ columns
    return np.asarray((columns.T @ columns - group_sums.T @ group_sums).toarray())


def solve_regression(cross_products: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Regress the last column on the others; return the coefficients and their covariance."""
    gram_matrix = cross_products[:-1, :-1] + RIDGE_PENALTY * np.eye(len(cross_products) - 1)
    coefficients = np.linalg.solve(gram_matrix, cross_products[:-1, -1])
    return np.asarray(coefficients), np.asarray(np.linalg.inv(gram_matrix))


def estimate_annual_ageing_rate(priced_sales: PricedSales) -> float:
    """Return the log psf lost per year of lease, among resales of one district and quarter."""
    projects, sales = priced_sales.projects, priced_sales.sales
    is_leasehold_block = (
        np.isin(projects["type"], NON_LANDED_TYPES)
        & (projects["tenure_class"] == "leasehold")
        & np.isfinite(projects["lease_start_year"])
    )
    sales = sales[sales["is_resale"] & is_leasehold_block[sales["project_index"]]]
    project_indexes = sales["project_index"]
    if len(np.unique(project_indexes)) < MIN_AGEING_PROJECT_COUNT:
        return 0.0
    lease_age = sales["month"] / 12 - projects["lease_start_year"][project_indexes]
    columns = [lease_age, compute_log_area(sales), compute_log_floor(sales), sales["log_psf"]]
    district_quarters = sales["month"] // 3 * 100 + projects["district"][project_indexes]
    coefficients, _ = solve_regression(
        compute_cross_products(sparse.csr_array(np.column_stack(columns)), district_quarters)
    )
    return float(np.clip(-coefficients[0], 0, MAX_ANNUAL_AGEING_RATE))


def compute_completed_years(sales: Records) -> FloatArray:
    """Return the years since each project's last new sale or sub sale, which marks completion.

    A project with neither counts from the first month of `sales`; its effect absorbs the rest.
    """
    project_indexes = sales["project_index"]
    completion_months = np.full(project_indexes.max() + 1, sales["month"].min())
    is_uncompleted = ~sales["is_resale"]
    np.maximum.at(
        completion_months, project_indexes[is_uncompleted], sales["month"][is_uncompleted]
    )
    return np.asarray(np.maximum(sales["month"] - completion_months[project_indexes], 0) / 12)


def compute_index_statistics(
    sales: Records, *, quarters: range, is_landed: bool, annual_ageing_rate: float
) -> IndexStatistics:
    """Summarize the sales of projects of one type. `quarters` holds month numbers // 3."""
    quarter_indexes = sales["month"] // 3 - quarters.start
    quarter_columns = sparse.csr_array(
        (np.ones(len(sales)), (np.arange(len(sales)), quarter_indexes)),
        shape=(len(sales), len(quarters)),
    )
    log_area = compute_log_area(sales)
    # Project effects hide the value that buildings lose with age. Land does not age.
    ageing = 0 if is_landed else annual_ageing_rate * compute_completed_years(sales)
    other_columns = np.column_stack(
        [
            sales["is_new"],
            sales["is_resale"],
            log_area * is_landed,
            log_area * (not is_landed),
            compute_log_floor(sales),
            sales["log_psf"] + ageing,
        ]
    )
    columns = sparse.hstack([quarter_columns, sparse.csr_array(other_columns)], format="csr")
    return IndexStatistics(
        cross_products=compute_cross_products(columns, sales["project_index"]),
        sale_counts=np.bincount(quarter_indexes, minlength=len(quarters)),
    )


def compute_index(
    parts: list[IndexStatistics], *, is_complete: NDArray[np.bool_]
) -> tuple[int | None, FloatArray]:
    """Return the base quarter's array index and each quarter's value, NaN where it is unknown."""
    quarter_count = len(is_complete)
    index_values = np.full(quarter_count, np.nan)
    if not parts:
        return None, index_values
    cross_products = np.sum([part.cross_products for part in parts], axis=0)
    has_enough_sales = (
        np.sum([part.sale_counts for part in parts], axis=0) >= MIN_QUARTER_SALE_COUNT
    )
    coefficients, covariance = solve_regression(cross_products)
    variances = np.diag(covariance)[:quarter_count]
    for base in np.flatnonzero(is_complete & has_enough_sales):
        difference_variances = variances + variances[base] - 2 * covariance[base, :quarter_count]
        is_known = has_enough_sales & (difference_variances <= MAX_INDEX_VARIANCE)
        # The base quarter is always known relative to itself.
        if is_known.sum() > 1:
            log_changes = coefficients[:quarter_count][is_known] - coefficients[base]
            index_values[is_known] = BASE_INDEX_VALUE * np.exp(log_changes)
            return int(base), index_values
    return None, index_values
