"""Computes every project's measures for every period and stores them."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from datetime import date

from sqlalchemy.orm import Session

from storeyline.gazetteer.distance import build_position
from storeyline.metrics.deals import build_deal_rows, select_deals
from storeyline.metrics.models import (
    DealCandidate,
    MetricsDocument,
    ProjectMetrics,
    QuarterlyPrice,
    SizePrices,
)
from storeyline.metrics.peers import compute_district_medians, compute_nearby_medians
from storeyline.metrics.periods import Period, format_period_bounds, format_quarter
from storeyline.metrics.records import Sale, load_rent_summaries, stream_sales
from storeyline.metrics.schemas import Deal, ProjectMetricsResponse
from storeyline.metrics.statistics import (
    EMPTY_MEDIAN,
    MIN_RECORD_COUNT,
    Median,
    compute_change_pct,
    compute_median,
)
from storeyline.metrics.storage import replace_rows
from storeyline.metrics.summaries import PeriodSummary, summarize_project
from storeyline.projects.models import Project
from storeyline.projects.responses import build_project_response
from storeyline.trends.sales import PricedSales

TableRow = dict[str, object]


def compute_yield_pct(summary: PeriodSummary) -> float | None:
    """Rent is per sq ft of floor, so a price per sq ft of land gives no yield."""
    rent_psf, psf = summary.rent_psf.value, summary.psf.value
    if rent_psf is None or psf is None or summary.project.area_basis == "land":
        return None
    return round(rent_psf * 12 / psf * 100, 2)


def build_metrics(
    summary: PeriodSummary, *, as_of_month: date | None, district_psf: Median, nearby_psf: Median
) -> ProjectMetricsResponse:
    start_month, end_month = format_period_bounds(as_of_month, summary.period)
    resale_psf = compute_median(summary.resale_psfs)
    return ProjectMetricsResponse(
        project_id=summary.project.id,
        period_months=summary.period,
        start_month=start_month,
        end_month=end_month,
        volume=summary.volume,
        priced_sale_count=summary.psf.record_count,
        median_psf=summary.psf.round_value(2),
        median_price=summary.price.round_to_integer(),
        median_area_sqft=summary.area_sqft.round_value(2),
        rental_count=summary.rent_psf.record_count,
        median_rent_psf=summary.rent_psf.round_value(4),
        yield_pct=compute_yield_pct(summary),
        first_window_sale_count=summary.first_window_psf.record_count,
        last_window_sale_count=summary.last_window_psf.record_count,
        capital_gain_pct=compute_change_pct(
            summary.last_window_psf.value, base=summary.first_window_psf.value
        ),
        district_sale_count=district_psf.record_count,
        district_median_psf=district_psf.round_value(2),
        vs_district_pct=compute_change_pct(summary.psf.value, base=district_psf.value),
        adjusted_gain_pct=summary.adjusted_gain_pct,
        has_unit_mix_changed=summary.has_unit_mix_changed,
        matched_sale_count=summary.matched_yield_pct.record_count,
        matched_yield_pct=summary.matched_yield_pct.round_value(2),
        resale_count=resale_psf.record_count,
        nearby_sale_count=nearby_psf.record_count,
        nearby_median_psf=nearby_psf.round_value(2),
        vs_nearby_pct=compute_change_pct(resale_psf.value, base=nearby_psf.value),
    )


def build_quarterly_rows(project_id: str, sales: Sequence[Sale]) -> Iterator[TableRow]:
    psfs_by_quarter = defaultdict(list)
    for sale in sales:
        if sale.is_priced:
            psfs_by_quarter[format_quarter(sale.month)].append(sale.psf)
    for quarter, psfs in psfs_by_quarter.items():
        yield {
            "project_id": project_id,
            "quarter": quarter,
            "median_psf": compute_median(psfs).round_value(2),
            "sale_count": len(psfs),
        }


def build_size_rows(summaries: Sequence[PeriodSummary]) -> Iterator[TableRow]:
    for summary in summaries:
        project_id = summary.project.id
        for area_sqft, prices in summary.prices_by_area.items():
            yield {
                "period_months": summary.period.value,
                "project_id": project_id,
                "area_sqft": area_sqft,
                "prices": "{" + ",".join(map(str, sorted(prices))) + "}",
            }


def get_storage_order(summary: PeriodSummary) -> tuple[int, float]:
    """Store rows so that both a volume filter and a radius read adjacent pages."""
    return min(summary.volume, MIN_RECORD_COUNT), summary.project.lat or 0


def build_metrics_rows(
    summaries: Sequence[PeriodSummary],
    *,
    as_of_month: date | None,
    deals: Mapping[tuple[str, Period], Sequence[Deal]],
    project_documents: Mapping[str, str],
) -> Iterator[TableRow]:
    """Yield the columns of ProjectMetrics and MetricsDocument for one period's `summaries`."""
    district_medians = compute_district_medians(summaries)
    nearby_medians = compute_nearby_medians(summaries)
    ranked_summaries = sorted(
        summaries, key=lambda item: (-item.volume, item.project.name.casefold(), item.project.id)
    )
    for volume_rank, summary in sorted(
        enumerate(ranked_summaries), key=lambda item: get_storage_order(item[1])
    ):
        project = summary.project
        deal = next(iter(deals.get((project.id, summary.period), ())), None)
        metrics = build_metrics(
            summary,
            as_of_month=as_of_month,
            district_psf=district_medians[project.id],
            nearby_psf=nearby_medians.get(project.id, EMPTY_MEDIAN),
        )
        yield {
            **vars(metrics),
            **build_position(project.lat, project.lng),
            "volume_rank": volume_rank,
            "district": project.district,
            "segment": project.segment,
            "type": project.type,
            "area_basis": project.area_basis,
            "tenure_class": project.tenure_class,
            "deal_discount_pct": deal and deal.discount_pct,
            "deal_vs_estimate_pct": deal and deal.vs_estimate_pct,
            "is_deal_confirmed": deal and deal.is_confirmed,
            "min_price": min(map(min, summary.prices_by_area.values()), default=None),
            "max_price": max(map(max, summary.prices_by_area.values()), default=None),
            "min_area_sqft": min(summary.prices_by_area, default=None),
            "max_area_sqft": max(summary.prices_by_area, default=None),
            "project_json": project_documents[project.id],
            "metrics_json": metrics.model_dump_json(by_alias=True),
            "deal_json": deal and deal.model_dump_json(by_alias=True),
        }


def summarize_projects(
    session: Session, *, projects: Sequence[Project], as_of_month: date | None
) -> tuple[list[PeriodSummary], list[TableRow]]:
    """Return the summaries, ordered by period, and the rows of QuarterlyPrice."""
    if as_of_month is None:
        return [PeriodSummary(project, period) for period in Period for project in projects], []
    rent_summaries = load_rent_summaries(session, as_of_month=as_of_month)
    summaries: list[PeriodSummary] = []
    quarterly_rows: list[TableRow] = []
    pending_projects = {project.id: project for project in projects}
    for project_id, sales in stream_sales(session):
        project = pending_projects.pop(project_id)
        summaries += summarize_project(
            project, as_of_month=as_of_month, sales=sales, rent_summaries=rent_summaries
        )
        quarterly_rows += build_quarterly_rows(project_id, sales)
    for project in pending_projects.values():
        summaries += summarize_project(
            project, as_of_month=as_of_month, sales=[], rent_summaries=rent_summaries
        )
    return sorted(summaries, key=lambda summary: summary.period), quarterly_rows


def rebuild_metrics(
    session: Session,
    *,
    projects: Sequence[Project],
    valuation_sales: PricedSales,
    as_of_month: date | None,
) -> None:
    summaries, quarterly_rows = summarize_projects(
        session, projects=projects, as_of_month=as_of_month
    )
    deals = select_deals(session, summaries=summaries, valuation_sales=valuation_sales)
    project_documents = {
        project.id: build_project_response(project, as_of_month=as_of_month).model_dump_json(
            by_alias=True
        )
        for project in projects
    }
    metrics_rows = [
        row
        for period in Period
        for row in build_metrics_rows(
            [summary for summary in summaries if summary.period == period],
            as_of_month=as_of_month,
            deals=deals,
            project_documents=project_documents,
        )
    ]
    replace_rows(session, ProjectMetrics, metrics_rows)
    replace_rows(session, MetricsDocument, metrics_rows)
    replace_rows(session, SizePrices, build_size_rows(summaries))
    replace_rows(session, DealCandidate, build_deal_rows(deals))
    replace_rows(session, QuarterlyPrice, quarterly_rows)
