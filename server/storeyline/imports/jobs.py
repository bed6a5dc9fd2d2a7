"""The state of upload jobs. It lives in a table, because the default broker never redelivers."""

import shutil
import time
import uuid
from contextlib import suppress
from pathlib import Path

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from storeyline.errors import NotFoundError
from storeyline.imports.locks import IS_QUEUE_IDLE
from storeyline.imports.models import ImportJob
from storeyline.imports.schemas import ImportJobResponse, ImportOptions

INTERRUPTED_MESSAGE = "The worker stopped or lost the database. Nothing was changed; upload again."
ABANDONED_UPLOAD_SECONDS = 24 * 60 * 60
# The hexadecimal form of a UUID, so that nothing else in the upload directory is deleted.
_JOB_DIRECTORY_PATTERN = "[0-9a-f]" * 32


def create_job(
    session: Session, *, directory: Path, file_names: list[str], options: ImportOptions
) -> ImportJobResponse:
    job = ImportJob(
        id=uuid.uuid4(),
        state="queued",
        file_names=file_names,
        options=options.model_dump(),
        directory=str(directory),
    )
    session.add(job)
    session.flush()
    return ImportJobResponse.model_validate(job)


def get_job(session: Session, *, job_id: uuid.UUID) -> ImportJobResponse:
    """Return a job, first marking it as failed if its worker died."""
    if session.scalar(select(IS_QUEUE_IDLE)):
        fail_interrupted_jobs(session)
    job = session.get(ImportJob, job_id)
    if job is None:
        raise NotFoundError(f"No import job has the id {job_id}")
    return ImportJobResponse.model_validate(job)


def claim_next_job(session: Session) -> ImportJob | None:
    """Mark the oldest queued job as running. The caller holds the queue lock."""
    queued = select(ImportJob).where(ImportJob.state == "queued")
    job = session.scalar(queued.order_by(ImportJob.created_at).limit(1))
    if job:
        job.state = "running"
    return job


def fail_interrupted_jobs(session: Session) -> None:
    """Fail every running job. The caller has established that no worker is running one."""
    fail_jobs(session, ImportJob.state == "running", error=INTERRUPTED_MESSAGE)


def fail_jobs(session: Session, condition: ColumnElement[bool], *, error: str) -> None:
    """Record `error` on the jobs that meet `condition`, and delete their files."""
    statement = (
        update(ImportJob)
        .where(condition)
        .values(state="failed", error=error, finished_at=func.now())
        .returning(ImportJob.directory)
    )
    for directory in session.scalars(statement):
        shutil.rmtree(directory, ignore_errors=True)


def delete_abandoned_uploads(session: Session, *, upload_directory: Path) -> None:
    """Delete the old directories that no unfinished job owns, which a killed process leaves."""
    unfinished = select(ImportJob.directory).where(ImportJob.state.in_(("queued", "running")))
    owned_names = {Path(directory).name for directory in session.scalars(unfinished)}
    for directory in upload_directory.glob(_JOB_DIRECTORY_PATTERN):
        # The API deletes the directory of a failed upload at any time.
        with suppress(FileNotFoundError):
            age_seconds = time.time() - directory.stat().st_mtime
            if directory.name not in owned_names and age_seconds > ABANDONED_UPLOAD_SECONDS:
                shutil.rmtree(directory, ignore_errors=True)
