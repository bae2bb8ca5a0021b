/** How many days leave costs. The server applies the same rules and is authoritative. */
import type {
  LeaveBalance,
  LeaveCalendar,
  LeaveRequestRead,
  LeaveType,
} from "@/api/generated/api.schemas";
import { getYear, listLocalDates } from "@/lib/dates/local-date";

export type LeavePeriod = Pick<LeaveRequestRead, "startDate" | "endDate">;
export type LeaveCharge = LeavePeriod &
  Pick<LeaveRequestRead, "startYearDays" | "nextYearDays" | "startYearRefund" | "nextYearRefund">;

/** `calendar` holds the person's rule for every type but sickness, of which each day counts. */
export function getCalendarOfType(calendar: LeaveCalendar, type: LeaveType): LeaveCalendar {
  return type === "sick" ? { ...calendar, counting: "calendar_days", dayWeights: [] } : calendar;
}

export function calculateCharge(
  { startDate, endDate }: LeavePeriod,
  calendar: LeaveCalendar,
): LeaveCharge {
  const weightsByDate = new Map(calendar.dayWeights.map(({ date, weight }) => [date, weight]));
  const charge = {
    startDate,
    endDate,
    startYearDays: 0,
    nextYearDays: 0,
    startYearRefund: 0,
    nextYearRefund: 0,
  };
  for (const date of listLocalDates(startDate, endDate)) {
    const field = getYear(date) === getYear(startDate) ? "startYearDays" : "nextYearDays";
    charge[field] += weightsByDate.get(date) ?? 1;
  }
  return charge;
}

/** The charge less its refunds, here and in `getDaysInYear`. */
export function getTotalDays(charge: LeaveCharge): number {
  return (
    charge.startYearDays - charge.startYearRefund + charge.nextYearDays - charge.nextYearRefund
  );
}

export function getDaysInYear(charge: LeaveCharge, year: number): number {
  if (year === getYear(charge.startDate)) return charge.startYearDays - charge.startYearRefund;
  return year === getYear(charge.endDate) ? charge.nextYearDays - charge.nextYearRefund : 0;
}

/**
 * A year before the person's first has no balance. `remainingDays` is negative after an entitlement
 * is reduced; a charge of 0 still fits.
 */
export function findExceededBalance(
  charge: LeaveCharge,
  balances: readonly LeaveBalance[],
): Pick<LeaveBalance, "year" | "remainingDays"> | undefined {
  return [getYear(charge.startDate), getYear(charge.endDate)]
    .map((year) => balances.find((balance) => balance.year === year) ?? { year, remainingDays: 0 })
    .find(({ year, remainingDays }) => getDaysInYear(charge, year) > Math.max(remainingDays, 0));
}
