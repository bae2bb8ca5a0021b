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
