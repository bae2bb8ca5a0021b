import { listPrivacyRequests } from "@/api/generated/api";
import type { ListPrivacyRequestsParams, PrivacyRequestRead } from "@/api/generated/api.schemas";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";

export function usePrivacyRequests(
  params: Pick<ListPrivacyRequestsParams, "staffId" | "status">,
): PagedResult<PrivacyRequestRead> {
  return usePagedQuery(["privacy", "requests", params], (cursor) =>
    listPrivacyRequests({ ...params, cursor }),
  );
}
