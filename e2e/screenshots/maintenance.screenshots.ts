import { addLocalDays } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";

import { DEMO_USERS, test } from "./fixtures";
import { TIME_ZONE } from "../support/dates";
import {
  addMaterial,
  addPhotos,
  createStartedTicket,
  createTicket,
  setTicketStatus,
} from "../support/maintenance";

const DEMO_ASSET = "İnfüzyon pompası 12";

test("ticket screens", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.technician, "/maintenance");
  await phone.getText(DEMO_ASSET).waitFor();
  await captureScreen(phone, "maintenance/list");
  await phone.pressRow(DEMO_ASSET);
  await captureScreen(phone, "maintenance/ticket");
  await phone
    .getText(t("maintenance.events.create", { name: "Zeynep Aydın" }))
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, "maintenance/ticket-history");
  await phone.pressRow(t("maintenance.costs.labour"));
  await captureScreen(phone, "maintenance/labour-sheet");
});

test("ticket forms", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.technician, "/maintenance");
  await phone.pressRow(DEMO_ASSET);
  await phone.pressButton(t("common.moreActions"));
  await phone.pressButton(t("maintenance.edit"));
  await captureScreen(phone, "maintenance/edit");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("maintenance.costs.addMaterial"));
  await phone.fillField(t("maintenance.costs.material"), "Batarya");
  await phone.fillField(t("maintenance.costs.quantity"), "0");
  await phone.fillField(t("maintenance.costs.unitCost", { currency: "TRY" }), "1.500");
  await phone.pressButton(t("common.save"));
  await captureScreen(phone, "maintenance/material-errors");
});

test("fault report", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/maintenance");
  await phone.getText(DEMO_ASSET).waitFor();
  await phone.pressButton(t("maintenance.report"));
  await captureScreen(phone, "maintenance/report");
  await phone.pressButton(DEMO_ASSET);
  await addPhotos(phone, 2, t("maintenance.photos.add"));
  await captureScreen(phone, "maintenance/report-duplicate");
  await phone.goOffline();
  await phone.pressButton(t("maintenance.sendReport"));
  await captureScreen(phone, "maintenance/report-unsent");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("maintenance.mine"));
  await captureScreen(phone, "maintenance/list-offline");
});

test("cost period", async ({ openPhone, captureScreen }) => {
  const today = getLocalDate(Date.now(), TIME_ZONE);
  const period = `costFrom=${addLocalDays(today, -30)}&costTo=${today}`;
  const phone = await openPhone(DEMO_USERS.manager, `/maintenance?status=all&${period}`);
  await phone.page.getByTestId("cost-period").getByText("₺").waitFor();
  await captureScreen(phone, "maintenance/list-cost");
});

test("ticket statuses", async ({ hospital, openPhone, captureScreen, t }) => {
  const ticketId = await createStartedTicket(hospital, {
    asset: "Ameliyathane 3 laminer hava akış ünitesi kontrol paneli",
    category: "hvac",
    urgency: "high",
  });
  await setTicketStatus(hospital, ticketId, "on_hold", "Yedek kart tedarikçiden bekleniyor.");
  const phone = await openPhone(hospital.manager, `/tickets/${ticketId}`);
  await captureScreen(phone, "maintenance/ticket-on-hold");
  await addMaterial(hospital, ticketId, { name: "Kontrol kartı", unit: "adet", unitCost: "12450" });
  await setTicketStatus(hospital, ticketId, "resolved", "Kart değişti, hava akışı ölçüldü.");
  await captureScreen(phone, "maintenance/ticket-resolved");
  await phone.pressButton(t("maintenance.actions.close"));
  await captureScreen(phone, "maintenance/close-sheet");
});

test("first ticket", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/maintenance");
  await phone.getText(t("maintenance.emptyTitle")).waitFor();
  await captureScreen(phone, "maintenance/list-empty");
  await createTicket(hospital, { asset: "Lavabo bataryası", category: "plumbing" });
  await phone.pressRow("Lavabo bataryası");
  await captureScreen(phone, "maintenance/ticket-reported");
  await phone.pressButton(t("maintenance.actions.assign"));
  await captureScreen(phone, "maintenance/technician-sheet");
  await phone.chooseOption(t("maintenance.noTechnician"));
  await phone.pressButton(t("maintenance.actions.resolve"));
  await phone.pressButton(t("maintenance.noteSheets.resolve.submitLabel"));
  await captureScreen(phone, "maintenance/resolve-sheet");
});
