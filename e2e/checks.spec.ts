import { createFridgeCheck, enterTemperature } from "./support/checks";
import { readSharedFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { createTask } from "./support/tasks";

test("a manager sets up a preset in four taps from Home", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager);

  await phone.pressTab("Tasks");
  await phone.pressButton("Set up a repeating task");
  await phone.pressRow("Crash cart check");
  await phone.pressButton("Save");

  await expect(
    phone.getText("Intensive Care · Every day at 08:00 · Whoever is on shift"),
  ).toBeVisible();
});

test("two people answering different items offline finish one check", async ({
  hospital,
  openPhone,
}) => {
  const templateId = await createFridgeCheck(hospital);
  const nursePhone = await openPhone(hospital.nurse);
  const colleaguePhone = await openPhone(hospital.colleague);
  for (const phone of [nursePhone, colleaguePhone]) {
    await phone.getText("Medicine fridge").waitFor();
    await phone.goOffline();
    await phone.pressRow("Medicine fridge");
  }

  await enterTemperature(nursePhone, "4,5");
  await colleaguePhone.page.getByRole("radio", { name: "Door closes fully: Pass" }).click();
  await Promise.all([nursePhone.goOnline(), colleaguePhone.goOnline()]);

  await nursePhone.getText("2 of 2").waitFor();
  await nursePhone.openLink(`/task-templates/${templateId}`);
  await expect(
    nursePhone.getButton(
      /\d\d:\d\d, 4\.5 °C, (Zeynep Aydın, Mert Demir|Mert Demir, Zeynep Aydın)$/,
    ),
  ).toBeVisible();
});

test("a value out of range offers a fault report that is filled in", async ({
  hospital,
  openPhone,
}) => {
  await createFridgeCheck(hospital);
  const phone = await openPhone(hospital.nurse);
  await phone.pressRow("Medicine fridge");
  await enterTemperature(phone, "9.4");

  await phone.pressRow("Above the range");

  await expect(phone.page.locator("textarea")).toHaveValue(
    "Medicine fridge · Temperature: 9.4 °C · Expected 2 – 8 °C",
  );
});

test("the monthly log is shared as a PDF", async ({ hospital, openPhone }) => {
  const phone = await openPhone(
    hospital.manager,
    `/task-templates/${await createFridgeCheck(hospital)}`,
  );

  const file = await readSharedFile(phone.getButton("PDF to sign"));

  expect(file.buffer.toString("latin1", 0, 5)).toBe("%PDF-");
});

test("a duplicated task takes a new checklist item", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, `/tasks/${await createTask(hospital)}`);
  await phone.pressButton("More actions");
  await phone.pressRow("Duplicate");

  await phone.pressButton("Add an item");
  await phone.fillField("What is checked", "Top drawer");
  await phone.pressButton("Done");
  await phone.waitForSheetsToClose();
  await phone.pressButton("Save");

  await expect(phone.getButton("1 item left")).toBeDisabled();
});
