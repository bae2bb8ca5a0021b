import type { PageTicketRead } from "@/api/generated/api.schemas";

import { expect, test } from "./support/fixtures";
import {
  addMaterial,
  addPhotos,
  createStartedTicket,
  createTicket,
  fetchTicket,
} from "./support/maintenance";
import type { Phone } from "./support/phone";

async function fillReport(phone: Phone, asset: string) {
  await phone.fillField("Asset or location", asset);
  await phone.selectOption("Category", "Plumbing");
}

test("a critical report with a photo appears first on the technician's phone", async ({
  hospital,
  openPhone,
}) => {
  await createTicket(hospital);
  const technicianPhone = await openPhone(hospital.technician, "/maintenance");
  const nursePhone = await openPhone(hospital.nurse, "/maintenance");

  await nursePhone.pressButton("Report a fault");
  await fillReport(nursePhone, "Sink in room 4");
  await addPhotos(nursePhone, 1);
  await nursePhone.getButton("Photo 1").waitFor();
  await nursePhone.pressTab("Critical");
  await nursePhone.pressButton("Send report");

  await expect(technicianPhone.page.getByTestId("ticket-card")).toHaveText([
    /Sink in room 4/,
    /Infusion pump 12/,
  ]);
  await technicianPhone.pressRow("Sink in room 4");
  await expect(technicianPhone.getButton("Photo 1").locator("img")).toBeVisible();
});

test("a suggested asset points out its open ticket", async ({ hospital, openPhone }) => {
  await createTicket(hospital);
  const phone = await openPhone(hospital.colleague, "/tickets/new");

  await phone.fillField("Asset or location", "infu");
  await phone.pressButton("Infusion pump 12");
  await phone.pressRow("Ticket 1 is already open for this asset");

  await expect(phone.getText("Zeynep Aydın reported the fault")).toBeVisible();
});

test("an offline report with photos survives a restart and arrives once", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(hospital.nurse, "/tickets/new");
  await fillReport(phone, "Sink in room 4");
  await phone.goOffline();
  await addPhotos(phone, 2);
  await phone.getButton("Photo 2").waitFor();
  await phone.pressButton("Send report");
  await phone.getText("Fault report").waitFor();

  await phone.restartApp();
  await expect(phone.getText(/^This report has not reached anyone yet/)).toBeVisible();
  await phone.goOnline();

  await expect(phone.getText("Ticket 1")).toBeVisible();
  const { items } = await hospital.admin.callApi<PageTicketRead>("GET", "/tickets");
  expect(items.map(({ asset, photos }) => [asset, photos.length])).toEqual([["Sink in room 4", 2]]);
});

test("a sixth photo is blocked", async ({ hospital, openPhone }) => {
  const ticketId = await createTicket(hospital);
  const phone = await openPhone(hospital.nurse, `/tickets/${ticketId}`);

  await addPhotos(phone, 6);

  await expect(phone.getText("A ticket holds 5 photos. Remove one to add another.")).toBeVisible();
  await expect(phone.getButton("Add a photo")).toBeHidden();
  await expect.poll(async () => (await fetchTicket(hospital, ticketId)).photos).toHaveLength(5);
});

test("a photo opens in the viewer at its position", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, `/tickets/${await createTicket(hospital)}`);
  await addPhotos(phone, 2);

  await phone.pressButton("Photo 2");

  await expect(phone.getText("2 / 2")).toBeVisible();
});

test("the reporter removes her photo", async ({ hospital, openPhone }) => {
  const ticketId = await createTicket(hospital);
  const phone = await openPhone(hospital.nurse, `/tickets/${ticketId}`);
  await addPhotos(phone, 1);
  await expect.poll(async () => (await fetchTicket(hospital, ticketId)).photos).toHaveLength(1);

  await phone.pressButton("Remove: Photo 1");
  await phone.pressButton("Yes, remove it");

  await expect.poll(async () => (await fetchTicket(hospital, ticketId)).photos).toEqual([]);
});

test("labour 500 and 2 × 75,50 total ₺651,00 in Turkish", async ({ hospital, openPhone }) => {
  const ticketId = await createStartedTicket(hospital);
  const phone = await openPhone(hospital.technician, `/tickets/${ticketId}`, { language: "tr" });

  await phone.pressRow("İşçilik");
  await phone.fillField("Tutar (TRY)", "500");
  await phone.pressButton("Kaydet");
  await phone.pressButton("Malzeme ekle");
  await phone.fillField("Malzeme", "Basınç sensörü");
  await phone.fillField("Miktar", "2");
  await phone.fillField("Birim fiyat (TRY)", "75,50");
  await phone.pressButton("Kaydet");

  await expect(phone.getText("₺651,00")).toBeVisible();
  await expect.poll(async () => (await fetchTicket(hospital, ticketId)).totalCost).toBe("651.00");
});

test("the total follows an edited material", async ({ hospital, openPhone }) => {
  const ticketId = await createStartedTicket(hospital);
  await addMaterial(hospital, ticketId);
  const phone = await openPhone(hospital.technician, `/tickets/${ticketId}`);

  await phone.pressRow("Pressure sensor");
  await phone.pressButton("Edit material");
  await phone.fillField("Quantity", "3");
  await phone.pressButton("Save");

  await expect(phone.page.getByTestId("total-cost")).toHaveText("₺226.50");
  await expect.poll(async () => (await fetchTicket(hospital, ticketId)).totalCost).toBe("226.50");
});

test("the total follows a removed material", async ({ hospital, openPhone }) => {
  const ticketId = await createStartedTicket(hospital);
  await addMaterial(hospital, ticketId);
  await addMaterial(hospital, ticketId, { name: "Battery" });
  const phone = await openPhone(hospital.technician, `/tickets/${ticketId}`);

  await phone.pressRow("Battery");
  await phone.pressButton("Remove material");
  await phone.pressButton("Yes, remove it");

  await expect(phone.page.getByTestId("total-cost")).toHaveText("₺151.00");
  await expect.poll(async () => (await fetchTicket(hospital, ticketId)).totalCost).toBe("151.00");
});
