import pytest

from tests.factories import create_project, create_sales, publish_dataset

# Beside Queenstown MRT station.
POSITION = {"lat": 1.2945, "lng": 103.806}


@pytest.fixture
def read_nearby(session, client):
    def read(project):
        publish_dataset(session)
        return client.get(f"/projects/{project.id}/nearby").json()

    return read


def test_three_nearest_stations_are_listed_in_order(session, read_nearby):
    stations = read_nearby(create_project(session, **POSITION))["stations"]

    assert [station["name"] for station in stations] == [
        "Queenstown MRT",
        "Commonwealth MRT",
        "Redhill MRT",
    ]


def test_schools_are_within_two_kilometres_nearest_first(session, read_nearby):
    schools = read_nearby(create_project(session, **POSITION))["schools"]

    distances = [school["distanceKm"] for school in schools]
    assert schools[0]["name"] == "Queenstown Primary School"
    assert distances == sorted(distances)
    assert distances[-1] <= 2


def test_comparables_are_other_traded_projects_of_the_same_kind(session, read_nearby):
    project, apartment = create_project(session), create_project(session, type="apartment")
    for traded in (
        project,
        apartment,
        create_project(session, type="landed"),
        create_project(session, lat=1.33),
    ):
        create_sales(session, traded)
    create_project(session)

    comparables = read_nearby(project)["comparables"]

    assert [row["project"]["id"] for row in comparables] == [apartment.id]


def test_project_with_no_position_has_nothing_nearby(session, read_nearby):
    project = create_project(session, lat=None, lng=None)

    assert read_nearby(project) == {"stations": [], "schools": [], "comparables": []}
