import type { Control } from "react-hook-form";
import { z } from "zod";

import type {
  RecentShiftTime,
  ShiftRead,
  ShiftUpdate,
  ShiftWeekRead,
  ShiftWrite,
} from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { pickChangedFields } from "@/lib/collections";
import { getLocalDate } from "@/lib/dates/time-zone";
import { buildPeriod, getShiftTimes, isSamePeriod, listWeekDates } from "@/lib/shifts/periods";
import { createIntegerSchema, createTextSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

export const HEADCOUNT_LIMITS = API_LIMITS.ShiftWrite.headcount;

export const shiftFormSchema = z.object({
  dates: z.array(z.string()).min(1, { error: () => i18n.t("shifts.form.daysRequired") }),
  startTime: z.string(),
  endTime: z.string(),
  location: createTextSchema(API_LIMITS.ShiftWrite.location),
  headcount: createIntegerSchema(HEADCOUNT_LIMITS),
});

export type ShiftFormValues = z.input<typeof shiftFormSchema>;
export type ShiftFormOutput = z.output<typeof shiftFormSchema>;
export type ShiftFormControl = Control<ShiftFormValues, unknown, ShiftFormOutput>;
export type ShiftPreset = Omit<ShiftFormValues, "dates">;
export type ShiftDetails = Omit<ShiftWrite, "id">;

const DEFAULT_PRESET: ShiftPreset = {
  startTime: "08:00",
  endTime: "16:00",
  location: "",
  headcount: "1",
};

export function buildShiftFormValues(shift: ShiftDetails, timeZone: string): ShiftFormValues {
  return {
    ...getShiftTimes(shift, timeZone),
    dates: [getLocalDate(shift.startAt, timeZone)],
    location: shift.location,
    headcount: String(shift.headcount),
  };
}

/** The API writes a time with seconds. */
export function convertRecentTime(recentTime: RecentShiftTime): ShiftPreset {
  return {
    startTime: recentTime.startTime.slice(0, 5),
    endTime: recentTime.endTime.slice(0, 5),
    location: recentTime.location,
    headcount: String(recentTime.headcount),
  };
}

/** Starts from the shift `templateId` if the week has it, otherwise from a recent shift. */
export function buildNewShiftValues(
  week: ShiftWeekRead,
  { date, templateId }: { date?: string; templateId?: string },
  timeZone: string,
): ShiftFormValues {
  const template = week.shifts.find(({ id }) => id === templateId);
  const [recentPreset = DEFAULT_PRESET] = week.recentTimes.map(convertRecentTime);
  return {
    ...(template ? buildShiftFormValues(template, timeZone) : recentPreset),
    dates: listWeekDates(week.weekStart).filter((weekDate) => weekDate === date),
  };
}

/** One shift for each chosen day. */
export function buildShiftDetails(values: ShiftFormOutput, timeZone: string): ShiftDetails[] {
  return values.dates.map((date) => ({
    ...buildPeriod(date, values, timeZone),
    location: values.location,
    headcount: values.headcount,
  }));
}

export function findDuplicateShifts(shifts: ShiftDetails[], others: ShiftRead[]): ShiftDetails[] {
  return shifts.filter((shift) =>
    others.some((other) => isSamePeriod(shift, other) && other.location === shift.location),
  );
}

/** Only what differs is sent, so that others' edits to the other fields survive. */
export function buildShiftChanges(
  initial: ShiftDetails,
  { startAt, endAt, ...fields }: ShiftDetails,
): Pick<ShiftUpdate, "period" | "location" | "headcount"> {
  const changes = pickChangedFields<typeof fields>(initial, fields);
  const period = { startAt, endAt };
  return isSamePeriod(initial, period) ? changes : { ...changes, period };
}
