import { AppError } from "@/api/errors";
import {
  getAsset,
  getAssetMaintenance,
  listAssets,
  listOfflineAssetVersions,
  lookUpAssets,
} from "@/api/generated/api";
import type {
  AssetDetail,
  AssetMaintenance,
  AssetMatch,
  AssetSetVersion,
  AssetSummary,
} from "@/api/generated/api.schemas";
import { fetchAllPages } from "@/api/pagination";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

interface DepartmentAssets extends AssetSetVersion {
  assets: AssetSummary[];
}

/** A technician keeps every asset, so only the departments whose digest changed are fetched. */
export const offlineAssetsQuery: QueryDefinition<DepartmentAssets[]> = defineQuery(
  ["assets", "offline-set"],
  async ({ client, queryKey }) => {
    const cachedSets = client.getQueryData<DepartmentAssets[]>(queryKey) ?? [];
    const sets: DepartmentAssets[] = [];
    for (const { departmentId, digest } of await listOfflineAssetVersions()) {
      const cachedSet = cachedSets.find(
        (set) => set.departmentId === departmentId && set.digest === digest,
      );
      const assets =
        cachedSet?.assets ??
        (await fetchAllPages((page) =>
          listAssets({ ...page, departmentId, includesRetired: true }),
        ));
      sets.push({ departmentId, digest, assets });
    }
    return sets;
  },
);

export function listKeptAssets(sets: DepartmentAssets[]): AssetSummary[] {
  return sets.flatMap(({ assets }) => assets);
}

/** The key prefix of the queries that a ticket of the asset changes. */
export function getAssetRecordKey(assetId: string): readonly ["assets", "record", string] {
  return ["assets", "record", assetId];
}

export function getAssetLabelQuery(assetId: string): QueryDefinition<AssetMatch> {
  return defineQuery([...getAssetRecordKey(assetId), "label"], async () => {
    const [label] = await lookUpAssets({ assetId });
    if (!label) throw new AppError(404, { code: "not_found" });
    return label;
  });
}

export function getAssetDetailQuery(assetId: string): QueryDefinition<AssetDetail> {
  return defineQuery([...getAssetRecordKey(assetId), "detail"], () => getAsset(assetId));
}

export function getAssetMaintenanceQuery(assetId: string): QueryDefinition<AssetMaintenance> {
  return defineQuery([...getAssetRecordKey(assetId), "maintenance"], () =>
    getAssetMaintenance(assetId),
  );
}
