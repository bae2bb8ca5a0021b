import asyncio
import os
import threading
from concurrent.futures import BrokenExecutor, ThreadPoolExecutor
from functools import partial

import pytest

from koridor.core.errors import ForbiddenError, RateLimitError, require_permission
from koridor.core.executors import BoundedExecutor, Executors


@pytest.fixture(scope="module")
def executors():
    executors = Executors()
    yield executors
    executors.shut_down()


def count_to(total, report_progress):
    for number in range(1, total + 1):
        report_progress(number)
    return total


async def test_export_runs_in_another_process(executors):
    assert await executors.exports.run_job(os.getpid) != os.getpid()


async def test_app_error_of_a_job_reaches_the_caller(executors):
    with pytest.raises(ForbiddenError) as raised:
        await executors.exports.run_job(require_permission, False, "denied")

    assert (raised.value.body.code, raised.value.body.message) == ("forbidden", "denied")


async def test_every_progress_report_arrives_before_the_result(executors):
    reports = []

    result = await executors.exports.run_job_with_progress(
        partial(count_to, 3), on_progress=reports.append
    )

    assert (reports, result) == ([1, 2, 3], 3)


async def test_executor_recovers_after_its_process_exits(executors):
    with pytest.raises(BrokenExecutor):
        await executors.exports.run_job(os._exit, 1)

    assert await executors.exports.run_job(abs, -1) == 1


async def test_job_beyond_the_bound_is_rate_limited():
    executor = BoundedExecutor("test", partial(ThreadPoolExecutor, 1), max_job_count=2)
    release = threading.Event()
    jobs = [asyncio.create_task(executor.run_job(release.wait)) for _ in range(3)]

    with pytest.raises(RateLimitError) as raised:
        await jobs[2]
    release.set()

    assert await asyncio.gather(*jobs[:2]) == [True, True]
    assert raised.value.body.params == {"limitName": "test", "limit": 2, "retryAfterSeconds": 5}
