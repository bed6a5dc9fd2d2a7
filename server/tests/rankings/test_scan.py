import math

import pytest

from storeyline.rankings.schemas import ScanResponse
from tests.factories import create_project, create_rentals, create_sales

CENTRE = {"lat": 1.3, "lng": 103.8}
DEGREES_PER_KM = math.degrees(1 / 6371)


def create_project_north(session, name, distance_km):
    return create_project(session, name=name, lat=CENTRE["lat"] + distance_km * DEGREES_PER_KM)


@pytest.mark.parametrize("radius_km", [0.5, 1, 2, 3])
def test_radius_is_inclusive(session, list_names, radius_km):
    create_project_north(session, "On the radius", radius_km)
    create_project_north(session, "Outside", radius_km + 0.001)
    create_project(session, name="Unlocated", lat=None, lng=None)

    assert list_names("/scan", radiusKm=radius_km, **CENTRE) == ["On the radius"]


def test_distance_is_the_great_circle_distance(session, read_ranking):
    create_project(session, lat=1.31, lng=103.82)

    (row,) = read_ranking("/scan", radiusKm=3, **CENTRE)["items"]

    assert row["distanceKm"] == 2.486


def test_default_rank_is_nearest_first(session, list_names):
    create_sales(session, create_project_north(session, "Far", 0.8))
    create_project_north(session, "Near", 0.2)

    assert list_names("/scan", **CENTRE) == ["Near", "Far"]


@pytest.mark.parametrize(
    ("order", "expected"), [("desc", ["High", "Low", "None"]), ("asc", ["Low", "High", "None"])]
)
def test_null_sorts_last_in_both_directions(session, list_names, order, expected):
    create_sales(session, create_project(session, name="None"), count=9)
    for name, monthly_rent in (("Low", 4000), ("High", 6000)):
        project = create_project(session, name=name)
        create_sales(session, project)
        create_rentals(session, project, monthly_rent=monthly_rent)

    assert list_names("/scan", rank="yield", order=order, **CENTRE) == expected


def test_filters_apply_within_the_radius(session, list_names):
    create_sales(session, create_project(session, name="Affordable"), psf=1700)
    create_sales(session, create_project(session, name="Expensive"), psf=1900)
    create_sales(session, create_project(session, name="Landed", type="landed"), psf=1700)
    create_sales(session, create_project_north(session, "Far", 5), psf=1700)

    assert list_names("/scan", type="condo", maxPrice=1_800_000, **CENTRE) == ["Affordable"]


def test_response_states_the_effective_period_and_order(read_ranking):
    assert read_ranking("/scan", period=24, rank="vsDistrict", **CENTRE) == {
        "items": [],
        "totalCount": 0,
        "periodMonths": 24,
        "startMonth": "2024-10",
        "endMonth": "2026-09",
        "rank": "vsDistrict",
        "order": "asc",
    }


def test_response_equals_its_schema(session, read_ranking):
    create_sales(session, create_project(session))

    body = read_ranking("/scan", minPrice=1, **CENTRE)

    assert body["items"]
    assert ScanResponse.model_validate(body).model_dump(mode="json", by_alias=True) == body


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", "NaN"),
        ("lat", "91"),
        ("lng", "inf"),
        ("radiusKm", "1.5"),
        ("radiusKm", "NaN"),
        ("period", "6"),
        ("rank", "discount"),
        ("order", "up"),
    ],
)
def test_invalid_parameter_is_named(client, name, value):
    response = client.get("/scan", params=CENTRE | {name: value})

    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"{name}:")


@pytest.mark.parametrize(("lat", "lng"), [(-1.3, -76.2), (90, 180), (5e-324, -5e-324)])
def test_any_point_on_earth_is_answered(session, list_names, lat, lng):
    create_project(session)

    assert list_names("/scan", lat=lat, lng=lng) == []
