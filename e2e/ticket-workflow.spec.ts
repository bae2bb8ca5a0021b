import { sendMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";
import {
  addMaterial,
  addPhotos,
  createStartedTicket,
  createTicket,
  fetchTicket,
  setLabourCost,
  setTicketStatus,
  submitMaterial,
} from "./support/maintenance";
import type { Phone } from "./support/phone";

async function submitNote(phone: Phone, note: string) {
  const sheet = phone.page.getByRole("dialog");
  await sheet.getByRole("textbox").fill(note);
  await sheet.getByRole("button").click();
  await phone.waitForSheetsToClose();
}

test("a ticket that is taken, started, resolved and closed offline arrives closed", async ({
  hospital,
  openPhone,
}) => {
  const ticketId = await createTicket(hospital);
  const phone = await openPhone(hospital.technician, "/maintenance");
  await phone.getText("Infusion pump 12").waitFor();
  await phone.goOffline();

  await phone.pressRow("Infusion pump 12");
  await phone.pressButton("Take this ticket");
  await phone.pressButton("Start work");
  await phone.pressButton("Resolve");
  await submitNote(phone, "Replaced the cable");
  await phone.pressButton("Close ticket");
  await phone.pressButton("Yes, close it");
  await phone.goOnline();

  await expect
    .poll(() => fetchTicket(hospital, ticketId))
    .toMatchObject({ status: "closed", resolution: "Replaced the cable" });
});

test("a photo that a technician adds offline arrives", async ({ hospital, openPhone }) => {
  const ticketId = await createStartedTicket(hospital);
  const phone = await openPhone(hospital.technician, `/tickets/${ticketId}`);
  await phone.getButton("Add a photo").waitFor();
  await phone.goOffline();

  await addPhotos(phone, 1);
  await phone.getButton("Photo 1").waitFor();
  await phone.goOnline();

  await expect
    .poll(async () => (await fetchTicket(hospital, ticketId)).photos)
    .toMatchObject([{ addedBy: hospital.technician.id }]);
});

test("a cost that arrives after the ticket was closed is rejected with a notice", async ({
  hospital,
  openPhone,
}) => {
  const ticketId = await createStartedTicket(hospital);
  await setTicketStatus(hospital, ticketId, "resolved", "Replaced the sensor");
  const phone = await openPhone(hospital.manager, "/maintenance?status=resolved");
  await phone.pressRow("Infusion pump 12");
  await phone.getButton("Add material").waitFor();
  await phone.goOffline();
  await submitMaterial(phone, "1", "10");
  await setTicketStatus(hospital, ticketId, "closed");

  await phone.goOnline();

  await expect(phone.getText("This ticket is closed, so your change was not saved.")).toBeVisible();
  await expect(phone.getButton("Add material")).toBeHidden();
});

test("a reopened ticket can be put on hold", async ({ hospital, openPhone }) => {
  const ticketId = await createStartedTicket(hospital);
  await setTicketStatus(hospital, ticketId, "resolved", "Replaced the sensor");
  const phone = await openPhone(hospital.technician, `/tickets/${ticketId}`);

  await phone.pressButton("Reopen");
  await submitNote(phone, "");
  await phone.pressButton("Put on hold");
  await submitNote(phone, "Waiting for a part");

  await expect
    .poll(() => fetchTicket(hospital, ticketId))
    .toMatchObject({ status: "on_hold", resolution: null });
});

test("a manager assigns a technician", async ({ hospital, openPhone }) => {
  const ticketId = await createTicket(hospital);
  const phone = await openPhone(hospital.manager, `/tickets/${ticketId}`);

  await phone.pressButton("Assign technician");
  await phone.chooseOption("Okan Koç");

  await expect
    .poll(() => fetchTicket(hospital, ticketId))
    .toMatchObject({ status: "assigned", technicianId: hospital.technician.id });
});

test("an edit keeps a change that was made while the form was open", async ({
  hospital,
  openPhone,
}) => {
  const recordId = await createTicket(hospital);
  const phone = await openPhone(hospital.admin, `/tickets/${recordId}/edit`);
  await phone.pressTab("High");
  await hospital.manager.sendItem({
    kind: "ticket.update",
    recordId,
    payload: { asset: "Pump 21" },
  });

  await phone.pressButton("Save");

  await expect
    .poll(() => fetchTicket(hospital, recordId))
    .toMatchObject({ asset: "Pump 21", urgency: "high" });
});

test("the department and status filters narrow the list", async ({ hospital, openPhone }) => {
  await createTicket(hospital);
  await createStartedTicket(hospital, { asset: "Ventilator 3" });
  await createStartedTicket(hospital, { asset: "MRI", departmentId: hospital.otherDepartmentId });
  const phone = await openPhone(hospital.admin, "/maintenance");

  await phone.pressButton("Department");
  await phone.chooseOption("Intensive Care");
  await phone.pressButton("Status");
  await phone.chooseOption("In progress");

  await expect(phone.page.getByTestId("ticket-card")).toHaveText([/Ventilator 3/]);
});

test("the list behind Home's cost figure adds up to it", async ({ hospital, openPhone }) => {
  await setLabourCost(hospital, await createTicket(hospital), "500");
  await addMaterial(hospital, await createTicket(hospital, { asset: "Ventilator 3" }));
  await createTicket(hospital, { asset: "Door handle" });
  const phone = await openPhone(hospital.manager, "/maintenance?segment=calendar&isMine=true");
  await phone.pressTab("Home");

  await phone.pressRow("₺651");

  await expect(phone.page.getByTestId("cost-period")).toContainText("₺651.00");
  await expect(phone.page.getByTestId("ticket-card")).toHaveText([/₺151.00/, /₺500.00/]);
});

test("the reporter messages the technician, and goes back to the ticket", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, `/tickets/${await createStartedTicket(hospital)}`);

  await phone.pressButton("Message Okan Koç");
  await sendMessage(phone, "The pump is in room 4.");
  await phone.getText("The pump is in room 4.").waitFor();
  await phone.pressButton("Back");

  await expect(phone.getText("Ticket 1")).toBeVisible();
});
