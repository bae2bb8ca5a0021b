import type {
  AssetSummary,
  DepartmentRead,
  ListAssetsParams,
  OutboxItem,
} from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";
import { compareNames, matchesSearch } from "@/lib/text";

/** What anyone in the facility may learn from a label. */
export type AssetLabel = Omit<AssetSummary, "serialNumber" | "warrantyEndDate">;

export type AssetFilter = Pick<ListAssetsParams, "departmentId" | "category" | "status">;

/** A manager of a maintenance department acts on every department's tickets, plans and assets. */
export function isMaintenanceManager({ departments, currentStaff }: Directory): boolean {
  return departments.some(
    ({ isMaintenance, managerIds }) => isMaintenance && managerIds.includes(currentStaff.id),
  );
}

export function isFacilityMaintainer(directory: Directory): boolean {
  return directory.isTechnician || isMaintenanceManager(directory);
}

/** The departments whose assets and plans the user creates and edits. */
export function listEditableDepartments(directory: Directory): DepartmentRead[] {
  return isFacilityMaintainer(directory) ? directory.departments : directory.managedDepartments;
}

/** Applies to plans too. */
export function canCreateAssets(directory: Directory): boolean {
  return directory.isTechnician || directory.isManagerOrAdmin;
}

/** Applies to plans too. */
export function canEditAsset(record: { departmentId: string }, directory: Directory): boolean {
  return isFacilityMaintainer(directory) || directory.isManagerOf(record.departmentId);
}

/** Anyone else sees only what the label shows. */
export function canReadAsset(asset: AssetLabel, directory: Directory): boolean {
  const isOwnDepartment = asset.departmentId === directory.currentStaff.departmentId;
  return isOwnDepartment || canEditAsset(asset, directory);
}

/** Answers a list from the assets on the phone. */
export function filterAssets(
  assets: readonly AssetSummary[],
  { departmentId, category, status }: AssetFilter,
  search: string,
): AssetSummary[] {
  const words = search.split(/\s+/);
  return assets
    .filter(
      (asset) =>
        (!departmentId || asset.departmentId === departmentId) &&
        (!category || asset.category === category) &&
        (status ? asset.status === status : asset.status !== "retired") &&
        words.every((word) =>
          matchesSearch(word, asset.name, asset.assetNumber, asset.location, asset.serialNumber),
        ),
    )
    .sort((first, second) => compareNames(first.name, second.name));
}

/** An unsent report that takes the asset out of use shows at once. */
export function applyPendingReports<Asset extends AssetLabel>(
  asset: Asset,
  items: readonly OutboxItem[],
): Asset {
  const isReported = items.some(
    (item) =>
      item.kind === "ticket.create" &&
      item.payload.assetId === asset.id &&
      item.payload.isAssetOutOfUse,
  );
  return isReported && asset.status === "in_use" ? { ...asset, status: "out_of_use" } : asset;
}
