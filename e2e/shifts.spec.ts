import type { ShiftWeekRead } from "@/api/generated/api.schemas";

import { expect, test } from "./support/fixtures";
import type { Hospital } from "./support/hospital";
import { listPushes, listReminders, waitForPushRegistration } from "./support/notifications";
import {
  assignStaff,
  createWeek,
  fetchWeek,
  getUpcomingWeekStart,
  getWeekPath,
  grantLeave,
  openAssignSheet,
  publishWeek,
  submitWeek,
  toggleCheckbox,
} from "./support/shifts";

/** The roles on each of the week's shifts, as the server holds them. */
async function fetchRoles(hospital: Hospital, week: ShiftWeekRead) {
  const { shifts } = await fetchWeek(hospital, week);
  return shifts.map(({ assignments }) => assignments.map(({ role }) => role));
}

test.describe("planning", () => {
  test("19:00–09:00 saves as 14 hours ending the next day, on each chosen day", async ({
    hospital,
    openPhone,
  }) => {
    const phone = await openPhone(hospital.manager, getWeekPath(await fetchWeek(hospital)));

    await phone.pressButton("Add shifts");
    await phone.pickDateTime("Start", "19:00");
    await phone.pickDateTime("End", "09:00");
    await toggleCheckbox(phone, "Monday");
    await toggleCheckbox(phone, "Sunday");
    await expect(phone.getText("14 h · ends the next day (+1)")).toBeVisible();
    await phone.pressButton("Save");

    await expect
      .poll(async () => (await fetchWeek(hospital)).shifts)
      .toMatchObject([
        { startAt: "2040-03-05T16:00:00Z", endAt: "2040-03-06T06:00:00Z" },
        { startAt: "2040-03-11T16:00:00Z", endAt: "2040-03-12T06:00:00Z" },
      ]);
  });

  test("moving a shift's times into a clash is refused", async ({ hospital, openPhone }) => {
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
    await grantLeave(hospital, hospital.colleague, week.weekStart);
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

  test("one overlap refuses a whole bulk assignment", async ({ hospital, openPhone }) => {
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

  test("a Sunday night clashes with Monday of the next week", async ({ hospital, openPhone }) => {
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

  test("a clash in a hidden department shows only its times", async ({ hospital, openPhone }) => {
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
    await grantLeave(hospital, hospital.nurse, week.weekStart);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await openAssignSheet(phone, "08:00 – 16:00");
    await assignStaff(phone, "Zeynep Aydın");
    await expect(phone.getText("Zeynep Aydın: On leave")).toBeVisible();
    await phone.pressButton("Save anyway");

    await expect.poll(() => fetchRoles(hospital, week)).toEqual([["leader"]]);
    await expect(phone.getText("1 on leave")).toBeVisible();
  });

  test("a second leader is refused", async ({ hospital, openPhone }) => {
    const week = await createWeek(hospital, [{ leader: hospital.nurse }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await openAssignSheet(phone, "Mon 5 Mar");
    await phone.pressTab("Leader");
    await assignStaff(phone, "Mert Demir");

    await expect(phone.getText("A shift can have only one leader.")).toBeVisible();
  });

  test("the leader hands over to a participant and is removed", async ({ hospital, openPhone }) => {
    const { nurse, colleague } = hospital;
    const week = await createWeek(hospital, [{ leader: nurse, participants: [colleague] }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressRow("Mon 5 Mar");
    await phone.pressRow("Mert Demir");
    await phone.pressRow("Make leader");
    await phone.pressRow("Zeynep Aydın Participant");
    await phone.pressButton("Remove from shift");
    await phone.pressButton("Yes, remove");

    await expect
      .poll(async () => (await fetchWeek(hospital)).shifts[0]?.assignments)
      .toEqual([{ staffId: colleague.id, role: "leader" }]);
  });
});

test.describe("approval", () => {
  test("a submitted week that an admin approves is pushed to its staff", async ({
    hospital,
    openPhone,
  }) => {
    const week = await createWeek(hospital, [{ leader: hospital.nurse }]);
    const nursePhone = await openPhone(hospital.nurse);
    await waitForPushRegistration(nursePhone.page);
    const managerPhone = await openPhone(hospital.manager, getWeekPath(week));
    await managerPhone.pressButton("Submit");
    await managerPhone.pressButton("Submit for approval");

    const adminPhone = await openPhone(hospital.admin, "/approvals");
    await adminPhone.pressRow("Intensive Care");
    await adminPhone.pressButton("Approve and publish");

    await expect(managerPhone.getText("Published")).toBeVisible();
    await expect.poll(() => listPushes(nursePhone.page)).toMatchObject([{ category: "shifts" }]);
  });

  test("an edit returns a published week to draft while staff keep the published shift", async ({
    hospital,
    openPhone,
  }) => {
    const week = await publishWeek(
      hospital,
      await createWeek(hospital, [{ leader: hospital.nurse }]),
    );
    const nursePhone = await openPhone(hospital.nurse, "/shifts");
    const managerPhone = await openPhone(hospital.manager, getWeekPath(week));

    await managerPhone.pressRow("Mon 5 Mar");
    await managerPhone.pressButton("Edit shift");
    await managerPhone.fillField("Location", "Ward B");
    await managerPhone.pressButton("Save");
    await managerPhone.pressButton("Return to draft");

    await expect(managerPhone.getText("Draft")).toBeVisible();
    await expect(nursePhone.page.getByTestId("own-shift-card")).toHaveText(/Ward A.*Being revised/);
  });

  test("submitting is blocked at the shift that has no leader", async ({ hospital, openPhone }) => {
    const { nurse } = hospital;
    const week = await createWeek(hospital, [{ leader: nurse }, { day: 4, participants: [nurse] }]);
    const phone = await openPhone(hospital.manager, getWeekPath(week));

    await phone.pressButton("Submit");

    const sheet = phone.page.getByRole("dialog", { name: "1 shift has no leader" });
    await expect(sheet.getByRole("button")).toHaveText(["Fri 9 Mar · 08:00 – 16:00 · Ward A"]);
  });

  test("the submitter cannot approve", async ({ hospital, openPhone }) => {
    const week = await submitWeek(
      hospital,
      await createWeek(hospital, [{ leader: hospital.nurse }]),
    );

    const phone = await openPhone(hospital.manager, `/shift-weeks/${week.id}`);

    await expect(phone.getText(/^You submitted this week/)).toBeVisible();
    await expect(phone.getButton("Approve and publish")).toHaveCount(0);
  });

  test("a week that changed after it was opened cannot be approved unseen", async ({
    hospital,
    openPhone,
  }) => {
    const leader = hospital.nurse;
    const week = await submitWeek(hospital, await createWeek(hospital, [{ leader }]));
    const phone = await openPhone(hospital.admin, `/shift-weeks/${week.id}`);
    await phone.getButton("Approve and publish").waitFor();

    await submitWeek(hospital, await createWeek(hospital, [{ day: 1, leader }]));

    await expect(phone.getButton("I have checked the new version")).toBeVisible();
    await expect(phone.getButton("Approve and publish")).toHaveCount(0);
  });

  test("the approver of a revision sees what changed", async ({ hospital, openPhone }) => {
    await publishWeek(hospital, await createWeek(hospital, [{ leader: hospital.nurse }]));
    const week = await submitWeek(
      hospital,
      await createWeek(hospital, [{ day: 1, leader: hospital.colleague }]),
    );

    const phone = await openPhone(hospital.admin, `/shift-weeks/${week.id}`);

    await expect(phone.page.getByTestId("shift-change")).toHaveText([
      /Tue 6 Mar · 08:00 – 16:00.*Mert Demir added \(Leader\)/,
    ]);
  });

  test("a returned week shows its note in the planner", async ({ hospital, openPhone }) => {
    const week = await submitWeek(
      hospital,
      await createWeek(hospital, [{ leader: hospital.nurse }]),
    );
    const phone = await openPhone(hospital.admin, `/shift-weeks/${week.id}`);

    await phone.pressButton("Return");
    await phone.fillField("Note", "Monday is short");
    await phone.pressButton("Return the week");
    await phone.pressButton("Open in the planner");

    await expect(phone.getButton("Submit")).toBeVisible();
    await expect(phone.getText("Returned by Ayşe Yıldırım: Monday is short")).toBeVisible();
  });
});

test.describe("own shifts", () => {
  test("a published shift gets a reminder two hours before it starts", async ({
    hospital,
    openPhone,
  }) => {
    await publishWeek(hospital, await createWeek(hospital, [{ leader: hospital.nurse }]));

    const phone = await openPhone(hospital.nurse, "/tasks");

    await expect
      .poll(() => listReminders(phone.page))
      .toMatchObject([
        {
          fireAt: Date.parse("2040-03-05T03:00:00Z"),
          body: "08:00 – 16:00 · Intensive Care · Ward A",
        },
      ]);
  });

  test("a shift and its colleagues are readable offline without an earlier visit", async ({
    hospital,
    openPhone,
  }) => {
    const shift = { leader: hospital.colleague, participants: [hospital.nurse] };
    await publishWeek(hospital, await createWeek(hospital, [shift]));
    const phone = await openPhone(hospital.nurse, "/tasks");
    await expect.poll(() => listReminders(phone.page)).toHaveLength(1);

    await phone.goOffline();
    await phone.pressTab("Shifts");
    await phone.pressRow("08:00 – 16:00");

    await expect(phone.page.getByRole("dialog")).toHaveText(/Ward A.*Mert Demir.*Leader/);
  });
});

test.describe("offline assignments", () => {
  test("a clash on replay comes back as a notice that names it", async ({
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
