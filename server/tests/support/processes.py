"""Real server processes on loopback ports, for tests of faults and of several workers."""

import asyncio
import json
import socket
import sys

from httpx import AsyncClient

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(check_condition):
    """Poll the state of another process, which offers no event to wait for."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def build_environment(settings, **overrides):
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "ENCRYPTION_KEYS": ",".join(key.get_secret_value() for key in settings.encryption_keys),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "FIRST_ADMIN_EMAIL": settings.first_admin_email,
        **overrides,
    }


class WorkerProcess:
    """The production entry under uvicorn. It keeps its address across restarts."""

    def __init__(self, listener, environment, log_path):
        self._listener = listener
        self.environment = environment
        self.log_path = log_path
        self.url = f"http://127.0.0.1:{listener.getsockname()[1]}"

    async def start_process(self):
        """Return at once: the listener queues connections until uvicorn accepts them."""
        descriptor = self._listener.fileno()
        with self.log_path.open("ab") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "koridor", "--fd", str(descriptor)),
                env=self.environment,
                pass_fds=[descriptor],
                stdout=log_file,
                stderr=log_file,
            )

    async def kill_process(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.wait_for_exit()

    async def wait_for_exit(self):
        await asyncio.wait_for(self.process.wait(), TIMEOUT_SECONDS)

    async def send_request(self, method, path, *, user=None, **options):
        headers = {"Authorization": user.headers["Authorization"]} if user else {}
        async with AsyncClient(
            base_url=self.url, timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client:
            return await client.request(method, path, headers=headers, **options)

    async def send_items(self, user, items):
        return await self.send_request("POST", "/sync/outbox", user=user, json={"items": items})

    async def request_code(self, email):
        body = {"email": email, "language": "en"}
        return await self.send_request("POST", "/auth/request-code", json=body)

    def read_log_entries(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]
