import { randomUUID } from "node:crypto";

import type { ChecklistItem, TaskTemplateCreate } from "@/api/generated/api.schemas";
import { getLocalTime } from "@/lib/dates/time-zone";

import { TIME_ZONE } from "./dates";
import type { Hospital } from "./hospital";
import type { Phone } from "./phone";

function buildItem(overrides: Pick<ChecklistItem, "kind" | "label"> & Partial<ChecklistItem>) {
  return { id: randomUUID(), unit: "", minimum: null, maximum: null, assetId: null, ...overrides };
}

/** Creates a daily fridge check that has just opened, and returns the template's id. */
export async function createFridgeCheck(hospital: Hospital) {
  const startTime = getLocalTime(Date.now(), TIME_ZONE);
  const template: TaskTemplateCreate = {
    id: randomUUID(),
    departmentId: hospital.departmentId,
    teamId: null,
    assigneeId: null,
    title: "Medicine fridge",
    description: "",
    priority: "normal",
    checklist: [
      buildItem({ kind: "number", label: "Temperature", unit: "°C", minimum: 2, maximum: 8 }),
      buildItem({ kind: "pass_fail", label: "Door closes fully" }),
    ],
    schedule: { kind: "weekly", weekdays: [0, 1, 2, 3, 4, 5, 6], startTime },
  };
  await hospital.manager.callApi("POST", "/task-templates", template);
  return template.id;
}

export async function enterTemperature(phone: Phone, text: string) {
  await phone.pressRow("Temperature");
  await phone.fillField("Value (°C)", text);
  await phone.page.keyboard.press("Enter");
  await phone.waitForSheetsToClose();
}
