"""The command and the Celery worker, as real processes beside a running API."""

import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from storeyline.cli import app as cli_app
from tests.imports.builders import build_monthly_sales, build_sales_json
from tests.imports.support import wait_until, write_file
from tests.support import TIMEOUT_SECONDS, build_settings

OLD_SNAPSHOT = build_sales_json(build_monthly_sales(1, 3))
NEW_SNAPSHOT = build_sales_json(build_monthly_sales(1, 5))
WORKER_ARGUMENTS = ("celery", "--app", "storeyline.worker", "worker", "--pool", "solo")

# Kombu's SQLAlchemy transport still declares this loader.
pytestmark = pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy is deprecated")


@pytest.fixture
def isolated_settings(isolated_database_url, upload_overrides):
    return build_settings(isolated_database_url, **upload_overrides)


@pytest.fixture
def invoke_import(isolated_database_url, tmp_path):
    def invoke_import(content, *options):
        path = write_file(tmp_path / "sales.json", content)
        environment = {"DATABASE_URL": isolated_database_url}
        return CliRunner().invoke(cli_app, ["import", str(path), *options], env=environment)

    return invoke_import


@pytest.fixture
def run_process(isolated_database_url):
    @contextmanager
    def run_process(executable, *arguments):
        environment = os.environ | {"DATABASE_URL": isolated_database_url, "CELERY_BROKER_URL": ""}
        command = [Path(sys.executable).with_name(executable), *arguments]
        with subprocess.Popen(command, env=environment) as process:
            try:
                yield process
            finally:
                process.kill()

    return run_process


@contextmanager
def block_imports(client):
    """Stop imports midway: after they write their records, and before they publish them."""
    with client.app.state.engine.begin() as connection:
        connection.execute(text("LOCK TABLE dataset IN SHARE MODE"))
        yield


def wait_for_blocked_backends(connection, backend_count):
    """Wait until `backend_count` connections wait for a lock, and return the kinds of lock."""
    query = text(
        "SELECT wait_event FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock' ORDER BY 1"
    )
    wait_until(lambda: len(connection.scalars(query).all()) == backend_count)
    return connection.scalars(query).all()


def count_served_sales(client):
    return client.get("/projects/example-court/transactions").json()["totalCount"]


def upload_snapshot(client, headers):
    response = client.post("/imports", files={"files": ("s.json", NEW_SNAPSHOT)}, headers=headers)
    return f"/imports/{response.raise_for_status().json()['id']}"


def wait_for_job(client, job_path, headers):
    wait_until(lambda: client.get(job_path, headers=headers).json()["finishedAt"])
    return client.get(job_path, headers=headers).json()


def test_the_command_prints_the_summary(invoke_import):
    result = invoke_import(OLD_SNAPSHOT)

    assert result.exit_code == 0
    assert "sales.json (URA sales JSON, 2024-01 to 2024-03)" in result.stdout
    assert "3 read: 3 added, 0 replaced, 0 removed, 0 already stored, 0 skipped" in result.stdout


def test_the_command_fails_with_the_cause(invoke_import):
    result = invoke_import("[bold]")

    assert result.exit_code == 1
    assert result.stderr.startswith("Import failed: sales.json: invalid or truncated JSON")


def test_the_command_names_a_missing_file(database_url):
    result = CliRunner().invoke(
        cli_app, ["import", "absent.csv"], env={"DATABASE_URL": database_url}
    )

    assert "absent.csv: No such file" in result.stderr


def test_the_command_names_a_missing_database_url():
    result = CliRunner().invoke(cli_app, ["import", "sales.json"], env={"DATABASE_URL": None})

    assert "set DATABASE_URL" in result.stderr


def test_the_command_names_an_outdated_schema(invoke_import, isolated_connection):
    isolated_connection.execute(text("ALTER TABLE project_metrics DROP COLUMN volume CASCADE"))

    assert "run `alembic upgrade head`" in invoke_import(OLD_SNAPSHOT).stderr


def test_the_rebuild_command_recomputes_the_measures(
    invoke_import, isolated_database_url, isolated_client, isolated_connection
):
    invoke_import(OLD_SNAPSHOT)
    isolated_connection.execute(text("DELETE FROM transactions WHERE month = '2024-01-01'"))

    CliRunner().invoke(cli_app, ["rebuild"], env={"DATABASE_URL": isolated_database_url})

    assert isolated_client.get("/projects/example-court/metrics").json()["volume"] == 2


def test_the_sample_option_labels_the_dataset(invoke_import, isolated_client):
    invoke_import(OLD_SNAPSHOT, "--sample")

    assert isolated_client.get("/dataset").json()["isSample"]


def test_a_finished_import_notifies_open_apps(invoke_import, isolated_client):
    with isolated_client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": None})
        websocket.receive_json()

        invoke_import(OLD_SNAPSHOT)

        assert websocket.receive_json() == {"type": "datasetChanged"}


def test_a_killed_import_leaves_the_old_data_served(
    invoke_import, run_process, isolated_client, isolated_connection, tmp_path
):
    invoke_import(OLD_SNAPSHOT)
    path = write_file(tmp_path / "new.json", NEW_SNAPSHOT)

    with block_imports(isolated_client), run_process("storeyline", "import", path):
        wait_for_blocked_backends(isolated_connection, 1)
        count_during_import = count_served_sales(isolated_client)
    count_after_kill = count_served_sales(isolated_client)
    invoke_import(NEW_SNAPSHOT)

    assert (count_during_import, count_after_kill) == (3, 3)
    assert count_served_sales(isolated_client) == 5


def test_a_second_import_waits_for_the_first(
    run_process, isolated_client, isolated_connection, tmp_path
):
    command = ("storeyline", "import", write_file(tmp_path / "new.json", NEW_SNAPSHOT))

    with ExitStack() as processes:
        with block_imports(isolated_client):
            imports = [processes.enter_context(run_process(*command)) for _ in range(2)]
            lock_kinds = wait_for_blocked_backends(isolated_connection, 2)
        exit_codes = [process.wait(TIMEOUT_SECONDS) for process in imports]

    assert (lock_kinds, exit_codes) == (["advisory", "relation"], [0, 0])
    assert count_served_sales(isolated_client) == 5


def test_an_upload_finishes_on_a_real_worker(run_process, isolated_client, operator_headers):
    with run_process(*WORKER_ARGUMENTS):
        # The second upload arrives after the worker's start-up run, so only its message runs it.
        for _ in range(2):
            job_path = upload_snapshot(isolated_client, operator_headers)
            job = wait_for_job(isolated_client, job_path, operator_headers)

    assert job["state"] == "succeeded"
    assert count_served_sales(isolated_client) == 5


def test_a_job_whose_worker_died_does_not_stay_running(
    run_process, isolated_client, isolated_connection, operator_headers
):
    job_path = upload_snapshot(isolated_client, operator_headers)

    with block_imports(isolated_client), run_process(*WORKER_ARGUMENTS):
        wait_for_blocked_backends(isolated_connection, 1)
        running_job = isolated_client.get(job_path, headers=operator_headers).json()
    job = wait_for_job(isolated_client, job_path, operator_headers)

    assert (running_job["state"], job["state"]) == ("running", "failed")
    assert "worker stopped" in job["error"]
