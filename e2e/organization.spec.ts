import { createUniqueEmail, listMails } from "./support/api";
import { expect, test } from "./support/fixtures";

test("an admin creates a department with a manager", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, "/departments");

  await phone.pressButton("New department");
  await phone.fillField("Department name", "Emergency");
  await phone.toggleOptions("Managers", "Mert Demir");
  await phone.pressButton("Save");
  await phone.getButton("Edit department").waitFor();
  await phone.pressButton("Back");

  await expect(phone.getButton(/Emergency.*Mert Demir/)).toBeVisible();
});

test("a duplicate department name is refused at the field", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/departments/${hospital.departmentId}`);

  await phone.pressButton("Edit department");
  await phone.fillField("Department name", "radiology");
  await phone.pressButton("Save");

  await expect(phone.getText("This name is already in use.")).toBeVisible();
});

test("an admin creates a team", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/departments/${hospital.departmentId}`);

  await phone.pressButton("New team");
  await phone.fillField("Team name", "Night team");
  await phone.toggleOptions("Members", "Mert Demir", "Zeynep Aydın");
  await phone.pressButton("Save");

  await expect(phone.getButton(/Night team.*2 people/)).toBeVisible();
});

test("an invite is e-mailed", async ({ hospital, openPhone }) => {
  const email = createUniqueEmail();
  const phone = await openPhone(hospital.admin, `/departments/${hospital.departmentId}`);

  await phone.pressButton("Invite a person");
  await phone.fillField("Full name", "İsmail Polat");
  await phone.fillField("E-mail", email);
  await phone.toggleOptions("Roles", "Technician");
  await phone.pressButton("Send invite");

  await expect
    .poll(() => listMails(email))
    .toMatchObject([{ subject: "Liman Hospital invited you to Koridor" }]);
});

test("a nurse has no access to the organisation", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, "/departments");

  await expect(phone.getText("No access")).toBeVisible();
});
