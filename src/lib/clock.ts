import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

// A Date header has whole seconds, and a server may compute it once a second.
const TOLERANCE_MS = 3000;
const SAVE_INTERVAL_MS = 60_000;

export const clockStore = createStore(
  persist(() => ({ offsetMs: 0, lastServerTime: 0 }), {
    name: "clock",
    storage: createJSONStorage(() => ({
      ...AsyncStorage,
      // After a failed write, the next start measures the offset again.
      setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
    })),
    skipHydration: true,
  }),
);

/** The server's time in epoch ms. A device clock that was reset offline cannot turn it back. */
export function getServerTime(): number {
  const { offsetMs, lastServerTime } = clockStore.getState();
  return Math.max(Date.now() + offsetMs, lastServerTime);
}

/** Records the time of a response that has just arrived. `requestedAt` is in device time. */
export function recordServerTime(serverTime: number, requestedAt: number): void {
  if (Number.isNaN(serverTime)) return;
  const { offsetMs, lastServerTime } = clockStore.getState();
  const receivedAt = Date.now();
  const isOffsetValid =
    serverTime >= requestedAt + offsetMs - TOLERANCE_MS &&
    serverTime <= receivedAt + offsetMs + TOLERANCE_MS;
  if (!isOffsetValid) {
    const measuredOffsetMs = Math.round(serverTime - (requestedAt + receivedAt) / 2);
    clockStore.setState({ offsetMs: measuredOffsetMs, lastServerTime: serverTime });
  } else if (serverTime - lastServerTime > SAVE_INTERVAL_MS) {
    clockStore.setState({ lastServerTime: serverTime });
  }
}
