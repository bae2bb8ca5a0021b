from sqlalchemy import text

HAS_BLOCKED_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


async def wait_until_blocked_or_done(task, *, blocking_connection):
    is_blocked = False
    while not (is_blocked or task.done()):
        is_blocked = await blocking_connection.scalar(HAS_BLOCKED_TRANSACTION)
