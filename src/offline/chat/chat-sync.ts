/** Keeps the stored messages consistent with the conversation list and the directory. */
import { matchQuery, type QueryCacheNotifyEvent } from "@tanstack/react-query";

import { listImageIds } from "@/lib/chat/chat-messages";
import { type DirectoryData, listChannelMemberIds } from "@/lib/directory/directory-data";
import {
  CONVERSATIONS_KEY,
  deleteAttachments,
  getCachedConversations,
  getCachedMessages,
  MESSAGES_KEY,
  storeMessages,
} from "@/offline/chat/chat-cache";
import { getDrafts, saveDraft } from "@/offline/chat/chat-drafts";
import { removeDeliveredEntries } from "@/offline/chat/chat-outbox";
import { fetchMissingMessages } from "@/offline/chat/fetch-messages";
import { subscribeToDirectory } from "@/offline/directory/directory-query";
import { prefetchThumbnails } from "@/offline/files/file-access";
import type { UserSession } from "@/offline/user-session";

const RETRY_DELAY_MS = 5000;
// The latest messages of each conversation whose images are downloaded ahead of time.
const THUMBNAIL_MESSAGE_COUNT = 20;

function removeOtherConversations(session: UserSession, conversationIds: string[]): void {
  const queryCache = session.queryClient.getQueryCache();
  for (const query of queryCache.findAll({ queryKey: MESSAGES_KEY })) {
    const conversationId = String(query.queryKey.at(-1));
    if (conversationIds.includes(conversationId)) continue;
    deleteAttachments(session, getCachedMessages(session, conversationId));
    queryCache.remove(query);
  }
  for (const conversationId of Object.keys(getDrafts(session))) {
    if (!conversationIds.includes(conversationId)) saveDraft(session, conversationId, "");
  }
}

async function synchronizeMessages(session: UserSession): Promise<void> {
  const conversationIds = getCachedConversations(session).map(({ id }) => id);
  removeOtherConversations(session, conversationIds);
  // Removes the messages that were deleted while the phone was offline.
  for (const { id, deletedSequenceNumbers } of getCachedConversations(session)) {
    if (deletedSequenceNumbers.length > 0) storeMessages(session, id, []);
  }
  await fetchMissingMessages(session, conversationIds);
  const recentMessages = conversationIds.flatMap((id) =>
    getCachedMessages(session, id).slice(-THUMBNAIL_MESSAGE_COUNT),
  );
  await prefetchThumbnails(session, listImageIds(recentMessages));
}

function handleHistoryEvent(session: UserSession, { type, query }: QueryCacheNotifyEvent): void {
  if (type === "updated") removeDeliveredEntries(session);
  // Trims the older pages that a closed conversation had loaded.
  if (type === "observerRemoved" && query.state.data) {
    storeMessages(session, query.queryKey.at(-1), []);
  }
}

/** A deletion request redacts messages on the server, so the stored copies are fetched again. */
function dropRedactedMessages(session: UserSession): void {
  for (const { id } of getCachedConversations(session)) {
    deleteAttachments(session, getCachedMessages(session, id));
  }
  session.queryClient.setQueriesData({ queryKey: MESSAGES_KEY }, []);
  session.scheduleInvalidation(CONVERSATIONS_KEY);
}

function handleDirectoryChange(
  session: UserSession,
  data: DirectoryData,
  previousData: DirectoryData,
): void {
  if (data.facility.erasureCount !== previousData.facility.erasureCount) {
    dropRedactedMessages(session);
  }
  const hasChangedChannel = getCachedConversations(session).some(
    ({ departmentId }) =>
      departmentId &&
      listChannelMemberIds(data, departmentId).join() !==
        listChannelMemberIds(previousData, departmentId).join(),
  );
  if (hasChangedChannel) session.scheduleInvalidation(CONVERSATIONS_KEY);
}

export function subscribeToCacheChanges(session: UserSession): () => void {
  const { queryClient, socket } = session;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** While the socket is down there is no need: the next connect refetches the list. */
  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (!socket.connected) return;
    retryTimer = setTimeout(() => session.scheduleInvalidation(CONVERSATIONS_KEY), RETRY_DELAY_MS);
  }

  const unsubscribeFromDirectory = subscribeToDirectory(session, (data, previousData) =>
    handleDirectoryChange(session, data, previousData),
  );
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (matchQuery({ queryKey: MESSAGES_KEY }, query)) return handleHistoryEvent(session, event);
    if (event.type !== "updated" || event.action.type !== "success" || event.action.manual) return;
    if (matchQuery({ queryKey: CONVERSATIONS_KEY }, query)) {
      synchronizeMessages(session).catch(scheduleRetry);
    }
  });
  return () => {
    unsubscribeFromDirectory();
    unsubscribeFromCache();
    clearTimeout(retryTimer);
  };
}
