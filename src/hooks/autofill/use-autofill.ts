import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { type AppErrorCode, convertToAppError } from "@/api/errors";
import { applyAutofill, proposeAutofill } from "@/api/generated/api";
import type { AutofillProposal, ShiftWeekRead } from "@/api/generated/api.schemas";
import { type Action, useAction } from "@/hooks/use-action";
import { listProposedShifts, type ProposedShift } from "@/lib/autofill/proposal-preview";
import { applyShiftEdit } from "@/lib/shifts/pending-shift-edits";
import { getShiftWeekQuery, storeShiftWeek } from "@/offline/shifts/shift-queries";

/** A proposal with the shifts that it was made for, which later live updates do not change. */
export interface Proposal extends AutofillProposal {
  shifts: ProposedShift[];
  filledWeek: ShiftWeekRead;
}

export interface Autofill {
  excludedStaffIds: string[];
  setExcludedStaffIds: (staffIds: string[]) => void;
  proposal: Proposal | null;
  /** True once the proposal can no longer be applied. */
  isOutdated: boolean;
  requestProposal: Action<[]>;
  applyProposal: Action<[Proposal]>;
  discardProposal: () => void;
}

const OUTDATED_ERROR_CODES: AppErrorCode[] = ["autofill_outdated", "shift_clash", "staff_inactive"];

function isOutdatedError(error: unknown): boolean {
  return OUTDATED_ERROR_CODES.includes(convertToAppError(error).code);
}

function buildProposal(draft: ShiftWeekRead, result: AutofillProposal): Proposal {
  const filledShifts = applyShiftEdit(draft.shifts, { kind: "shift.assign", payload: result });
  return {
    ...result,
    shifts: listProposedShifts(draft.shifts, result),
    filledWeek: { ...draft, shifts: filledShifts },
  };
}

export function useAutofill(week: ShiftWeekRead, onApplied: () => void): Autofill {
  const queryClient = useQueryClient();
  const [excludedStaffIds, setExcludedStaffIds] = useState<string[]>([]);
  const [proposal, setProposal] = useState<Proposal | null>(null);
  const { mutateAsync, reset, error, isPending, isSuccess } = useMutation({
    mutationFn: ({ weekVersion, assignments }: Proposal) =>
      applyAutofill(week.id, { weekVersion, assignments }),
  });

  const requestProposal = useAction(async () => {
    const draft = await queryClient.fetchQuery({ ...getShiftWeekQuery(week), staleTime: 0 });
    const result = await proposeAutofill(week.id, { excludedStaffIds });
    reset();
    setProposal(buildProposal(draft, result));
  });

  const applyProposal = useAction((acceptedProposal: Proposal) =>
    // This onSuccess runs only while the screen is still mounted.
    mutateAsync(acceptedProposal, { onSuccess: onApplied }).then(
      (filledWeek) => storeShiftWeek(queryClient, filledWeek),
      (cause: unknown) => {
        if (!isOutdatedError(cause)) throw cause;
      },
    ),
  );

  // Applying raises the week's version too.
  const hasWeekChanged =
    proposal !== null && week.version > proposal.weekVersion && !isPending && !isSuccess;

  return {
    excludedStaffIds,
    setExcludedStaffIds,
    proposal,
    isOutdated: hasWeekChanged || isOutdatedError(error),
    requestProposal,
    applyProposal,
    discardProposal: () => setProposal(null),
  };
}
