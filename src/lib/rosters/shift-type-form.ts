import { z } from "zod";

import type { ShiftTypeRead, ShiftTypeWrite } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { createIntegerSchema, createTextSchema } from "@/lib/validation";

const LIMITS = API_LIMITS.ShiftTypeWrite;
const headcountSchema = createIntegerSchema(LIMITS.holidayHeadcount);

export const shiftTypeFormSchema = z.object({
  name: createTextSchema(LIMITS.name),
  startTime: z.string(),
  endTime: z.string(),
  location: createTextSchema(LIMITS.location),
  weekdayHeadcounts: z.array(headcountSchema),
  holidayHeadcount: headcountSchema,
  requiredQualifications: z.array(
    z.object({
      name: createTextSchema(API_LIMITS.QualificationRequirement.name),
      count: createIntegerSchema(API_LIMITS.QualificationRequirement.count),
    }),
  ),
});

export type ShiftTypeFormValues = z.input<typeof shiftTypeFormSchema>;
export type ShiftTypeFormOutput = z.output<typeof shiftTypeFormSchema>;

const DEFAULT_TYPE: Required<Omit<ShiftTypeWrite, "departmentId" | "isArchived">> = {
  name: "",
  startTime: "08:00",
  endTime: "16:00",
  location: "",
  weekdayHeadcounts: [1, 1, 1, 1, 1, 1, 1],
  holidayHeadcount: 1,
  requiredQualifications: [],
};

type ShiftTimes = Pick<ShiftTypeRead, "startTime" | "endTime">;

/** From an end time at which no active type starts to the next start: 16:00 to 08:00 after an 08–16 type. */
export function suggestShiftTimes(
  shiftTypes: (ShiftTimes & Pick<ShiftTypeRead, "isArchived">)[],
): ShiftTimes | undefined {
  const activeTypes = shiftTypes.filter(({ isArchived }) => !isArchived);
  const startTimes = activeTypes.map(({ startTime }) => startTime).sort();
  const startTime = activeTypes.find(({ endTime }) => !startTimes.includes(endTime))?.endTime;
  const endTime = startTimes.find((time) => startTime && time > startTime) ?? startTimes[0];
  return startTime && endTime ? { startTime, endTime } : undefined;
}

export function buildShiftTypeFormValues(
  existing: ShiftTypeRead | undefined,
  otherTypes: ShiftTypeRead[] = [],
): ShiftTypeFormValues {
  const shiftType = existing ?? { ...DEFAULT_TYPE, ...suggestShiftTimes(otherTypes) };
  return {
    name: shiftType.name,
    // The API writes a time with seconds.
    startTime: shiftType.startTime.slice(0, 5),
    endTime: shiftType.endTime.slice(0, 5),
    location: shiftType.location,
    weekdayHeadcounts: shiftType.weekdayHeadcounts.map(String),
    holidayHeadcount: String(shiftType.holidayHeadcount),
    requiredQualifications: shiftType.requiredQualifications.map(({ name, count }) => ({
      name,
      count: String(count),
    })),
  };
}
