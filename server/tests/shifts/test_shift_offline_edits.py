from datetime import timedelta

import pytest

from koridor.core.clock import get_current_time
from tests.support.shifts import build_assignment


@pytest.fixture
def earlier_time():
    return get_current_time() - timedelta(hours=1)


async def test_week_planned_offline_replays_in_order(week, nurse):
    shift = week.build_shift()

    results = await week.manager.send_items(
        week.build_item("shift.create", shifts=[shift]),
        week.build_item("shift.assign", assignments=[build_assignment(shift["id"], nurse)]),
        week.build_item("shift.set_role", **build_assignment(shift["id"], nurse, "leader")),
    )

    [saved_shift] = results[-1]["record"]["shifts"]
    assert saved_shift["assignments"] == [{"staffId": nurse.id, "role": "leader"}]


async def test_replayed_item_creates_its_shift_once(week):
    item = week.build_item("shift.create", shifts=[week.build_shift()])

    _, replayed = await week.manager.send_items(item, item)

    assert (replayed["status"], len(replayed["record"]["shifts"])) == (200, 1)


async def test_queued_assignment_that_overlaps_on_replay_names_the_overlap(
    week, other_department_week, nurse
):
    shift_id = await week.create_shift("Mon 08:00-16:00")
    queued_item = week.build_item("shift.assign", assignments=[build_assignment(shift_id, nurse)])
    await other_department_week.create_shift("Mon 15:00-23:00", leader=nurse)

    [result] = await week.manager.send_items(queued_item)

    [overlap] = result["error"]["params"]["clashes"]
    assert (overlap["staffId"], overlap["startAt"]) == (nurse.id, "2080-01-01T12:00:00Z")


async def test_edits_of_different_fields_both_apply(week, shift_id, earlier_time):
    await week.apply_item("shift.update", shiftId=shift_id, headcount=5)

    record = await week.apply_item(
        "shift.update", shiftId=shift_id, location="Ward B", updated_at=earlier_time
    )

    [shift] = record["shifts"]
    assert (shift["headcount"], shift["location"]) == (5, "Ward B")


async def test_later_edit_of_the_same_field_wins(week, shift_id, earlier_time):
    await week.apply_item("shift.update", shiftId=shift_id, headcount=5)

    result = await week.send_item(
        "shift.update", shiftId=shift_id, headcount=2, location="Ward B", updated_at=earlier_time
    )

    assert result["supersededFields"] == ["headcount"]
    assert result["record"]["shifts"][0]["headcount"] == 5


@pytest.mark.usefixtures("admin")
async def test_fully_superseded_edit_leaves_the_week_submitted(week, shift_id, earlier_time):
    await week.apply_item("shift.update", shiftId=shift_id, headcount=5)
    await week.post_submission()

    record = await week.apply_item(
        "shift.update", shiftId=shift_id, headcount=2, updated_at=earlier_time
    )

    assert record["status"] == "submitted"


async def test_earlier_assignment_does_not_undo_a_removal(week, shift_id, nurse, earlier_time):
    await week.apply_item("shift.unassign", shiftId=shift_id, staffId=nurse.id)

    result = await week.send_assignment(shift_id, nurse, updated_at=earlier_time)

    assert result["supersededFields"] == ["assignments"]
    assert result["record"]["shifts"][0]["assignments"] == []


async def test_earlier_identical_assignment_gives_no_notice(week, shift_id, nurse, earlier_time):
    result = await week.send_assignment(shift_id, nurse, "leader", updated_at=earlier_time)

    assert (result["status"], result["supersededFields"]) == (200, [])


async def test_identical_assignment_leaves_the_week_submitted(submitted_week, shift_id, nurse):
    result = await submitted_week.send_assignment(shift_id, nurse, "leader")

    assert (result["status"], result["record"]["status"]) == (200, "submitted")


async def test_earlier_removal_does_not_undo_an_assignment(week, shift_id, nurse, earlier_time):
    result = await week.send_item(
        "shift.unassign", shiftId=shift_id, staffId=nurse.id, updated_at=earlier_time
    )

    assert result["supersededFields"] == ["assignments"]
    assert len(result["record"]["shifts"][0]["assignments"]) == 1


async def test_earlier_deletion_keeps_a_shift_that_was_edited_since(week, shift_id, earlier_time):
    result = await week.send_item("shift.delete", shiftIds=[shift_id], updated_at=earlier_time)

    assert result["supersededFields"] == ["shifts"]
    assert len(result["record"]["shifts"]) == 1
