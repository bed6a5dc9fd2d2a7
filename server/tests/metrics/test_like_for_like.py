from datetime import date

import pytest

from storeyline.metrics.like_for_like import RENT_AREA_SLOPE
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


def test_matched_yield_scales_the_rent_of_a_near_size(session, project, read_metrics):
    create_sales(session, project, psf=1500, area_sqft=1150)
    create_rentals(session, project, monthly_rent=5000, area_from_sqft=900, area_to_sqft=1100)

    expected = 5000 * 1.15**RENT_AREA_SLOPE * 12 / (1500 * 1150) * 100
    assert read_metrics(project)["matchedYieldPct"] == round(expected, 2)


def test_matched_yield_prefers_the_leases_of_the_sold_size(session, project, read_metrics):
    create_sales(session, project, psf=1500, area_sqft=1000)
    create_rentals(session, project, monthly_rent=5000)
    create_rentals(session, project, monthly_rent=9000, area_from_sqft=1100, area_to_sqft=1200)

    assert read_metrics(project)["matchedYieldPct"] == 4


@pytest.mark.parametrize(("month", "expected"), [(date(2024, 10, 1), 4), (date(2024, 9, 1), None)])
def test_matched_yield_falls_back_to_the_previous_twelve_months_of_sales(
    session, project, read_metrics, month, expected
):
    create_sales(session, project, psf=900, area_sqft=2000)
    create_sales(session, project, psf=1500, area_sqft=1000, month=month)
    create_rentals(session, project, monthly_rent=5000)

    assert read_metrics(project)["matchedYieldPct"] == expected


def test_matched_yield_needs_three_sales_in_the_period(session, project, read_metrics):
    create_sales(session, project, count=2)
    create_sales(session, project, month=date(2025, 9, 1))
    create_rentals(session, project)

    assert read_metrics(project)["matchedYieldPct"] is None
