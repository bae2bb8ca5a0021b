from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.domain import ScheduledJob


async def start_job(context: AppContext, job: ScheduledJob) -> None:
    # APScheduler cancels running jobs at shutdown; a background task is awaited instead.
    context.background_tasks.start_task(partial(job.run, context))


@contextmanager
def run_scheduler(context: AppContext, jobs: Sequence[ScheduledJob]) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            start_job,
            "interval",
            args=[context, job],
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
