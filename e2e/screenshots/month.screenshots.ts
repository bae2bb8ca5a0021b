import { addLocalDays } from "@/lib/dates/local-date";

import { DEMO_USERS, test } from "./fixtures";
import { createApprovedLeave } from "../support/leave";
import {
  addRestriction,
  allowDayOffRequests,
  createWard,
  getMonthPath,
  getNextMonthStart,
} from "../support/rosters";
import { createWeek, publishWeek } from "../support/shifts";

test("planning a month", async ({ hospital, openPhone, captureScreen, t }) => {
  test.slow();
  const monthStart = getNextMonthStart();
  const nurses = await createWard(hospital);
  await allowDayOffRequests(hospital);
  await addRestriction(hospital, nurses[1]!, "no_nights");
  await createApprovedLeave(
    hospital,
    { startDate: monthStart, endDate: addLocalDays(monthStart, 4) },
    nurses[7],
  );
  const phone = await openPhone(hospital.manager, getMonthPath(hospital, monthStart));
  await phone.getButton(t("rosters.month.create")).waitFor();
  await captureScreen(phone, "month/empty");
  await phone.pressButton(t("rosters.month.create"));
  await phone.pressButton(t("rosters.month.fill"));
  await phone.pressButton(t("autofill.propose"));
  await phone.getButton(t("autofill.apply")).waitFor({ timeout: 60_000 });
  await captureScreen(phone, "month/proposal");
  await phone.pressButton(t("autofill.apply"));
  await phone.pressButton("16–08");
  await phone.pressButton(/^Burak Tekin · 2 /);
  await phone.pressButton(t("shifts.warnings.confirm"));
  await captureScreen(phone, "month/grid");
  await phone.pressButton(t("common.done"));
  await phone.pressButton(t("rosters.grid.zoomOut"));
  await captureScreen(phone, "month/overview");
  await phone.pressButton(t("rosters.grid.zoomIn"));
  await phone.page.setViewportSize({ width: 1180, height: 820 });
  await phone.page.getByTestId("roster-row").nth(11).waitFor();
  await phone.page.screenshot({ path: "screenshots/month/tablet.png" });
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.pressButton(/^Burak Tekin · 2 /);
  await captureScreen(phone, "month/cell");
  await phone.restartApp();
  await phone.openLink(getMonthPath(hospital, monthStart));
  await phone.pressButton(t("shifts.submit.action"));
  await phone.pressButton(t("shifts.submit.confirm"));
  await phone.getText(t("shifts.statuses.submitted")).waitFor();
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "month/menu");
  await phone.pressRow(t("rosters.export.title"));
  await captureScreen(phone, "month/export");

  const adminPhone = await openPhone(
    hospital.admin,
    `/rosters/${hospital.departmentId}/${monthStart}`,
  );
  await adminPhone.getButton(t("shifts.review.approve")).waitFor();
  await captureScreen(adminPhone, "month/review");
  await adminPhone.page.getByRole("tab").last().click();
  await captureScreen(adminPhone, "month/warnings");
  await adminPhone.pressButton(t("shifts.review.approve"));
  await adminPhone.pressButton(t("shifts.review.warningsConfirm"));
  await adminPhone.getText(t("shifts.statuses.published")).waitFor();

  const nursePhone = await openPhone(nurses[7]!, `/shifts?monthStart=${monthStart}`);
  await nursePhone.page.getByTestId("own-day-card").waitFor();
  await captureScreen(nursePhone, "month/own");
});

test("month settings", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/shifts?view=month");
  await phone.page.getByTestId("roster-row").first().waitFor();
  await captureScreen(phone, "month/demo");
  await phone.pressButton(t("rosters.grid.zoomOut"));
  await captureScreen(phone, "month/demo-overview");
  await phone.pressButton(t("rosters.grid.zoomIn"));
  await phone.pressButton(t("common.moreActions"));
  await phone.pressRow(t("rosters.pattern.title"));
  await captureScreen(phone, "month/pattern");
  await phone.page.getByTestId("shift-type-card").first().click();
  await captureScreen(phone, "month/shift-type");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("common.moreActions"));
  await phone.pressRow(t("rosters.settings.title"));
  await captureScreen(phone, "month/settings");
  await phone.pressButton(t("common.back"));
  await phone.page
    .getByRole("button", { name: /^Derya Uçar/ })
    .first()
    .click();
  await captureScreen(phone, "month/person");
  await phone.pressRow(t("rosters.staffRules.title"));
  await captureScreen(phone, "month/staff-rules");
  await phone.pressRow(t("rosters.restrictions.add"));
  await captureScreen(phone, "month/restriction");
});

test("a first month", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/shifts");
  await phone.getButton(t("rosters.month.start")).waitFor();
  await captureScreen(phone, "month/first-week");
  await phone.pressButton(t("rosters.month.start"));
  await phone.getButton(t("rosters.month.setUp")).waitFor();
  await captureScreen(phone, "month/first");
});

test("the grid's legend", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/shifts?view=month");
  await phone.pressButton(t("rosters.legend.title"));
  await captureScreen(phone, "month/legend");
});

test("own month", async ({ hospital, openPhone, captureScreen }) => {
  const demoPhone = await openPhone(DEMO_USERS.nurse, `/day-off-requests/${getNextMonthStart()}`);
  await captureScreen(demoPhone, "month/day-off-requests");
  const leader = hospital.nurse;
  await publishWeek(hospital, await createWeek(hospital, [{ leader }, { day: 4, leader }]));
  const week = await createWeek(hospital, [{ day: 2, leader }]);
  const { id: recordId, departmentId, weekStart, shifts } = week;
  const payload = { departmentId, weekStart, shiftIds: [shifts[0]!.id] };
  await hospital.admin.sendItem({ kind: "shift.delete", recordId, payload });
  await publishWeek(hospital, week);
  const phone = await openPhone(leader, `/my-shifts/${week.id}`);
  await phone.page.getByTestId("removed-shift-card").waitFor();
  await captureScreen(phone, "month/own-week");
});
