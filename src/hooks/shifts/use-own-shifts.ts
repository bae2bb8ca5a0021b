import { useQuery } from "@tanstack/react-query";

import type { PublishedShiftRead, ShiftRole } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { useNow } from "@/hooks/use-now";
import { getLocalDate } from "@/lib/dates/time-zone";
import { hasApprovedLeave } from "@/lib/leave/leave-rules";
import { offlineLeaveQuery } from "@/offline/leave/leave-queries";
import { ownShiftsQuery } from "@/offline/shifts/shift-queries";
import { useDirectory } from "@/providers/directory-provider";
import { useUserSession } from "@/providers/user-session-provider";

export interface OwnShift extends PublishedShiftRead {
  role: ShiftRole;
  colleagueIds: string[];
  isInProgress: boolean;
  /** True if the shift starts on a day of the user's approved leave. */
  isOnLeave: boolean;
}

/** The returned function adds the user's own view to one of their published shifts. */
export function useDescribeOwnShift(): (shift: PublishedShiftRead) => OwnShift {
  const { staffId } = useUserSession();
  const { timeZone } = useDirectory().facility;
  const now = useNow();
  const leave = useQuery(offlineLeaveQuery).data;
  return (shift) => ({
    ...shift,
    role: shift.assignments.find((member) => member.staffId === staffId)?.role ?? "participant",
    colleagueIds: shift.assignments.map((member) => member.staffId).filter((id) => id !== staffId),
    isInProgress: Date.parse(shift.startAt) <= now && now < Date.parse(shift.endAt),
    isOnLeave: hasApprovedLeave(leave, getLocalDate(shift.startAt, timeZone)),
  });
}

/** The user's published shifts that have not ended, earliest first. */
export function useOwnShifts(): QueryResult<OwnShift[]> {
  const now = useNow();
  const describeShift = useDescribeOwnShift();
  const { data, error, refetch } = useQuery(ownShiftsQuery);
  const shifts = data?.filter(({ endAt }) => Date.parse(endAt) > now).map(describeShift);
  return { data: shifts, error, refetch };
}
