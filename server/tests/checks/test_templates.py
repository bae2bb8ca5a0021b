from uuid import uuid4

import pytest

from tests.support.checks import (
    SEAL,
    TEMPERATURE,
    build_template,
    create_template,
    list_occurrences,
    send_answer,
    update_template,
)
from tests.support.notifications import list_inbox
from tests.support.shifts import Week


async def list_templates(user, department_id):
    return await user.get_json("/task-templates", departmentId=department_id)


async def copy_template(admin, template, department_id, request_id=None):
    body = {"id": request_id or str(uuid4()), "departmentIds": [department_id]}
    (await admin.post(f"/task-templates/{template['id']}/copies", json=body)).raise_for_status()


async def create_shift_schedule(user, department_id, times="16:00-08:00"):
    return {
        "kind": "shifts",
        "shiftTypeIds": [await Week(user, department_id).create_shift_type(times)],
    }


async def test_repeated_creation_gives_one_template(hospital, manager):
    body = build_template(hospital.department_id)

    for _ in range(2):
        (await manager.post("/task-templates", json=body)).raise_for_status()

    assert len(await list_templates(manager, hospital.department_id)) == 1


@pytest.mark.parametrize(
    "checklist", [[SEAL, SEAL], [TEMPERATURE | {"minimum": 9}], [SEAL | {"label": " "}]]
)
async def test_invalid_checklist_is_rejected(hospital, manager, checklist):
    body = build_template(hospital.department_id, checklist=checklist)

    assert (await manager.post("/task-templates", json=body)).status_code == 422


async def test_shift_type_of_another_department_is_rejected(hospital, admin):
    schedule = await create_shift_schedule(admin, hospital.other_department_id)

    response = await admin.post(
        "/task-templates", json=build_template(hospital.department_id, schedule=schedule)
    )

    assert response.json()["params"] == {"field": "shiftTypeIds"}


async def test_edit_of_an_outdated_version_is_rejected(admin, manager, template):
    await update_template(admin, template, title="Vaccine fridge")

    response = await update_template(manager, template, title="Blood fridge")

    assert response.json()["code"] == "template_changed"


async def test_repeated_edit_succeeds(manager, template):
    await update_template(manager, template, title="Vaccine fridge")

    assert (await update_template(manager, template, title="Vaccine fridge")).json()["version"] == 2


async def test_former_assignee_is_told(hospital, manager, nurse, colleague):
    template = await create_template(manager, hospital.department_id, assigneeId=nurse.id)

    await update_template(manager, template, assigneeId=colleague.id)

    assert [entry["kind"] for entry in await list_inbox(nurse)] == [
        "template_unassigned",
        "template_assigned",
    ]


async def test_deactivating_the_assignee_gives_the_occurrences_to_the_shift(
    hospital, admin, manager, nurse
):
    await create_template(manager, hospital.department_id, assigneeId=nurse.id)

    (await admin.post(f"/staff/{nurse.id}/deactivate")).raise_for_status()

    assert [task["assigneeId"] for task in await list_occurrences(manager)] == [None] * 3


async def test_copy_uses_the_shift_type_that_starts_at_the_same_time(hospital, admin):
    schedule = await create_shift_schedule(admin, hospital.department_id)
    expected_schedule = await create_shift_schedule(
        admin, hospital.other_department_id, "16:00-00:00"
    )
    template = await create_template(admin, hospital.department_id, schedule=schedule)

    await copy_template(admin, template, hospital.other_department_id)

    [copy] = await list_templates(admin, hospital.other_department_id)
    assert copy["schedule"] == expected_schedule


async def test_copy_repeats_daily_in_a_department_without_shift_types(hospital, admin):
    schedule = await create_shift_schedule(admin, hospital.department_id)
    template = await create_template(admin, hospital.department_id, schedule=schedule)

    await copy_template(admin, template, hospital.other_department_id)

    [copy] = await list_templates(admin, hospital.other_department_id)
    assert copy["schedule"]["weekdays"] == [0, 1, 2, 3, 4, 5, 6]


async def test_repeated_copy_request_gives_one_copy(hospital, admin, template):
    request_id = str(uuid4())

    for _ in range(2):
        await copy_template(admin, template, hospital.other_department_id, request_id)

    assert len(await list_templates(admin, hospital.other_department_id)) == 1


async def test_deleting_an_unused_template_removes_its_occurrences(manager, template):
    await manager.delete(f"/task-templates/{template['id']}")

    assert await list_occurrences(manager) == []


async def test_template_with_an_answer_cannot_be_deleted(manager, template, check_id):
    await send_answer(manager, check_id, SEAL, True)

    response = await manager.delete(f"/task-templates/{template['id']}")

    assert response.json()["code"] == "template_has_log"


async def test_running_template_blocks_archiving_its_department(hospital, admin):
    await create_template(admin, hospital.other_department_id)

    response = await admin.post(f"/departments/{hospital.other_department_id}/archive")

    assert response.json()["params"] == {"templates": 1}


@pytest.mark.usefixtures("template")
async def test_usage_covers_only_own_and_managed_departments(
    admin, manager, other_department_manager, nurse
):
    users = (admin, manager, other_department_manager, nurse)

    usages = [await user.get_json("/task-templates/usage") for user in users]

    assert [usage["hasTemplates"] for usage in usages] == [True, True, False, True]


async def test_deleting_a_template_notifies_its_assignee(hospital, manager, nurse):
    template = await create_template(manager, hospital.department_id, assigneeId=nurse.id)

    await manager.delete(f"/task-templates/{template['id']}")

    bodies = [entry["body"] for entry in await list_inbox(nurse)]
    assert bodies[0].endswith("deleted a repeating task that came to you.")
