"""Limits request bodies while they stream, with an error that names the limit.

Starlette's RequestBodyLimitMiddleware answers in plain text, without the limit or an error code.
"""

from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from koridor.core.errors import CoreErrorCode, PayloadTooLargeError

MAX_JSON_BODY_BYTES = 1024 * 1024
# A transfer in either direction ends after this long without progress.
STALL_TIMEOUT_SECONDS = 30
LIMIT_SCOPE_KEY = "koridor.max_body_bytes"


def set_body_limit(request: Request, max_bytes: int) -> None:
    """Replace the default limit. An upload route calls this after authentication."""
    request.scope[LIMIT_SCOPE_KEY] = max_bytes


def require_size_within_limit(scope: Scope, size_bytes: int) -> None:
    max_bytes = scope.get(LIMIT_SCOPE_KEY, MAX_JSON_BODY_BYTES)
    if size_bytes > max_bytes:
        raise PayloadTooLargeError(
            CoreErrorCode.PAYLOAD_TOO_LARGE,
            f"request body exceeds {max_bytes} bytes",
            maxBytes=max_bytes,
        )


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            require_size_within_limit(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            require_size_within_limit(scope, received_bytes)
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
