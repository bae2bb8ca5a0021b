import { expect, test } from "./support/fixtures";
import { addMaterial, createTicket, setLabourCost } from "./support/maintenance";
import { DUE_IN_MARCH, getBar, getRateTab, MARCH_REPORT_PATH } from "./support/reports";
import { createWeek, publishWeek } from "./support/shifts";
import { createDoneTask, createTask, setTaskStatus } from "./support/tasks";

test("a nurse's link to Reports shows no access", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/reports");

  await expect(phone.getText("No access")).toBeVisible();
});

test("completion leaves out cancelled and undated tasks", async ({ hospital, openPhone }) => {
  await createDoneTask(hospital, { dueAt: DUE_IN_MARCH });
  await createTask(hospital, { dueAt: DUE_IN_MARCH });
  await setTaskStatus(hospital, await createTask(hospital, { dueAt: DUE_IN_MARCH }), "cancelled");
  await createTask(hospital);

  const phone = await openPhone(hospital.manager, MARCH_REPORT_PATH);
  await phone.pressTab("Person");

  await expect(getRateTab(phone, "Completion")).toHaveAccessibleName("Completion 50% 1 of 2");
  await expect(getBar(phone, "Zeynep Aydın: 50%, 1 of 2 done · 100% on time")).toBeVisible();
});

test("picked dates end at midnight in the facility's zone", async ({ hospital, openPhone }) => {
  await createDoneTask(hospital, { dueAt: "2040-03-31T23:30:00+03:00" });
  await createTask(hospital, { dueAt: "2040-04-01T00:30:00+03:00" });
  const phone = await openPhone(hospital.manager, "/reports");

  await phone.pressButton("Last 6 weeks");
  await phone.page.getByRole("radio", { name: "Choose dates" }).click();
  await phone.pickDateTime("First day", "2040-03-01");
  await phone.pickDateTime("Last day", "2040-03-31");
  await phone.pressButton("Show report");

  await expect(getRateTab(phone, "Completion")).toHaveAccessibleName("Completion 100% 1 of 1");
});

test("an empty range shows dashes, never 0%", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, MARCH_REPORT_PATH);

  await expect(getRateTab(phone, "On time")).toHaveAccessibleName("On time — No data");
  await expect(phone.getText("Nothing in this period")).toBeVisible();
});

test("touching a column of the shift fill chart reads its week", async ({
  hospital,
  openPhone,
}) => {
  const shift = { headcount: 4, leader: hospital.nurse };
  await publishWeek(hospital, await createWeek(hospital, [shift]));
  await publishWeek(
    hospital,
    await createWeek(hospital, [{ ...shift, headcount: 1 }], { weekStart: "2040-03-12" }),
  );
  const phone = await openPhone(hospital.manager, MARCH_REPORT_PATH);

  await getRateTab(phone, "Shift fill 40% 2 of 5").click();
  await phone.pressButton(/^5 – 11 Mar 2040/);

  await expect(phone.getText("25% · 1 of 4 places filled")).toBeVisible();
});

test("a ticket with three material lines counts its labour once", async ({
  hospital,
  openPhone,
}) => {
  const ticketId = await createTicket(hospital);
  await setLabourCost(hospital, ticketId, "500");
  for (const unitCost of ["75.50", "10", "0.25"])
    await addMaterial(hospital, ticketId, { unitCost });
  const phone = await openPhone(hospital.admin, "/reports");
  await expect(getBar(phone, "Intensive Care: ₺671.50, 1 ticket")).toBeVisible();

  await phone.pressTab("Category");

  await expect(getBar(phone, "Medical device: ₺671.50, 1 ticket")).toBeVisible();
});

test("a report that was opened offline loads on reconnecting", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager);
  await phone.goOffline();
  await phone.pressButton("Reports");
  await expect(phone.getText("This needs a connection")).toBeVisible();

  await phone.goOnline();

  await expect(phone.getText("Nothing in this period")).toBeVisible();
});
