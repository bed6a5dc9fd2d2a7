from datetime import date

import pytest

from tests.factories import create_project, create_rentals, create_sales

FIRST_MONTH = date(2025, 10, 1)
LAST_MONTH = date(2026, 9, 1)


@pytest.fixture
def project(session):
    return create_project(session)


def test_adjusted_gain_equals_plain_gain_for_identical_units(session, project, read_metrics):
    create_sales(session, project, psf=2000, month=FIRST_MONTH)
    create_sales(session, project, psf=2100, month=LAST_MONTH)

    assert read_metrics(project)["adjustedGainPct"] == 5


def test_adjusted_gain_sees_a_rise_that_larger_units_hide(session, project, read_metrics):
    create_sales(session, project, count=12, psf=2400, area_sqft=500, month=FIRST_MONTH)
    create_sales(session, project, count=6, psf=2000, area_sqft=1500, month=FIRST_MONTH)
    create_sales(session, project, count=6, psf=2520, area_sqft=500, month=LAST_MONTH)
    create_sales(session, project, count=12, psf=2100, area_sqft=1500, month=LAST_MONTH)

    metrics = read_metrics(project)

    assert metrics["capitalGainPct"] == -12.5
    assert metrics["adjustedGainPct"] == pytest.approx(5, abs=0.5)


def test_adjusted_gain_discounts_a_move_to_higher_floors(session, project, read_metrics):
    for month, low_count, high_count in ((FIRST_MONTH, 12, 6), (LAST_MONTH, 6, 12)):
        create_sales(
            session, project, count=low_count, psf=2000, floor_from=1, floor_to=5, month=month
        )
        create_sales(
            session, project, count=high_count, psf=2300, floor_from=31, floor_to=35, month=month
        )

    metrics = read_metrics(project)

    assert metrics["capitalGainPct"] == 15
    assert metrics["adjustedGainPct"] == pytest.approx(0, abs=0.5)


@pytest.mark.parametrize("floors", [(None, None), (-5, -1)])
def test_adjusted_gain_accepts_unknown_and_basement_floors(session, project, read_metrics, floors):
    for month, psf in ((FIRST_MONTH, 2000), (LAST_MONTH, 2100)):
        create_sales(
            session, project, psf=psf, month=month, floor_from=floors[0], floor_to=floors[1]
        )

    assert read_metrics(project)["adjustedGainPct"] == 5


@pytest.mark.parametrize(("last_area", "expected"), [(1150, False), (1160, True), (840, True)])
def test_unit_mix_changes_above_fifteen_percent(
    session, project, read_metrics, last_area, expected
):
    create_sales(session, project, area_sqft=1000, month=FIRST_MONTH)
    create_sales(session, project, area_sqft=last_area, month=LAST_MONTH)

    assert read_metrics(project)["hasUnitMixChanged"] is expected


def test_matched_yield_ignores_rents_of_sizes_that_did_not_sell(session, project, read_metrics):
    create_sales(session, project, psf=1500, area_sqft=1000)
    create_rentals(session, project, monthly_rent=5000)
    create_rentals(
        session, project, count=9, monthly_rent=4000, area_from_sqft=400, area_to_sqft=500
    )

    metrics = read_metrics(project)

    assert (metrics["yieldPct"], metrics["matchedYieldPct"]) == (7.11, 4)


def test_matched_yield_needs_three_leases_of_a_sold_size(session, project, read_metrics):
    create_sales(session, project, area_sqft=1000)
    create_rentals(session, project, count=2)
    create_rentals(session, project, area_from_sqft=400, area_to_sqft=500)

    assert read_metrics(project)["matchedYieldPct"] is None


def test_vs_nearby_compares_with_other_projects_resales(session, project, read_metrics):
    create_sales(session, project, count=9, psf=1800)
    neighbour = create_project(session, type="apartment", lat=1.31, lease_start_year=2012)
    create_sales(session, neighbour, psf=2000)
    create_sales(session, neighbour, count=9, psf=3000, sale_type="new")

    metrics = read_metrics(project)

    assert (metrics["vsNearbyPct"], metrics["nearbySaleCount"]) == (-10, 3)


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": 1.32},
        {"lat": None, "lng": None},
        {"lease_start_year": 2011},
        {"lease_start_year": None},
        {"tenure_class": "freehold", "completion_year": 2017},
        {"type": "ec"},
    ],
)
def test_vs_nearby_excludes_unlike_projects(session, project, read_metrics, overrides):
    create_sales(session, project)
    create_sales(session, create_project(session, **overrides))

    assert read_metrics(project)["vsNearbyPct"] is None


def test_vs_nearby_dates_freehold_projects_by_completion(session, read_metrics):
    freehold = {"tenure_class": "freehold", "lease_years": None, "lease_start_year": None}
    project = create_project(session, completion_year=2000, **freehold)
    create_sales(session, project, psf=2200)
    create_sales(session, create_project(session, completion_year=2003, **freehold), psf=2000)
    create_sales(session, create_project(session, completion_year=2020, **freehold), psf=3000)

    assert read_metrics(project)["vsNearbyPct"] == 10
