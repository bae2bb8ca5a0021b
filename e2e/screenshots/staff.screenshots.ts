import { DEMO_USERS, test } from "./fixtures";
import { ApiUser } from "../support/api";
import { createTestPhoto, pickFiles } from "../support/files";
import { createFacility } from "../support/hospital";
import { createInvite, toggleRole } from "../support/staff";

const LONG_NAME = "Şerife Gülsüm Büyükkaragöz Çetinkayalıoğlu";

test("directory", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/staff");
  await captureScreen(phone, "staff/directory");
  await phone.page.getByRole("searchbox").fill("xyz");
  await phone.getText(t("common.states.noMatches")).waitFor();
  await captureScreen(phone, "staff/no-matches");
  await phone.pressButton(t("staff.add"));
  await captureScreen(phone, "staff/add-sheet");
});

test("directory of a new facility", async ({ openPhone, captureScreen }) => {
  await captureScreen(await openPhone(await createFacility(), "/staff"), "staff/empty");
});

test("profile and its forms", async ({ openPhone, captureScreen, t }) => {
  const nurse = await ApiUser.signIn(DEMO_USERS.nurse.email);
  const phone = await openPhone(DEMO_USERS.admin, `/staff/${nurse.id}`);
  await phone.getText(nurse.email).waitFor();
  await captureScreen(phone, "staff/profile");
  await phone.getText(t("leave.title")).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, "staff/profile-sections");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "staff/menu");
  await phone.pressRow(t("staff.form.title"));
  await captureScreen(phone, "staff/form");
  await phone.openLink(`/staff/${nurse.id}/deactivation`);
  await phone.getText("Acil arabasını tamamla").waitFor();
  await captureScreen(phone, "staff/deactivation");
  await phone.pressButton(t("staff.reassignment.tasks.action"));
  await captureScreen(phone, "staff/reassignment-sheet");
  await phone.page.getByRole("radio").nth(1).click();
  await captureScreen(phone, "staff/reassignment-confirmation");
  await phone.openLink(`/staff/${nurse.id}/roles`);
  await toggleRole(phone, t("common.roles.manager"));
  await captureScreen(phone, "staff/roles");
});

test("own profile", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.nurse, `/staff/${hospital.nurse.id}`);
  await phone.pressButton(t("staff.photo.change"));
  await pickFiles(phone.page, "library", [createTestPhoto()]);
  await phone.getButton(t("staff.photo.change")).locator("img").waitFor();
  await captureScreen(phone, "staff/own-profile");
  await phone.pressRow(t("staff.addPhone"));
  await phone.fillField(t("staff.phone"), "555");
  await phone.pressButton(t("common.save"));
  await captureScreen(phone, "staff/phone-sheet");
  await phone.openLink(`/staff/${hospital.manager.id}`);
  await captureScreen(phone, "staff/colleague-profile");
});

test("account states", async ({ hospital, openPhone, captureScreen, t }) => {
  const { id } = await createInvite(hospital, LONG_NAME);
  const phone = await openPhone(hospital.admin, "/staff");
  await captureScreen(phone, "staff/long-name");
  await phone.pressRow(LONG_NAME);
  await captureScreen(phone, "staff/invited");
  await hospital.admin.callApi("POST", `/staff/${id}/deactivate`);
  await phone.getButton(t("staff.reactivate")).waitFor();
  await captureScreen(phone, "staff/deactivated");
  await phone.pressButton(t("common.back"));
  await phone.goOffline();
  await phone.pressRow("Mert Demir");
  await captureScreen(phone, "staff/offline");
  await phone.goOnline();
  await phone.openLink(`/staff/${hospital.admin.id}/deactivation`);
  await captureScreen(phone, "staff/last-admin");
});

test("an admin's own profile", async ({ hospital, openPhone, captureScreen }) => {
  const phone = await openPhone(hospital.admin, `/staff/${hospital.admin.id}`);
  await captureScreen(phone, "staff/admin-profile");
});

test("facility settings", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/settings/facility");
  await captureScreen(phone, "directory/facility");
  await phone.pressRow(`${t("directory.facility.timeZone")}:`);
  await captureScreen(phone, "directory/time-zone-sheet");
});
