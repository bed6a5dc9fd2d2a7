from uuid import uuid4

import pytest

from tests.support import build_portfolio, build_timestamp

PATH = f"/portfolios/{uuid4()}"
TWENTY_IDS = [f"project-{index}" for index in range(20)]


@pytest.fixture
def put_portfolio(client, auth_headers):
    return lambda **fields: client.put(PATH, json=build_portfolio(**fields), headers=auth_headers)


def test_ids_of_unknown_projects_are_kept_in_order(put_portfolio):
    assert put_portfolio(projectIds=["b", "a"]).json()["projectIds"] == ["b", "a"]


def test_repeated_project_is_stored_once(put_portfolio):
    response = put_portfolio(projectIds=[*TWENTY_IDS, TWENTY_IDS[0]])

    assert response.json()["projectIds"] == TWENTY_IDS


def test_21st_project_is_refused_and_changes_nothing(client, auth_headers, put_portfolio):
    portfolio = put_portfolio(projectIds=TWENTY_IDS).json()

    response = put_portfolio(projectIds=[*TWENTY_IDS, "extra"], updatedAt=build_timestamp(1))

    assert response.status_code == 422
    assert "20 projects" in response.json()["detail"]
    assert client.get("/portfolios", headers=auth_headers).json()["items"] == [portfolio]


@pytest.mark.parametrize("project_id", ["", "x" * 201, "a\0b", 7])
def test_invalid_project_id_is_refused(put_portfolio, project_id):
    assert put_portfolio(projectIds=[project_id]).status_code == 422
