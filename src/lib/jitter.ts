// About the server time that one phone's refetch takes.
const JITTER_PER_STAFF_MS = 120;
export const MAX_JITTER_MS = 4 * 60_000;

/** A random delay for requests that every phone in a facility would otherwise send at once. */
export function getFacilityJitterMs(staffCount: number): number {
  return Math.random() * Math.min(staffCount * JITTER_PER_STAFF_MS, MAX_JITTER_MS);
}
