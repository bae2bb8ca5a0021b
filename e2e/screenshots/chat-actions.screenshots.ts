import { DEMO_USERS, test } from "./fixtures";
import { createGroup, postMessages } from "../support/chat";

test("chat reply, mention and deletion", async ({ hospital, openPhone, captureScreen, t }) => {
  const { nurse, colleague, manager, departmentId } = hospital;
  const groupId = await createGroup(nurse, "Gece ekibi", [colleague, manager]);
  await postMessages(colleague, groupId, ["Pompa 12 kullanım dışı, yedeği kim alır?", "412"]);
  await colleague.sendItem({
    kind: "message.delete",
    recordId: groupId,
    payload: { sequenceNumber: 3 },
  });
  const phone = await openPhone(nurse, `/chat/${groupId}`);
  await phone.pressRow("Pompa 12");
  await captureScreen(phone, "chat/message-actions");
  await phone.pressButton(t("chat.reply"));
  await phone.fillField(t("chat.message"), "Ben alırım @");
  await captureScreen(phone, "chat/reply-draft");
  await phone.pressButton("@Elif Kaya");
  await phone.pressButton(t("common.send"));
  await captureScreen(phone, "chat/reply");
  await phone.openLink(`/chat/${groupId}/details`);
  await captureScreen(phone, "chat/group-owner");
  await phone.pressButton(t("common.moreActions"));
  await captureScreen(phone, "chat/group-menu");
  await phone.openLink(`/chat/${groupId}/earlier?sequenceNumber=2`);
  await captureScreen(phone, "chat/earlier");
  await phone.openLink(`/chat/${departmentId}/search`);
  await phone.goOffline();
  await phone.page.getByPlaceholder(t("chat.search.title")).fill("pompa");
  await captureScreen(phone, "chat/search-offline");
});

test("chat row actions and namesakes", async ({ hospital, openPhone, captureScreen, t }) => {
  const { nurse, colleague, technician } = hospital;
  const namesake = await hospital.inviteUser("Mert Demir", null);
  await createGroup(nurse, "Gece ekibi", [colleague, namesake, technician]);
  const phone = await openPhone(nurse, "/chat");
  await phone.holdRow("Gece ekibi");
  await captureScreen(phone, "chat/row-actions");
  await phone.pressButton(t("chat.group.rename"));
  await captureScreen(phone, "chat/rename");
  await phone.pressButton(t("common.save"));
  await phone.waitForSheetsToClose();
  await phone.pressRow("Gece ekibi");
  await phone.fillField(t("chat.message"), "@Mert Demir anahtar sende mi?");
  await captureScreen(phone, "chat/namesakes");
});

test("chat search results", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/chat");
  await phone.pressRow("Yoğun Bakım");
  await phone.pressButton(t("chat.search.title"));
  await phone.page.getByPlaceholder(t("chat.search.title")).fill("pompa");
  await captureScreen(phone, "chat/search-results");
});
