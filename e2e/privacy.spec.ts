import { completeFirstSignIn, signInWithCode } from "./support/auth";
import { readSharedFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { completePrivacyRequest, createPrivacyRequest } from "./support/privacy";
import { DUE_IN_MARCH, getBar, MARCH_REPORT_PATH } from "./support/reports";
import { createDoneTask, createTask } from "./support/tasks";

test("a second person's first sign-in shows the notice with its controller", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/settings", { deviceType: "shared" });
  await phone.pressButton("Sign out");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await signInWithCode(phone, hospital.colleague.email);

  await expect(phone.getText(/^Liman Hospital is the controller/)).toBeVisible();
});

test("the notice is not shown again after a restart", async ({ hospital, openPhone }) => {
  const phone = await openPhone(null);
  await signInWithCode(phone, hospital.nurse.email);
  await completeFirstSignIn(phone);

  await phone.restartApp();

  await expect(phone.getButton("My profile")).toBeVisible();
});

test("a nurse requests her data, the admin releases it and she downloads it", async ({
  hospital,
  openPhone,
}) => {
  const adminPhone = await openPhone(hospital.admin, "/settings");
  await adminPhone.pressRow("Privacy requests");
  const phone = await openPhone(hospital.nurse, "/settings");

  await phone.pressRow("Privacy");
  await phone.pressRow("Request my data");
  await phone.pressButton("Send request");
  await expect(adminPhone.getText("30 days left")).toBeVisible();
  await adminPhone.pressButton("Release the file");
  await adminPhone.pressButton("Release");
  const file = await readSharedFile(phone.getButton("Download the file"));

  expect(JSON.parse(file.buffer.toString())).toMatchObject({
    controller: "Liman Hospital",
    staffId: hospital.nurse.id,
  });
});

test("a nurse withdraws her deletion request", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/privacy");
  await phone.pressRow("Delete my account");
  await phone.pressButton("Send request");

  await phone.pressButton("Withdraw");
  await phone.pressButton("Withdraw request");

  await expect(phone.getText("Withdrawn")).toBeVisible();
});

test("the admin is warned about open work before a deletion", async ({ hospital, openPhone }) => {
  await createTask(hospital);
  await createPrivacyRequest(hospital.nurse, "deletion");
  const phone = await openPhone(hospital.admin, "/privacy-requests");

  await phone.pressButton("Delete the account");

  await expect(phone.getText(/Still assigned to them: 1 task\./)).toBeVisible();
});

test("a deletion leads to the work that is left to reassign", async ({ hospital, openPhone }) => {
  await createTask(hospital);
  await createPrivacyRequest(hospital.nurse, "deletion");
  const phone = await openPhone(hospital.admin, "/privacy-requests");

  await phone.pressButton("Delete the account");
  await phone.pressButton("Delete for good");

  await expect(phone.getButton("Reassign all tasks")).toBeVisible();
});

test("a deleted person's work stays in the report without her name", async ({
  hospital,
  openPhone,
}) => {
  await createDoneTask(hospital, { dueAt: DUE_IN_MARCH });
  await createPrivacyRequest(hospital.nurse, "deletion");
  const phone = await openPhone(hospital.admin, "/privacy-requests");

  await phone.pressButton("Delete the account");
  await phone.pressButton("Delete for good");
  await phone.getText("No requests waiting").waitFor();
  await phone.openLink(MARCH_REPORT_PATH);
  await phone.pressTab("Person");
  const file = await readSharedFile(phone.getButton("Export as CSV"));

  await expect(getBar(phone, /^Former staff member: 100%, 1 of 1 done/)).toBeVisible();
  expect(file.buffer.toString()).toContain('"Former staff member","1","1","100.0"');
});

test("the audit log narrows to one type of event", async ({ hospital, openPhone }) => {
  await createPrivacyRequest(hospital.nurse, "data");
  const phone = await openPhone(hospital.admin, "/settings");
  await phone.pressRow("Audit log");
  await phone.getText("Role given: Technician").waitFor();

  await phone.pressButton("Type");
  await phone.chooseOption("Privacy requests");

  await expect(phone.page.getByTestId("audit-event")).toHaveText([
    /Privacy request made.*Data copy.*By Zeynep Aydın/,
  ]);
});

for (const path of ["/audit-log", "/privacy-requests"]) {
  test(`a manager's link to ${path} shows no access`, async ({ hospital, openPhone }) => {
    const phone = await openPhone(hospital.manager, path);

    await expect(phone.getText("No access")).toBeVisible();
  });
}

test("a deleted person's details leave a phone that was offline", async ({
  hospital,
  openPhone,
}) => {
  const taskId = await createTask(hospital);
  const payload = { text: "Ask Zeynep Aydın" };
  await hospital.manager.sendItem({ kind: "task.comment", recordId: taskId, payload });
  const phone = await openPhone(hospital.colleague, `/tasks/${taskId}`);
  await expect(phone.getText("Ask Zeynep Aydın")).toBeVisible();
  await phone.goOffline();

  await completePrivacyRequest(
    hospital.admin,
    await createPrivacyRequest(hospital.nurse, "deletion"),
  );
  await phone.goOnline();
  await phone.restartApp();

  await expect(phone.getText("Ask …")).toBeVisible();
});
