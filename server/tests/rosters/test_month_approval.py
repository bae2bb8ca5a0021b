from dataclasses import replace
from datetime import date, datetime

import pytest

from tests.support.leave import insert_leave
from tests.support.notifications import list_inbox
from tests.support.rosters_api import list_versions

pytestmark = pytest.mark.usefixtures("shift_ids", "admin")


async def post_approval(approver, weeks, **body):
    return await approver.post("/rosters/approve", json={"weeks": weeks} | body)


async def discard_revision(month, week):
    versions = list_versions([await week.get_record()])
    return await month.manager.post("/rosters/discard-revisions", json={"weeks": versions})


async def test_submitting_skips_weeks_without_shifts(month):
    await month.submit_weeks()

    assert await month.list_statuses() == ["submitted", "submitted", "draft", "draft", "draft"]


async def test_one_leaderless_shift_submits_no_week(month):
    await month.weeks[1].create_shift("Fri 08:00-16:00")

    response = await month.manager.post("/rosters/submit", json=month.key)

    assert response.json()["code"] == "shift_leader_missing"
    assert set(await month.list_statuses()) == {"draft"}


async def test_repeated_submission_gives_the_first_result(month):
    assert await month.submit_weeks() == await month.submit_weeks()


async def test_month_is_one_approval(month, admin):
    await month.submit_weeks()

    [item] = (await admin.get_json("/approvals"))["items"]

    assert (item["shiftWeek"]["monthStart"], item["shiftWeek"]["shiftCount"]) == ("2080-01-01", 2)


async def test_one_edited_week_approves_no_week(month, admin):
    weeks = await month.submit_weeks()
    await month.weeks[1].create_shift("Fri 08:00-16:00")

    response = await post_approval(admin, weeks)

    assert response.json()["code"] == "shift_week_changed"
    assert "published" not in await month.list_statuses()


async def test_submitter_cannot_approve(month):
    response = await post_approval(month.manager, await month.submit_weeks())

    assert response.json()["code"] == "shift_week_self_approval"


async def test_leave_after_the_submission_needs_the_approvers_confirmation(
    hospital, month, shift_ids, nurse, admin
):
    weeks = await month.submit_weeks()
    await insert_leave(hospital, nurse, date(2080, 1, 9), date(2080, 1, 9))

    warnings = (await post_approval(admin, weeks)).json()["params"]["warnings"]

    assert warnings == [{"staffId": nurse.id, "kind": "leave", "shiftIds": shift_ids[1:]}]
    assert (await post_approval(admin, weeks, confirmedWarnings=warnings)).status_code == 200


async def test_returning_returns_every_week(month, admin):
    await month.post_json("return", {"weeks": await month.submit_weeks(), "note": "No."}, admin)

    assert (await month.list_statuses())[:2] == ["returned", "returned"]


async def test_published_month_is_one_entry_that_opens_it(month, nurse, admin):
    await month.publish_shifts(admin)

    [entry] = await list_inbox(nurse)

    assert entry["title"].endswith("January 2080")
    assert entry["path"] == "shifts?view=mine&monthStart=2080-01-01"


async def test_changed_week_opens_with_the_persons_changes(
    month, week, shift_ids, nurse, colleague, admin
):
    await month.publish_shifts(admin)
    await week.apply_item("shift.delete", shiftIds=shift_ids[:1])
    await week.create_shift("Fri 08:00-16:00", leader=colleague)
    await month.publish_shifts(admin)

    entry = (await list_inbox(nurse))[0]
    own_week = await nurse.get_json(f"/shifts/mine/weeks/{week.id}")

    assert entry["path"] == f"my-shifts/{week.id}"
    assert [(change["shiftId"], change["kind"]) for change in own_week["changes"]] == [
        (shift_ids[0], "deleted")
    ]


@pytest.mark.parametrize(
    ("current_time", "expected_count"), [("2079-12-31T06:00Z", 1), ("2079-12-31T04:00Z", 0)]
)
async def test_only_a_change_within_48_hours_is_mailed(
    hospital, month, nurse, admin, monkeypatch, current_time, expected_count
):
    monkeypatch.setattr(
        "koridor.shifts.approval_notifications.get_current_time",
        lambda: datetime.fromisoformat(current_time),
    )

    await month.publish_shifts(admin)

    rows = await hospital.execute_owner_sql(
        "SELECT 1 FROM notifications WHERE staff_id = :id AND mail_priority IS NOT NULL",
        id=nurse.id,
    )
    assert len(rows) == expected_count


@pytest.mark.parametrize("is_resubmitted", [False, True])
async def test_discarding_restores_the_published_week(
    month, week, shift_ids, colleague, admin, is_resubmitted
):
    await month.publish_shifts(admin)
    published = await week.get_record()
    await week.apply_item("shift.delete", shiftIds=shift_ids[:1])
    await week.create_shift("Fri 08:00-16:00", leader=colleague)
    if is_resubmitted:
        await month.submit_weeks()

    [restored] = (await discard_revision(month, week)).json()

    fields = ("status", "shifts", "approverId", "publishedAt")
    assert [restored[field] for field in fields] == [published[field] for field in fields]


async def test_discarding_ends_the_revision_notice(month, week, nurse, admin):
    await month.publish_shifts(admin)
    await week.create_shift("Fri 08:00-16:00")

    await discard_revision(month, week)

    assert not (await nurse.get_json("/shifts/mine"))["items"][0]["isBeingRevised"]


async def test_discarding_cannot_publish_a_first_draft(month, week):
    response = await discard_revision(month, week)

    assert response.json()["code"] == "invalid_transition"


async def test_submitter_is_told_when_someone_else_edits_a_submitted_week(month, week, admin):
    await month.submit_weeks()

    await replace(week, manager=admin).create_shift("Fri 08:00-16:00")

    [entry] = await list_inbox(month.manager)
    assert entry["body"].endswith("so it no longer awaits approval.")


async def test_discarding_several_submitted_weeks_is_one_entry(month, admin):
    await month.publish_shifts(admin)
    for week in month.weeks[:2]:
        await week.create_shift("Fri 08:00-16:00", leader=month.manager)

    await month.post_json("discard-revisions", {"weeks": await month.submit_weeks()}, admin)

    assert "put 2 weeks" in (await list_inbox(month.manager))[0]["body"]
