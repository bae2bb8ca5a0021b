from datetime import timedelta
from uuid import uuid4

import pytest

from koridor.core.clock import get_current_time
from tests.support.tasks import create_task, set_status


async def list_titles(user, path="/tasks", **params):
    return [task["title"] for task in (await user.get_json(path, **params))["items"]]


@pytest.fixture
async def _mixed_tasks(hospital, manager):
    for title, priority, due_at in [
        ("low", "low", "2020-01-01T08:00:00Z"),
        ("urgent undated", "urgent", None),
        ("urgent later", "urgent", "2090-01-02T08:00:00Z"),
        ("urgent sooner", "urgent", "2090-01-01T08:00:00Z"),
    ]:
        await create_task(
            manager, hospital.department_id, title=title, priority=priority, dueAt=due_at
        )


@pytest.mark.usefixtures("_mixed_tasks")
async def test_tasks_sort_by_priority_then_due_date_with_undated_last(nurse):
    assert await list_titles(nurse) == ["urgent sooner", "urgent later", "urgent undated", "low"]


@pytest.mark.usefixtures("_mixed_tasks")
async def test_cursor_continues_after_the_previous_page(nurse):
    first_page = await nurse.get_json("/tasks", limit=3)

    assert await list_titles(nurse, cursor=first_page["nextCursor"]) == ["low"]


@pytest.mark.usefixtures("_mixed_tasks")
async def test_overdue_filter_lists_active_tasks_past_their_due_time(nurse):
    assert await list_titles(nurse, status="overdue") == ["low"]


async def test_malformed_cursor_is_rejected(nurse):
    assert (await nurse.get("/tasks", params={"cursor": "abc"})).status_code == 422


@pytest.mark.parametrize(
    ("search", "expected_titles"), [("ilac", ["İLAÇ sayımı"]), ("ışık", ["IŞIK"]), ("%", [])]
)
async def test_search_ignores_case_and_diacritics(hospital, manager, search, expected_titles):
    await create_task(manager, hospital.department_id, title="İLAÇ sayımı")
    await create_task(manager, hospital.department_id, title="IŞIK")

    titles = await list_titles(manager, departmentId=hospital.department_id, search=search)

    assert titles == expected_titles


@pytest.mark.parametrize("padding_length", [391, 392, 3995])
async def test_search_reads_a_closed_task_to_its_end(hospital, manager, padding_length):
    # Distinct four-byte characters make the largest possible index entry.
    padding = "".join(chr(0x20000 + index * 7) for index in range(padding_length))
    task_id = await create_task(
        manager, hospital.department_id, title="Bed", description=f"{padding} İLAÇ"
    )
    await set_status(manager, task_id, "cancelled")

    titles = await list_titles(
        manager, departmentId=hospital.department_id, status="cancelled", search="ilac"
    )

    assert titles == ["Bed"]


async def test_search_continues_from_its_cursor(hospital, manager):
    for title, priority in [("Bed 1", "urgent"), ("Lamp", "high"), ("Bed 2", "low")]:
        await create_task(manager, hospital.department_id, title=title, priority=priority)
    params = {"departmentId": hospital.department_id, "search": "bed", "limit": 1}

    first_page = await manager.get_json("/tasks", **params)

    assert await list_titles(manager, **params, cursor=first_page["nextCursor"]) == ["Bed 2"]


@pytest.fixture
async def _cancelled_tasks(hospital, admin, nurse):
    for title, department_id, assignee_id in [
        ("department", hospital.department_id, None),
        ("assigned elsewhere", hospital.other_department_id, nurse.id),
        ("hidden", hospital.other_department_id, None),
        ("assigned here", hospital.department_id, nurse.id),
    ]:
        task_id = await create_task(admin, department_id, title=title, assigneeId=assignee_id)
        await set_status(admin, task_id, "cancelled")


@pytest.mark.usefixtures("_cancelled_tasks")
async def test_closed_list_merges_the_department_with_own_assignments(nurse):
    titles = await list_titles(nurse, status="cancelled")

    assert titles == ["assigned here", "assigned elsewhere", "department"]


@pytest.mark.usefixtures("_cancelled_tasks")
async def test_closed_list_continues_from_its_cursor(nurse):
    cursor = (await nurse.get_json("/tasks", status="cancelled", limit=2))["nextCursor"]

    assert await list_titles(nurse, status="cancelled", cursor=cursor) == ["department"]


async def test_offline_set_omits_tasks_closed_over_a_week_ago(hospital, manager, nurse):
    for title, age_days in [("recent", 6), ("old", 8)]:
        edited_at = get_current_time() - timedelta(days=age_days)
        task_id = await create_task(
            manager, hospital.department_id, title=title, updated_at=edited_at
        )
        await set_status(manager, task_id, "cancelled", updated_at=edited_at)

    assert await list_titles(nurse, "/tasks/offline-set") == ["recent"]


async def test_offline_set_includes_an_assignment_in_another_department(hospital, admin, nurse):
    await create_task(admin, hospital.other_department_id, title="Escort", assigneeId=nurse.id)

    assert await list_titles(nurse, "/tasks/offline-set") == ["Escort"]


async def test_another_departments_list_is_forbidden(hospital, nurse):
    response = await nurse.get("/tasks", params={"departmentId": hospital.other_department_id})

    assert response.status_code == 403


async def test_another_departments_task_is_forbidden(other_department_nurse, task_id):
    assert (await other_department_nurse.get(f"/tasks/{task_id}")).status_code == 403


async def test_another_facilitys_task_is_not_found(other_facility_admin, task_id):
    assert (await other_facility_admin.get(f"/tasks/{task_id}")).status_code == 404


async def test_unknown_task_is_not_found(nurse):
    assert (await nurse.get(f"/tasks/{uuid4()}")).status_code == 404


@pytest.mark.parametrize("status", ["active", "cancelled"])
async def test_admin_searches_every_department(hospital, admin, status):
    for title in ("Tüp sayımı", "Linen"):
        task_id = await create_task(admin, hospital.other_department_id, title=title)
        if status == "cancelled":
            await set_status(admin, task_id, status)

    assert await list_titles(admin, status=status, search="tup", limit=1) == ["Tüp sayımı"]


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("70%", ["Alkol 70% a_b\\c"]),
        ("a_b\\c", ["Alkol 70% a_b\\c"]),
        ("ilac", ["Alkol 700 axb"]),
        ("AL", ["Alkol 700 axb", "Alkol 70% a_b\\c"]),
        ("alkol 70", ["Alkol 700 axb", "Alkol 70% a_b\\c"]),
    ],
)
@pytest.mark.parametrize("max_candidate_count", [0, 1000])
async def test_admin_search_gives_the_same_tasks_with_and_without_candidates(
    monkeypatch, hospital, admin, max_candidate_count, search, expected_titles
):
    monkeypatch.setattr("koridor.core.search.MAX_CANDIDATE_COUNT", max_candidate_count)
    for title, description in [("Alkol 70% a_b\\c", ""), ("Alkol 700 axb", "x" * 500 + " İLAÇ")]:
        task_id = await create_task(
            admin, hospital.other_department_id, title=title, description=description
        )
        await set_status(admin, task_id, "cancelled")

    assert await list_titles(admin, status="cancelled", search=search) == expected_titles
