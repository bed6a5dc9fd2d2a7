from datetime import date

import pytest

from storeyline.projects.models import ProjectRedirect
from tests.factories import (
    add_records,
    create_listing,
    create_project,
    create_rentals,
    create_sale,
    create_sales,
    publish_dataset,
)

RESOURCES = ["", "/transactions", "/rentals", "/listings", "/metrics", "/breakdown", "/nearby"]


@pytest.fixture
def project(session):
    return create_project(session)


@pytest.fixture
def read_resource(session, client, project):
    def read(resource, **params):
        publish_dataset(session)
        return client.get(f"/projects/{project.id}{resource}", params=params).json()

    return read


def test_project_names_its_district(read_resource):
    assert read_resource("")["districtName"] == "Queenstown, Tiong Bahru"


@pytest.mark.parametrize(
    ("lease_start_year", "expected"), [(2017, 90), (2028, 99), (1900, 0), (None, None)]
)
def test_remaining_lease_counts_from_the_data_month(
    session, project, read_resource, lease_start_year, expected
):
    project.lease_start_year = lease_start_year
    create_sale(session, project)

    assert read_resource("")["remainingLeaseYears"] == expected


@pytest.mark.parametrize("resource", RESOURCES)
def test_unknown_id_is_not_found(client, resource):
    response = client.get(f"/projects/unknown{resource}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("resource", RESOURCES)
def test_merged_id_answers_as_the_absorbing_project(
    session, client, project, read_resource, resource
):
    create_sales(session, project)
    create_rentals(session, project)
    create_listing(session, project)
    add_records(session, [ProjectRedirect(id="old-name", project_id=project.id)])

    assert read_resource(resource) == client.get(f"/projects/old-name{resource}").json()


def test_transactions_are_newest_first_with_their_precision(session, project, read_resource):
    create_sale(session, project, month=date(2026, 8, 1))
    create_sale(session, project, day=3)
    create_sale(session, project, day=17)

    items = read_resource("/transactions")["items"]

    assert [(item["date"], item["datePrecision"]) for item in items] == [
        ("2026-09-17", "day"),
        ("2026-09-03", "day"),
        ("2026-08-01", "month"),
    ]


def test_bulk_sale_is_listed_and_tagged(session, project, read_resource):
    create_sale(session, project, unit_count=12)

    (item,) = read_resource("/transactions")["items"]

    assert (item["unitCount"], item["isPriced"]) == (12, False)


def test_quarter_selects_its_three_months(session, project, read_resource):
    for month in (3, 4, 6, 7):
        create_sale(session, project, month=date(2026, month, 1))

    items = read_resource("/transactions", quarter="2026Q2")["items"]

    assert [item["date"] for item in items] == ["2026-06-01", "2026-04-01"]


@pytest.mark.parametrize("quarter", ["2026Q5", "0000Q1", "9999Q4", "2026Q1\n", "2026"])
def test_malformed_quarter_is_refused(read_resource, quarter):
    assert read_resource("/transactions", quarter=quarter)["detail"].startswith("quarter:")


@pytest.mark.parametrize("period", ["13", "NaN", "1e400", "9" * 40])
def test_invalid_period_is_refused(read_resource, period):
    assert read_resource("/metrics", period=period)["detail"].startswith("period:")


def test_rentals_are_newest_first_with_their_quarter(session, project, read_resource):
    for month in (date(2025, 12, 1), date(2026, 1, 1)):
        create_rentals(session, project, count=1, month=month)

    items = read_resource("/rentals")["items"]

    assert [(item["quarter"], item["month"]) for item in items] == [
        ("2026Q1", "2026-01"),
        ("2025Q4", "2025-12"),
    ]


def test_listings_say_that_none_are_loaded(read_resource):
    assert read_resource("/listings") == {"items": [], "totalCount": 0, "isLoaded": False}


def test_listings_say_that_only_other_projects_have_some(session, read_resource):
    create_listing(session, create_project(session))

    assert read_resource("/listings") == {"items": [], "totalCount": 0, "isLoaded": True}


def test_listing_is_compared_with_its_estimate(session, project, read_resource):
    create_sales(session, project, count=20, psf=2000)
    create_listing(session, project, asking_price=2_200_000, area_sqft=1000)

    (item,) = read_resource("/listings")["items"]

    assert item["vsEstimatePct"] == pytest.approx(10, abs=1)


def test_listing_with_no_evidence_has_a_psf_but_no_estimate(session, project, read_resource):
    create_listing(session, project, asking_price=2_200_000, area_sqft=1000)

    (item,) = read_resource("/listings")["items"]

    assert (item["psf"], item["estimatedPrice"], item["vsEstimatePct"]) == (2200, None, None)
