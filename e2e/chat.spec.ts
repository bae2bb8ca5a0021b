import {
  blockSending,
  buildNumberedBodies,
  countUnread,
  createDirectChat,
  getBubbles,
  listMessageBodies,
  markMessagesRead,
  postMessages,
  sendMessage,
} from "./support/chat";
import { createTestDocument, createTestPhoto, pickFiles, readSharedFile } from "./support/files";
import { expect, test as baseTest } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { createTask, listEventKinds } from "./support/tasks";

const MESSAGE = "Pump 12 is out of use";

const test = baseTest.extend<{ channelPath: string; nursePhone: Phone }>({
  channelPath: ({ hospital }, provide) => provide(`/chat/${hospital.departmentId}`),

  /** The nurse's phone, showing her department's channel. */
  nursePhone: async ({ hospital, openPhone, channelPath }, provide) => {
    const phone = await openPhone(hospital.nurse, channelPath);
    await phone.getField("Message").waitFor();
    await provide(phone);
  },
});

/** Scrolls until `finalBody` is rendered, and returns the bodies rendered on the way. */
async function collectBodies(phone: Phone, scrollStep: number, finalBody: string) {
  const bodies = new Set<string>();
  await phone.page.mouse.move(195, 400);
  await expect(async () => {
    for (const body of await phone.page
      .getByTestId("message-list")
      .getByText(/^Update \d+$/)
      .allTextContents())
      bodies.add(body);
    await phone.page.mouse.wheel(0, scrollStep);
    expect(bodies.has(finalBody)).toBe(true);
  }).toPass({ intervals: [100], timeout: 90_000 });
  return bodies;
}

test("a message and a task update made offline are pending, then reach the others", async ({
  hospital,
  openPhone,
  channelPath,
}) => {
  const taskId = await createTask(hospital);
  const colleaguePhone = await openPhone(hospital.colleague, channelPath);
  const phone = await openPhone(hospital.nurse, "/chat");
  await phone.getText("No messages yet").waitFor();
  await phone.pressTab("Tasks");
  await phone.pressRow("Restock the crash cart");
  await phone.goOffline();
  await phone.pressButton("Start");
  await phone.getText("Waiting to send").waitFor();
  await phone.pressButton("Back");
  await phone.pressTab("Chat");
  await phone.page.getByTestId("chat-card").click();
  await sendMessage(phone, MESSAGE);
  await phone.getText("Sending").waitFor();

  await phone.goOnline();

  await expect(colleaguePhone.getText(MESSAGE)).toBeVisible();
  await expect(phone.getText("Sending")).toBeHidden();
  expect(await listEventKinds(hospital, taskId)).toEqual(["create", "status"]);
});

test("a file sent offline survives a restart and arrives intact", async ({
  hospital,
  openPhone,
  channelPath,
  nursePhone,
}) => {
  const document = createTestDocument();
  const colleaguePhone = await openPhone(hospital.colleague, channelPath);
  await nursePhone.goOffline();
  await nursePhone.pressButton("Attach");
  await pickFiles(nursePhone.page, "documents", [document]);
  await nursePhone.pressButton("Send");
  await nursePhone.getText(/1 change waiting/).waitFor();
  await nursePhone.restartApp();
  await getBubbles(nursePhone).filter({ hasText: document.name }).waitFor();

  await nursePhone.goOnline();

  expect(await readSharedFile(colleaguePhone.getText(document.name))).toEqual({
    name: document.name,
    buffer: document.buffer,
  });
});

test("a message whose ack is lost arrives once", async ({ hospital, nursePhone }) => {
  let lostAckCount = 0;
  let isConnected = false;
  await nursePhone.page.routeWebSocket(/socket\.io/, (socket) =>
    socket.connectToServer().onMessage((frame) => {
      // Socket.IO packet types: 40 accepts the connection, 43 is an ack.
      isConnected ||= String(frame).startsWith("40");
      if (!String(frame).startsWith("43") || lostAckCount > 0) return socket.send(frame);
      lostAckCount++;
      return socket.close();
    }),
  );
  await nursePhone.restartApp();
  await expect.poll(() => isConnected).toBe(true);

  await sendMessage(nursePhone, MESSAGE);
  await sendMessage(nursePhone, "Use the spare");

  await expect
    .poll(() => listMessageBodies(hospital.colleague, hospital.departmentId))
    .toEqual([MESSAGE, "Use the spare"]);
  await expect(getBubbles(nursePhone)).toHaveCount(2);
  expect(lostAckCount).toBe(1);
});

test("a message that cannot be delivered is marked failed and can be sent again", async ({
  hospital,
  nursePhone,
}) => {
  const unblockSending = await blockSending(nursePhone);
  await sendMessage(nursePhone, MESSAGE);
  await expect(nursePhone.getText("Not sent")).toBeVisible();
  await unblockSending();

  await nursePhone.pressButton("Send again");

  await expect(nursePhone.getText(/· Sent$/)).toBeVisible();
  expect(await listMessageBodies(hospital.colleague, hospital.departmentId)).toEqual([MESSAGE]);
});

test("the sender sees who has read a message", async ({
  hospital,
  openPhone,
  channelPath,
  nursePhone,
}) => {
  await sendMessage(nursePhone, MESSAGE);

  await openPhone(hospital.colleague, channelPath);
  await nursePhone.pressButton(/· Read by 1$/);

  await expect(nursePhone.page.getByRole("group", { name: "Read by" })).toContainText("Mert Demir");
  await expect(nursePhone.page.getByRole("group", { name: "Not read yet" })).toContainText(
    "Elif Kaya",
  );
});

test("the sender of a direct message sees that it was read", async ({ hospital, openPhone }) => {
  const path = `/chat/${await createDirectChat(hospital.nurse, hospital.technician)}`;
  const phone = await openPhone(hospital.nurse, path);
  await sendMessage(phone, MESSAGE);

  await openPhone(hospital.technician, path);

  await expect(phone.getText(/· Read$/)).toBeVisible();
});

test("a photo is sent with its caption and opens in the viewer", async ({ nursePhone }) => {
  await nursePhone.pressButton("Attach");
  await pickFiles(nursePhone.page, "library", [createTestPhoto()]);
  await nursePhone.getButton(/^Remove /).waitFor();
  await sendMessage(nursePhone, MESSAGE);
  await nursePhone.getText(/· Sent$/).waitFor();

  await getBubbles(nursePhone).filter({ hasText: MESSAGE }).click();

  await expect(nursePhone.getButton("Share")).toBeVisible();
});

test("300 messages sent while a member is away leave no gap", async ({ hospital, nursePhone }) => {
  await sendMessage(nursePhone, MESSAGE);
  await nursePhone.getText(/· Sent$/).waitFor();
  await nursePhone.goOffline();
  await postMessages(hospital.colleague, hospital.departmentId, buildNumberedBodies(300));

  await nursePhone.goOnline();

  await expect(nursePhone.getButton("Go to the latest message")).toHaveText("99+");
  await expect(nursePhone.getText("New messages")).toBeInViewport();
  expect(await collectBodies(nursePhone, 400, "Update 300")).toEqual(
    new Set(buildNumberedBodies(300)),
  );
});

test("scrolling up loads the history before the last 200 messages", async ({
  hospital,
  openPhone,
  channelPath,
}) => {
  await postMessages(hospital.colleague, hospital.departmentId, buildNumberedBodies(240));
  await markMessagesRead(hospital.nurse, hospital.departmentId, 240);
  const phone = await openPhone(hospital.nurse, channelPath);
  await expect(phone.getText("Update 240")).toBeInViewport();

  expect(await collectBodies(phone, -400, "Update 1")).toEqual(new Set(buildNumberedBodies(240)));
});

test.describe("with 50 of 90 messages unread", () => {
  test.beforeEach(async ({ hospital }) => {
    await postMessages(hospital.colleague, hospital.departmentId, buildNumberedBodies(90));
    await markMessagesRead(hospital.nurse, hospital.departmentId, 40);
  });

  test("a chat opens at its first unread message", async ({ nursePhone }) => {
    await expect(nursePhone.getText("New messages")).toBeInViewport();
    await expect(nursePhone.getText("Update 41")).toBeInViewport();
  });

  test("sending scrolls to the end", async ({ nursePhone }) => {
    await expect(nursePhone.getText("Update 41")).toBeInViewport();

    await sendMessage(nursePhone, MESSAGE);

    await expect(nursePhone.getText(/· Sent$/)).toBeInViewport();
  });

  test("a reply leaves the skipped messages unread", async ({ hospital, nursePhone }) => {
    await expect(nursePhone.getText("Update 41")).toBeInViewport();

    await sendMessage(nursePhone, MESSAGE);

    await expect(nursePhone.getText("Unread messages above")).toBeVisible();
    await expect.poll(() => countUnread(hospital.nurse, hospital.departmentId)).toBeLessThan(50);
    expect(await countUnread(hospital.nurse, hospital.departmentId)).toBeGreaterThan(20);
  });
});

test("messages from a signal drop come into view before they are read", async ({
  hospital,
  openPhone,
  channelPath,
}) => {
  await postMessages(hospital.nurse, hospital.departmentId, buildNumberedBodies(60));
  const phone = await openPhone(hospital.nurse, channelPath);
  await expect(phone.getText("Update 60")).toBeInViewport();
  await phone.goOffline();
  await postMessages(hospital.colleague, hospital.departmentId, ["First", "Second", "Third"]);

  await phone.goOnline();

  await expect.poll(() => countUnread(hospital.nurse, hospital.departmentId)).toBe(0);
  await expect(phone.getText("Third")).toBeInViewport();
});

test("the end of an open chat follows live messages", async ({
  hospital,
  openPhone,
  channelPath,
}) => {
  await postMessages(hospital.nurse, hospital.departmentId, buildNumberedBodies(30));
  const phone = await openPhone(hospital.nurse, channelPath);
  await expect(phone.getText("Update 30")).toBeInViewport();

  await postMessages(hospital.colleague, hospital.departmentId, ["First", "Second", "Third"]);

  await expect(phone.getText("Third")).toBeInViewport();
});

test.describe("after a restart with a draft", () => {
  test.beforeEach(async ({ nursePhone }) => {
    await nursePhone.fillField("Message", MESSAGE);
    await nursePhone.pressButton("Back");
    await nursePhone.pressTab("Chat");
    await nursePhone.getText(`Draft: ${MESSAGE}`).waitFor();
    await nursePhone.restartApp();
  });

  test("the composer holds the draft", async ({ nursePhone }) => {
    await nursePhone.page.getByTestId("chat-card").click();

    await expect(nursePhone.getField("Message")).toHaveValue(MESSAGE);
  });

  test("device storage holds no readable draft", async ({ nursePhone }) => {
    await nursePhone.getText(`Draft: ${MESSAGE}`).waitFor();

    expect(JSON.stringify(await nursePhone.readDeviceStorage())).not.toContain(MESSAGE);
  });
});
