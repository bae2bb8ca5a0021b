import {
  getLeaveLedger,
  getLeaveRequest,
  getOfflineLeave,
  listAbsences,
  listLeaveBalances,
  listLeaveRequests,
} from "@/api/generated/api";
import type {
  AbsenceRead,
  LeaveBalance,
  LeaveLedgerRead,
  LeaveOfflineSet,
  LeaveRequestDetail,
} from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { getMonthEnd } from "@/lib/dates/local-date";
import { ACTIVE_LEAVE_STATUSES } from "@/lib/leave/leave-rules";
import { mergeTimeOff, type TimeOff } from "@/lib/leave/time-off";
import { upsertRecords } from "@/lib/versions";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

/** Requests are never deleted, so a cached one leaves the set only when it is too old. */
export const offlineLeaveQuery = defineQuery<LeaveOfflineSet>(
  ["leave", "offline-set"],
  async ({ client, queryKey }) => {
    const fetched = await getOfflineLeave();
    const retainedRequests = client
      .getQueryData<LeaveOfflineSet>(queryKey)
      ?.requests.filter(({ endDate }) => endDate >= fetched.calendar.minDate);
    return { ...fetched, requests: upsertRecords(retainedRequests, fetched.requests) };
  },
);

export function getLeaveDetailQuery(requestId: string): QueryDefinition<LeaveRequestDetail> {
  return defineQuery(["leave", "detail", requestId], () => getLeaveRequest(requestId));
}

export function getLeaveBalancesQuery(staffId: string): QueryDefinition<LeaveBalance[]> {
  return defineQuery(["leave", "balances", staffId], () => listLeaveBalances({ staffId }));
}

export function getLeaveLedgerQuery(staffId: string): QueryDefinition<LeaveLedgerRead> {
  return defineQuery(["leave", "ledger", staffId], () => getLeaveLedger({ staffId }));
}

/** From the latest date. */
export function getAbsencesQuery(staffId: string): QueryDefinition<AbsenceRead[]> {
  return defineQuery(["leave", "absences", staffId], () =>
    fetchAllPages((page) => listAbsences({ ...page, staffId })),
  );
}

/** Without `departmentId`, covers everyone whose leave the user may read. */
export function getTimeOffQuery(
  monthStart: string,
  departmentId: string | undefined,
): QueryDefinition<TimeOff[]> {
  const filter = { departmentId, startDate: monthStart, endDate: getMonthEnd(monthStart) };
  return defineQuery(["leave", "time-off", filter], async () => {
    const [requests, absences] = await Promise.all([
      fetchAllPages((page) =>
        listLeaveRequests({ ...page, ...filter, statuses: ACTIVE_LEAVE_STATUSES }),
      ),
      fetchAllPages((page) => listAbsences({ ...page, ...filter })),
    ]);
    return mergeTimeOff(requests, absences);
  });
}
