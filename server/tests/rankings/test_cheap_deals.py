from datetime import date

import pytest

from storeyline.rankings.schemas import ShortlistResponse
from tests.factories import create_project, create_sale, create_sales


def create_traded_project(session, **overrides):
    """Create a project whose median is $2,000 psf for 1,000 sq ft."""
    project = create_project(session, **overrides)
    create_sales(session, project, count=20, psf=2000, month=date(2026, 1, 1))
    return project


@pytest.fixture
def list_deals(read_ranking):
    def list_row_deals(**params):
        rows = read_ranking("/shortlist", preset="cheapDeals", **params)["items"]
        return [row["deal"] for row in rows]

    return list_row_deals


@pytest.mark.parametrize(
    ("overrides", "deal_count"),
    [
        ({"psf": 1700}, 1),
        ({"psf": 1701}, 0),
        ({"psf": 1500, "month": date(2026, 4, 1)}, 1),
        ({"psf": 1500, "month": date(2026, 3, 1)}, 0),
        ({"psf": 1500, "unit_count": 2}, 0),
    ],
)
def test_deal_is_a_recent_priced_sale_fifteen_percent_below_the_median(
    session, list_deals, overrides, deal_count
):
    create_sale(session, create_traded_project(session), **overrides)

    assert len(list_deals()) == deal_count


def test_row_shows_the_greatest_discount(session, list_deals):
    project = create_traded_project(session)
    for psf in (1600, 1400, 1500):
        create_sale(session, project, psf=psf)

    (deal,) = list_deals()

    assert (deal["price"], deal["discountPct"]) == (1_400_000, 30)


@pytest.mark.parametrize(("area_sqft", "expected"), [(1290, False), (1300, True)])
def test_large_unit_is_tagged(session, list_deals, area_sqft, expected):
    create_sale(session, create_traded_project(session), psf=1600, area_sqft=area_sqft)

    assert list_deals()[0]["isLargeUnit"] is expected


def test_usual_price_for_its_size_is_not_confirmed(session, list_deals):
    project = create_traded_project(session)
    create_sales(session, project, count=8, psf=1500, area_sqft=2000, month=date(2026, 1, 1))
    create_sale(session, project, psf=1500, area_sqft=2000)

    (deal,) = list_deals()

    assert deal["vsEstimatePct"] == pytest.approx(0, abs=5)
    assert deal["isConfirmed"] is False


def test_confirmed_deal_ranks_above_a_greater_unconfirmed_discount(session, list_deals):
    create_sale(session, create_traded_project(session, type="landed", area_basis="land"), psf=1000)
    create_sale(session, create_traded_project(session), psf=1600)

    deals = list_deals()

    assert [(deal["isConfirmed"], deal["discountPct"]) for deal in deals] == [
        (True, 20),
        (False, 50),
    ]


@pytest.mark.parametrize(
    ("params", "expected_prices"),
    [
        ({"maxPrice": 2_000_000}, [1_600_000]),
        ({"maxAreaSqft": 1000}, [1_600_000]),
        ({"minPrice": 1_900_000}, [3_000_000]),
        ({"minPrice": 1_900_000, "maxPrice": 2_000_000}, []),
        ({"minPrice": 1_900_000, "maxAreaSqft": 1000}, []),
    ],
)
def test_deal_itself_meets_the_price_and_size_filters(session, list_deals, params, expected_prices):
    project = create_traded_project(session)
    create_sale(session, project, psf=1000, area_sqft=3000)
    create_sale(session, project, psf=1600)
    create_sale(session, project, psf=1700)

    assert [deal["price"] for deal in list_deals(**params)] == expected_prices


@pytest.mark.parametrize("rank", ["discount", "vsEstimate"])
def test_filtered_rows_rank_by_the_deal_that_they_show(session, list_deals, rank):
    project = create_traded_project(session)
    create_sale(session, project, psf=1000)
    create_sale(session, project, psf=1600)
    create_sale(session, create_traded_project(session), psf=1400)

    deals = list_deals(minPrice=1_200_000, rank=rank)

    assert [deal["price"] for deal in deals] == [1_400_000, 1_600_000]


def test_other_presets_carry_no_deal(session, read_ranking):
    create_sale(session, create_traded_project(session), psf=1000)

    assert read_ranking("/shortlist", preset="hotSellers")["items"][0]["deal"] is None


def test_response_equals_its_schema(session, read_ranking):
    create_sale(session, create_traded_project(session), psf=1000)

    body = read_ranking("/shortlist", preset="cheapDeals", rank="vsEstimate")

    assert body["items"]
    assert ShortlistResponse.model_validate(body).model_dump(mode="json", by_alias=True) == body
