import json
from uuid import uuid4

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy.orm import Session

from storeyline.database import create_database_engine
from storeyline.openapi import render_openapi_document
from tests import factories
from tests.support import (
    SERVER_DIRECTORY,
    build_settings,
    create_migrated_database,
    run_api_process,
    sign_in,
)

DOCUMENT = render_openapi_document()
SCHEMA = schemathesis.openapi.from_dict(json.loads(DOCUMENT))
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
PROJECT_ID = "example-court"


@pytest.fixture(scope="module")
def api_client(running_mailbox, tmp_path_factory):
    """A client of an API process whose data set has one project with every kind of record."""
    with create_migrated_database() as database_url:
        engine = create_database_engine(database_url)
        with Session(engine) as session, session.begin():
            project = factories.create_project(session, id=PROJECT_ID)
            factories.create_sales(session, project)
            factories.create_rentals(session, project)
            factories.create_listing(session, project)
            factories.publish_dataset(session)
        engine.dispose()
        settings = build_settings(database_url, smtp_url=running_mailbox.url)
        with run_api_process(settings, tmp_path_factory.mktemp("logs") / "api.log") as client:
            yield client


def test_committed_document_is_current():
    committed_document = (SERVER_DIRECTORY / "openapi.json").read_text()

    assert committed_document == DOCUMENT, "openapi.json is stale; run `npm run generate`"


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_get_documented_responses(api_client, mailbox, operation):
    headers = sign_in(api_client, mailbox, f"{uuid4()}@example.com")
    cases = operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE)
    if operation.path.startswith("/projects/"):
        [parameter] = operation.path_parameters
        cases |= operation.as_strategy(path_parameters={parameter.name: PROJECT_ID})

    @hypothesis.seed(0)
    @hypothesis.settings(
        max_examples=20,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases)
    def check_response(case):
        case.call_and_validate(str(api_client.base_url), headers=headers, checks=CHECKS)

    check_response()
