import { expect, test } from "./support/fixtures";
import { buildOneDayPeriod, createApprovedLeave } from "./support/leave";
import { listReminders } from "./support/notifications";
import { createWeek, getUpcomingWeekStart, publishWeek } from "./support/shifts";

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

test.describe("leave on the first of two shifts", () => {
  const weekStart = getUpcomingWeekStart(2);
  const leavePeriod = buildOneDayPeriod(weekStart);

  test.beforeEach(async ({ hospital }) => {
    const leader = hospital.nurse;
    const shifts = [{ leader }, { day: 1, start: "09:00", end: "17:00", leader }];
    await publishWeek(hospital, await createWeek(hospital, shifts, { weekStart }));
  });

  test("marks that shift in the list", async ({ hospital, openPhone }) => {
    await createApprovedLeave(hospital, leavePeriod);

    const phone = await openPhone(hospital.nurse, "/shifts");

    await expect(phone.page.getByTestId("own-shift-card")).toHaveText([/On leave$/, /Leader$/]);
  });

  test("makes Home show the second shift", async ({ hospital, openPhone }) => {
    await createApprovedLeave(hospital, leavePeriod);

    const phone = await openPhone(hospital.nurse);

    await expect(phone.page.getByTestId("next-shift-card")).toContainText("09:00");
  });

  test("cancels that shift's reminder", async ({ hospital, openPhone }) => {
    const phone = await openPhone(hospital.nurse, "/tasks");
    await expect.poll(() => listReminders(phone.page)).toHaveLength(2);
    const [, secondReminder] = await listReminders(phone.page);

    await createApprovedLeave(hospital, leavePeriod);

    await expect.poll(() => listReminders(phone.page)).toEqual([secondReminder]);
  });
});
