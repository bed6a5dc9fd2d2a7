"""Price estimates from the stored sales."""

from collections.abc import Sequence
from datetime import date

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.metrics.periods import format_month
from storeyline.metrics.statistics import convert_ratio_to_pct
from storeyline.projects.models import Project, Transaction
from storeyline.projects.responses import build_transaction_response
from storeyline.trends.sales import (
    get_month_number,
    load_priced_sales,
)
from storeyline.valuation.estimates import Comparable, Estimate, estimate_unit, list_comparables
from storeyline.valuation.market_model import MarketModel
from storeyline.valuation.models import MarketCoefficients, PriorPriceLevel
from storeyline.valuation.project_model import ProjectModel
from storeyline.valuation.schemas import ComparableSaleResponse, EstimateResponse
from storeyline.valuation.snapshot import MarketSnapshot


def load_project_model(session: Session, *, project: Project) -> ProjectModel | None:
    """Fit the project's model on the stored market model; None when it has no usable sale."""
    prior_level = session.get(PriorPriceLevel, project.id)
    if prior_level is None:
        return None
    rows = session.execute(
        select(MarketCoefficients.month, MarketCoefficients.coefficients).order_by(
            MarketCoefficients.month
        )
    ).all()
    first_month, last_month = rows[0].month, rows[-1].month
    snapshot = MarketSnapshot(
        known_sales=load_priced_sales(
            session, Project.id == project.id, Transaction.month.between(first_month, last_month)
        ),
        market=MarketModel(
            get_month_number(first_month), np.array([row.coefficients for row in rows])
        ),
        prior_levels=np.array([prior_level.log_psf]),
    )
    return snapshot.fit_project(0)


def build_comparable_responses(
    session: Session, comparables: list[Comparable], *, project: Project, area_sqft: float
) -> list[ComparableSaleResponse]:
    transaction_ids = [comparable.transaction_id for comparable in comparables]
    sales = session.scalars(select(Transaction).where(Transaction.id.in_(transaction_ids)))
    sales_by_id = {sale.id: sale for sale in sales}
    responses = []
    for comparable in comparables:
        sale = sales_by_id[comparable.transaction_id]
        factor = comparable.date_factor * comparable.size_factor * comparable.floor_factor
        responses.append(
            ComparableSaleResponse(
                sale=build_transaction_response(sale, project=project),
                weight_pct=round(comparable.weight * 100, 1),
                date_adjustment_pct=convert_ratio_to_pct(comparable.date_factor),
                size_adjustment_pct=convert_ratio_to_pct(comparable.size_factor),
                floor_adjustment_pct=convert_ratio_to_pct(comparable.floor_factor),
                adjusted_psf=round(sale.psf * factor, 2),
                adjusted_price=round(sale.psf * factor * area_sqft),
            )
        )
    return responses


def get_estimate(
    session: Session,
    *,
    project: Project,
    area_sqft: float,
    floor: int | None,
    as_of_month: date | None,
) -> EstimateResponse:
    model = load_project_model(session, project=project)
    result = estimate_unit(model, area_sqft=area_sqft, floor=floor)
    if project.type == "landed":
        result = "landed"
    estimate = result if isinstance(result, Estimate) else None
    comparables = list_comparables(model, estimate) if model and estimate else []
    return EstimateResponse(
        project_id=project.id,
        area_sqft=area_sqft,
        floor=floor,
        month=format_month(as_of_month) if as_of_month else None,
        sale_count=model.sale_count if model else 0,
        min_area_sqft=round(model.min_area_sqft, 2) if model else None,
        max_area_sqft=round(model.max_area_sqft, 2) if model else None,
        unavailable_reason=None if isinstance(result, Estimate) else result,
        estimated_price=estimate.price if estimate else None,
        estimated_psf=round(estimate.price / area_sqft, 2) if estimate else None,
        low_price=estimate.low_price if estimate else None,
        high_price=estimate.high_price if estimate else None,
        typical_error_pct=round(estimate.typical_error_pct, 1) if estimate else None,
        comparables=build_comparable_responses(
            session, comparables, project=project, area_sqft=area_sqft
        ),
    )


def estimate_prices(
    session: Session, *, project: Project, areas_sqft: Sequence[float]
) -> list[int | None]:
    """Estimate the current price of each area on the project's typical floor."""
    model = load_project_model(session, project=project) if areas_sqft else None
    results = {area: estimate_unit(model, area_sqft=area, floor=None) for area in set(areas_sqft)}
    prices = {
        area: result.price for area, result in results.items() if isinstance(result, Estimate)
    }
    return [prices.get(area) for area in areas_sqft]
