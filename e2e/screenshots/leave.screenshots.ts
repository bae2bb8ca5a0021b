import { addLocalDays } from "@/lib/dates/local-date";

import { DEMO_USERS, test } from "./fixtures";
import { ApiUser } from "../support/api";
import { TODAY, YEAR } from "../support/dates";
import {
  buildLeavePeriod,
  createAbsence,
  createApprovedLeave,
  enableWorkingDayCounting,
  requestLeave,
  setNurseEntitlement,
} from "../support/leave";

test("own leave", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/leave");
  await phone.getText(t("leave.requests")).waitFor();
  await captureScreen(phone, "leave/own");
  await phone.pressRow(t("leave.statuses.rejected"));
  await captureScreen(phone, "leave/rejected");
});

test("request form", async ({ hospital, openPhone, captureScreen, t }) => {
  await enableWorkingDayCounting(hospital);
  const phone = await openPhone(hospital.nurse, "/leave");
  await phone.getText(t("leave.emptyTitle")).waitFor();
  await captureScreen(phone, "leave/empty");
  await phone.pressButton(t("leave.new"));
  await captureScreen(phone, "leave/form");
  await phone.pickDateTime(t("leave.startDate"), `${YEAR}-10-25`);
  await phone.pickDateTime(t("leave.endDate"), `${YEAR + 1}-01-04`);
  await captureScreen(phone, "leave/form-over-balance");
  await phone.pickDateTime(t("leave.endDate"), `${YEAR}-10-31`);
  await captureScreen(phone, "leave/form-charge");
  await phone.goOffline();
  await phone.pressButton(t("leave.send"));
  await phone.getText(t("outbox.states.pending")).first().waitFor();
  await captureScreen(phone, "leave/offline-request");
  await phone.pressButton(t("common.back"));
  await captureScreen(phone, "leave/offline");
  await phone.pressRow(t("outbox.offline"));
  await captureScreen(phone, "leave/outbox");
});

test("request over the balance", async ({ hospital, openPhone, captureScreen, t }) => {
  const requestId = await requestLeave(hospital.nurse, { note: "Kardeşimin düğünü için." });
  await createApprovedLeave(hospital, buildLeavePeriod("02-10", "02-15"), hospital.colleague);
  await setNurseEntitlement(hospital, 3);
  const phone = await openPhone(hospital.manager, `/leave/${requestId}`);
  await phone.getText(t("leave.charge.exceeded")).waitFor();
  await captureScreen(phone, "leave/review-over-balance");
  await phone.pressButton(t("leave.decisions.approve.action"));
  await phone.pressButton(t("leave.decisions.approve.confirm"));
  await captureScreen(phone, "leave/review-sheet");
});

test("who is away", async ({ hospital, openPhone, captureScreen, t }) => {
  const buildPeriod = (offset: number) => ({
    startDate: addLocalDays(TODAY, offset),
    endDate: addLocalDays(TODAY, offset + 6),
  });
  const phone = await openPhone(hospital.admin, "/leave");
  await phone.pressTab(t("leave.segments.timeOff"));
  await phone.getText(t("leave.timeOff.emptyTitle")).waitFor();
  await captureScreen(phone, "time-off/empty");
  const user = await hospital.inviteUser("Şerife Gülsüm Karaosmanoğlu", hospital.departmentId);
  await createApprovedLeave(hospital, buildPeriod(-3), user);
  await requestLeave(hospital.colleague, buildPeriod(2));
  await createAbsence(hospital, TODAY, "Haber vermeden gelmedi.");
  await phone.getText(t("leave.absences.absent")).waitFor();
  await captureScreen(phone, "time-off/month");
  await phone.pressRow(t("leave.absences.absent"));
  await captureScreen(phone, "time-off/absence-menu");
  await phone.pressButton(t("leave.absences.edit"));
  await captureScreen(phone, "time-off/absence-form");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("leave.timeOff.record"));
  await captureScreen(phone, "time-off/record-menu");
  await phone.pressRow(t("leave.sickLeave.new"));
  await captureScreen(phone, "time-off/sick-leave-form");
});

test("absence list states", async ({ hospital, openPhone, captureScreen, t }) => {
  for (const offset of [0, -9, -30, -31])
    await createAbsence(hospital, addLocalDays(TODAY, offset), "Servisi kaçırdı.");
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}`);
  await phone.pressButton(t("leave.absences.showAll", { total: 4 }));
  await captureScreen(phone, "time-off/absences");
  await phone.openLink(`/staff/${hospital.colleague.id}/absences`);
  await phone.getText(t("leave.absences.empty")).waitFor();
  await captureScreen(phone, "time-off/absences-empty");
});

test("profile sections", async ({ openPhone, captureScreen, t }) => {
  const nurse = await ApiUser.signIn(DEMO_USERS.nurse.email);
  const phone = await openPhone(DEMO_USERS.manager, `/staff/${nurse.id}`);
  await phone.page.getByTestId("evaluation-trend").waitFor();
  await phone.getText(t("leave.title")).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(phone, "leave/profile");
  await phone.pressButton(t("leave.history"));
  await phone.getText(t("leave.requests")).waitFor();
  await captureScreen(phone, "leave/history");
});
