import socket

import pytest

from tests.support.processes import WorkerProcess, build_environment, find_free_port


async def run_server(settings, log_path, **overrides):
    """Return the exit status of two workers whose database address has no listener."""
    environment = build_environment(
        settings,
        DATABASE_URL=f"postgresql://koridor@127.0.0.1:{find_free_port()}/koridor",
        SMTP_HOST="127.0.0.1",
        SMTP_SENDER="koridor@example.org",
        WEB_CONCURRENCY="2",
    )
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = WorkerProcess(listener, environment | overrides, log_path)
        await server.start_process()
        try:
            await server.wait_for_exit()
        finally:
            await server.kill_process()
    return server.process.returncode


@pytest.mark.parametrize(
    ("overrides", "expected_status", "expected_text"),
    [({}, 3, "Start PostgreSQL"), ({"SECRET_KEY": "short"}, 1, "secret_key")],
)
async def test_rejected_start_of_several_workers_is_a_failure(
    context, tmp_path, overrides, expected_status, expected_text
):
    log_path = tmp_path / "output.log"

    status = await run_server(context.settings, log_path, **overrides)

    assert (status, expected_text in log_path.read_text()) == (expected_status, True)
