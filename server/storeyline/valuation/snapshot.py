"""The valuation models as of one month, fitted to the sales known by then."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import numpy as np

from storeyline.trends.sales import FloatArray, PricedSales, Records
from storeyline.valuation.estimates import Estimate, UnavailableReason, estimate_unit
from storeyline.valuation.features import compute_project_traits
from storeyline.valuation.market_model import MarketModel, fit_market_model
from storeyline.valuation.price_levels import compute_prior_levels
from storeyline.valuation.project_model import ProjectModel

# Older sales are not used.
HISTORY_MONTHS = 72
# NumPy releases the GIL, so market fits run in parallel. Each holds its own feature matrix.
FIT_THREAD_COUNT = 2

SaleEstimate = tuple[np.void, Estimate | UnavailableReason]


@dataclass(frozen=True)
class MarketSnapshot:
    known_sales: PricedSales
    market: MarketModel
    # One per project of `known_sales`.
    prior_levels: FloatArray

    def fit_project(self, project_index: int) -> ProjectModel | None:
        sales = self.known_sales.get_project_sales(project_index)
        if len(sales) == 0:
            return None
        project = self.known_sales.projects[[project_index]]
        return ProjectModel(
            sales,
            traits=compute_project_traits(project, month=self.market.target_month),
            market=self.market,
            prior_level=float(self.prior_levels[project_index]),
        )


def fit_snapshot(
    priced_sales: PricedSales, *, last_known_month: int, target_month: int
) -> MarketSnapshot | None:
    """Fit to the sales up to `last_known_month`; return None when there are none."""
    months = priced_sales.sales["month"]
    sales = priced_sales.sales[
        (months > target_month - HISTORY_MONTHS) & (months <= last_known_month)
    ]
    if len(sales) == 0:
        return None
    known_sales = PricedSales(priced_sales.projects, sales)
    traits = compute_project_traits(priced_sales.projects, month=target_month)
    market, residuals = fit_market_model(sales, traits, target_month=target_month)
    prior_levels = compute_prior_levels(known_sales, traits=traits, residuals=residuals)
    return MarketSnapshot(known_sales, market, prior_levels)


def replay_estimates(
    priced_sales: PricedSales, *, targets: Records, lead_months: int
) -> Iterator[SaleEstimate]:
    """Estimate each sale of `targets` from the sales at least `lead_months` months older."""

    def estimate_month(month: int) -> list[SaleEstimate]:
        snapshot = fit_snapshot(
            priced_sales, last_known_month=month - lead_months, target_month=month
        )
        month_targets = targets[targets["month"] == month]
        estimates = []
        for project_index in np.unique(month_targets["project_index"]).tolist():
            model = snapshot.fit_project(project_index) if snapshot else None
            estimates += [
                (sale, estimate_unit(model, area_sqft=sale["area_sqft"], floor=sale["floor"]))
                for sale in month_targets[month_targets["project_index"] == project_index]
            ]
        return estimates

    with ThreadPoolExecutor(FIT_THREAD_COUNT) as executor:
        for estimates in executor.map(estimate_month, np.unique(targets["month"]).tolist()):
            yield from estimates
