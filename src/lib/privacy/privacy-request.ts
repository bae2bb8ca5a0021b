import type { PrivacyRequestRead } from "@/api/generated/api.schemas";
import { countDaysBetween } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";

/** Calendar days in the facility's zone; negative once the deadline's date has passed. */
export function countDaysToDeadline(
  { dueAt }: Pick<PrivacyRequestRead, "dueAt">,
  now: number,
  timeZone: string,
): number {
  return countDaysBetween(getLocalDate(now, timeZone), getLocalDate(dueAt, timeZone));
}

/** Returns when the request's data file expires, or null if it has none to download. */
export function getDownloadExpiry(
  { downloadExpiresAt }: Pick<PrivacyRequestRead, "downloadExpiresAt">,
  now: number,
): string | null {
  return downloadExpiresAt !== null && Date.parse(downloadExpiresAt) > now
    ? downloadExpiresAt
    : null;
}
