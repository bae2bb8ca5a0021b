"""Queued shift edits. The payload addresses the week; `record_id` only groups items on a phone."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from koridor.core.schemas import ApiModel, Timestamp
from koridor.shifts.schemas import ShiftAssignmentWrite, ShiftWeekEdit, WarningConfirmations
from koridor.shifts.type_schemas import MAX_HEADCOUNT, Location
from koridor.sync.schemas import OutboxItemBase

MAX_SHIFTS_PER_WEEK = 200
MAX_BULK_ASSIGNMENTS = 2000

Headcount = Annotated[int, Field(ge=1, le=MAX_HEADCOUNT)]


class ShiftPeriod(ApiModel):
    start_at: Timestamp
    end_at: Timestamp


class ShiftWrite(ShiftPeriod):
    id: UUID
    location: Location
    headcount: Headcount
    shift_type_id: UUID | None = Field(
        default=None, description="Defaults to the type with the same times and location."
    )


class ShiftCreate(ShiftWeekEdit):
    shifts: list[ShiftWrite] = Field(min_length=1, max_length=MAX_SHIFTS_PER_WEEK)


class ScheduleEdit(ShiftWeekEdit, WarningConfirmations):
    pass


class ShiftUpdate(ScheduleEdit):
    """Only the changed fields are present. Start and end change, and conflict, as one field."""

    shift_id: UUID
    period: ShiftPeriod | SkipJsonSchema[None] = None
    location: Location | SkipJsonSchema[None] = None
    headcount: Headcount | SkipJsonSchema[None] = None


class ShiftDelete(ShiftWeekEdit):
    shift_ids: list[UUID] = Field(min_length=1, max_length=MAX_SHIFTS_PER_WEEK)


class ShiftAssign(ScheduleEdit):
    assignments: list[ShiftAssignmentWrite] = Field(min_length=1, max_length=MAX_BULK_ASSIGNMENTS)


class ShiftRoleUpdate(ShiftWeekEdit, ShiftAssignmentWrite):
    pass


class ShiftUnassign(ShiftWeekEdit):
    shift_id: UUID
    staff_id: UUID


class ShiftWeekItem(OutboxItemBase):
    payload: ShiftWeekEdit


class ShiftCreateItem(ShiftWeekItem):
    kind: Literal["shift.create"]
    payload: ShiftCreate


class ShiftUpdateItem(ShiftWeekItem):
    kind: Literal["shift.update"]
    payload: ShiftUpdate


class ShiftDeleteItem(ShiftWeekItem):
    kind: Literal["shift.delete"]
    payload: ShiftDelete


class ShiftAssignItem(ShiftWeekItem):
    kind: Literal["shift.assign"]
    payload: ShiftAssign


class ShiftRoleItem(ShiftWeekItem):
    kind: Literal["shift.set_role"]
    payload: ShiftRoleUpdate


class ShiftUnassignItem(ShiftWeekItem):
    kind: Literal["shift.unassign"]
    payload: ShiftUnassign
