import { DEMO_USERS, test } from "./fixtures";
import { createPlan, createTicket } from "../support/maintenance";
import { restartWithUnreadableEntry } from "../support/outbox";
import { createWeek } from "../support/shifts";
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

test("time zone in use", async ({ hospital, openPhone, captureScreen, t }) => {
  await createWeek(hospital, [{ leader: hospital.nurse }]);
  const phone = await openPhone(hospital.admin, "/settings/facility");
  await phone.pressRow(`${t("directory.facility.timeZone")}:`);
  await phone.page.getByRole("searchbox").fill("berlin");
  await phone.chooseOption("Berlin");
  await phone.pressButton(t("common.save"));
  await phone.getText(t("errors.time_zone_in_use")).waitFor();
  await captureScreen(phone, "settings/time-zone-in-use");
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
