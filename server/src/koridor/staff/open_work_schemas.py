from datetime import datetime
from uuid import UUID

from koridor.core.schemas import ApiModel
from koridor.maintenance.models import TicketStatus, TicketUrgency
from koridor.tasks.schemas import TaskRead


class StaffOpenTicket(ApiModel):
    id: UUID
    number: int
    department_id: UUID
    asset: str
    urgency: TicketUrgency
    status: TicketStatus


class StaffFutureShift(ApiModel):
    shift_id: UUID
    department_id: UUID
    week_id: UUID
    start_at: datetime
    end_at: datetime


class StaffOpenWork(ApiModel):
    """Each list holds its 200 most urgent or earliest items."""

    tasks: list[TaskRead]
    tickets: list[StaffOpenTicket]
    shifts: list[StaffFutureShift]


class TaskReassignment(ApiModel):
    assignee_id: UUID | None
