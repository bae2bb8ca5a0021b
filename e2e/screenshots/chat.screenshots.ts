import { DEMO_USERS, test } from "./fixtures";
import {
  blockSending,
  createDirectChat,
  createGroup,
  markMessagesRead,
  postMessages,
} from "../support/chat";
import { createTestDocument, createTestPhoto, pickFiles } from "../support/files";
import type { Phone } from "../support/phone";

/** Withholds read marks, which would change the shared demo hospital. */
async function blockReadMarks(phone: Phone) {
  // A page route would release its pending requests when the fixture removes it.
  await phone.page.context().route("**/sync/outbox", () => undefined);
  await phone.page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => frame.includes("read:mark") || server.send(frame));
  });
  await phone.restartApp();
}

test("chat screens", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/chat");
  await blockReadMarks(phone);
  await phone.getText("Yoğun Bakım").waitFor();
  await captureScreen(phone, "chat/list");
  await phone.pressRow("Yoğun Bakım");
  await captureScreen(phone, "chat/channel");
  await phone.pressButton("Aldım, sorunsuz çalışıyor.");
  await captureScreen(phone, "chat/message-sheet");
  await phone.openLink("/chat");
  await phone.pressRow("Okan Koç");
  await captureScreen(phone, "chat/direct");
  await phone.pressButton(t("common.back"));
  await phone.pressButton(t("common.search"));
  await phone.page.getByRole("searchbox").fill("pompa");
  await captureScreen(phone, "chat/search");
});

test("group screens", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.nurse, "/chat");
  await blockReadMarks(phone);
  await phone.pressRow("Ventilatör eğitimi");
  await phone.pressRow(`${t("chat.details")}:`);
  await captureScreen(phone, "chat/group-details");
  await phone.pressButton(t("chat.group.addMembers"));
  await phone.page.getByRole("checkbox").first().click();
  await captureScreen(phone, "chat/add-members");
  await phone.openLink("/chat/new");
  await captureScreen(phone, "chat/new-chat");
  await phone.pressRow(t("chat.group.new"));
  await phone.pressButton(t("chat.group.create"));
  await captureScreen(phone, "chat/new-group");
});

test("sending states", async ({ hospital, openPhone, captureScreen, t }) => {
  const sender = await hospital.inviteUser("Şerife Nur Karaosmanoğlu Büyükçınar", null);
  const groupId = await createGroup(sender, "Enfeksiyon kontrol komitesi hazırlık grubu", [
    hospital.nurse,
  ]);
  await postMessages(sender, groupId, [
    "Toplantı 14.00'te eğitim salonunda.",
    "Formu gönderir misin?",
  ]);
  await markMessagesRead(hospital.nurse, groupId, 3);
  const phone = await openPhone(hospital.nurse, `/chat/${groupId}`);
  await blockSending(phone);
  await phone.fillField(t("chat.message"), "Hemen gönderiyorum.");
  await phone.pressButton(t("common.send"));
  await phone.getButton(t("chat.delivery.failed")).waitFor();
  await captureScreen(phone, "chat/failed");
  await phone.goOffline();
  await phone.pressButton(t("chat.delivery.failed"));
  await captureScreen(phone, "chat/failed-sheet");
  await phone.pressButton(t("chat.sendAgain"));
  await phone.pressButton(t("files.attach"));
  await pickFiles(phone.page, "documents", [createTestDocument(), createTestPhoto()]);
  await phone.fillField(
    t("chat.message"),
    "Liste ve panonun fotoğrafı ekte. Eksik varsa haber verin.",
  );
  await captureScreen(phone, "chat/attachments");
  await phone.pressButton(t("common.send"));
  await captureScreen(phone, "chat/sending");
});

test("empty and no-access states", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(
    hospital.technician,
    `/chat/${await createDirectChat(hospital.nurse, hospital.manager)}`,
  );
  await phone.getText(t("chat.noAccess.title")).waitFor();
  await captureScreen(phone, "chat/no-access");
  await phone.pressButton(t("chat.noAccess.action"));
  await captureScreen(phone, "chat/empty-list");
  await phone.pressButton(t("chat.start"));
  await phone.pressRow("Elif Kaya");
  await phone.getText(t("chat.noMessages")).waitFor();
  await captureScreen(phone, "chat/empty-conversation");
});
