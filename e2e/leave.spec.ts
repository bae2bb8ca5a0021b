import { TODAY, YEAR } from "./support/dates";
import { expect, test } from "./support/fixtures";
import {
  buildLeavePeriod,
  buildOneDayPeriod,
  createAbsence,
  createApprovedLeave,
  enableWorkingDayCounting,
  requestLeave,
  setNurseEntitlement,
} from "./support/leave";
import type { Phone } from "./support/phone";
import { createWeek, getUpcomingWeekStart } from "./support/shifts";

async function pickPeriod(phone: Phone, period: { startDate: string; endDate: string }) {
  await phone.pickDateTime("First day", period.startDate);
  await phone.pickDateTime("Last day", period.endDate);
}

test("with 14 days and 10 approved, a 5-day request gets a balance message", async ({
  hospital,
  openPhone,
}) => {
  await setNurseEntitlement(hospital, 14);
  await createApprovedLeave(hospital, buildLeavePeriod("06-01", "06-10"));
  const phone = await openPhone(hospital.nurse, "/leave");

  await phone.pressButton("Request leave");
  await pickPeriod(phone, buildLeavePeriod("09-01", "09-05"));
  await phone.pressButton("Send request");

  await expect(phone.page.getByRole("alert")).toHaveText(
    `The ${YEAR} leave balance is not enough. Days requested: 5, days left: 4.`,
  );
});

test("an open form stops charging a holiday once the facility counts working days", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/leave/new");
  await phone.pickDateTime("First day", `${YEAR}-04-23`);
  await phone.getText("1 day").waitFor();

  await enableWorkingDayCounting(hospital);

  await expect(phone.getText("0 days")).toBeVisible();
});

test("a request made offline reaches the manager after reconnecting", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/leave/new");
  await pickPeriod(phone, buildLeavePeriod("02-08", "02-12"));
  await phone.goOffline();
  await phone.pressButton("Send request");
  await phone.getText("Waiting to send").waitFor();

  await phone.goOnline();

  await expect
    .poll(() => hospital.manager.callApi("GET", "/approvals"))
    .toMatchObject({ items: [{ leaveRequest: { startYearDays: 5 } }] });
});

test("a pending request can be withdrawn", async ({ hospital, openPhone }) => {
  await requestLeave(hospital.nurse);
  const phone = await openPhone(hospital.nurse, "/leave");

  await phone.pressRow("8 – 12 Feb");
  await phone.pressButton("Withdraw");
  await phone.pressButton("Withdraw request");

  await expect
    .poll(() => hospital.nurse.callApi("GET", "/leave/requests"))
    .toMatchObject({ items: [{ status: "withdrawn" }] });
});

test("at balance 0 a rejection works, and its note reaches the requester", async ({
  hospital,
  openPhone,
}) => {
  const requestId = await requestLeave(hospital.nurse);
  await setNurseEntitlement(hospital, 0);
  const nursePhone = await openPhone(hospital.nurse, `/leave/${requestId}`);
  const managerPhone = await openPhone(hospital.manager, `/leave/${requestId}`);

  await managerPhone.pressButton("Reject");
  await managerPhone.fillField("Note (optional)", "No days left");
  await managerPhone.pressButton("Reject request");

  await expect(nursePhone.getText("Rejected")).toBeVisible();
  await expect(nursePhone.getText("No days left")).toBeVisible();
});

test("cancelling approved leave restores the balance", async ({ hospital, openPhone }) => {
  await setNurseEntitlement(hospital, 14);
  await createApprovedLeave(hospital);
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}/leave`);
  await phone.getText("9 days").waitFor();

  await phone.pressRow("8 – 12 Feb");
  await phone.pressButton("Cancel leave");
  await phone.pressButton("Yes, cancel it");
  await phone.pressButton("Back");

  await expect(phone.getText("14 days")).toBeVisible();
});

test("recorded sick leave counts as away today", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, "/leave");
  await phone.pressTab("Who is away");

  await phone.pressButton("Add a record");
  await phone.pressRow("Record sick leave");
  await phone.selectOption("Person", "Zeynep Aydın");
  await phone.pressButton("Save");
  await phone.getText("Elif Kaya recorded the sick leave").waitFor();
  await phone.pressButton("Back");

  await expect(phone.page.getByTestId("away-today")).toContainText("1 person");
});

test("a manager records an absence from a profile", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}`);

  await phone.pressButton("Record");
  await phone.fillField("Reason", "Missed the shuttle");
  await phone.pressButton("Save");

  await expect(phone.getButton(/Missed the shuttle/)).toBeVisible();
});

test("a manager corrects the date of an absence", async ({ hospital, openPhone }) => {
  await createAbsence(hospital, TODAY, "No call");
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}/absences`);

  await phone.pressRow("No call");
  await phone.pressButton("Correct absence");
  await phone.pickDateTime("Date", `${YEAR - 1}-11-03`);
  await phone.pressButton("Save");

  await expect(phone.getButton(`3 Nov ${YEAR - 1} No call`)).toBeVisible();
});

test("a manager deletes an absence", async ({ hospital, openPhone }) => {
  await createAbsence(hospital, TODAY, "No call");
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}/absences`);

  await phone.pressRow("No call");
  await phone.pressButton("Delete absence");
  await phone.pressButton("Yes, delete it");

  await expect(phone.getText("No absences recorded")).toBeVisible();
});

test("a colleague has no access to a leave request", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.colleague, `/leave/${await requestLeave(hospital.nurse)}`);

  await expect(phone.getText("No access")).toBeVisible();
});

test("a shift that leave affects opens its week", async ({ hospital, openPhone }) => {
  const weekStart = getUpcomingWeekStart(2);
  await createWeek(hospital, [{ leader: hospital.nurse }], { weekStart });
  const requestId = await createApprovedLeave(hospital, buildOneDayPeriod(weekStart));
  const phone = await openPhone(hospital.manager, `/leave/${requestId}`);

  await phone.pressRow("Intensive Care · Leader");

  await expect(phone.getText("1 on leave")).toBeVisible();
});
