import { createUniqueEmail } from "./support/api";
import { chooseFiles, readSharedFile } from "./support/files";
import { expect, test as baseTest } from "./support/fixtures";
import { createFacility } from "./support/hospital";
import type { Phone } from "./support/phone";
import { createCsvFile } from "./support/staff";

const HEADER = "Ad Soyad;E-posta;Birim";
const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ hospital, openPhone }, provide) =>
    provide(await openPhone(hospital.admin, "/staff/import")),
});

function chooseFile(phone: Phone, ...lines: string[]) {
  return chooseFiles(phone.getButton("Choose a file"), [createCsvFile(...lines)]);
}

async function previewFile(phone: Phone, ...lines: string[]) {
  await chooseFile(phone, ...lines);
  await phone.pressButton("Show preview");
}

async function confirmImport(phone: Phone) {
  await phone.pressButton(/^Import \d+ /);
  await phone.pressButton("Start import");
}

test("an import creates a person in a new department", async ({ phone }) => {
  await previewFile(phone, HEADER, `İsmail Polat;${createUniqueEmail()};Acil Servis`);

  await phone.page.getByRole("switch", { name: "Create this department" }).click();
  await confirmImport(phone);
  await phone.pressButton("Show staff");

  await expect(phone.getText("Acil Servis")).toBeVisible();
  await expect(phone.getButton(/İsmail Polat.*Invited/)).toBeVisible();
});

test("the first import of a facility creates its departments by default", async ({ openPhone }) => {
  const phone = await openPhone(await createFacility(), "/staff/import");

  await previewFile(phone, HEADER, `İsmail Polat;${createUniqueEmail()};Acil Servis`);

  await expect(phone.page.getByRole("switch", { name: "Create this department" })).toBeChecked();
});

test("an open directory shows 300 imported people", async ({ hospital, openPhone }) => {
  const lines = Array.from({ length: 300 }, () => `Deniz Ak;${createUniqueEmail()};Radiology`);
  const phone = await openPhone(hospital.admin, "/staff");
  await phone.pressButton("Add staff");
  await phone.pressRow("Import staff");

  await previewFile(phone, HEADER, ...lines);
  await confirmImport(phone);
  await phone.pressButton("Show staff");

  await expect(phone.getText("300 people")).toBeVisible();
});

test("one choice maps a surname column with an unknown header", async ({ phone }) => {
  await chooseFile(phone, "Adı;Aile İsmi;E-posta", `Sena;Gür;${createUniqueEmail()}`);
  await expect(phone.getButton("Show preview")).toBeDisabled();

  await phone.pressRow("Aile İsmi");
  await phone.chooseOption("Last name");
  await phone.pressButton("Show preview");

  await expect(phone.getText("Sena Gür")).toBeVisible();
});

test("a confirmation that reaches the server twice shows its first result", async ({
  hospital,
  phone,
}) => {
  await previewFile(phone, HEADER, `Zeynep Aydın;${hospital.nurse.email};Radiology`);
  await phone.page.route(
    "**/staff-import/confirm",
    async (route) => {
      await route.fetch();
      await route.continue();
    },
    { times: 1 },
  );

  await confirmImport(phone);

  await expect(phone.getText("Import complete")).toBeVisible();
});

test("the template has headers that the import recognises", async ({ phone }) => {
  const template = await readSharedFile(phone.getButton("Get the template"));

  await chooseFiles(phone.getButton("Choose a file"), [{ ...template, mimeType: XLSX_TYPE }]);

  await expect(phone.getText("There are no rows under the header.")).toBeVisible();
});
