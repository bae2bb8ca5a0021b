import { randomUUID } from "expo-crypto";

import type { MessageCreate } from "@/api/generated/api.schemas";
import { getCachedMessages } from "@/offline/chat/chat-cache";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { UserSession } from "@/offline/user-session";

const MAX_SEND_ATTEMPTS = 5;

export function enqueueMessage(
  { outbox }: UserSession,
  conversationId: string,
  content: Omit<MessageCreate, "messageId">,
): Promise<OutboxEntry> {
  return outbox.enqueueItem(
    {
      kind: "message.send",
      recordId: conversationId,
      payload: { messageId: randomUUID(), ...content },
    },
    { maxAttempts: MAX_SEND_ATTEMPTS, fileIds: content.fileId ? [content.fileId] : [] },
  );
}

/** Replaces the conversation's lower queued marks, so that reading offline queues one item. */
export async function enqueueReadMark(
  { outbox }: UserSession,
  conversationId: string,
  sequenceNumber: number,
): Promise<void> {
  await outbox.enqueueItem(
    { kind: "conversation.mark_read", recordId: conversationId, payload: { sequenceNumber } },
    { isImplicit: true },
  );
  const lowerEntries = outbox.entries.filter(
    ({ item }) =>
      item.kind === "conversation.mark_read" &&
      item.recordId === conversationId &&
      item.payload.sequenceNumber < sequenceNumber,
  );
  if (lowerEntries.length > 0) await outbox.removeEntries(lowerEntries);
}

export function isMessageEntry({ item }: OutboxEntry, messageId: string): boolean {
  return item.kind === "message.send" && item.payload.messageId === messageId;
}

/** A message whose acks were all lost is marked failed, although the server has it. */
export function removeDeliveredEntries(session: UserSession): void {
  const { outbox } = session;
  const deliveredEntries = outbox.entries.filter(
    (entry) =>
      entry.state === "failed" &&
      getCachedMessages(session, entry.item.recordId).some(({ id }) => isMessageEntry(entry, id)),
  );
  // If the removal fails, retrying the entry is harmless: the server ignores a known messageId.
  if (deliveredEntries.length > 0) outbox.removeEntries(deliveredEntries).catch(() => undefined);
}
