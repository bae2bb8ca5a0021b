import AsyncStorage from "@react-native-async-storage/async-storage";

import { hasIdleTimeoutElapsed } from "@/lib/idle-lock";

const STORAGE_KEY = "last-active-at";
const SAVE_INTERVAL_MS = 10_000;

/** The time of the last touch, kept across restarts for the idle lock. */
export class ActivityTracker {
  private lastActiveAt = 0;
  private lastSavedAt = 0;

  async restoreActivity(): Promise<void> {
    this.lastActiveAt = Number(await AsyncStorage.getItem(STORAGE_KEY)) || 0;
  }

  recordActivity(): void {
    this.lastActiveAt = Date.now();
    if (Math.abs(this.lastActiveAt - this.lastSavedAt) < SAVE_INTERVAL_MS) return;
    this.lastSavedAt = this.lastActiveAt;
    // A failed write only makes the next start lock earlier.
    AsyncStorage.setItem(STORAGE_KEY, String(this.lastActiveAt)).catch(() => undefined);
  }

  isIdle(): boolean {
    return hasIdleTimeoutElapsed(this.lastActiveAt, Date.now());
  }
}
