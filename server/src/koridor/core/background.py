"""Side effects whose failure must not fail the write that caused them."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

logger = logging.getLogger(__name__)


async def run_side_effect(callback: Callable[[], Awaitable[object]]) -> None:
    try:
        await callback()
    except Exception:
        logger.exception("side effect failed")


class BackgroundTasks:
    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()
        # Set at shutdown. A task that could run for long checks it and returns.
        self.is_stopping = False

    def start_task(self, callback: Callable[[], Awaitable[object]]) -> None:
        task = asyncio.create_task(run_side_effect(callback))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    async def stop_tasks(self) -> None:
        self.is_stopping = True
        await self.wait_until_idle()
