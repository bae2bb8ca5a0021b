import {
  buildNumberedBodies,
  createDirectChat,
  createGroup,
  postMessages,
  sendMessage,
} from "./support/chat";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

test("a new direct chat reaches the colleague's list", async ({ hospital, openPhone }) => {
  const technicianPhone = await openPhone(hospital.technician, "/chat");
  await technicianPhone.getText("No chats yet").waitFor();
  const phone = await openPhone(hospital.nurse, "/chat");
  await phone.pressButton("New chat");
  await phone.pressRow("Okan Koç");

  await sendMessage(phone, "Is the pump ready?");

  await expect(technicianPhone.getButton(/Is the pump ready\?/)).toBeVisible();
});

test("reading a message clears the tab badge", async ({ hospital, openPhone }) => {
  await postMessages(hospital.colleague, hospital.departmentId, ["Is the pump ready?"]);
  const phone = await openPhone(hospital.nurse, "/chat");
  const chatTab = phone.page.getByRole("tab", { name: "Chat" });
  await chatTab.filter({ hasText: "1Chat" }).waitFor();

  await phone.pressRow("Is the pump ready?");
  const path = `/conversations/${hospital.departmentId}`;
  await expect.poll(() => hospital.nurse.callApi("GET", path)).toMatchObject({ unreadCount: 0 });
  await phone.pressButton("Back");

  await expect(chatTab).toHaveText("Chat");
});

test("search opens a chat at the matching message", async ({ hospital, openPhone }) => {
  const bodies = buildNumberedBodies(80);
  bodies[30] = "İlaç dolabı sayımı";
  await postMessages(hospital.nurse, hospital.departmentId, bodies);
  const phone = await openPhone(hospital.nurse, "/chat");

  await phone.pressButton("Search");
  await phone.page.getByRole("searchbox").fill("ilac");
  await phone.pressRow("İlaç dolabı sayımı");

  await expect(
    phone.page.getByTestId("message-list").getByText("İlaç dolabı sayımı"),
  ).toBeInViewport();
});

test("a new group appears for its members", async ({ hospital, openPhone }) => {
  const technicianPhone = await openPhone(hospital.technician, "/chat");
  const phone = await openPhone(hospital.nurse, "/chat/new");
  await phone.pressRow("New group");
  await phone.fillField("Group name", "Night team");
  await phone.toggleOptions("Members", "Mert Demir", "Okan Koç");

  await phone.pressButton("Create group");

  await expect(phone.getText("Group · 3 members")).toBeVisible();
  await expect(
    technicianPhone.getText("Zeynep Aydın created the group “Night team”"),
  ).toBeVisible();
});

test.describe("a group's history records", () => {
  const groupTest = test.extend<{ phone: Phone }>({
    phone: async ({ hospital, openPhone }, provide) => {
      const groupId = await createGroup(hospital.nurse, "Night team", [hospital.colleague]);
      const phone = await openPhone(hospital.nurse, `/chat/${groupId}`);
      await phone.pressButton("Chat details: Night team");
      await provide(phone);
    },
  });

  groupTest("a new name", async ({ phone }) => {
    await phone.pressButton("More actions");
    await phone.pressButton("Rename group");
    await phone.fillField("Group name", "Weekend team");
    await phone.pressButton("Save");
    await phone.pressButton("Back");

    await expect(phone.getText("Zeynep Aydın renamed the group to “Weekend team”")).toBeVisible();
  });

  groupTest("an added member", async ({ phone }) => {
    await phone.pressButton("Add members");
    await phone.toggleCheckbox("Okan Koç");
    await phone.pressButton("Add 1 person");
    await phone.pressButton("Back");

    await expect(phone.getText("Zeynep Aydın added Okan Koç")).toBeVisible();
  });

  groupTest("a removed member", async ({ phone }) => {
    await phone.pressRow("Mert Demir");
    await phone.pressButton("Remove from group");
    await phone.pressButton("Remove");
    await phone.pressButton("Back");

    await expect(phone.getText("Zeynep Aydın removed Mert Demir")).toBeVisible();
  });
});

test("leaving a group removes it from the list", async ({ hospital, openPhone }) => {
  const groupId = await createGroup(hospital.nurse, "Night team", [hospital.technician]);
  const phone = await openPhone(hospital.technician, `/chat/${groupId}/details`);

  await phone.pressButton("More actions");
  await phone.pressButton("Leave group");
  await phone.pressButton("Leave");

  await expect(phone.getText("No chats yet")).toBeVisible();
});

test("a group is renamed from its row", async ({ hospital, openPhone }) => {
  await createGroup(hospital.nurse, "Night team", [hospital.technician]);
  const phone = await openPhone(hospital.technician, "/chat");

  await phone.holdRow("Night team");
  await phone.pressButton("Rename group");
  await phone.fillField("Group name", "Weekend team");
  await phone.pressButton("Save");

  await expect(phone.getText("Weekend team")).toBeVisible();
});

test("a nurse who moves to another department loses the old channel at once", async ({
  hospital,
  openPhone,
}) => {
  const { admin, nurse, colleague, departmentId, otherDepartmentId } = hospital;
  await postMessages(colleague, departmentId, ["Before the move"]);
  const phone = await openPhone(nurse, `/chat/${departmentId}`);
  await phone.getText("Before the move").waitFor();

  await admin.callApi("PATCH", `/staff/${nurse.id}`, { departmentId: otherDepartmentId });
  await postMessages(colleague, departmentId, ["After the move"]);

  await expect(phone.getText("You are not in this chat")).toBeVisible();
  await phone.pressButton("Go to your chats");
  await expect(phone.page.getByTestId("chat-card")).toHaveText([/^Radiology/]);
});

test("an admin cannot open other people's direct chat", async ({ hospital, openPhone }) => {
  const conversationId = await createDirectChat(hospital.nurse, hospital.colleague);

  const phone = await openPhone(hospital.admin, `/chat/${conversationId}`);

  await expect(phone.getText("You are not in this chat")).toBeVisible();
});

test("a chat with a deactivated colleague has no composer", async ({ hospital, openPhone }) => {
  const conversationId = await createDirectChat(hospital.nurse, hospital.colleague);
  const phone = await openPhone(hospital.nurse, `/chat/${conversationId}`);
  await phone.getField("Message").waitFor();

  await hospital.admin.callApi("POST", `/staff/${hospital.colleague.id}/deactivate`);

  await expect(phone.getText(/no longer active/)).toBeVisible();
  await expect(phone.getField("Message")).toBeHidden();
});
