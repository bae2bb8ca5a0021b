import { addLocalDays, getWeekStart } from "@/lib/dates/local-date";

import { DEMO_USERS, test } from "./fixtures";
import { publishCurrentShift, publishNurseShift, requestCover } from "../support/cover";
import { TODAY } from "../support/dates";
import type { Hospital } from "../support/hospital";
import { requestLeave } from "../support/leave";
import { createWeek, publishWeek } from "../support/shifts";

const REQUEST_CARD = "cover-request-card";

function inviteNurses(hospital: Hospital) {
  const names = ["Selin Şahin", "Burak Öz", "Fatma Nur Karaosmanoğlu"];
  return Promise.all(names.map((name) => hospital.inviteUser(name, hospital.departmentId)));
}

test("swap", async ({ hospital, openPhone, captureScreen, t }) => {
  await inviteNurses(hospital);
  const { nurse, colleague, manager } = hospital;
  const [shiftId] = await publishNurseShift(hospital, [
    { start: "16:00", end: "08:00", leader: colleague },
    { day: 3, leader: colleague },
  ]);
  const colleaguePhone = await openPhone(colleague, "/cover");
  await colleaguePhone.getText(t("cover.emptyTitle")).waitFor();
  await captureScreen(colleaguePhone, "cover/empty");
  const nursePhone = await openPhone(nurse, `/cover/new/${shiftId}/${nurse.id}`);
  await nursePhone.getText(t("cover.ask.oneColleague")).waitFor();
  await captureScreen(nursePhone, "cover/ask");
  await nursePhone.pressRow("Mert Demir");
  await nursePhone.getText(t("cover.states.open")).waitFor();
  await captureScreen(nursePhone, "cover/waiting");

  await colleaguePhone.pressRow(t("cover.chips.invited"));
  await captureScreen(colleaguePhone, "cover/asked");
  await colleaguePhone.pressButton(t("cover.offer.action"));
  await captureScreen(colleaguePhone, "cover/offer-sheet");
  await colleaguePhone.pressButton(t("cover.offer.sendSwap"));
  await nursePhone.openLink("/");
  await nursePhone.getText(t("cover.chips.toAgree")).waitFor();
  await captureScreen(nursePhone, "cover/home");
  await nursePhone.pressButton(t("cover.agree"));

  const managerPhone = await openPhone(manager);
  await managerPhone.page.getByTestId(REQUEST_CARD).click();
  await managerPhone.getButton(t("cover.approveSwap")).waitFor();
  await captureScreen(managerPhone, "cover/approval");
  await managerPhone.pressButton(t("cover.approveSwap"));
  await colleaguePhone.getText(t("cover.states.filled")).waitFor();
  await captureScreen(colleaguePhone, "cover/swapped");
});

test("sick call", async ({ hospital, openPhone, captureScreen, t }) => {
  await inviteNurses(hospital);
  await publishCurrentShift(hospital);
  const phone = await openPhone(hospital.manager, `/sick-call/${hospital.nurse.id}`);
  await phone.getText(t("cover.sick.affectedShifts")).waitFor();
  await captureScreen(phone, "cover/sick-call");
  await phone.pressButton(t("cover.sick.recordAndAsk"));
  await phone.page.getByTestId("cover-candidates").waitFor();
  await captureScreen(phone, "cover/sick-call-opened");
  await phone.openLink("/");
  await captureScreen(phone, "duty/home");
});

test("cover for leave", async ({ hospital, openPhone, captureScreen, t }) => {
  await inviteNurses(hospital);
  const weekStart = addLocalDays(getWeekStart(TODAY), 7);
  const shifts = [0, 2].map((day) => ({ day, leader: hospital.nurse }));
  await publishWeek(hospital, await createWeek(hospital, shifts, { weekStart }));
  const period = { startDate: weekStart, endDate: addLocalDays(weekStart, 4) };
  const requestId = await requestLeave(hospital.nurse, period);
  const phone = await openPhone(hospital.manager, `/leave/${requestId}`);
  await phone.pressButton(t("leave.decisions.approve.action"));
  await captureScreen(phone, "cover/leave-approval");
  await phone.pressButton(t("leave.decisions.approve.confirm"));
  await phone.getText(t("cover.states.open")).first().waitFor();
  await captureScreen(phone, "cover/leave-opened");
  await phone.pressButton(t("leave.decisions.cancel.action"));
  await captureScreen(phone, "cover/leave-cancellation");
});

test("handover", async ({ hospital, openPhone, captureScreen, t }) => {
  const [, , volunteer] = await inviteNurses(hospital);
  const { id } = await publishCurrentShift(hospital);
  const requestId = await requestCover(hospital, id, [hospital.colleague, volunteer!]);
  const phone = await openPhone(hospital.manager, `/cover/${requestId}`);
  await phone.page.getByTestId("cover-candidates").waitFor();
  await captureScreen(phone, "cover/offers");
  await phone.pressButton(t("cover.approveCover"));
  await captureScreen(phone, "cover/handover-sheet");
});

test("on duty", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/on-duty");
  await phone.getText(t("duty.totals.onDuty")).waitFor();
  await captureScreen(phone, "duty/on-duty");
  await phone.pressRow(t("duty.roster.title"));
  await captureScreen(phone, "duty/shared-roster");
  const managerPhone = await openPhone(DEMO_USERS.manager, "/on-duty");
  await managerPhone.pressButton(t("duty.phone.edit", { name: "Yoğun Bakım" }));
  await captureScreen(managerPhone, "duty/phone-sheet");
});
