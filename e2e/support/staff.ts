import { randomUUID } from "node:crypto";

import type { PageStaffListEntry, StaffRead } from "@/api/generated/api.schemas";

import { createUniqueEmail } from "./api";
import { API_URL } from "./environment";
import type { TestFile } from "./files";
import type { Hospital } from "./hospital";
import type { Phone } from "./phone";
import { createTask } from "./tasks";

/** Invites a nurse who does not sign in. */
export async function createInvite({ admin, departmentId }: Hospital, fullName: string) {
  const email = createUniqueEmail();
  const invite = { email, fullName, departmentId, roles: ["staff"], language: "en" };
  return { email, id: (await admin.callApi<StaffRead>("POST", "/staff", invite)).id };
}

export function createCsvFile(...lines: string[]): TestFile {
  return { name: "personel.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) };
}

/** Restarts the app with "Nurse 1" to "Nurse `staffCount`" added to the directory response. */
export async function extendDirectory(phone: Phone, staffCount: number) {
  await phone.page.route(`${API_URL}/staff?*`, async (route) => {
    const response = await route.fetch();
    const { items }: PageStaffListEntry = await response.json();
    const addedStaff = Array.from({ length: staffCount }, (_, index) => ({
      ...items.find(({ roles }) => roles.includes("staff")),
      id: randomUUID(),
      fullName: `Nurse ${index + 1}`,
    }));
    await route.fulfill({ response, json: { items: [...items, ...addedStaff], nextCursor: null } });
  });
  // A null update makes the app download the directory again.
  await phone.page.route(`${API_URL}/organization/changes?*`, async (route) =>
    route.fulfill({ contentType: "application/json", body: "null" }),
  );
  await phone.restartApp();
}

export async function chooseProfileAction(phone: Phone, action: string) {
  await phone.pressButton("More actions");
  await phone.pressRow(action);
  await phone.waitForSheetsToClose();
}

export function toggleRole(phone: Phone, role: string) {
  return phone.toggleCheckbox(new RegExp(`^${role}`));
}

/** Makes the nurse the only member of a team that has an open task. */
export async function createSoleTeamTask(hospital: Hospital) {
  const { admin, departmentId, nurse } = hospital;
  const body = { name: "Sterilisation", departmentId, memberIds: [nurse.id] };
  const team = await admin.callApi<{ id: string }>("POST", "/teams", body);
  await createTask(hospital, { teamId: team.id, assigneeId: null });
}
