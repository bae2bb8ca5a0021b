import { DEMO_USERS, test } from "./fixtures";
import { denyPermission } from "../support/files";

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
