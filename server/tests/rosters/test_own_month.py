from datetime import datetime, timedelta

from tests.support.cover import (
    accept_with_warnings,
    create_request,
    offer_cover,
    publish_current_shift,
)
from tests.support.shifts import MONDAY, Week


async def list_worked_hours(user, day):
    month = await user.get_json("/rosters/mine", monthStart=day.replace(day=1).isoformat())
    return [
        (datetime.fromisoformat(period["endAt"]) - datetime.fromisoformat(period["startAt"]))
        / timedelta(hours=1)
        for period in month["workedPeriods"]
    ]


async def test_a_divided_shift_counts_each_persons_part(hospital, admin, manager, nurse, colleague):
    shift_id, start_at = await publish_current_shift(manager, admin, hospital.department_id, nurse)
    path = await create_request(nurse, shift_id)
    await offer_cover(path, colleague)
    handover_at = start_at + timedelta(hours=6)

    handover = {"handoverAt": handover_at.isoformat(), "hasWorked": True}
    await accept_with_warnings(manager, path, colleague, handover=handover)

    assert await list_worked_hours(nurse, start_at.date()) == [6]
    assert await list_worked_hours(colleague, handover_at.date()) == [18]


async def test_a_managers_own_draft_counts_nothing(hospital, manager):
    await Week(manager, hospital.department_id).create_shift(leader=manager)

    assert await list_worked_hours(manager, MONDAY) == []
