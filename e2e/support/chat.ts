import { randomUUID } from "node:crypto";

import type { ConversationRead, MessagePage } from "@/api/generated/api.schemas";
import { splitIntoChunks } from "@/lib/collections";

import type { ApiUser } from "./api";
import type { Phone } from "./phone";

export async function postMessages(sender: ApiUser, conversationId: string, bodies: string[]) {
  for (const chunk of splitIntoChunks(bodies, 100)) {
    const items = chunk.map((body) => ({
      id: randomUUID(),
      kind: "message.send",
      recordId: conversationId,
      updatedAt: new Date().toISOString(),
      payload: { messageId: randomUUID(), body },
    }));
    await sender.callApi("POST", "/sync/outbox", { items });
  }
}

/** Returns "Update 1" to "Update `count`". */
export function buildNumberedBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Update ${index + 1}`);
}

export async function listMessageBodies(reader: ApiUser, conversationId: string) {
  const page = await reader.callApi<MessagePage>(
    "GET",
    `/conversations/${conversationId}/messages`,
  );
  return page.messages.map(({ body }) => body);
}

export async function createDirectChat(creator: ApiUser, peer: ApiUser) {
  const body = { staffId: peer.id };
  return (await creator.callApi<ConversationRead>("POST", "/conversations/direct", body)).id;
}

export async function createGroup(creator: ApiUser, name: string, members: ApiUser[]) {
  const body = { id: randomUUID(), name, memberIds: members.map(({ id }) => id) };
  return (await creator.callApi<ConversationRead>("POST", "/conversations/groups", body)).id;
}

export function markMessagesRead(reader: ApiUser, recordId: string, sequenceNumber: number) {
  return reader.sendItem({ kind: "conversation.mark_read", recordId, payload: { sequenceNumber } });
}

export function getBubbles({ page }: Phone) {
  return page.getByTestId("message-bubble").filter({ visible: true });
}

export async function sendMessage(phone: Phone, body: string) {
  await phone.fillField("Message", body);
  await phone.pressButton("Send");
}

/** The server stays reachable but fails every message, until the returned function is called. */
export async function blockSending(phone: Phone) {
  const failure = { status: 500, error: { code: "internal_error", message: "", params: {} } };
  let isBlocked = true;
  await phone.page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      const ackId = /^42(\d+)\["message:send"/.exec(String(frame))?.[1];
      if (isBlocked && ackId) socket.send(`43${ackId}${JSON.stringify([failure])}`);
      else server.send(frame);
    });
  });
  // Any other item would stay first in the outbox, and the message would never be attempted.
  await phone.page.route("**/sync/outbox", (route) =>
    isBlocked && route.request().postData()?.includes("message.send")
      ? route.abort()
      : route.continue(),
  );
  await phone.restartApp();
  return () => {
    isBlocked = false;
  };
}

export async function countUnread(reader: ApiUser, conversationId: string) {
  const path = `/conversations/${conversationId}`;
  return (await reader.callApi<ConversationRead>("GET", path)).unreadCount;
}
