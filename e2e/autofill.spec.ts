import { getAutofillPath } from "./support/autofill";
import { expect, test } from "./support/fixtures";
import type { Hospital } from "./support/hospital";
import type { Phone } from "./support/phone";
import { createWeek, fetchWeek, getWeekPath } from "./support/shifts";

const OUTDATED_MESSAGE = /changed after this proposal was made/;

async function requestProposal(phone: Phone) {
  await phone.pressButton("Propose assignments");
  await phone.getText(/^Proposal, not saved/).waitFor();
}

async function fetchAssignmentCounts(hospital: Hospital) {
  return (await fetchWeek(hospital)).shifts.map(({ assignments }) => assignments.length);
}

test("an applied proposal fills the week's grid", async ({ hospital, openPhone }) => {
  const week = await createWeek(hospital, [{ leader: hospital.nurse }, { day: 2, headcount: 2 }]);
  const phone = await openPhone(hospital.manager, getWeekPath(week));
  await phone.pressButton("More actions");
  await phone.pressRow("Auto-fill");
  await requestProposal(phone);
  await expect(phone.getText(/^4 new assignments/)).toBeVisible();

  await phone.pressButton("Apply");

  await expect(phone.getButton("Submit")).toBeVisible();
  await expect(phone.getText("5 of 5 filled")).toBeVisible();
  expect(await fetchAssignmentCounts(hospital)).toEqual([3, 2]);
});

test("a discarded proposal saves nothing", async ({ hospital, openPhone }) => {
  const phone = await openPhone(
    hospital.manager,
    getAutofillPath(await createWeek(hospital, [{}])),
  );
  await requestProposal(phone);

  await phone.pressButton("Discard");

  await expect(phone.getText("3 open places")).toBeVisible();
  expect(await fetchAssignmentCounts(hospital)).toEqual([0]);
});

test("the proposal says why a place stays open", async ({ hospital, openPhone }) => {
  const otherWeek = { departmentId: hospital.otherDepartmentId };
  await createWeek(hospital, [{ leader: hospital.nurse }], otherWeek);
  const week = await createWeek(hospital, [{}, { day: 3 }]);
  const phone = await openPhone(hospital.manager, getAutofillPath(week));
  await requestProposal(phone);

  await phone.pressTab("Not met (1)");

  await expect(phone.page.getByTestId("autofill-explanation")).toHaveText([
    /Mon 5 Mar.*1 open place1 on another shift at that time: Zeynep Aydın/,
  ]);
});

test("a person who is left out gets no shift", async ({ hospital, openPhone }) => {
  const phone = await openPhone(
    hospital.manager,
    getAutofillPath(await createWeek(hospital, [{}])),
  );

  await phone.toggleOptions("Leave out", "Elif Kaya");
  await requestProposal(phone);

  await expect(phone.getText(/^2 new assignments/)).toBeVisible();
  await expect(phone.getButton(/^Elif Kaya · 5 Mar$/)).toBeVisible();
});

test("after another manager's edit the week is proposed again", async ({ hospital, openPhone }) => {
  const phone = await openPhone(
    hospital.manager,
    getAutofillPath(await createWeek(hospital, [{}])),
  );
  await requestProposal(phone);
  await createWeek(hospital, [{ day: 2 }]);
  await expect(phone.getText(OUTDATED_MESSAGE)).toBeVisible();

  await phone.pressButton("Propose again");

  await expect(phone.getText(/^6 new assignments/)).toBeVisible();
});

test("a proposal is rejected once another department takes one of its people", async ({
  hospital,
  openPhone,
}) => {
  const phone = await openPhone(
    hospital.manager,
    getAutofillPath(await createWeek(hospital, [{}])),
  );
  await requestProposal(phone);
  const otherWeek = { departmentId: hospital.otherDepartmentId };
  await createWeek(hospital, [{ leader: hospital.nurse }], otherWeek);

  await phone.pressButton("Apply");

  await expect(phone.getText(OUTDATED_MESSAGE)).toBeVisible();
  expect(await fetchAssignmentCounts(hospital)).toEqual([0]);
});
