import { getMonthEnd, getWeekStart } from "@/lib/dates/local-date";

import { TODAY } from "./support/dates";
import { expect, test } from "./support/fixtures";
import {
  addRestriction,
  allowDayOffRequests,
  createShiftType,
  createWard,
  getMonthPath,
  getNextMonthStart,
} from "./support/rosters";
import { createWeek, fetchWeek, publishWeek } from "./support/shifts";

const MARCH = "2040-03-01";
const SOLVER_TIMEOUT_MS = 40_000;

test("a month for 24 people is submitted in 8 taps and approved in 2", async ({
  hospital,
  openPhone,
}) => {
  test.slow();
  await createWard(hospital);
  const phone = await openPhone(hospital.manager);

  await phone.pressTab("Shifts");
  await phone.getButton("Zoom out").waitFor();
  await phone.pressButton("Next month");
  await phone.pressButton("Create the month's shifts");
  await phone.pressButton("Fill");
  await phone.pressButton("Propose assignments");
  await phone.getText(/No open places$/).waitFor({ timeout: SOLVER_TIMEOUT_MS });
  await phone.pressButton("Apply");
  await phone.pressButton("Submit");
  await phone.pressButton("Submit for approval");
  await expect(phone.getText("Submitted")).toBeVisible();

  const adminPhone = await openPhone(hospital.admin, "/approvals");
  await adminPhone.page.getByTestId("approval-card").click();
  await adminPhone.pressButton("Approve and publish");

  await expect(phone.getText("Published")).toBeVisible();
  await expect(adminPhone.getText("Published")).toBeVisible();
  await expect(adminPhone.getText(/changed after you opened/)).toBeHidden();
  await phone.pressButton("Print");
  await expect(phone.getButton("PDF (A4 landscape)")).toBeVisible();
});

test("a tap assigns the chosen shift type, and undo takes it back", async ({
  hospital,
  openPhone,
}) => {
  await createShiftType(hospital);
  await createWeek(hospital, [{ leader: hospital.colleague }]);
  const phone = await openPhone(hospital.manager, getMonthPath(hospital, MARCH));
  const countMembers = async () => (await fetchWeek(hospital)).shifts[0]?.assignments.length;

  await phone.pressButton("08–16");
  await phone.pressButton(/^Zeynep Aydın · 5 Mar/);
  await expect.poll(countMembers).toBe(2);
  await phone.pressButton("Undo");

  await expect.poll(countMembers).toBe(1);
});

test("a tap on the overview zooms in on that day and assigns nobody", async ({
  hospital,
  openPhone,
}) => {
  await createWard(hospital);
  await createWeek(hospital, [{ leader: hospital.colleague }]);
  const phone = await openPhone(hospital.manager, getMonthPath(hospital, MARCH));
  await phone.pressButton("08–16");
  await phone.pressButton("Zoom out");

  await phone.pressButton("Gül Tekin · 12 Mar");

  await expect(phone.getButton("Zoom out")).toBeVisible();
  await expect(phone.getButton("Gül Tekin · 12 Mar")).toBeInViewport();
  await expect(phone.getButton("Undo")).toBeHidden();
});

test("the grid's corner opens its legend", async ({ hospital, openPhone }) => {
  await createWeek(hospital, [{ leader: hospital.colleague }]);
  const phone = await openPhone(hospital.manager, getMonthPath(hospital, MARCH));

  await phone.pressButton("What the signs mean");

  await expect(phone.getText("Weekend shifts")).toBeVisible();
});

test("a confirmed restriction marks its cell and says why", async ({ hospital, openPhone }) => {
  await addRestriction(hospital, hospital.nurse, "no_nights");
  await createWeek(hospital, [{ start: "20:00", end: "08:00" }]);
  const phone = await openPhone(hospital.manager, getMonthPath(hospital, MARCH));

  await phone.pressButton("20–08");
  await phone.pressButton(/^Zeynep Aydın · 5 Mar/);
  await phone.pressButton("Save anyway");

  await expect(
    phone.getButton(/^Zeynep Aydın · 5 Mar.*Work restriction · No nights$/),
  ).toBeVisible();
});

test("next month is edited offline without an earlier visit", async ({ hospital, openPhone }) => {
  const monthStart = getNextMonthStart();
  await createShiftType(hospital);
  await hospital.manager.callApi("POST", "/rosters/create-shifts", {
    departmentId: hospital.departmentId,
    monthStart,
  });
  const phone = await openPhone(hospital.manager, "/tasks");
  const weekStart = getWeekStart(getMonthEnd(monthStart));
  await phone.page.waitForFunction(
    (text) => performance.getEntriesByType("resource").some(({ name }) => name.includes(text)),
    `weekStart=${weekStart}`,
  );

  await phone.goOffline();
  await phone.pressTab("Shifts");
  await phone.pressTab("Month");
  await phone.pressButton("Next month");
  await phone.pressButton("08–16");
  await phone.pressButton(/^Zeynep Aydın · 2 /);

  await expect(phone.getButton(/^Zeynep Aydın · 2 .*08:00 – 16:00 · Leader/)).toBeVisible();
});

test("a grid that loads under another screen opens on today", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, "/shifts?view=month");
  await phone.pressButton("Set up shift types");
  await createShiftType(hospital);
  await phone.page.getByTestId("shift-type-card").waitFor();

  await phone.pressButton("Back");

  const todayCell = new RegExp(`^Zeynep Aydın · ${Number(TODAY.slice(8))} `);
  await expect(phone.getButton(todayCell).first()).toBeInViewport();
});

test("a short phone leaves the month through its menu", async ({ hospital, openPhone }) => {
  await createShiftType(hospital);
  const phone = await openPhone(hospital.manager, getMonthPath(hospital, MARCH));
  await phone.page.setViewportSize({ width: 360, height: 640 });

  await phone.pressButton("More actions");
  await phone.pressRow("My shifts");

  await expect(phone.page.getByRole("tab", { name: "My shifts", selected: true })).toBeVisible();
});

test("a nurse's day-off wish shows in the manager's grid", async ({ hospital, openPhone }) => {
  await createShiftType(hospital);
  await allowDayOffRequests(hospital);
  const managerPhone = await openPhone(hospital.manager, getMonthPath(hospital, MARCH));
  const phone = await openPhone(hospital.nurse, "/shifts?monthStart=2040-03-01");

  await phone.pressRow("Day-off wishes for March");
  await phone.toggleCheckbox(/^3 March/);
  await phone.pressButton("Save");

  await expect(managerPhone.getButton("Zeynep Aydın · 3 Mar · Day-off wish")).toBeVisible();
});

test("a notification opens its week with the changes marked", async ({ hospital, openPhone }) => {
  await publishWeek(hospital, await createWeek(hospital, [{ leader: hospital.nurse }]));
  await publishWeek(hospital, await createWeek(hospital, [{ day: 2, leader: hospital.nurse }]));
  const phone = await openPhone(hospital.nurse, "/notifications");

  await phone.pressRow("Your shifts have changed.");

  await expect(phone.page.getByTestId("own-shift-card")).toHaveText([/Leader$/, /LeaderNew$/]);
});
