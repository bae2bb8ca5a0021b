"""What one caller may use of one worker. docs/security-and-privacy.md lists every value."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Hashable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from math import ceil
from time import time
from uuid import UUID

from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from koridor.core.errors import RateLimitError, create_rate_limit_error

RETRY_AFTER_SECONDS = 2
# Paces a caller who ignores Retry-After, because the rejected call still holds its slot.
REJECTION_DELAY_SECONDS = 0.05


@dataclass
class SlotQueue:
    semaphore: asyncio.Semaphore
    # Running and waiting.
    call_count: int = 0


class ConcurrencyLimit:
    """Runs `max_running` calls of a key at once. Others wait in order, or get a 429."""

    def __init__(
        self, name: str, *, max_running: int, max_waiting: int, timeout_seconds: float
    ) -> None:
        self._name = name
        self._max_running = max_running
        self._max_waiting = max_waiting
        self._timeout_seconds = timeout_seconds
        self._queues: dict[Hashable, SlotQueue] = {}

    @asynccontextmanager
    async def hold_slot(self, key: Hashable = None) -> AsyncIterator[None]:
        if key not in self._queues:
            self._queues[key] = SlotQueue(asyncio.Semaphore(self._max_running))
        queue = self._queues[key]
        if queue.call_count >= self._max_running + self._max_waiting:
            raise self._create_error()
        queue.call_count += 1
        try:
            await self._acquire_slot(queue.semaphore)
            try:
                yield
            finally:
                queue.semaphore.release()
        finally:
            queue.call_count -= 1
            if not queue.call_count:
                del self._queues[key]

    async def _acquire_slot(self, semaphore: asyncio.Semaphore) -> None:
        try:
            async with asyncio.timeout(self._timeout_seconds if semaphore.locked() else None):
                await semaphore.acquire()
        except TimeoutError:
            raise self._create_error() from None

    def _create_error(self) -> RateLimitError:
        return create_rate_limit_error(
            self._name, limit=self._max_running, retry_after_seconds=RETRY_AFTER_SECONDS
        )


class RateLimit:
    def __init__(self, name: str, rate: RateLimitItem) -> None:
        self._name = name
        self._rate = rate
        # A MemoryStorage scans all of its keys at each hit, so each person has their own.
        self._limiters: dict[UUID, FixedWindowRateLimiter] = defaultdict(
            lambda: FixedWindowRateLimiter(MemoryStorage())
        )

    async def spend_amount(self, staff_id: UUID, amount: int = 1) -> None:
        limiter = self._limiters[staff_id]
        if await limiter.hit(self._rate, cost=amount):
            return
        window = await limiter.get_window_stats(self._rate)
        await asyncio.sleep(REJECTION_DELAY_SECONDS)
        raise create_rate_limit_error(
            self._name,
            limit=self._rate.amount,
            retry_after_seconds=max(1, ceil(window.reset_time - time())),
        )


class RequestLimits:
    def __init__(self) -> None:
        # By person. A request, a socket event and an outbox item each take a transaction.
        self.transaction_rate = RateLimit("transactions_per_minute", RateLimitItemPerMinute(3000))
        self.transactions = ConcurrencyLimit(
            "transactions", max_running=2, max_waiting=256, timeout_seconds=10
        )
        self.upload_rate = RateLimit("upload_bytes_per_hour", RateLimitItemPerHour(2 * 1024**3))
        self.uploads = ConcurrencyLimit(
            "uploads", max_running=2, max_waiting=64, timeout_seconds=60
        )
        self.downloads = ConcurrencyLimit(
            "downloads", max_running=8, max_waiting=256, timeout_seconds=10
        )
        self.refresh_rate = RateLimit("refreshes_per_minute", RateLimitItemPerMinute(300))
        # By person for a refresh, else by IP address. A hospital shares one, so it has no rate.
        self.sign_ins = ConcurrencyLimit(
            "sign_ins", max_running=1, max_waiting=2000, timeout_seconds=10
        )
        # For the whole worker, because an upload stays in memory until it is encrypted.
        self.small_uploads = ConcurrencyLimit(
            "small_uploads", max_running=32, max_waiting=512, timeout_seconds=60
        )
        self.large_uploads = ConcurrencyLimit(
            "large_uploads", max_running=4, max_waiting=512, timeout_seconds=60
        )
