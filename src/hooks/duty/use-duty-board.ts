import { useQuery } from "@tanstack/react-query";

import type { DutyBoard } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { dutyBoardQuery } from "@/offline/duty/duty-queries";
import { useDirectory } from "@/providers/directory-provider";

/** Live events reach only a department's own people, so other departments' figures are polled. */
export function useDutyBoard(refetchInterval: number | false = false): QueryResult<DutyBoard> {
  const { data, error, refetch } = useQuery({ ...dutyBoardQuery, refetchInterval });
  return { data, error, refetch };
}

export function useCanSeeDuty(): boolean {
  const { data } = useDutyBoard();
  return useDirectory().isManagerOrAdmin || !!data?.isRosterShared;
}
