import { useQuery } from "@tanstack/react-query";

import { createLabelSheet, listAssets, listDueCalibrations } from "@/api/generated/api";
import type {
  AssetDetail,
  AssetMaintenance,
  AssetSummary,
  DueCalibration,
  LabelSheetCreate,
} from "@/api/generated/api.schemas";
import type { QueryResult } from "@/components/ui/query-state";
import { useOfflineAssets } from "@/hooks/assets/use-asset-labels";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import type { Action } from "@/hooks/use-action";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";
import { type AssetFilter, filterAssets } from "@/lib/assets/asset-rules";
import { getAssetDetailQuery, getAssetMaintenanceQuery } from "@/offline/assets/asset-queries";

interface AssetList extends PagedResult<AssetSummary> {
  /** True if the server did not answer, so that only the assets on the phone are listed. */
  isLocal: boolean;
}

export function useAssetList(filter: AssetFilter, search: string): AssetList {
  const offlineAssets = useOfflineAssets();
  const debouncedSearch = useDebouncedValue(search.trim());
  const params = { ...filter, search: debouncedSearch || undefined };
  const pages = usePagedQuery(["assets", "pages", params], (cursor) =>
    listAssets({ ...params, cursor }),
  );
  if (!pages.error || offlineAssets.length === 0) return { ...pages, isLocal: false };
  const data = filterAssets(offlineAssets, filter, debouncedSearch);
  return { ...pages, data, error: null, isLocal: true };
}

export function useAssetDetail(assetId: string): QueryResult<AssetDetail> {
  return useQuery({ ...getAssetDetailQuery(assetId), staleTime: 0 });
}

export function useAssetMaintenance(assetId: string): QueryResult<AssetMaintenance> {
  return useQuery({ ...getAssetMaintenanceQuery(assetId), staleTime: 0 });
}

export function useDueCalibrations(departmentId?: string): PagedResult<DueCalibration> {
  return usePagedQuery(["assets", "due-calibrations", departmentId], (cursor) =>
    listDueCalibrations({ departmentId, cursor }),
  );
}

export function useShareLabels(): Action<[selection: LabelSheetCreate]> {
  const { runAction, isRunning } = useShareExport();
  return {
    isRunning,
    runAction: (selection) =>
      runAction("koridor-qr.pdf", (options) => createLabelSheet(selection, options)),
  };
}
