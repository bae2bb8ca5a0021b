"""A proposal is never stored: the app sends it back to apply it, or discards it."""

from collections.abc import Sequence
from functools import partial
from typing import NoReturn

from koridor.autofill.errors import AutofillErrorCode
from koridor.autofill.proposal import compute_proposal
from koridor.autofill.queries import AutofillInput, load_autofill_input
from koridor.autofill.schemas import (
    MAX_ASSIGNMENTS,
    AutofillApplication,
    AutofillOptions,
    AutofillProgress,
    AutofillProposal,
)
from koridor.core.access import begin_actor_transaction
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError, InvalidInputError
from koridor.core.tokens import AccessClaims
from koridor.realtime.rooms import get_staff_room
from koridor.rosters.months import lock_listed_weeks
from koridor.shifts.approval_service import EDITABLE_STATUSES
from koridor.shifts.assignment_service import ShiftSelection, change_assignments, load_selection
from koridor.shifts.availability import lock_staff_schedules
from koridor.shifts.events import emit_week_update
from koridor.shifts.schemas import ScheduleConflict, ShiftAssignmentWrite, ShiftWeekRead

# Building the solver's model cannot be interrupted, so its size is limited instead.
MAX_STAFF_SHIFT_PAIRS = 100_000


async def propose_autofill(
    context: AppContext, *, claims: AccessClaims, options: AutofillOptions
) -> AutofillProposal:
    async with begin_actor_transaction(context, claims) as (session, actor):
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
    for week, version in weeks.items():
        if week.version != version or week.status not in EDITABLE_STATUSES:
            raise_outdated(f"week {week.id} is {week.status} at version {week.version}")
    await lock_staff_schedules(session, {entry.staff_id for entry in proposal.assignments})

    shift_ids = {entry.shift_id for entry in proposal.assignments}
    selections = [await load_selection(session, week=week, shift_ids=shift_ids) for week in weeks]
    if missing_ids := shift_ids.difference(*(selection.shifts for selection in selections)):
        raise_outdated(f"shift {min(missing_ids)} is not in the listed weeks")
    for selection in selections:
        assignments = [e for e in proposal.assignments if e.shift_id in selection.shifts]
        await save_week_assignments(session, actor, selection, assignments)
    return [await emit_week_update(session, actor=actor, week=week) for week in weeks]


async def save_week_assignments(
    session: Session,
    actor: Actor,
    selection: ShiftSelection,
    assignments: Sequence[ShiftAssignmentWrite],
) -> None:
    """Time, leave and other weeks' shifts change without changing the week's version."""
    now = get_current_time()
    if started_ids := [key for key, shift in selection.shifts.items() if shift.start_at <= now]:
        raise_outdated(f"shift {started_ids[0]} has started")
    warnings = await change_assignments(
        session, actor=actor, selection=selection, assignments=assignments
    )
    for warning in warnings:
        if warning.kind != ScheduleConflict.DAY_OFF_REQUEST:
            raise_outdated(f"assignments break rule '{warning.kind}' for staff {warning.staff_id}")


def raise_outdated(message: str) -> NoReturn:
    raise ConflictError(AutofillErrorCode.AUTOFILL_OUTDATED, message)
