from storeyline.projects.models import ProjectRedirect
from tests.factories import add_records, create_project, create_sales


def test_rows_keep_the_requested_order_without_repeats(session, list_names):
    create_project(session, id="a", name="First")
    create_project(session, id="b", name="Second")

    assert list_names("/compare", projectIds="b,a,b") == ["Second", "First"]


def test_row_has_the_metrics_of_the_project_page(session, client, read_ranking):
    create_sales(session, create_project(session, id="a"))

    (row,) = read_ranking("/compare", projectIds="a", period=24)["items"]

    assert row["metrics"] == client.get("/projects/a/metrics?period=24").json()


def test_row_has_its_own_quarterly_series(session, read_ranking):
    create_sales(session, create_project(session, id="a"), psf=2100)
    create_project(session, id="b")

    rows = read_ranking("/compare", projectIds="a,b")["items"]

    assert [row["quarterlyPsf"] for row in rows] == [
        [{"quarter": "2026Q3", "medianPsf": 2100, "saleCount": 3}],
        [],
    ]


def test_unknown_id_is_reported_and_left_out(session, read_ranking):
    create_project(session, id="a")

    body = read_ranking("/compare", projectIds="unknown,a")

    assert (body["totalCount"], body["unavailableProjectIds"]) == (1, ["unknown"])


def test_merged_id_resolves(session, read_ranking):
    create_project(session, id="new-name")
    add_records(session, [ProjectRedirect(id="old-name", project_id="new-name")])

    (row,) = read_ranking("/compare", projectIds="old-name")["items"]

    assert (row["requestedId"], row["project"]["id"]) == ("old-name", "new-name")


def test_empty_list_has_no_rows(list_names):
    assert list_names("/compare", projectIds="") == []


def test_twenty_first_project_is_refused(client):
    response = client.get("/compare", params={"projectIds": ",".join(map(str, range(21)))})

    assert response.status_code == 422
    assert response.json()["detail"] == "projectIds: the limit is 20 ids, got 21"
