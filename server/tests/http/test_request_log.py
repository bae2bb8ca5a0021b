import json
import logging
from unittest.mock import AsyncMock

import pytest
from httpx import ASGITransport, AsyncClient

from koridor.core.logs import JsonFormatter
from tests.support.users import BASE_URL


@pytest.fixture
def read_last_entry(caplog):
    caplog.set_level(logging.INFO, logger="koridor")
    return lambda: json.loads(JsonFormatter().format(caplog.records[-1]))


async def test_response_and_log_line_share_the_request_id(anonymous_client, read_last_entry):
    response = await anonymous_client.get("/health")

    assert read_last_entry()["request_id"] == response.headers["X-Request-ID"]


async def test_line_names_the_route_template_and_error_code(
    other_department_nurse, task_id, read_last_entry
):
    await other_department_nurse.get(f"/tasks/{task_id}")

    entry = read_last_entry()
    assert (entry["route"], entry["status"], entry["error_code"]) == (
        "/tasks/{task_id}",
        403,
        "forbidden",
    )


async def test_unknown_path_is_not_logged(anonymous_client, read_last_entry):
    await anonymous_client.get("/elif@example.org")

    assert read_last_entry()["route"] is None


async def test_unhandled_error_keeps_its_request_id(app, read_last_entry, monkeypatch):
    monkeypatch.setattr("koridor.health.service.check_readiness", AsyncMock(side_effect=KeyError))
    client = AsyncClient(
        transport=ASGITransport(app, raise_app_exceptions=False), base_url=BASE_URL
    )

    response = await client.get("/ready")

    entry = read_last_entry()
    assert (entry["status"], entry["request_id"]) == (500, response.headers["X-Request-ID"])
