import { randomUUID } from "node:crypto";

import { ApiServer } from "./support/api-server";
import { DEV_SERVER_ARGUMENTS } from "./support/environment";
import { expect, test as baseTest } from "./support/fixtures";
import { restartWithUnreadableEntry } from "./support/outbox";
import type { Phone } from "./support/phone";
import { addComment, createTask, listEventKinds } from "./support/tasks";

const test = baseTest.extend<{ taskId: string; offlinePhone: Phone; apiServer: ApiServer }>({
  taskId: async ({ hospital }, provide) => provide(await createTask(hospital)),

  /** The nurse's phone in airplane mode, showing her task. */
  offlinePhone: async ({ hospital, openPhone, taskId }, provide) => {
    const phone = await openPhone(hospital.nurse, `/tasks/${taskId}`);
    await phone.getText(/created the task/).waitFor();
    await phone.goOffline();
    await provide(phone);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  apiServer: async ({}, provide) => {
    const server = await ApiServer.create(DEV_SERVER_ARGUMENTS);
    await server.start();
    await provide(server);
    await server.kill();
  },
});

test("a task finished offline is pending, then reaches the manager", async ({
  hospital,
  openPhone,
  offlinePhone,
  taskId,
}) => {
  const managerPhone = await openPhone(hospital.manager, `/tasks/${taskId}`);
  await offlinePhone.pressButton("Start");
  await offlinePhone.pressButton("Mark done");
  await expect(offlinePhone.getText("Waiting to send")).toBeVisible();

  await offlinePhone.goOnline();

  await expect(managerPhone.getText("Zeynep Aydın finished the task")).toBeVisible();
  await expect(offlinePhone.getText("Waiting to send")).toBeHidden();
});

test("two edits survive an offline restart and arrive once, in order", async ({
  hospital,
  offlinePhone,
  taskId,
}) => {
  await offlinePhone.pressButton("Start");
  await addComment(offlinePhone, "Drawer 2 is done");
  await offlinePhone.restartApp();
  await expect(offlinePhone.getText("You're offline · 2 changes waiting")).toBeVisible();

  await offlinePhone.goOnline();

  await expect
    .poll(() => listEventKinds(hospital, taskId))
    .toEqual(["create", "status", "comment"]);
});

test("a status change to a task closed meanwhile gives a notice and blocks nothing", async ({
  hospital,
  offlinePhone,
  taskId,
}) => {
  await offlinePhone.pressButton("Start");
  await addComment(offlinePhone, "I had started");
  await hospital.manager.sendItem({
    kind: "task.set_status",
    recordId: taskId,
    payload: { status: "cancelled" },
  });

  await offlinePhone.goOnline();

  await expect(offlinePhone.getText(/This task was closed in the meantime/)).toBeVisible();
  expect(await listEventKinds(hospital, taskId)).toEqual(["create", "comment", "status"]);
});

test("a rejected comment keeps its text and can be retried", async ({
  hospital,
  offlinePhone,
  taskId,
}) => {
  const { admin, nurse, otherDepartmentId } = hospital;
  await addComment(offlinePhone, "Worth keeping");
  await admin.sendItem({
    kind: "task.update",
    recordId: taskId,
    payload: { departmentId: otherDepartmentId, assigneeId: null },
  });
  await offlinePhone.goOnline();
  await offlinePhone.pressRow("1 change was not saved");
  await expect(offlinePhone.getText("Worth keeping")).toBeVisible();
  await admin.sendItem({
    kind: "task.update",
    recordId: taskId,
    payload: { assigneeId: nurse.id },
  });

  await offlinePhone.pressButton("Try again");

  await expect.poll(() => listEventKinds(hospital, taskId)).toContain("comment");
});

test("an edit from a phone whose clock is slow has the server's time", async ({
  hospital,
  openPhone,
  taskId,
}) => {
  const phone = await openPhone(hospital.nurse, `/tasks/${taskId}`);
  await phone.page.clock.setSystemTime(Date.now() - 20 * 60_000);
  await Promise.all([phone.page.waitForResponse("**/home"), phone.restartApp()]);
  // A clock that moves back locks the app.
  phone.page.once("dialog", (dialog) => dialog.accept());
  await phone.pressButton("Unlock");
  const request = phone.page.waitForRequest("**/sync/outbox");

  await phone.pressButton("Start");

  const [item] = (await request).postDataJSON().items;
  expect(Math.abs(Date.parse(item.updatedAt) - Date.now())).toBeLessThan(5 * 60_000);
});

test("a leave request that was rejected is corrected and sent again", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/leave/new");
  const year = new Date().getFullYear() + 1;
  await phone.pickDateTime("First day", `${year}-06-01`);
  await phone.pickDateTime("Last day", `${year}-06-03`);
  await phone.goOffline();
  await phone.pressButton("Send request");
  await phone.getText("You're offline · 1 change waiting").waitFor();
  await hospital.nurse.sendItem({
    kind: "leave.request",
    recordId: randomUUID(),
    payload: { type: "unpaid", startDate: `${year}-06-03`, endDate: `${year}-06-04` },
  });
  await phone.goOnline();
  await phone.pressButton("Review");

  await phone.pressButton("Edit");
  await phone.pickDateTime("Last day", `${year}-06-02`);
  await phone.pressButton("Send request");

  await phone.getButton("Withdraw").waitFor();
  await phone.openLink("/outbox");
  await expect(phone.getText("Everything is sent")).toBeVisible();
});

test("a discarded edit is undone on screen", async ({ offlinePhone }) => {
  await offlinePhone.pressButton("Start");
  await offlinePhone.pressRow("1 change waiting");

  await offlinePhone.pressButton("Discard");
  await offlinePhone.pressButton("Discard change");
  await offlinePhone.pressButton("Back");

  await expect(offlinePhone.getButton("Start")).toBeVisible();
});

test("discarding a start also discards the completion after it", async ({ offlinePhone }) => {
  await offlinePhone.pressButton("Start");
  await offlinePhone.pressButton("Mark done");
  await offlinePhone.pressRow("2 changes waiting");

  await offlinePhone.getButton("Discard").first().click();
  await offlinePhone.pressButton("Discard 2 changes");

  await expect(offlinePhone.getText("Everything is sent")).toBeVisible();
});

test("device storage holds no readable title, comment or token", async ({ offlinePhone }) => {
  await addComment(offlinePhone, "Confidential comment");
  await offlinePhone.restartApp();
  await expect(offlinePhone.getText("Restock the crash cart")).toBeVisible();

  const contents = Object.values(await offlinePhone.readDeviceStorage());

  const decodedContents = contents.map((text) => Buffer.from(text, "base64").toString());
  expect([...contents, ...decodedContents].join()).not.toMatch(/crash cart|Confidential|eyJhbGci/);
});

test("live updates resume after a server restart", async ({
  hospital,
  openPhone,
  taskId,
  apiServer,
}) => {
  const options = { apiUrl: apiServer.url };
  const managerPhone = await openPhone(hospital.manager, `/tasks/${taskId}`, options);
  await managerPhone.getText(/created the task/).waitFor();
  await apiServer.kill();
  await expect(managerPhone.getText("You're offline")).toBeVisible();
  await apiServer.start();
  await expect(managerPhone.getText("You're offline")).toBeHidden();

  await (await openPhone(hospital.nurse, `/tasks/${taskId}`, options)).pressButton("Start");

  await expect(managerPhone.getText("Zeynep Aydın started work")).toBeVisible();
});

test("an unreadable queued edit is reported until it is acknowledged", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/tasks");
  await restartWithUnreadableEntry(phone, hospital.nurse.id);

  await phone.pressRow("1 unsent change was lost");
  await phone.pressButton("Got it");

  await expect(phone.getText("Everything is sent")).toBeVisible();
});

test("a task that was rejected can be edited and sent again", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, "/tasks/new");
  await phone.fillField("Title", "Count linen");
  await phone.selectOption("Assignee", "Mert Demir");
  await phone.goOffline();
  await phone.pressButton("Save");
  await hospital.admin.callApi("POST", `/staff/${hospital.colleague.id}/deactivate`);
  await phone.goOnline();
  await phone.pressButton("Review");

  await phone.pressButton("Edit");
  await phone.selectOption("Assignee", "Zeynep Aydın");
  await phone.pressButton("Save");

  await expect
    .poll(() => hospital.nurse.callApi("GET", "/tasks"))
    .toMatchObject({ items: [{ title: "Count linen", assigneeId: hospital.nurse.id }] });
});
