import type { PermissionStatus } from "@/device/adapters";

export type PermissionName = "camera" | "notifications";

const STORAGE_KEY = "dev-permissions";

function readStatuses(): Partial<Record<PermissionName, PermissionStatus>> {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? "{}");
}

/** Every permission is granted unless an end-to-end test has stored another status. */
export function getPermissionStatus(name: PermissionName): PermissionStatus {
  return readStatuses()[name] ?? "granted";
}

export function grantAllPermissions(): void {
  sessionStorage.removeItem(STORAGE_KEY);
}
