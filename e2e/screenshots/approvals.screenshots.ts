import { DEMO_USERS, test } from "./fixtures";

test("approvals", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin);
  await phone.getText(t("approvals.waiting")).waitFor();
  await captureScreen(phone, "approvals/home-card");
  await phone.pressRow(t("approvals.waiting"));
  await captureScreen(phone, "approvals/list");
  await phone.pressButton(new RegExp(`^${t("approvals.filters.leave_request")} · `));
  await phone.pressRow("Mert Demir");
  await phone.getButton(t("leave.decisions.approve.action")).waitFor();
  await captureScreen(phone, "approvals/leave-review");
  await phone.pressButton(t("common.back"));
  await phone.goOffline();
  await captureScreen(phone, "approvals/offline");
});

test("no approvals", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/approvals");
  await phone.getText(t("approvals.emptyMessage")).waitFor();
  await captureScreen(phone, "approvals/empty");
});
