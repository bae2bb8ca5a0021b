import { AppError } from "@/api/errors";
import {
  getAsset,
  getAssetMaintenance,
  listAssets,
  getOfflineAssetVersions,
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

interface OfflineAssets {
  hasAssets: boolean;
  sets: DepartmentAssets[];
}

function fetchDepartmentAssets(departmentId: string): Promise<AssetSummary[]> {
  return fetchAllPages((page) => listAssets({ ...page, departmentId, includesRetired: true }));
}

/** A technician keeps every asset, so only the departments whose digest changed are fetched. */
export const offlineAssetsQuery: QueryDefinition<OfflineAssets> = defineQuery(
  ["assets", "offline-set"],
  async ({ client, queryKey }) => {
    const cachedSets = client.getQueryData<OfflineAssets>(queryKey)?.sets ?? [];
    const { hasAssets, departments } = await getOfflineAssetVersions();
    const sets: DepartmentAssets[] = [];
    for (const { departmentId, digest } of departments) {
      const cachedSet = cachedSets.find(
        (set) => set.departmentId === departmentId && set.digest === digest,
      );
      sets.push(
        cachedSet ?? { departmentId, digest, assets: await fetchDepartmentAssets(departmentId) },
      );
    }
    return { hasAssets, sets };
  },
);

export function listOfflineAssets({ sets }: OfflineAssets): AssetSummary[] {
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
