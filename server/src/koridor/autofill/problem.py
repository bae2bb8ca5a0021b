"""The input of the solver, and the workload that it spreads."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass, replace
from datetime import timedelta, tzinfo
from uuid import UUID

from koridor.core.local_time import ONE_HOUR, get_night_duration, is_weekend
from koridor.core.periods import Period, get_total_duration, has_start_within
from koridor.shifts.rules import StaffSchedule

# An evening shift of 16:00–24:00 has exactly this much night time and is not a night shift.
NIGHT_SHIFT_THRESHOLD = timedelta(hours=4)


@dataclass(frozen=True, eq=False)
class RosterShift:
    id: UUID
    period: Period
    headcount: int
    # Existing assignments, which may name people outside `RosterProblem.schedules`.
    assigned_ids: Sequence[UUID] = ()
    has_leader: bool = False

    @property
    def duration(self) -> timedelta:
        return self.period.end_at - self.period.start_at

    @property
    def hours(self) -> float:
        return self.duration / ONE_HOUR

    @property
    def vacancy_count(self) -> int:
        return max(self.headcount - len(self.assigned_ids), 0)


@dataclass(frozen=True)
class RosterProblem:
    shifts: Sequence[RosterShift]
    # The people who may be assigned, by staff id.
    schedules: Mapping[UUID, StaffSchedule]
    time_zone: tzinfo
    past_leader_ids: Set[UUID] = frozenset()


@dataclass(frozen=True)
class Workload:
    hours: float
    night_count: int
    weekend_count: int


# The staff ids that a solution adds to each shift.
Roster = dict[RosterShift, list[UUID]]


def extend_schedule(schedule: StaffSchedule, shift: RosterShift) -> StaffSchedule:
    return replace(schedule, week_shifts=schedule.week_shifts | {shift.id: shift.period})


def get_workload(periods: Sequence[Period], time_zone: tzinfo) -> Workload:
    return Workload(
        hours=get_total_duration(periods) / ONE_HOUR,
        night_count=sum(
            get_night_duration(period, time_zone) > NIGHT_SHIFT_THRESHOLD for period in periods
        ),
        weekend_count=sum(is_weekend(period.start_at.astimezone(time_zone)) for period in periods),
    )


def get_week_workload(schedule: StaffSchedule, time_zone: tzinfo) -> Workload:
    periods = [*schedule.external_shifts, *schedule.week_shifts.values()]
    week_periods = [period for period in periods if has_start_within(period, schedule.week_range)]
    return get_workload(week_periods, time_zone)
