import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from tempfile import TemporaryDirectory

START_TIMEOUT_SECONDS = 60


@asynccontextmanager
async def run_redis_server() -> AsyncIterator[str]:
    """Run `redis-server` on a free loopback port, without persistence, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
    with TemporaryDirectory() as directory_name:
        process = await asyncio.create_subprocess_exec(
            *("redis-server", "--bind", host, "--port", str(port), "--save", ""),
            cwd=directory_name,
            stdout=asyncio.subprocess.PIPE,
        )
        try:
            assert process.stdout is not None
            async with asyncio.timeout(START_TIMEOUT_SECONDS):
                await process.stdout.readuntil(b"Ready to accept")
            yield f"redis://{host}:{port}"
        finally:
            process.kill()
            await process.wait()
