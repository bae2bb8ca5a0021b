"""Gives each request an id and one log line."""

import logging
from time import perf_counter
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from koridor.core.logs import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
ERROR_CODE_SCOPE_KEY = "koridor.error_code"


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        # Never reset: uvicorn logs an unhandled error after this call has ended.
        current_request_id.set(request_id)
        start_time = perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            log_request(scope, status_code, perf_counter() - start_time)


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    fields = {
        "method": scope["method"],
        # The template, because a path holds staff ids and a query string holds search text.
        "route": getattr(scope.get("route"), "path", None),
        "status": status_code,
        "error_code": scope.get(ERROR_CODE_SCOPE_KEY),
        "duration_ms": round(duration_seconds * 1000, 1),
    }
    level = logging.ERROR if status_code >= 500 else logging.INFO
    logger.log(level, "request", extra={"fields": fields})
