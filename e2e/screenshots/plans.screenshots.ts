import { DEMO_USERS, test } from "./fixtures";
import { createPlan } from "../support/maintenance";

test("plan screens", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.technician, "/maintenance?segment=calendar");
  await captureScreen(phone, "plans/calendar");
  await phone.pressButton(t("plans.all"));
  await captureScreen(phone, "plans/list");
  await phone.pressRow(t("plans.everyInterval", { count: 7 }));
  await captureScreen(phone, "plans/plan");
  await phone.pressButton(t("plans.edit"));
  await captureScreen(phone, "plans/form");
});

test("plan states", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.technician, "/plans");
  await captureScreen(phone, "plans/list-empty");
  await phone.pressButton(t("plans.new"));
  await captureScreen(phone, "plans/new");
  await phone.pressButton(t("common.back"));
  await createPlan(hospital, { asset: "Jeneratör" });
  await phone.pressRow("Jeneratör");
  await phone.pressButton(t("plans.pause"));
  await captureScreen(phone, "plans/plan-paused");
  await phone.openLink("/maintenance?segment=calendar");
  await captureScreen(phone, "plans/calendar-empty");
  await phone.goOffline();
  await phone.pressButton(t("common.nextMonth"));
  await captureScreen(phone, "plans/calendar-offline");
});
