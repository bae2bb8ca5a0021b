import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";

import { clockStore, getServerTime } from "@/lib/clock";
import { getLocalDate } from "@/lib/dates/time-zone";
import { useDirectory } from "@/providers/directory-provider";

const TICK_INTERVAL_MS = 30_000;
const useClockStore = create(() => ({ now: getServerTime() }));

/** The server's time in milliseconds, updated twice a minute. */
export function useNow(): number {
  return useClockStore((state) => state.now);
}

/** Today's date in the facility's time zone. */
export function useToday(): string {
  const { timeZone } = useDirectory().facility;
  return useClockStore((state) => getLocalDate(state.now, timeZone));
}

/** Advances the clock and calls `onTick` periodically and whenever the app returns to view. */
export function useClockTicks(onTick: () => void): void {
  useEffect(() => {
    const handleTick = (): void => {
      useClockStore.setState({ now: getServerTime() });
      onTick();
    };
    const timer = setInterval(handleTick, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", handleTick);
    const unsubscribeFromClock = clockStore.subscribe(handleTick);
    return () => {
      unsubscribeFromClock();
      clearInterval(timer);
      subscription.remove();
    };
  }, [onTick]);
}
