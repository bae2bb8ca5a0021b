import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { parseISO } from "date-fns/parseISO";

import type { FacilityRead, Language } from "@/api/generated/api.schemas";
import { countDaysBetween, getYear } from "@/lib/dates/local-date";
import { getLocalDate, getLocalTime, type Instant } from "@/lib/dates/time-zone";
import { roundPercent } from "@/lib/percent";
import { i18n } from "@/locales/i18n";

/** Formats values in the user's language and the facility's time zone and currency. */
export interface Formatters {
  /** `pattern` is a date-fns pattern; the default gives "15 Jan 2027". */
  formatDate: (localDate: string, pattern?: string) => string;
  /** "11 – 17 Jan" or "28 Dec – 3 Jan". */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** "1 – 31 Mar 2026" or "1 Dec 2025 – 31 Mar 2026". */
  formatDateRangeWithYear: (startDate: string, endDate: string) => string;
  /** "Today", "Yesterday", "Tomorrow" or "Fri 15 Jan", with the year if it is not the current one. */
  formatDay: (localDate: string, now: number) => string;
  /** "Friday 15 January". */
  formatLongDay: (localDate: string) => string;
  formatTime: (instant: Instant) => string;
  /** "Today 14:00". */
  formatDateTime: (instant: Instant, now: number) => string;
  /** "14:00" today, otherwise "15 Jan 14:00". */
  formatRecentTime: (instant: Instant, now: number) => string;
  /** The largest whole unit: "40 min", "5 h" or "3 days". */
  formatDuration: (durationMs: number) => string;
  formatNumber: (value: number | string, maximumFractionDigits?: number) => string;
  /** `ratio` is from 0 to 1; null gives "—". */
  formatPercent: (ratio: number | null) => string;
  formatMoney: (amount: string, fractionDigits?: number) => string;
}

const LOCALES = {
  tr: {
    dateLocale: tr,
    numberLocale: "tr-TR",
    dayPattern: "d MMM EEE",
    longDayPattern: "d MMMM EEEE",
  },
  en: {
    dateLocale: enGB,
    numberLocale: "en-GB",
    dayPattern: "EEE d MMM",
    longDayPattern: "EEEE d MMMM",
  },
};
const CURRENCY_SYMBOLS: Record<string, string> = { TRY: "₺", EUR: "€", USD: "$", GBP: "£" };

export function createFormatters(
  language: Language,
  { timeZone, currency }: Pick<FacilityRead, "timeZone" | "currency">,
): Formatters {
  const t = i18n.getFixedT(language);
  const { dateLocale, numberLocale, dayPattern, longDayPattern } = LOCALES[language];

  function formatDate(localDate: string, pattern = "d MMM yyyy"): string {
    return format(parseISO(localDate), pattern, { locale: dateLocale });
  }

  function formatDateRange(startDate: string, endDate: string): string {
    const end = formatDate(endDate, "d MMM");
    if (startDate === endDate) return end;
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    return `${formatDate(startDate, isSameMonth ? "d" : "d MMM")} – ${end}`;
  }

  function formatDay(localDate: string, now: number): string {
    const today = getLocalDate(now, timeZone);
    const dayOffset = countDaysBetween(today, localDate);
    if (dayOffset === 0) return t("common.today");
    if (dayOffset === 1) return t("common.tomorrow");
    if (dayOffset === -1) return t("common.yesterday");
    return formatDate(localDate, getYear(localDate) === getYear(today) ? dayPattern : undefined);
  }

  return {
    formatDate,
    formatDay,
    formatLongDay: (localDate) => formatDate(localDate, longDayPattern),
    formatDateRange,
    formatDateRangeWithYear: (startDate, endDate) =>
      getYear(startDate) === getYear(endDate)
        ? `${formatDateRange(startDate, endDate)} ${getYear(endDate)}`
        : `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatTime: (instant) => getLocalTime(instant, timeZone),
    formatDateTime: (instant, now) =>
      `${formatDay(getLocalDate(instant, timeZone), now)} ${getLocalTime(instant, timeZone)}`,
    formatRecentTime(instant, now) {
      const localDate = getLocalDate(instant, timeZone);
      const time = getLocalTime(instant, timeZone);
      return localDate === getLocalDate(now, timeZone)
        ? time
        : `${formatDate(localDate, "d MMM")} ${time}`;
    },
    formatDuration(durationMs) {
      const minutes = Math.max(1, Math.floor(durationMs / 60_000));
      if (minutes < 60) return t("common.minutes", { count: minutes });
      if (minutes < 48 * 60) return t("common.hours", { count: Math.floor(minutes / 60) });
      return t("common.days", { count: Math.floor(minutes / (24 * 60)) });
    },
    formatNumber: (value, maximumFractionDigits = 1) =>
      Number(value).toLocaleString(numberLocale, { maximumFractionDigits }),
    formatPercent: (ratio) =>
      ratio === null
        ? "—"
        : t("common.percent", { value: roundPercent(ratio).toLocaleString(numberLocale) }),
    formatMoney(amount, fractionDigits = 2) {
      const digits = Number(amount).toLocaleString(numberLocale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
      return `${CURRENCY_SYMBOLS[currency] ?? `${currency} `}${digits}`;
    },
  };
}
