"""Celery entry point: `celery --app storeyline.worker worker --beat`."""

from datetime import timedelta

from celery.signals import setup_logging, worker_ready
from sqlalchemy.orm import Session

from storeyline.accounts.service import delete_expired_credentials
from storeyline.database import create_database_engine
from storeyline.imports.job_runner import run_queued_jobs
from storeyline.imports.jobs import delete_abandoned_uploads
from storeyline.imports.task_queue import (
    RUN_IMPORTS_TASK,
    create_celery_app,
    delete_delivered_messages,
)
from storeyline.logs import configure_logging
from storeyline.settings import WorkerSettings

DELETE_EXPIRED_TASK = "storeyline.delete_expired_rows"

settings = WorkerSettings()
# Only tasks connect, so a forked process inherits no connection.
engine = create_database_engine(settings.database_url)
app = create_celery_app(settings)
app.conf.beat_schedule = {
    # Picks up a job whose message was lost.
    "run_queued_imports": {"task": RUN_IMPORTS_TASK, "schedule": timedelta(minutes=1)},
    "delete_expired_rows": {"task": DELETE_EXPIRED_TASK, "schedule": timedelta(hours=1)},
}


def run_queued_imports() -> None:
    run_queued_jobs(engine)


def delete_expired_rows() -> None:
    with Session(engine) as session, session.begin():
        delete_expired_credentials(session)
        delete_delivered_messages(session)
        delete_abandoned_uploads(session, upload_directory=settings.upload_directory)


app.task(run_queued_imports, name=RUN_IMPORTS_TASK)
app.task(delete_expired_rows, name=DELETE_EXPIRED_TASK)
setup_logging.connect(lambda **_arguments: configure_logging(), weak=False)
worker_ready.connect(lambda **_arguments: app.send_task(RUN_IMPORTS_TASK), weak=False)
