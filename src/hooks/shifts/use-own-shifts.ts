import { useQuery } from "@tanstack/react-query";

import type { PublishedShiftRead, ShiftRole } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { useNow } from "@/hooks/use-now";
import { ownShiftsQuery } from "@/offline/shifts/shift-queries";
import { useUserSession } from "@/providers/user-session-provider";

export interface OwnShift extends PublishedShiftRead {
  role: ShiftRole;
  colleagueIds: string[];
  isInProgress: boolean;
}

/** The user's published shifts that have not ended, earliest first. */
export function useOwnShifts(): QueryResult<OwnShift[]> {
  const { staffId } = useUserSession();
  const now = useNow();
  const { data, error, refetch } = useQuery(ownShiftsQuery);
  const shifts = data
    ?.filter(({ endAt }) => Date.parse(endAt) > now)
    .map((shift) => ({
      ...shift,
      role: shift.assignments.find((member) => member.staffId === staffId)?.role ?? "participant",
      colleagueIds: shift.assignments
        .map((member) => member.staffId)
        .filter((id) => id !== staffId),
      isInProgress: Date.parse(shift.startAt) <= now,
    }));
  return { data: shifts, error, refetch };
}
