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


@pytest.fixture
def read_breakdown(session, client, project):
    def read():
        publish_dataset(session)
        return client.get(f"/projects/{project.id}/breakdown").json()

    return read


def test_quarterly_psf_is_null_for_a_thin_quarter(session, project, read_breakdown):
    create_sales(session, project, count=2, month=date(2026, 6, 1))
    create_sales(session, project, psf=2100, month=date(2026, 7, 1))

    assert read_breakdown()["quarterlyPsf"] == [
        {"quarter": "2026Q2", "medianPsf": None, "saleCount": 2},
        {"quarter": "2026Q3", "medianPsf": 2100, "saleCount": 3},
    ]


def test_open_band_leases_enter_the_rent_but_not_the_rent_psf(session, project, read_breakdown):
    create_rentals(session, project, monthly_rent=5000)
    create_rentals(session, project, count=4, monthly_rent=20_000, area_to_sqft=None)

    assert read_breakdown()["quarterlyRent"] == [
        {"quarter": "2026Q3", "medianRent": 20_000, "medianRentPsf": 5, "rentalCount": 7}
    ]


def test_size_band_groups_similar_areas(session, project, read_breakdown):
    for area_sqft in (500, 520, 560, 1000):
        create_sale(session, project, area_sqft=area_sqft, psf=2000)

    small_band, large_band = read_breakdown()["periods"][0]["sizeBands"]

    assert small_band == {
        "areaFromSqft": 500,
        "areaToSqft": 560,
        "saleCount": 3,
        "medianPrice": 1_040_000,
        "medianPsf": 2000,
        "minPrice": 1_000_000,
        "maxPrice": 1_120_000,
    }
    assert (large_band["saleCount"], large_band["medianPrice"]) == (1, None)


def test_many_sizes_merge_into_seven_bands_with_every_sale(session, project, read_breakdown):
    for area_sqft in range(400, 6400, 200):
        create_sale(session, project, area_sqft=area_sqft)

    bands = read_breakdown()["periods"][0]["sizeBands"]

    assert (len(bands), sum(band["saleCount"] for band in bands)) == (7, 30)


def test_each_period_counts_its_own_sales(session, project, read_breakdown):
    for year in (2022, 2025, 2026):
        create_sale(session, project, month=date(year, 9, 1))

    periods = read_breakdown()["periods"]

    counts = {period["periodMonths"]: period["sizeBands"][0]["saleCount"] for period in periods}
    assert counts == {12: 1, 24: 2, 60: 3}


def test_unknown_bedroom_count_comes_last(session, project, read_breakdown):
    create_sale(session, project)
    for bedrooms in (None, 3, 1):
        create_rentals(session, project, bedrooms=bedrooms)

    rows = read_breakdown()["periods"][0]["bedroomRents"]

    assert [row["bedrooms"] for row in rows] == [1, 3, None]
