import { DEMO_USERS, test } from "./fixtures";
import { restartWithDamagedEntry } from "../support/outbox";

test("settings and organisation", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/settings");
  await captureScreen(phone, "settings/main");
  await phone.pressRow(t("organization.title"));
  await captureScreen(phone, "organization/departments");
  await phone.pressRow("Yoğun Bakım");
  await captureScreen(phone, "organization/department");
  await phone.pressButton(t("organization.editDepartment"));
  await captureScreen(phone, "organization/department-form");
  await phone.pressButton(t("common.back"));
  await phone.pressRow("Gündüz ekibi");
  await captureScreen(phone, "organization/team-form");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("organization.invite"));
  await captureScreen(phone, "organization/invite");
  await phone.pressRow(`${t("organization.roles")}:`);
  await captureScreen(phone, "organization/roles-sheet");
});

test("damaged queued edit", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.nurse, "/tasks");
  await restartWithDamagedEntry(phone, hospital.nurse.id);
  await captureScreen(phone, "outbox/damaged-banner");
  await phone.pressRow(t("outbox.damagedChanges", { count: 1 }));
  await captureScreen(phone, "outbox/damaged");
});
