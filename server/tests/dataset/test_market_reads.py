"""Behaviour that every market endpoint shares."""

import pytest
from sqlalchemy import event
from sqlalchemy.orm import Session

from storeyline.dataset.build import compute_build_digest
from storeyline.projects.schemas import RentalContractResponse
from storeyline.projects.service import get_project
from storeyline.rankings.schemas import ScanResponse, ShortlistResponse
from storeyline.schemas import ItemList
from storeyline.trends.schemas import DrillResponse
from tests.factories import (
    create_dataset,
    create_project,
    create_rentals,
    create_sale,
    create_sales,
    publish_dataset,
)

PROJECT_IDS = ["a", "b", "c", "d"]

# Each count includes the query that reads the dataset version.
QUERY_COUNTS = {
    "/dataset": 1,
    "/search?q=example": 2,
    "/search?q=148960": 3,
    "/places?q=orchard": 2,
    "/projects/a": 2,
    "/projects/a/transactions": 3,
    "/projects/a/rentals": 3,
    "/projects/a/listings": 3,
    "/projects/a/metrics": 3,
    "/projects/a/breakdown": 5,
    "/projects/a/nearby": 5,
    "/compare?projectIds=a,b,c,d": 4,
    "/scan?lat=1.3&lng=103.8": 2,
    "/shortlist?preset=cheapDeals&maxPrice=3000000": 2,
    "/trends": 2,
    "/trends/summary": 4,
    "/trends/drill?quarter=2026Q3": 2,
    "/projects/a/estimate?areaSqft=1000": 6,
}
# The endpoints whose bodies are built without their response models.
RESPONSE_MODELS = {
    "/projects/a/rentals": ItemList[RentalContractResponse],
    "/scan?lat=1.3&lng=103.8": ScanResponse,
    "/shortlist?preset=cheapDeals&maxPrice=3000000": ShortlistResponse,
    "/trends/drill?quarter=2026Q3": DrillResponse,
}


@pytest.fixture
def market(session):
    for project_id in PROJECT_IDS:
        project = create_project(session, id=project_id)
        create_sales(session, project)
        create_sale(session, project, psf=1500)
        create_rentals(session, project)
    return publish_dataset(session)


def test_dataset_describes_the_import(client, market):
    assert client.get("/dataset").json() == {
        "datasetVersion": market.version,
        "asOfMonth": "2026-09",
        "isSample": False,
        "hasListings": False,
        "projectCount": 4,
        "transactionCount": 16,
        "rentalCount": 12,
        "sources": ["URA"],
    }


def test_dataset_has_no_version_before_the_first_import(client):
    assert client.get("/dataset").json()["datasetVersion"] is None


@pytest.mark.parametrize(
    "url", ["/search?q=mar", "/scan?lat=1.3&lng=103.8", "/shortlist", "/compare?projectIds=a"]
)
def test_lists_are_empty_before_the_first_import(client, url):
    assert client.get(url).json()["items"] == []


@pytest.mark.usefixtures("market")
@pytest.mark.parametrize(("url", "expected_count"), QUERY_COUNTS.items())
def test_no_query_runs_per_row(client, executed_queries, url, expected_count):
    executed_queries.clear()

    response = client.get(url)

    assert (response.status_code, len(executed_queries)) == (200, expected_count)


@pytest.mark.usefixtures("market")
@pytest.mark.parametrize("url", QUERY_COUNTS)
def test_current_etag_gets_304_after_one_query(client, executed_queries, url):
    etag = client.get(url).headers["ETag"]
    executed_queries.clear()

    response = client.get(url, headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)
    assert len(executed_queries) == 1


@pytest.mark.usefixtures("market")
@pytest.mark.parametrize(("url", "model"), RESPONSE_MODELS.items())
def test_body_has_exactly_the_fields_of_its_response_model(client, url, model):
    body = client.get(url).json()

    assert body["items"]
    assert model.model_validate(body).model_dump(mode="json", by_alias=True) == body


@pytest.mark.usefixtures("market")
def test_import_invalidates_the_etag(session, client):
    etag = client.get("/projects/a").headers["ETag"]
    create_dataset(session)

    assert client.get("/projects/a", headers={"If-None-Match": etag}).status_code == 200


def test_source_change_alters_the_build_digest(tmp_path):
    source_path = tmp_path / "module.py"
    source_path.write_text("LIMIT = 1")
    first_digest = compute_build_digest(tmp_path)
    source_path.write_text("LIMIT = 2")

    assert compute_build_digest(tmp_path) != first_digest


def test_request_does_not_see_an_import_that_commits_midway(isolated_client):
    engine = isolated_client.app.state.engine
    with Session(engine) as session, session.begin():
        create_sales(session, create_project(session, id="a"), psf=2000)
        publish_dataset(session)
    pending_imports = [{"count": 9, "psf": 3000}]

    @event.listens_for(engine, "after_cursor_execute")
    def import_after_first_query(_connection, _cursor, statement, *_arguments):
        if "FROM dataset" in statement and pending_imports:
            sale_fields = pending_imports.pop()
            with Session(engine) as session, session.begin():
                create_sales(session, get_project(session, project_id="a"), **sale_fields)
                publish_dataset(session)

    responses = [isolated_client.get("/projects/a/metrics") for _ in range(2)]

    assert [response.json()["medianPsf"] for response in responses] == [2000, 3000]
