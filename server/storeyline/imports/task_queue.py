"""Configures Celery for the worker and for the API, which only sends tasks."""

import structlog
from celery import Celery
from kombu.exceptions import KombuError
from sqlalchemy import column, delete, inspect, table
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from storeyline.database import build_connection_url
from storeyline.settings import WorkerSettings

RUN_IMPORTS_TASK = "storeyline.run_queued_imports"

logger = structlog.get_logger()


def create_celery_app(settings: WorkerSettings) -> Celery:
    app = Celery("storeyline", set_as_current=False)
    app.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_concurrency=1,
        worker_prefetch_multiplier=1,
        # In kilobytes. Replacing the process after a large import returns its memory.
        worker_max_memory_per_child=300_000,
    )
    if settings.celery_broker_url:
        app.conf.broker_url = settings.celery_broker_url
    else:
        url = build_connection_url(settings.database_url).set(drivername="postgresql+psycopg")
        app.conf.broker_url = f"sqla+{url.render_as_string(hide_password=False)}"
        app.conf.broker_transport_options = {"pool_pre_ping": True}
    return app


def notify_worker(settings: WorkerSettings) -> None:
    """Ask a worker to run the queued jobs. If the broker is down, the periodic run finds them."""
    try:
        with (
            create_celery_app(settings) as app,
            app.connection_for_write(transport_options={"max_retries": 0}) as connection,
        ):
            app.send_task(RUN_IMPORTS_TASK, connection=connection)
    except (KombuError, SQLAlchemyError, OSError):
        logger.exception("import_task_not_sent")


def delete_delivered_messages(session: Session) -> None:
    """Kombu's SQLAlchemy transport hides a delivered message but never deletes it."""
    messages = table("kombu_message", column("visible"))
    if inspect(session.connection()).has_table(messages.name):
        session.execute(delete(messages).where(messages.c.visible.is_(False)))
