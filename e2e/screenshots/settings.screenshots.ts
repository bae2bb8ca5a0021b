import { DEMO_USERS, test } from "./fixtures";
import { createPlan, createTicket } from "../support/maintenance";
import { restartWithDamagedEntry } from "../support/outbox";
import { createTask } from "../support/tasks";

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

test("archiving", async ({ hospital, openPhone, captureScreen, t }) => {
  await Promise.all([createTask(hospital), createTicket(hospital), createPlan(hospital)]);
  await hospital.admin.callApi("POST", `/departments/${hospital.otherDepartmentId}/archive`);
  const phone = await openPhone(hospital.admin, "/departments");
  await captureScreen(phone, "organization/archived-department");
  await phone.pressRow("Intensive Care");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "organization/removal-menu");
  await phone.pressRow(t("organization.archive.department.label"));
  await captureScreen(phone, "organization/archive-confirmation");
  await phone.pressButton(t("organization.archive.confirm"));
  await phone.getText(t("organization.archive.blockedTitle")).waitFor();
  await captureScreen(phone, "organization/archive-blocked");
});
