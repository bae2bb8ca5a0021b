import type { AssetSummary } from "@/api/generated/api.schemas";

export function buildAsset(overrides: Partial<AssetSummary> = {}): AssetSummary {
  return {
    id: "pump",
    departmentId: "department",
    name: "Infusion pump 5",
    assetNumber: "00412",
    serialNumber: "VP7-220431",
    category: "medical_device",
    location: "Bed 4",
    status: "in_use",
    warrantyEndDate: null,
    ...overrides,
  };
}
