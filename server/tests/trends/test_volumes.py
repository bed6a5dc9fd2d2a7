from datetime import date

import pytest

from storeyline.trends.slices import ALL_SLICES
from tests.factories import create_project, create_sale, create_sales, publish_dataset


def get_items(client, path, **params):
    given_params = {name: value for name, value in params.items() if value is not None}
    return client.get(path, params=given_params).json()["items"]


def test_bar_and_project_list_and_transactions_count_the_same_rows(session, client):
    projects = [
        create_project(session, segment="CCR", tenure_class="freehold"),
        create_project(session, segment="CCR", type="apartment"),
        create_project(session, segment="OCR", type="ec"),
        create_project(session, type="landed", area_basis="land"),
        create_project(session, segment=None, tenure_class=None),
    ]
    for count, project in enumerate(projects, start=1):
        create_sales(session, project, count=count, month=date(2026, 3, 1), day=31)
        create_sale(session, project, month=date(2026, 4, 1), unit_count=12)
        create_sale(session, project, month=date(2026, 6, 1), area_basis=None)
    publish_dataset(session)
    listed_counts = {
        (project.id, quarter): len(
            get_items(client, f"/projects/{project.id}/transactions", quarter=quarter)
        )
        for project in projects
        for quarter in ("2026Q1", "2026Q2")
    }

    assert [point["volume"] for point in get_items(client, "/trends")] == [15, 10]
    for market_slice in ALL_SLICES:
        for point in get_items(client, "/trends", **vars(market_slice)):
            quarter = point["quarter"]
            rows = get_items(client, "/trends/drill", quarter=quarter, **vars(market_slice))
            volumes = [row["volume"] for row in rows]
            assert sum(volumes) == point["volume"]
            assert volumes == [listed_counts[row["project"]["id"], quarter] for row in rows]


def test_non_landed_is_condos_and_apartments(session, client):
    for count, property_type in [(1, "condo"), (2, "apartment"), (4, "ec"), (8, "landed")]:
        create_sales(session, create_project(session, type=property_type), count=count)
    publish_dataset(session)

    assert get_items(client, "/trends", type="nonLanded")[0]["volume"] == 3


def test_quarter_with_no_sales_has_a_zero_bar(session, client):
    project = create_project(session)
    create_sale(session, project, month=date(2025, 12, 1))
    create_sale(session, project, month=date(2026, 4, 1))
    publish_dataset(session)

    bars = [(point["quarter"], point["volume"]) for point in get_items(client, "/trends")]

    assert bars == [("2025Q4", 1), ("2026Q1", 0), ("2026Q2", 1)]


def test_quarter_with_an_incomplete_month_is_partial(session, client):
    project = create_project(session)
    create_sale(session, project, month=date(2026, 1, 1))
    create_sale(session, project, month=date(2026, 9, 1))
    publish_dataset(
        session, first_complete_month=date(2026, 2, 1), last_complete_month=date(2026, 8, 1)
    )

    assert [point["isPartial"] for point in get_items(client, "/trends")] == [True, False, True]


def test_drill_lists_most_sales_first(session, client):
    for count in (2, 5, 3):
        create_sales(session, create_project(session), count=count)
    publish_dataset(session)

    rows = get_items(client, "/trends/drill", quarter="2026Q3")

    assert [row["volume"] for row in rows] == [5, 3, 2]


def test_drill_describes_a_project_as_its_own_endpoint_does(session, client):
    project = create_project(session)
    create_sale(session, project)
    publish_dataset(session)

    (row,) = get_items(client, "/trends/drill", quarter="2026Q3")

    assert row["project"].items() <= client.get(f"/projects/{project.id}").json().items()


def test_drill_query_count_does_not_grow_with_projects(session, client, executed_queries):
    for _ in range(10):
        create_sale(session, create_project(session))
    publish_dataset(session)
    executed_queries.clear()

    client.get("/trends/drill?quarter=2026Q3")

    assert len(executed_queries) == 2


def test_summary_has_the_non_landed_trend_of_each_segment(session, client):
    create_sales(session, create_project(session, segment="RCR"))
    publish_dataset(session)

    assert get_items(client, "/trends/summary") == [
        client.get("/trends", params={"segment": segment, "type": "nonLanded"}).json()
        for segment in ("CCR", "RCR", "OCR")
    ]


def test_rebuild_replaces_the_previous_points(session, client):
    project = create_project(session)
    create_sale(session, project)
    publish_dataset(session)
    create_sale(session, project)
    publish_dataset(session)

    assert [point["volume"] for point in get_items(client, "/trends")] == [2]


def test_data_set_with_no_sales_has_no_points(session, client):
    create_project(session)
    publish_dataset(session)

    assert get_items(client, "/trends") == []


def test_data_set_with_only_bulk_sales_has_bars_and_no_index(session, client):
    create_sales(session, create_project(session), unit_count=5)
    publish_dataset(session)

    (point,) = get_items(client, "/trends")

    assert (point["volume"], point["indexValue"]) == (3, None)


@pytest.mark.parametrize(
    ("url", "parameter"),
    [
        ("/trends?segment=north", "segment"),
        ("/trends?type=hdb", "type"),
        ("/trends?tenure=99", "tenure"),
        ("/trends/drill", "quarter"),
        ("/trends/drill?quarter=2026Q5", "quarter"),
    ],
)
def test_invalid_parameter_is_named(client, url, parameter):
    response = client.get(url)

    assert response.status_code == 422
    assert parameter in response.json()["detail"]
