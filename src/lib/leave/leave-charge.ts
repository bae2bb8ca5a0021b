/** How many days leave costs. The server applies the same rules and is authoritative. */
import type { LeaveBalance, LeaveCalendar, LeaveRequestRead } from "@/api/generated/api.schemas";
import { getYear, listLocalDates } from "@/lib/dates/local-date";

export type LeavePeriod = Pick<LeaveRequestRead, "startDate" | "endDate">;
export type LeaveCharge = LeavePeriod & Pick<LeaveRequestRead, "startYearDays" | "nextYearDays">;

export function calculateCharge(
  { startDate, endDate }: LeavePeriod,
  calendar: LeaveCalendar,
): LeaveCharge {
  const weightsByDate = new Map(calendar.dayWeights.map(({ date, weight }) => [date, weight]));
  const charge = { startDate, endDate, startYearDays: 0, nextYearDays: 0 };
  for (const date of listLocalDates(startDate, endDate)) {
    const field = getYear(date) === getYear(startDate) ? "startYearDays" : "nextYearDays";
    charge[field] += weightsByDate.get(date) ?? 1;
  }
  return charge;
}

export function getTotalDays(charge: LeaveCharge): number {
  return charge.startYearDays + charge.nextYearDays;
}

export function getDaysInYear(charge: LeaveCharge, year: number): number {
  if (year === getYear(charge.startDate)) return charge.startYearDays;
  return year === getYear(charge.endDate) ? charge.nextYearDays : 0;
}

/** `remainingDays` is negative after an entitlement is reduced; a charge of 0 still fits. */
export function findExceededBalance(
  charge: LeaveCharge,
  balances: readonly LeaveBalance[],
): LeaveBalance | undefined {
  return balances.find(
    ({ year, remainingDays }) => getDaysInYear(charge, year) > Math.max(remainingDays, 0),
  );
}
