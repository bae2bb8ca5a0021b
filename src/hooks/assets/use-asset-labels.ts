import { useQuery } from "@tanstack/react-query";

import { lookUpAssets } from "@/api/generated/api";
import type { AssetMatch, AssetSummary } from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { type AssetReference, findAssets } from "@/lib/assets/asset-codes";
import { type AssetLabel, applyPendingReports } from "@/lib/assets/asset-rules";
import {
  getAssetLabelQuery,
  listOfflineAssets,
  offlineAssetsQuery,
} from "@/offline/assets/asset-queries";

const MAX_CODE_LENGTH = 120;

/** An asset on the phone has the fields of AssetSummary; any other those of AssetMatch. */
export type KnownAssetLabel = AssetLabel & Partial<AssetSummary & AssetMatch>;

export function useOfflineAssets(): AssetSummary[] {
  return useQuery({ ...offlineAssetsQuery, select: listOfflineAssets }).data ?? [];
}

/** False in a facility that keeps no register. */
export function useHasAssets(): boolean {
  return useQuery({ ...offlineAssetsQuery, select: ({ hasAssets }) => hasAssets }).data ?? false;
}

/** Reads the label from the phone, and otherwise from the server. */
export function useAssetLabel(assetId: string | null | undefined): QueryResult<KnownAssetLabel> {
  const pendingItems = usePendingItems();
  const offlineAsset = useOfflineAssets().find(({ id }) => id === assetId);
  const { data, error, refetch } = useQuery({
    ...getAssetLabelQuery(assetId ?? ""),
    enabled: !!assetId && !offlineAsset,
    staleTime: 0,
  });
  const label = offlineAsset ?? data;
  return {
    data: label && applyPendingReports(label, pendingItems),
    error: offlineAsset ? null : error,
    refetch,
  };
}

/** The returned function asks the server only if the phone has no match. */
export function useFindAssets(): (reference: AssetReference) => Promise<AssetLabel[]> {
  const assets = useOfflineAssets();
  return async (reference) => {
    const isInvalid =
      "code" in reference && (reference.code === "" || reference.code.length > MAX_CODE_LENGTH);
    const localMatches = findAssets(assets, reference);
    return localMatches.length > 0 || isInvalid ? localMatches : lookUpAssets(reference);
  };
}
