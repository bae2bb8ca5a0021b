import pytest

from tests.support.cover import create_request, offer_cover
from tests.support.shifts import Week


@pytest.fixture
def week(hospital, manager):
    return Week(manager, hospital.department_id)


@pytest.fixture
async def second_colleague(hospital):
    return await hospital.create_user(department_id=hospital.department_id)


@pytest.fixture
async def shift_id(week, admin, nurse):
    """A published shift that the nurse leads."""
    shift_id = await week.create_shift("Wed 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)
    return shift_id


@pytest.fixture
async def request_path(nurse, shift_id):
    """The nurse's open request."""
    return await create_request(nurse, shift_id)


@pytest.fixture
async def offered_path(request_path, colleague):
    """The nurse's open request, with the colleague's offer."""
    await offer_cover(request_path, colleague)
    return request_path


@pytest.fixture
def list_cover_pushes(list_pushes):
    async def list_kinds(user):
        return sorted(push.kind for push in await list_pushes(user) if "cover" in push.kind)

    return list_kinds
