import { useQuery } from "@tanstack/react-query";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { useNow } from "@/hooks/use-now";
import { isCoverOpen } from "@/lib/cover/cover-rules";
import { coverRequestsQuery, getCoverRequestQuery } from "@/offline/cover/cover-queries";

export type CoverAssignment = Pick<CoverRequestDetail, "shiftId" | "staffId">;

/** The requests whose shift has not ended. */
export function useCoverRequests(): QueryResult<CoverRequestDetail[]> {
  const { data, error, refetch } = useQuery(coverRequestsQuery);
  const now = useNow();
  return { data: data?.filter(({ endAt }) => Date.parse(endAt) > now), error, refetch };
}

/** Reads the request from the server, and from the offline set until the server answers. */
export function useCoverRequest(requestId: string): QueryResult<CoverRequestDetail> {
  const offlineRequest = useCoverRequests().data?.find(({ id }) => id === requestId);
  const { data, error, refetch } = useQuery({ ...getCoverRequestQuery(requestId), staleTime: 0 });
  return { data: data ?? offlineRequest, error, refetch };
}

/** Returns a function that finds the open request of one person's shift. */
export function useFindPendingCover(): (
  assignment: CoverAssignment,
) => CoverRequestDetail | undefined {
  const { data: requests } = useCoverRequests();
  const now = useNow();
  return ({ shiftId, staffId }) =>
    requests?.find(
      (request) =>
        request.shiftId === shiftId && request.staffId === staffId && isCoverOpen(request, now),
    );
}
