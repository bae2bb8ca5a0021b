/** The writes to a week that need a connection. */
import { useQueryClient } from "@tanstack/react-query";

import {
  approveShiftWeek,
  copyShiftWeek,
  returnShiftWeek,
  submitShiftWeek,
} from "@/api/generated/api";
import type {
  ShiftWarningConfirmation,
  ShiftWeekCopy,
  ShiftWeekCopyResult,
  ShiftWeekRead,
} from "@/api/generated/api.schemas";
import { requireSentEdits, useWeeksWrite } from "@/hooks/shifts/use-weeks-write";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { storeShiftWeek } from "@/offline/shifts/shift-queries";

type CopyOptions = Pick<ShiftWeekCopy, "sourceWeekStart" | "includeStaff">;

interface WeekMutations {
  copyWeek: (options: CopyOptions) => Promise<ShiftWeekCopyResult>;
  submitWeek: () => Promise<void>;
  /** `version` is the one that the approver reviewed. */
  approveWeek: (version: number, confirmedWarnings: ShiftWarningConfirmation[]) => Promise<void>;
  returnWeek: (version: number, note: string) => Promise<void>;
}

export function useWeekMutations(week: ShiftWeek): WeekMutations {
  const queryClient = useQueryClient();
  const writeWeeks = useWeeksWrite([week]);
  const { id, departmentId, weekStart, status } = week;

  async function changeStatus(sendWrite: () => Promise<ShiftWeekRead>): Promise<void> {
    await writeWeeks(async () => [await sendWrite()]);
  }

  return {
    async copyWeek(options) {
      requireSentEdits([week]);
      const target = { departmentId, weekStart, isRevisionConfirmed: status === "published" };
      const result = await copyShiftWeek({ ...target, ...options });
      storeShiftWeek(queryClient, result.week);
      return result;
    },
    submitWeek: () => changeStatus(() => submitShiftWeek(id)),
    approveWeek: (version, confirmedWarnings) =>
      changeStatus(() => approveShiftWeek(id, { version, confirmedWarnings })),
    returnWeek: (version, note) => changeStatus(() => returnShiftWeek(id, { version, note })),
  };
}
