"""File content: normalised, encrypted and kept in the FileStore, all off the event loop."""

import logging
import re
from collections.abc import AsyncGenerator, Iterator
from contextlib import aclosing, contextmanager
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from koridor.core.context import AppContext
from koridor.core.encryption import DECRYPTION_ERRORS
from koridor.core.errors import ConflictError, UnavailableError
from koridor.core.file_store import CHUNK_BYTES
from koridor.files.errors import FileErrorCode
from koridor.files.images import MIME_TYPES_BY_FORMAT, is_image, normalize_image

logger = logging.getLogger(__name__)

DEFAULT_MIME_TYPE = "application/octet-stream"
MIME_TYPE_PATTERN = re.compile(r"[a-z0-9.+-]{1,127}/[a-z0-9.+_-]{1,127}")


class FileVariant(StrEnum):
    ORIGINAL = auto()
    THUMBNAIL = auto()


@dataclass(frozen=True)
class FileContent:
    variants: dict[FileVariant, bytes]
    mime_type: str
    width: int | None = None
    height: int | None = None


def get_storage_key(file_id: UUID, variant: FileVariant) -> str:
    return f"{file_id}.{variant}"


async def prepare_content(
    context: AppContext, content: bytes, *, declared_mime_type: str
) -> FileContent:
    """The bytes decide whether a file is an image; `declared_mime_type` only labels documents."""
    if not is_image(content):
        return FileContent({FileVariant.ORIGINAL: content}, parse_document_type(declared_mime_type))
    image = await context.executors.images.run_job(normalize_image, content)
    variants = {FileVariant.ORIGINAL: image.content, FileVariant.THUMBNAIL: image.thumbnail}
    return FileContent(variants, image.mime_type, image.width, image.height)


def parse_document_type(declared_mime_type: str) -> str:
    mime_type = declared_mime_type.partition(";")[0].strip().lower()
    if MIME_TYPE_PATTERN.fullmatch(mime_type) and mime_type not in MIME_TYPES_BY_FORMAT.values():
        return mime_type
    return DEFAULT_MIME_TYPE


async def write_content(context: AppContext, file_id: UUID, content: FileContent) -> None:
    for variant, plaintext in content.variants.items():
        chunks = context.cipher.encrypt_chunks(split_into_chunks(plaintext))
        with convert_store_errors():
            await context.file_store.write_file(get_storage_key(file_id, variant), chunks)


def split_into_chunks(content: bytes) -> Iterator[bytes]:
    """Encrypting or copying 20 MB in one call holds the GIL, and so stalls the event loop."""
    for offset in range(0, len(content), CHUNK_BYTES):
        yield content[offset : offset + CHUNK_BYTES]


async def read_content(context: AppContext, file_id: UUID, variant: FileVariant) -> bytes:
    return b"".join([chunk async for chunk in stream_content(context, file_id, variant)])


async def verify_content(context: AppContext, file_id: UUID, variant: FileVariant) -> int:
    """Return the size in bytes. A damaged file fails here, before a response has started."""
    return sum([len(chunk) async for chunk in stream_content(context, file_id, variant)])


async def stream_content(
    context: AppContext, file_id: UUID, variant: FileVariant
) -> AsyncGenerator[bytes, None]:
    key = get_storage_key(file_id, variant)
    try:
        with convert_store_errors():
            async with aclosing(context.file_store.stream_file(key)) as encrypted_chunks:
                async for chunk in context.cipher.decrypt_chunks(encrypted_chunks):
                    yield chunk
    except DECRYPTION_ERRORS as error:
        logger.error("file %s is unreadable: %s", key, type(error).__name__)
        raise ConflictError(FileErrorCode.FILE_UNREADABLE, f"{key} cannot be decrypted") from error


async def delete_content(context: AppContext, file_id: UUID) -> None:
    for variant in FileVariant:
        await context.file_store.delete_file(get_storage_key(file_id, variant))


@contextmanager
def convert_store_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("file store unavailable: %s", error)
        raise UnavailableError(
            FileErrorCode.FILE_STORE_UNAVAILABLE, f"file store unavailable: {error.strerror}"
        ) from error
