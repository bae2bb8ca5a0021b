import type { FacilityRead, Language, ShiftPeriod } from "@/api/generated/api.schemas";
import { addLocalDays } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import { createFormatters } from "@/lib/formatters";
import { endsNextDay, getShiftTimes, type ShiftTimes } from "@/lib/shifts/periods";
import { joinDetails } from "@/lib/text";
import { i18n } from "@/locales/i18n";

export interface ShiftFormatters {
  /** "08:00 – 16:00", "16:00 – 24:00" or "19:00 – 09:00 +1". */
  formatTimeRange: (period: ShiftPeriod) => string;
  /** "Mon". */
  formatWeekday: (period: ShiftPeriod) => string;
  /** "Mon 11 Jan". */
  formatShiftDay: (period: ShiftPeriod) => string;
  /** "Mon 11 Jan · 08:00 – 16:00". */
  formatShift: (period: ShiftPeriod) => string;
  /** "7.5 h". */
  formatHours: (hours: number) => string;
  /** "11 – 17 Jan". */
  formatWeek: (weekStart: string) => string;
  /** "March 2027". */
  formatMonth: (monthStart: string) => string;
  /** "+8", "0" or "−7.5". */
  formatSignedNumber: (value: number) => string;
  /** "+8 h", "0 h" or "−7.5 h". */
  formatBalance: (hours: number) => string;
}

const SIGNS: Record<number, string> = { 1: "+", [-1]: "−" };

/** Rosters write a midnight end as 24:00 of the same day. */
function normalizeMidnightEnd({ startTime, endTime }: ShiftTimes): ShiftTimes {
  return { startTime, endTime: endTime === "00:00" ? "24:00" : endTime };
}

/** "08–16" or "08:30–17". */
export function formatShortTimes(times: ShiftTimes): string {
  const { startTime, endTime } = normalizeMidnightEnd(times);
  return `${startTime.replace(":00", "")}–${endTime.replace(":00", "")}`;
}

/** "Zeynep A." */
export function abbreviateSurname(fullName: string): string {
  const [firstName = "", ...otherNames] = fullName.split(" ");
  const initial = otherNames.at(-1)?.[0];
  return initial ? `${firstName} ${initial}.` : firstName;
}

export function createShiftFormatters(
  language: Language,
  facility: Pick<FacilityRead, "timeZone" | "currency">,
): ShiftFormatters {
  const t = i18n.getFixedT(language);
  const { timeZone } = facility;
  const { formatDate, formatDateRange, formatNumber } = createFormatters(language, facility);

  function formatTimeRange(period: ShiftPeriod): string {
    const times = normalizeMidnightEnd(getShiftTimes(period, timeZone));
    return `${times.startTime} – ${times.endTime}${endsNextDay(times) ? " +1" : ""}`;
  }

  function formatWeekday({ startAt }: ShiftPeriod): string {
    return formatDate(getLocalDate(startAt, timeZone), "EEE");
  }

  function formatShiftDay(period: ShiftPeriod): string {
    const date = formatDate(getLocalDate(period.startAt, timeZone), "d MMM");
    return t("shifts.day", { weekday: formatWeekday(period), date });
  }

  function formatSignedNumber(value: number): string {
    return `${SIGNS[Math.sign(value)] ?? ""}${formatNumber(Math.abs(value))}`;
  }

  return {
    formatTimeRange,
    formatWeekday,
    formatShiftDay,
    formatShift: (period) => joinDetails(formatShiftDay(period), formatTimeRange(period)),
    formatHours: (hours) => t("shifts.hours", { hours: formatNumber(hours) }),
    formatMonth: (monthStart) => formatDate(monthStart, "LLLL yyyy"),
    formatSignedNumber,
    formatBalance: (hours) => t("shifts.hours", { hours: formatSignedNumber(hours) }),
    formatWeek: (weekStart) => formatDateRange(weekStart, addLocalDays(weekStart, 6)),
  };
}
