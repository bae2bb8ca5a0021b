"""Bounded executors for CPU-bound work. Each kind has its own, so one cannot delay another."""

import asyncio
import multiprocessing
from collections.abc import Callable
from concurrent.futures import (
    BrokenExecutor,
    Executor,
    ProcessPoolExecutor,
    ThreadPoolExecutor,
)
from functools import partial
from typing import ParamSpec, TypeVar

from koridor.core.errors import create_rate_limit_error
from koridor.core.pool_process import call_with_reporter, initialize_process

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")
ProgressT = TypeVar("ProgressT")

RETRY_AFTER_SECONDS = 5


class BoundedExecutor:
    """Answers 429 when `max_job_count` jobs are running or waiting. Its pool starts on demand."""

    def __init__(
        self, name: str, create_pool: Callable[[], Executor], *, max_job_count: int
    ) -> None:
        self._name = name
        self._create_pool = create_pool
        self._max_job_count = max_job_count
        self._pool: Executor | None = None
        self._job_count = 0

    async def run_job(
        self,
        function: Callable[ParametersT, ResultT],
        *args: ParametersT.args,
        **kwargs: ParametersT.kwargs,
    ) -> ResultT:
        """For a process pool, `function`, its arguments and its result must be picklable."""
        if self._job_count >= self._max_job_count:
            raise create_rate_limit_error(
                self._name, limit=self._max_job_count, retry_after_seconds=RETRY_AFTER_SECONDS
            )
        pool = self._pool = self._pool or self._create_pool()
        self._job_count += 1
        try:
            return await asyncio.wrap_future(pool.submit(function, *args, **kwargs))
        except BrokenExecutor:
            # After one of its processes is killed, a pool rejects every job.
            if self._pool is pool:
                self._pool = None
            raise
        finally:
            self._job_count -= 1

    async def run_job_with_progress(
        self,
        function: Callable[[Callable[[ProgressT], None]], ResultT],
        *,
        on_progress: Callable[[ProgressT], None],
    ) -> ResultT:
        """Run `function(report_progress)`, and pass each report to `on_progress` on the event loop.

        After this call is cancelled, the next report raises BrokenPipeError, which ends the job.
        """
        loop = asyncio.get_running_loop()
        receiver, sender = multiprocessing.Pipe(duplex=False)

        def forward_reports() -> None:
            while receiver.poll():
                on_progress(receiver.recv())

        with receiver, sender:
            loop.add_reader(receiver, forward_reports)
            try:
                result = await self.run_job(call_with_reporter, function, sender)
            finally:
                loop.remove_reader(receiver)
            forward_reports()
        return result

    def shut_down(self) -> None:
        if self._pool is not None:
            self._pool.shutdown(wait=False, cancel_futures=True)
            self._pool = None


def create_process_pool(process_count: int) -> Executor:
    # A forked child would inherit the worker's sockets and database connections.
    return ProcessPoolExecutor(
        process_count, multiprocessing.get_context("spawn"), initializer=initialize_process
    )


class Executors:
    """Pillow releases the GIL, so images use threads. Pure Python work needs a process."""

    def __init__(self) -> None:
        self.images = BoundedExecutor(
            "images", partial(ThreadPoolExecutor, 1, "images"), max_job_count=64
        )
        # An export may hold a database connection while it waits, so few may wait.
        self.exports = BoundedExecutor("exports", partial(create_process_pool, 1), max_job_count=4)
        self.solver = BoundedExecutor("solver", partial(create_process_pool, 2), max_job_count=4)

    def shut_down(self) -> None:
        for executor in (self.images, self.exports, self.solver):
            executor.shut_down()
