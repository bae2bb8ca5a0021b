"""The published schedules of the people in a request, and which exchanges of shifts they allow.

A colleague cannot read the other's schedule, so these are loaded as the owner. Responses carry
only conclusions. Drafts are ignored: approval removes a draft assignment that conflicts.
"""

from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range, get_month_start
from koridor.core.periods import Period, TimeRange, get_gap, has_overlap
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.cover.schemas import CoverColleague, CoverConflict
from koridor.directory.models import Facility
from koridor.directory.queries import SELECT_FACILITY
from koridor.directory.staff_queries import filter_inactive_staff_ids
from koridor.employment.hours import list_month_dates
from koridor.shifts.availability import load_schedules
from koridor.shifts.rules import ScheduledShift, StaffSchedule, find_range_conflicts, is_absent
from koridor.shifts.schemas import ScheduleConflict

MAX_SWAP_DISTANCE = timedelta(days=31)


@dataclass(frozen=True)
class Transfer:
    """One person's side of an offer. A shift that has started is divided at `handover_at`."""

    staff_id: UUID
    giver_id: UUID
    gained: ScheduledShift
    lost: ScheduledShift | None
    handover_at: datetime | None = None

    def get_gained_part(self) -> ScheduledShift:
        now = get_current_time()
        if self.gained.start_at > now:
            return self.gained
        return replace(self.gained, start_at=self.handover_at or now)

    def list_kept_shifts(self, shifts: Iterable[ScheduledShift]) -> list[ScheduledShift]:
        """Return `shifts` without the lost one, or with the part of it before the handover."""
        if self.lost is None:
            return list(shifts)
        now = get_current_time()
        kept_shifts = [shift for shift in shifts if shift.id != self.lost.id]
        if self.lost.start_at <= now:
            end_at = self.handover_at or now
            kept_shifts.append(replace(self.lost, end_at=end_at, is_assigned=False))
        return kept_shifts


def list_transfers(
    request: CoverRequest,
    staff_id: UUID,
    return_shift: ScheduledShift | None = None,
    handover_at: datetime | None = None,
) -> list[Transfer]:
    """The colleague's side comes first. Without `handover_at`, a started shift is divided now."""
    shift = request.shift
    transfers = [Transfer(staff_id, request.staff_id, shift, return_shift, handover_at)]
    if return_shift:
        transfers.append(Transfer(request.staff_id, staff_id, return_shift, shift, handover_at))
    return transfers


@dataclass(frozen=True)
class PublishedSchedules:
    facility: Facility
    schedules: dict[UUID, StaffSchedule]
    inactive_ids: set[UUID]

    def find_holder(self, shift_id: UUID, *staff_ids: UUID | None) -> UUID | None:
        """Return the first of `staff_ids` who is assigned to the shift."""
        for staff_id in filter(None, staff_ids):
            if any(s.id == shift_id and s.is_assigned for s in self.schedules[staff_id].shifts):
                return staff_id
        return None

    def get_start_at(self, staff_id: UUID, shift_id: UUID) -> datetime:
        return next(s.start_at for s in self.schedules[staff_id].shifts if s.id == shift_id)

    def is_unavailable(self, staff_id: UUID, shift: ScheduledShift) -> bool:
        return is_absent(self.schedules[staff_id], shift) or staff_id in self.inactive_ids

    def find_conflict(self, transfer: Transfer) -> CoverConflict | None:
        """Return what excludes the transfer. The other rules only warn the approver."""
        if transfer.staff_id in self.inactive_ids:
            return CoverConflict.UNAVAILABLE
        schedule, gained = self.schedules[transfer.staff_id], transfer.gained
        earliest, latest = gained.start_at - schedule.min_rest, gained.end_at + schedule.min_rest
        near_shifts = [s for s in schedule.shifts if s.start_at < latest and s.end_at > earliest]
        # A timesheet holds one period for each person and shift.
        if any(shift.id == gained.id for shift in near_shifts):
            return CoverConflict.OVERLAP
        kept_shifts = transfer.list_kept_shifts(near_shifts)
        # Assignments span whole shifts, even if the person works only a part of one.
        if any(shift.is_assigned and has_overlap(shift, gained) for shift in kept_shifts):
            return CoverConflict.OVERLAP
        gained_part = transfer.get_gained_part()
        if find_range_conflicts(schedule, gained_part) - {ScheduleConflict.DAY_OFF_REQUEST}:
            return CoverConflict.UNAVAILABLE
        if any(get_gap(shift, gained_part) < schedule.min_rest for shift in kept_shifts):
            return CoverConflict.REST
        return None

    def is_feasible(
        self,
        request: CoverRequest,
        staff_id: UUID,
        return_shift: ScheduledShift | None,
        handover_at: datetime | None = None,
    ) -> bool:
        """Check the final state of both people."""
        transfers = list_transfers(request, staff_id, return_shift, handover_at)
        return not any(map(self.find_conflict, transfers))

    def is_offer_feasible(
        self, request: CoverRequest, offer: CoverOffer, handover_at: datetime | None = None
    ) -> bool:
        """Also check that a return shift is still the colleague's, at the offered times."""
        return_shift = offer.return_shift
        if return_shift and not any(
            ScheduledShift(shift.id, shift.start_at, shift.end_at) == return_shift
            for shift in self.list_upcoming_shifts(offer.staff_id)
        ):
            return False
        return self.is_feasible(request, offer.staff_id, return_shift, handover_at)

    def list_upcoming_shifts(self, staff_id: UUID) -> list[ScheduledShift]:
        """A shift with worked hours has started, even if this person's part has not."""
        now = get_current_time()
        shifts = self.schedules[staff_id].shifts
        return [shift for shift in shifts if shift.start_at > now and not shift.has_worked_hours]

    def find_return_shifts(self, request: CoverRequest, staff_id: UUID) -> Iterator[ScheduledShift]:
        """One manager approves both sides, so both shifts are in one department."""
        requested_shift = request.shift
        if requested_shift.start_at <= get_current_time():
            return
        for shift in self.list_upcoming_shifts(staff_id):
            if (
                shift.department_id == request.department_id
                and get_gap(shift, requested_shift) < MAX_SWAP_DISTANCE
                and self.is_feasible(request, staff_id, shift)
            ):
                yield shift

    def can_help(self, request: CoverRequest, staff_id: UUID) -> bool:
        return staff_id != request.staff_id and (
            self.is_feasible(request, staff_id, None)
            or any(self.find_return_shifts(request, staff_id))
        )

    def list_colleagues(self, request: CoverRequest) -> list[CoverColleague]:
        """List the loaded people who could take the shift or swap for it."""
        colleagues = [
            CoverColleague(
                staff_id=staff_id,
                can_take=self.is_feasible(request, staff_id, None),
                can_swap=any(self.find_return_shifts(request, staff_id)),
            )
            for staff_id in sorted(self.schedules.keys() - {request.staff_id})
        ]
        return [colleague for colleague in colleagues if colleague.can_take or colleague.can_swap]


async def load_published_schedules(
    session: Session,
    requests: Sequence[CoverRequest],
    staff_ids: Collection[UUID],
    *,
    month_shifts: Sequence[Period] = (),
) -> PublishedSchedules:
    """Load `staff_ids` and the requesters, as far as a return shift can be.

    The whole month of each of `month_shifts` is included, for the monthly hours. `session` must
    be the owner's or a manager's, because row security hides colleagues' leave from anyone else.
    """
    parameters = {"facility_id": requests[0].facility_id}
    facility = (await session.scalars(SELECT_FACILITY, parameters)).one()
    zone = facility.zone_info
    first_start_at = min(request.start_at for request in requests)
    swap_period = TimeRange(
        # A return shift has not started.
        min(first_start_at, max(first_start_at - MAX_SWAP_DISTANCE, get_current_time())),
        max(request.end_at for request in requests) + MAX_SWAP_DISTANCE,
    )
    periods = [swap_period]
    for month_start in {get_month_start(s.start_at.astimezone(zone).date()) for s in month_shifts}:
        periods.append(get_dates_range(month_start, list_month_dates(month_start)[-1], zone))
    all_ids = {*staff_ids, *(request.staff_id for request in requests)}
    schedules = await load_schedules(
        session,
        facility=facility,
        staff_ids=all_ids,
        period=TimeRange(min(p.start_at for p in periods), max(p.end_at for p in periods)),
        includes_drafts=False,
    )
    inactive_ids = await filter_inactive_staff_ids(session, staff_ids=all_ids)
    return PublishedSchedules(facility, schedules, inactive_ids)
