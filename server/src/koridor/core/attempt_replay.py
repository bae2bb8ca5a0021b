import asyncio
from collections.abc import Awaitable
from time import monotonic

from koridor.core.errors import AppError


class AttemptReplay:
    """Lets an operation that is skipped take as long as the last real one, and fail as it did."""

    def __init__(self) -> None:
        self._duration_seconds = 0.0
        self._error: AppError | None = None

    async def record_attempt(self, attempt: Awaitable[None]) -> None:
        start_time = monotonic()
        try:
            await attempt
            self._error = None
        except AppError as error:
            self._error = error
            raise
        finally:
            self._duration_seconds = monotonic() - start_time

    async def replay_attempt(self) -> None:
        await asyncio.sleep(self._duration_seconds)
        if self._error is not None:
            raise self._error.with_traceback(None)
