import { DEMO_USERS, test } from "./fixtures";

test("doing a check", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse);
  await phone.getText("Günlük servis kontrolü").waitFor();
  await captureScreen(phone, "checks/home");
  await phone.goOffline();
  await phone.pressRow("Günlük servis kontrolü");
  await phone.page.getByRole("checkbox", { name: "Narkotik ilaçlar sayıldı" }).click();
  await phone.page
    .getByRole("radio", { name: /Çağrı zilleri/ })
    .first()
    .click();
  await phone.pressRow("Kan dolabı");
  await phone.fillField(t("checks.valueIn", { unit: "°C" }), "9,4");
  await captureScreen(phone, "checks/number-sheet");
  await phone.pressButton(t("common.save"));
  await phone.waitForSheetsToClose();
  await captureScreen(phone, "checks/check");
  await phone.getButton(t("maintenance.photos.add")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "checks/trend");
});

test("repeating tasks", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/tasks");
  await phone.getText("Acil arabasını tamamla").waitFor();
  await captureScreen(phone, "checks/task-list");
  await phone.pressButton(t("checks.title"));
  await phone.getText(t("checks.presetsTitle")).waitFor();
  await captureScreen(phone, "checks/templates");
});

test("repeating tasks for staff", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/tasks");
  await phone.getButton(t("checks.title")).waitFor();
  await captureScreen(phone, "checks/staff-task-list");
  await phone.pressButton(t("checks.title"));
  await captureScreen(phone, "checks/staff-templates");
  await phone.pressButton(/^İlaç buzdolabı/);
  await phone.getButton(/°C,/).first().waitFor();
  await captureScreen(phone, "checks/staff-log");
});

test("first repeating task", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/tasks");
  await phone.pressButton(t("checks.setUp"));
  await captureScreen(phone, "checks/templates-empty");
  await phone.pressRow(t("checks.presets.medicineFridge.summary"));
  await captureScreen(phone, "checks/form");
  await phone.pressRow(`${t("checks.kindNames.number")} ·`);
  await captureScreen(phone, "checks/item-sheet");
  await phone.pressButton(t("common.done"));
  await phone.waitForSheetsToClose();
  await phone.getText(t("checks.checklist")).evaluate((label) => label.scrollIntoView());
  await captureScreen(phone, "checks/form-items");
});

test("monthly check log", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/task-templates");
  await phone
    .getButton(/^İlaç buzdolabı/)
    .first()
    .click();
  await phone.getButton(/°C,/).first().waitFor();
  await captureScreen(phone, "checks/log");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "checks/menu");
  await phone.pressRow(t("checks.copy"));
  await captureScreen(phone, "checks/copy-sheet");
});

test("a failed device check", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager);
  await phone.getButton(t("assets.scan.title")).waitFor();
  await phone.pressTab(t("common.tabs.Tasks"));
  await phone.pressRow(t("checks.showMore", { count: 3 }));
  await phone.getButton(/^Acil arabası kontrolü.*Acil Servis/).waitFor();
  await phone.goOffline();
  await phone.getButton(/^Acil arabası kontrolü.*Acil Servis/).click();
  await phone.page
    .getByRole("radio", { name: /Defibrilatör/ })
    .last()
    .click();
  await captureScreen(phone, "checks/failed");
  await phone.pressRow(t("checks.reportFault"));
  await phone.getText(/^Defibrilatör 1 ·/).waitFor();
  await captureScreen(phone, "checks/fault-report");
});

test("check rate", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/reports");
  await phone
    .getText(t("checks.reportDescription"))
    .evaluate((text) => text.scrollIntoView({ block: "center" }));
  await captureScreen(phone, "checks/report");
});
