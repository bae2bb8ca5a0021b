import { DEMO_USERS, test } from "./fixtures";
import { createUniqueEmail } from "../support/api";
import {
  enterMailedCode,
  getMailedLinkPath,
  restartAfterIdleTimeout,
  spendGuesses,
} from "../support/auth";

test("sign-in", async ({ openPhone, captureScreen, t }) => {
  const email = createUniqueEmail();
  const phone = await openPhone(null);
  await captureScreen(phone, "auth/email");
  await phone.fillField(t("auth.email"), email);
  await phone.pressButton(t("auth.sendCode"));
  await phone.fillField(t("auth.code"), "482");
  await captureScreen(phone, "auth/code");
  await enterMailedCode(phone, email, t("auth.code"));
  await phone.pressButton(t("common.continue"));
  await captureScreen(phone, "auth/create-facility");
  await phone.fillField(t("auth.facilityName"), "Liman Tıp Merkezi");
  await phone.fillField(t("auth.yourName"), "Deniz Ak");
  await phone.pressButton(t("common.continue"));
  await captureScreen(phone, "auth/facility-rules");
  await phone.pressButton(t("auth.createFacility"));
  await phone.chooseOption(t("auth.device.personal"));
  await captureScreen(phone, "auth/device-type");
});

test("no membership", async ({ openPhone, captureScreen, t }) => {
  const email = createUniqueEmail();
  const phone = await openPhone(null);
  await phone.fillField(t("auth.email"), email);
  await phone.pressButton(t("auth.sendCode"));
  await enterMailedCode(phone, email, t("auth.code"));
  await phone.pressButton(t("auth.joinInstead"));
  await captureScreen(phone, "auth/no-membership");
});

test("lock", async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(DEMO_USERS.nurse);
  await restartAfterIdleTimeout(phone);
  await captureScreen(phone, "auth/locked");
});

test("lock now", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse);
  await phone.pressButton(t("auth.lock.open"));
  await captureScreen(phone, "auth/lock-now");
  await phone.pressButton(t("auth.lock.confirm"));
  await captureScreen(phone, "auth/locked-manually");
});

test("sign-in link", async ({ openPhone, captureScreen, t }) => {
  const email = createUniqueEmail();
  await spendGuesses(email);
  const phone = await openPhone(null);
  await phone.fillField(t("auth.email"), email);
  await phone.pressButton(t("auth.sendCode"));
  await enterMailedCode(phone, email, t("auth.code"));
  await phone.getText(t("auth.link.requiredTitle")).waitFor();
  await captureScreen(phone, "auth/link-required");
  await phone.openLink(`${await getMailedLinkPath(email)}-expired`);
  await captureScreen(phone, "auth/link");
  await phone.pressButton(t("auth.signIn"));
  await phone.getText(t("auth.link.expiredTitle")).waitFor();
  await captureScreen(phone, "auth/link-expired");
});

test("admin's view of paused codes and of changes to departments", async ({
  hospital,
  openPhone,
  captureLink,
}) => {
  const { admin, departmentId, nurse } = hospital;
  await spendGuesses(nurse.email);
  const id = crypto.randomUUID();
  await admin.callApi("POST", "/teams", { id, departmentId, name: "Gece ekibi", memberIds: [] });
  await admin.callApi("POST", `/teams/${id}/archive`);
  await admin.callApi("DELETE", `/teams/${id}`);
  const phone = await openPhone(admin);
  await captureLink(phone, "auth/admin-alert", "/notifications");
  await captureLink(phone, "auth/structure-audit", "/audit-log");
});
