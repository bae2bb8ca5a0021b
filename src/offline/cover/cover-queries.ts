import {
  getCoverOptions,
  getCoverRequest,
  listCoverCandidates,
  listCoverRequests,
  listSickCallShifts,
} from "@/api/generated/api";
import type {
  CoverCandidate,
  CoverOptions,
  CoverRequestDetail,
  GetCoverOptionsParams,
  ListSickCallShiftsParams,
  SickCallShift,
} from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

/** The open requests and the user's own filled ones, earliest shift first. */
export const coverRequestsQuery = defineQuery(["cover", "offline-set"], () =>
  fetchAllPages(listCoverRequests),
);

export function getCoverRequestQuery(requestId: string): QueryDefinition<CoverRequestDetail> {
  return defineQuery(["cover", "detail", requestId], () => getCoverRequest(requestId));
}

export function getCoverCandidatesQuery(requestId: string): QueryDefinition<CoverCandidate[]> {
  return defineQuery(["cover", "candidates", requestId], () => listCoverCandidates(requestId));
}

export function getCoverOptionsQuery({
  shiftId,
  staffId,
}: GetCoverOptionsParams): QueryDefinition<CoverOptions> {
  return defineQuery(["cover", "options", shiftId, staffId], () =>
    getCoverOptions({ shiftId, staffId }),
  );
}

export function getSickCallShiftsQuery(
  params: ListSickCallShiftsParams,
): QueryDefinition<SickCallShift[]> {
  return defineQuery(["shifts", "sick-call", params], () => listSickCallShifts(params));
}
