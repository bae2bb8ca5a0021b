"""Reads the multipart body of `POST /files`."""

import asyncio
from collections.abc import AsyncGenerator
from dataclasses import dataclass
from functools import partial
from typing import Any, BinaryIO

from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect, Request

from koridor.core.errors import (
    CoreErrorCode,
    InvalidInputError,
    PayloadTooLargeError,
    RequestTimeoutError,
)
from koridor.core.file_store import CHUNK_BYTES
from koridor.core.validation import convert_validation_errors
from koridor.files.errors import FileErrorCode
from koridor.files.schemas import FileUploadFields
from koridor.http.body_limit import STALL_TIMEOUT_SECONDS, set_body_limit

MAX_FILE_BYTES = 20 * 1024 * 1024
# The file, plus the text fields, part headers and boundaries.
MAX_FORM_BYTES = MAX_FILE_BYTES + 16 * 1024
UPLOAD_TIMEOUT_SECONDS = 15 * 60
# Above a phone's Wi-Fi. Parsing a faster upload would take most of the event loop's time.
MAX_BYTES_PER_SECOND = 32 * 1024 * 1024


@dataclass(frozen=True)
class Upload:
    fields: FileUploadFields
    declared_mime_type: str
    content: bytes


class InMemoryMultiPartParser(MultiPartParser):
    # The default spools a file above 1 MB to disk, in plaintext.
    spool_max_size = MAX_FORM_BYTES


def describe_upload_body() -> dict[str, Any]:
    """Return the OpenAPI request body. FastAPI reads a declared body before authentication."""
    schema = FileUploadFields.model_json_schema()
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    schema["required"].append("file")
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}


def get_max_body_size(request: Request) -> int:
    return min(int(request.headers.get("content-length", MAX_FORM_BYTES)), MAX_FORM_BYTES)


async def read_upload(request: Request) -> Upload:
    form = await parse_form(request)
    try:
        return await validate_form(form)
    finally:
        await form.close()


async def parse_form(request: Request) -> FormData:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise create_form_error("Content-Type must be multipart/form-data")
    set_body_limit(request, MAX_FORM_BYTES)
    parser = InMemoryMultiPartParser(
        request.headers, stream_body(request), max_files=1, max_fields=10
    )
    try:
        async with asyncio.timeout(UPLOAD_TIMEOUT_SECONDS):
            return await parser.parse()
    except TimeoutError as error:
        raise RequestTimeoutError(
            FileErrorCode.UPLOAD_TIMEOUT,
            f"body stalled for {STALL_TIMEOUT_SECONDS} s or took over {UPLOAD_TIMEOUT_SECONDS} s",
        ) from error
    except PayloadTooLargeError as error:
        raise create_size_error() from error
    except (MultiPartException, ClientDisconnect, ValueError) as error:
        raise create_form_error("body is not a complete multipart form with one file") from error


async def stream_body(request: Request) -> AsyncGenerator[bytes, None]:
    chunks = request.stream()
    while chunk := await asyncio.wait_for(anext(chunks, b""), STALL_TIMEOUT_SECONDS):
        yield chunk
        await asyncio.sleep(len(chunk) / MAX_BYTES_PER_SECOND)


async def validate_form(form: FormData) -> Upload:
    try:
        fields = FileUploadFields.model_validate(dict(form))
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error
    file_part = form.get("file")
    if not isinstance(file_part, UploadFile):
        raise create_form_error("form has no part named 'file' with a filename")
    content = await asyncio.to_thread(read_in_chunks, file_part.file)
    if len(content) > MAX_FILE_BYTES:
        raise create_size_error()
    if not content:
        raise InvalidInputError(FileErrorCode.FILE_EMPTY, "file has 0 bytes", field="file")
    return Upload(fields, file_part.content_type or "", content)


def read_in_chunks(file: BinaryIO) -> bytes:
    """A single `read` would hold the GIL while it copies; `join` releases it."""
    return b"".join(iter(partial(file.read, CHUNK_BYTES), b""))


def create_form_error(message: str) -> InvalidInputError:
    return InvalidInputError(CoreErrorCode.INVALID_INPUT, message, field="file")


def create_size_error() -> PayloadTooLargeError:
    return PayloadTooLargeError(
        FileErrorCode.FILE_TOO_LARGE,
        f"file exceeds {MAX_FILE_BYTES} bytes",
        maxBytes=MAX_FILE_BYTES,
    )
