import pytest

from tests.support.reports import MARCH, insert_task


@pytest.fixture
async def march_tasks(hospital, manager):
    for columns in [
        {"due_at": "2026-03-02T12:00", "completed_at": "2026-03-02T09:00"},
        {"due_at": "2026-03-03T12:00", "completed_at": "2026-03-03T12:00"},
        {"due_at": "2026-03-10T12:00", "completed_at": "2026-04-02T09:00"},
        {"due_at": "2026-03-11T12:00"},
        {"due_at": "2026-03-12T12:00", "status": "blocked"},
        {"due_at": "2026-03-13T12:00", "status": "cancelled"},
        {"due_at": None, "completed_at": "2026-03-20T09:00"},
        {"due_at": None, "completed_at": "2026-02-20T09:00"},
        {"due_at": None},
        {"due_at": "2026-02-27T12:00", "completed_at": "2026-03-02T09:00"},
    ]:
        await insert_task(hospital, manager, **columns)


@pytest.mark.usefixtures("march_tasks")
async def test_completion_rate_excludes_cancelled_and_undated_tasks(manager):
    report = await manager.get_json("/reports/tasks", **MARCH)

    assert report["rates"]["completion"] == {"count": 3, "total": 5}


@pytest.mark.usefixtures("march_tasks")
async def test_on_time_rate_counts_an_undated_done_task_as_on_time(manager):
    report = await manager.get_json("/reports/tasks", **MARCH)

    assert report["rates"]["onTime"] == {"count": 3, "total": 4}


@pytest.mark.usefixtures("march_tasks")
async def test_chart_has_a_period_for_every_week_of_the_range(manager):
    report = await manager.get_json("/reports/tasks", **MARCH)

    assert [(row["startDate"], row["rates"]["completion"]) for row in report["periods"]] == [
        ("2026-03-01", {"count": 0, "total": 0}),
        ("2026-03-02", {"count": 2, "total": 2}),
        ("2026-03-09", {"count": 1, "total": 3}),
        ("2026-03-16", {"count": 0, "total": 0}),
        ("2026-03-23", {"count": 0, "total": 0}),
        ("2026-03-30", {"count": 0, "total": 0}),
    ]


@pytest.mark.usefixtures("march_tasks")
async def test_empty_range_has_zero_denominators(manager):
    report = await manager.get_json("/reports/tasks", startDate="2025-03-01", endDate="2025-03-01")

    assert report["rates"] == {
        "completion": {"count": 0, "total": 0},
        "onTime": {"count": 0, "total": 0},
    }


@pytest.mark.parametrize(
    ("due_at", "expected_total"),
    [
        ("2026-02-28T23:30", 0),
        ("2026-03-01T00:00", 1),
        ("2026-03-31T23:30", 1),
        ("2026-04-01T00:00", 0),
        ("2026-04-01T00:30", 0),
    ],
)
async def test_range_is_in_the_facility_time_zone(hospital, manager, due_at, expected_total):
    await insert_task(hospital, manager, due_at=due_at)

    report = await manager.get_json("/reports/tasks", **MARCH)

    assert report["rates"]["completion"]["total"] == expected_total


async def list_completion(user, group_by, **filters):
    rows = await user.get_json("/reports/task-performance", groupBy=group_by, **MARCH, **filters)
    return [(row["groupId"], row["rates"]["completion"]) for row in rows]


async def test_performance_by_person(hospital, manager, nurse, colleague):
    due_at = "2026-03-10"
    await insert_task(hospital, manager, due_at=due_at, assignee_id=nurse.id)
    await insert_task(hospital, manager, due_at=due_at, assignee_id=nurse.id, completed_at=due_at)
    await insert_task(hospital, manager, due_at=due_at, assignee_id=colleague.id)

    assert await list_completion(manager, "assignee") == [
        (nurse.id, {"count": 1, "total": 2}),
        (colleague.id, {"count": 0, "total": 1}),
    ]


async def test_performance_by_team_keeps_tasks_without_a_team(hospital, manager, nurse):
    team_id = await hospital.create_team(nurse)
    for task_team_id in (team_id, team_id, None):
        await insert_task(hospital, manager, due_at="2026-03-10", team_id=task_team_id)

    assert await list_completion(manager, "team") == [
        (team_id, {"count": 0, "total": 2}),
        (None, {"count": 0, "total": 1}),
    ]


async def test_manager_report_omits_her_own_task_in_another_department(hospital, manager):
    for department_id in (hospital.department_id, hospital.other_department_id):
        await insert_task(
            hospital,
            manager,
            due_at="2026-03-10",
            department_id=department_id,
            assignee_id=manager.id,
        )

    assert await list_completion(manager, "department") == [
        (hospital.department_id, {"count": 0, "total": 1})
    ]


async def test_department_filter_narrows_an_admin_report(hospital, admin):
    for department_id in (hospital.department_id, hospital.other_department_id):
        await insert_task(hospital, admin, due_at="2026-03-10", department_id=department_id)

    rows = await list_completion(admin, "department", departmentId=hospital.other_department_id)

    assert rows == [(hospital.other_department_id, {"count": 0, "total": 1})]


@pytest.mark.usefixtures("march_tasks")
async def test_report_never_crosses_a_facility(hospital, other_facility_admin):
    parameters = {**MARCH, "departmentId": hospital.department_id}

    assert (await other_facility_admin.get("/reports/tasks", params=parameters)).status_code == 403
