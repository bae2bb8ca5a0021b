"""Why a finished roster leaves a slot open, lacks a qualification or denies a day off."""

from datetime import timedelta
from uuid import UUID

from koridor.autofill.problem import DeniedDayOff, ExclusionReason, ShiftShortage
from koridor.autofill.search.bitsets import list_indexes
from koridor.autofill.search.state import SearchState
from koridor.core.periods import get_gap


def find_exclusion(state: SearchState, person: int, shift: int) -> ExclusionReason | None:
    """Return the first hard rule that adding `person` to `shift` would break."""
    model = state.model
    staff, shifts, target = model.staff[person], state.roster[person], model.shifts[shift]
    if reason := staff.staff.excluded_shifts.get(target.id):
        return reason
    near_periods = [model.shifts[s].period for s in list_indexes(shifts & model.conflicts[shift])]
    gaps = (get_gap(target.period, other) for other in [*staff.staff.held_shifts, *near_periods])
    gap = min(gaps, default=timedelta.max)
    if gap < model.problem.min_rest:
        return ExclusionReason.OVERLAP if gap < timedelta(0) else ExclusionReason.REST
    return staff.find_exceeded_limit(shifts | 1 << shift, 1 << shift, state.allowance_minutes)


def list_non_members(state: SearchState, shift: int) -> list[int]:
    return [
        person
        for person, staff in enumerate(state.model.staff)
        if not (state.roster[person] | staff.existing_shifts) & 1 << shift
    ]


def list_shortages(state: SearchState) -> list[ShiftShortage]:
    model = state.model
    shortages = []
    for shift, members in enumerate(state.members):
        missing = model.get_missing_qualifications(shift, members)
        open_count = model.slot_counts[shift] - members.bit_count()
        if not missing and not open_count:
            continue
        holders = [model.requirements[shift][name][0] for name in missing]
        exclusions = {
            model.staff[person].staff.id: reason
            for person in list_non_members(state, shift)
            if open_count or any(people & 1 << person for people in holders)
            if (reason := find_exclusion(state, person, shift))
        }
        shortages.append(
            ShiftShortage(
                shift_id=model.shifts[shift].id,
                open_slot_count=open_count,
                missing_qualifications=missing,
                exclusions=exclusions,
            )
        )
    return shortages


def list_denied_days_off(state: SearchState) -> list[DeniedDayOff]:
    model = state.model
    denials = []
    for person, staff in enumerate(model.staff):
        shifts = (state.roster[person] | staff.existing_shifts) & staff.day_off_shifts
        for shift in reversed(list_indexes(shifts)):
            is_existing = bool(staff.existing_shifts & 1 << shift)
            denials.append(
                DeniedDayOff(
                    staff_id=staff.staff.id,
                    day=model.index.dates[shift],
                    shift_id=model.shifts[shift].id,
                    is_existing_assignment=is_existing,
                    exclusions={} if is_existing else explain_replacements(state, person, shift),
                )
            )
    return denials


def explain_replacements(
    state: SearchState, person: int, shift: int
) -> dict[UUID, ExclusionReason]:
    model, members = state.model, state.members[shift]
    missing_count = sum(model.get_missing_qualifications(shift, members).values())
    exclusions = {}
    for other in list_non_members(state, shift):
        staff = model.staff[other]
        missing = model.get_missing_qualifications(shift, members ^ 1 << person ^ 1 << other)
        if reason := find_exclusion(state, other, shift):
            exclusions[staff.staff.id] = reason
        elif staff.avoided_shifts & 1 << shift:
            exclusions[staff.staff.id] = ExclusionReason.DAY_OFF_REQUEST
        elif sum(missing.values()) > missing_count:
            exclusions[staff.staff.id] = ExclusionReason.QUALIFICATION
    return exclusions
