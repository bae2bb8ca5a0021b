"""A proposal is never stored: the app sends it back to apply it, or discards it."""

from collections.abc import Iterable, Mapping
from functools import partial
from typing import NoReturn

from koridor.autofill.errors import AutofillErrorCode
from koridor.autofill.proposal import compute_proposal
from koridor.autofill.queries import load_autofill_input
from koridor.autofill.schemas import (
    MAX_ASSIGNMENTS,
    AutofillApplication,
    AutofillOptions,
    AutofillProgress,
    AutofillProposal,
)
from koridor.autofill.solver_input import AutofillInput
from koridor.core.access import open_read_session
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError, InvalidInputError
from koridor.core.tokens import AccessClaims
from koridor.realtime.rooms import get_staff_room
from koridor.rosters.locks import lock_listed_weeks
from koridor.shifts.approval_service import EDITABLE_STATUSES
from koridor.shifts.assignment_service import (
    AssignmentChange,
    load_selection,
    map_roles,
    save_assignment_changes,
)
from koridor.shifts.events import emit_week_updates
from koridor.shifts.models import Shift, ShiftWeek
from koridor.shifts.queries import load_week_records, load_working_shifts
from koridor.shifts.schemas import ScheduleConflict, ShiftWeekRead

# Building the solver's model cannot be interrupted, so its size is limited instead.
MAX_STAFF_SHIFT_PAIRS = 100_000


async def propose_autofill(
    context: AppContext, *, claims: AccessClaims, options: AutofillOptions
) -> AutofillProposal:
    async with open_read_session(context, claims) as (session, actor):
        data = await load_autofill_input(session, actor=actor, options=options)
    require_solvable_size(data)

    def emit_progress(fraction: float) -> None:
        progress = AutofillProgress(
            department_id=options.department_id, month_start=options.month_start, fraction=fraction
        )
        rooms = [get_staff_room(actor.id)]
        context.background_tasks.start_task(
            partial(context.socket_server.emit, "autofill:progress", progress, to=rooms)
        )

    return await context.executors.solver.run_job_with_progress(
        partial(compute_proposal, data), on_progress=emit_progress
    )


def require_solvable_size(data: AutofillInput) -> None:
    pair_count = len(data.candidate_ids) * len(data.shifts)
    # One more for each shift, whose leader may have to be replaced.
    assignment_count = sum(shift.headcount + 1 for shift in data.shifts)
    if pair_count > MAX_STAFF_SHIFT_PAIRS or assignment_count > MAX_ASSIGNMENTS:
        raise InvalidInputError(
            AutofillErrorCode.AUTOFILL_TOO_LARGE,
            f"the roster has {pair_count} staff-shift pairs (limit {MAX_STAFF_SHIFT_PAIRS}) and "
            f"needs up to {assignment_count} assignments (limit {MAX_ASSIGNMENTS})",
            maxPairCount=MAX_STAFF_SHIFT_PAIRS,
            maxAssignmentCount=MAX_ASSIGNMENTS,
        )


async def apply_autofill(
    session: Session, *, actor: Actor, proposal: AutofillApplication
) -> list[ShiftWeekRead]:
    weeks = await lock_listed_weeks(session, proposal.weeks)
    shift_ids = {entry.shift_id for entry in proposal.assignments}
    selections = [await load_selection(session, week=week, shift_ids=shift_ids) for week in weeks]
    shifts = {key: shift for selection in selections for key, shift in selection.shifts.items()}
    if missing_ids := shift_ids.difference(shifts):
        raise_outdated(f"shift {min(missing_ids)} is not in the listed weeks")
    changes = [
        AssignmentChange(s, map_roles(e for e in proposal.assignments if e.shift_id in s.shifts))
        for s in selections
    ]
    # A request that is repeated after a lost response finds its assignments saved.
    if all(change.roles.items() <= change.selection.roles.items() for change in changes):
        return await load_week_records(session, actor=actor, weeks=weeks)

    require_current_proposal(weeks, shifts.values())
    # Leave and the shifts of other weeks change without changing a week's version.
    for warning in await save_assignment_changes(session, actor=actor, changes=changes):
        if warning.kind != ScheduleConflict.DAY_OFF_REQUEST:
            raise_outdated(f"assignments break rule '{warning.kind}' for staff {warning.staff_id}")
    shifts_by_week = await load_working_shifts(session, weeks=weeks)
    return await emit_week_updates(session, actor=actor, shifts_by_week=shifts_by_week)


def require_current_proposal(versions: Mapping[ShiftWeek, int], shifts: Iterable[Shift]) -> None:
    for week, version in versions.items():
        if week.version != version or week.status not in EDITABLE_STATUSES:
            raise_outdated(f"week {week.id} is {week.status} at version {week.version}")
    now = get_current_time()
    if started_ids := [shift.id for shift in shifts if shift.start_at <= now]:
        raise_outdated(f"shift {started_ids[0]} has started")


def raise_outdated(message: str) -> NoReturn:
    raise ConflictError(AutofillErrorCode.AUTOFILL_OUTDATED, message)
