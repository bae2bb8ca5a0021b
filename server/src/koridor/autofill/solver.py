"""Auto-fill with no I/O. It blocks, so the server calls it from a worker thread."""

from collections import Counter
from dataclasses import dataclass
from random import Random
from time import monotonic
from uuid import UUID

from koridor.autofill.greedy import build_greedy_roster
from koridor.autofill.integer_program import RosterProgram
from koridor.autofill.objectives import build_imbalance, build_shortfall
from koridor.autofill.problem import Roster, RosterProblem
from koridor.shifts.models import ShiftRole
from koridor.shifts.schemas import ShiftAssignmentWrite

TIMEOUT_SECONDS = 10.0
COVERAGE_TIME_SHARE = 0.8
BALANCE_SECONDS_PER_PERSON = 0.08
MIN_BALANCE_SECONDS = 1.5
GROUP_SIZE = 5
GROUP_TIMEOUT_SECONDS = 0.25


@dataclass(frozen=True)
class RosterSolution:
    # New assignments, and existing ones whose person becomes the leader.
    assignments: list[ShiftAssignmentWrite]
    # False if the timeout ended the search, so that a fuller roster may exist.
    is_coverage_optimal: bool


def solve_roster(problem: RosterProblem, *, timeout: float = TIMEOUT_SECONDS) -> RosterSolution:
    """Minimise empty shifts, then unfilled headcount, then the imbalance of workloads."""
    deadline = monotonic() + timeout
    roster = build_greedy_roster(problem)
    if not any(roster.values()):
        return RosterSolution(assign_roles(problem, roster), is_coverage_optimal=True)

    program = RosterProgram(problem)
    program.set_objective(build_shortfall(program))
    coverage_timeout = COVERAGE_TIME_SHARE * (deadline - monotonic())
    roster = program.improve_roster(roster, staff_ids=problem.schedules, timeout=coverage_timeout)
    is_coverage_optimal = program.is_optimal()
    if program.has_solution():
        program.constrain_objective()
        roster = balance_roster(program, roster, deadline=deadline)
    return RosterSolution(assign_roles(problem, roster), is_coverage_optimal)


def balance_roster(program: RosterProgram, roster: Roster, *, deadline: float) -> Roster:
    """Balance workloads among a few people at a time, until a whole pass changes nothing.

    With shifts of mixed lengths, one search over everyone can time out with no improvement.
    """
    staff_ids = list(program.variables_by_staff)
    balance_timeout = max(BALANCE_SECONDS_PER_PERSON * len(staff_ids), MIN_BALANCE_SECONDS)
    deadline = min(deadline, monotonic() + balance_timeout)
    program.set_objective(build_imbalance(program))
    random = Random(0)
    previous_roster = None
    while roster != previous_roster:
        previous_roster = roster
        random.shuffle(staff_ids)
        for index in range(0, len(staff_ids), GROUP_SIZE):
            timeout = min(deadline - monotonic(), GROUP_TIMEOUT_SECONDS)
            if timeout <= 0:
                return roster
            group = staff_ids[index : index + GROUP_SIZE]
            roster = program.improve_roster(roster, staff_ids=group, timeout=timeout)
    return roster


def assign_roles(problem: RosterProblem, roster: Roster) -> list[ShiftAssignmentWrite]:
    """Give each staffed shift a leader. An existing role changes only if nobody is added."""
    lead_counts: Counter[UUID] = Counter()
    assignments = []
    for shift, added_ids in roster.items():
        roles = dict.fromkeys(added_ids, ShiftRole.PARTICIPANT)
        if not shift.has_leader and (candidate_ids := added_ids or shift.assigned_ids):
            leader_id = min(
                candidate_ids,
                key=lambda key: (key not in problem.past_leader_ids, lead_counts[key]),
            )
            lead_counts[leader_id] += 1
            roles[leader_id] = ShiftRole.LEADER
        assignments += [
            ShiftAssignmentWrite(shift_id=shift.id, staff_id=staff_id, role=role)
            for staff_id, role in roles.items()
        ]
    return assignments
