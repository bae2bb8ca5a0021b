import { getCoverRequest, listCoverCandidates, listCoverRequests } from "@/api/generated/api";
import type { CoverCandidate, CoverRequestDetail } from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

/** The requests that are neither cancelled nor past, earliest shift first. */
export const coverRequestsQuery = defineQuery(["cover", "offline-set"], () =>
  fetchAllPages(listCoverRequests),
);

export function getCoverRequestQuery(requestId: string): QueryDefinition<CoverRequestDetail> {
  return defineQuery(["cover", "detail", requestId], () => getCoverRequest(requestId));
}

export function getCoverCandidatesQuery(requestId: string): QueryDefinition<CoverCandidate[]> {
  return defineQuery(["cover", "candidates", requestId], () => listCoverCandidates(requestId));
}
