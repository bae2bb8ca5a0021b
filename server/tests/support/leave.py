from datetime import datetime
from uuid import uuid4

from koridor.leave.models import LeaveRequest


async def insert_leave(hospital, user, start_date, end_date, **overrides):
    """Insert approved annual leave as the owner, on any dates, and return its id."""
    defaults = {
        "type": "annual",
        "status": "approved",
        "start_year_days": (end_date - start_date).days + 1,
    }
    leave_id = str(uuid4())
    await hospital.insert_rows(
        LeaveRequest(
            id=leave_id,
            facility_id=hospital.id,
            staff_id=user.id,
            created_by=user.id,
            start_date=start_date,
            end_date=end_date,
            **defaults | overrides,
        )
    )
    return leave_id


def set_leave_clock(monkeypatch, timestamp):
    """Fix the time from which leave, absences and evaluations derive the facility's date."""
    current_time = datetime.fromisoformat(timestamp)
    monkeypatch.setattr("koridor.core.local_time.get_current_time", lambda: current_time)


async def request_leave(user, start_date, end_date, **overrides):
    """Send a request for annual leave and return the outbox result."""
    payload = {"type": "annual", "startDate": start_date, "endDate": end_date, **overrides}
    return await user.send_item("leave.request", uuid4(), payload)


async def create_pending_leave(user, start_date, end_date, **overrides):
    result = await request_leave(user, start_date, end_date, **overrides)
    assert result["status"] == 200, result["error"]
    return result["record"]["request"]["id"]


async def create_approved_leave(approver, user, start_date, end_date, **overrides):
    request_id = await create_pending_leave(user, start_date, end_date, **overrides)
    (await decide_leave(approver, request_id, "approve")).raise_for_status()
    return request_id


async def decide_leave(user, request_id, action, note=""):
    return await user.post(f"/leave/requests/{request_id}/{action}", json={"note": note})


async def get_remaining_days_by_year(user):
    balances = await user.get_json("/leave/balances", staffId=user.id)
    return {balance["year"]: balance["remainingDays"] for balance in balances}


async def record_absence(manager, user, day, reason="Did not arrive"):
    return await manager.post("/absences", json={"staffId": user.id, "date": day, "reason": reason})


async def record_sick_leave(manager, user, start_date, end_date, **overrides):
    values = {"staffId": user.id, "startDate": start_date, "endDate": end_date, **overrides}
    return await manager.post("/leave/sick-leave", json=values)


async def shorten_leave(manager, request_id, end_date):
    return await manager.post(f"/leave/requests/{request_id}/shorten", json={"endDate": end_date})
