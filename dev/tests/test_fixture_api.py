import pytest
from fastapi.testclient import TestClient

from dev.fixture_api import app
from storeyline.projects.schemas import ListingList, ProjectResponse

client = TestClient(app)


@pytest.mark.parametrize(
    ("path", "response_model"),
    [("/projects/any", ProjectResponse), ("/projects/any/listings", ListingList)],
)
def test_fixture_matches_the_server_schema(path, response_model):
    fixture = client.get(path).json()

    assert response_model.model_validate(fixture).model_dump(mode="json", by_alias=True) == fixture


@pytest.mark.parametrize(("fault", "status_code"), [("serverError", 500), ("unauthorized", 401)])
def test_fault_header_selects_the_status(fault, status_code):
    response = client.get("/dataset", headers={"X-Fault": fault})

    assert response.status_code == status_code
