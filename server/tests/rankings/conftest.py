import pytest

from tests.factories import AS_OF_MONTH, publish_dataset


@pytest.fixture
def read_ranking(session, client):
    """Publish the records created so far and return the body of a successful request."""

    def read(path, **params):
        publish_dataset(session, as_of_month=AS_OF_MONTH)
        response = client.get(path, params=params)
        assert response.status_code == 200, response.text
        return response.json()

    return read


@pytest.fixture
def list_names(read_ranking):
    def list_project_names(path, **params):
        return [row["project"]["name"] for row in read_ranking(path, **params)["items"]]

    return list_project_names
