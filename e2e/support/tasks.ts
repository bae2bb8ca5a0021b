import { randomUUID } from "node:crypto";

import type { PageTaskEventRead, TaskCreate, TaskStatus } from "@/api/generated/api.schemas";

import type { Hospital } from "./hospital";
import type { Phone } from "./phone";

/** Creates a task, by default for the nurse, and returns its id. */
export async function createTask(hospital: Hospital, overrides: Partial<TaskCreate> = {}) {
  const recordId = randomUUID();
  const payload: TaskCreate = {
    title: "Restock the crash cart",
    description: "",
    priority: "normal",
    dueAt: null,
    departmentId: hospital.departmentId,
    teamId: null,
    assigneeId: hospital.nurse.id,
    ...overrides,
  };
  await hospital.admin.sendItem({ kind: "task.create", recordId, payload });
  return recordId;
}

export function setTaskStatus({ admin }: Hospital, recordId: string, status: TaskStatus) {
  return admin.sendItem({ kind: "task.set_status", recordId, payload: { status } });
}

export async function createDoneTask(hospital: Hospital, overrides?: Partial<TaskCreate>) {
  const taskId = await createTask(hospital, overrides);
  await setTaskStatus(hospital, taskId, "in_progress");
  await setTaskStatus(hospital, taskId, "done");
  return taskId;
}

export async function listEventKinds(hospital: Hospital, taskId: string) {
  const page = await hospital.admin.callApi<PageTaskEventRead>(
    "GET",
    `/tasks/events?taskIds=${taskId}`,
  );
  return page.items.map((event) => event.kind);
}

export async function addComment(phone: Phone, text: string) {
  await phone.pressButton("Add a comment");
  await phone.fillField("Comment", text);
  await phone.pressButton("Send");
  await phone.waitForSheetsToClose();
}

export async function dragProgressToMiddle({ page }: Phone) {
  const box = (await page.getByRole("slider").boundingBox())!;
  await page.mouse.move(box.x + 10, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 4 });
  await page.mouse.up();
}
