from uuid import uuid4

import pytest

from tests.support import build_filter

ALL_CRITERIA = {
    "district": [9, 10],
    "segment": "CCR",
    "type": "nonLanded",
    "tenure": "freehold",
    "minPsf": 1500.5,
    "maxPsf": 2500,
    "minPrice": 1_000_000,
    "maxPrice": 3_000_000,
    "minAreaSqft": 700,
    "maxAreaSqft": 1200,
    "minYieldPct": 3.2,
    "minVolume": 0,
    "rank": "yield",
    "order": "desc",
}


@pytest.fixture
def put_filter(client, auth_headers):
    path = f"/filters/{uuid4()}"
    return lambda **fields: client.put(path, json=build_filter(**fields), headers=auth_headers)


def test_content_round_trips(put_filter):
    content = {"preset": "undervalued", "criteria": ALL_CRITERIA, "periodMonths": 24}

    saved_filter = put_filter(**content).json()

    assert {name: saved_filter[name] for name in content} == content


def test_unset_criteria_are_omitted(put_filter):
    saved_filter = put_filter(criteria={"minPsf": None, "type": "ec"}).json()

    assert saved_filter["criteria"] == {"type": "ec"}


def test_saved_criteria_are_valid_shortlist_parameters(client, put_filter):
    criteria = put_filter(criteria=ALL_CRITERIA).json()["criteria"]

    assert client.get("/shortlist", params=criteria).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"preset": "bargains"},
        {"periodMonths": 6},
        {"criteria": {"district": [29]}},
        {"criteria": {"minPsf": -1}},
        {"criteria": {"minPsf": "NaN"}},
        {"criteria": {"minVolume": 10**30}},
        {"criteria": {"minPrice": 2, "maxPrice": 1}},
        {"criteria": {"minYield": 3}},
    ],
)
def test_invalid_content_is_refused(put_filter, fields):
    assert put_filter(**fields).status_code == 422
