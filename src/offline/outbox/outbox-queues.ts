import { groupBy } from "@/lib/collections";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";

export const MAIN_QUEUE_ID = "main";

function getQueueId({ item, fileIds }: OutboxEntry): string {
  return fileIds.length > 0 ? item.recordId : MAIN_QUEUE_ID;
}

/**
 * Splits `pendingEntries` into queues that can be sent concurrently: one per record for entries
 * with files, and the main queue for the rest. An entry is left out while an earlier entry of its
 * record is in another queue.
 */
export function groupIntoQueues(pendingEntries: OutboxEntry[]): Map<string, OutboxEntry[]> {
  const sendableEntries = new Set<OutboxEntry>();
  for (const entries of groupBy(pendingEntries, ({ item }) => item.recordId).values()) {
    const [firstQueueId] = entries.map(getQueueId);
    for (const entry of entries) {
      if (getQueueId(entry) !== firstQueueId) break;
      sendableEntries.add(entry);
    }
  }
  return groupBy(
    pendingEntries.filter((entry) => sendableEntries.has(entry)),
    getQueueId,
  );
}
