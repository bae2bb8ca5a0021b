import { useQuery } from "@tanstack/react-query";

import type { PendingApproval } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { APPROVAL_KINDS, type ApprovalKind } from "@/constants/approvals";
import { approvalsQuery } from "@/offline/approvals/approvals-query";
import { useDirectory } from "@/providers/directory-provider";

interface Approvals extends QueryResult<PendingApproval[]> {
  /** The kinds that have something waiting. */
  kindCounts: { kind: ApprovalKind; count: number }[];
  /** Can exceed the length of `data`, which the server limits. */
  totalCount: number;
}

/** The counts leave out the items with `omittedIds`. */
export function useApprovals(omittedIds: string[] = []): Approvals {
  const { isManagerOrAdmin } = useDirectory();
  const { data, error, refetch } = useQuery({ ...approvalsQuery, enabled: isManagerOrAdmin });
  const omittedItems = data?.items.filter(({ id }) => omittedIds.includes(id)) ?? [];
  const kindCounts = APPROVAL_KINDS.map(({ kind, countField }) => ({
    kind,
    count:
      (data?.counts[countField] ?? 0) - omittedItems.filter((item) => item.kind === kind).length,
  })).filter(({ count }) => count > 0);
  const totalCount = kindCounts.reduce((sum, { count }) => sum + count, 0);
  return { data: data?.items, error, refetch, kindCounts, totalCount };
}
