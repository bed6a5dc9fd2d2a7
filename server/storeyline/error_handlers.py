"""Maps exceptions to `{code, detail}` responses."""

import json
from typing import Any

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from storeyline.errors import ApiError, InvalidParameterError
from storeyline.schemas import ErrorBody

MAX_REPORTED_ERROR_COUNT = 10

# Codes of the errors that the framework raises.
CODE_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `status_codes` in OpenAPI."""
    # HTTPStatus phrases differ between Python versions, and the document must not.
    description = "An error; `code` names the cause"
    return {code: {"model": ErrorBody, "description": description} for code in status_codes}


def build_error_response(error: ApiError) -> Response:
    # json.dumps escapes non-ASCII text, so a lone surrogate quoted from the input is encodable.
    body = json.dumps({"code": error.code, "detail": error.detail, **error.extra_fields})
    return Response(body, error.status_code, error.headers, media_type="application/json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, exception: HTTPException) -> Response:
        if exception.status_code == status.HTTP_304_NOT_MODIFIED:
            return Response(status_code=exception.status_code, headers=exception.headers)
        error = ApiError(exception.detail)
        error.status_code = exception.status_code
        error.code = CODE_BY_STATUS.get(exception.status_code, "bad_request")
        error.headers.update(exception.headers or {})
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        messages = [
            f"{'.'.join(map(str, item['loc'][1:] or item['loc']))}: "
            f"{item['msg'].removeprefix('Value error, ')}"
            for item in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        ]
        return build_error_response(InvalidParameterError("; ".join(messages)))
