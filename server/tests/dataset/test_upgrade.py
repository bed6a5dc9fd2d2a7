"""`alembic upgrade head` rebuilds the derived tables that another release built."""

import pytest
from alembic import command
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from storeyline.gazetteer.models import Place
from storeyline.metrics.models import DerivedBuild
from tests.factories import create_dataset
from tests.support import build_alembic_config


@pytest.fixture
def alembic_config(isolated_database_url):
    return build_alembic_config(isolated_database_url)


@pytest.fixture
def dataset_version(isolated_client):
    with Session(isolated_client.app.state.engine) as session, session.begin():
        return create_dataset(session).version


@pytest.fixture
def outdated_build(isolated_connection):
    isolated_connection.execute(update(DerivedBuild).values(digest="previous release"))
    isolated_connection.execute(delete(Place))


def read_version(client):
    return client.get("/dataset").json()["datasetVersion"]


@pytest.mark.usefixtures("dataset_version", "outdated_build")
def test_upgrade_rebuilds_outdated_tables(isolated_client, alembic_config):
    command.upgrade(alembic_config, "head")

    assert isolated_client.get("/places?q=orchard").json()["items"][0]["name"] == "Orchard"


@pytest.mark.usefixtures("outdated_build")
def test_rebuild_changes_the_dataset_version(isolated_client, alembic_config, dataset_version):
    command.upgrade(alembic_config, "head")

    assert read_version(isolated_client) != dataset_version


def test_upgrade_keeps_current_tables(isolated_client, alembic_config, dataset_version):
    command.upgrade(alembic_config, "head")

    assert read_version(isolated_client) == dataset_version


@pytest.mark.usefixtures("outdated_build")
def test_check_command_rebuilds_nothing(isolated_client, alembic_config, dataset_version):
    command.check(alembic_config)

    assert read_version(isolated_client) == dataset_version
