import { type AppError, convertToAppError } from "@/api/errors";
import type { OutboxResult } from "@/api/generated/api.schemas";
import { getRetryDelayMs } from "@/lib/backoff";
import { indexById } from "@/lib/collections";
import type { Outbox } from "@/offline/outbox/outbox";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { useConnectionStore } from "@/stores/connection-store";

export interface OutboxTransport {
  /** Returns the next entries of `pendingEntries` to travel together: at least one. */
  selectBatch: (pendingEntries: OutboxEntry[]) => OutboxEntry[];
  sendBatch: (batch: OutboxEntry[]) => Promise<OutboxResult[]>;
  /** Puts the resulting records in the cache and on disk. */
  persistResults: (results: OutboxResult[], batch: OutboxEntry[]) => Promise<void>;
}

/** Sends pending entries in order, one batch at a time, and retries with backoff. */
export class OutboxSender {
  private isRunning = false;
  private isSending = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly outbox: Outbox,
    private readonly transport: OutboxTransport,
  ) {}

  start(): void {
    this.isRunning = true;
    this.unsubscribe = this.outbox.store.subscribe(() => void this.replayOutbox());
    void this.replayOutbox();
  }

  stop(): void {
    this.isRunning = false;
    this.unsubscribe?.();
    clearTimeout(this.retryTimer);
  }

  async replayOutbox(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      while (this.listSendableEntries().length > 0) {
        await this.deliverBatch(this.transport.selectBatch(this.listSendableEntries()));
        this.failureCount = 0;
      }
    } catch {
      // The entries are still pending, and the server ignores any that it has already applied.
      if (this.isRunning) {
        this.retryTimer = setTimeout(
          () => this.replayOutbox(),
          getRetryDelayMs(this.failureCount++),
        );
      }
    } finally {
      this.isSending = false;
    }
  }

  private listSendableEntries(): OutboxEntry[] {
    if (!this.isRunning || !useConnectionStore.getState().isDeviceOnline) return [];
    return this.outbox.entries.filter((entry) => entry.state === "pending");
  }

  private async deliverBatch(batch: OutboxEntry[]): Promise<void> {
    const outcome = await this.transport.sendBatch(batch).catch(convertToAppError);
    if (!this.isRunning) return;
    if (!Array.isArray(outcome)) return this.recordFailure(batch, outcome);
    await this.transport.persistResults(outcome, batch);
    await this.recordResults(batch, outcome);
  }

  private async recordResults(batch: OutboxEntry[], results: OutboxResult[]): Promise<void> {
    const resultsById = indexById(results);
    const acceptedEntries: OutboxEntry[] = [];
    for (const entry of batch) {
      const result = resultsById.get(entry.item.id);
      if (!result) throw new Error(`outbox response has no result for item ${entry.item.id}`);
      if (result.error && !entry.isImplicit) {
        const { code, params } = result.error;
        await this.outbox.updateEntry(entry, {
          state: "rejected",
          error: { status: result.status, code, params },
        });
      } else if (result.supersededFields.length > 0) {
        await this.outbox.updateEntry(entry, { state: "superseded" });
      } else {
        acceptedEntries.push(entry);
      }
    }
    await this.outbox.removeEntries(acceptedEntries);
  }

  private async recordFailure(batch: OutboxEntry[], failure: AppError): Promise<void> {
    const error = { status: failure.status, code: failure.code, params: failure.params };
    const isAttempt = useConnectionStore.getState().isDeviceOnline && failure.status !== 401;
    for (const entry of batch) {
      if (failure.isRejection && entry.isImplicit) {
        await this.outbox.removeEntries([entry]);
      } else if (failure.isRejection) {
        await this.outbox.updateEntry(entry, { state: "failed", error });
      } else if (isAttempt && entry.maxAttempts !== undefined) {
        const attempts = entry.attempts + 1;
        await this.outbox.updateEntry(
          entry,
          attempts < entry.maxAttempts ? { attempts } : { attempts, state: "failed", error },
        );
      }
    }
    if (!failure.isRejection) throw failure;
  }
}
