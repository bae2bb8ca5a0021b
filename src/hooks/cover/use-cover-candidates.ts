import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { CoverCandidate } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { getCoverCandidatesQuery } from "@/offline/cover/cover-queries";

export interface CandidateSelection {
  query: QueryResult<CoverCandidate[]>;
  /** The chosen offer, or else the best ranked one. */
  selectedOffer: CoverCandidate | undefined;
  selectOffer: (staffId: string) => void;
}

export function useCoverCandidates(requestId: string): CandidateSelection {
  const { data, error, refetch } = useQuery({
    ...getCoverCandidatesQuery(requestId),
    staleTime: 0,
  });
  const [selectedStaffId, selectOffer] = useState<string>();
  const offers = data?.filter(({ hasOffered }) => hasOffered) ?? [];

  return {
    query: { data, error, refetch },
    selectedOffer: offers.find(({ staffId }) => staffId === selectedStaffId) ?? offers[0],
    selectOffer,
  };
}
