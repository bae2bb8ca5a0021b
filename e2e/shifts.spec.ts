import { expect, test } from "./support/fixtures";
import { buildOneDayPeriod, createApprovedLeave } from "./support/leave";
import { createWeek, fetchWeek, getUpcomingWeekStart, getWeekPath } from "./support/shifts";

test.describe("planning", () => {
  test("a shift flags a person who has been deactivated", async ({ hospital, openPhone }) => {
    const week = await createWeek(hospital, [{ leader: hospital.nurse }]);
    await hospital.admin.callApi("POST", `/staff/${hospital.nurse.id}/deactivate`);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressRow("1 deactivated");

    await expect(phone.getButton(/Zeynep Aydın.*Deactivated/)).toBeVisible();
  });

  test("19:00–09:00 saves as 14 hours ending the next day, on each chosen day", async ({
    hospital,
    openPhone,
  }) => {
    const phone = await openPhone(hospital.manager, getWeekPath(await fetchWeek(hospital)));

    await phone.pressButton("Add shifts");
    await phone.pickDateTime("Start", "19:00");
    await phone.pickDateTime("End", "09:00");
    await phone.toggleCheckbox("Monday");
    await phone.toggleCheckbox("Sunday");
    await expect(phone.getText("14 h · ends the next day (+1)")).toBeVisible();
    await phone.pressButton("Save");

    await expect
      .poll(async () => (await fetchWeek(hospital)).shifts)
      .toMatchObject([
        { startAt: "2040-03-05T16:00:00Z", endAt: "2040-03-06T06:00:00Z" },
        { startAt: "2040-03-11T16:00:00Z", endAt: "2040-03-12T06:00:00Z" },
      ]);
  });

  test("moving a shift's times into an overlap is rejected", async ({ hospital, openPhone }) => {
    const leader = hospital.nurse;
    const week = await createWeek(hospital, [{ leader }, { start: "16:00", end: "22:00", leader }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressRow("Mon 5 Mar · 16:00");
    await phone.pressButton("Edit shift");
    await phone.pickDateTime("Start", "15:00");
    await phone.pressButton("Save");

    await expect(
      phone.getText("Clash: Zeynep Aydın already works Mon 5 Mar · 08:00 – 16:00."),
    ).toBeVisible();
  });

  test("a day's shifts are deleted together", async ({ hospital, openPhone }) => {
    const week = await createWeek(hospital, [{}, { start: "16:00", end: "08:00" }, { day: 1 }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressButton("Select shifts: Monday");
    await phone.pressButton("Delete");
    await phone.pressButton("Yes, delete");

    await expect
      .poll(async () => (await fetchWeek(hospital)).shifts)
      .toMatchObject([{ startAt: "2040-03-06T05:00:00Z" }]);
  });

  test("copying a week reports whom it skipped and why", async ({ hospital, openPhone }) => {
    const shift = { leader: hospital.nurse, participants: [hospital.colleague] };
    await createWeek(hospital, [shift], { weekStart: getUpcomingWeekStart(1) });
    const week = await fetchWeek(hospital, { weekStart: getUpcomingWeekStart(2) });
    await createApprovedLeave(hospital, buildOneDayPeriod(week.weekStart), hospital.colleague);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressButton("Copy a previous week");
    await phone.pressButton("Copy");

    await expect(phone.page.getByRole("dialog", { name: "Week copied" })).toHaveText(
      /Added: 1 shift · 1 assignment.*Skipped.*Mert Demir.*On leave/,
    );
  });

  test("a week of 21 shifts for 24 nurses is copied, filled and submitted", async ({
    hospital,
    openPhone,
  }) => {
    test.slow();
    const names = Array.from({ length: 21 }, (_, index) => `Nurse ${index + 1}`);
    await Promise.all(names.map((name) => hospital.inviteUser(name, hospital.departmentId)));
    const shifts = [0, 1, 2, 3, 4, 5, 6].flatMap((day) => [
      { day, start: "00:00", end: "08:00" },
      { day, start: "08:00", end: "16:00" },
      { day, start: "16:00", end: "00:00" },
    ]);
    const phone = await openPhone(
      hospital.manager,
      getWeekPath(await createWeek(hospital, shifts)),
    );

    await phone.pressButton("Next week");
    await phone.pressButton("Copy a previous week");
    await phone.pressButton("Copy");
    await phone.pressButton("Done");
    await phone.pressButton("More actions");
    await phone.pressRow("Auto-fill");
    await phone.pressButton("Propose assignments");
    await phone.pressButton("Apply");
    await phone.pressButton("Submit");
    await phone.pressButton("Submit for approval");

    await expect(phone.getText("Submitted")).toBeVisible();
    await expect(phone.getText("63 of 63 filled")).toBeVisible();
  });
});
