import { signUpFacility } from "./support/auth";
import { expect, test } from "./support/fixtures";
import { createFacility } from "./support/hospital";
import { createTicket, setLabourCost } from "./support/maintenance";
import { getRateTab } from "./support/reports";
import { createDoneTask, createTask } from "./support/tasks";

test("a first user who creates a facility gets zero counts", async ({ openPhone }) => {
  const phone = await openPhone(null);

  await signUpFacility(phone);

  await phone.getText("Set up Liman Clinic").waitFor();
  for (const name of ["Open tasks", "Overdue tasks", "Tasks done this month", "Open tickets"]) {
    await expect(phone.getButton(`${name}: 0`)).toBeVisible();
  }
});

test("each tab of a new facility shows its empty state", async ({ openPhone }) => {
  const phone = await openPhone(await createFacility());

  for (const [tab, emptyTitle] of Object.entries({
    Tasks: "No tasks yet",
    Shifts: "No departments yet",
    Maintenance: "No open tickets",
    Chat: "No chats yet",
  })) {
    await phone.pressTab(tab);
    await expect(phone.page.getByRole("heading", { name: emptyTitle })).toBeVisible();
  }
});

test("finishing a set-up step advances the checklist", async ({ openPhone }) => {
  const phone = await openPhone(await createFacility());

  await phone.pressRow("Add a department");
  await phone.fillField("Department name", "Emergency");
  await phone.pressButton("Save");
  await phone.getButton("Edit department").waitFor();
  await phone.pressButton("Back");

  await expect(phone.getText("1 of 5 steps done")).toBeVisible();
});

test("the checklist's staff step offers the spreadsheet import", async ({ openPhone }) => {
  const phone = await openPhone(await createFacility());

  await phone.pressRow("Invite your staff");
  await phone.pressRow("Import staff");

  await expect(phone.page).toHaveURL("/staff/import");
});

test("a hidden checklist stays hidden after a restart", async ({ openPhone }) => {
  const phone = await openPhone(await createFacility());

  await phone.pressButton("Hide the set-up list");
  await phone.pressButton("Hide");
  await phone.waitForSheetsToClose();
  await phone.restartApp();

  await phone.getButton("Open tasks: 0").waitFor();
  await expect(phone.getText("Set up Liman Hospital")).toBeHidden();
});

for (const [label, createRecord] of [
  ["Open tasks", createTask],
  ["Open tickets", createTicket],
] as const) {
  test(`the count of "${label}" updates live`, async ({ hospital, openPhone }) => {
    const phone = await openPhone(hospital.manager);
    await phone.getButton(`${label}: 0`).waitFor();

    await createRecord(hospital);

    await expect(phone.getButton(`${label}: 1`)).toBeVisible();
  });
}

test("each of a nurse's task counts opens the tasks that it counts", async ({
  hospital,
  openPhone,
}) => {
  await createTask(hospital, { title: "Count linen" });
  await createTask(hospital, { title: "Check oxygen", dueAt: "2024-03-05T09:00:00Z" });
  await createDoneTask(hospital, { title: "Log temperatures" });
  await createTask(hospital, { assigneeId: hospital.colleague.id });
  const phone = await openPhone(hospital.nurse);

  for (const [figure, expectedTitles] of Object.entries({
    "Overdue tasks: 1": [/Check oxygen/],
    "Tasks done this month: 1": [/Log temperatures/],
    "Open tasks: 2": [/Check oxygen/, /Count linen/],
  })) {
    await phone.pressTab("Home");
    await phone.pressButton(figure);
    await expect(
      phone.page.getByTestId("task-card").and(phone.page.getByRole("button")),
    ).toHaveText(expectedTitles);
  }
});

test("a count clears the filter and search that its tab was left with", async ({
  hospital,
  openPhone,
}) => {
  await createTask(hospital);
  const phone = await openPhone(hospital.manager, "/tasks");
  await phone.pressButton("Mine");
  await phone.pressButton("Search");
  await phone.page.getByRole("searchbox").fill("linen");
  await phone.pressTab("Home");

  await phone.pressButton("Open tasks: 1");

  await expect(phone.getButton(/Restock the crash cart/)).toBeVisible();
});

test("the fault count opens the tickets of a tab that was left on its calendar", async ({
  hospital,
  openPhone,
}) => {
  await createTicket(hospital);
  const phone = await openPhone(hospital.technician, "/maintenance");
  await phone.pressTab("Calendar");
  await phone.pressTab("Home");

  await phone.pressButton("Open tickets: 1");

  await expect(phone.getButton(/Infusion pump 12/)).toBeVisible();
});

test("a department's completion opens a report that agrees", async ({ hospital, openPhone }) => {
  const dueAt = new Date().toISOString();
  await createDoneTask(hospital, { dueAt });
  await createTask(hospital, { dueAt });
  await createTask(hospital, { dueAt, departmentId: hospital.otherDepartmentId, assigneeId: null });
  const phone = await openPhone(hospital.admin);

  await phone.pressButton("Intensive Care, task completion this month: 50%");

  await expect(getRateTab(phone, "Completion")).toHaveAccessibleName("Completion 50% 1 of 2");
});

test("a department's cost opens the tickets behind it", async ({ hospital, openPhone }) => {
  await setLabourCost(hospital, await createTicket(hospital), "500");
  const otherTicket = { asset: "X-ray tube", departmentId: hospital.otherDepartmentId };
  await setLabourCost(hospital, await createTicket(hospital, otherTicket), "900");
  const phone = await openPhone(hospital.admin);

  await phone.pressButton("Intensive Care, maintenance cost this month: ₺500");

  await expect(phone.getButton(/Infusion pump 12|X-ray tube/)).toHaveText([/Infusion pump 12/]);
});

test("offline, Home shows the last figures and their time", async ({ hospital, openPhone }) => {
  await createTask(hospital);
  const phone = await openPhone(hospital.manager);
  await phone.pressButton("Open tasks: 1");
  await phone.goOffline();

  await phone.pressTab("Home");

  await expect(phone.getText(/^Last updated .*\d\d:\d\d$/)).toBeVisible();
  await expect(phone.getButton("Open tasks: 1")).toBeVisible();
});

test("each shortcut opens its screen", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse);

  for (const [shortcut, expectedPath] of Object.entries({
    "My profile": `/staff/${hospital.nurse.id}`,
    "Report fault": "/tickets/new",
    Leave: "/leave",
    Staff: "/staff",
    Settings: "/settings",
  })) {
    await phone.pressButton(shortcut);
    await expect(phone.page).toHaveURL(expectedPath);
    await phone.pressButton("Back");
  }
});
