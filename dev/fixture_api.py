"""A stand-in for the API that fails on request.

It serves every operation of the real API with a fixture built from that operation's response
schema. The `X-Fault` header selects a fault: `delay`, `serverError` or `unauthorized`.
"""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Annotated, Any, Literal

from fastapi import Depends, FastAPI, Header, Response
from fastapi.responses import JSONResponse

from storeyline.application import create_unconfigured_app
from storeyline.error_handlers import build_error_response
from storeyline.errors import ApiError, UnauthorizedError

JsonSchema = dict[str, Any]

# One second longer than the app's request timeout.
DELAY_SECONDS = 16

OPENAPI_DOCUMENT = create_unconfigured_app().openapi()

VALUES_BY_TYPE = {"boolean": False, "integer": 1, "null": None, "number": 1.0, "string": "Fixture"}
STRINGS_BY_FORMAT = {
    "date": "2026-01-01",
    "date-time": "2026-01-01T00:00:00.000Z",
    "uuid": "00000000-0000-4000-8000-000000000000",
}
STRINGS_BY_NAME_SUFFIX = {"month": "2026-01", "quarter": "2026Q1"}


def build_fixture(schema: JsonSchema, field_name: str = "") -> object:
    """Return a value that matches `schema`. A union takes its first member."""
    if "$ref" in schema:
        schema = OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if members := schema.get("anyOf") or schema.get("oneOf"):
        return build_fixture(members[0], field_name)
    if "const" in schema:
        return schema["const"]
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("format") in STRINGS_BY_FORMAT:
        return STRINGS_BY_FORMAT[schema["format"]]

    schema_type = schema.get("type", "null")
    if schema_type == "object":
        fields = schema.get("properties", {})
        return {name: build_fixture(field_schema, name) for name, field_schema in fields.items()}
    if schema_type == "array":
        return [build_fixture(schema["items"], field_name)]
    for suffix, value in STRINGS_BY_NAME_SUFFIX.items():
        if schema_type == "string" and field_name.lower().endswith(suffix):
            return value
    return VALUES_BY_TYPE[schema_type]


def create_endpoint(operation: dict[str, Any]) -> Callable[[], Awaitable[Response]]:
    success_status = min(operation["responses"])
    content = operation["responses"][success_status].get("content")

    async def send_fixture() -> Response:
        if content is None:
            return Response(status_code=int(success_status))
        fixture = build_fixture(content["application/json"]["schema"])
        return JSONResponse(fixture, status_code=int(success_status))

    return send_fixture


async def apply_fault(
    x_fault: Annotated[Literal["delay", "serverError", "unauthorized"] | None, Header()] = None,
) -> None:
    if x_fault == "delay":
        await asyncio.sleep(DELAY_SECONDS)
    elif x_fault == "serverError":
        raise ApiError("X-Fault is serverError")
    elif x_fault == "unauthorized":
        raise UnauthorizedError("X-Fault is unauthorized")


def create_app() -> FastAPI:
    app = FastAPI(title="Fixture API", dependencies=[Depends(apply_fault)])
    app.add_exception_handler(ApiError, lambda request, error: build_error_response(error))
    for path, operations in OPENAPI_DOCUMENT["paths"].items():
        for method, operation in operations.items():
            app.add_api_route(path, create_endpoint(operation), methods=[method])
    return app


app = create_app()
