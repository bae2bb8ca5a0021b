import { DEMO_USERS, test } from "./fixtures";
import { createAsset, createAssetFile, scanCode } from "../support/assets";
import { chooseFiles, denyPermission } from "../support/files";
import { createPlan, createStartedTicket } from "../support/maintenance";

const MAINTENANCE_MANAGER = { email: "huseyin.kilic@example.org" };

test("device scan", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/");
  await phone.pressButton(t("assets.scan.title"));
  await captureScreen(phone, "assets/scan");
  await scanCode(phone, "BM-0413");
  await phone.getText(t("assets.totalCost")).waitFor();
  await captureScreen(phone, "assets/device-out-of-use");
  await phone.pressButton(t("maintenance.report"));
  await captureScreen(phone, "assets/report");
  await denyPermission(phone.page, "camera");
  await phone.openLink("/assets/scan");
  await captureScreen(phone, "assets/scan-denied");
  await phone.fillField(t("assets.scan.code"), "BM-0421");
  await phone.pressButton(t("assets.scan.find"));
  await captureScreen(phone, "assets/device-label");
});

test("device register", async ({ openPhone, captureScreen, captureLink, t }) => {
  const phone = await openPhone(MAINTENANCE_MANAGER, "/");
  await phone.getText(t("maintenanceReport.monthCost")).waitFor();
  await captureScreen(phone, "assets/home");
  await captureLink(phone, "assets/list", "/maintenance?segment=assets");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "assets/menu");
  await phone.openLink("/maintenance?segment=assets");
  await phone.pressRow("İnfüzyon pompası 5");
  await phone.getText(t("assets.totalCost")).waitFor();
  await captureScreen(phone, "assets/device");
  await phone.getText(t("assets.documents.title")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "assets/device-end");
  await phone.pressButton(t("plans.new"));
  await captureScreen(phone, "assets/plan");
});

test("device lists", async ({ openPhone, captureLink }) => {
  const phone = await openPhone(MAINTENANCE_MANAGER, "/");
  await captureLink(phone, "assets/form", "/assets/new");
  await captureLink(phone, "assets/labels", "/assets/labels");
  await captureLink(phone, "assets/calibrations", "/calibrations");
  await captureLink(phone, "assets/maintenance-report", "/maintenance-report");
  await captureLink(phone, "assets/targets", "/ticket-targets");
});

test("device tickets", async ({ hospital, openPhone, captureScreen, captureLink, t }) => {
  const details = { name: "Ventilatör 2", warrantyEndDate: "2040-03-14", supplier: "Nefes A.Ş." };
  const assetId = await createAsset(hospital, details);
  const report = { assetId, asset: details.name, description: "Oksijen alarmı veriyor." };
  await createStartedTicket(hospital, report);
  const ticketId = await createStartedTicket(hospital, { ...report, isAssetOutOfUse: true });
  await createPlan(hospital, {
    assetId,
    asset: "Vent",
    isCalibration: true,
    nextDue: "2026-01-05",
  });
  const phone = await openPhone(hospital.manager, `/tickets/${ticketId}`);
  await phone.getText(t("assets.earlierFaults")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "assets/ticket");
  await phone.getText(t("maintenance.times.repair")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "assets/ticket-times");
  await phone.pressButton(t("maintenance.actions.resolve"));
  await captureScreen(phone, "assets/resolve");
  await captureLink(phone, "assets/link", `/assets/${assetId}/tickets`);
  await phone.openLink("/maintenance?status=reported");
  await phone.pressRow(t("assets.calibration.title"));
  await phone.pressButton(t("maintenance.actions.resolve"));
  await captureScreen(phone, "assets/calibration");
});

test("first device", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/maintenance");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "assets/menu-no-devices");
});

test("device import", async ({ hospital, openPhone, captureScreen, t }) => {
  await createAsset(hospital);
  const phone = await openPhone(hospital.manager, "/assets/import");
  await captureScreen(phone, "assets/import");
  const lines = ["Demirbaş No;Cihaz Adı;Marka", "00413;Aspiratör;Nefes", "412;Pompa;Vela"];
  await chooseFiles(phone.getButton(t("staffImport.chooseFile")), [createAssetFile(...lines)]);
  await phone.pressButton(t("staffImport.mapping.confirm"));
  await phone.getText("Aspiratör").waitFor();
  await captureScreen(phone, "assets/import-preview");
});
