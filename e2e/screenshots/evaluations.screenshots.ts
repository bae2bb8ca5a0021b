import { listRecentQuarters } from "@/lib/evaluations/quarters";

import { DEMO_USERS, test } from "./fixtures";
import { ApiUser } from "../support/api";
import { TODAY } from "../support/dates";
import { createEvaluation } from "../support/leave";

test("evaluation list", async ({ openPhone, captureScreen, t }) => {
  const nurse = await ApiUser.signIn(DEMO_USERS.nurse.email);
  const phone = await openPhone(DEMO_USERS.manager, `/staff/${nurse.id}`);
  await phone.getButton(t("evaluations.showAll")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "evaluations/trend");
  await phone.pressButton(t("evaluations.showAll"));
  const latestCard = phone.page.getByTestId("evaluation-card").first();
  await latestCard.waitFor();
  await captureScreen(phone, "evaluations/list");
  await latestCard.getByRole("button").click();
  await phone.pressButton(t("evaluations.edit"));
  await captureScreen(phone, "evaluations/edit");
});

test("evaluation states", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}/evaluations`);
  await phone.getText(t("evaluations.emptyTitle")).waitFor();
  await captureScreen(phone, "evaluations/empty");
  await phone.pressButton(t("evaluations.new"));
  await captureScreen(phone, "evaluations/form");
  for (const period of listRecentQuarters(TODAY, 8)) await createEvaluation(hospital, { period });
  await phone.pressButton(t("common.save"));
  await captureScreen(phone, "evaluations/form-errors");
  await phone.openLink(`/staff/${hospital.nurse.id}`);
  await phone.getButton(t("evaluations.showAll")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "evaluations/trend-eight-quarters");
});
