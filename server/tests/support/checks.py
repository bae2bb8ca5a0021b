from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from koridor.checks.jobs import sync_facility
from koridor.core.clock import get_current_time

TIME_ZONE = ZoneInfo("Europe/Istanbul")


def build_checklist_item(kind="tick", **overrides):
    defaults = {"label": "Seal", "unit": "", "minimum": None, "maximum": None, "assetId": None}
    return {"id": str(uuid4()), "kind": kind, **defaults, **overrides}


SEAL = build_checklist_item("pass_fail")
TEMPERATURE = build_checklist_item("number", label="Sıcaklık", unit="°C", minimum=2, maximum=8)


def build_daily_schedule(hours_ago=2):
    start_at = get_current_time().astimezone(TIME_ZONE) - timedelta(hours=hours_ago)
    return {"kind": "weekly", "weekdays": list(range(7)), "startTime": f"{start_at:%H:%M}"}


def build_template(department_id, **overrides):
    """By default it repeats daily, and its current occurrence opened two hours ago."""
    return {
        "id": str(uuid4()),
        "departmentId": department_id,
        "teamId": None,
        "assigneeId": None,
        "title": "Medicine fridge",
        "description": "",
        "priority": "normal",
        "checklist": [SEAL, TEMPERATURE],
        "schedule": build_daily_schedule(),
        **overrides,
    }


async def create_template(manager, department_id, **overrides):
    body = build_template(department_id, **overrides)
    return (await manager.post("/task-templates", json=body)).raise_for_status().json()


async def update_template(manager, template, **changes):
    return await manager.put(f"/task-templates/{template['id']}", json=template | changes)


async def list_occurrences(user):
    """List the occurrences in the user's offline set, from the earliest."""
    tasks = (await user.get_json("/tasks/offline-set"))["items"]
    return sorted((task for task in tasks if task["templateId"]), key=lambda task: task["opensAt"])


async def send_answer(user, task_id, item, value, *, updated_at=None):
    payload = {"itemId": item["id"], "value": value}
    return await user.send_item("task.answer", task_id, payload, updated_at=updated_at)


async def run_job(hospital):
    await sync_facility(hospital.app.state.context, UUID(hospital.id), now=get_current_time())


async def simulate_downtime(hospital, *, day_count):
    """Leave the templates as if no occurrence had been created for the last `day_count` days."""
    await hospital.execute_owner_sql(
        "DELETE FROM tasks WHERE facility_id = :id AND template_id IS NOT NULL", id=hospital.id
    )
    await hospital.execute_owner_sql(
        "UPDATE task_templates SET generated_until = :start WHERE facility_id = :id",
        start=get_current_time() - timedelta(days=day_count),
        id=hospital.id,
    )


async def list_log_entries(user, template):
    """List the entries of this month and the one before, so that any recent day is included."""
    month_start = get_current_time().astimezone(TIME_ZONE).date().replace(day=1)
    path = f"/task-templates/{template['id']}/log"
    logs = [
        await user.get_json(path, month=month)
        for month in (month_start - timedelta(days=1), month_start)
    ]
    return [entry for log in logs for entry in log["entries"]]


def get_opening_time(task):
    return datetime.fromisoformat(task["opensAt"])
