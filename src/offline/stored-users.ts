/** The people whose encrypted data is on this phone. A shared phone can hold several. */
import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DeviceAdapters } from "@/device/adapters";

export type StorageAdapters = Pick<DeviceAdapters, "secureStore" | "fileStorage">;

// The secure store cannot list its keys, so each user has a marker in AsyncStorage.
const MARKER_PREFIX = "stored-user/";

/** Names the user's encryption key, their directory and the prefix of their values. */
export function getUserNamespace(staffId: string): string {
  return `user-${staffId}`;
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** A full disk must not prevent opening the app, and the next start repeats the write. */
export function registerStoredUser(staffId: string): Promise<void> {
  return AsyncStorage.setItem(MARKER_PREFIX + staffId, "true").catch(() => undefined);
}

export async function listStoredUserIds(): Promise<string[]> {
  return (await listStorageKeys(MARKER_PREFIX)).map((key) => key.slice(MARKER_PREFIX.length));
}

/** The key goes first, so that an interruption leaves nothing readable. */
export async function eraseStoredUser(staffId: string, adapters: StorageAdapters): Promise<void> {
  const namespace = getUserNamespace(staffId);
  await adapters.secureStore.removeItem(namespace);
  await adapters.fileStorage.deleteDirectory(namespace);
  const valueKeys = await listStorageKeys(`${namespace}/`);
  await AsyncStorage.multiRemove([...valueKeys, MARKER_PREFIX + staffId]);
}
