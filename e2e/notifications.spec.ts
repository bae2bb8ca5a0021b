import { randomUUID } from "node:crypto";

import type {
  NotificationPreferences,
  Push,
  UnreadNotificationCount,
} from "@/api/generated/api.schemas";

import { type ApiUser, callApi } from "./support/api";
import { restartAfterIdleTimeout } from "./support/auth";
import { expect, test } from "./support/fixtures";
import { requestLeave } from "./support/leave";
import {
  listPushes,
  runBackgroundTask,
  storePushTap,
  tapPush,
  waitForPush,
  waitForPushRegistration,
} from "./support/notifications";
import type { Phone } from "./support/phone";
import { createTask } from "./support/tasks";

const TITLE = "Restock the crash cart";

function getPreferences(user: ApiUser) {
  return user.callApi<NotificationPreferences>("GET", "/notifications/preferences");
}

async function getUnreadCount(user: ApiUser) {
  return (await user.callApi<UnreadNotificationCount>("GET", "/notifications/unread-count"))
    .unreadCount;
}

test("tapping a push opens its task and marks the inbox entry read", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse);
  await waitForPushRegistration(phone.page);
  const taskId = await createTask(hospital);

  await tapPush(phone.page, TITLE);

  await expect(phone.page).toHaveURL(`/tasks/${taskId}`);
  await expect.poll(() => getUnreadCount(hospital.nurse)).toBe(0);
});

test("opening a request from Approvals marks its inbox entry read", async ({
  hospital,
  openPhone,
}) => {
  await requestLeave(hospital.nurse);
  const phone = await openPhone(hospital.manager);
  await phone.pressRow("Notifications");
  await phone.getText(/needs your approval/).waitFor();
  await phone.pressButton("Back");

  await phone.pressRow("Waiting for your approval");
  await phone.pressRow("Zeynep Aydın");

  await expect.poll(() => getUnreadCount(hospital.manager)).toBe(0);
});

test("a tap that starts a locked app opens its task after unlocking", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse);
  await waitForPushRegistration(phone.page);
  const taskId = await createTask(hospital);
  await storePushTap(phone.page, TITLE);

  await restartAfterIdleTimeout(phone);
  phone.page.on("dialog", (dialog) => dialog.accept());
  await phone.pressButton("Unlock");

  await expect(phone.page).toHaveURL(`/tasks/${taskId}`);
});

test("a push is not shown while its task is on screen", async ({ hospital, openPhone }) => {
  const recordId = await createTask(hospital);
  const phone = await openPhone(hospital.nurse, `/tasks/${recordId}`);
  await waitForPushRegistration(phone.page);

  await hospital.manager.sendItem({ kind: "task.comment", recordId, payload: { text: "Today" } });
  await createTask(hospital, { title: "Count linen" });

  await waitForPush(phone.page, "Count linen");
  expect(await listPushes(phone.page)).toHaveLength(1);
});

test("a chat push holds no message text and opens its conversation", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/notifications");
  await waitForPushRegistration(phone.page);
  const payload = { messageId: randomUUID(), body: "Pump 12 is out of use" };
  await hospital.colleague.sendItem({
    kind: "message.send",
    recordId: hospital.departmentId,
    payload,
  });

  await tapPush(phone.page, "Intensive Care");

  await expect(phone.getText(payload.body)).toBeVisible();
  expect(JSON.stringify(await listPushes(phone.page))).not.toContain("Pump 12");
});

test("the bell counts a new entry, and reading it clears the count", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse);
  const taskId = await createTask(hospital);

  await phone.pressButton("Notifications, 1 unread");
  await phone.pressRow(TITLE);
  await expect(phone.page).toHaveURL(`/tasks/${taskId}`);
  await phone.pressButton("Back");
  await phone.pressButton("Back");

  await expect(phone.getButton("Notifications")).toBeVisible();
});

test.describe("after two entries are marked read offline", () => {
  const markedTest = test.extend<{ phone: Phone }>({
    phone: async ({ hospital, openPhone }, provide) => {
      await createTask(hospital);
      await createTask(hospital, { title: "Count linen" });
      const phone = await openPhone(hospital.nurse, "/notifications");
      await phone.getText("New").nth(1).waitFor();
      await waitForPushRegistration(phone.page);
      await phone.goOffline();
      await phone.pressButton("Mark all read");
      await phone.getText("New").first().waitFor({ state: "hidden" });
      await provide(phone);
    },
  });

  markedTest("they stay read after a restart", async ({ phone }) => {
    await phone.restartApp();

    await expect(phone.page.getByTestId("notification-card")).toHaveCount(2);
    await expect(phone.getText("New")).toHaveCount(0);
  });

  markedTest("reconnecting marks them read on the server", async ({ hospital, phone }) => {
    await phone.goOnline();

    await expect.poll(() => getUnreadCount(hospital.nurse)).toBe(0);
  });
});

test("a category that is switched off records no send but fills the inbox", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/notifications");
  await phone.pressButton("Notification settings");
  await phone.page.getByRole("switch", { name: /^Tasks/ }).click();
  await expect
    .poll(() => getPreferences(hospital.nurse))
    .toMatchObject({ disabledCategories: ["tasks"] });

  await createTask(hospital);

  await phone.pressButton("Back");
  await expect(phone.getText(TITLE)).toBeVisible();
  expect(await callApi<Push[]>("GET", `/dev/pushes/${hospital.nurse.id}`)).toEqual([]);
});

test("a toggle that is switched offline reaches the server later", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/settings/notifications");
  const chatSwitch = phone.page.getByRole("switch", { name: /^Chat/ });
  await phone.goOffline();

  await chatSwitch.click();
  await expect(chatSwitch).not.toBeChecked();
  await phone.goOnline();

  await expect
    .poll(() => getPreferences(hospital.nurse))
    .toEqual({ language: "en", disabledCategories: ["chat"], isMailEnabled: true });
});

test("a change of language is copied to the server", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/settings");

  await phone.pressRow("English");
  await phone.chooseOption("Türkçe");

  await expect.poll(() => getPreferences(hospital.nurse)).toMatchObject({ language: "tr" });
});

test("after sign-out the phone holds and receives no push for that user", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/settings");
  const otherPhone = await openPhone(hospital.nurse, "/settings");
  await waitForPushRegistration(phone.page);
  await waitForPushRegistration(otherPhone.page);
  await createTask(hospital);
  await waitForPush(phone.page, TITLE);

  await phone.pressButton("Sign out");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await phone.getField("E-mail").waitFor();
  await createTask(hospital, { title: "Count linen" });

  await waitForPush(otherPhone.page, "Count linen");
  await expect
    .poll(() => listPushes(phone.page))
    .toMatchObject([{ title: TITLE, isDismissed: true }]);
});

test("a background run alerts of a task that the socket missed", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse);
  await waitForPushRegistration(phone.page);
  await phone.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await phone.restartApp();
  await phone.getButton("Notifications").waitFor();
  await phone.page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await createTask(hospital);

  await runBackgroundTask(phone.page);

  expect(await listPushes(phone.page)).toMatchObject([{ title: TITLE }]);
  expect(await getUnreadCount(hospital.nurse)).toBe(1);
});

test("the entry of a record that is no longer accessible says so and is marked read", async ({
  hospital,
  openPhone,
}) => {
  const taskId = await createTask(hospital);
  await hospital.manager.sendItem({
    kind: "task.update",
    recordId: taskId,
    payload: { assigneeId: hospital.colleague.id },
  });
  await hospital.admin.callApi("PATCH", `/staff/${hospital.nurse.id}`, { departmentId: null });
  const phone = await openPhone(hospital.nurse, "/notifications");

  await phone
    .getText(/This record was deleted, or you no longer have access/)
    .first()
    .click();

  await expect.poll(() => getUnreadCount(hospital.nurse)).toBe(2);
  await expect(phone.page).toHaveURL("/notifications");
});
