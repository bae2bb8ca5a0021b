import { DEMO_USERS, test } from "./fixtures";
import { createPlan, createTicket } from "../support/maintenance";
import { restartWithUnreadableEntry } from "../support/outbox";
import { createTask } from "../support/tasks";

test("settings and organisation", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/settings");
  await captureScreen(phone, "settings/main");
  await phone.pressRow(t("directory.title"));
  await captureScreen(phone, "directory/departments");
  await phone.pressRow("Yoğun Bakım");
  await captureScreen(phone, "directory/department");
  await phone.pressButton(t("directory.editDepartment"));
  await captureScreen(phone, "directory/department-form");
  await phone.pressButton(t("common.back"));
  await phone.pressRow("Gündüz ekibi");
  await captureScreen(phone, "directory/team-form");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("directory.invite"));
  await captureScreen(phone, "directory/invite");
  await phone.pressRow(`${t("directory.roles")}:`);
  await captureScreen(phone, "directory/roles-sheet");
});

test("unreadable queued edit", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.nurse, "/tasks");
  await restartWithUnreadableEntry(phone, hospital.nurse.id);
  await captureScreen(phone, "outbox/unreadable-banner");
  await phone.pressRow(t("outbox.unreadableChanges", { count: 1 }));
  await captureScreen(phone, "outbox/unreadable");
});

test("archiving", async ({ hospital, openPhone, captureScreen, t }) => {
  await Promise.all([createTask(hospital), createTicket(hospital), createPlan(hospital)]);
  await hospital.admin.callApi("POST", `/departments/${hospital.otherDepartmentId}/archive`);
  const phone = await openPhone(hospital.admin, "/departments");
  await captureScreen(phone, "directory/archived-department");
  await phone.pressRow("Intensive Care");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "directory/removal-menu");
  await phone.pressRow(t("directory.archive.department.label"));
  await captureScreen(phone, "directory/archive-confirmation");
  await phone.pressButton(t("directory.archive.confirm"));
  await phone.getText(t("directory.archive.blockedTitle")).waitFor();
  await captureScreen(phone, "directory/archive-blocked");
});
