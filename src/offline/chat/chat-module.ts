import type { MessageChange, QueryInvalidation, ReadMarkChange } from "@/api/generated/api.schemas";
import { getFacilityJitterMs } from "@/lib/jitter";
import {
  CONVERSATIONS_KEY,
  MESSAGES_KEY,
  storeMessageChange,
  storeReadMarkChange,
} from "@/offline/chat/chat-cache";
import { DRAFTS_KEY } from "@/offline/chat/chat-drafts";
import { removeDeliveredEntries } from "@/offline/chat/chat-outbox";
import { getConversationsQuery } from "@/offline/chat/chat-queries";
import { subscribeToCacheChanges } from "@/offline/chat/chat-sync";
import { describeChatEntry } from "@/offline/chat/describe-chat-entry";
import { countCachedStaff } from "@/offline/directory/directory-query";
import type { OfflineModule } from "@/offline/offline-module";

export const chatModule: OfflineModule = {
  persistedKeys: [CONVERSATIONS_KEY, MESSAGES_KEY, DRAFTS_KEY],
  socketEventsByKind: { "message.send": "message:send", "conversation.mark_read": "read:mark" },
  describeEntry: describeChatEntry,
  // The messages follow every fetch of the list; see subscribeToCacheChanges.
  prefetchQueries: (session) => session.queryClient.fetchQuery(getConversationsQuery(session)),
  subscribeToEvents(session) {
    const { socket, outbox } = session;
    socket.on("message:new", (change: MessageChange) => storeMessageChange(session, change));
    socket.on("read:mark", (change: ReadMarkChange) => storeReadMarkChange(session, change));
    socket.on("query:invalidate", ({ topics }: QueryInvalidation) => {
      // A channel's members follow its department.
      if (topics.includes("directory")) {
        const delayMs = getFacilityJitterMs(countCachedStaff(session));
        session.scheduleInvalidation(CONVERSATIONS_KEY, delayMs);
      }
    });
    const unsubscribeFromCache = subscribeToCacheChanges(session);
    const unsubscribeFromOutbox = outbox.store.subscribe(() => removeDeliveredEntries(session));
    return () => {
      unsubscribeFromCache();
      unsubscribeFromOutbox();
    };
  },
  storeRecord(session, record) {
    if (record.recordType === "message") storeMessageChange(session, record);
    if (record.recordType === "read_mark") storeReadMarkChange(session, record);
  },
};
