import itertools

import pytest

from storeyline.dataset.models import PostalCode
from storeyline.gazetteer.matching import build_text_parameters
from tests.factories import add_records, create_project, create_sales, publish_dataset


@pytest.fixture
def search_names(session, client):
    def search(text):
        publish_dataset(session)
        response = client.get("/search", params={"q": text})
        assert response.status_code == 200
        return [item["name"] for item in response.json()["items"]]

    return search


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Stirling Residences", "STIRLING"),
        ("Stirling Residences", "residences stir"),
        ("Enchanté", "enchante"),
        ("Enchante", "enchanté"),
        ("D'Leedon", "dleedon"),
        ("D'Leedon", "d leedon"),
        ("8@Woodleigh", "8 at woodleigh"),
        ("The Sail @ Marina Bay", "sail marina"),
        ("Kings Ville", "kingsville"),
        ("Parktown Residence", "town"),
        ("Stirling Residences", "the stirling condo"),
        ("Treasure at Tampines", "tresure at tampines"),
        ("St Regis Residences", "saint regis"),
        ("8 Saint Thomas", "st. thomas"),
        ("Mount Sophia Suites", "mt sophia"),
    ],
)
def test_name_matches_however_it_is_typed(session, search_names, name, text):
    create_project(session, name=name)
    create_project(session, name="Unrelated")

    assert search_names(text) == [name]


@pytest.mark.parametrize("text", ["sterling", "strling", "stirlling", "stilring", "xtirling res"])
def test_one_typo_is_tolerated(session, search_names, text):
    create_project(session, name="Stirling Residences")

    assert search_names(text) == ["Stirling Residences"]


@pytest.mark.parametrize("key", ["kovana", "parktown", "thomsongrandeur"])
def test_typo_is_tolerated_at_every_index(session, client, key):
    create_project(session, name=key.title())
    publish_dataset(session)
    typos = [
        f"{key[:index]}{replacement}{key[index + 2 :]}"
        for index, (first, second) in enumerate(itertools.pairwise(key))
        for replacement in (second, f"x{second}", f"{first}x{second}", f"{second}{first}")
    ]

    missed = [typo for typo in typos if not client.get(f"/search?q={typo}").json()["items"]]

    assert missed == []


def test_two_typos_do_not_match(session, search_names):
    create_project(session, name="Stirling Residences")

    assert search_names("sterlong") == []


def test_text_that_normalization_lengthens_gets_no_typo_patterns():
    assert build_text_parameters("\ufdfa" * 100)["typo_patterns"] == []


def test_street_matches(session, search_names):
    create_project(session, name="Queens Peak", street="Dundee Road")

    assert search_names("dundee") == ["Queens Peak"]


def test_name_prefixes_rank_first_then_volume(session, search_names):
    create_sales(session, create_project(session, name="The Marbella"), count=9)
    create_sales(session, create_project(session, name="Marina One"), count=1)
    create_sales(session, create_project(session, name="Martin Modern"), count=2)

    assert search_names("mar") == ["Martin Modern", "Marina One", "The Marbella"]


def test_exact_spelling_ranks_above_a_typo(session, search_names):
    create_sales(session, create_project(session, name="Stirling Residences"))
    create_project(session, name="The Sterling")

    assert search_names("sterling") == ["The Sterling", "Stirling Residences"]


def test_results_are_capped_with_the_full_count(session, client):
    for _ in range(22):
        create_project(session)
    publish_dataset(session)

    body = client.get("/search?q=example").json()

    assert (len(body["items"]), body["totalCount"]) == (20, 22)


@pytest.mark.parametrize("text", ["%%", "__", "e_%z", "\\\\", "'; --", "  "])
def test_wildcards_and_quotes_are_plain_text(session, search_names, text):
    create_project(session)

    assert search_names(text) == []


@pytest.mark.parametrize("text", ["", "a", "a" * 101, "ab\0"])
def test_text_outside_the_limits_is_refused(client, text):
    assert client.get("/search", params={"q": text}).status_code == 422


def test_sector_lists_its_district_nearest_its_centre_first(session, search_names):
    create_project(session, name="Unlocated", lat=None, lng=None)
    create_project(session, name="Far", lat=1.284, lng=103.831)
    create_project(session, name="Near", lat=1.296, lng=103.804)
    create_project(session, name="Other district", district=4, lat=1.296, lng=103.804)

    assert search_names("14") == ["Near", "Far", "Unlocated"]


def test_digits_that_are_no_sector_match_names(session, search_names):
    create_project(session, name="99 Example")

    assert search_names("99") == ["99 Example"]


def test_postal_code_lists_the_nearest_projects(session, search_names):
    address = PostalCode(code="148960", block="21", street="EXAMPLE ROAD", lat=1.35, lng=103.9)
    add_records(session, [address])
    create_project(session, name="Far")
    create_project(session, name="Near", district=19, lat=1.351, lng=103.9)

    assert search_names("148960") == ["Near", "Far"]


def test_short_text_does_not_match_inside_a_word(session, search_names):
    create_project(session, name="Sycamore Tree")

    assert search_names("amo") == []


def test_optional_word_does_not_count_towards_a_typo(session, search_names):
    create_project(session, name="The Sail")
    create_project(session, name="The Silver Fir")

    assert search_names("the sail") == ["The Sail"]


@pytest.mark.parametrize("text", ["D9", "d 09", "district 9"])
def test_district_lists_its_projects_by_volume(session, search_names, text):
    create_project(session, name="Low volume", district=9)
    create_sales(session, create_project(session, name="Traded", district=9))
    create_project(session, name="Other district", district=10)

    assert search_names(text) == ["Traded", "Low volume"]


def test_incomplete_postal_code_lists_its_sector(session, search_names):
    create_project(session, name="In district 3", district=3)
    create_project(session, name="Other district", district=4)

    assert search_names("1489") == ["In district 3"]


def test_name_that_starts_with_digits_precedes_an_incomplete_postal_code(session, search_names):
    create_project(session, name="148 Example", district=4)
    create_project(session, name="In district 3", district=3)

    assert search_names("148") == ["148 Example"]


def test_place_that_names_no_project_lists_the_projects_around_its_station(session, search_names):
    create_project(session, name="Near", lat=1.2945, lng=103.806)
    create_project(session, name="Far", lat=1.35)

    assert search_names("queenstown") == ["Near"]
