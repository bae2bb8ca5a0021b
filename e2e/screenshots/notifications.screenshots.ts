import { DEMO_USERS, test } from "./fixtures";
import { API_URL } from "../support/environment";
import { denyPermission } from "../support/files";
import { createTask } from "../support/tasks";

test("inbox", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/notifications");
  await phone.page.getByTestId("notification-card").first().waitFor();
  await captureScreen(phone, "notifications/inbox");
  await phone.goOffline();
  await phone.pressButton(t("notifications.markAllRead"));
  await captureScreen(phone, "notifications/read-offline");
});

test("notification settings", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/settings/notifications");
  await captureScreen(phone, "notifications/settings");
  await phone.goOffline();
  await phone.page.getByRole("switch", { name: t("notifications.categories.chat") }).click();
  await captureScreen(phone, "notifications/settings-offline");
});

test("empty inbox and denied permission", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.nurse, "/notifications");
  await denyPermission(phone.page, "notifications");
  await phone.restartApp();
  await phone.getText(t("notifications.emptyTitle")).waitFor();
  await captureScreen(phone, "notifications/empty-denied");
});

test("unavailable inbox entry", async ({ hospital, openPhone, captureScreen, t }) => {
  const recordId = await createTask(hospital);
  const payload = { assigneeId: hospital.colleague.id };
  await hospital.manager.sendItem({ kind: "task.update", recordId, payload });
  await hospital.admin.callApi("PATCH", `/staff/${hospital.nurse.id}`, { departmentId: null });
  const phone = await openPhone(hospital.nurse, "/notifications");
  await phone.getText(t("notifications.unavailable")).first().waitFor();
  await captureScreen(phone, "notifications/unavailable");
});

test("page of a mailed link", async ({ browser, language }) => {
  const page = await browser.newPage({ locale: language, viewport: { width: 360, height: 640 } });
  await page.goto(`${API_URL}/open/tasks/1`);
  await page.screenshot({ path: `screenshots/notifications/open-link.${language}.png` });
  await page.close();
});
