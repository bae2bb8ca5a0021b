import type { AssetDetail, AssetMaintenance } from "@/api/generated/api.schemas";

import { createAsset, createAssetFile, scanCode } from "./support/assets";
import { chooseFiles, createTestDocument, pickFiles, readSharedFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import type { Hospital } from "./support/hospital";
import {
  createPlan,
  createStartedTicket,
  setLabourCost,
  setTicketStatus,
} from "./support/maintenance";

async function fetchStatus({ admin }: Hospital, assetId: string) {
  return (await admin.callApi<AssetDetail>("GET", `/assets/${assetId}`)).status;
}

test("four taps from Home report a scanned device out of use, offline", async ({
  hospital,
  openPhone,
}) => {
  const assetId = await createAsset(hospital);
  const phone = await openPhone(hospital.nurse, "/");
  await phone.getButton("Scan a device").waitFor();
  await phone.goOffline();

  await phone.pressButton("Scan a device");
  await scanCode(phone, `https://koridor.example.org/open/assets/${assetId}`);
  await phone.pressButton("Report a fault");
  await phone.page.getByRole("switch", { name: "Take it out of use" }).first().click();
  await phone.pressButton("Send report");
  await phone.getText("Fault report").waitFor();
  await phone.goOnline();

  await expect.poll(() => fetchStatus(hospital, assetId)).toBe("out_of_use");
});

test("a failed calibration keeps its certificate and stops the device", async ({
  hospital,
  openPhone,
}) => {
  const assetId = await createAsset(hospital);
  await createPlan(hospital, { assetId, isCalibration: true, nextDue: "2026-01-05" });
  const phone = await openPhone(hospital.manager, "/maintenance");
  await phone.pressRow("Backup generator");

  await phone.pressButton("Resolve");
  await phone.pressTab("Failed");
  await phone.fillField("Report number", "KLB-7");
  await phone.pressRow("Certificate");
  await pickFiles(phone.page, "documents", [createTestDocument()]);
  await phone.pressButton("Save and resolve");

  await expect.poll(() => fetchStatus(hospital, assetId)).toBe("out_of_use");
  expect(
    await hospital.admin.callApi<AssetMaintenance>("GET", `/assets/${assetId}/maintenance`),
  ).toMatchObject({ calibrations: [{ certificate: { mimeType: "application/pdf" } }] });
});

test("an imported device gets a label", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, "/assets/import");
  const file = createAssetFile("Demirbaş No;Cihaz Adı", "00412;Pompa");

  await chooseFiles(phone.getButton("Choose a file"), [file]);
  await phone.pressButton("Show preview");
  await phone.pressButton("Import 1 device");
  await phone.pressButton("QR labels");
  await phone.toggleCheckbox(/Pompa 00412/);
  const { buffer } = await readSharedFile(phone.getButton("Print 1 label"));

  expect(buffer.subarray(0, 5).toString()).toBe("%PDF-");
});

test("a closed ticket that is linked to a new device counts in its cost", async ({
  hospital,
  openPhone,
}) => {
  const ticketId = await createStartedTicket(hospital);
  await setLabourCost(hospital, ticketId, "2275");
  await setTicketStatus(hospital, ticketId, "resolved", "Replaced the battery");
  await setTicketStatus(hospital, ticketId, "closed");
  const phone = await openPhone(hospital.manager, "/maintenance");
  await phone.pressButton("More actions");
  await phone.pressRow("New device");
  await phone.fillField("Name", "Infusion pump 12");
  await phone.fillField("Asset number", "00412");
  await phone.pressButton("Save");

  await phone.pressButton("More actions");
  await phone.pressButton("Link earlier tickets");
  await phone.toggleCheckbox(/Infusion pump 12/);
  await phone.pressButton("Back");

  await expect(phone.getText("total cost").locator("..")).toContainText("₺2,275");
});
