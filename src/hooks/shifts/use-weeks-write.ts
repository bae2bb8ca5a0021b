import { useQueryClient } from "@tanstack/react-query";

import { AppError } from "@/api/errors";
import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import { useRethrowWithStaffNames } from "@/hooks/shifts/use-rethrow-with-staff-names";
import { useServerMutation } from "@/hooks/use-server-mutation";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { getShiftWeekQuery, storeShiftWeek } from "@/offline/shifts/shift-queries";

type WeeksWrite = () => Promise<ShiftWeekRead[]>;

/** A queued edit that reached the server after the write would undo or duplicate it. */
export function requireSentEdits(weeks: ShiftWeek[]): void {
  const week = weeks.find(({ isPending }) => isPending);
  if (week) {
    throw new AppError(0, { code: "offline", message: `week ${week.id} has pending outbox items` });
  }
}

/** The returned function sends a write to `weeks` that needs a connection, and stores its result. */
export function useWeeksWrite(weeks: ShiftWeek[]): (write: WeeksWrite) => Promise<ShiftWeekRead[]> {
  const queryClient = useQueryClient();
  const rethrowWithStaffNames = useRethrowWithStaffNames();

  return useServerMutation(
    async (sendWrite: WeeksWrite) => {
      requireSentEdits(weeks);
      const updatedWeeks = await sendWrite().catch((error: unknown) => {
        // A rejection usually means that the phone missed an update of a week.
        for (const week of weeks) {
          void queryClient.invalidateQueries({ queryKey: getShiftWeekQuery(week).queryKey });
        }
        return rethrowWithStaffNames(error);
      });
      for (const week of updatedWeeks) storeShiftWeek(queryClient, week);
      return updatedWeeks;
    },
    ["approvals"],
  );
}
