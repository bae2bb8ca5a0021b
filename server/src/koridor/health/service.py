import asyncio

from redis.asyncio import Redis, RedisError
from sqlalchemy import select

from koridor.core.context import AppContext
from koridor.core.file_store import FileStore
from koridor.core.transactions import begin_transaction
from koridor.health.schemas import OptionalService, Readiness

PROBE_KEY = "readiness-probe"
REDIS_TIMEOUT_SECONDS = 2


async def check_readiness(context: AppContext) -> Readiness:
    """Raise 503 only for the database: any other outage would unroute every worker at once."""
    async with begin_transaction(context, context.database.restricted_engine) as session:
        await session.execute(select(1))
    unavailable_services = []
    if not await is_file_store_writable(context.file_store):
        unavailable_services.append(OptionalService.FILE_STORE)
    redis_url = context.settings.redis_url
    if redis_url and not await is_redis_reachable(redis_url):
        unavailable_services.append(OptionalService.REDIS)
    return Readiness(unavailable_services=unavailable_services)


async def is_file_store_writable(file_store: FileStore) -> bool:
    try:
        await file_store.write_file(PROBE_KEY, [b"\0"])
        await file_store.delete_file(PROBE_KEY)
    except OSError:
        return False
    return True


async def is_redis_reachable(redis_url: str) -> bool:
    try:
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS), Redis.from_url(redis_url) as client:
            await client.ping()
    except (RedisError, TimeoutError):
        return False
    return True
