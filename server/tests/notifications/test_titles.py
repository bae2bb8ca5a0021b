from datetime import date

import pytest

from koridor.core.date_texts import format_day_range
from tests.support.chat import open_direct_chat, post_group, send_message
from tests.support.cover import post_request
from tests.support.leave import insert_leave
from tests.support.maintenance import create_ticket
from tests.support.notifications import list_inbox
from tests.support.shifts import Week


@pytest.fixture
def get_latest_entry(context):
    async def get_title_and_path(user):
        await context.background_tasks.wait_until_idle()
        entry = (await list_inbox(user, language="tr"))[0]
        return entry["title"], entry["path"]

    return get_title_and_path


@pytest.fixture
async def published_week(hospital, admin, manager, nurse):
    week = Week(manager, hospital.department_id)
    # In UTC this shift starts on the previous Sunday.
    await week.create_shift("Mon 00:30-08:00", leader=nurse)
    await week.publish_shifts(admin)
    return week


async def test_leave_is_named_by_its_dates_and_never_its_type(
    notify_users, get_latest_entry, hospital, nurse
):
    leave_id = await insert_leave(hospital, nurse, date(2080, 2, 8), date(2080, 2, 12), type="sick")

    await notify_users(nurse, kind="leave_approved", record_id=leave_id)

    assert await get_latest_entry(nurse) == ("İzin · 8–12 Şubat", f"leave/{leave_id}")


async def test_ticket_is_named_by_number_and_asset(get_latest_entry, hospital, nurse, technician):
    ticket_id = await create_ticket(nurse, hospital.department_id, asset="Asansör")

    assert await get_latest_entry(technician) == ("#1 · Asansör", f"tickets/{ticket_id}")


async def test_week_is_named_for_its_manager(get_latest_entry, published_week, manager):
    assert await get_latest_entry(manager) == (
        "Intensive Care · 1–7 Ocak",
        f"shift-weeks/{published_week.id}",
    )


async def test_week_is_named_for_assigned_staff(get_latest_entry, published_week, nurse):
    assert await get_latest_entry(nurse) == (
        "Intensive Care · 1–7 Ocak",
        f"my-shifts/{published_week.id}",
    )


async def test_cover_request_is_named_by_its_local_times(
    get_latest_entry, hospital, admin, manager, nurse
):
    week = Week(manager, hospital.department_id)
    shift_id = await week.create_shift("Wed 00:30-08:00", leader=nurse)
    await week.publish_shifts(admin)

    request_id = (await post_request(nurse, shift_id)).json()["id"]

    assert await get_latest_entry(manager) == ("3 Ocak · 00:30–08:00", f"cover/{request_id}")


async def test_channel_message_is_named_by_its_department(hospital, nurse, colleague, list_pushes):
    await send_message(colleague, hospital.department_id)

    assert [push.title for push in await list_pushes(nurse)] == ["Intensive Care"]


async def test_group_is_named(nurse, colleague, list_pushes):
    await post_group(colleague, nurse, name="Night team")

    assert [push.title for push in await list_pushes(nurse)] == ["Night team"]


async def test_direct_message_push_holds_no_message_body(nurse, colleague, list_pushes):
    await send_message(colleague, await open_direct_chat(colleague, nurse))

    [push] = await list_pushes(nurse)
    assert (push.title, push.body) == ("New message", "Deniz Ak sent a message.")


@pytest.mark.parametrize(
    ("last_day", "expected_text"),
    [
        (date(2026, 12, 30), "30 December"),
        (date(2026, 12, 31), "30–31 December"),
        (date(2027, 1, 2), "30 December – 2 January"),
    ],
)
def test_day_range_names_each_month_once(last_day, expected_text):
    assert format_day_range(date(2026, 12, 30), last_day, "en") == expected_text
