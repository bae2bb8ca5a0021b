"""What an approver should know about an offer that breaks no hard rule."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID

from sqlalchemy import select

from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.local_time import ONE_DAY, get_month_start, list_dates
from koridor.core.periods import Period
from koridor.cover.models import CoverRequest
from koridor.cover.schedules import (
    PublishedSchedules,
    Transfer,
    list_transfers,
    load_published_schedules,
)
from koridor.cover.schemas import CoverWarning, CoverWarningKind
from koridor.employment.history import EmploymentHistory
from koridor.employment.hours import MonthHours, calculate_month_hours
from koridor.employment.queries import load_employments
from koridor.shifts.models import PublishedAssignment, PublishedShift, ShiftType
from koridor.shifts.qualifications import (
    Qualifications,
    find_missing_qualifications,
    load_qualifications,
)
from koridor.shifts.rules import ScheduledShift, StaffSchedule, list_conflicts
from koridor.shifts.schemas import ScheduleConflict, UnavailabilityKind
from koridor.shifts.type_schemas import QualificationRequirement

WARNING_KINDS = {
    ScheduleConflict.WEEKLY_HOURS: CoverWarningKind.WEEKLY_HOURS,
    ScheduleConflict.CONSECUTIVE_DAYS: CoverWarningKind.CONSECUTIVE_DAYS,
    ScheduleConflict.DAY_OFF_REQUEST: CoverWarningKind.DAY_OFF_REQUEST,
}
SELECT_REQUIREMENTS = (
    select(PublishedShift.id, ShiftType.required_qualifications, PublishedAssignment.staff_id)
    .join(ShiftType, ShiftType.id == PublishedShift.shift_type_id)
    .join(PublishedAssignment, PublishedAssignment.shift_id == PublishedShift.id)
    .where(match_id_parameter(PublishedShift.id, "shift_ids"))
)


@dataclass(frozen=True)
class Workloads:
    published: PublishedSchedules
    employments: Mapping[UUID, EmploymentHistory]
    qualifications: Qualifications
    # Both by shift id, for the shifts whose type requires a qualification.
    requirements: Mapping[UUID, Sequence[QualificationRequirement]]
    member_ids: Mapping[UUID, set[UUID]]

    def get_date(self, shift: Period) -> date:
        return shift.start_at.astimezone(self.published.facility.zone_info).date()

    def get_month_hours(self, schedule: StaffSchedule, shift: Period) -> MonthHours:
        """Total the month in which `shift` starts."""
        leave_dates = {
            day
            for entry in schedule.ranges
            if entry.kind == UnavailabilityKind.LEAVE
            for day in list_dates(
                self.get_date(entry), entry.end_at.astimezone(schedule.time_zone).date() - ONE_DAY
            )
        }
        return calculate_month_hours(
            self.employments[schedule.staff_id],
            get_month_start(self.get_date(shift)),
            schedule.shifts,
            leave_dates,
            schedule.time_zone,
        )

    def get_balance_hours(self, staff_id: UUID, shift: Period) -> float:
        hours = self.get_month_hours(self.published.schedules[staff_id], shift)
        return round(hours.worked - hours.required, 2)

    def get_final_schedule(self, transfer: Transfer) -> StaffSchedule:
        schedule = self.published.schedules[transfer.staff_id]
        kept_shifts = transfer.list_kept_shifts(schedule.shifts)
        return replace(schedule, shifts=[*kept_shifts, transfer.get_gained_part()])

    def count_missing_holders(self, shift: ScheduledShift, member_ids: set[UUID]) -> int:
        required = self.requirements.get(shift.id, ())
        day = self.get_date(shift)
        return sum(
            find_missing_qualifications(required, member_ids, day, self.qualifications).values()
        )

    def list_rule_warnings(self, transfer: Transfer) -> list[CoverWarning]:
        staff_id, shift = transfer.staff_id, transfer.get_gained_part()
        kinds = [
            WARNING_KINDS[conflict]
            for conflict in list_conflicts(self.get_final_schedule(transfer), shift)
            if conflict in WARNING_KINDS
        ]
        member_ids = self.member_ids.get(shift.id, set())
        final_ids = member_ids ^ {transfer.giver_id, staff_id}
        if self.count_missing_holders(shift, final_ids) > self.count_missing_holders(
            shift, member_ids
        ):
            kinds.append(CoverWarningKind.QUALIFICATION)
        return [CoverWarning(staff_id=staff_id, kind=kind) for kind in kinds]

    def list_overtime_warnings(self, transfer: Transfer) -> list[CoverWarning]:
        staff_id, shift = transfer.staff_id, transfer.get_gained_part()
        excess_hours = self.get_month_hours(self.get_final_schedule(transfer), shift).excess
        if excess_hours <= self.get_month_hours(self.published.schedules[staff_id], shift).excess:
            return []
        kind = CoverWarningKind.MONTHLY_HOURS
        return [CoverWarning(staff_id=staff_id, kind=kind, excess_hours=excess_hours)]

    def list_warnings(
        self, request: CoverRequest, staff_id: UUID, return_shift: ScheduledShift | None
    ) -> list[CoverWarning]:
        warnings = []
        for transfer in list_transfers(request, staff_id, return_shift):
            warnings += self.list_rule_warnings(transfer) + self.list_overtime_warnings(transfer)
        return warnings


async def load_workloads(
    owner_session: Session,
    requests: Sequence[CoverRequest],
    staff_ids: Collection[UUID],
    *,
    offered_shifts: Sequence[ScheduledShift],
) -> Workloads:
    """Load `staff_ids` and the requesters, for the warnings about `offered_shifts`."""
    published = await load_published_schedules(
        owner_session, requests, staff_ids, month_shifts=offered_shifts
    )
    rows = await owner_session.execute(
        SELECT_REQUIREMENTS, {"shift_ids": [shift.id for shift in offered_shifts]}
    )
    requirements, member_ids = {}, defaultdict(set)
    for shift_id, required, staff_id in rows:
        if required:
            requirements[shift_id] = [QualificationRequirement.model_validate(e) for e in required]
            member_ids[shift_id].add(staff_id)
    qualifications: Qualifications = {}
    if requirements:
        holder_ids = set(published.schedules).union(*member_ids.values())
        qualifications = await load_qualifications(owner_session, staff_ids=holder_ids)
    employments = await load_employments(owner_session, staff_ids=published.schedules)
    return Workloads(published, employments, qualifications, requirements, member_ids)
