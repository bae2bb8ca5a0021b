from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from tests.support.shifts import Week


async def post_request(user, shift_id, assigned_user=None, **body):
    values = {"id": str(uuid4()), "shiftId": shift_id, "staffId": (assigned_user or user).id}
    return await user.post("/cover-requests", json=values | body)


async def create_request(user, shift_id, assigned_user=None, **body):
    """Ask for cover and return the request's path."""
    response = await post_request(user, shift_id, assigned_user, **body)
    return f"/cover-requests/{response.raise_for_status().json()['id']}"


async def put_offer(user, request_path, return_shift_id=None):
    return await user.put(f"{request_path}/offer", json={"returnShiftId": return_shift_id})


async def offer_cover(request_path, *users, return_shift_id=None):
    for user in users:
        (await put_offer(user, request_path, return_shift_id)).raise_for_status()


async def answer_offer(user, request_path, action, offerer, return_shift_id=None, **body):
    values = {"staffId": offerer.id, "returnShiftId": return_shift_id}
    return await user.post(f"{request_path}/{action}", json=values | body)


async def agree_on_swap(request_path, requester, colleague, return_shift_id):
    await offer_cover(request_path, colleague, return_shift_id=return_shift_id)
    response = await answer_offer(requester, request_path, "agree", colleague, return_shift_id)
    response.raise_for_status()


async def accept_offer(manager, request_path, user, return_shift_id=None, **body):
    return await answer_offer(manager, request_path, "accept", user, return_shift_id, **body)


async def accept_with_warnings(manager, request_path, user, **body):
    """Approve the request's only offer, confirming the warnings that the manager reads."""
    [offer] = (await manager.get_json(request_path))["offers"]
    body["confirmedWarnings"] = offer["warnings"]
    return await accept_offer(manager, request_path, user, **body)


async def list_published_roles(hospital, shift_id):
    return await list_roles(hospital, "published_assignments", shift_id)


async def list_working_roles(hospital, shift_id):
    return await list_roles(hospital, "shift_assignments", shift_id)


async def list_roles(hospital, table, shift_id):
    statement = f"SELECT staff_id, role FROM {table} WHERE shift_id = :id"
    rows = await hospital.execute_owner_sql(statement, id=shift_id)
    return {str(staff_id): role for staff_id, role in rows}


async def publish_current_shift(manager, approver, department_id, leader, *members, **overrides):
    """Publish a 24-hour shift that started four hours ago. Return its id and its start."""
    now = datetime.now(ZoneInfo("Europe/Istanbul")).replace(second=0, microsecond=0)
    start_at = now - timedelta(hours=4)
    week = Week(manager, department_id, start_at.date() - timedelta(days=start_at.weekday()))
    times = {"startAt": start_at.isoformat(), "endAt": (start_at + timedelta(days=1)).isoformat()}
    shift_id = await week.create_shift(leader=leader, **times, **overrides)
    for member in members:
        await week.assign_staff(shift_id, member)
    await week.publish_shifts(approver)
    return shift_id, start_at
