import { addLocalDays, getWeekStart } from "@/lib/dates/local-date";

import { DEMO_USERS, test } from "./fixtures";
import { buildOneDayPeriod, createApprovedLeave } from "../support/leave";
import { getNextMonthStart } from "../support/rosters";
import {
  createWeek,
  fetchWeek,
  getUpcomingWeekStart,
  getWeekPath,
  publishWeek,
  submitWeek,
} from "../support/shifts";

test("week planner", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/shifts?view=week");
  const cells = phone.page.getByTestId("shift-cell");
  await cells.first().waitFor();
  await captureScreen(phone, "shifts/week-published");
  const draftWeekStart = getWeekStart(addLocalDays(getNextMonthStart(), 6));
  await phone.openLink(`/shifts?view=week&weekStart=${draftWeekStart}`);
  await cells.first().waitFor();
  await captureScreen(phone, "shifts/week-draft");
  await phone.pressButton(t("shifts.form.add"));
  await phone.pressButton(t("shifts.form.weekdays"));
  await captureScreen(phone, "shifts/form");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("common.discard.confirm"));
  await phone.pressButton(t("shifts.submit.action"));
  await captureScreen(phone, "shifts/leaderless");
  await phone.page.getByRole("dialog").getByRole("button").click();
  await captureScreen(phone, "shifts/assign-leader");
});

test("assigning", async ({ hospital, openPhone, captureScreen, t }) => {
  const { colleague, departmentId } = hospital;
  await hospital.inviteUser("Ümmügülsüm Karaosmanoğlu", departmentId);
  await hospital.inviteUser("Burak Öz", departmentId);
  const lateShift = { day: 1, start: "12:00", end: "20:00", headcount: 1, leader: colleague };
  const week = await createWeek(hospital, [{}, { day: 1 }, { day: 2 }, lateShift], {
    weekStart: getUpcomingWeekStart(1),
  });
  await createApprovedLeave(hospital, buildOneDayPeriod(week.weekStart));
  const phone = await openPhone(hospital.manager, getWeekPath(week));
  await phone.pressButton(t("shifts.grid.selectGroup", { group: "08–16" }));
  await captureScreen(phone, "shifts/selection");
  await phone.pressButton(t("shifts.assign.action"));
  for (const name of ["Burak", "Ümmügülsüm"]) await phone.toggleCheckbox(name);
  await captureScreen(phone, "shifts/assign");
  for (const name of ["Zeynep", "Mert"]) await phone.toggleCheckbox(name);
  await phone.pressButton(t("shifts.assign.submit"));
  await captureScreen(phone, "shifts/assign-rejected");
  await phone.pressButton(t("shifts.assign.changeSelection"));
  await phone.toggleCheckbox("Mert");
  await phone.pressButton(t("shifts.assign.submit"));
  await captureScreen(phone, "shifts/assign-warnings");
  await phone.pressButton(t("shifts.warnings.confirm"));
  await phone.waitForSheetsToClose();
  await phone.pressRow(t("shifts.grid.onLeave", { count: 1 }));
  await captureScreen(phone, "shifts/shift-sheet");
  await phone.pressRow("Zeynep");
  await captureScreen(phone, "shifts/member-actions");
  await phone.openLink(`/shifts/${departmentId}/${week.weekStart}/${week.shifts[0]!.id}/edit`);
  await captureScreen(phone, "shifts/edit");
});

test("pending edit", async ({ hospital, openPhone, captureScreen, t }) => {
  const week = await createWeek(hospital, [{}, { day: 1 }], { weekStart: "2040-04-30" });
  const phone = await openPhone(hospital.manager, getWeekPath(week));
  await phone.page.getByTestId("shift-cell").first().click();
  await phone.goOffline();
  await phone.pressButton(t("shifts.assign.title"));
  for (const name of ["Elif", "Zeynep", "Mert"]) await phone.toggleCheckbox(name);
  await phone.pressButton(t("shifts.assign.submit"));
  await captureScreen(phone, "shifts/week-pending");
});

test("upcoming night shift", async ({ hospital, openPhone, captureScreen }) => {
  const shift = {
    day: 2,
    start: "20:00",
    end: "08:00",
    leader: hospital.nurse,
    participants: [hospital.colleague],
  };
  await publishWeek(
    hospital,
    await createWeek(hospital, [shift], { weekStart: getUpcomingWeekStart(1) }),
  );
  const phone = await openPhone(hospital.nurse);
  await phone.page.getByTestId("next-shift-card").waitFor();
  await captureScreen(phone, "shifts/next-night-shift");
});

test("many shift times", async ({ hospital, openPhone, captureScreen, t }) => {
  const times = ["08-16", "16-08", "08-08", "07-15", "12-20", "19-09", "20-08", "22-04"];
  const shifts = times.map((range, index) => ({
    day: index % 7,
    start: `${range.slice(0, 2)}:00`,
    end: `${range.slice(3)}:00`,
  }));
  const staffedShift = {
    location: "Triyaj",
    leader: hospital.nurse,
    participants: [hospital.colleague],
    headcount: 2,
  };
  await createWeek(hospital, [...shifts, staffedShift], { weekStart: getUpcomingWeekStart(1) });
  const week = await fetchWeek(hospital, { weekStart: getUpcomingWeekStart(2) });
  await createApprovedLeave(hospital, buildOneDayPeriod(week.weekStart), hospital.colleague);
  const phone = await openPhone(hospital.manager, getWeekPath(week));
  await phone.getText(t("shifts.week.emptyTitle")).waitFor();
  await captureScreen(phone, "shifts/week-empty");
  await phone.pressButton(t("shifts.copy.title"));
  await captureScreen(phone, "shifts/copy");
  await phone.pressButton(t("shifts.copy.submit"));
  await phone.getText(t("shifts.copy.resultTitle")).waitFor();
  await captureScreen(phone, "shifts/copy-result");
  await phone.pressButton(t("common.done"));
  await captureScreen(phone, "shifts/week-many-times");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "shifts/menu");
});

test("review", async ({ hospital, openPhone, captureScreen, t }) => {
  const { nurse: leader, colleague } = hospital;
  const staffing = { leader, participants: [colleague], headcount: 2 };
  await publishWeek(
    hospital,
    await createWeek(
      hospital,
      [0, 1, 2, 3].map((day) => ({ ...staffing, day })),
    ),
  );
  const nightShift = { ...staffing, day: 4, start: "16:00", end: "08:00" };
  const week = await submitWeek(hospital, await createWeek(hospital, [nightShift]));
  const phone = await openPhone(hospital.admin, `/shift-weeks/${week.id}`);
  await phone.getButton(t("shifts.review.approve")).waitFor();
  await captureScreen(phone, "shifts/review");
  await submitWeek(hospital, await createWeek(hospital, [{ day: 6, leader }]));
  await captureScreen(phone, "shifts/review-changed");
  await phone.pressButton(t("shifts.review.acknowledge"));
  await phone.pressButton(t("shifts.review.return"));
  await phone.fillField(t("common.note"), "Pazar gündüz iki kişi eksik.");
  await phone.pressButton(t("shifts.review.returnConfirm"));
  await phone.pressButton(t("shifts.review.openPlanner"));
  await captureScreen(phone, "shifts/week-returned");
  await phone.pressTab(t("shifts.views.mine"));
  await captureScreen(phone, "shifts/own-empty");
});

test("own shifts", async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/shifts");
  await captureScreen(phone, "shifts/own");
  await phone.page.getByTestId("own-shift-card").first().click();
  await captureScreen(phone, "shifts/own-sheet");
});
