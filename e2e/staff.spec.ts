import { createTestPhoto, pickFiles } from "./support/files";
import { expect, test } from "./support/fixtures";
import { createInvite, extendDirectory } from "./support/staff";

test("a search narrows the directory", async ({ hospital, openPhone }) => {
  await createInvite(hospital, "İsmail Polat");
  const phone = await openPhone(hospital.nurse, "/staff");
  await phone.getText("Mert Demir").waitFor();

  await phone.page.getByRole("searchbox").fill("ism");

  await expect(phone.getText("Mert Demir")).toBeHidden();
  await expect(phone.getText("İsmail Polat")).toBeVisible();
});

test("a directory of 2,000 people mounts under 40 rows", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/staff");

  await extendDirectory(phone, 2000);

  await expect(phone.getText("Nurse 1")).toBeVisible();
  expect(await phone.page.getByText(/^Nurse \d+$/).count()).toBeLessThan(40);
});

test("a manager sees a nurse's contact details, leave and evaluations", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.manager, "/staff");

  await phone.pressRow("Zeynep Aydın");

  await expect(phone.getText(hospital.nurse.email)).toBeVisible();
  await expect(phone.getText(/^(Leave|Absences|Evaluations)$/)).toHaveCount(3);
});

test("a colleague sees no private section of a profile", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.colleague, `/staff/${hospital.nurse.id}`);

  await expect(phone.page.getByRole("heading")).toHaveText(["Profile", "Zeynep Aydın"]);
});

test("a profile opens a direct chat", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.colleague, `/staff/${hospital.nurse.id}`);

  await phone.pressButton("Send a message");

  await expect(phone.page).toHaveURL(/\/chat\/[\w-]+$/);
});

test("a profile opens offline", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, "/staff");
  await phone.goOffline();

  await phone.pressRow("Zeynep Aydın");

  await expect(phone.page.getByRole("heading", { name: "Zeynep Aydın" })).toBeVisible();
});

test("a nurse adds her own phone number", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, `/staff/${hospital.nurse.id}`);

  await phone.pressRow("Add your number");
  await phone.fillField("Phone", "(500) 555-0100");
  await phone.pressButton("Save");

  await expect(phone.getText("0500 555 01 00")).toBeVisible();
});

test("a nurse's new photo appears in a colleague's directory", async ({ hospital, openPhone }) => {
  const colleaguePhone = await openPhone(hospital.colleague, "/staff");
  const phone = await openPhone(hospital.nurse, `/staff/${hospital.nurse.id}`);

  await phone.pressButton("Change photo");
  await pickFiles(phone.page, "library", [createTestPhoto()]);

  await expect(colleaguePhone.getButton(/Zeynep Aydın/).locator("img")).toBeVisible();
});
