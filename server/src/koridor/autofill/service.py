"""A proposal is never stored: the app sends it back to apply it, or discards it."""

from asyncio import wrap_future
from concurrent.futures import ThreadPoolExecutor
from time import monotonic
from uuid import UUID

from koridor.autofill.errors import AutofillErrorCode
from koridor.autofill.problem import RosterProblem
from koridor.autofill.proposal import build_proposal
from koridor.autofill.queries import load_roster_problem
from koridor.autofill.schemas import AutofillApplication, AutofillOptions, AutofillProposal
from koridor.autofill.solver import TIMEOUT_SECONDS, solve_roster
from koridor.core.access import begin_actor_transaction
from koridor.core.actor import Actor
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError, InvalidInputError
from koridor.core.records import get_record
from koridor.core.tokens import AccessClaims
from koridor.shifts.approval_service import require_status
from koridor.shifts.assignment_service import change_assignments, load_selection
from koridor.shifts.events import emit_week_update
from koridor.shifts.models import ShiftWeek, ShiftWeekStatus
from koridor.shifts.outbox_schemas import MAX_BULK_ASSIGNMENTS
from koridor.shifts.schemas import ShiftWeekRead

FILLABLE_STATUSES = (ShiftWeekStatus.DRAFT, ShiftWeekStatus.RETURNED)
# Building the program cannot be interrupted, so its size is limited instead.
MAX_STAFF_SHIFT_PAIRS = 20_000

# A separate pool keeps long searches from delaying code hashing and file encryption.
SOLVER_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="autofill")


async def propose_autofill(
    context: AppContext, *, claims: AccessClaims, week_id: UUID, options: AutofillOptions
) -> AutofillProposal:
    deadline = monotonic() + TIMEOUT_SECONDS
    async with begin_actor_transaction(context, claims) as (session, actor):
        week = await get_record(session, ShiftWeek, week_id)
        require_status(week, *FILLABLE_STATUSES)
        problem, schedules = await load_roster_problem(
            session, actor=actor, week=week, excluded_ids=options.excluded_staff_ids
        )
    require_solvable_size(problem)
    solution = await wrap_future(
        SOLVER_EXECUTOR.submit(solve_roster, problem, timeout=deadline - monotonic())
    )
    return build_proposal(problem, schedules, solution, week_version=week.version)


def require_solvable_size(problem: RosterProblem) -> None:
    pair_count = len(problem.staff) * len(problem.shifts)
    # A shift with no vacancy may still need an assignment that names its leader.
    assignment_count = sum(shift.open_slot_count or 1 for shift in problem.shifts)
    if pair_count > MAX_STAFF_SHIFT_PAIRS or assignment_count > MAX_BULK_ASSIGNMENTS:
        raise InvalidInputError(
            AutofillErrorCode.AUTOFILL_TOO_LARGE,
            f"the week has {pair_count} staff-shift pairs (limit {MAX_STAFF_SHIFT_PAIRS}) and "
            f"needs up to {assignment_count} assignments (limit {MAX_BULK_ASSIGNMENTS})",
            maxPairCount=MAX_STAFF_SHIFT_PAIRS,
            maxAssignmentCount=MAX_BULK_ASSIGNMENTS,
        )


async def apply_autofill(
    session: Session, *, actor: Actor, week_id: UUID, proposal: AutofillApplication
) -> ShiftWeekRead:
    week = await get_record(session, ShiftWeek, week_id, for_update=True)
    if week.version != proposal.week_version:
        raise ConflictError(
            AutofillErrorCode.AUTOFILL_OUTDATED,
            f"week {week.id} has version {week.version}, not {proposal.week_version}",
        )
    require_status(week, *FILLABLE_STATUSES)
    shift_ids = {entry.shift_id for entry in proposal.assignments}
    selection = await load_selection(session, week=week, shift_ids=shift_ids)
    # Leave and other weeks' shifts can change without changing this week's version.
    warnings = await change_assignments(
        session, actor=actor, selection=selection, assignments=proposal.assignments
    )
    if warnings:
        raise ConflictError(
            AutofillErrorCode.AUTOFILL_OUTDATED,
            f"assignments break rule '{warnings[0].kind}' for staff {warnings[0].staff_id}",
        )
    return await emit_week_update(session, actor=actor, week=week)
