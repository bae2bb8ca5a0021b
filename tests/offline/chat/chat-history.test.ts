import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { getCachedConversations } from "@/offline/chat/chat-cache";
import { getDraftMentions, getDrafts, saveDraft } from "@/offline/chat/chat-drafts";
import { getMessagesQuery } from "@/offline/chat/chat-queries";
import { fetchOlderMessages } from "@/offline/chat/fetch-messages";
import type { UserSession } from "@/offline/user-session";

import { CHANNEL_ID, listRange } from "../../support/chat";
import {
  FakeChatServer,
  listStoredBodies,
  listStoredSequenceNumbers,
} from "../../support/chat-server";
import { buildDirectoryUpdate, DIRECTORY_DATA } from "../../support/directory";
import { openTestSession } from "../../support/user-session";

let server: FakeChatServer;

beforeEach(() => {
  server = new FakeChatServer();
});

function addReadMessages(count: number) {
  server.addMessages(count);
  server.readSequenceNumber = count;
}

/** Observes the channel's messages as its screen does. The returned function closes it. */
function openChannel(session: UserSession) {
  return new QueryObserver(session.queryClient, getMessagesQuery(session, CHANNEL_ID)).subscribe(
    jest.fn(),
  );
}

function waitForStoredRange(session: UserSession, first: number, last: number) {
  return waitFor(() => expect(listStoredSequenceNumbers(session)).toEqual(listRange(first, last)), {
    timeout: 20_000,
  });
}

async function restartSession(session: UserSession) {
  await session.close();
  return openTestSession(session.adapters);
}

test("300 messages sent while the user is away leave no gap", async () => {
  addReadMessages(5);
  const session = await server.connectSession();
  server.addMessages(300);

  session.socket.acceptConnection();

  await waitForStoredRange(session, 6, 305);
});

test("an open conversation catches up from its last message, however many it missed", async () => {
  addReadMessages(5);
  const session = await server.connectSession();
  openChannel(session);
  server.addMessages(900);

  session.socket.acceptConnection();

  await waitForStoredRange(session, 1, 905);
});

test("a live message after missed ones starts a catch-up", async () => {
  addReadMessages(5);
  const session = await server.connectSession();
  server.addMessages(3);

  session.socket.receiveEvent("message:new", { message: server.addMessage() });

  await waitForStoredRange(session, 1, 9);
  expect(getCachedConversations(session)).toMatchObject([{ unreadCount: 4 }]);
});

test("a failed catch-up is repeated while the socket stays connected", async () => {
  const session = await server.connectSession();
  server.routes["POST /conversations/sync"] = jest
    .fn(server.routes["POST /conversations/sync"])
    .mockImplementationOnce(() => Promise.reject(new Error("request timed out")));
  server.addMessages(3);

  session.socket.acceptConnection();

  await waitForStoredRange(session, 1, 3);
});

test("the last 200 messages are readable after a restart without a connection", async () => {
  addReadMessages(450);

  const session = await restartSession(await server.connectSession());

  expect(listStoredSequenceNumbers(session)).toEqual(listRange(251, 450));
});

test("an older page joins the stored messages without a gap", async () => {
  addReadMessages(450);
  const session = await server.connectSession();
  openChannel(session);

  await fetchOlderMessages(session, CHANNEL_ID);

  expect(listStoredSequenceNumbers(session)).toEqual(listRange(151, 450));
});

test("closing a conversation drops its older pages", async () => {
  addReadMessages(450);
  const session = await server.connectSession();
  const closeChannel = openChannel(session);
  await fetchOlderMessages(session, CHANNEL_ID);

  closeChannel();

  expect(listStoredSequenceNumbers(session)).toEqual(listRange(251, 450));
});

test("a lost membership removes the messages and the draft from the disk", async () => {
  addReadMessages(5);
  const session = await server.connectSession();
  saveDraft(session, CHANNEL_ID, "Half a sentence");
  server.isMember = false;

  await session.refetchOfflineSet();

  const restartedSession = await restartSession(session);
  expect(listStoredSequenceNumbers(restartedSession)).toEqual([]);
  expect(getDrafts(restartedSession)).toEqual({});
});

test("stored messages are fetched again after a redaction", async () => {
  const message = server.addMessage({ body: "Ask Mert Demir" });
  const session = await server.connectSession();
  server.messages[0] = { ...message, body: "Ask […]" };
  const facility = { ...DIRECTORY_DATA.facility, erasureCount: 1 };
  server.routes["GET /organization/changes"] = () => buildDirectoryUpdate({ facility });

  session.socket.receiveEvent("query:invalidate", { topics: ["directory"] });

  await waitFor(() => expect(listStoredBodies(session)).toEqual(["Ask […]"]), { timeout: 20_000 });
});

test("a draft survives a restart", async () => {
  const session = await server.connectSession();
  saveDraft(session, CHANNEL_ID, "Half a sentence");

  expect(getDrafts(await restartSession(session))).toEqual({ [CHANNEL_ID]: "Half a sentence" });
});

test("a draft's selected mentions survive a restart", async () => {
  const session = await new FakeChatServer().connectSession();

  saveDraft(session, CHANNEL_ID, "@Mert Demir", ["colleague"]);

  expect(getDraftMentions(await restartSession(session))).toEqual({ [CHANNEL_ID]: ["colleague"] });
});
