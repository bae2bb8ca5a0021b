from datetime import UTC, date, datetime

import pytest

from tests.support.shifts import Week


@pytest.fixture
def list_push_kinds(list_pushes):
    async def list_kinds(user):
        return [push.kind for push in await list_pushes(user)]

    return list_kinds


async def list_own_shifts(user, **params):
    return (await user.get_json("/shifts/mine", **params))["items"]


async def test_own_shift_has_its_location_roles_and_colleagues(
    week, shift_id, admin, nurse, colleague
):
    await week.assign_staff(shift_id, colleague)
    await week.publish_shifts(admin)

    assert await list_own_shifts(colleague) == [
        {
            "id": shift_id,
            "departmentId": week.department_id,
            "weekId": week.id,
            "startAt": "2080-01-01T05:00:00Z",
            "endAt": "2080-01-01T13:00:00Z",
            "location": "Ward A",
            "headcount": 3,
            "shiftTypeId": None,
            "isBeingRevised": False,
            "assignments": [
                {"staffId": nurse.id, "role": "leader"},
                {"staffId": colleague.id, "role": "participant"},
            ],
        }
    ]


@pytest.mark.usefixtures("submitted_week")
async def test_unpublished_shift_is_not_listed(nurse):
    assert await list_own_shifts(nurse) == []


@pytest.mark.usefixtures("published_week")
async def test_manager_lists_only_their_own_shifts(manager):
    assert await list_own_shifts(manager) == []


@pytest.mark.parametrize(
    ("params", "expected_count"), [({}, 0), ({"endsAfter": "2024-01-01T00:00:00Z"}, 1)]
)
async def test_past_shift_is_listed_only_on_request(week, admin, nurse, params, expected_count):
    past_week = Week(week.manager, week.department_id, date(2024, 1, 1))
    await past_week.create_shift(leader=nurse)
    await past_week.publish_shifts(admin)

    assert len(await list_own_shifts(nurse, **params)) == expected_count


@pytest.mark.usefixtures("shift_id")
async def test_own_shifts_page_by_start_time(week, admin, nurse):
    later_id = await week.create_shift("Wed 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)
    first_page = await nurse.get_json("/shifts/mine", limit=1)

    shifts = await list_own_shifts(nurse, cursor=first_page["nextCursor"])

    assert [shift["id"] for shift in shifts] == [later_id]


async def test_staff_keep_the_published_version_during_a_revision(published_week, shift_id, nurse):
    await published_week.apply_item("shift.update", shiftId=shift_id, location="Ward B")
    await published_week.create_shift("Wed 08:00-16:00", leader=nurse)

    shifts = await list_own_shifts(nurse)

    assert [(shift["location"], shift["isBeingRevised"]) for shift in shifts] == [("Ward A", True)]


async def test_republishing_replaces_the_published_version(published_week, shift_id, admin, nurse):
    await published_week.apply_item("shift.update", shiftId=shift_id, location="Ward B")

    await published_week.publish_shifts(admin)

    [shift] = await list_own_shifts(nurse)
    assert (shift["location"], shift["isBeingRevised"]) == ("Ward B", False)


async def test_republishing_updates_a_changed_role(
    published_week, shift_id, admin, nurse, colleague
):
    await published_week.apply_item(
        "shift.set_role", shiftId=shift_id, staffId=nurse.id, role="supervisor"
    )
    await published_week.assign_staff(shift_id, colleague, role="leader")

    await published_week.publish_shifts(admin)

    [shift] = await list_own_shifts(nurse)
    assert shift["assignments"] == [
        {"staffId": colleague.id, "role": "leader"},
        {"staffId": nurse.id, "role": "supervisor"},
    ]


async def test_republishing_moves_the_assignments_of_a_moved_shift(published_week, shift_id, admin):
    period = published_week.build_period("Tue 08:00-16:00")
    await published_week.apply_item("shift.update", shiftId=shift_id, period=period)

    await published_week.publish_shifts(admin)

    [(start_at,)] = await admin.execute_sql("SELECT start_at FROM published_assignments")
    assert start_at == datetime(2080, 1, 2, 5, tzinfo=UTC)


async def test_republishing_swaps_people_between_simultaneous_shifts(
    week, shift_id, admin, nurse, colleague
):
    other_shift_id = await week.create_shift("Mon 08:00-16:00", leader=colleague)
    await week.publish_shifts(admin)
    await week.apply_item("shift.unassign", shiftId=shift_id, staffId=nurse.id)
    await week.apply_item("shift.unassign", shiftId=other_shift_id, staffId=colleague.id)
    await week.assign_staff(shift_id, colleague, role="leader")
    await week.assign_staff(other_shift_id, nurse, role="leader")

    await week.publish_shifts(admin)

    assert [shift["id"] for shift in await list_own_shifts(nurse)] == [other_shift_id]


async def test_republishing_an_emptied_week_cancels_its_shifts(published_week, shift_id, admin):
    await published_week.apply_item("shift.delete", shiftIds=[shift_id])

    await published_week.publish_shifts(admin)

    assert await admin.execute_sql("SELECT id FROM published_shifts") == []


async def test_first_submission_lists_no_changes(submitted_week):
    assert (await submitted_week.get_record())["changes"] == []


async def test_changes_list_only_the_added_shift(published_week):
    added_id = await published_week.create_shift("Wed 08:00-16:00")

    [change] = (await published_week.get_record())["changes"]

    assert (change["before"], change["after"]["id"]) == (None, added_id)


async def test_changes_list_a_deleted_shift(published_week, shift_id):
    [change] = (await published_week.apply_item("shift.delete", shiftIds=[shift_id]))["changes"]

    assert (change["before"]["id"], change["after"]) == (shift_id, None)


async def test_changes_list_a_removed_person(published_week, shift_id, nurse):
    record = await published_week.apply_item("shift.unassign", shiftId=shift_id, staffId=nurse.id)

    [change] = record["changes"]
    assert change["before"]["assignments"] == [{"staffId": nurse.id, "role": "leader"}]
    assert change["after"]["assignments"] == []


@pytest.mark.usefixtures("submitted_week")
async def test_submission_notifies_the_approver(admin, list_push_kinds):
    assert await list_push_kinds(admin) == ["shift_week_submitted"]


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [("approve", "shift_week_approved"), ("return", "shift_week_returned")],
)
async def test_decision_notifies_the_submitter(
    submitted_week, admin, manager, list_push_kinds, action, expected_kind
):
    await submitted_week.post_decision(admin, action, note="Add a night shift")

    assert await list_push_kinds(manager) == [expected_kind]


@pytest.mark.usefixtures("published_week")
async def test_publishing_notifies_assigned_staff(nurse, list_push_kinds):
    assert await list_push_kinds(nurse) == ["shift_week_published"]


async def test_republishing_notifies_only_those_whose_shifts_changed(
    published_week, shift_id, admin, nurse, colleague, list_push_kinds
):
    await published_week.assign_staff(shift_id, colleague)
    await published_week.apply_item("shift.update", shiftId=shift_id, headcount=2)

    await published_week.publish_shifts(admin)

    assert await list_push_kinds(colleague) == ["shift_week_changed"]
    assert await list_push_kinds(nurse) == ["shift_week_published"]


async def test_republishing_notifies_a_removed_person(
    published_week, shift_id, admin, nurse, list_push_kinds
):
    await published_week.apply_item("shift.delete", shiftIds=[shift_id])

    await published_week.publish_shifts(admin)

    assert await list_push_kinds(nurse) == ["shift_week_published", "shift_week_changed"]


async def test_republishing_notifies_staff_of_a_moved_shift(
    published_week, shift_id, admin, nurse, list_push_kinds
):
    period = published_week.build_period("Mon 09:00-17:00")
    await published_week.apply_item("shift.update", shiftId=shift_id, period=period)

    await published_week.publish_shifts(admin)

    assert await list_push_kinds(nurse) == ["shift_week_published", "shift_week_changed"]
