import { buildNumberedBodies, createGroup, markMessagesRead, postMessages } from "./support/chat";
import { expect, test } from "./support/fixtures";

test("a deleted message leaves a colleague's open chat", async ({ hospital, openPhone }) => {
  const { nurse, colleague, departmentId } = hospital;
  await postMessages(nurse, departmentId, ["Hasan Bey, room 412"]);
  const colleaguePhone = await openPhone(colleague, `/chat/${departmentId}`);
  await colleaguePhone.getText("Hasan Bey, room 412").waitFor();
  const nursePhone = await openPhone(nurse, `/chat/${departmentId}`);

  await nursePhone.pressRow("Hasan Bey, room 412");
  await nursePhone.pressButton("Delete for everyone");
  await nursePhone.pressButton("Delete");

  await expect(colleaguePhone.getText("This message was deleted")).toBeVisible();
});

test("a reply's quote jumps to the message", async ({ hospital, openPhone }) => {
  const { nurse, colleague, departmentId } = hospital;
  await postMessages(colleague, departmentId, buildNumberedBodies(60));
  const phone = await openPhone(nurse, `/chat/${departmentId}`);
  await phone.pressButton(/Update 2$/);
  await phone.pressButton("Reply");
  await phone.fillField("Message", "Which pump?");
  await phone.pressButton("Send");

  await phone.page.getByRole("link", { name: "Update 2" }).click();

  await expect(phone.getText("Update 3")).toBeInViewport();
});

test("a mention opens its message from the inbox", async ({ hospital, openPhone }) => {
  const nursePhone = await openPhone(hospital.nurse, `/chat/${hospital.departmentId}`);
  await nursePhone.fillField("Message", "Please call, @me");
  await nursePhone.pressButton("@Mert Demir");
  await nursePhone.pressButton("Send");

  const colleaguePhone = await openPhone(hospital.colleague, "/notifications");
  await colleaguePhone.pressRow("Zeynep Aydın mentioned you.");

  await expect(colleaguePhone.getText("Please call, @Mert Demir")).toBeVisible();
});

test("a draft's mention reaches only its namesake after a restart", async ({
  hospital,
  openPhone,
}) => {
  const { nurse, colleague, otherDepartmentId } = hospital;
  const namesake = await hospital.inviteUser("Mert Demir", otherDepartmentId);
  const groupId = await createGroup(nurse, "Night team", [colleague, namesake]);
  const phone = await openPhone(nurse, `/chat/${groupId}`);
  await phone.fillField("Message", "@me");
  await phone.pressButton("@Mert Demir · Radiology");
  await phone.pressButton("Back");
  await phone.pressTab("Chat");
  const draftPreview = phone.getText("Draft: @Mert Demir");
  await draftPreview.waitFor();
  await phone.restartApp();

  await draftPreview.click();
  await phone.pressButton("Send");
  await phone.getText(/ · Sent$/).waitFor();

  const inboxes = await Promise.all(
    [namesake, colleague].map((user) =>
      user.callApi<{ items: { kind: string }[] }>("GET", "/notifications?language=en"),
    ),
  );
  expect(inboxes.map(({ items }) => items[0]?.kind)).toEqual([
    "message_mentioned",
    "group_member_added",
  ]);
});

test("search opens a message that the phone does not hold", async ({ hospital, openPhone }) => {
  const { nurse, colleague, departmentId } = hospital;
  await postMessages(colleague, departmentId, [
    "The jeneratör test is at noon",
    ...buildNumberedBodies(320),
  ]);
  await markMessagesRead(nurse, departmentId, 321);
  const phone = await openPhone(nurse, `/chat/${departmentId}`);

  await phone.pressButton("Search this chat");
  await phone.page.getByPlaceholder("Search this chat").fill("JENERATOR");
  await phone.pressRow("test is at noon");

  await expect(phone.getText("Update 1")).toBeVisible();
});

test("a whole department is added to a group at once", async ({ hospital, openPhone }) => {
  const groupId = await createGroup(hospital.admin, "Audit", [hospital.technician]);
  const phone = await openPhone(hospital.admin, `/chat/${groupId}/details`);

  await phone.pressButton("Add a department or team");
  await phone.page.getByRole("radio", { name: "Intensive Care" }).click();
  await phone.pressButton("Add 3 people");

  await expect(phone.getText("Group · 5 members")).toBeVisible();
});
