"""Finds and orders the sales that can represent a project in Cheap deals."""

from collections.abc import Iterator, Mapping, Sequence

from sqlalchemy import ARRAY, BigInteger, any_, literal, select
from sqlalchemy.orm import Session

from storeyline.metrics.periods import Period
from storeyline.metrics.schemas import Deal
from storeyline.metrics.statistics import compute_change_pct
from storeyline.metrics.summaries import RATIO_TOLERANCE, PeriodSummary
from storeyline.projects.models import SQFT_PER_SQM, Transaction
from storeyline.projects.responses import build_transaction_response
from storeyline.trends.sales import PricedSales
from storeyline.valuation.rebuild import estimate_past_sales

LARGE_UNIT_RATIO = 1.3
MAX_CONFIRMED_VS_ESTIMATE_PCT = -10


def build_deal(sale: Transaction, summary: PeriodSummary, estimated_price: int | None) -> Deal:
    median_psf, median_area_sqft = summary.psf.value, summary.area_sqft.value
    assert median_psf is not None, "a deal candidate is selected against a median psf"
    assert median_area_sqft is not None, "the median area has the same records as the median psf"
    transaction = build_transaction_response(sale, project=summary.project)
    area_ratio = sale.area_sqm * SQFT_PER_SQM / median_area_sqft
    vs_estimate_pct = compute_change_pct(sale.nett_price or sale.price, base=estimated_price)
    return Deal(
        transaction_id=transaction.id,
        date=transaction.date,
        date_precision=transaction.date_precision,
        price=transaction.price,
        area_sqft=transaction.area_sqft,
        psf=transaction.psf,
        floor_from=transaction.floor_from,
        floor_to=transaction.floor_to,
        discount_pct=round((1 - sale.psf / median_psf) * 100, 2),
        is_large_unit=area_ratio >= LARGE_UNIT_RATIO - RATIO_TOLERANCE,
        estimated_price=estimated_price,
        vs_estimate_pct=vs_estimate_pct,
        is_confirmed=vs_estimate_pct is not None
        and vs_estimate_pct <= MAX_CONFIRMED_VS_ESTIMATE_PCT,
    )


def select_deals(
    session: Session, *, summaries: Sequence[PeriodSummary], valuation_sales: PricedSales
) -> dict[tuple[str, Period], list[Deal]]:
    """Order each project's deals: confirmed before unconfirmed, then by descending discount."""
    sale_ids = sorted({sale.id for summary in summaries for sale in summary.deal_candidates})
    if not sale_ids:
        return {}
    estimated_prices = estimate_past_sales(valuation_sales, transaction_ids=sale_ids)
    query = select(Transaction).where(Transaction.id == any_(literal(sale_ids, ARRAY(BigInteger))))
    sales_by_id = {sale.id: sale for sale in session.scalars(query)}
    return {
        (summary.project.id, summary.period): sorted(
            (
                build_deal(sales_by_id[sale.id], summary, estimated_prices.get(sale.id))
                for sale in summary.deal_candidates
            ),
            key=lambda deal: (deal.is_confirmed, deal.discount_pct, deal.date, deal.transaction_id),
            reverse=True,
        )
        for summary in summaries
        if summary.deal_candidates
    }


def build_deal_rows(
    deals: Mapping[tuple[str, Period], Sequence[Deal]],
) -> Iterator[dict[str, object]]:
    """Yield the columns of DealCandidate."""
    for (project_id, period), project_deals in deals.items():
        for preference_rank, deal in enumerate(project_deals):
            yield {
                **vars(deal),
                "period_months": period.value,
                "project_id": project_id,
                "preference_rank": preference_rank,
                "deal_json": deal.model_dump_json(by_alias=True),
            }
