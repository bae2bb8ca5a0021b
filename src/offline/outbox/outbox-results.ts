import type { AppError } from "@/api/errors";
import type { OutboxResult } from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import type { Outbox } from "@/offline/outbox/outbox";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { useConnectionStore } from "@/stores/connection-store";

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
      await outbox.updateEntry(entry, {
        state: "superseded",
        supersededFields: result.supersededFields,
      });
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
): Promise<void> {
  const error = { status: failure.status, code: failure.code, params: failure.params };
  const isAttempt = useConnectionStore.getState().isDeviceOnline && failure.status !== 401;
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
