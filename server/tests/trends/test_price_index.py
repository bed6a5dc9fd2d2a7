from datetime import date

import pytest

from storeyline.dataset.models import OfficialIndexValue
from storeyline.metrics.periods import add_months
from storeyline.trends.price_index import estimate_annual_ageing_rate
from storeyline.trends.sales import load_priced_sales
from tests.factories import add_records, create_project, create_sale, create_sales, publish_dataset

FIRST_MONTH = date(2025, 1, 1)
COMPLETE_MONTHS = {"first_complete_month": FIRST_MONTH, "last_complete_month": date(2026, 12, 1)}


def create_quarters(session, project, psf_by_quarter, *, first_quarter=0, count=10, **overrides):
    for quarter, psf in enumerate(psf_by_quarter, start=first_quarter):
        month = add_months(FIRST_MONTH, 3 * quarter)
        create_sales(session, project, count=count, psf=psf, month=month, **overrides)


def create_official_values(session, series, values):
    add_records(
        session,
        [
            OfficialIndexValue(series=series, quarter=f"2025Q{number}", value=value)
            for number, value in enumerate(values, start=1)
        ],
    )


def get_trend_values(client, field="indexValue", **params):
    return [point[field] for point in client.get("/trends", params=params).json()["items"]]


def test_index_follows_prices_from_100(session, client):
    create_quarters(session, create_project(session), [2000, 2100, 1900])
    publish_dataset(session, **COMPLETE_MONTHS)

    assert get_trend_values(client) == [100, 105, 95]


def test_index_ignores_a_change_in_the_mix_of_projects(session, client):
    create_quarters(session, create_project(session), [1000, 1000])
    create_quarters(session, create_project(session), [3000], count=40, first_quarter=1)
    publish_dataset(session, **COMPLETE_MONTHS)

    assert get_trend_values(client) == [100, 100]


@pytest.mark.parametrize(
    "dearer_units", [{"area_sqft": 500}, {"floor_from": 31, "floor_to": 35}, {"sale_type": "new"}]
)
def test_index_ignores_a_change_in_the_mix_of_units(session, client, dearer_units):
    project = create_project(session)
    create_quarters(session, project, [2000, 2000])
    create_quarters(session, project, [2400], count=2, **dearer_units)
    create_quarters(session, project, [2400], count=30, first_quarter=1, **dearer_units)
    publish_dataset(session, **COMPLETE_MONTHS)

    assert get_trend_values(client) == [100, 100]


def test_index_ignores_bulk_sales(session, client):
    project = create_project(session)
    create_quarters(session, project, [2000, 2000])
    create_quarters(session, project, [5000], first_quarter=1, unit_count=40)
    publish_dataset(session, **COMPLETE_MONTHS)

    assert get_trend_values(client) == [100, 100]


def test_each_slice_has_its_own_index(session, client):
    create_quarters(session, create_project(session, segment="CCR"), [3000, 2700])
    create_quarters(session, create_project(session, segment="OCR"), [1500, 1800])
    publish_dataset(session, **COMPLETE_MONTHS)

    assert get_trend_values(client, segment="CCR") == [100, 90]
    assert get_trend_values(client, segment="OCR") == [100, 120]


def test_quarter_with_too_few_sales_has_no_index(session, client):
    project = create_project(session)
    create_quarters(session, project, [2000, 2100])
    create_quarters(session, project, [2200], count=9, first_quarter=2)
    publish_dataset(session, **COMPLETE_MONTHS)

    assert get_trend_values(client) == [100, 105, None]


def test_quarter_that_shares_no_project_with_the_others_has_no_index(session, client):
    create_quarters(session, create_project(session), [3000])
    create_quarters(session, create_project(session), [2000, 2100], first_quarter=1)
    publish_dataset(session, **COMPLETE_MONTHS)

    assert get_trend_values(client) == [None, 100, 105]


def test_base_is_the_first_complete_quarter(session, client):
    create_quarters(session, create_project(session), [1800, 2000, 2100])
    publish_dataset(session, **COMPLETE_MONTHS | {"first_complete_month": date(2025, 2, 1)})

    assert client.get("/trends").json()["baseQuarter"] == "2025Q2"
    assert get_trend_values(client) == [90, 100, 105]


def test_year_change_ends_at_the_latest_complete_quarter(session, client):
    create_quarters(session, create_project(session), [2000, 2000, 2000, 2000, 2200, 3000])
    publish_dataset(session, last_complete_month=date(2026, 5, 1))

    trend = client.get("/trends").json()

    assert (trend["latestQuarter"], trend["yearChangePct"]) == ("2026Q1", 10)


def test_official_index_is_rebased_and_leaves_ours_unchanged(session, client):
    create_quarters(session, create_project(session), [2000, 2100, 2200])
    create_official_values(session, "RCR", [150, 180])
    publish_dataset(session, **COMPLETE_MONTHS)
    params = {"segment": "RCR", "type": "nonLanded"}

    assert get_trend_values(client, "officialIndexValue", **params) == [100, 120, None]
    assert get_trend_values(client, **params) == [100, 105, 110]


@pytest.mark.parametrize(
    "params", [{"segment": "RCR"}, {"type": "condo"}, {"type": "nonLanded", "tenure": "leasehold"}]
)
def test_slice_that_ura_does_not_publish_has_no_official_index(session, client, params):
    create_quarters(session, create_project(session), [2000, 2100])
    for series in ("RCR", "nonLanded", "all"):
        create_official_values(session, series, [150, 180])
    publish_dataset(session, **COMPLETE_MONTHS)

    assert get_trend_values(client, "officialIndexValue", **params) == [None, None]


def create_ageing_projects(session, *, count):
    """Create leasehold projects whose psf falls by about 2% per year of lease."""
    for age in range(count):
        project = create_project(session, lease_start_year=2020 - age)
        create_sale(session, project, psf=2000 * 0.98**age, month=FIRST_MONTH)


def test_ageing_rate_is_estimated_across_leasehold_projects(session):
    create_ageing_projects(session, count=30)

    assert estimate_annual_ageing_rate(load_priced_sales(session)) == pytest.approx(0.0202, 0.01)


def test_ageing_rate_is_zero_with_few_projects(session):
    create_ageing_projects(session, count=29)

    assert estimate_annual_ageing_rate(load_priced_sales(session)) == 0


@pytest.mark.parametrize(
    ("property_type", "sale_type", "expected_change_pct"),
    [("apartment", "resale", 2.04), ("apartment", "new", 0), ("landed", "resale", 0)],
)
def test_ageing_is_added_back_for_completed_non_landed_homes(
    session, client, property_type, sale_type, expected_change_pct
):
    create_ageing_projects(session, count=30)
    project = create_project(session, type=property_type, tenure_class="freehold")
    create_quarters(session, project, [2000] * 5, sale_type=sale_type)
    publish_dataset(session, **COMPLETE_MONTHS)

    trend = client.get("/trends", params={"type": property_type}).json()

    assert trend["yearChangePct"] == expected_change_pct
