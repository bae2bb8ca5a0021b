import {
  acceptOffer,
  countOwnShifts,
  createCoverRequest,
  publishNurseShift,
} from "./support/cover";
import { expect, test } from "./support/fixtures";
import type { Hospital } from "./support/hospital";
import { tapPush, waitForPushRegistration } from "./support/notifications";
import type { Phone } from "./support/phone";
import { createWeek, fetchWeek, getWeekPath } from "./support/shifts";

const REQUEST_CARD = "cover-request-card";

async function fetchMondayAssignments(hospital: Hospital) {
  return (await fetchWeek(hospital)).shifts[0]!.assignments;
}

test("a nurse asks for cover, and a colleague opens the notification", async ({
  hospital,
  openPhone,
}) => {
  await publishNurseShift(hospital);
  const colleaguePhone = await openPhone(hospital.colleague);
  await waitForPushRegistration(colleaguePhone.page);
  const nursePhone = await openPhone(hospital.nurse, "/shifts");

  await nursePhone.pressRow("08:00 – 16:00");
  await nursePhone.pressButton("Ask for cover");
  await nursePhone.pressButton("Send request");
  await tapPush(colleaguePhone.page, "5 March · 08:00–16:00");

  await expect(colleaguePhone.getButton("Offer to cover")).toBeVisible();
});

test("a manager asks for cover after a sick call", async ({ hospital, openPhone }) => {
  await publishNurseShift(hospital);
  const phone = await openPhone(hospital.manager, getWeekPath(await fetchWeek(hospital)));

  await phone.page.getByTestId("shift-cell").click();
  await phone.pressRow("Zeynep Aydın");
  await phone.pressButton("Ask for cover");
  await phone.pressButton("Send request");

  await expect(phone.getText("Originally assigned · Requested by Elif Kaya")).toBeVisible();
  await phone.waitForSheetsToClose();
});

test("without an offer, the manager is led to the schedule", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.manager, `/cover/${await createCoverRequest(hospital)}`);

  await phone.pressButton("Open the schedule");

  await expect(phone.getButton("Open in the planner")).toBeVisible();
});

test("a colleague's offer reaches the requester live", async ({ hospital, openPhone }) => {
  const nursePhone = await openPhone(
    hospital.nurse,
    `/cover/${await createCoverRequest(hospital)}`,
  );
  const colleaguePhone = await openPhone(hospital.colleague, "/shifts");

  await colleaguePhone.pressRow("You can take it");
  await colleaguePhone.pressButton("Offer to cover");

  await expect(nursePhone.getText("Mert Demir")).toBeVisible();
});

test("a colleague withdraws an offer", async ({ hospital, openPhone }) => {
  const requestId = await createCoverRequest(hospital, { volunteers: [hospital.colleague] });
  const phone = await openPhone(hospital.colleague, `/cover/${requestId}`);

  await phone.pressButton("Withdraw my offer");

  await expect(phone.getText(/^No offers yet/)).toBeVisible();
});

test("a colleague who would get too little rest cannot offer", async ({ hospital, openPhone }) => {
  const otherShifts = [{ start: "20:00", end: "08:00", leader: hospital.colleague }];
  const requestId = await createCoverRequest(hospital, { otherShifts });

  const phone = await openPhone(hospital.colleague, `/cover/${requestId}`);

  await expect(phone.getText(/too little rest between your shifts/)).toBeVisible();
  await expect(phone.getButton("Offer to cover")).toBeHidden();
});

test("the manager sees the better rested offer first", async ({ hospital, openPhone }) => {
  const restedNurse = await hospital.inviteUser("Selin Şahin", hospital.departmentId);
  const requestId = await createCoverRequest(hospital, {
    otherShifts: [{ day: 1, leader: hospital.colleague }],
    volunteers: [hospital.colleague, restedNurse],
  });

  const phone = await openPhone(hospital.manager, `/cover/${requestId}`);

  await expect(phone.page.getByRole("radio")).toHaveText([
    /Selin Şahin48\+ h rest · 0 h that week/,
    /Mert Demir16 h rest · 8 h that week/,
  ]);
});

test("accepting an offer submits the week with the replacement", async ({
  hospital,
  openPhone,
}) => {
  const requestId = await createCoverRequest(hospital, { volunteers: [hospital.colleague] });
  const phone = await openPhone(hospital.manager, `/cover/${requestId}`);

  await phone.pressButton("Accept offer");
  await phone.pressButton("Accept and submit");

  await expect(phone.getText("Cover awaits approval")).toBeVisible();
  expect(await fetchWeek(hospital)).toMatchObject({
    status: "submitted",
    shifts: [{ assignments: [{ staffId: hospital.colleague.id, role: "leader" }] }],
  });
});

test.describe("after an offer is accepted", () => {
  const acceptedTest = test.extend<{ phone: Phone }>({
    phone: async ({ hospital, openPhone }, provide) => {
      const requestId = await createCoverRequest(hospital, { volunteers: [hospital.colleague] });
      await acceptOffer(hospital, requestId, hospital.colleague);
      await provide(await openPhone(hospital.nurse, `/cover/${requestId}`));
    },
  });

  acceptedTest("the shift stays the original person's", async ({ hospital, phone }) => {
    const { nurse, colleague } = hospital;

    await expect(phone.getText(/Zeynep Aydın still has this shift/)).toBeVisible();
    expect([await countOwnShifts(nurse), await countOwnShifts(colleague)]).toEqual([1, 0]);
  });

  acceptedTest("republishing transfers the shift", async ({ hospital, phone }) => {
    const { admin, nurse, colleague } = hospital;
    await phone.getText(/Zeynep Aydın still has this shift/).waitFor();
    const { id, version } = await fetchWeek(hospital);

    await admin.callApi("POST", `/shift-weeks/${id}/approve`, { version });

    await expect(phone.getText(/Mert Demir now has this shift/)).toBeVisible();
    expect([await countOwnShifts(nurse), await countOwnShifts(colleague)]).toEqual([0, 1]);
  });
});

test("two offers accepted at once give one replacement", async ({ hospital, openPhone }) => {
  const otherNurse = await hospital.inviteUser("Selin Şahin", hospital.departmentId);
  const volunteers = [hospital.colleague, otherNurse];
  const path = `/cover/${await createCoverRequest(hospital, { volunteers })}`;
  const managerPhone = await openPhone(hospital.manager, path);
  const adminPhone = await openPhone(hospital.admin, path);
  const phones = [managerPhone, adminPhone];
  await managerPhone.chooseOption("Mert Demir");
  await adminPhone.chooseOption("Selin Şahin");
  for (const phone of phones) await phone.pressButton("Accept offer");

  const statuses = await Promise.all(
    phones.map(async (phone) => {
      const response = phone.page.waitForResponse("**/accept");
      await phone.pressButton("Accept and submit");
      return (await response).status();
    }),
  );

  expect([...statuses].sort()).toEqual([200, 409]);
  expect(await fetchMondayAssignments(hospital)).toEqual([
    { staffId: volunteers[statuses.indexOf(200)]!.id, role: "leader" },
  ]);
});

test("accepting names the other changes that it submits", async ({ hospital, openPhone }) => {
  const requestId = await createCoverRequest(hospital, { volunteers: [hospital.colleague] });
  await createWeek(hospital, [{ day: 4, leader: hospital.manager }]);
  const phone = await openPhone(hospital.manager, `/cover/${requestId}`);

  await phone.pressButton("Accept offer");

  await expect(phone.getText(/with 1 other unpublished change\./)).toBeVisible();
});

test("an offer that has lost its rest is accepted after a warning", async ({
  hospital,
  openPhone,
}) => {
  const requestId = await createCoverRequest(hospital, { volunteers: [hospital.colleague] });
  await createWeek(hospital, [{ start: "20:00", end: "08:00", leader: hospital.colleague }]);
  const phone = await openPhone(hospital.manager, `/cover/${requestId}`);
  await phone.pressButton("Accept offer");
  await phone.pressButton("Accept and submit");
  await expect(phone.getText("Mert Demir: Short rest")).toBeVisible();

  await phone.pressButton("Save anyway");

  await expect(phone.getText("Cover awaits approval")).toBeVisible();
});

test("a cancelled request leaves the list", async ({ hospital, openPhone }) => {
  await createCoverRequest(hospital);
  const phone = await openPhone(hospital.nurse, "/cover");
  await phone.page.getByTestId(REQUEST_CARD).click();

  await phone.pressButton("Cancel request");
  await phone.pressButton("Yes, cancel it");
  await phone.pressButton("Back");

  await expect(phone.getText("No cover requests")).toBeVisible();
});

test("offline, a request opens and says that offering needs a connection", async ({
  hospital,
  openPhone,
}) => {
  await createCoverRequest(hospital);
  const phone = await openPhone(hospital.colleague, "/cover");
  await phone.page.getByTestId(REQUEST_CARD).waitFor();
  await phone.goOffline();

  await phone.page.getByTestId(REQUEST_CARD).click();

  await expect(phone.getText("08:00 – 16:00")).toBeVisible();
  await expect(phone.getText(/^Offering, .* need a connection\.$/)).toBeVisible();
});
