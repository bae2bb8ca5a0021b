import { DEMO_USERS, test } from "./fixtures";
import { createStartedTicket } from "../support/maintenance";
import { createSoleTeamTask, toggleRole } from "../support/staff";

test("invite states", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/staff");
  const banner = phone.getText(t("invites.failedCount", { count: 1 }));
  await banner.waitFor();
  await captureScreen(phone, "invites/directory");
  await banner.click();
  await phone.getButton(t("invites.resendFailed")).waitFor();
  await captureScreen(phone, "invites/list");
  await phone.pressRow("Nazlı Gündoğdu");
  await phone.getButton(t("staff.resendInvite")).waitFor();
  await captureScreen(phone, "invites/profile");
});

test("vacancy warnings", async ({ hospital, openPhone, captureScreen, captureLink, t }) => {
  await createSoleTeamTask(hospital);
  await createStartedTicket(hospital, { urgency: "critical" });
  const phone = await openPhone(hospital.admin);
  await captureLink(phone, "vacancies/last-member", `/staff/${hospital.nurse.id}/deactivation`);
  await captureLink(phone, "vacancies/only-manager", `/staff/${hospital.manager.id}/deactivation`);

  await phone.openLink(`/staff/${hospital.technician.id}/roles`);
  await toggleRole(phone, t("common.roles.technician"));
  await phone.getButton(t("staff.reassignment.tickets.action")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "vacancies/technician-role");

  await phone.openLink(`/staff/${hospital.nurse.id}/edit`);
  await phone.selectOption(t("common.department"), t("directory.noDepartment"));
  await phone.getText("Restock the crash cart").scrollIntoViewIfNeeded();
  await captureScreen(phone, "vacancies/move");
});
