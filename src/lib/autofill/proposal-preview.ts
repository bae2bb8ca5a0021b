import type {
  AutofillProposal,
  AutofillShortage,
  ShiftAssignmentWrite,
  ShiftRead,
} from "@/api/generated/api.schemas";
import { groupBy } from "@/lib/collections";
import { sortByStart } from "@/lib/shifts/periods";
import { isAssigned } from "@/lib/shifts/schedule";

export interface ProposedAssignment extends ShiftAssignmentWrite {
  /** True if the person is already on the shift and only becomes its leader. */
  isPromotion: boolean;
}

export interface ProposedShift extends ShiftRead {
  /** The leader first. */
  proposedAssignments: ProposedAssignment[];
  addedCount: number;
  shortage: AutofillShortage | undefined;
}

/** Joins each shift with its part of the proposal, earliest shift first. */
export function listProposedShifts(
  shifts: readonly ShiftRead[],
  proposal: Pick<AutofillProposal, "assignments" | "shortages">,
): ProposedShift[] {
  const assignmentsByShiftId = groupBy(proposal.assignments, ({ shiftId }) => shiftId);
  return sortByStart(shifts).map((shift) => {
    const proposedAssignments = (assignmentsByShiftId.get(shift.id) ?? [])
      .map((assignment) => ({ ...assignment, isPromotion: isAssigned(shift, assignment.staffId) }))
      .sort((first, second) => Number(second.role === "leader") - Number(first.role === "leader"));
    return {
      ...shift,
      proposedAssignments,
      addedCount: proposedAssignments.filter(({ isPromotion }) => !isPromotion).length,
      shortage: proposal.shortages.find(({ shiftId }) => shiftId === shift.id),
    };
  });
}
