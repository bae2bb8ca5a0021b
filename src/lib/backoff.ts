const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 10_000;

/** Exponential backoff. The jitter spreads a hospital's phones out after a server restart. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
