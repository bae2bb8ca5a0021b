import { z } from "zod";

import { type TaskCreate, TaskPriority } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { convertToInstant, getLocalDate, getLocalTime } from "@/lib/dates/time-zone";
import { checklistSchema } from "@/lib/tasks/checklist-form";
import { createTextSchema, selectionSchema } from "@/lib/validation";

export const DEFAULT_DUE_TIME = "23:59";

export const taskFormSchema = z.object({
  title: createTextSchema(API_LIMITS.TaskCreate.title),
  description: createTextSchema(API_LIMITS.TaskCreate.description),
  priority: z.enum(TaskPriority),
  dueDate: z.string(),
  dueTime: z.string(),
  departmentId: selectionSchema,
  teamId: z.string().nullable(),
  assigneeId: z.string().nullable(),
  checklist: checklistSchema,
});

type TaskFormValues = z.infer<typeof taskFormSchema>;

export function buildTaskFormValues(task: Partial<TaskCreate>, timeZone: string): TaskFormValues {
  return {
    title: task.title ?? "",
    description: task.description ?? "",
    priority: task.priority ?? "normal",
    dueDate: task.dueAt ? getLocalDate(task.dueAt, timeZone) : "",
    dueTime: task.dueAt ? getLocalTime(task.dueAt, timeZone) : "",
    departmentId: task.departmentId ?? "",
    teamId: task.teamId ?? null,
    assigneeId: task.assigneeId ?? null,
    checklist: task.checklist ?? [],
  };
}

export function buildTaskPayload(
  { dueDate, dueTime, ...values }: TaskFormValues,
  timeZone: string,
): TaskCreate {
  return {
    ...values,
    dueAt: dueDate ? convertToInstant(dueDate, dueTime || DEFAULT_DUE_TIME, timeZone) : null,
  };
}
