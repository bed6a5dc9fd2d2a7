import pytest

from tests.factories import AS_OF_MONTH, publish_dataset


@pytest.fixture
def read_metrics(session, client):
    """Publish the records created so far and return a project's metrics."""

    def read(project, period=12):
        publish_dataset(session, as_of_month=AS_OF_MONTH)
        response = client.get(f"/projects/{project.id}/metrics", params={"period": period})
        assert response.status_code == 200
        return response.json()

    return read
