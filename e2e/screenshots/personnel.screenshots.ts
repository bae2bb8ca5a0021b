import type { StaffProfile } from "@/api/generated/api.schemas";
import { getMonthStart } from "@/lib/dates/local-date";

import { DEMO_USERS, test } from "./fixtures";
import { ApiUser } from "../support/api";
import { TODAY, YEAR } from "../support/dates";
import { buildLeavePeriod, createApprovedLeave } from "../support/leave";

test("leave ledger", async ({ openPhone, captureScreen, captureLink, t }) => {
  const nurse = await ApiUser.signIn(DEMO_USERS.nurse.email);
  const phone = await openPhone(DEMO_USERS.admin, "/settings");
  await captureLink(phone, "personnel/profile", `/staff/${nurse.id}`);
  await captureLink(phone, "personnel/history", `/staff/${nurse.id}/employment`);
  await captureLink(phone, "personnel/rules", "/employment-rules");
  await captureLink(phone, "personnel/adjustment", `/staff/${nurse.id}/leave/adjust`);
  await captureLink(phone, "personnel/ledger", `/staff/${nurse.id}/leave/ledger`);
  await phone.pressRow(t("leave.opening.title", { year: YEAR - 1 }));
  await captureScreen(phone, "personnel/opening-balance");
});

test("leave refunds", async ({ hospital, openPhone, captureScreen, t }) => {
  const requestId = await createApprovedLeave(hospital);
  const sickLeave = { staffId: hospital.nurse.id, ...buildLeavePeriod("02-09", "02-10") };
  await hospital.manager.callApi("POST", "/leave/sick-leave", sickLeave);
  const phone = await openPhone(hospital.manager, `/leave/${requestId}`);
  await phone.pressButton(t("leave.shortening.action"));
  await captureScreen(phone, "personnel/shorten");
  await phone.pressButton(t("leave.shortening.confirm"));
  await phone.waitForSheetsToClose();
  await captureScreen(phone, "personnel/refunds");
});

test("monthly hours", async ({ openPhone, captureScreen, captureLink, t }) => {
  const manager = await ApiUser.signIn(DEMO_USERS.manager.email);
  const { staff } = await manager.callApi<StaffProfile>("GET", `/staff/${manager.id}`);
  const phone = await openPhone(DEMO_USERS.admin, "/settings");
  await captureLink(phone, "personnel/timesheet", `/timesheets/${staff.departmentId}`);
  await phone.pressRow("Burak");
  await phone.getText(t("timesheets.hours.shifts")).last().waitFor();
  await captureScreen(phone, "personnel/hours");
  await phone.page.getByTestId("worked-shift").first().click();
  await captureScreen(phone, "personnel/correction");
});

test("first counted day", async ({ hospital, openPhone, captureLink }) => {
  // On the first day of a month the whole month counts, and the caption is left out.
  const phone = await openPhone(hospital.manager, "/settings");
  await captureLink(
    phone,
    "personnel/first-counted-day",
    `/staff/${hospital.nurse.id}/hours?monthStart=${getMonthStart(TODAY)}`,
  );
});

test("manager's move", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.admin, `/staff/${hospital.manager.id}/edit`);
  await phone.selectOption(t("common.department"), "Radiology");
  await phone.getText(t("staff.form.effectiveDateHint")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "personnel/terms");
  await phone.pressButton(t("common.save"));
  await captureScreen(phone, "personnel/manager-move");
});

test("former employee's request", async ({ hospital, openPhone, captureScreen, t }) => {
  await hospital.admin.callApi("POST", `/staff/${hospital.nurse.id}/deactivate`);
  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}`);
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "personnel/former-employee");
  await phone.pressRow(t("privacy.record.deletion.action"));
  await phone.pressButton(t("privacy.record.confirm"));
  await phone.pressButton(t("privacy.complete.deletion.action"));
  await phone.pressButton(t("privacy.complete.deletion.confirm"));
  await phone.waitForSheetsToClose();
  await phone.pressTab(t("privacy.queue.segments.all"));
  await phone.getText(t("privacy.redaction.redacted", { count: 0 })).waitFor();
  await captureScreen(phone, "personnel/redaction-counts");
});
