import type { MessageChange, MessageDeletion, ReadMarkChange } from "@/api/generated/api.schemas";
import {
  CONVERSATIONS_KEY,
  MESSAGES_KEY,
  storeMessageChange,
  storeMessageDeletion,
  storeReadMarkChange,
} from "@/offline/chat/chat-cache";
import { DRAFT_MENTIONS_KEY, DRAFTS_KEY } from "@/offline/chat/chat-drafts";
import { removeDeliveredEntries } from "@/offline/chat/chat-outbox";
import { getConversationsQuery } from "@/offline/chat/chat-queries";
import { subscribeToCacheChanges } from "@/offline/chat/chat-sync";
import { describeChatEntry } from "@/offline/chat/describe-chat-entry";
import type { OfflineModule } from "@/offline/offline-module";

export const chatModule: OfflineModule = {
  persistedKeys: [CONVERSATIONS_KEY, MESSAGES_KEY, DRAFTS_KEY, DRAFT_MENTIONS_KEY],
  localDataKeys: [DRAFTS_KEY, DRAFT_MENTIONS_KEY],
  socketEventsByKind: { "message.send": "message:send", "conversation.mark_read": "read:mark" },
  describeEntry: describeChatEntry,
  // The messages follow every fetch of the list; see subscribeToCacheChanges.
  prefetchQueries: (session) => session.queryClient.fetchQuery(getConversationsQuery(session)),
  subscribeToEvents(session) {
    const { socket, outbox } = session;
    socket.on("message:new", (change: MessageChange) => storeMessageChange(session, change));
    socket.on("message:delete", (deletion: MessageDeletion) =>
      storeMessageDeletion(session, deletion),
    );
    socket.on("read:mark", (change: ReadMarkChange) => storeReadMarkChange(session, change));
    const unsubscribeFromCache = subscribeToCacheChanges(session);
    const unsubscribeFromOutbox = outbox.store.subscribe(() => removeDeliveredEntries(session));
    return () => {
      unsubscribeFromCache();
      unsubscribeFromOutbox();
    };
  },
  storeRecord(session, record) {
    if (record.recordType === "message") storeMessageChange(session, record);
    if (record.recordType === "message_deletion") storeMessageDeletion(session, record);
    if (record.recordType === "read_mark") storeReadMarkChange(session, record);
  },
};
