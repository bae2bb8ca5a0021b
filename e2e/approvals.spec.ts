import { getWeekStart } from "@/lib/dates/local-date";

import { createCoverRequest } from "./support/cover";
import { YEAR } from "./support/dates";
import { expect, test } from "./support/fixtures";
import { buildOneDayPeriod, requestLeave } from "./support/leave";
import { createPrivacyRequest } from "./support/privacy";
import { createWeek, submitWeek } from "./support/shifts";

test("Home counts a new request without a refresh", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager);
  await phone.getText("Overdue").waitFor();

  await requestLeave(hospital.nurse);

  await expect(phone.getText("1 leave request")).toBeVisible();
});

test("an approved request leaves the list", async ({ hospital, openPhone }) => {
  await requestLeave(hospital.nurse);
  const phone = await openPhone(hospital.manager);
  await phone.pressRow("Waiting for your approval");

  await phone.pressRow("Zeynep Aydın");
  await phone.pressButton("Approve");
  await phone.pressButton("Approve leave");
  await phone.pressButton("Back");

  await expect(phone.page.getByRole("heading", { name: "Nothing is waiting" })).toBeVisible();
});

test("a filter narrows the list to one kind", async ({ hospital, openPhone }) => {
  await requestLeave(hospital.nurse);
  await createPrivacyRequest(hospital.colleague, "data");
  await submitWeek(hospital, await createWeek(hospital, [{ leader: hospital.nurse }]));
  const phone = await openPhone(hospital.admin, "/approvals");
  await phone.getButton("All · 3").waitFor();

  await phone.pressButton("Shifts · 1");

  await expect(phone.page.getByTestId("approval-card")).toHaveText([/5 – 11 Mar · 1 of 3 filled/]);
});

test("a cover request opens its offers", async ({ hospital, openPhone }) => {
  await createCoverRequest(hospital, { volunteers: [hospital.colleague] });
  const phone = await openPhone(hospital.manager, "/approvals");

  await phone.pressRow("08:00 – 16:00 · Ward A");

  await expect(phone.getText("Mert Demir")).toBeVisible();
});

test("a shift week opens its review", async ({ hospital, openPhone }) => {
  const week = await submitWeek(hospital, await createWeek(hospital, [{ leader: hospital.nurse }]));
  const phone = await openPhone(hospital.admin, "/approvals");

  await phone.pressRow("Intensive Care");

  await expect(phone.page).toHaveURL(`/shift-weeks/${week.id}`);
});

test("the approver sees the shifts during the leave", async ({ hospital, openPhone }) => {
  const weekStart = getWeekStart(`${YEAR + 1}-03-15`);
  await createWeek(hospital, [{ leader: hospital.nurse }], { weekStart });
  const requestId = await requestLeave(hospital.nurse, buildOneDayPeriod(weekStart));

  const phone = await openPhone(hospital.manager, `/leave/${requestId}`);

  await expect(phone.getText(/08:00 – 16:00$/)).toBeVisible();
});
