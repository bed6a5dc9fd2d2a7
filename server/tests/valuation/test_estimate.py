from datetime import date

import pytest
from threadpoolctl import threadpool_info

from storeyline.metrics.periods import add_months
from storeyline.valuation.project_model import MAX_SALE_COUNT
from storeyline.valuation.service import estimate_prices
from tests.factories import AS_OF_MONTH, create_project, create_sale, create_sales, publish_dataset
from tests.valuation.synthetic_market import compute_true_psf


def get_estimate(client, project, *, area_sqft=1000, floor=8):
    response = client.get(
        f"/projects/{project.id}/estimate", params={"areaSqft": area_sqft, "floor": floor}
    )
    assert response.status_code == 200
    return response.json()


def compute_range_ratio(estimate):
    return estimate["highPrice"] / estimate["lowPrice"]


def assert_unavailable(estimate, reason):
    figures = [estimate[name] for name in ("estimatedPrice", "lowPrice", "highPrice")]
    assert (estimate["unavailableReason"], figures) == (reason, [None, None, None])
    assert estimate["comparables"] == []


@pytest.mark.parametrize(("area_sqft", "floor"), [(600, 3), (1300, 23), (1050, 12)])
def test_estimate_recovers_the_true_price(client, market_projects, area_sqft, floor):
    estimate = get_estimate(client, market_projects[0], area_sqft=area_sqft, floor=floor)

    true_price = area_sqft * compute_true_psf(area_sqft=area_sqft, floor=floor)
    assert estimate["estimatedPrice"] == pytest.approx(true_price, rel=0.02)
    assert estimate["lowPrice"] < true_price < estimate["highPrice"]


def test_old_sales_move_with_the_market(session, client, market_projects):
    project = create_project(session)
    create_sales(session, project, psf=2000, month=add_months(AS_OF_MONTH, -20))
    publish_dataset(session)

    assert get_estimate(client, project)["estimatedPsf"] == pytest.approx(2000 * 1.005**20, 0.02)


def test_outlier_has_little_effect(session, client):
    project = create_project(session)
    create_sales(session, project, count=6, psf=2000)
    create_sale(session, project, psf=1000)
    publish_dataset(session)

    assert get_estimate(client, project)["estimatedPsf"] == pytest.approx(2000, rel=0.02)


def test_bulk_sale_is_not_evidence(session, client):
    project = create_project(session)
    create_sales(session, project, psf=2000)
    create_sales(session, project, psf=4000, unit_count=30)
    publish_dataset(session)

    assert get_estimate(client, project)["estimatedPsf"] == pytest.approx(2000, rel=0.005)


def test_range_is_wider_for_a_size_that_has_not_sold(client, market_projects):
    sold_size = get_estimate(client, market_projects[0], area_sqft=1300)
    unsold_size = get_estimate(client, market_projects[0], area_sqft=1700)

    assert compute_range_ratio(unsold_size) > compute_range_ratio(sold_size) + 0.05


def test_area_in_whole_square_feet_matches_the_recorded_area(session, client):
    project = create_project(session)
    create_sales(session, project, area_sqft=462.85)
    publish_dataset(session)

    recorded = get_estimate(client, project, area_sqft=462.85)
    typed = get_estimate(client, project, area_sqft=463)

    assert compute_range_ratio(typed) == pytest.approx(compute_range_ratio(recorded), abs=0.01)


def test_comparables_are_sales_of_the_same_size_heaviest_first(client, market_projects):
    comparables = get_estimate(client, market_projects[0], area_sqft=900)["comparables"]

    weights = [comparable["weightPct"] for comparable in comparables]
    assert weights == sorted(weights, reverse=True)
    assert [comparable["sale"]["areaSqft"] for comparable in comparables[:3]] == [900] * 3


def test_adjustments_move_a_comparable_to_the_unit(session, client, market_projects):
    project = create_project(session)
    sold_psf = compute_true_psf(area_sqft=900, floor=8, months_ago=12)
    create_sale(session, project, psf=sold_psf, area_sqft=900, month=add_months(AS_OF_MONTH, -12))
    publish_dataset(session)

    (comparable,) = get_estimate(client, project, area_sqft=1300, floor=19)["comparables"]

    assert comparable["dateAdjustmentPct"] == pytest.approx(6.2, abs=1.5)
    assert comparable["sizeAdjustmentPct"] == pytest.approx(-7.1, abs=1.5)
    assert comparable["floorAdjustmentPct"] == pytest.approx(8.7, abs=1.5)


def test_adjusted_price_is_the_sale_times_its_adjustments(client, market_projects):
    comparable = get_estimate(client, market_projects[0], area_sqft=1100)["comparables"][0]

    expected_price = comparable["sale"]["psf"] * 1100
    for name in ("dateAdjustmentPct", "sizeAdjustmentPct", "floorAdjustmentPct"):
        expected_price *= 1 + comparable[name] / 100
    assert comparable["adjustedPrice"] == pytest.approx(expected_price, rel=0.0002)


def test_large_project_keeps_the_only_sale_of_a_size(session, client):
    project = create_project(session)
    penthouse = create_sale(session, project, area_sqft=2500, month=add_months(AS_OF_MONTH, -6))
    create_sales(session, project, count=MAX_SALE_COUNT + 10)
    publish_dataset(session)

    comparables = get_estimate(client, project, area_sqft=2500)["comparables"]

    assert comparables[0]["sale"]["id"] == str(penthouse.id)


def test_omitted_floor_is_the_typical_floor(session, client):
    project = create_project(session)
    create_sales(session, project, floor_from=21, floor_to=25)
    publish_dataset(session)

    estimate = client.get(f"/projects/{project.id}/estimate?areaSqft=1000").json()

    assert estimate["estimatedPrice"] == get_estimate(client, project, floor=23)["estimatedPrice"]


def test_project_with_only_required_fields_has_an_estimate(session, client):
    unknown = dict.fromkeys(["segment", "tenure_class", "lease_start_year", "lat", "lng"])
    project = create_project(session, **unknown)
    create_sales(session, project, psf=2000, floor_from=None, floor_to=None)
    publish_dataset(session)

    assert get_estimate(client, project, floor=3)["estimatedPsf"] == pytest.approx(2000, rel=0.005)


def test_landed_home_has_no_estimate(session, client):
    project = create_project(session, type="landed")
    create_sales(session, project, count=10)
    publish_dataset(session)

    assert_unavailable(get_estimate(client, project), "landed")


def test_project_with_no_sales_has_no_estimate(session, client):
    project = create_project(session)
    publish_dataset(session)

    assert_unavailable(get_estimate(client, project), "tooFewSales")


def test_sales_over_six_years_old_give_no_estimate(session, client):
    project = create_project(session)
    create_sales(session, project, month=date(2020, 9, 1))
    create_sales(session, create_project(session))
    publish_dataset(session)

    assert_unavailable(get_estimate(client, project), "tooFewSales")


@pytest.mark.parametrize(
    ("area_sqft", "expected_reason"), [(4000, "tooFewSales"), (8000, "sizeOutOfRange")]
)
def test_very_uncertain_estimate_is_withheld(session, client, area_sqft, expected_reason):
    project = create_project(session)
    create_sales(session, project, area_sqft=500)
    create_sale(session, project, area_sqft=6000)
    publish_dataset(session)

    assert_unavailable(get_estimate(client, project, area_sqft=area_sqft), expected_reason)


@pytest.mark.parametrize("area_sqft", [290, 2400])
def test_size_far_outside_the_sold_sizes_has_no_estimate(client, market_projects, area_sqft):
    estimate = get_estimate(client, market_projects[0], area_sqft=area_sqft)

    assert_unavailable(estimate, "sizeOutOfRange")
    assert (estimate["minAreaSqft"], estimate["maxAreaSqft"]) == (600, 1300)


def test_listing_prices_match_the_endpoint(session, client, market_projects):
    project = market_projects[0]
    expected = client.get(f"/projects/{project.id}/estimate?areaSqft=900").json()["estimatedPrice"]

    prices = estimate_prices(session, project=project, areas_sqft=[900, 9000, 900])

    assert prices == [expected, None, expected]


def test_unknown_project_is_not_found(client):
    assert client.get("/projects/unknown/estimate?areaSqft=1000").status_code == 404


@pytest.mark.parametrize(
    ("query", "parameter"),
    [
        ("", "areaSqft"),
        ("areaSqft=0", "areaSqft"),
        ("areaSqft=nan", "areaSqft"),
        ("areaSqft=1e30", "areaSqft"),
        ("areaSqft=900&floor=101", "floor"),
        ("areaSqft=900&floor=2.5", "floor"),
    ],
)
def test_invalid_parameter_is_named(client, query, parameter):
    response = client.get(f"/projects/any/estimate?{query}")

    assert response.status_code == 422
    assert parameter in response.json()["detail"]


def test_blas_uses_one_thread_while_the_api_runs(client):
    with client:
        assert {library["num_threads"] for library in threadpool_info()} == {1}
