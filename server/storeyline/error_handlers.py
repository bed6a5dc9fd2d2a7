"""Maps exceptions to `{code, detail}` responses."""

from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from storeyline.errors import ApiError, InvalidParameterError
from storeyline.schemas import ErrorBody


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    return {
        status_code: {"model": ErrorBody, "description": HTTPStatus(status_code).phrase}
        for status_code in status_codes
    }


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse({"code": error.code, "detail": error.detail}, error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        messages = [
            f"{'.'.join(map(str, item['loc'][1:] or item['loc']))}: {item['msg']}"
            for item in error.errors()
        ]
        return build_error_response(InvalidParameterError("; ".join(messages)))
