"""What an approver should know about an offer that breaks no hard rule."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.local_time import ONE_DAY, get_month_start, list_dates
from koridor.core.periods import Period
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.cover.schedules import PublishedSchedules, Transfer, list_transfers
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

    def count_missing_holders(self, shift: ScheduledShift, member_ids: set[UUID]) -> int:
        required = self.requirements.get(shift.id, ())
        day = self.get_date(shift)
        return sum(
            find_missing_qualifications(required, member_ids, day, self.qualifications).values()
        )

    def list_warnings(self, transfer: Transfer, giver_id: UUID) -> list[CoverWarning]:
        staff_id, shift = transfer.staff_id, transfer.gained
        schedule = self.published.apply_transfer(transfer)
        warnings = [
            CoverWarning(staff_id=staff_id, kind=WARNING_KINDS[conflict])
            for conflict in list_conflicts(schedule, shift)
            if conflict in WARNING_KINDS
        ]
        excess_hours = self.get_month_hours(schedule, shift).excess
        if excess_hours > self.get_month_hours(self.published.schedules[staff_id], shift).excess:
            kind = CoverWarningKind.MONTHLY_HOURS
            warnings.append(CoverWarning(staff_id=staff_id, kind=kind, excess_hours=excess_hours))
        member_ids = self.member_ids.get(shift.id, set())
        missing_count = self.count_missing_holders(shift, member_ids ^ {giver_id, staff_id})
        if missing_count > self.count_missing_holders(shift, member_ids):
            warnings.append(CoverWarning(staff_id=staff_id, kind=CoverWarningKind.QUALIFICATION))
        return warnings


def list_offer_warnings(
    workloads: Workloads, request: CoverRequest, staff_id: UUID, return_shift: ScheduledShift | None
) -> list[CoverWarning]:
    transfers = list_transfers(request, staff_id, return_shift)
    return [
        warning
        for transfer, giver_id in zip(transfers, [request.staff_id, staff_id], strict=False)
        for warning in workloads.list_warnings(transfer, giver_id)
    ]


async def load_workloads(
    owner_session: Session,
    published: PublishedSchedules,
    requests: Iterable[CoverRequest],
    offers: Iterable[CoverOffer],
) -> Workloads:
    shift_ids = {request.shift_id for request in requests}
    shift_ids |= {offer.return_shift_id for offer in offers if offer.return_shift_id}
    rows = await owner_session.execute(
        select(PublishedShift.id, ShiftType.required_qualifications, PublishedAssignment.staff_id)
        .join(ShiftType, ShiftType.id == PublishedShift.shift_type_id)
        .join(PublishedAssignment, PublishedAssignment.shift_id == PublishedShift.id)
        .where(match_any_id(PublishedShift.id, shift_ids))
    )
    requirements, member_ids = {}, defaultdict(set)
    for shift_id, required, staff_id in rows:
        requirements[shift_id] = [QualificationRequirement.model_validate(e) for e in required]
        member_ids[shift_id].add(staff_id)
    staff_ids = set(published.schedules).union(*member_ids.values())
    return Workloads(
        published=published,
        employments=await load_employments(owner_session, staff_ids=published.schedules),
        qualifications=await load_qualifications(owner_session, staff_ids=staff_ids),
        requirements=requirements,
        member_ids=member_ids,
    )
