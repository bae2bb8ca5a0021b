from tests.support.tasks import create_task


async def test_department_receives_a_new_task(hospital, manager, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await create_task(manager, hospital.department_id, title="Count linen")

    assert (await socket.wait_for_event("task:update"))["task"]["title"] == "Count linen"


async def test_admin_receives_progress(admin, nurse, task_id, connect_socket):
    socket = await connect_socket(admin)

    await nurse.send_item("task.set_progress", task_id, {"progress": 40})

    assert (await socket.wait_for_event("task:progress"))["task"]["progress"] == 40


async def test_another_department_receives_nothing(
    hospital, manager, other_department_nurse, connect_socket
):
    socket = await connect_socket(other_department_nurse)

    await create_task(manager, hospital.department_id)

    assert await socket.list_events("task:update") == []


async def test_former_assignee_is_told_to_refetch(hospital, admin, nurse, connect_socket):
    task_id = await create_task(admin, hospital.other_department_id, assigneeId=nurse.id)
    socket = await connect_socket(nurse)

    await admin.send_item("task.update", task_id, {"assigneeId": None})

    assert {"topics": ["tasks"]} in await socket.list_events("query:invalidate")
