import { addLocalMonths, getMonthStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";

import { TIME_ZONE } from "./support/dates";
import { expect, test } from "./support/fixtures";
import { createPlan } from "./support/maintenance";

const CALENDAR_PATH = "/maintenance?segment=calendar";

function getNextMonthStart() {
  return addLocalMonths(getMonthStart(getLocalDate(Date.now(), TIME_ZONE)), 1);
}

test("a plan that is due today puts its ticket in the calendar", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.manager, CALENDAR_PATH);

  await phone.pressButton("New plan");
  await phone.fillField("Asset or location", "Backup generator");
  await phone.selectOption("Category", "Electrical");
  await phone.pressButton("Save");
  await phone.getText("Every month").waitFor();
  await phone.pressButton("Back");
  await phone.pressButton(/Backup generator #1/);

  await expect(phone.getText("The maintenance plan opened this ticket")).toBeVisible();
});

test("a paused plan leaves the calendar", async ({ hospital, openPhone }) => {
  await createPlan(hospital, { nextDue: getNextMonthStart() });
  const phone = await openPhone(hospital.technician, CALENDAR_PATH);
  await phone.pressButton("Next month");
  await phone.pressRow("Backup generator");

  await phone.pressButton("Pause");
  await phone.pressButton("Back");

  await expect(phone.getText("No maintenance on this day")).toBeVisible();
});

test("a technician changes a plan's interval", async ({ hospital, openPhone }) => {
  await createPlan(hospital);
  const phone = await openPhone(hospital.technician, CALENDAR_PATH);
  await phone.pressButton("All plans");
  await phone.pressRow("Backup generator");

  await phone.pressButton("Edit plan");
  await phone.pressTab("Months");
  await phone.pressButton("3 months");
  await phone.pressButton("Save");

  await expect(phone.getText("Every 3 months")).toBeVisible();
});
