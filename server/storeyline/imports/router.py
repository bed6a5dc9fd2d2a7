"""The operator's upload endpoints."""

import secrets
import shutil
import uuid
from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Depends, Query, Request
from fastapi.security import APIKeyHeader
from starlette.concurrency import run_in_threadpool

from storeyline.database import run_in_transaction
from storeyline.errors import NotFoundError, UnauthorizedError
from storeyline.imports import jobs
from storeyline.imports.schemas import ImportJobResponse, ImportOptions
from storeyline.imports.task_queue import notify_worker
from storeyline.imports.uploads import check_upload_size, store_upload
from storeyline.settings import AppSettings

operator_key_header = APIKeyHeader(
    name="X-Operator-Key", scheme_name="operatorKey", auto_error=False
)

# The endpoint reads the stream itself, since FastAPI would store a form before checking the key.
_UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["files"],
    "properties": {"files": {"type": "array", "items": {"type": "string", "format": "binary"}}},
}
_UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": _UPLOAD_SCHEMA}}}


async def check_operator_key(
    settings: AppSettings, key: Annotated[str | None, Depends(operator_key_header)]
) -> None:
    if settings.operator_key is None:
        raise NotFoundError("Uploads are disabled, because OPERATOR_KEY is not set")
    expected_key = settings.operator_key.get_secret_value().encode()
    # Starlette decodes header bytes as Latin-1.
    if not secrets.compare_digest((key or "").encode("latin-1"), expected_key):
        raise UnauthorizedError("The X-Operator-Key header is missing or wrong")


router = APIRouter(prefix="/imports", tags=["imports"], dependencies=[Depends(check_operator_key)])


@router.post("", status_code=202, openapi_extra={"requestBody": _UPLOAD_BODY})
async def create_import(
    request: Request, settings: AppSettings, options: Annotated[ImportOptions, Query()]
) -> ImportJobResponse:
    """Store the uploaded files and queue one import of them."""
    content_length = request.headers.get("content-length", "")
    if content_length.isdecimal():
        check_upload_size(int(content_length))
    directory = settings.upload_directory.absolute() / uuid.uuid4().hex
    await aiofiles.os.makedirs(directory)
    try:
        content_type = request.headers.get("content-type", "")
        file_names = await store_upload(content_type, request.stream(), directory)
        job = await run_in_transaction(
            request,
            lambda session: jobs.create_job(
                session, directory=directory, file_names=file_names, options=options
            ),
        )
    except BaseException:
        shutil.rmtree(directory, ignore_errors=True)
        raise
    await run_in_threadpool(notify_worker, settings)
    return job


@router.get("/{id}")
async def get_import(request: Request, id: uuid.UUID) -> ImportJobResponse:
    """Return a job's state, and its summary or error once it has finished."""
    return await run_in_transaction(request, lambda session: jobs.get_job(session, job_id=id))
