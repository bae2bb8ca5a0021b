import { publishAnnouncement } from "./support/announcements";
import { expect, test } from "./support/fixtures";

test("a manager's announcement appears on a nurse's open Home", async ({ hospital, openPhone }) => {
  const nursePhone = await openPhone(hospital.nurse);
  const managerPhone = await openPhone(hospital.manager, "/chat");

  await managerPhone.pressButton("Announcements");
  await managerPhone.pressButton("New announcement");
  await managerPhone.fillField("Title", "Oxygen line work");
  await managerPhone.fillField("Text", "Use cylinders on Thursday.");
  await managerPhone.pressButton("Publish");

  await expect(nursePhone.getText("Oxygen line work")).toBeVisible();
});

test("a confirmation made offline reaches the author", async ({ hospital, openPhone }) => {
  const { id } = await publishAnnouncement(hospital);
  const nursePhone = await openPhone(hospital.nurse);
  await nursePhone.getText("Oxygen line work").waitFor();
  await nursePhone.goOffline();

  await nursePhone.pressRow("Oxygen line work");
  await nursePhone.pressButton("I have read this");
  await nursePhone.goOnline();
  await nursePhone.getText("You confirmed").waitFor();

  const managerPhone = await openPhone(hospital.manager, `/announcements/${id}`);
  await expect(managerPhone.getText("1 of 2")).toBeVisible();
});
