from tests.support.reports import MARCH, insert_task, insert_ticket


async def test_task_median_covers_the_tasks_completed_in_the_range(hospital, manager):
    for completed_at in ("2026-03-10T09:00", "2026-03-10T10:00", "2026-03-30", "2026-04-02", None):
        await insert_task(
            hospital, manager, created_at="2026-03-10T08:00", completed_at=completed_at
        )

    report = await manager.get_json("/reports/efficiency", **MARCH)

    assert report["taskCompletion"] == {"recordCount": 3, "medianSeconds": 7200}


async def test_ticket_median_of_an_even_count_is_the_midpoint(hospital, manager):
    for resolved_at in ("2026-03-10T09:00", "2026-03-10T12:00", "2026-04-02", None):
        await insert_ticket(
            hospital, manager, reported_at="2026-03-10T08:00", resolved_at=resolved_at
        )

    report = await manager.get_json("/reports/efficiency", **MARCH)

    assert report["ticketResolution"] == {"recordCount": 2, "medianSeconds": 9000}


async def test_manager_has_no_median_from_her_work_in_another_department(hospital, manager):
    department = {"department_id": hospital.other_department_id}
    await insert_ticket(hospital, manager, resolved_at="2026-03-11", **department)
    await insert_task(
        hospital, manager, completed_at="2026-03-11", assignee_id=manager.id, **department
    )

    assert await manager.get_json("/reports/efficiency", **MARCH) == {
        "taskCompletion": {"recordCount": 0, "medianSeconds": None},
        "ticketResolution": {"recordCount": 0, "medianSeconds": None},
    }
