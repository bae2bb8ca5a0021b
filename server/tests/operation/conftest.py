import socket
from contextlib import asynccontextmanager

import pytest

from tests.support.processes import WorkerProcess, build_environment


@pytest.fixture(scope="session")
def run_worker(context, tmp_path_factory):
    """Return a context manager that runs a worker process on the tests' database."""

    @asynccontextmanager
    async def run_worker_process(*, smtp_port, **overrides):
        environment = (
            build_environment(
                context.settings,
                SMTP_HOST="127.0.0.1",
                SMTP_PORT=str(smtp_port),
                SMTP_SECURITY="none",
                PUBLIC_URL="https://koridor.example.org",
                SMTP_SENDER="koridor@example.org",
                SMTP_MAX_MAILS_PER_MINUTE="100000",
            )
            | overrides
        )
        log_path = tmp_path_factory.mktemp("worker") / "output.log"
        with socket.create_server(("127.0.0.1", 0)) as listener:
            worker = WorkerProcess(listener, environment, log_path)
            await worker.start_process()
            try:
                await worker.send_request("GET", "/health")
                yield worker
            finally:
                await worker.kill_process()
                # pytest shows the output only for a test that failed.
                print(log_path.read_text())

    return run_worker_process


@pytest.fixture
def upload_directory(tmp_path):
    return tmp_path / "uploads"


@pytest.fixture
async def worker(run_worker, hospital, smtp_port, upload_directory):
    """Runs on the database of `hospital`."""
    async with run_worker(
        smtp_port=smtp_port,
        DATABASE_URL=hospital.app.state.context.settings.database_url,
        UPLOAD_DIRECTORY=str(upload_directory),
    ) as worker:
        yield worker
