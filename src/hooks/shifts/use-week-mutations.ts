/** The writes to a week that need a connection. */
import { useQueryClient } from "@tanstack/react-query";

import { AppError } from "@/api/errors";
import {
  approveShiftWeek,
  copyShiftWeek,
  returnShiftWeek,
  submitShiftWeek,
} from "@/api/generated/api";
import type {
  ShiftWeekCopy,
  ShiftWeekCopyResult,
  ShiftWeekRead,
} from "@/api/generated/api.schemas";
import { useRethrowWithStaffNames } from "@/hooks/shifts/use-rethrow-with-staff-names";
import { useServerMutation } from "@/hooks/use-server-mutation";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { getShiftWeekQuery, storeShiftWeek } from "@/offline/shifts/shift-queries";

type CopyOptions = Pick<ShiftWeekCopy, "sourceWeekStart" | "includeStaff">;

interface WeekMutations {
  copyWeek: (options: CopyOptions) => Promise<ShiftWeekCopyResult>;
  submitWeek: () => Promise<void>;
  /** `version` is the one that the approver reviewed. */
  approveWeek: (version: number) => Promise<void>;
  returnWeek: (version: number, note: string) => Promise<void>;
}

/** A queued edit that reached the server after the write would undo or duplicate it. */
function requireSentEdits(week: ShiftWeek): void {
  if (week.isPending) {
    throw new AppError(0, { code: "offline", message: `week ${week.id} has pending outbox items` });
  }
}

export function useWeekMutations(week: ShiftWeek): WeekMutations {
  const queryClient = useQueryClient();
  const rethrowWithStaffNames = useRethrowWithStaffNames();
  const { id, departmentId, weekStart, status } = week;

  const changeStatus = useServerMutation(
    async (sendWrite: () => Promise<ShiftWeekRead>) => {
      requireSentEdits(week);
      const updatedWeek = await sendWrite().catch((error: unknown) => {
        // A refusal usually means that the phone missed an update of the week.
        void queryClient.invalidateQueries({ queryKey: getShiftWeekQuery(week).queryKey });
        return rethrowWithStaffNames(error);
      });
      storeShiftWeek(queryClient, updatedWeek);
    },
    ["approvals"],
  );

  return {
    async copyWeek(options) {
      requireSentEdits(week);
      const target = { departmentId, weekStart, isRevisionConfirmed: status === "published" };
      const result = await copyShiftWeek({ ...target, ...options });
      storeShiftWeek(queryClient, result.week);
      return result;
    },
    submitWeek: () => changeStatus(() => submitShiftWeek(id)),
    approveWeek: (version) => changeStatus(() => approveShiftWeek(id, { version })),
    returnWeek: (version, note) => changeStatus(() => returnShiftWeek(id, { version, note })),
  };
}
