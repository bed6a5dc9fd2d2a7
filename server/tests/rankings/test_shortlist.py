import itertools
from datetime import date

import pytest

from storeyline.projects.models import SQFT_PER_SQM
from tests.factories import (
    create_project,
    create_rentals,
    create_sale,
    create_sales,
    publish_dataset,
)

EARLIER_MONTH = date(2025, 1, 1)


@pytest.mark.parametrize(
    ("rank", "field"),
    [
        ("price", "medianPsf"),
        ("rent", "medianRentPsf"),
        ("volume", "volume"),
        ("yield", "yieldPct"),
        ("capitalGain", "capitalGainPct"),
        ("vsDistrict", "vsDistrictPct"),
        ("totalPrice", "medianPrice"),
        ("adjustedGain", "adjustedGainPct"),
        ("matchedYield", "matchedYieldPct"),
        ("vsNearby", "vsNearbyPct"),
    ],
)
def test_rank_sorts_by_its_measure(session, read_ranking, rank, field):
    for count, first_psf, last_psf, area_sqft, monthly_rent in (
        (3, 2000, 2400, 900, 4000),
        (5, 2050, 2100, 1100, 4500),
        (4, 1500, 1900, 1000, 7000),
    ):
        project = create_project(session)
        create_sales(session, project, psf=first_psf, area_sqft=area_sqft, month=date(2026, 1, 1))
        create_sales(session, project, count=count, psf=last_psf, area_sqft=area_sqft)
        create_rentals(session, project, monthly_rent=monthly_rent)

    rows = read_ranking("/shortlist", rank=rank, order="asc")["items"]

    values = [row["metrics"][field] for row in rows]
    assert values == sorted(set(values))


def test_ties_break_by_volume_then_name_then_id(session, read_ranking):
    for project_id, name, count in (
        ("b", "Zed", 3),
        ("a", "Zed", 3),
        ("c", "Abe", 3),
        ("d", "Zed", 4),
    ):
        create_sales(session, create_project(session, id=project_id, name=name), count=count)

    rows = read_ranking("/shortlist", rank="price")["items"]

    assert [row["project"]["id"] for row in rows] == ["d", "c", "a", "b"]


def test_cap_applies_after_ranking(session, read_ranking):
    for _ in range(101):
        create_project(session)
    create_sales(session, create_project(session, name="Zed"))

    body = read_ranking("/shortlist", rank="price")

    assert (len(body["items"]), body["totalCount"]) == (100, 102)
    assert body["items"][0]["project"]["name"] == "Zed"


def test_hot_sellers_always_use_twelve_months(session, list_names):
    create_sales(session, create_project(session, name="Earlier"), count=9, month=EARLIER_MONTH)
    create_sales(session, create_project(session, name="Slow"), count=1)
    create_sales(session, create_project(session, name="Top"), count=2)

    assert list_names("/shortlist", preset="hotSellers", period=60) == ["Top", "Slow"]


def test_undervalued_is_ten_percent_below_the_district_or_more(session, list_names):
    create_sales(session, create_project(session), count=15, psf=2000)
    for name, psf in (("Nine", 1820), ("Ten", 1800), ("Twenty", 1600)):
        create_sales(session, create_project(session, name=name), psf=psf)
    create_sales(session, create_project(session, name="Thin"), count=2, psf=1000)

    assert list_names("/shortlist", preset="undervalued") == ["Twenty", "Ten"]


@pytest.mark.parametrize(
    ("params", "excluded_overrides"),
    [
        ({"district": [3, 9]}, {"district": 10}),
        ({"segment": "RCR"}, {"segment": None}),
        ({"type": "condo"}, {"type": "apartment"}),
        ({"type": "nonLanded"}, {"type": "ec"}),
        ({"tenure": "leasehold"}, {"tenure_class": "freehold"}),
    ],
)
def test_project_filter_excludes_other_projects(session, list_names, params, excluded_overrides):
    create_project(session, name="Included")
    create_project(session, name="Excluded", **excluded_overrides)

    assert list_names("/shortlist", **params) == ["Included"]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"minPsf": 3000}, ["Expensive"]),
        ({"maxPsf": 2000}, ["Cheap"]),
        ({"minYieldPct": 3}, ["Cheap"]),
        ({"minVolume": 4}, ["Expensive"]),
    ],
)
def test_measure_bounds_are_inclusive(session, list_names, params, expected):
    create_project(session, name="Untraded")
    for name, count, psf in (("Cheap", 3, 2000), ("Expensive", 4, 3000)):
        project = create_project(session, name=name)
        create_sales(session, project, count=count, psf=psf)
        create_rentals(session, project)

    assert list_names("/shortlist", **params) == expected


def test_one_sale_must_meet_both_price_and_size(session, list_names):
    project = create_project(session, name="Separate sales")
    create_sale(session, project, area_sqft=500, price=1_000_000)
    create_sale(session, project, area_sqft=1200, price=2_400_000)
    create_sale(session, create_project(session, name="Same sale"), price=1_500_000)

    assert list_names("/shortlist", maxPrice=1_500_000, minAreaSqft=1000) == ["Same sale"]


@pytest.mark.parametrize("overrides", [{"month": EARLIER_MONTH}, {"unit_count": 2}])
def test_price_filter_needs_a_priced_sale_in_the_period(session, list_names, overrides):
    create_sale(session, create_project(session), price=1_000_000, **overrides)

    assert list_names("/shortlist", maxPrice=1_500_000) == []


def test_price_and_size_filters_agree_with_the_sales_for_any_bounds(session, client):
    sales = [(500, 1_000_000), (1000, 3_000_000), (1500, 2_000_000)]
    project = create_project(session)
    for area_sqft, price in sales:
        create_sale(session, project, area_sqft=area_sqft, price=price)
    publish_dataset(session)
    area_ranges = itertools.combinations([0, 750, 1250, 2000], 2)
    price_ranges = itertools.combinations([0, 1_500_000, 2_500_000, 4_000_000], 2)

    for (min_area, max_area), (min_price, max_price) in itertools.product(
        area_ranges, price_ranges
    ):
        url = (
            f"/shortlist?minAreaSqft={min_area}&maxAreaSqft={max_area}"
            f"&minPrice={min_price}&maxPrice={max_price}"
        )
        is_expected = any(
            min_area <= area <= max_area and min_price <= price <= max_price
            for area, price in sales
        )
        assert client.get(url).json()["totalCount"] == is_expected, url


def test_row_summarizes_the_matching_sales(session, read_ranking):
    project = create_project(session)
    for area_sqft, price in ((700, 1500), (700, 999), (700, 1000), (900, 1800), (900, 1801)):
        create_sale(session, project, area_sqft=area_sqft, price=price * 1000)

    (row,) = read_ranking("/shortlist", minPrice=1_000_000, maxPrice=1_800_000)["items"]

    assert row["matchingSales"] == {"saleCount": 3, "minPrice": 1_000_000, "maxPrice": 1_800_000}


def test_size_converted_from_square_metres_matches_itself(session, list_names):
    create_sale(session, create_project(session, name="Included"), area_sqm=71)
    area_sqft = 71 * SQFT_PER_SQM

    assert list_names("/shortlist", minAreaSqft=area_sqft, maxAreaSqft=area_sqft) == ["Included"]


@pytest.mark.parametrize(
    ("params", "name"),
    [
        ({"preset": "best"}, "preset"),
        ({"district": 29}, "district"),
        ({"minPsf": "NaN"}, "minPsf"),
        ({"maxPrice": "1e300"}, "maxPrice"),
        ({"minVolume": "9" * 30}, "minVolume"),
        ({"minAreaSqft": -1}, "minAreaSqft"),
        ({"minPrice": 2, "maxPrice": 1}, "minPrice"),
        ({"rank": "distance"}, "rank"),
        ({"rank": "discount"}, "rank"),
    ],
)
def test_invalid_parameter_is_named(client, params, name):
    response = client.get("/shortlist", params=params)

    assert response.status_code == 422
    assert name in response.json()["detail"]


@pytest.fixture
def full_page_of_traded_projects(session):
    for _ in range(100):
        create_sales(session, create_project(session))


@pytest.mark.usefixtures("full_page_of_traded_projects")
def test_unfiltered_total_includes_projects_without_sales(session, read_ranking):
    create_project(session)

    assert read_ranking("/shortlist", rank="price")["totalCount"] == 101


@pytest.mark.usefixtures("full_page_of_traded_projects")
@pytest.mark.parametrize("params", [{"rank": "rent"}, {"rank": "volume", "order": "asc"}])
def test_project_without_sales_can_rank_above_a_full_page(session, list_names, params):
    create_rentals(session, create_project(session, name="Rented Only"))

    assert list_names("/shortlist", **params)[0] == "Rented Only"
