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

test("a request inside approved leave is refused", async ({ hospital, openPhone }) => {
  await createApprovedLeave(hospital, buildLeavePeriod("02-08", "02-12"));
  const phone = await openPhone(hospital.nurse, "/leave/new");

  await pickPeriod(phone, buildLeavePeriod("02-09", "02-11"));
  await phone.pressButton("Send request");

  await expect(phone.page.getByRole("alert")).toHaveText(
    "These days overlap leave that is already pending or approved.",
  );
});

test("30 December to 2 January charges two days to each year", async ({ hospital, openPhone }) => {
  await setNurseEntitlement(hospital, 14);
  const phone = await openPhone(hospital.nurse, "/leave/new");

  await pickPeriod(phone, { startDate: `${YEAR}-12-30`, endDate: `${YEAR + 1}-01-02` });

  await expect(phone.page.getByTestId("balance-change")).toHaveText(
    [
      `14 ${YEAR} balance 2 This request 12 Left after`,
      `14 ${YEAR + 1} balance 2 This request 12 Left after`,
    ],
    { useInnerText: true },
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

test("of two 3-day approvals at balance 4, one succeeds", async ({ hospital, openPhone }) => {
  await setNurseEntitlement(hospital, 4);
  const marchId = await requestLeave(hospital.nurse, buildLeavePeriod("03-01", "03-03"));
  const aprilId = await requestLeave(hospital.nurse, buildLeavePeriod("04-01", "04-03"));
  const phones = [
    await openPhone(hospital.manager, `/leave/${marchId}`),
    await openPhone(hospital.admin, `/leave/${aprilId}`),
  ];
  for (const phone of phones) await phone.pressButton("Approve");

  await Promise.all(phones.map((phone) => phone.pressButton("Approve leave")));

  const outcomes = await Promise.all(
    phones.map((phone) => phone.getText(/^Approved$|not enough/).textContent()),
  );
  expect(outcomes.sort()).toEqual([
    "Approved",
    `The ${YEAR} leave balance is not enough. Days requested: 3, days left: 1.`,
  ]);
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
