import { DEMO_USERS, test } from "./fixtures";

const URGENT_TITLE = "Perşembe günü oksijen hattında çalışma";

test("announcement reader screens", async ({ openPhone, captureScreen, captureLink, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse);
  await phone.getText(URGENT_TITLE).waitFor();
  await captureScreen(phone, "announcements/home");
  await phone.pressRow(URGENT_TITLE);
  await captureScreen(phone, "announcements/reader");
  await captureLink(phone, "announcements/list", "/announcements");
  await phone.pressRow("Acil arabası kontrol listesi yenilendi");
  await captureScreen(phone, "announcements/attachment");
  await phone.pressRow(t("announcements.revisions.show", { count: 1 }));
  await captureScreen(phone, "announcements/revisions");
});

test("announcement author screens", async ({ openPhone, captureScreen, captureLink, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/announcements");
  await phone.pressRow(URGENT_TITLE);
  await captureScreen(phone, "announcements/recipients");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "announcements/menu");
  await captureLink(phone, "announcements/form", "/announcements/new");
});

test("announcement states", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/announcements");
  await phone.getText(t("announcements.emptyTitle")).waitFor();
  await captureScreen(phone, "announcements/empty");
});
