from tests.robustness.access_rules import ANY_USER, DEPARTMENT, MANAGERS, Rule
from tests.support.checks import SEAL, TEMPERATURE, create_template, list_occurrences, send_answer

RULES = [
    Rule(
        "task template: read",
        DEPARTMENT,
        operations=["getTaskTemplate", "getCheckLog", "exportCheckLog"],
        statements=["SELECT 1 FROM task_templates WHERE id = :templateId"],
        lists={"listTaskTemplates": "templateId"},
    ),
    Rule("task template usage: read", ANY_USER, operations=["getTaskTemplateUsage"]),
    Rule("check readings: read", DEPARTMENT, lists={"listCheckReadings": "itemId"}),
    Rule(
        "task template: write",
        MANAGERS,
        operations=[
            "createTaskTemplate",
            "updateTaskTemplate",
            "setTaskTemplatePaused",
            "copyTaskTemplate",
        ],
        statements=[
            "UPDATE task_templates SET updated_by = get_current_staff_id() WHERE id = :templateId"
        ],
    ),
    Rule("task template: delete", MANAGERS, operations=["deleteTaskTemplate"]),
    Rule(
        "check: answer",
        DEPARTMENT,
        operations=["task.answer"],
        statements=["UPDATE tasks SET status = 'in_progress' WHERE id = :checkId"],
    ),
]


async def add_records(dataset, hospital, *, manager, nurse, **_):
    template = await create_template(manager, hospital.department_id)
    check_id = (await list_occurrences(manager))[0]["id"]
    await send_answer(nurse, check_id, TEMPERATURE, 4)
    unused_template = await create_template(manager, hospital.department_id)
    dataset.add_values(templateId=template["id"], checkId=check_id, itemId=TEMPERATURE["id"])
    dataset.add_values(
        "checks",
        startTime="08:00",
        minimum=2,
        maximum=8,
        month="2027-01-01",
        version=1,
        departmentIds=hospital.department_id,
    )
    dataset.add_values("deleteTaskTemplate", templateId=unused_template["id"])
    dataset.add_values("task.answer", recordId=check_id, itemId=SEAL["id"])
