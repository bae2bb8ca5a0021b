import { DEMO_USERS, test } from "./fixtures";
import { API_URL } from "../support/environment";
import { attachFiles, createTestDocument, createTestPhoto, denyPermission } from "../support/files";

test("file picker", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.nurse, `/chat/${hospital.departmentId}`);
  await denyPermission(phone.page, "camera");
  await phone.pressButton(t("files.attach"));
  await captureScreen(phone, "files/sources");
  await phone.pressButton(t("files.sources.camera"));
  await captureScreen(phone, "files/camera-denied");
  await phone.pressButton(t("files.notNow"));
  await phone.waitForSheetsToClose();
  await attachFiles(phone, "documents", [
    createTestPhoto(),
    createTestDocument({ sizeBytes: 21_000_000 }),
  ]);
  await phone.getText(t("errors.file_too_large")).waitFor();
  await captureScreen(phone, "files/too-large");
  await phone.getText(t("errors.file_too_large")).waitFor({ state: "hidden" });
  await phone.page.route(`${API_URL}/files`, () => undefined);
  await phone.pressButton(t("common.send"));
  await captureScreen(phone, "files/uploading");
});

test("image viewer", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.technician, "/maintenance");
  await phone.pressRow("İnfüzyon pompası 12");
  const secondPhoto = phone.getButton(t("maintenance.photos.photo", { position: 2 }));
  await secondPhoto.locator("img").waitFor();
  await phone.goOffline();
  await secondPhoto.click();
  await captureScreen(phone, "files/viewer-offline");
  await phone.goOnline();
  await phone.pressButton(t("files.previousPhoto"));
  await phone.getText(t("files.originalNeedsConnection")).waitFor({ state: "hidden" });
  await captureScreen(phone, "files/viewer");
});
