"""What auto-fill needs as plain data, which can be sent to the solver's process."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from koridor.core.periods import TimeRange
from koridor.rosters.people import PersonRecords
from koridor.rosters.schemas import WeekVersion
from koridor.shifts.rules import StaffSchedule
from koridor.shifts.schemas import ShiftRead
from koridor.shifts.type_schemas import QualificationRequirement


@dataclass(frozen=True, kw_only=True)
class AutofillInput:
    department_id: UUID
    time_zone: ZoneInfo
    min_rest: timedelta
    max_hours_in_7_days: int
    overtime_allowance_hours: int | None
    weeks: list[WeekVersion]
    # The shifts of `weeks` that have not started.
    shifts: list[ShiftRead]
    requirements: dict[UUID | None, list[QualificationRequirement]]
    # The people who may be assigned, and those who have left.
    candidate_ids: list[UUID]
    inactive_ids: set[UUID]
    past_leader_ids: set[UUID]
    schedules: dict[UUID, StaffSchedule]
    # By person, the published shifts of weeks under revision. They stand until the next approval,
    # so no shift of another week may overlap them.
    revised_shifts: dict[UUID, list[TimeRange]]
    records: dict[UUID, PersonRecords]
    # The dates over which work is evened out: those of the planned and the previous months on which
    # the department has shifts. An earlier paper roster thus counts against nobody.
    rostered_dates: list[date]
