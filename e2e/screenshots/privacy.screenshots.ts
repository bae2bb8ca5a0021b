import { DEMO_USERS, test } from "./fixtures";
import { completePrivacyRequest, createPrivacyRequest } from "../support/privacy";
import { createTask } from "../support/tasks";

test("privacy notice", async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/privacy/notice");
  await captureScreen(phone, "privacy/notice");
  await phone.page.evaluate(() => localStorage.removeItem("dismissals"));
  await phone.restartApp();
  await captureScreen(phone, "privacy/first-sign-in");
});

test("own privacy requests", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.nurse, "/privacy");
  await phone.getText(t("privacy.noOwnRequests")).waitFor();
  await captureScreen(phone, "privacy/empty");
  await completePrivacyRequest(hospital.admin, await createPrivacyRequest(hospital.nurse, "data"));
  await createPrivacyRequest(hospital.nurse, "deletion");
  await phone.getButton(t("privacy.withdraw.action")).waitFor();
  await captureScreen(phone, "privacy/own-requests");
});

test("deletion confirmation", async ({ hospital, openPhone, captureScreen, t }) => {
  await createTask(hospital);
  await createPrivacyRequest(hospital.nurse, "deletion");
  const phone = await openPhone(hospital.admin, "/privacy-requests");
  await phone.pressButton(t("privacy.complete.deletion.action"));
  await phone.getButton(t("privacy.complete.deletion.confirm")).waitFor();
  await captureScreen(phone, "privacy/deletion-sheet");
  await phone.pressButton(t("privacy.complete.deletion.confirm"));
  await phone.getButton(t("staff.reassignment.tasks.action")).waitFor();
  await captureScreen(phone, "privacy/work-after-deletion");
});

test("privacy queue and audit log", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/settings");
  await phone.getButton(t("settings.signOut")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "settings/administration");
  await phone.pressRow(t("privacy.queue.title"));
  await phone.pressTab(t("privacy.queue.segments.all"));
  await captureScreen(phone, "privacy/queue");
  await phone.pressButton(t("common.back"));
  await phone.pressRow(t("privacy.audit.title"));
  await phone.page.getByTestId("audit-event").first().waitFor();
  await captureScreen(phone, "privacy/audit-log");
});
