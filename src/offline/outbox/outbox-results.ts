import type { AppError } from "@/api/errors";
import type { OutboxItem, OutboxResult } from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import type { Outbox } from "@/offline/outbox/outbox";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";

// An expired token, a rate limit or an outage says nothing about the item.
const TEMPORARY_STATUSES = [401, 408, 429, 502, 503, 504];

/** The other fields of an update were saved, so they are neither shown nor sent again. */
function keepFields(item: OutboxItem, fields: string[]): OutboxItem {
  if (item.kind !== "task.update" && item.kind !== "ticket.update") return item;
  const entries = Object.entries(item.payload).filter(([field]) => fields.includes(field));
  return { ...item, payload: Object.fromEntries(entries) };
}

export async function recordResults(
  outbox: Outbox,
  batch: OutboxEntry[],
  results: OutboxResult[],
): Promise<void> {
  const resultsById = indexById(results);
  const acceptedEntries: OutboxEntry[] = [];
  for (const entry of batch) {
    const result = resultsById.get(entry.item.id);
    if (!result) throw new Error(`outbox response has no result for item ${entry.item.id}`);
    if (result.error && !entry.isImplicit) {
      const { code, params } = result.error;
      await outbox.updateEntry(entry, {
        state: "rejected",
        error: { status: result.status, code, params },
      });
    } else if (result.supersededFields.length > 0) {
      const { supersededFields } = result;
      const item = keepFields(entry.item, supersededFields);
      await outbox.updateEntry(entry, { state: "superseded", supersededFields, item });
    } else {
      acceptedEntries.push(entry);
    }
  }
  await outbox.removeEntries(acceptedEntries);
}

/** Records a request that returned no results. */
export async function recordFailure(
  outbox: Outbox,
  batch: OutboxEntry[],
  failure: AppError,
  isServerReachable: boolean,
): Promise<void> {
  const error = { status: failure.status, code: failure.code, params: failure.params };
  const isAttempt = isServerReachable && !TEMPORARY_STATUSES.includes(failure.status);
  for (const entry of batch) {
    if (failure.isRejection && entry.isImplicit) {
      await outbox.removeEntries([entry]);
    } else if (failure.isRejection) {
      await outbox.updateEntry(entry, { state: "failed", error });
    } else if (isAttempt && entry.maxAttempts !== undefined) {
      const attempts = entry.attempts + 1;
      await outbox.updateEntry(
        entry,
        attempts < entry.maxAttempts ? { attempts } : { attempts, state: "failed", error },
      );
    }
  }
}
