import { listMails } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createStartedTicket, fetchTicket } from "./support/maintenance";
import type { Phone } from "./support/phone";
import { chooseProfileAction, createInvite, createSoleTeamTask, toggleRole } from "./support/staff";
import { createTask } from "./support/tasks";

const LAST_ADMIN_MESSAGE = /The facility needs at least one active admin/;

async function readStorageKeys(phone: Phone) {
  return Object.keys(await phone.readDeviceStorage()).join();
}

test("an admin moves a nurse to another department", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}`);

  await chooseProfileAction(phone, "Edit profile");
  await phone.selectOption("Department", "Radiology");
  await phone.pressButton("Save");

  await phone.getButton("More actions").waitFor();
  await expect(phone.getText("Radiology")).toBeVisible();
});

test("another person's e-mail address is rejected at the field", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}/edit`);

  await phone.fillField("E-mail", hospital.colleague.email);
  await phone.pressButton("Save");
  await phone.pressButton("Change address");

  await expect(phone.getText("Someone already uses this address.")).toBeVisible();
});

test("a nurse who is made a manager can create tasks at once", async ({ hospital, openPhone }) => {
  const nursePhone = await openPhone(hospital.nurse, "/tasks");
  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}`);

  await chooseProfileAction(phone, "Change roles");
  await toggleRole(phone, "Manager");
  await phone.pressButton("Save");

  await expect(nursePhone.getButton("Create a task")).toBeVisible();
});

test("the last admin cannot be deactivated", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/staff/${hospital.admin.id}`);

  await chooseProfileAction(phone, "Deactivate account");

  await expect(phone.getText(LAST_ADMIN_MESSAGE)).toBeVisible();
  await expect(phone.getButton("Deactivate account")).toBeDisabled();
});

test("a task leaves the open work once the admin reassigns it", async ({ hospital, openPhone }) => {
  await createTask(hospital);
  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}/deactivation`);

  await phone.pressRow("Restock the crash cart");
  await phone.pressButton("More actions");
  await phone.pressRow("Reassign");
  await phone.chooseOption("Mert Demir");
  await phone.pressButton("Back");

  await expect(phone.getText("No open tasks, tickets or future shifts.")).toBeVisible();
});

test("an admin gives all of a nurse's tasks to a colleague", async ({ hospital, openPhone }) => {
  await createTask(hospital);
  await createTask(hospital, { title: "Count the linen" });
  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}/deactivation`);

  await phone.pressButton("Reassign all tasks");
  await phone.page.getByRole("radio", { name: "Mert Demir" }).click();
  await phone.pressButton("Reassign");

  await phone.getText("No open tasks, tickets or future shifts.").waitFor();
  expect(
    await hospital.admin.callApi("GET", `/staff/${hospital.colleague.id}/open-work`),
  ).toHaveProperty("tasks.length", 2);
});

test("an admin gives all of a technician's tickets to another", async ({ hospital, openPhone }) => {
  const ticketId = await createStartedTicket(hospital);
  const successor = await hospital.inviteUser("Can Yıldız", null, "technician");
  const phone = await openPhone(hospital.admin, `/staff/${hospital.technician.id}/deactivation`);

  await phone.pressButton("Reassign all tickets");
  await phone.page.getByRole("radio", { name: "Can Yıldız" }).click();
  await phone.pressButton("Reassign");

  await phone.getText("No open tasks, tickets or future shifts.").waitFor();
  expect(await fetchTicket(hospital, ticketId)).toMatchObject({ technicianId: successor.id });
});

test("an admin deactivates a nurse", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}/deactivation`);

  await phone.pressButton("Deactivate account");
  await phone.pressButton("Deactivate");

  await expect(phone.getText("Zeynep Aydın is deactivated.")).toBeVisible();
});

test.describe("when a nurse who was deactivated while offline reconnects", () => {
  const deactivatedTest = test.extend<{ phone: Phone }>({
    phone: async ({ hospital, openPhone }, provide) => {
      const phone = await openPhone(hospital.nurse, "/tasks");
      await expect.poll(() => readStorageKeys(phone)).toContain(hospital.nurse.id);
      await phone.goOffline();
      await hospital.admin.callApi("POST", `/staff/${hospital.nurse.id}/deactivate`);
      await phone.goOnline();
      await provide(phone);
    },
  });

  deactivatedTest("she is signed out", async ({ phone }) => {
    await expect(phone.getText(/Your account has been deactivated/)).toBeVisible();
  });

  deactivatedTest("her phone's store is erased", async ({ hospital, phone }) => {
    await expect.poll(() => readStorageKeys(phone)).not.toContain(hospital.nurse.id);
  });
});

test("an admin finds a deactivated nurse and reactivates her", async ({ hospital, openPhone }) => {
  await hospital.admin.callApi("POST", `/staff/${hospital.nurse.id}/deactivate`);
  const phone = await openPhone(hospital.admin, "/staff");

  await phone.pressButton("Status");
  await phone.chooseOption("Deactivated");
  await phone.pressRow("Zeynep Aydın");
  await phone.pressButton("Reactivate account");

  await expect(phone.getButton("Send a message")).toBeVisible();
});

test("an admin resends an invite", async ({ hospital, openPhone }) => {
  const invite = await createInvite(hospital, "İsmail Polat");
  const phone = await openPhone(hospital.admin, `/staff/${invite.id}`);

  await phone.pressButton("Resend invite");

  await expect.poll(() => listMails(invite.email)).toHaveLength(2);
});

test("removing the technician role counts the open tickets and offers reassignment", async ({
  hospital,
  openPhone,
}) => {
  const ticketId = await createStartedTicket(hospital, { urgency: "critical" });
  const successor = await hospital.inviteUser("Can Yıldız", null, "technician");
  const phone = await openPhone(hospital.admin, `/staff/${hospital.technician.id}/roles`);

  await toggleRole(phone, "Technician");
  await phone.getText(/They hold 1 open ticket\. Critical: 1\./).waitFor();
  await phone.pressButton("Reassign all tickets");
  await phone.page.getByRole("radio", { name: "Can Yıldız" }).click();
  await phone.pressButton("Reassign");

  await expect(phone.getText(/They hold/)).toBeHidden();
  expect(await fetchTicket(hospital, ticketId)).toMatchObject({ technicianId: successor.id });
});

test("deactivating a team's last member lists the team and its task", async ({
  hospital,
  openPhone,
}) => {
  await createSoleTeamTask(hospital);

  const phone = await openPhone(hospital.admin, `/staff/${hospital.nurse.id}/deactivation`);

  await expect(phone.getText(/only member of the team Sterilisation/)).toBeVisible();
  await expect(phone.getText("Restock the crash cart")).toBeVisible();
});
