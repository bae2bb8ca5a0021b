"""Two populated facilities in a database of their own, which is restored after every write."""

import logging
from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest

from koridor.core.request_limits import RequestLimits
from koridor.core.tokens import ACCESS_TOKEN
from tests.robustness.dataset import create_dataset
from tests.robustness.operations import get_status
from tests.robustness.snapshot import create_snapshot
from tests.support.applications import open_isolated_app

# A slow machine uses the datasets for longer than a sign-in code or an access token lasts.
CREDENTIAL_LIFETIME = timedelta(days=1)


async def create_long_lived_dataset(app):
    token_type = replace(ACCESS_TOKEN, lifetime=CREDENTIAL_LIFETIME)
    with patch("koridor.auth.session_service.ACCESS_TOKEN", token_type):
        return await create_dataset(app)


@pytest.fixture(scope="session")
async def populated_app(tmp_path_factory):
    upload_directory = tmp_path_factory.mktemp("uploads")
    async with open_isolated_app(upload_directory, allow_multiple_facilities=True) as app:
        yield app


@pytest.fixture(scope="session")
async def dataset(populated_app):
    return await create_long_lived_dataset(populated_app)


@pytest.fixture(scope="session")
async def other_dataset(populated_app):
    return await create_long_lived_dataset(populated_app)


@pytest.fixture(scope="session")
async def restore_snapshot(populated_app, dataset, other_dataset):
    return await create_snapshot(populated_app.state.context)


@pytest.fixture
async def send_request(restore_snapshot):
    """Yield a function that sends a request and undoes its effect."""

    async def send_and_restore(operation, user, request):
        response = await operation.send_request(user, request)
        if operation.method != "GET" and get_status(response) < 400:
            await restore_snapshot()
        return response

    yield send_and_restore
    # A rejected request can write too, as a wrong sign-in code counts its attempt.
    await restore_snapshot()


@pytest.fixture(autouse=True)
def reset_rate_limits(populated_app):
    """The same few people send every request of these tests."""
    populated_app.state.context.limits = RequestLimits()


@pytest.fixture(autouse=True)
def extend_code_lifetimes(monkeypatch):
    for name in ("CODE_LIFETIME", "LINK_LIFETIME"):
        monkeypatch.setattr(f"koridor.sign_in.verification_service.{name}", CREDENTIAL_LIFETIME)


@pytest.fixture
def list_logged_errors(caplog):
    """A failed notification or e-mail is only logged, after a successful response."""
    return lambda: [record.message for record in caplog.records if record.levelno >= logging.ERROR]
