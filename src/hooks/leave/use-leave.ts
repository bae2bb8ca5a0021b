import { useQuery } from "@tanstack/react-query";

import { listLeaveRequests } from "@/api/generated/api";
import type { LeaveBalance, LeaveRequestDetail } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";
import { useRefresh } from "@/hooks/use-refresh";
import { listLatestDecision } from "@/lib/leave/leave-rules";
import {
  applyPendingLeaveItems,
  type LeaveRequest,
  type OwnLeave,
} from "@/lib/leave/pending-leave-edits";
import {
  getLeaveBalancesQuery,
  getLeaveDetailQuery,
  offlineLeaveQuery,
} from "@/offline/leave/leave-queries";
import { useUserSession } from "@/providers/user-session-provider";

interface LeaveDetail extends LeaveRequestDetail {
  request: LeaveRequest;
}

export function useOwnLeave(): QueryResult<OwnLeave> {
  const { staffId } = useUserSession();
  const items = usePendingItems();
  const { data, error, refetch } = useQuery(offlineLeaveQuery);
  return { data: data && applyPendingLeaveItems(data, items, staffId), error, refetch };
}

/** One's own balances come from the offline set. */
export function useLeaveBalances(staffId: string): QueryResult<LeaveBalance[]> {
  const isOwn = useUserSession().staffId === staffId;
  const ownLeave = useOwnLeave();
  const balances = useQuery({ ...getLeaveBalancesQuery(staffId), enabled: !isOwn });
  return isOwn ? { ...ownLeave, data: ownLeave.data?.balances } : balances;
}

/** One's own history starts with the offline set, and the server adds the older requests. */
export function useLeaveHistory(staffId: string): PagedResult<LeaveRequest> {
  const refetch = useRefresh("leave");
  const isOwn = useUserSession().staffId === staffId;
  const ownLeave = useOwnLeave().data;
  const pages = usePagedQuery(["leave", "history", staffId], (cursor) =>
    listLeaveRequests({ staffId, cursor }),
  );

  if (!isOwn || !ownLeave) return { ...pages, refetch };
  const offlineIds = new Set(ownLeave.requests.map(({ id }) => id));
  const olderRequests = pages.data?.filter(({ id }) => !offlineIds.has(id));
  return { ...pages, refetch, data: [...ownLeave.requests, ...(olderRequests ?? [])] };
}

/** One's own request is readable offline; what an approver needs comes from the server. */
export function useLeaveDetail(requestId: string): QueryResult<LeaveDetail> {
  const refetch = useRefresh("leave");
  const ownLeave = useOwnLeave().data;
  const ownRequest = ownLeave?.requests.find(({ id }) => id === requestId);
  const { data, error } = useQuery({
    ...getLeaveDetailQuery(requestId),
    enabled: ownRequest?.version !== 0,
    staleTime: 0,
  });

  if (!ownLeave || !ownRequest) return { data, error, refetch };
  const context = data ?? {
    events: listLatestDecision(ownRequest),
    canDecide: false,
    balances: ownLeave.balances,
    absences: [],
    affectedShifts: [],
    colleagueRequests: [],
  };
  return { data: { ...context, request: ownRequest }, error: null, refetch };
}
