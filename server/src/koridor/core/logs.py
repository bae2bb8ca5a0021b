"""JSON logs, one object per line, with no codes, tokens or personal data."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from logging.config import dictConfig

from koridor.core.errors import AppError

# Background tasks inherit the value from the request that started them.
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# Attributes of OSError and of asyncpg's errors that never hold row values.
SAFE_ERROR_ATTRIBUTES = ("strerror", "sqlstate", "table_name", "constraint_name")
MAX_ERROR_CHAIN_LENGTH = 10


class JsonFormatter(logging.Formatter):
    """Adds the mapping passed as `extra={"fields": ...}` to the line."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            # asyncio and uvicorn append the text of an exception on further lines.
            "message": record.getMessage().partition("\n")[0],
            "process_id": record.process,
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["errors"] = describe_error_chain(record.exc_info[1])
        return json.dumps(entry)


def describe_error_chain(error: BaseException | None) -> list[dict[str, object]]:
    descriptions: list[dict[str, object]] = []
    while error is not None and len(descriptions) < MAX_ERROR_CHAIN_LENGTH:
        descriptions.append(describe_error(error))
        error = error.__cause__
    return descriptions


def describe_error(error: BaseException) -> dict[str, object]:
    """Omit `str(error)`, which may quote input or PostgreSQL's DETAIL."""
    attributes = {name: getattr(error, name, None) for name in SAFE_ERROR_ATTRIBUTES}
    if isinstance(error, AppError):
        attributes["code"] = error.body.code
    return {
        "type": type(error).__name__,
        **{name: value for name, value in attributes.items() if isinstance(value, str)},
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def configure_logging() -> None:
    # No line holds the name of a thread or a process, and every request logs one.
    logging.logThreads = logging.logMultiprocessing = False
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "koridor": {"level": "INFO"},
                # At INFO, uvicorn logs query strings and client addresses.
                "uvicorn": {"level": "WARNING", "propagate": True},
                "uvicorn.access": {"level": "WARNING"},
                "uvicorn.error": {"level": "WARNING"},
                # Without a level, these two add a plain-text handler of their own.
                "socketio.server": {"level": "ERROR"},
                "engineio.server": {"level": "ERROR"},
            },
        }
    )
