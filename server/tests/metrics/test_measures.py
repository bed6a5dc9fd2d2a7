from datetime import date

import pytest

from tests.factories import (
    create_project,
    create_rentals,
    create_sale,
    create_sales,
    publish_dataset,
)


@pytest.fixture
def project(session):
    return create_project(session)


def test_median_psf_averages_the_two_middle_sales(session, project, read_metrics):
    for psf in (1000, 2000, 2100, 9000):
        create_sale(session, project, psf=psf)

    assert read_metrics(project)["medianPsf"] == 2050


def test_median_psf_uses_the_nett_price(session, project, read_metrics):
    create_sales(session, project, psf=2000, nett_price=1_900_000)

    assert read_metrics(project)["medianPsf"] == 1900


def test_two_sales_give_a_volume_but_no_median(session, project, read_metrics):
    create_sales(session, project, count=2)

    metrics = read_metrics(project)

    assert (metrics["volume"], metrics["medianPsf"], metrics["medianPrice"]) == (2, None, None)


@pytest.mark.parametrize(
    "overrides", [{"unit_count": 40}, {"area_basis": "land"}, {"area_basis": None}]
)
def test_unpriced_sales_count_in_volume_only(session, project, read_metrics, overrides):
    create_sales(session, project, psf=2000)
    create_sales(session, project, count=4, psf=500, **overrides)

    metrics = read_metrics(project)

    assert (metrics["volume"], metrics["pricedSaleCount"], metrics["medianPsf"]) == (7, 3, 2000)


@pytest.mark.parametrize(
    ("period", "start_year", "start_month"),
    [(12, 2025, "2025-10"), (24, 2024, "2024-10"), (60, 2021, "2021-10")],
)
def test_period_ends_with_the_data_month(
    session, project, read_metrics, period, start_year, start_month
):
    create_sale(session, project, month=date(start_year, 9, 1))
    create_sale(session, project, month=date(start_year, 10, 1))

    metrics = read_metrics(project, period)

    assert (metrics["startMonth"], metrics["endMonth"]) == (start_month, "2026-09")
    assert metrics["volume"] == 1


def test_rent_psf_divides_by_the_band_midpoint(session, project, read_metrics):
    create_rentals(session, project, monthly_rent=4500, area_from_sqft=700, area_to_sqft=800)

    assert read_metrics(project)["medianRentPsf"] == 6


@pytest.mark.parametrize(
    "overrides",
    [
        {"area_from_sqft": None},
        {"area_to_sqft": None},
        {"month": date(2025, 9, 1)},
        {"month": date(2026, 10, 1)},
    ],
)
def test_rent_psf_excludes_open_bands_and_other_months(session, project, read_metrics, overrides):
    create_rentals(session, project, count=2)
    create_rentals(session, project, **overrides)

    metrics = read_metrics(project)

    assert (metrics["rentalCount"], metrics["medianRentPsf"]) == (2, None)


def test_longer_period_includes_the_leases_of_shorter_ones(session, project, read_metrics):
    for month in (date(2022, 1, 1), date(2025, 1, 1), date(2026, 1, 1)):
        create_rentals(session, project, month=month)

    counts = [read_metrics(project, period)["rentalCount"] for period in (12, 24, 60)]

    assert counts == [3, 6, 9]


def test_yield_uses_unrounded_inputs(session, project, read_metrics):
    create_sales(session, project, psf=500)
    create_rentals(session, project, monthly_rent=2004)

    assert read_metrics(project)["yieldPct"] == 4.81


def test_land_basis_has_no_yield(session, read_metrics):
    project = create_project(session, type="landed", area_basis="land")
    create_sales(session, project)
    create_rentals(session, project)

    metrics = read_metrics(project)

    assert (metrics["yieldPct"], metrics["matchedYieldPct"]) == (None, None)


def test_capital_gain_compares_the_first_and_last_six_months(session, project, read_metrics):
    create_sales(session, project, psf=2000, month=date(2025, 3, 1))
    create_sales(session, project, count=5, psf=9000, month=date(2025, 4, 1))
    create_sales(session, project, count=5, psf=9000, month=date(2026, 3, 1))
    create_sales(session, project, psf=2200, month=date(2026, 4, 1))

    assert read_metrics(project, 24)["capitalGainPct"] == 10


def test_capital_gain_reports_the_window_that_is_too_thin(session, project, read_metrics):
    create_sales(session, project, count=2, month=date(2025, 10, 1))
    create_sales(session, project, count=5)

    metrics = read_metrics(project)

    assert metrics["capitalGainPct"] is None
    assert (metrics["firstWindowSaleCount"], metrics["lastWindowSaleCount"]) == (2, 5)


def test_district_median_pools_sales_including_the_project(session, project, read_metrics):
    create_sales(session, project, psf=1500)
    create_sales(session, create_project(session), psf=2500)

    metrics = read_metrics(project)

    assert (metrics["districtMedianPsf"], metrics["vsDistrictPct"]) == (2000, -25)


@pytest.mark.parametrize("overrides", [{"district": 4}, {"type": "ec"}, {"area_basis": "land"}])
def test_district_median_excludes_other_kinds(session, project, read_metrics, overrides):
    create_sales(session, project, psf=1500)
    create_sales(session, create_project(session, **overrides), count=9, psf=2500)

    assert read_metrics(project)["vsDistrictPct"] == 0


def test_data_with_no_sales_has_no_period(session, client, project):
    create_rentals(session, project)
    publish_dataset(session)

    metrics = client.get(f"/projects/{project.id}/metrics").json()

    assert (metrics["volume"], metrics["startMonth"], metrics["medianRentPsf"]) == (0, None, None)


def test_rebuild_replaces_earlier_measures(session, project, read_metrics):
    create_sales(session, project, psf=2000)
    read_metrics(project)
    create_sales(session, project, count=4, psf=2400)

    assert read_metrics(project)["medianPsf"] == 2400
