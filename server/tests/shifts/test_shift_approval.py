import asyncio
from datetime import date

import pytest

from tests.support.shifts import Week


def get_failure(response):
    return response.status_code, response.json()["code"]


async def test_admin_approval_publishes_the_week(submitted_week, admin):
    record = (await submitted_week.post_decision(admin, "approve")).json()

    assert (record["status"], record["approverId"]) == ("published", admin.id)


async def test_second_manager_of_the_department_approves(hospital, submitted_week):
    second_manager = await hospital.create_manager(hospital.department_id)

    response = await submitted_week.post_decision(second_manager, "approve")

    assert response.json()["status"] == "published"


async def test_submitter_cannot_approve(submitted_week, manager):
    response = await submitted_week.post_decision(manager, "approve")

    assert get_failure(response) == (403, "shift_week_self_approval")


@pytest.mark.usefixtures("shift_id")
async def test_admin_cannot_approve_their_own_submission(week, admin):
    await Week(admin, week.department_id).post_submission()

    response = await week.post_decision(admin, "approve")

    assert get_failure(response) == (403, "shift_week_self_approval")


async def test_manager_of_another_department_cannot_approve(
    submitted_week, other_department_manager
):
    response = await submitted_week.post_decision(other_department_manager, "approve")

    assert get_failure(response) == (403, "forbidden")


@pytest.mark.usefixtures("shift_id")
async def test_draft_cannot_be_approved(week, admin):
    assert get_failure(await week.post_decision(admin, "approve")) == (409, "invalid_transition")


async def test_week_that_changed_after_it_was_opened_cannot_be_approved(
    submitted_week, shift_id, admin
):
    opened_version = (await submitted_week.get_record())["version"]
    await submitted_week.apply_item("shift.update", shiftId=shift_id, headcount=1)
    await submitted_week.post_submission()

    response = await submitted_week.post_decision(admin, "approve", version=opened_version)

    assert get_failure(response) == (409, "shift_week_changed")


async def test_racing_decisions_leave_one(submitted_week, admin):
    responses = await asyncio.gather(
        submitted_week.post_decision(admin, "approve"),
        submitted_week.post_decision(admin, "return", note="Add a night shift"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.usefixtures("shift_id", "admin")
async def test_leaderless_shift_blocks_submission_and_is_named(week, colleague):
    leaderless_id = await week.create_shift("Tue 08:00-16:00")
    await week.assign_staff(leaderless_id, colleague, role="supervisor")

    response = await week.post_submission()

    assert get_failure(response) == (422, "shift_leader_missing")
    assert response.json()["params"] == {"shiftIds": [leaderless_id]}


@pytest.mark.usefixtures("admin")
async def test_empty_week_cannot_be_submitted(week, shift_id):
    await week.apply_item("shift.delete", shiftIds=[shift_id])

    assert get_failure(await week.post_submission()) == (422, "shift_week_empty")


@pytest.mark.usefixtures("shift_id", "admin")
async def test_deactivated_assignee_blocks_submission_and_is_named(hospital, week, nurse):
    await hospital.deactivate_user(nurse)

    response = await week.post_submission()

    assert get_failure(response) == (422, "staff_inactive")
    assert response.json()["params"] == {"staffIds": [nurse.id]}


async def test_deactivation_after_submission_blocks_approval(
    hospital, submitted_week, nurse, admin
):
    await hospital.deactivate_user(nurse)

    response = await submitted_week.post_decision(admin, "approve")

    assert get_failure(response) == (422, "staff_inactive")


async def test_deactivated_assignee_of_a_started_shift_is_published(
    hospital, manager, nurse, admin
):
    week = Week(manager, hospital.department_id, date(2026, 3, 2))
    await week.create_shift(leader=nurse)
    await hospital.deactivate_user(nurse)

    await week.publish_shifts(admin)

    assert (await week.get_record())["status"] == "published"


@pytest.mark.usefixtures("admin")
async def test_replacing_a_deactivated_leader_allows_submission(
    hospital, week, shift_id, nurse, colleague
):
    await hospital.deactivate_user(nurse)
    await week.apply_item("shift.unassign", shiftId=shift_id, staffId=nurse.id)
    await week.assign_staff(shift_id, colleague, role="leader")

    assert (await week.post_submission()).json()["status"] == "submitted"


async def test_repeated_submission_gives_the_first_result(submitted_week):
    expected_record = await submitted_week.get_record()

    assert (await submitted_week.post_submission()).json() == expected_record


async def test_submitted_week_cannot_be_submitted_by_someone_else(submitted_week, admin):
    response = await admin.post(f"/shift-weeks/{submitted_week.id}/submit")

    assert get_failure(response) == (409, "invalid_transition")


@pytest.mark.parametrize("action", ["approve", "return"])
async def test_repeated_decision_gives_the_first_result(submitted_week, admin, action):
    body = {"version": (await submitted_week.get_record())["version"], "note": "Short."}
    first_response = await submitted_week.post_decision(admin, action, **body)

    response = await submitted_week.post_decision(admin, action, **body)

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_second_approver_learns_that_the_week_changed(hospital, submitted_week, admin):
    version = (await submitted_week.get_record())["version"]
    await submitted_week.post_decision(admin, "approve")
    second_manager = await hospital.create_manager(hospital.department_id)

    response = await submitted_week.post_decision(second_manager, "approve", version=version)

    assert get_failure(response) == (409, "shift_week_changed")


@pytest.mark.usefixtures("shift_id", "other_department_manager")
async def test_submission_needs_another_active_approver(hospital, week):
    await hospital.deactivate_user(await hospital.create_manager(hospital.department_id))

    assert get_failure(await week.post_submission()) == (409, "shift_week_no_approver")


async def test_returned_week_carries_the_note(submitted_week, admin):
    await submitted_week.post_decision(admin, "return", note="Add a night shift")

    record = await submitted_week.get_record()
    assert (record["status"], record["note"]) == ("returned", "Add a night shift")


async def test_return_needs_a_note(submitted_week, admin):
    response = await submitted_week.post_decision(admin, "return", note=" ")

    assert (response.status_code, response.json()["params"]) == (422, {"field": "note"})


async def test_note_stays_while_a_returned_week_is_edited(submitted_week, shift_id, admin):
    await submitted_week.post_decision(admin, "return", note="One nurse is enough")

    record = await submitted_week.apply_item("shift.update", shiftId=shift_id, headcount=1)

    assert (record["status"], record["note"]) == ("draft", "One nurse is enough")


async def test_resubmission_clears_the_note(submitted_week, admin):
    await submitted_week.post_decision(admin, "return", note="Add a night shift")

    record = (await submitted_week.post_submission()).json()

    assert (record["status"], record["note"]) == ("submitted", None)


async def test_editing_a_submitted_week_returns_it_to_draft(submitted_week, shift_id):
    result = await submitted_week.send_item("shift.update", shiftId=shift_id, headcount=1)

    assert result["record"]["status"] == "draft"


async def test_editing_a_published_week_needs_confirmation(published_week, shift_id):
    result = await published_week.send_item("shift.update", shiftId=shift_id, headcount=1)

    assert (result["status"], result["error"]["code"]) == (409, "shift_week_published")


async def test_confirmed_edit_returns_a_published_week_to_draft(published_week, shift_id):
    result = await published_week.send_item(
        "shift.update", shiftId=shift_id, headcount=1, isRevisionConfirmed=True
    )

    assert result["record"]["status"] == "draft"


@pytest.mark.parametrize(
    ("action", "expected_audit_action"),
    [("approve", "shift_week_approved"), ("return", "shift_week_returned")],
)
async def test_decision_is_audited(submitted_week, admin, action, expected_audit_action):
    await submitted_week.post_decision(admin, action, note="Add a night shift")

    rows = await admin.execute_sql("SELECT action, details ->> 'weekStart' FROM audit_events")
    assert rows == [(expected_audit_action, "2080-01-01")]
