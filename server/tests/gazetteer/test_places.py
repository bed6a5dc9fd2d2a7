import pytest

from storeyline.dataset.models import PostalCode
from storeyline.gazetteer.districts import DISTRICT_BY_SECTOR
from storeyline.gazetteer.places import find_sector_centre, load_bundled_places
from tests.factories import add_records, create_project, publish_dataset


@pytest.fixture
def search_places(session, client):
    def search(text):
        publish_dataset(session)
        return client.get("/places", params={"q": text}).json()["items"]

    return search


@pytest.mark.parametrize(
    ("text", "name", "kind"),
    [
        ("orchard", "Orchard", "planningArea"),
        ("orchard mrt station", "Orchard MRT", "mrtStation"),
        ("hume", "Hume MRT", "mrtStation"),
        ("fajar lrt", "Fajar LRT", "lrtStation"),
        ("tao nan", "Tao Nan School", "primarySchool"),
        ("tanglin halt", "Tanglin Halt", "subzone"),
        ("tampnies", "Tampines", "planningArea"),
        ("saint hilda", "St. Hilda's Primary School", "primarySchool"),
        ("09", "Postal sector 09", "postalSector"),
        ("0989", "Postal sector 09", "postalSector"),
    ],
)
def test_best_match_comes_first(search_places, text, name, kind):
    place = search_places(text)[0]

    assert (place["name"], place["kind"]) == (name, kind)


def test_places_are_found_before_the_first_import(client):
    assert client.get("/places?q=orchard").json()["items"][0]["name"] == "Orchard"


def test_project_is_found_by_its_street(session, search_places):
    create_project(session, name="Queens Peak", street="Dundee Road")

    assert [place["name"] for place in search_places("dundee rd")] == ["Queens Peak"]


def test_located_projects_follow_the_places(session, search_places):
    create_project(session, name="Tao Nan Court")
    create_project(session, name="Tao Nan Lodge", lat=None, lng=None)

    names = [place["name"] for place in search_places("tao nan")]

    assert names[:2] == ["Tao Nan School", "Tao Nan Court"]
    assert "Tao Nan Lodge" not in names


@pytest.mark.parametrize("text", ["018906", "S018906", "Singapore 018906 "])
def test_imported_postal_code_is_exact(session, search_places, text):
    address = PostalCode(code="018906", block="1", street="STRAITS BOULEVARD", lat=1.27, lng=103.85)
    add_records(session, [address])

    assert search_places(text) == [
        {
            "name": "018906",
            "kind": "postalCode",
            "detail": "1 Straits Boulevard",
            "lat": 1.27,
            "lng": 103.85,
            "isApproximate": False,
        }
    ]


def test_other_postal_code_is_its_sector_centre(search_places):
    (place,) = search_places("148960")

    centre = find_sector_centre("14")
    assert (place["lat"], place["lng"], place["isApproximate"]) == (centre.lat, centre.lng, True)


def test_postal_code_of_no_sector_finds_nothing(search_places):
    assert search_places("990000") == []


def test_every_sector_has_a_centre():
    assert [sector for sector in DISTRICT_BY_SECTOR if not find_sector_centre(sector)] == []


def test_every_bundled_place_is_in_singapore():
    outside = [
        place.name
        for place in load_bundled_places()
        if not (1.15 < place.lat < 1.48 and 103.6 < place.lng < 104.1)
    ]

    assert outside == []


def test_no_station_is_named_by_its_line_code():
    stations = [place.name for place in load_bundled_places() if place.kind.endswith("Station")]

    assert [name for name in stations if any(map(str.isdigit, name))] == []
