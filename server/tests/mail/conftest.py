"""The queue is shared by every facility, so these tests have an application of their own."""

import pytest

from tests.support.applications import open_isolated_app
from tests.support.mail import create_smtp_mailer
from tests.support.smtp import run_faulty_smtp_server
from tests.support.users import execute_sql


@pytest.fixture(scope="session")
async def mail_app(tmp_path_factory):
    async with open_isolated_app(tmp_path_factory.mktemp("uploads")) as app:
        yield app


@pytest.fixture
async def app(mail_app, smtp_port, monkeypatch):
    """Sends to `smtp_port`, on which nothing listens without the `smtp` fixture."""
    context = mail_app.state.context
    monkeypatch.setattr(context, "mailer", create_smtp_mailer(smtp_port, security="none"))
    yield mail_app
    await context.background_tasks.wait_until_idle()
    await execute_sql(context.database.owner_engine, "DELETE FROM mails")


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def smtp(app, smtp_port):
    async with run_faulty_smtp_server(smtp_port) as handler:
        yield handler
