import asyncio
from uuid import uuid4

import pytest
from limits import RateLimitItemPerHour

from koridor.core.errors import RateLimitError
from koridor.core.request_limits import ConcurrencyLimit, RateLimit
from tests.support.users import build_item


async def use_slot(limit, key):
    async with limit.hold_slot(key):
        return key


def create_limit(*, max_waiting=1, timeout_seconds=60):
    return ConcurrencyLimit(
        "test", max_running=1, max_waiting=max_waiting, timeout_seconds=timeout_seconds
    )


@pytest.fixture
def allow_transactions(context, monkeypatch):
    def replace_rate(count):
        rate_limit = RateLimit("transactions", RateLimitItemPerHour(count))
        monkeypatch.setattr(context.limits, "transaction_rate", rate_limit)

    return replace_rate


async def test_call_beyond_the_queue_is_rejected():
    limit = create_limit(max_waiting=0)

    async with limit.hold_slot("a"):
        with pytest.raises(RateLimitError):
            await use_slot(limit, "a")


async def test_waiting_call_is_rejected_after_the_timeout():
    limit = create_limit(timeout_seconds=0)

    async with limit.hold_slot("a"):
        with pytest.raises(RateLimitError):
            await use_slot(limit, "a")


async def test_another_key_does_not_wait():
    limit = create_limit(max_waiting=0)

    async with limit.hold_slot("a"):
        assert await use_slot(limit, "b") == "b"


async def test_failed_call_frees_its_slot():
    limit = create_limit(max_waiting=0)
    with pytest.raises(ZeroDivisionError):
        async with limit.hold_slot("a"):
            raise ZeroDivisionError

    assert await use_slot(limit, "a") == "a"


async def test_request_past_the_rate_names_the_limit_and_the_wait(nurse, allow_transactions):
    allow_transactions(1)
    await nurse.get("/organization")

    response = await nurse.get("/organization")

    params = response.json()["params"]
    assert (response.status_code, params["limitName"], params["limit"]) == (429, "transactions", 1)
    assert response.headers["Retry-After"] == str(params["retryAfterSeconds"])


async def test_rate_of_one_person_does_not_limit_another(nurse, colleague, allow_transactions):
    allow_transactions(1)
    await nurse.get("/organization")

    assert (await colleague.get("/organization")).status_code == 200


async def test_batch_cut_off_by_the_rate_applies_once_when_resent(
    nurse, task_id, allow_transactions
):
    items = [build_item("task.comment", task_id, {"text": text}) for text in "ab"]
    allow_transactions(1)
    rejection = await nurse.post("/sync/outbox", json={"items": items})

    allow_transactions(10)
    await nurse.send_items(*items)

    events = (await nurse.get_json("/tasks/events", taskIds=task_id))["items"]
    assert rejection.status_code == 429
    assert [event["kind"] for event in events] == ["create", "comment", "comment"]


async def test_replay_of_500_rejected_edits_meets_no_limit(nurse):
    """A rejected edit takes two transactions, and an accepted one takes one."""
    batches = [
        [build_item("task.comment", uuid4(), {"text": "a"}) for _ in range(100)] for _ in range(5)
    ]

    responses = [await nurse.post("/sync/outbox", json={"items": items}) for items in batches]

    assert [response.status_code for response in responses] == [200] * 5


async def test_fifty_simultaneous_reads_of_one_person_succeed(nurse):
    responses = await asyncio.gather(*(nurse.get("/home") for _ in range(50)))

    assert {response.status_code for response in responses} == {200}
