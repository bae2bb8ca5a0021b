import { test } from "./fixtures";
import { createUniqueEmail } from "../support/api";
import { chooseFiles } from "../support/files";
import { createCsvFile, createSoleTeamTask } from "../support/staff";

test("staff import", async ({ hospital, openPhone, captureScreen, t }) => {
  const file = createCsvFile(
    "Sicil No;Ad Soyad;E-posta;Unvan;Birim;Telefon;Rol;Yıllık izin",
    `101;İsmail Polat;${createUniqueEmail()};Hemşire;Acil Servis;5005550101;;20`,
    `102;Gül Işık;${createUniqueEmail()};Sorumlu hemşire;Acil Servis;;Birim sorumlusu;26`,
    `103;Zeynep Aydın;${hospital.nurse.email};Hemşire;Radiology;5005550102;;`,
    `104;Mert Demir;${hospital.colleague.email};;;;;`,
    `106;Elif Kaya;${createUniqueEmail()};;;;;`,
    "105;Deniz Ak;deniz.example.org;Ebe;;9,05E+11;;",
  );
  await createSoleTeamTask(hospital);
  const phone = await openPhone(hospital.admin, "/staff/import");
  await captureScreen(phone, "staff-import/guide");
  await chooseFiles(phone.getButton(t("staffImport.chooseFile")), [file]);
  await phone.getText(t("staffImport.mapping.title")).waitFor();
  await captureScreen(phone, "staff-import/columns");
  await phone.pressRow("Unvan");
  await captureScreen(phone, "staff-import/column-sheet");
  await phone.chooseOption(t("staffImport.columns.title"));
  await phone.pressButton(t("staffImport.mapping.confirm"));
  await phone.page.getByRole("switch").first().click();
  await phone.getButton(t("staffImport.importPeople", { count: 4 })).waitFor();
  await captureScreen(phone, "staff-import/invalid");
  await phone.pressTab(t("staffImport.outcomes.flagged"));
  await phone.page.getByRole("switch").last().scrollIntoViewIfNeeded();
  await captureScreen(phone, "staff-import/flagged");
  await phone.pressTab(t("staffImport.outcomes.updated"));
  await captureScreen(phone, "staff-import/updated");
  await phone.pressTab(t("staffImport.outcomes.created"));
  await captureScreen(phone, "staff-import/created");
  await phone.pressButton(t("staffImport.importPeople", { count: 4 }));
  await captureScreen(phone, "staff-import/confirmation");
  await phone.pressButton(t("staffImport.confirm"));
  await phone.getText(t("staffImport.done")).waitFor();
  await captureScreen(phone, "staff-import/result");
});

test("staff import states", async ({ hospital, openPhone, captureScreen, t }) => {
  const unchangedFile = createCsvFile("Ad Soyad;E-posta", `Mert Demir;${hospital.colleague.email}`);
  const phone = await openPhone(hospital.admin, "/staff/import");
  const anotherFileButton = phone.getText(t("staffImport.chooseAnotherFile"));
  await chooseFiles(phone.getButton(t("staffImport.chooseFile")), [unchangedFile]);
  await phone.pressButton(t("staffImport.mapping.confirm"));
  await phone.getText(t("staffImport.noChanges")).waitFor();
  await captureScreen(phone, "staff-import/no-changes");
  await chooseFiles(anotherFileButton, [createCsvFile("Ad Soyad;Birim")]);
  await phone.getText(t("staffImport.fileRejected", { name: "personel.csv" })).waitFor();
  await captureScreen(phone, "staff-import/file-rejected");
  await phone.page.route("**/staff-import/columns", () => undefined);
  await chooseFiles(anotherFileButton, [unchangedFile]);
  await captureScreen(phone, "staff-import/loading");
});
