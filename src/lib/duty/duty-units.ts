import type { DutyShift } from "@/api/generated/api.schemas";
import { groupBy } from "@/lib/collections";
import { getLocalDate } from "@/lib/dates/time-zone";

/** One department from now to the end of today. */
export interface DutyUnit {
  /** The department's id. */
  id: string;
  currentShifts: DutyShift[];
  presentCount: number;
  headcount: number;
  openSlotCount: number;
  leaderIds: string[];
  /** Those in progress or still to start today, earliest first. */
  shortShifts: DutyShift[];
}

function countOpenSlots({ headcount, presentCount }: DutyShift): number {
  return Math.max(headcount - presentCount, 0);
}

export function sumValues<T>(records: readonly T[], getValue: (record: T) => number): number {
  return records.reduce((total, record) => total + getValue(record), 0);
}

/** `shifts` reach to the end of tomorrow, so the result stays current on a phone that is offline. */
export function listDutyUnits(shifts: DutyShift[], now: number, timeZone: string): DutyUnit[] {
  const today = getLocalDate(now, timeZone);
  const remainingShifts = shifts.filter(
    ({ startAt, endAt }) => Date.parse(endAt) > now && getLocalDate(startAt, timeZone) <= today,
  );
  return Array.from(
    groupBy(remainingShifts, ({ departmentId }) => departmentId),
    ([id, unitShifts]) => {
      const currentShifts = unitShifts.filter(({ startAt }) => Date.parse(startAt) <= now);
      return {
        id,
        currentShifts,
        presentCount: sumValues(currentShifts, ({ presentCount }) => presentCount),
        headcount: sumValues(currentShifts, ({ headcount }) => headcount),
        openSlotCount: sumValues(currentShifts, countOpenSlots),
        leaderIds: currentShifts.flatMap(({ leaderId }) => leaderId ?? []),
        shortShifts: unitShifts.filter((shift) => countOpenSlots(shift) > 0),
      };
    },
  );
}
