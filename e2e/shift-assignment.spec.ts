import type { ShiftWeekRead } from "@/api/generated/api.schemas";

import { expect, test } from "./support/fixtures";
import type { Hospital } from "./support/hospital";
import { buildOneDayPeriod, createApprovedLeave } from "./support/leave";
import {
  assignStaff,
  createWeek,
  fetchWeek,
  getUpcomingWeekStart,
  getWeekPath,
  openAssignSheet,
} from "./support/shifts";

/** The roles on each of the week's shifts, as the server holds them. */
async function fetchRoles(hospital: Hospital, week: ShiftWeekRead) {
  const { shifts } = await fetchWeek(hospital, week);
  return shifts.map(({ assignments }) => assignments.map(({ role }) => role));
}

test.describe("assigning", () => {
  test("three people on three shifts make nine assignments", async ({ hospital, openPhone }) => {
    const week = await createWeek(hospital, [{ day: 0 }, { day: 1 }, { day: 2 }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressButton("Select shifts: 08–16");
    await phone.pressButton("Assign");
    await assignStaff(phone, "Elif Kaya", "Zeynep Aydın", "Mert Demir");

    await expect
      .poll(() => fetchRoles(hospital, week))
      .toEqual([
        ["leader", "participant", "participant"],
        ["leader", "participant", "participant"],
        ["leader", "participant", "participant"],
      ]);
  });

  test("one overlap rejects a whole bulk assignment", async ({ hospital, openPhone }) => {
    const times = { start: "12:00", end: "20:00" };
    const week = await createWeek(hospital, [
      { leader: hospital.nurse },
      times,
      { ...times, day: 1 },
    ]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressButton("Select shifts: 12–20");
    await phone.pressButton("Assign");
    await assignStaff(phone, "Mert Demir", "Zeynep Aydın");

    await expect(
      phone.getText("Clash: Zeynep Aydın already works Mon 5 Mar · 08:00 – 16:00."),
    ).toBeVisible();
    expect(await fetchRoles(hospital, week)).toEqual([["leader"], [], []]);
  });

  test("a Sunday night overlaps Monday of the next week", async ({ hospital, openPhone }) => {
    await createWeek(hospital, [{ day: 6, start: "22:00", end: "04:00", leader: hospital.nurse }]);
    const week = await createWeek(hospital, [{ start: "02:00", end: "08:00" }], {
      weekStart: "2040-03-12",
    });
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await openAssignSheet(phone, "Mon 12 Mar");
    await assignStaff(phone, "Zeynep Aydın");

    await expect(
      phone.getText("Clash: Zeynep Aydın already works Sun 11 Mar · 22:00 – 04:00 +1."),
    ).toBeVisible();
  });

  test("an overlap in a hidden department shows only its times", async ({
    hospital,
    openPhone,
  }) => {
    const hiddenShift = {
      start: "12:00",
      end: "20:00",
      location: "MRI",
      leader: hospital.technician,
    };
    await createWeek(hospital, [hiddenShift], { departmentId: hospital.otherDepartmentId });
    const phone = await openPhone(hospital.manager, getWeekPath(await createWeek(hospital, [{}])));

    await openAssignSheet(phone, "Mon 5 Mar");
    await phone.page.getByRole("searchbox").fill("okan");

    await expect(phone.page.getByRole("checkbox")).toHaveAccessibleName(
      "Okan Koç Mon 12:00 – 20:00 8 h this week Clash",
    );
  });

  test("a person on leave is assigned after a confirmation", async ({ hospital, openPhone }) => {
    const week = await createWeek(hospital, [{}], { weekStart: getUpcomingWeekStart(2) });
    await createApprovedLeave(hospital, buildOneDayPeriod(week.weekStart));
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await openAssignSheet(phone, "08:00 – 16:00");
    await assignStaff(phone, "Zeynep Aydın");
    await expect(phone.getText("Zeynep Aydın: On leave")).toBeVisible();
    await phone.pressButton("Save anyway");

    await expect.poll(() => fetchRoles(hospital, week)).toEqual([["leader"]]);
    await expect(phone.getText("1 on leave")).toBeVisible();
  });

  test("a second leader is rejected", async ({ hospital, openPhone }) => {
    const week = await createWeek(hospital, [{ leader: hospital.nurse }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await openAssignSheet(phone, "Mon 5 Mar");
    await phone.pressTab("Leader");
    await assignStaff(phone, "Mert Demir");

    await expect(phone.getText("A shift can have only one leader.")).toBeVisible();
  });

  test("a new leader makes the previous one a participant", async ({ hospital, openPhone }) => {
    const { nurse, colleague } = hospital;
    const week = await createWeek(hospital, [{ leader: nurse, participants: [colleague] }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressRow("Mon 5 Mar");
    await phone.pressRow("Mert Demir");
    await phone.pressRow("Make leader");

    await expect
      .poll(async () => (await fetchWeek(hospital)).shifts[0]?.assignments)
      .toEqual([
        { staffId: colleague.id, role: "leader" },
        { staffId: nurse.id, role: "participant" },
      ]);
  });

  test("a participant is removed from a shift", async ({ hospital, openPhone }) => {
    const { nurse, colleague } = hospital;
    const week = await createWeek(hospital, [{ leader: nurse, participants: [colleague] }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressRow("Mon 5 Mar");
    await phone.pressRow("Mert Demir");
    await phone.pressButton("Remove from shift");
    await phone.pressButton("Yes, remove");

    await expect.poll(() => fetchRoles(hospital, week)).toEqual([["leader"]]);
  });
});

test.describe("offline assignments", () => {
  test("an overlap on replay comes back as a notice that names it", async ({
    hospital,
    openPhone,
  }) => {
    const phone = await openPhone(hospital.manager, getWeekPath(await createWeek(hospital, [{}])));
    await openAssignSheet(phone, "Mon 5 Mar");
    await phone.goOffline();
    await assignStaff(phone, "Zeynep Aydın");
    await expect(phone.getText("1 of 3 filled")).toBeVisible();
    await createWeek(hospital, [{ start: "12:00", end: "20:00", leader: hospital.nurse }]);

    await phone.goOnline();

    await expect(
      phone.getText("Clash: Zeynep Aydın already works Mon 5 Mar · 12:00 – 20:00."),
    ).toBeVisible();
  });

  test("a warning on replay is confirmed from the week", async ({ hospital, openPhone }) => {
    const week = await createWeek(hospital, [{}]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));
    await openAssignSheet(phone, "Mon 5 Mar");
    await phone.goOffline();
    await assignStaff(phone, "Zeynep Aydın");
    await createWeek(hospital, [{ start: "18:00", end: "22:00", leader: hospital.nurse }]);
    await phone.goOnline();

    await phone.pressButton("1 change needs your confirmation");
    await phone.pressButton("Save anyway");

    await expect.poll(() => fetchRoles(hospital, week)).toEqual([["leader"], ["leader"]]);
  });
});
