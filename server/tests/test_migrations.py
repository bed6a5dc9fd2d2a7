import sys

from alembic import command
from sqlalchemy import inspect

from tests.support import build_alembic_config


def test_migrations_match_the_models(database_url, capsys):
    config = build_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_downgrade_removes_every_table(isolated_database_url, isolated_connection):
    command.downgrade(build_alembic_config(isolated_database_url), "base")

    assert inspect(isolated_connection).get_table_names() == ["alembic_version"]
