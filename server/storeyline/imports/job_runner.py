"""Runs queued upload jobs, in the order of their upload."""

import shutil
from pathlib import Path

import psycopg
import structlog
from sqlalchemy import Engine, func
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from storeyline.imports import jobs
from storeyline.imports.errors import ImportFailedError
from storeyline.imports.files import InputFile
from storeyline.imports.locks import hold_queue_lock
from storeyline.imports.models import ImportJob
from storeyline.imports.schemas import ImportOptions
from storeyline.imports.service import run_import
from storeyline.imports.uploads import get_stored_path

logger = structlog.get_logger()


def run_queued_jobs(engine: Engine) -> None:
    with hold_queue_lock(engine) as connection, Session(connection) as session:
        jobs.fail_interrupted_jobs(session)
        while job := jobs.claim_next_job(session):
            session.commit()
            _run_job(session, job)
        session.commit()


def _run_job(session: Session, job: ImportJob) -> None:
    """Commit the job's result in the same transaction as its data."""
    job_id, directory = job.id, Path(job.directory)
    files = [
        InputFile(get_stored_path(directory, index), name)
        for index, name in enumerate(job.file_names)
    ]
    try:
        summary = run_import(session, files=files, options=ImportOptions(**job.options))
        job.state, job.summary = "succeeded", summary.model_dump()
        job.finished_at = func.clock_timestamp()
        session.commit()
    except ImportFailedError as error:
        session.rollback()
        jobs.fail_jobs(session, ImportJob.id == job_id, error=str(error))
    except (OperationalError, psycopg.OperationalError):
        # The queue lock may be lost with the connection, so the job counts as interrupted.
        raise
    except Exception as error:
        logger.exception("import_job_crashed", job_id=str(job_id))
        session.rollback()
        message = f"Unexpected {type(error).__name__}; see the worker's log. Nothing was changed."
        jobs.fail_jobs(session, ImportJob.id == job_id, error=message)
    session.commit()
    shutil.rmtree(directory, ignore_errors=True)
