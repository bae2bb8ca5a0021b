/** Android may kill the app while the camera is open, so the screen behind it is stored first. */
import type { UserSession } from "@/offline/user-session";

export interface InterruptedPick {
  routeName: string;
  routeParams?: object;
  /** What the user had entered on that screen. */
  values?: unknown;
}

export const INTERRUPTED_PICK_KEY = ["files", "interrupted-pick"] as const;
const STORAGE_KEY = "interrupted-pick";

export function deleteStoredPick({ storage }: UserSession): Promise<void> {
  return storage.deleteValues([STORAGE_KEY]).catch(() => undefined);
}

/** Keeps `pick` on disk while `openPicker` runs. A storage failure does not prevent picking. */
export async function storePickDuring<T>(
  session: UserSession,
  pick: InterruptedPick,
  openPicker: () => Promise<T>,
): Promise<T> {
  await session.storage.writeValue(STORAGE_KEY, pick).catch(() => undefined);
  try {
    return await openPicker();
  } finally {
    await deleteStoredPick(session);
  }
}

/**
 * Copies the stored pick to the query cache, and returns whether there was one. It stays on disk
 * until its screen opens, since a background task starts a session without screens.
 */
export async function restoreInterruptedPick({
  storage,
  queryClient,
}: UserSession): Promise<boolean> {
  const [pick] = (await storage.readValues<InterruptedPick>(STORAGE_KEY)).values;
  if (!pick) return false;
  // The lock screen or the privacy notice can delay the screens for any time.
  queryClient.setQueryDefaults(INTERRUPTED_PICK_KEY, { gcTime: Infinity });
  queryClient.setQueryData(INTERRUPTED_PICK_KEY, pick);
  return true;
}
