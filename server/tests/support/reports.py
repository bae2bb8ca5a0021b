"""Builders that write as the owner, so that a test can choose every timestamp."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

from koridor.maintenance.models import Ticket, TicketMaterial
from koridor.shifts.models import Shift, ShiftAssignment, ShiftWeek
from koridor.tasks.models import Task

MARCH = {"startDate": "2026-03-01", "endDate": "2026-03-31"}


def parse_local_time(value):
    """Read a string as a time in Istanbul; return a datetime or None unchanged."""
    if not isinstance(value, str):
        return value
    return datetime.fromisoformat(value).replace(tzinfo=ZoneInfo("Europe/Istanbul"))


async def insert_task(
    hospital, creator, *, due_at=None, completed_at=None, created_at="2026-02-01", **overrides
):
    columns = {
        "id": uuid4(),
        "facility_id": hospital.id,
        "department_id": hospital.department_id,
        "title": "Count the linen stock",
        "status": "done" if completed_at else "open",
        "progress": 100 if completed_at else 0,
        "created_by": creator.id,
        "created_at": parse_local_time(created_at),
        "due_at": parse_local_time(due_at),
        "completed_at": parse_local_time(completed_at),
        "updated_at": parse_local_time(completed_at or created_at),
    }
    await hospital.insert_rows(Task(**columns | overrides))


async def insert_ticket(
    hospital,
    reporter,
    *,
    reported_at="2026-03-10",
    resolved_at=None,
    labour_cost="0",
    materials=(),
    **overrides,
):
    """`materials` holds pairs of quantity and unit cost."""
    reported_at = parse_local_time(reported_at)
    columns = {
        "id": uuid4(),
        "facility_id": hospital.id,
        "department_id": hospital.department_id,
        "asset": "Infusion pump 12",
        "category": "medical_device",
        "status": "resolved" if resolved_at else "reported",
        "resolution": "Replaced the sensor" if resolved_at else None,
        "reporter_id": reporter.id,
        "labour_cost": Decimal(labour_cost),
        "reported_at": reported_at,
        "resolved_at": parse_local_time(resolved_at),
        "updated_at": reported_at,
    }
    material_rows = [
        TicketMaterial(
            facility_id=hospital.id,
            ticket_id=columns["id"],
            name="Pressure sensor",
            quantity=Decimal(quantity),
            unit="pcs",
            unit_cost=Decimal(unit_cost),
            created_at=reported_at,
            updated_at=reported_at,
        )
        for quantity, unit_cost in materials
    ]
    await hospital.insert_rows(Ticket(**columns | overrides), *material_rows)


async def insert_shift_week(hospital, *, start_at, headcount, assignees=(), department_id=None):
    """Insert a draft week that holds one eight-hour shift, and return the week's id."""
    start_at = parse_local_time(start_at)
    week_id, shift_id = uuid4(), uuid4()
    owner = {"facility_id": hospital.id, "department_id": department_id or hospital.department_id}
    period = {"week_id": week_id, "start_at": start_at, "end_at": start_at + timedelta(hours=8)}
    week_start = start_at.date() - timedelta(days=start_at.weekday())
    await hospital.insert_rows(
        ShiftWeek(id=week_id, week_start=week_start, **owner),
        Shift(id=shift_id, location="", headcount=headcount, updated_at=start_at, **owner | period),
        *(
            ShiftAssignment(
                shift_id=shift_id, staff_id=user.id, role="participant", **owner | period
            )
            for user in assignees
        ),
    )
    return week_id


async def mark_week_published(hospital, week_id, *, submitter, approver):
    await hospital.execute_owner_sql(
        "UPDATE shift_weeks SET status = 'published', submitted_by = :submitter_id,"
        " submitted_at = now(), approver_id = :approver_id, published_at = now() WHERE id = :id",
        id=week_id,
        submitter_id=submitter.id,
        approver_id=approver.id,
    )
