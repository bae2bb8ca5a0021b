"""Storage of opaque bytes by key. Callers encrypt before writing."""

import asyncio
import os
from collections.abc import AsyncGenerator, Iterable
from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import uuid4

import aiofiles
import aiofiles.os

CHUNK_BYTES = 256 * 1024


class FileStore(Protocol):
    """Every method raises OSError when the storage fails."""

    async def write_file(self, key: str, chunks: Iterable[bytes]) -> None:
        """`chunks` may compute each chunk on demand, so consume it outside the event loop."""

    async def read_file(self, key: str) -> bytes: ...

    def stream_file(self, key: str) -> AsyncGenerator[bytes, None]:
        """Yield chunks of CHUNK_BYTES; only the last is shorter."""

    async def delete_file(self, key: str) -> None: ...


class DiskFileStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write_file(self, key: str, chunks: Iterable[bytes]) -> None:
        """Replace `key` atomically, so that a reader never sees a partial write."""
        await aiofiles.os.makedirs(self._directory, exist_ok=True)
        temporary_key = f"{key}.{uuid4().hex}.partial"
        try:
            async with aiofiles.open(self._directory / temporary_key, "wb") as file:
                await file.writelines(chunks)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await aiofiles.os.replace(self._directory / temporary_key, self._directory / key)
        finally:
            await self.delete_file(temporary_key)

    async def read_file(self, key: str) -> bytes:
        async with aiofiles.open(self._directory / key, "rb") as file:
            return await file.read()

    async def stream_file(self, key: str) -> AsyncGenerator[bytes, None]:
        async with aiofiles.open(self._directory / key, "rb") as file:
            while chunk := await file.read(CHUNK_BYTES):
                yield chunk

    async def delete_file(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._directory / key)
