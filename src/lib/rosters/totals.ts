import type { RosterPerson, RosterTimeOff, ShiftPeriod } from "@/api/generated/api.schemas";
import { getLocalDate } from "@/lib/dates/time-zone";
import { isInMonth } from "@/lib/rosters/month";
import { getDurationHours } from "@/lib/shifts/periods";
import { countDuties } from "@/lib/shifts/schedule";

export interface MonthTotals {
  hours: number;
  /** Both are null for a person of a department that the user does not manage. */
  requiredHours: number | null;
  balance: number | null;
  nightCount: number;
  weekendCount: number;
}

/** Approved leave or an absence prevails over a pending request, and a later entry over another. */
export function findTimeOff({ timeOff }: RosterPerson, date: string): RosterTimeOff | undefined {
  const entries = timeOff.filter(({ startDate, endDate }) => startDate <= date && date <= endDate);
  return entries.filter(({ isPending }) => !isPending).at(-1) ?? entries[0];
}

function getPaidHours({ breaks }: RosterPerson, period: ShiftPeriod): number {
  const hours = getDurationHours(period);
  const breakHours = breaks.find(({ maxShiftHours }) => hours <= maxShiftHours)?.breakHours ?? 0;
  return Math.max(hours - breakHours, 0);
}

/** A shift counts whole in the month in which it starts, unless the person is off that day. */
export function calculateMonthTotals(
  person: RosterPerson,
  periods: ShiftPeriod[],
  monthStart: string,
  timeZone: string,
): MonthTotals {
  const workedPeriods = periods.filter(({ startAt }) => {
    const date = getLocalDate(startAt, timeZone);
    return isInMonth(date, monthStart) && findTimeOff(person, date)?.isPending !== false;
  });
  const hours = workedPeriods.reduce((sum, period) => sum + getPaidHours(person, period), 0);
  const { requiredHours } = person;
  return {
    hours,
    requiredHours,
    balance: requiredHours === null ? null : Math.round((hours - requiredHours) * 10) / 10,
    ...countDuties(workedPeriods, timeZone),
  };
}
