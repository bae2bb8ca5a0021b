import type { TaskCreate, TaskStatus } from "@/api/generated/api.schemas";

import type { Hospital } from "./hospital";
import type { Phone } from "./phone";
import { createTask } from "./tasks";

/** A month that stays in the future, so that a task due in it and done now is on time. */
export const MARCH_REPORT_PATH = "/reports?startDate=2040-03-01&endDate=2040-03-31";
export const DUE_IN_MARCH = "2040-03-06T09:00:00Z";

export function setTaskStatus({ admin }: Hospital, recordId: string, status: TaskStatus) {
  return admin.sendItem({ kind: "task.set_status", recordId, payload: { status } });
}

export async function createDoneTask(hospital: Hospital, overrides?: Partial<TaskCreate>) {
  const taskId = await createTask(hospital, overrides);
  await setTaskStatus(hospital, taskId, "in_progress");
  await setTaskStatus(hospital, taskId, "done");
  return taskId;
}

export function getRateTab({ page }: Phone, name: string) {
  return page.getByRole("tab", { name });
}

/** A row of a breakdown, by what a screen reader says. */
export function getBar({ page }: Phone, name: string | RegExp) {
  return page.getByRole("img", { name, exact: true });
}
