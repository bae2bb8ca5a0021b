import { getLocalTime } from "@/lib/dates/time-zone";

import {
  createCoverRequest,
  listOwnShiftIds,
  publishCurrentShift,
  publishNurseShift,
  requestCover,
} from "./support/cover";
import { TIME_ZONE } from "./support/dates";
import { expect, test } from "./support/fixtures";
import { createShiftType } from "./support/rosters";

const REQUEST_CARD = "cover-request-card";

test("a swap takes the requester five taps, the colleague four and the manager two", async ({
  hospital,
  openPhone,
}) => {
  const [, , returnShiftId] = await publishNurseShift(hospital, [
    { day: 2, leader: hospital.colleague },
    { day: 4, leader: hospital.colleague },
  ]);
  const nursePhone = await openPhone(hospital.nurse);
  const colleaguePhone = await openPhone(hospital.colleague);
  const managerPhone = await openPhone(hospital.manager);

  await nursePhone.pressTab("Shifts");
  await nursePhone.page.getByTestId("own-shift-card").click();
  await nursePhone.pressButton("Swap or give away");
  await nursePhone.pressRow("Mert Demir");

  await colleaguePhone.page.getByTestId(REQUEST_CARD).click();
  await colleaguePhone.pressButton("Make an offer");
  await colleaguePhone.page.getByRole("radio", { name: "Fri 9 Mar" }).click();
  await colleaguePhone.pressButton("Offer this swap");

  await nursePhone.pressButton("Agree to the swap");

  await managerPhone.page.getByTestId(REQUEST_CARD).click();
  await managerPhone.pressButton("Approve the swap");

  await expect(nursePhone.getText("Mert Demir works this shift")).toBeVisible();
  await expect(colleaguePhone.getText("You work this shift")).toBeVisible();
  expect(await listOwnShiftIds(hospital.nurse)).toEqual([returnShiftId]);
});

test("a volunteer sees that a manager rejected the offer", async ({ hospital, openPhone }) => {
  const requestId = await createCoverRequest(hospital, { volunteers: [hospital.colleague] });
  const colleaguePhone = await openPhone(hospital.colleague, `/cover/${requestId}`);
  const managerPhone = await openPhone(hospital.manager, `/cover/${requestId}`);

  await managerPhone.pressButton("Turn down");
  await managerPhone.pressButton("Turn it down");

  await expect(colleaguePhone.getText(/A manager turned the offer down/)).toBeVisible();
});

test("a requester sees that the invitee declined", async ({ hospital, openPhone }) => {
  await publishNurseShift(hospital);
  const nursePhone = await openPhone(hospital.nurse, "/shifts");
  const colleaguePhone = await openPhone(hospital.colleague);
  await nursePhone.page.getByTestId("own-shift-card").click();
  await nursePhone.pressButton("Swap or give away");
  await nursePhone.pressRow("Mert Demir");

  await colleaguePhone.page.getByTestId(REQUEST_CARD).click();
  await colleaguePhone.pressButton("I can't");
  await colleaguePhone.pressButton("I can't take it");

  await expect(
    nursePhone.getText("The colleague who was asked cannot take this shift."),
  ).toBeVisible();
});

test("a sick call reaches open cover in five taps", async ({ hospital, openPhone }) => {
  await createShiftType(hospital);
  await publishCurrentShift(hospital);
  const phone = await openPhone(hospital.manager);

  await phone.pressTab("Shifts");
  await phone.pressTab("Month");
  await phone
    .getButton(/^Zeynep Aydın/)
    .first()
    .click();
  await phone.pressRow("Called in sick");
  await phone.pressButton("Record and find cover");

  await expect(phone.getText("Zeynep Aydın is unavailable; the place is open")).toBeVisible();
  await expect(phone.getButton("Message Mert Demir")).toBeVisible();
});

test("cover during a shift asks for the handover time", async ({ hospital, openPhone }) => {
  const shift = await publishCurrentShift(hospital);
  const requestId = await requestCover(hospital, shift.id, [hospital.colleague]);
  const time = getLocalTime(Date.parse(shift.startAt) + 6 * 60 * 60_000, TIME_ZONE);
  const phone = await openPhone(hospital.manager, `/cover/${requestId}`);

  await phone.pressButton("Approve the cover");
  await phone.pickDateTime("Handover time", time);
  await expect(phone.getText("Timesheet: Zeynep Aydın 6 h, Mert Demir 18 h.")).toBeVisible();
  await phone.pressButton("Approve the handover");

  await expect(phone.getText(`Mert Demir works this shift from ${time}`)).toBeVisible();
});

test("offline, a request opens and says who works the shift", async ({ hospital, openPhone }) => {
  await createCoverRequest(hospital);
  const phone = await openPhone(hospital.colleague, "/cover");
  await phone.getText("You can take it").waitFor();
  await phone.goOffline();

  await phone.pressRow("You can take it");

  await expect(phone.getText(/^Offering, .* need a connection\.$/)).toBeVisible();
  await expect(phone.getText("Zeynep Aydın works this shift")).toBeVisible();
});

test("sharing the roster opens On duty now to staff, offline too", async ({
  hospital,
  openPhone,
}) => {
  await publishCurrentShift(hospital, { headcount: 2 });
  const phone = await openPhone(hospital.colleague, "/shifts");

  await hospital.admin.callApi("PUT", "/facility/roster-sharing", { isRosterShared: true });
  await phone.getButton("On duty now").waitFor();
  await phone.goOffline();
  await phone.pressButton("On duty now");

  await expect(phone.getText("1 of 2")).toBeVisible();
  await expect(phone.getButton("Message Zeynep Aydın")).toBeVisible();
});
