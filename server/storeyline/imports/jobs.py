"""The state of upload jobs. It lives in a table, because the default broker never redelivers."""

import shutil
import uuid
from pathlib import Path

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from storeyline.errors import NotFoundError
from storeyline.imports.locks import IS_QUEUE_IDLE
from storeyline.imports.models import ImportJob
from storeyline.imports.schemas import ImportJobResponse, ImportOptions

INTERRUPTED_MESSAGE = "The worker stopped or lost the database. Nothing was changed; upload again."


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
