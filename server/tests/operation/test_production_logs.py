import pytest

from tests.support.hospital import create_test_hospital
from tests.support.smtp import run_smtp_server


@pytest.fixture
async def hospital(empty_app):
    """In a database of its own, because a worker also mails alerts about other tests' records."""
    return await create_test_hospital(empty_app)


async def test_output_holds_no_code_token_or_personal_data(
    worker, smtp_port, nurse, connect_socket
):
    with run_smtp_server(smtp_port) as messages:
        await worker.request_code(nurse.email)
    code = messages[0]["Subject"][-6:]
    verification = {"email": nurse.email, "code": code, "language": "en"}
    await worker.send_request("POST", "/auth/verify", json=verification)
    await worker.send_request("GET", f"/tasks?search=Ismail&assigneeId={nurse.id}", user=nurse)
    await connect_socket(nurse, worker.url)

    worker.process.terminate()
    await worker.wait_for_exit()

    output = worker.log_path.read_text()
    private_values = [code, nurse.email, nurse.id, nurse.tokens.access_token, "Ismail", "127.0.0.1"]
    assert [value for value in private_values if value in output] == []
    assert [entry.get("route", entry["message"]) for entry in worker.read_log_entries()] == [
        "worker started",
        "/health",
        "mail sent",
        "/auth/request-code",
        "/auth/verify",
        "/tasks",
        "worker stopped",
    ]
