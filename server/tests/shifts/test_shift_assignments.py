import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from koridor.directory.models import Department
from tests.support.shifts import Week, build_assignment


def get_roles(record, shift_index=0):
    members = record["shifts"][shift_index]["assignments"]
    return {member["staffId"]: member["role"] for member in members}


async def test_three_people_on_three_shifts_make_nine_assignments(week, manager, nurse, colleague):
    shift_ids = [await week.create_shift(f"{day} 08:00-16:00") for day in ("Mon", "Tue", "Wed")]
    members = [(manager, "leader"), (nurse, "participant"), (colleague, "participant")]
    assignments = [
        build_assignment(shift_id, user, role) for shift_id in shift_ids for user, role in members
    ]

    result = await week.send_item("shift.assign", assignments=assignments)

    assert [len(shift["assignments"]) for shift in result["record"]["shifts"]] == [3, 3, 3]


@pytest.mark.usefixtures("shift_id")
async def test_overlapping_assignment_is_rejected(week, nurse):
    overlapping_id = await week.create_shift("Mon 12:00-20:00")

    result = await week.send_assignment(overlapping_id, nurse)

    assert (result["status"], result["error"]["code"]) == (409, "shift_clash")


async def test_sunday_night_overlaps_with_monday_of_the_next_week(week, nurse):
    await week.create_shift("Sun 22:00-04:00", leader=nurse)
    next_week = week.get_next_week()
    monday_id = await next_week.create_shift("Mon 02:00-08:00")

    result = await next_week.send_assignment(monday_id, nurse)

    assert result["error"]["code"] == "shift_clash"


async def test_overlap_in_a_hidden_department_gives_only_its_times(
    week, other_department_week, nurse
):
    await other_department_week.create_shift("Mon 12:00-20:00", leader=nurse)
    shift_id = await week.create_shift("Mon 08:00-16:00")

    result = await week.send_assignment(shift_id, nurse)

    assert result["error"] == {
        "code": "shift_clash",
        "message": f"shift {shift_id} overlaps another shift of staff {nurse.id}",
        "params": {
            "clashes": [
                {
                    "shiftId": shift_id,
                    "staffId": nurse.id,
                    "startAt": "2080-01-01T09:00:00Z",
                    "endAt": "2080-01-01T17:00:00Z",
                }
            ]
        },
    }


async def test_shift_that_is_only_published_still_overlaps(
    published_week, shift_id, other_department_week, nurse
):
    await published_week.apply_item("shift.unassign", shiftId=shift_id, staffId=nurse.id)
    overlapping_id = await other_department_week.create_shift("Mon 12:00-20:00")

    result = await other_department_week.send_assignment(overlapping_id, nurse)

    assert result["error"]["code"] == "shift_clash"


async def test_revision_does_not_overlap_with_its_own_publication(published_week, shift_id, nurse):
    await published_week.apply_item("shift.delete", shiftIds=[shift_id])
    replacement_id = await published_week.create_shift("Mon 12:00-20:00")

    result = await published_week.send_assignment(replacement_id, nurse)

    assert result["status"] == 200


@pytest.mark.usefixtures("shift_id")
async def test_one_overlap_in_a_bulk_assignment_creates_nothing(week, nurse, colleague):
    overlapping_id = await week.create_shift("Mon 12:00-20:00")
    assignments = [build_assignment(overlapping_id, user) for user in (colleague, nurse)]

    result = await week.send_item("shift.assign", assignments=assignments)

    assert get_roles(result["record"], shift_index=1) == {}


async def test_bulk_assignment_lists_every_overlap(week, shift_id, nurse, colleague):
    await week.assign_staff(shift_id, colleague)
    overlapping_id = await week.create_shift("Mon 12:00-20:00")
    assignments = [build_assignment(overlapping_id, user) for user in (nurse, colleague)]

    result = await week.send_item("shift.assign", assignments=assignments)

    overlaps = result["error"]["params"]["clashes"]
    assert [overlap["staffId"] for overlap in overlaps] == [nurse.id, colleague.id]


async def test_selected_shifts_that_overlap_each_other_overlap(week, nurse):
    shift_ids = [await week.create_shift(times) for times in ("Mon 08:00-16:00", "Mon 12:00-20:00")]
    assignments = [build_assignment(shift_id, nurse) for shift_id in shift_ids]

    result = await week.send_item("shift.assign", assignments=assignments)

    assert [overlap["shiftId"] for overlap in result["error"]["params"]["clashes"]] == shift_ids


async def test_twenty_racing_overlapping_assignments_leave_one(hospital, admin, nurse):
    # Each is in its own department, so no two of them share a week's row lock.
    departments = [
        Department(id=uuid4(), facility_id=hospital.id, name=f"Ward {index}") for index in range(20)
    ]
    await hospital.insert_rows(*departments)
    weeks = [Week(admin, str(department.id)) for department in departments]
    targets = [(week, await week.create_shift()) for week in weeks]

    results = await asyncio.gather(
        *(week.send_assignment(shift_id, nurse) for week, shift_id in targets)
    )

    outcomes = Counter(result["error"] and result["error"]["code"] for result in results)
    assert outcomes == {None: 1, "shift_clash": 19}
    assert await admin.execute_sql("SELECT count(*) FROM shift_assignments") == [(1,)]


async def test_second_leader_is_rejected(week, shift_id, colleague):
    result = await week.send_assignment(shift_id, colleague, "leader")

    assert result["error"]["code"] == "shift_second_leader"
    assert result["error"]["params"] == {"shiftIds": [shift_id]}


async def test_role_change_to_a_second_leader_is_rejected(week, shift_id, colleague):
    await week.assign_staff(shift_id, colleague)

    result = await week.send_item(
        "shift.set_role", **build_assignment(shift_id, colleague, "leader")
    )

    assert result["error"]["code"] == "shift_second_leader"


async def test_one_bulk_assignment_transfers_the_leader_role(week, shift_id, nurse, colleague):
    await week.assign_staff(shift_id, colleague)
    assignments = [
        build_assignment(shift_id, colleague, "leader"),
        build_assignment(shift_id, nurse, "participant"),
    ]

    record = await week.apply_item("shift.assign", assignments=assignments)

    assert get_roles(record) == {colleague.id: "leader", nurse.id: "participant"}


async def test_role_changes(week, shift_id, nurse):
    record = await week.apply_item(
        "shift.set_role", **build_assignment(shift_id, nurse, "supervisor")
    )

    assert get_roles(record) == {nurse.id: "supervisor"}


async def test_role_change_needs_an_assignment(week, shift_id, colleague):
    result = await week.send_item("shift.set_role", **build_assignment(shift_id, colleague))

    assert result["status"] == 404


async def test_person_is_removed(week, shift_id, nurse):
    record = await week.apply_item("shift.unassign", shiftId=shift_id, staffId=nurse.id)

    assert get_roles(record) == {}


async def test_removing_an_unassigned_person_leaves_the_week_submitted(
    submitted_week, shift_id, colleague
):
    record = await submitted_week.apply_item(
        "shift.unassign", shiftId=shift_id, staffId=colleague.id
    )

    assert record["status"] == "submitted"


async def test_person_from_another_department_can_be_assigned(
    week, shift_id, other_department_nurse
):
    result = await week.send_assignment(shift_id, other_department_nurse)

    assert result["status"] == 200


async def test_deactivated_person_cannot_be_assigned(hospital, week, shift_id, colleague):
    await hospital.deactivate_user(colleague)

    result = await week.send_assignment(shift_id, colleague)

    assert result["error"]["code"] == "staff_inactive"


async def test_person_from_another_facility_cannot_be_assigned(
    week, shift_id, other_facility_admin
):
    result = await week.send_assignment(shift_id, other_facility_admin)

    assert result["error"]["code"] == "staff_inactive"


async def test_shift_of_another_week_cannot_be_assigned(week, shift_id, colleague):
    result = await week.get_next_week().send_assignment(shift_id, colleague)

    assert result["status"] == 404


async def test_bulk_assignment_over_the_limit_names_it(week, shift_id, colleague):
    assignments = [build_assignment(shift_id, colleague)] * 2001

    result = await week.send_item("shift.assign", assignments=assignments)

    assert "at most 2000 items" in result["error"]["message"]
