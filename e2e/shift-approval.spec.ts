import { expect, test } from "./support/fixtures";
import { listPushes, waitForPushRegistration } from "./support/notifications";
import { createWeek, getWeekPath, publishWeek, submitWeek } from "./support/shifts";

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
  await expect(sheet.getByRole("button")).toHaveText(["Fri 9 Mar · 08:00 – 16:00 Ward A"], {
    useInnerText: true,
  });
});

test("the submitter cannot approve", async ({ hospital, openPhone }) => {
  const week = await submitWeek(hospital, await createWeek(hospital, [{ leader: hospital.nurse }]));

  const phone = await openPhone(hospital.manager, `/shift-weeks/${week.id}`);

  await expect(phone.getText(/^You submitted this schedule/)).toBeVisible();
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
  const week = await submitWeek(hospital, await createWeek(hospital, [{ leader: hospital.nurse }]));
  const phone = await openPhone(hospital.admin, `/shift-weeks/${week.id}`);

  await phone.pressButton("Return");
  await phone.fillField("Note", "Monday is short");
  await phone.pressButton("Return for changes");
  await phone.pressButton("Open in the planner");

  await expect(phone.getButton("Submit")).toBeVisible();
  await expect(phone.getText("Returned by Ayşe Yıldırım: Monday is short")).toBeVisible();
});
