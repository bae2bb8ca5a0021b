import { randomUUID } from "node:crypto";

import { createUniqueEmail } from "./support/api";
import { expect, test } from "./support/fixtures";
import { DUE_IN_MARCH, getRateTab, MARCH_REPORT_PATH } from "./support/reports";
import { createDoneTask, createTask } from "./support/tasks";

test("an admin creates a department with a manager", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, "/departments");

  await phone.pressButton("New department");
  await phone.fillField("Department name", "Emergency");
  await phone.toggleOptions("Managers", "Mert Demir");
  await phone.pressButton("Save");
  await phone.getButton("Edit department").waitFor();
  await phone.pressButton("Back");

  await expect(phone.getButton(/Emergency.*Mert Demir/)).toBeVisible();
});

test("the form of an unknown department shows not found", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/departments/form?departmentId=${randomUUID()}`);

  await expect(phone.getText("Not found")).toBeVisible();
});

test("the form of an unknown team shows not found", async ({ hospital, openPhone }) => {
  const path = `/departments/${hospital.departmentId}/team?teamId=${randomUUID()}`;

  const phone = await openPhone(hospital.admin, path);

  await expect(phone.getText("Not found")).toBeVisible();
});

test("a duplicate department name is rejected at the field", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/departments/${hospital.departmentId}`);

  await phone.pressButton("Edit department");
  await phone.fillField("Department name", "radiology");
  await phone.pressButton("Save");

  await expect(phone.getText("This name is already in use.")).toBeVisible();
});

test("an admin creates a team", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/departments/${hospital.departmentId}`);

  await phone.pressButton("New team");
  await phone.fillField("Team name", "Night team");
  await phone.toggleOptions("Members", "Mert Demir", "Zeynep Aydın");
  await phone.pressButton("Save");

  await expect(phone.getButton(/Night team.*2 people/)).toBeVisible();
});

test("an admin deletes an unused department", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, "/departments");

  await phone.pressRow("Radiology");
  await phone.pressButton("More actions");
  await phone.pressRow("Delete department");
  await phone.pressButton("Yes, delete it");

  await expect(phone.getButton(/Intensive Care|Radiology/)).toHaveText([/Intensive Care/]);
});

test("an admin deletes a team whose form has unsaved edits", async ({ hospital, openPhone }) => {
  const { admin, departmentId } = hospital;
  await admin.callApi("POST", "/teams", { departmentId, name: "Night team", memberIds: [] });
  const phone = await openPhone(admin, `/departments/${departmentId}`);
  await phone.pressRow("Night team");
  await phone.fillField("Team name", "Night");

  await phone.pressButton("More actions");
  await phone.pressRow("Delete team");
  await phone.pressButton("Yes, delete it");

  await phone.getButton("New team").waitFor();
  await expect(phone.getButton(/Night/)).toBeHidden();
});

test("an admin archives a department and restores it", async ({ hospital, openPhone }) => {
  await createDoneTask(hospital, { departmentId: hospital.otherDepartmentId });
  const phone = await openPhone(hospital.admin, "/departments");

  await phone.pressRow("Radiology");
  await phone.pressButton("More actions");
  await phone.pressRow("Archive department");
  await phone.pressButton("Yes, archive it");
  await phone.pressButton("Restore");

  await expect(phone.getButton(/^Radiology/)).toBeVisible();
});

test("a rejected archiving names what depends on the department", async ({
  hospital,
  openPhone,
}) => {
  await createTask(hospital);
  const phone = await openPhone(hospital.admin, `/departments/${hospital.departmentId}`);

  await phone.pressButton("More actions");
  await phone.pressRow("Archive department");
  await phone.pressButton("Yes, archive it");

  await expect(phone.getText(/^\d+ (active|open) /)).toHaveText([
    "3 active staff members",
    "1 open task",
  ]);
});

test("a fault report does not offer an archived department", async ({ hospital, openPhone }) => {
  await hospital.admin.callApi("POST", `/departments/${hospital.otherDepartmentId}/archive`);
  const phone = await openPhone(hospital.nurse);

  await phone.pressButton("Report fault");
  await phone.pressRow("Department:");

  await expect(phone.page.getByRole("dialog").getByRole("radio")).toHaveText(["Intensive Care"]);
});

test("a task of an archived department still names it", async ({ hospital, openPhone }) => {
  const taskId = await createDoneTask(hospital, { departmentId: hospital.otherDepartmentId });
  await hospital.admin.callApi("POST", `/departments/${hospital.otherDepartmentId}/archive`);

  const phone = await openPhone(hospital.admin, `/tasks/${taskId}`);

  await expect(phone.getText("Radiology")).toBeVisible();
});

test("an admin reports on an archived department", async ({ hospital, openPhone }) => {
  await createTask(hospital, { dueAt: DUE_IN_MARCH });
  await createDoneTask(hospital, { departmentId: hospital.otherDepartmentId, dueAt: DUE_IN_MARCH });
  await hospital.admin.callApi("POST", `/departments/${hospital.otherDepartmentId}/archive`);
  const phone = await openPhone(hospital.admin, MARCH_REPORT_PATH);

  await phone.pressButton("All departments");
  await phone.chooseOption("Radiology");

  await expect(getRateTab(phone, "Completion")).toContainText("100%");
});

test("an admin archives a team", async ({ hospital, openPhone }) => {
  const { admin, departmentId } = hospital;
  await admin.callApi("POST", "/teams", { departmentId, name: "Night team", memberIds: [] });
  const phone = await openPhone(admin, `/departments/${departmentId}`);

  await phone.pressRow("Night team");
  await phone.getField("Team name").waitFor();
  await phone.pressButton("More actions");
  await phone.pressRow("Archive team");
  await phone.pressButton("Yes, archive it");

  await expect(phone.getText("Archived")).toBeVisible();
});

test("a person invited as a manager manages their department", async ({ hospital, openPhone }) => {
  const email = createUniqueEmail();
  const phone = await openPhone(hospital.admin, `/departments/${hospital.otherDepartmentId}`);

  await phone.pressButton("Invite a person");
  await phone.fillField("Full name", "İsmail Polat");
  await phone.fillField("E-mail", email);
  await phone.toggleOptions("Roles", "Manager");
  await phone.pressButton("Send invite");
  await phone.getText("İsmail Polat is added. The invite was sent.").waitFor();

  const managerPhone = await openPhone({ email }, "/tasks/new");
  await expect(managerPhone.getField("Title")).toBeVisible();
});

test("a department's people open their profiles", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/departments/${hospital.departmentId}`);

  await phone.pressRow("Zeynep Aydın");

  await expect(phone.getText(hospital.nurse.email)).toBeVisible();
});

test("a new facility time zone changes the times on a nurse's phone", async ({
  hospital,
  openPhone,
}) => {
  await createTask(hospital, { dueAt: "2080-01-15T12:00:00Z" });
  const nursePhone = await openPhone(hospital.nurse, "/tasks");
  const phone = await openPhone(hospital.admin, "/settings/facility");

  await phone.pressRow("Time zone:");
  await phone.page.getByRole("searchbox").fill("berlin");
  await phone.chooseOption("Berlin");
  await phone.pressButton("Save");

  await expect(nursePhone.getText("15 Jan 2080 13:00")).toBeVisible();
});

test("a nurse has no access to the organisation", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/departments");

  await expect(phone.getText("No access")).toBeVisible();
});
