import pytest

from tests.support.cover import agree_on_swap, create_request, offer_cover
from tests.support.leave import set_leave_clock
from tests.support.shifts import Week


@pytest.fixture
def leave_clock(monkeypatch):
    """Leave cannot be recorded as far ahead as the tests' shifts."""
    set_leave_clock(monkeypatch, "2080-01-01T07:00+03:00")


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
async def shift_ids(week, admin, nurse):
    """Published shifts of the nurse's on Monday, Wednesday and Sunday."""
    days = ("Mon", "Wed", "Sun")
    shift_ids = [await week.create_shift(f"{day} 08:00-16:00", leader=nurse) for day in days]
    await week.publish_shifts(admin)
    return shift_ids


@pytest.fixture
async def return_shift_id(week, admin, colleague):
    """A published shift that the colleague leads, in the following week."""
    next_week = week.get_next_week()
    shift_id = await next_week.create_shift("Fri 08:00-16:00", leader=colleague)
    await next_week.publish_shifts(admin)
    return shift_id


@pytest.fixture
async def request_path(nurse, shift_id):
    """The nurse's open request."""
    return await create_request(nurse, shift_id)


@pytest.fixture
async def offered_path(request_path, colleague):
    """The nurse's open request, with the colleague's offer to take the shift."""
    await offer_cover(request_path, colleague)
    return request_path


@pytest.fixture
async def swap_path(request_path, nurse, colleague, return_shift_id):
    """The nurse's open request, with a swap that both have agreed on."""
    await agree_on_swap(request_path, nurse, colleague, return_shift_id)
    return request_path


@pytest.fixture
def list_cover_kinds(hospital):
    async def list_kinds(user):
        """List the user's inbox entries about cover, from the oldest, without their prefix."""
        rows = await hospital.execute_owner_sql(
            "SELECT kind FROM notifications WHERE staff_id = :id AND kind LIKE 'cover%'"
            " ORDER BY created_at",
            id=user.id,
        )
        return [kind.removeprefix("cover_") for (kind,) in rows]

    return list_kinds
