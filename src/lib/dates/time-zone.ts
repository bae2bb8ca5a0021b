/**
 * Conversion between instants and a facility's wall clock. A local date is "yyyy-MM-dd" and a local
 * time is "HH:mm". Only numeric `Intl.DateTimeFormat#format` is used, because Hermes differs
 * between platforms in `formatToParts` and `timeZoneName`.
 */
export type Instant = string | number | Date;

// Every zone changes its offset on a quarter of an hour.
const OFFSET_PERIOD_MS = 15 * 60_000;
const formatters = new Map<string, Intl.DateTimeFormat | null>();
const offsets = new Map<string, number>();

/** Returns null for a zone that the phone's system does not know, such as Europe/Kyiv before 2022. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hour12: false,
    });
  } catch {
    return null;
  }
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return createFormatter(timeZone) !== null;
}

function computeOffsetMs(timestamp: number, timeZone: string): number {
  if (!formatters.has(timeZone)) formatters.set(timeZone, createFormatter(timeZone));
  const formatter = formatters.get(timeZone);
  // A phone at the facility shows the facility's time, under the zone's older name.
  if (!formatter) return -new Date(timestamp).getTimezoneOffset() * 60_000;
  const numbers = formatter.format(timestamp).split(/\D+/).map(Number);
  const [day = NaN, month = NaN, year = NaN, hour = NaN, minute = NaN] = numbers;
  return Date.UTC(year, month - 1, day, hour % 24, minute) - timestamp;
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  const periodStart = timestamp - (timestamp % OFFSET_PERIOD_MS);
  const key = `${timeZone}:${periodStart}`;
  const offsetMs = offsets.get(key) ?? computeOffsetMs(periodStart, timeZone);
  offsets.set(key, offsetMs);
  return offsetMs;
}

function formatWallClock(instant: Instant, timeZone: string): string {
  const timestamp = new Date(instant).getTime();
  return new Date(timestamp + getOffsetMs(timestamp, timeZone)).toISOString();
}

export function getLocalDate(instant: Instant, timeZone: string): string {
  return formatWallClock(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant: Instant, timeZone: string): string {
  return formatWallClock(instant, timeZone).slice(11, 16);
}

/** Returns the ISO instant at which the wall clock of `timeZone` shows the date and time. */
export function convertToInstant(localDate: string, localTime: string, timeZone: string): string {
  const wallClock = Date.parse(`${localDate}T${localTime}:00Z`);
  const estimate = wallClock - getOffsetMs(wallClock, timeZone);
  return new Date(wallClock - getOffsetMs(estimate, timeZone)).toISOString();
}
