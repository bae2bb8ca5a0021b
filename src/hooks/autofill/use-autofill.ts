import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { type AppErrorCode, convertToAppError } from "@/api/errors";
import { applyAutofill, proposeAutofill } from "@/api/generated/api";
import type {
  AutofillOptions,
  AutofillProgress,
  AutofillProposal,
} from "@/api/generated/api.schemas";
import { type Action, useAction } from "@/hooks/use-action";
import type { RosterMonth } from "@/lib/rosters/month";
import { storeShiftWeek } from "@/offline/shifts/shift-queries";
import { useUserSession } from "@/providers/user-session-provider";

export type AutofillChoices = Required<
  Pick<AutofillOptions, "excludedStaffIds" | "overtimeAllowanceHours">
>;

export interface Autofill {
  choices: AutofillChoices;
  setChoices: (changes: Partial<AutofillChoices>) => void;
  /** From 0 to 1, while the solver runs. */
  progress: number;
  proposal: AutofillProposal | null;
  /** True once the proposal can no longer be applied. */
  isOutdated: boolean;
  requestProposal: Action<[changes?: Partial<AutofillChoices>]>;
  applyProposal: Action<[AutofillProposal]>;
  discardProposal: () => void;
}

const OUTDATED_ERROR_CODES: AppErrorCode[] = ["autofill_outdated", "shift_clash", "staff_inactive"];
// The solver takes up to ten seconds, and may first wait for other departments' runs.
const PROPOSAL_TIMEOUT_MS = 60_000;

export function useAutofill(
  month: RosterMonth,
  weekStart: string | undefined,
  onApplied: () => void,
): Autofill {
  const queryClient = useQueryClient();
  const { socket } = useUserSession();
  const { departmentId, monthStart } = month;
  const [choices, setChoices] = useState<AutofillChoices>({
    excludedStaffIds: [],
    overtimeAllowanceHours: null,
  });
  const [progress, setProgress] = useState(0);
  const [proposal, setProposal] = useState<AutofillProposal | null>(null);
  const [applyResult, setApplyResult] = useState<"applied" | "outdated">();

  useEffect(() => {
    function updateProgress(event: AutofillProgress): void {
      if (event.departmentId === departmentId && event.monthStart === monthStart)
        setProgress(event.fraction);
    }
    socket.on("autofill:progress", updateProgress);
    return () => void socket.off("autofill:progress", updateProgress);
  }, [socket, departmentId, monthStart]);

  const requestProposal = useAction(async (changes: Partial<AutofillChoices> = {}) => {
    const newChoices = { ...choices, ...changes };
    setChoices(newChoices);
    setProgress(0);
    const options = { departmentId, monthStart, weekStart, ...newChoices };
    setProposal(await proposeAutofill(options, { timeout: PROPOSAL_TIMEOUT_MS }));
    setApplyResult(undefined);
  });

  const applyProposal = useAction(({ weeks, assignments }: AutofillProposal) =>
    applyAutofill({ weeks, assignments }).then(
      (filledWeeks) => {
        setApplyResult("applied");
        for (const week of filledWeeks) storeShiftWeek(queryClient, week);
        onApplied();
      },
      (error: unknown) => {
        if (!OUTDATED_ERROR_CODES.includes(convertToAppError(error).code)) throw error;
        setApplyResult("outdated");
      },
    ),
  );

  const hasWeekChanged = !!proposal?.weeks.some(({ weekId, version }) =>
    month.weeks.some((week) => week.id === weekId && week.version > version),
  );
  // Applying raises the weeks' versions too.
  const isOwnChange = applyProposal.isRunning || applyResult === "applied";

  return {
    choices,
    setChoices: (changes) => setChoices({ ...choices, ...changes }),
    progress,
    proposal,
    isOutdated: applyResult === "outdated" || (hasWeekChanged && !isOwnChange),
    requestProposal,
    applyProposal,
    discardProposal: () => setProposal(null),
  };
}
