import { DEMO_USERS, test } from "./fixtures";
import { createFacility } from "../support/hospital";

for (const [role, user] of Object.entries(DEMO_USERS)) {
  test(`home of the ${role}`, async ({ openPhone, captureScreen, t }) => {
    const phone = await openPhone(user);
    await phone.getText(t("home.counts.faults")).waitFor();
    await captureScreen(phone, `home/${role}`);
    await phone.page.mouse.move(180, 300);
    await phone.page.mouse.wheel(0, 520);
    await captureScreen(phone, `home/${role}-scrolled`);
  });
}

test("home offline", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager);
  await phone.getText(t("home.departments")).waitFor();
  await phone.goOffline();
  await captureScreen(phone, "home/offline");
});

test("home of a new facility", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(await createFacility());
  await phone.getButton(t("home.setup.hide")).waitFor();
  await captureScreen(phone, "home/setup");
});
