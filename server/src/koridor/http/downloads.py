"""Routes that answer with a file."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing, suppress
from typing import Any

from fastapi import Response
from fastapi.responses import StreamingResponse
from starlette.types import Message, Send

from koridor.http.body_limit import STALL_TIMEOUT_SECONDS

XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class ChunkedResponse(StreamingResponse):
    """Holds one chunk at a time, and drops a client that has stopped reading."""

    body_iterator: AsyncGenerator[bytes, None]

    async def stream_response(self, send: Send) -> None:
        async def send_with_timeout(message: Message) -> None:
            async with asyncio.timeout(STALL_TIMEOUT_SECONDS):
                await send(message)

        with suppress(TimeoutError):
            async with aclosing(self.body_iterator):
                await super().stream_response(send_with_timeout)


def describe_download(mime_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route whose body is a file of `mime_type`."""
    return {200: {"content": {mime_type: {"schema": {"type": "string", "format": "binary"}}}}}


def create_download_response(content: bytes, *, mime_type: str, file_name: str) -> Response:
    """`file_name` is not escaped, so it must not hold user input."""
    headers = {"Content-Disposition": f"attachment; filename={file_name}"}
    return Response(content, media_type=mime_type, headers=headers)
