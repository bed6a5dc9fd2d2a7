"""The valuation work that an import does."""

from collections.abc import Collection
from datetime import date

import numpy as np
from sqlalchemy.orm import Session

from storeyline.metrics.storage import replace_rows
from storeyline.trends.sales import PricedSales, get_month_date, get_month_number
from storeyline.valuation.estimates import Estimate
from storeyline.valuation.models import MarketCoefficients, PriorPriceLevel
from storeyline.valuation.snapshot import fit_snapshot, replay_estimates


def select_valuation_sales(priced_sales: PricedSales) -> PricedSales:
    return priced_sales.select_projects(priced_sales.projects["type"] != "landed")


def rebuild_valuation(
    session: Session, *, valuation_sales: PricedSales, as_of_month: date | None
) -> None:
    """Replace the stored market model and prior price levels."""
    snapshot = None
    if as_of_month is not None:
        month = get_month_number(as_of_month)
        snapshot = fit_snapshot(valuation_sales, last_known_month=month, target_month=month)
    month_rows, level_rows = [], []
    if snapshot is not None:
        market = snapshot.market
        month_rows = [
            {"month": get_month_date(number), "coefficients": values}
            for number, values in enumerate(market.coefficients.tolist(), start=market.first_month)
        ]
        levels = zip(valuation_sales.projects["id"], snapshot.prior_levels.tolist(), strict=True)
        level_rows = [{"project_id": project_id, "log_psf": level} for project_id, level in levels]
    replace_rows(session, MarketCoefficients, month_rows)
    replace_rows(session, PriorPriceLevel, level_rows)


def estimate_past_sales(
    valuation_sales: PricedSales, *, transaction_ids: Collection[int]
) -> dict[int, int]:
    """Estimate each sale's price in its month, from sales of earlier months only.

    The result maps a transaction id to a price, and omits the sales that have no estimate.
    """
    sales = valuation_sales.sales
    targets = sales[np.isin(sales["id"], list(transaction_ids))]
    return {
        int(sale["id"]): result.price
        for sale, result in replay_estimates(valuation_sales, targets=targets, lead_months=1)
        if isinstance(result, Estimate)
    }
