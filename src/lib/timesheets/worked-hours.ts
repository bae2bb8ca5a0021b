import { z } from "zod";

import type { ShiftPeriod } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { addLocalDays } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import { buildPeriod, getGapHours } from "@/lib/shifts/periods";
import { createTextSchema } from "@/lib/validation";

/** `startAt` and `endAt` are wall-clock times, named as the fields of the server's errors. */
export const correctionSchema = z.object({
  startAt: z.string(),
  endAt: z.string(),
  isUnworked: z.boolean(),
  reason: createTextSchema(API_LIMITS.WorkedHoursCreate.reason),
});

type WorkedTimes = Omit<z.output<typeof correctionSchema>, "reason">;

/** Chooses the day on which the times best cover `shift`, since 00:30 may be after its midnight. */
export function buildWorkedPeriod(
  shift: ShiftPeriod,
  { startAt: startTime, endAt: endTime, isUnworked }: WorkedTimes,
  timeZone: string,
): ShiftPeriod {
  if (isUnworked) return { startAt: shift.startAt, endAt: shift.startAt };
  const startDate = getLocalDate(shift.startAt, timeZone);
  return [0, 1, -1]
    .map((offset) => buildPeriod(addLocalDays(startDate, offset), { startTime, endTime }, timeZone))
    .reduce((best, period) =>
      getGapHours(shift, period) < getGapHours(shift, best) ? period : best,
    );
}
