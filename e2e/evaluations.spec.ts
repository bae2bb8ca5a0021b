import { YEAR } from "./support/dates";
import { expect, test } from "./support/fixtures";
import { createEvaluation } from "./support/leave";
import type { Phone } from "./support/phone";

async function chooseScores({ page }: Phone, scores: Record<string, number>) {
  for (const [criterion, score] of Object.entries(scores))
    await page.getByRole("radio", { name: `${criterion}: ${score}` }).click();
}

test("a new evaluation joins the trend on the profile", async ({ hospital, openPhone }) => {
  await createEvaluation(hospital);
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}`);

  await phone.pressButton("Evaluate");
  await phone.selectOption("Quarter", `Q1 ${YEAR}`);
  await chooseScores(phone, { Quality: 5, Punctuality: 4, Teamwork: 5, Initiative: 4 });
  await phone.pressButton("Save");

  await expect(phone.getButton(`Q1 ${YEAR}: 4.5`)).toBeVisible();
});

test("each criterion needs a score", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}/evaluations/new`);

  await chooseScores(phone, { Quality: 5 });
  await phone.pressButton("Save");

  await expect(phone.getText("Choose a score from 1 to 5.")).toHaveCount(3);
});

test("an evaluated quarter leads to editing its evaluation", async ({ hospital, openPhone }) => {
  await createEvaluation(hospital, { period: `${YEAR - 1}-Q4` });
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}/evaluations`);
  await phone.pressButton("New evaluation");
  await phone.selectOption("Quarter", `Q4 ${YEAR - 1}`);

  await phone.pressRow("Edit that evaluation");
  await phone.getText("Edit evaluation").waitFor();
  await phone.fillField("Comment (optional)", "Led the audit");
  await phone.pressButton("Save");

  await expect(phone.page.getByTestId("evaluation-card")).toHaveText([/Led the audit/]);
});

test("an evaluator deletes their evaluation", async ({ hospital, openPhone }) => {
  await createEvaluation(hospital);
  const phone = await openPhone(hospital.manager, `/staff/${hospital.nurse.id}/evaluations`);

  await phone.pressButton("More actions");
  await phone.pressButton("Delete evaluation");
  await phone.pressButton("Yes, delete it");

  await expect(phone.getText("No evaluations yet")).toBeVisible();
});
