"""JSON logs that hold no sign-in code, token, email address or query string."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def describe_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the types and stack frames of the exception and its causes.

    Messages are omitted, because database, SMTP and validation errors quote their input.
    """
    exc_info = event.pop("exc_info", None)
    error = sys.exception() if exc_info is True else exc_info
    if isinstance(error, tuple):
        error = error[1]
    chain: list[BaseException] = []
    while isinstance(error, BaseException) and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    if chain:
        event["exceptions"] = [
            {
                "type": f"{type(item).__module__}.{type(item).__qualname__}",
                "frames": [
                    f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                    for frame, line_number in traceback.walk_tb(item.__traceback__)
                ],
            }
            for item in chain
        ]
    return event


def is_free_of_request_target(record: logging.LogRecord) -> bool:
    """Uvicorn logs WebSocket handshakes, query string included, outside its access log."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging() -> None:
    """Write structlog and standard-library records to stderr, one JSON object per line."""
    processors: list[structlog.typing.Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.addFilter(is_free_of_request_target)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)

    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # RequestLogMiddleware replaces the access log, whose lines include the query string.
    logging.getLogger("uvicorn.access").handlers.clear()
    logging.getLogger("uvicorn.access").propagate = False
