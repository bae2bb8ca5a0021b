import { useRef, useState } from "react";

import { showErrorToast } from "@/components/ui/toast";
import { playCommitHaptic } from "@/device/haptics";

export interface Action<Arguments extends unknown[]> {
  /** Resolves with whether the action succeeded. A call while it is running is ignored. */
  runAction: (...args: Arguments) => Promise<boolean>;
  isRunning: boolean;
}

/**
 * Wraps what a button does: one run per double tap, a haptic on success, a toast on failure.
 * `perform` resolves with false if it did nothing, as when the user declines or a form is invalid.
 */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args: Arguments): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    const [result] = await Promise.allSettled([perform(...args)]);
    isRunningRef.current = false;
    setIsRunning(false);
    if (result.status === "rejected") showErrorToast(result.reason, () => runAction(...args));
    const hasSucceeded = result.status === "fulfilled" && result.value !== false;
    if (hasSucceeded) playCommitHaptic();
    return hasSucceeded;
  }

  return { runAction, isRunning };
}
