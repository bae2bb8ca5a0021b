"""The published schedules of the people in a request, and which exchanges of shifts they allow.

A colleague cannot read the other's schedule, so these are loaded as the owner. Responses carry
only conclusions. Drafts are ignored: approval removes a draft assignment that conflicts.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.periods import TimeRange, get_gap
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.cover.schemas import CoverColleague, CoverConflict
from koridor.directory.models import Facility
from koridor.directory.staff_queries import filter_inactive_staff_ids
from koridor.shifts.availability import load_schedules
from koridor.shifts.models import ShiftWeek
from koridor.shifts.rules import ScheduledShift, StaffSchedule, is_absent, list_conflicts
from koridor.shifts.schemas import ScheduleConflict

MAX_SWAP_DISTANCE = timedelta(days=31)
MAX_MONTH_DURATION = timedelta(days=31)
# These warn the approver and exclude nobody.
WARNING_CONFLICTS = (
    ScheduleConflict.WEEKLY_HOURS,
    ScheduleConflict.CONSECUTIVE_DAYS,
    ScheduleConflict.DAY_OFF_REQUEST,
)
PUBLIC_CONFLICTS = {
    ScheduleConflict.OVERLAP: CoverConflict.OVERLAP,
    ScheduleConflict.REST: CoverConflict.REST,
}


@dataclass(frozen=True)
class Transfer:
    """One person's side of an offer."""

    staff_id: UUID
    gained: ScheduledShift
    lost: ScheduledShift | None = None


def list_transfers(
    request: CoverRequest, staff_id: UUID, return_shift: ScheduledShift | None
) -> list[Transfer]:
    transfers = [Transfer(staff_id, request.shift, return_shift)]
    if return_shift:
        transfers.append(Transfer(request.staff_id, return_shift, request.shift))
    return transfers


@dataclass(frozen=True)
class PublishedSchedules:
    facility: Facility
    schedules: dict[UUID, StaffSchedule]
    department_ids_by_shift: dict[UUID, UUID]
    inactive_ids: set[UUID]

    def is_assigned(self, staff_id: UUID, shift_id: UUID) -> bool:
        return any(shift.id == shift_id for shift in self.schedules[staff_id].shifts)

    def find_holder(self, shift_id: UUID, *staff_ids: UUID | None) -> UUID | None:
        return next((key for key in staff_ids if key and self.is_assigned(key, shift_id)), None)

    def is_unavailable(self, staff_id: UUID, shift: ScheduledShift) -> bool:
        return is_absent(self.schedules[staff_id], shift) or staff_id in self.inactive_ids

    def apply_transfer(self, transfer: Transfer) -> StaffSchedule:
        return self.schedules[transfer.staff_id].replace_shifts(
            removed_ids=[transfer.lost.id] if transfer.lost else [], added=[transfer.gained]
        )

    def find_conflict(self, transfer: Transfer) -> CoverConflict | None:
        if transfer.staff_id in self.inactive_ids:
            return CoverConflict.UNAVAILABLE
        if self.is_assigned(transfer.staff_id, transfer.gained.id):
            return CoverConflict.OVERLAP
        for conflict in list_conflicts(self.apply_transfer(transfer), transfer.gained):
            if conflict not in WARNING_CONFLICTS:
                return PUBLIC_CONFLICTS.get(conflict, CoverConflict.UNAVAILABLE)
        return None

    def is_feasible(
        self, request: CoverRequest, staff_id: UUID, return_shift: ScheduledShift | None
    ) -> bool:
        """Check the final state of both people."""
        if return_shift and not (
            return_shift in self.schedules[staff_id].shifts
            and return_shift.start_at > get_current_time()
        ):
            return False
        return not any(map(self.find_conflict, list_transfers(request, staff_id, return_shift)))

    def is_offer_feasible(self, request: CoverRequest, offer: CoverOffer) -> bool:
        return self.is_feasible(request, offer.staff_id, offer.return_shift)

    def list_swappable_shifts(self, request: CoverRequest, staff_id: UUID) -> list[ScheduledShift]:
        """One manager approves both sides, so both shifts are in one department."""
        if request.start_at <= get_current_time():
            return []
        return [
            shift
            for shift in self.schedules[staff_id].shifts
            if self.department_ids_by_shift[shift.id] == request.department_id
            and get_gap(shift, request) < MAX_SWAP_DISTANCE
        ]

    def list_return_shifts(self, request: CoverRequest, staff_id: UUID) -> list[ScheduledShift]:
        shifts = self.list_swappable_shifts(request, staff_id)
        return [shift for shift in shifts if self.is_feasible(request, staff_id, shift)]

    def list_colleagues(self, request: CoverRequest) -> list[CoverColleague]:
        """List the loaded people who could take the shift or swap for it."""
        colleagues = [
            CoverColleague(
                staff_id=staff_id,
                can_take=self.is_feasible(request, staff_id, None),
                can_swap=any(
                    self.is_feasible(request, staff_id, shift)
                    for shift in self.list_swappable_shifts(request, staff_id)
                ),
            )
            for staff_id in sorted(self.schedules.keys() - {request.staff_id})
        ]
        return [colleague for colleague in colleagues if colleague.can_take or colleague.can_swap]


async def load_published_schedules(
    owner_session: Session,
    requests: Sequence[CoverRequest],
    staff_ids: Collection[UUID],
    *,
    reach: timedelta = MAX_SWAP_DISTANCE + MAX_MONTH_DURATION,
) -> PublishedSchedules:
    """Load `staff_ids` and the requesters. The default reaches a return shift's whole month."""
    facility = await owner_session.get_one(Facility, requests[0].facility_id)
    all_ids = {*staff_ids, *(request.staff_id for request in requests)}
    period = TimeRange(
        min(request.start_at for request in requests) - reach,
        max(request.end_at for request in requests) + reach,
    )
    schedules = await load_schedules(
        owner_session, facility=facility, staff_ids=all_ids, period=period
    )
    week_ids: dict[UUID, UUID] = {}
    for schedule in schedules.values():
        published = [shift for shift in schedule.shifts if shift.is_published]
        week_ids |= {shift.id: shift.week_id for shift in published if shift.week_id}
        schedule.shifts = [ScheduledShift(s.id, s.start_at, s.end_at) for s in published]
    weeks = await owner_session.execute(
        select(ShiftWeek.id, ShiftWeek.department_id).where(
            match_any_id(ShiftWeek.id, set(week_ids.values()))
        )
    )
    department_ids = dict(weeks.all())
    return PublishedSchedules(
        facility=facility,
        schedules=schedules,
        department_ids_by_shift={key: department_ids[week_id] for key, week_id in week_ids.items()},
        inactive_ids=await filter_inactive_staff_ids(owner_session, staff_ids=all_ids),
    )
