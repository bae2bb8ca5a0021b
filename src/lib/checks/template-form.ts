import { z } from "zod";

import {
  type ShiftTypeRead,
  TaskPriority,
  type TaskTemplateCreate,
} from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { checklistSchema } from "@/lib/tasks/checklist-form";
import { createTextSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

export type TemplateValues = Omit<TaskTemplateCreate, "id" | "departmentId">;
export type Schedule = TemplateValues["schedule"];

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const SCHEDULE_KINDS = ["shifts", "weekly", "monthly"] as const;
export const AUDIENCES = ["shift", "team", "person"] as const;
const DEFAULT_START_TIME = "08:00";
const MINUTES_PER_DAY = 24 * 60;

export const templateFormSchema = z
  .object({
    title: createTextSchema(API_LIMITS.TaskTemplateCreate.title),
    description: createTextSchema(API_LIMITS.TaskTemplateCreate.description),
    priority: z.enum(TaskPriority),
    checklist: checklistSchema,
    scheduleKind: z.enum(SCHEDULE_KINDS),
    shiftTypeIds: z.array(z.string()),
    weekdays: z.array(z.number()),
    day: z.number(),
    startTime: z.string(),
    audience: z.enum(AUDIENCES),
    teamId: z.string().nullable(),
    assigneeId: z.string().nullable(),
  })
  .superRefine((values, context) => {
    const isMissing = {
      shiftTypeIds: values.scheduleKind === "shifts" && values.shiftTypeIds.length === 0,
      weekdays: values.scheduleKind === "weekly" && values.weekdays.length === 0,
      teamId: values.audience === "team" && values.teamId === null,
      assigneeId: values.audience === "person" && values.assigneeId === null,
    };
    for (const [field] of Object.entries(isMissing).filter(([, value]) => value))
      context.addIssue({
        code: "custom",
        path: [field],
        message: i18n.t("common.validation.choose"),
      });
  });

export type TemplateFormValues = z.infer<typeof templateFormSchema>;

function getMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function getDuration({ startTime, endTime }: ShiftTypeRead): number {
  return (
    (getMinutes(endTime) - getMinutes(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY ||
    MINUTES_PER_DAY
  );
}

function startsDuring(first: ShiftTypeRead, second: ShiftTypeRead): boolean {
  const offset = getMinutes(first.startTime) - getMinutes(second.startTime);
  return (offset + MINUTES_PER_DAY) % MINUTES_PER_DAY < getDuration(second);
}

/** Chooses shift types that do not overlap, preferring those that run on more days, then short ones. */
export function selectDefaultShiftTypeIds(shiftTypes: readonly ShiftTypeRead[]): string[] {
  const countDays = (type: ShiftTypeRead): number => type.weekdayHeadcounts.filter(Boolean).length;
  const sharesDay = (first: ShiftTypeRead, second: ShiftTypeRead): boolean =>
    WEEKDAYS.some((day) => first.weekdayHeadcounts[day] && second.weekdayHeadcounts[day]);
  const candidates = [...shiftTypes].sort(
    (first, second) =>
      countDays(second) - countDays(first) || getDuration(first) - getDuration(second),
  );
  const selected: ShiftTypeRead[] = [];
  for (const type of candidates) {
    const overlaps = (other: ShiftTypeRead): boolean =>
      sharesDay(type, other) && (startsDuring(type, other) || startsDuring(other, type));
    if (!selected.some(overlaps)) selected.push(type);
  }
  return selected.map(({ id }) => id);
}

function getAudience({
  assigneeId,
  teamId,
}: Partial<TemplateValues>): TemplateFormValues["audience"] {
  if (assigneeId) return "person";
  return teamId ? "team" : "shift";
}

/** A new template repeats on every shift, or daily in a department without shift types. */
export function buildTemplateFormValues(
  template: Partial<TemplateValues>,
  shiftTypes: readonly ShiftTypeRead[],
): TemplateFormValues {
  const { schedule } = template;
  return {
    title: template.title ?? "",
    description: template.description ?? "",
    priority: template.priority ?? "normal",
    checklist: template.checklist ?? [],
    scheduleKind: schedule?.kind ?? (shiftTypes.length > 0 ? "shifts" : "weekly"),
    shiftTypeIds:
      schedule?.kind === "shifts"
        ? schedule.shiftTypeIds.filter((typeId) => shiftTypes.some(({ id }) => id === typeId))
        : selectDefaultShiftTypeIds(shiftTypes),
    weekdays: schedule?.kind === "weekly" ? schedule.weekdays : WEEKDAYS,
    day: schedule?.kind === "monthly" ? schedule.day : 1,
    startTime: schedule && schedule.kind !== "shifts" ? schedule.startTime : DEFAULT_START_TIME,
    audience: getAudience(template),
    teamId: template.teamId ?? null,
    assigneeId: template.assigneeId ?? null,
  };
}

function buildSchedule({
  scheduleKind: kind,
  shiftTypeIds,
  weekdays,
  day,
  startTime,
}: TemplateFormValues): Schedule {
  if (kind === "shifts") return { kind, shiftTypeIds };
  if (kind === "monthly") return { kind, day, startTime };
  return { kind, weekdays: WEEKDAYS.filter((weekday) => weekdays.includes(weekday)), startTime };
}

export function buildTemplatePayload(values: TemplateFormValues): TemplateValues {
  const { title, description, priority, checklist, audience } = values;
  return {
    title,
    description,
    priority,
    checklist,
    schedule: buildSchedule(values),
    teamId: audience === "team" ? values.teamId : null,
    assigneeId: audience === "person" ? values.assigneeId : null,
  };
}
