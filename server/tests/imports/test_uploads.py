"""The upload endpoints, with jobs run in the test's process."""

import asyncio
import os
import uuid

import pytest
from fastapi.testclient import TestClient

from storeyline.application import create_app
from storeyline.errors import PayloadTooLargeError
from storeyline.imports.job_runner import run_queued_jobs
from storeyline.imports.jobs import create_job, delete_abandoned_uploads
from storeyline.imports.limits import MAX_FILE_BYTES, MEGABYTE
from storeyline.imports.schemas import ImportOptions
from storeyline.imports.uploads import MAX_FILE_COUNT, store_upload
from tests.imports.builders import LeaseRow, SaleRow, build_rentals_csv, build_sales_json
from tests.support import build_settings

SALES_FILE = ("files", ("sales.json", build_sales_json([SaleRow()])))
MULTIPART_TYPE = "multipart/form-data; boundary=b"
PART_START = b'--b\r\nContent-Disposition: form-data; name="files"; filename="a.csv"\r\n\r\n'


@pytest.fixture
def settings(database_url, upload_overrides):
    return build_settings(database_url, celery_broker_url="memory://", **upload_overrides)


@pytest.fixture
def isolated_settings(isolated_database_url, upload_overrides):
    return build_settings(isolated_database_url, celery_broker_url="memory://", **upload_overrides)


@pytest.fixture
def run_job(isolated_client, operator_headers):
    """Upload files, run the queue, and return the finished job."""

    def run_job(*files, **parameters):
        response = isolated_client.post(
            "/imports", files=files, params=parameters, headers=operator_headers
        )
        run_queued_jobs(isolated_client.app.state.engine)
        job_id = response.raise_for_status().json()["id"]
        return isolated_client.get(f"/imports/{job_id}", headers=operator_headers).json()

    return run_job


def list_stored_files(settings):
    return [path for path in settings.upload_directory.rglob("*") if path.is_file()]


def test_an_upload_is_queued(client, operator_headers):
    response = client.post("/imports", files=[SALES_FILE], headers=operator_headers)

    assert (response.status_code, response.json()["state"]) == (202, "queued")


def test_an_upload_is_queued_while_the_broker_is_down(client, settings, operator_headers):
    settings.celery_broker_url = "amqp://127.0.0.1:1"

    assert client.post("/imports", files=[SALES_FILE], headers=operator_headers).status_code == 202


def test_a_file_name_never_becomes_a_path(client, settings, operator_headers):
    client.post("/imports", files={"files": ("../../name.csv", "a,b")}, headers=operator_headers)

    (path,) = list_stored_files(settings)
    assert (path.name, path.parent.parent, path.read_text()) == (
        "0",
        settings.upload_directory,
        "a,b",
    )


@pytest.mark.parametrize("headers", [{}, {"X-Operator-Key": "wrong"}, {"X-Operator-Key": b"\xe9"}])
def test_a_wrong_key_is_refused_before_storing(client, settings, headers):
    response = client.post("/imports", files=[SALES_FILE], headers=headers)

    assert response.status_code == 401
    assert not settings.upload_directory.exists()


def test_a_job_is_not_shown_without_the_key(client):
    assert client.get(f"/imports/{uuid.uuid4()}").status_code == 401


def test_uploads_are_disabled_without_an_operator_key(database_url):
    client = TestClient(create_app(build_settings(database_url)))

    response = client.post("/imports", files=[SALES_FILE], headers={"X-Operator-Key": ""})

    assert response.status_code == 404


def test_a_declared_size_over_the_limit_is_refused_before_storing(
    client, settings, operator_headers
):
    headers = operator_headers | {"Content-Length": str(MAX_FILE_BYTES + MEGABYTE)}

    response = client.post("/imports", files=[SALES_FILE], headers=headers)

    assert (response.status_code, response.json()["detail"]) == (413, "The upload exceeds 500 MB")
    assert not settings.upload_directory.exists()


def test_an_endless_body_is_cut_off_at_the_limit(tmp_path):
    async def generate_chunks():
        yield PART_START
        while True:
            yield b"x" * 10_000

    with pytest.raises(PayloadTooLargeError):
        asyncio.run(store_upload(MULTIPART_TYPE, generate_chunks(), tmp_path, max_bytes=MEGABYTE))


def test_too_many_files_are_refused(client, settings, operator_headers):
    files = [SALES_FILE] * (MAX_FILE_COUNT + 1)

    assert client.post("/imports", files=files, headers=operator_headers).status_code == 413
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        ("application/json", b"{}"),
        (MULTIPART_TYPE, PART_START + b"a,b"),
        (MULTIPART_TYPE, b"--b\r\nbad header\r\n\r\n"),
        (MULTIPART_TYPE, b'--b\r\nContent-Disposition: form-data; name="x"\r\n\r\n1\r\n--b--\r\n'),
        (MULTIPART_TYPE, b"--b--\r\n"),
    ],
    ids=["not multipart", "truncated", "malformed", "not a file", "no part"],
)
def test_a_bad_body_is_refused_and_not_kept(client, settings, operator_headers, content_type, body):
    headers = operator_headers | {"Content-Type": content_type}

    assert client.post("/imports", content=body, headers=headers).status_code == 422
    assert list_stored_files(settings) == []


def test_a_misspelled_option_is_refused(client, operator_headers):
    response = client.post("/imports?dry-run=true", files=[SALES_FILE], headers=operator_headers)

    assert response.status_code == 422


def test_an_unknown_job_is_not_found(client, operator_headers):
    assert client.get(f"/imports/{uuid.uuid4()}", headers=operator_headers).status_code == 404


def test_a_finished_job_has_the_summary_of_each_file(run_job):
    job = run_job(SALES_FILE, ("files", ("rentals.csv", build_rentals_csv([LeaseRow()] * 2))))

    counts = {file["name"]: file["addedCount"] for file in job["summary"]["files"]}
    assert (job["state"], counts) == ("succeeded", {"sales.json": 1, "rentals.csv": 2})


def test_a_failed_job_has_the_error(run_job):
    job = run_job(("files", ("sales.json", "<html>")))

    assert job["state"] == "failed"
    assert job["error"].startswith("sales.json: an HTML page")


@pytest.mark.parametrize("file", [SALES_FILE, ("files", ("a", ""))], ids=["succeeded", "failed"])
def test_the_files_of_a_finished_job_are_deleted(run_job, isolated_settings, file):
    run_job(file)

    assert list_stored_files(isolated_settings) == []


def test_a_job_takes_its_options_from_the_query(run_job, isolated_client):
    job = run_job(SALES_FILE, dryRun="true")

    assert job["summary"]["isDryRun"]
    assert isolated_client.get("/projects/example-court").status_code == 404


def test_only_an_old_upload_with_no_job_is_deleted_as_abandoned(session, tmp_path):
    abandoned, queued, recent = (tmp_path / uuid.uuid4().hex for _ in range(3))
    unrelated = tmp_path / "backups"
    for directory in (abandoned, queued, unrelated):
        directory.mkdir()
        os.utime(directory, (0, 0))
    recent.mkdir()
    create_job(session, directory=queued, file_names=["a.csv"], options=ImportOptions())

    delete_abandoned_uploads(session, upload_directory=tmp_path)

    assert set(tmp_path.iterdir()) == {queued, recent, unrelated}
