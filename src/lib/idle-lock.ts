export const IDLE_TIMEOUT_MS = 30 * 60_000;
const CLOCK_CORRECTION_TOLERANCE_MS = 60_000;

/** A clock that was set back also counts as idle, since the real idle time is then unknown. */
export function hasIdleTimeoutElapsed(lastActiveAt: number, now: number): boolean {
  const idleMs = now - lastActiveAt;
  return idleMs >= IDLE_TIMEOUT_MS || idleMs < -CLOCK_CORRECTION_TOLERANCE_MS;
}
