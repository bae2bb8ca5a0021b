"""One migrated database and one application per test process; one new facility per test."""

from datetime import timedelta
from uuid import UUID

import pytest

from koridor.core.clock import get_current_time
from tests.support.applications import open_isolated_app
from tests.support.hospital import create_test_hospital
from tests.support.processes import find_free_port
from tests.support.sockets import SocketClient, serve_app
from tests.support.tasks import create_task
from tests.support.users import create_client


@pytest.fixture(scope="session")
async def app(tmp_path_factory):
    async with open_isolated_app(tmp_path_factory.mktemp("uploads")) as app:
        yield app


@pytest.fixture
async def empty_app(tmp_path_factory):
    """An application whose database, and connections, last for one test."""
    async with open_isolated_app(tmp_path_factory.mktemp("uploads")) as app:
        yield app


@pytest.fixture(scope="session")
def context(app):
    return app.state.context


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def anonymous_client(app):
    return create_client(app)


@pytest.fixture
async def connect_socket(server_url):
    clients = []

    async def connect_client(user, url=server_url):
        clients.append(SocketClient())
        await clients[-1].connect_with_token(url, user.tokens.access_token)
        return clients[-1]

    yield connect_client
    for client in clients:
        await client.disconnect()


@pytest.fixture
def list_pushes(context):
    """Return a function that waits for delivery, then lists a user's pushes from the oldest."""

    async def list_user_pushes(user):
        await context.background_tasks.wait_until_idle()
        return context.push_gateway.list_pushes(UUID(user.id))

    return list_user_pushes


@pytest.fixture
async def hospital(app):
    return await create_test_hospital(app)


@pytest.fixture
async def other_hospital(app):
    return await create_test_hospital(app)


@pytest.fixture
async def admin(hospital):
    return await hospital.create_user(roles=["admin"], department_id=None)


@pytest.fixture
async def manager(hospital):
    return await hospital.create_manager(hospital.department_id)


@pytest.fixture
async def nurse(hospital):
    return await hospital.create_user(department_id=hospital.department_id)


@pytest.fixture
async def colleague(hospital):
    """A second nurse in the nurse's department."""
    return await hospital.create_user(department_id=hospital.department_id)


@pytest.fixture
async def other_department_nurse(hospital):
    return await hospital.create_user(department_id=hospital.other_department_id)


@pytest.fixture
async def other_department_manager(hospital):
    return await hospital.create_manager(hospital.other_department_id)


@pytest.fixture
async def technician(hospital):
    return await hospital.create_user(roles=["technician"], department_id=None)


@pytest.fixture
async def other_technician(hospital):
    return await hospital.create_user(roles=["technician"], department_id=None)


@pytest.fixture
async def other_facility_admin(other_hospital):
    return await other_hospital.create_user(roles=["admin"], department_id=None)


@pytest.fixture
async def task_id(hospital, manager, nurse):
    """An open task that was assigned to the nurse an hour ago."""
    created_at = get_current_time() - timedelta(hours=1)
    return await create_task(
        manager, hospital.department_id, assigneeId=nurse.id, updated_at=created_at
    )
