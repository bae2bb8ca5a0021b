"""Storage of opaque bytes by key. Callers encrypt before writing."""

from contextlib import suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os


class FileStore(Protocol):
    async def write_file(self, key: str, content: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes: ...

    async def delete_file(self, key: str) -> None: ...


class DiskFileStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write_file(self, key: str, content: bytes) -> None:
        await aiofiles.os.makedirs(self._directory, exist_ok=True)
        async with aiofiles.open(self._directory / key, "wb") as file:
            await file.write(content)

    async def read_file(self, key: str) -> bytes:
        async with aiofiles.open(self._directory / key, "rb") as file:
            return await file.read()

    async def delete_file(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._directory / key)
