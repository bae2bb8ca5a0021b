import { createStore } from "zustand/vanilla";

import { convertToAppError } from "@/api/errors";
import type { OutboxResult } from "@/api/generated/api.schemas";
import { getRetryDelayMs } from "@/lib/backoff";
import type { Outbox } from "@/offline/outbox/outbox";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { groupIntoQueues, MAIN_QUEUE_ID } from "@/offline/outbox/outbox-queues";
import { recordFailure, recordResults } from "@/offline/outbox/outbox-results";
import { useConnectionStore } from "@/stores/connection-store";

export interface OutboxTransport {
  /** Returns the next entries of `pendingEntries` to travel together: at least one. */
  selectBatch: (pendingEntries: OutboxEntry[]) => OutboxEntry[];
  isServerReachable: () => boolean;
  sendBatch: (batch: OutboxEntry[]) => Promise<OutboxResult[]>;
  /** Puts the resulting records in the cache and on disk. */
  persistResults: (results: OutboxResult[], batch: OutboxEntry[]) => Promise<void>;
}

interface SendQueue {
  id: string;
  transport: OutboxTransport;
  isSending: boolean;
  failureCount: number;
  /** The wait that the last response asked for. */
  retryAfterMs: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

// A fault's photo can pass a large chat file, and the system's five or so connections per host
// still leave room for other requests.
const MAX_CONCURRENT_UPLOADS = 2;

// A shorter delay is not worth a banner. Three failures take about two seconds.
const STALL_FAILURE_COUNT = 3;
const STALL_WAIT_MS = 10_000;

function isQueueStalled({ failureCount, retryAfterMs }: SendQueue): boolean {
  return failureCount >= STALL_FAILURE_COUNT || retryAfterMs >= STALL_WAIT_MS;
}

function listPendingEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.filter((entry) => entry.state === "pending");
}

function cancelBackoff(queue: SendQueue): void {
  clearTimeout(queue.retryTimer);
  queue.retryTimer = undefined;
}

/** Sends each queue of pending entries in order, one batch at a time, and retries with backoff. */
export class OutboxSender {
  /** `isStalled` is true while a queue fails repeatedly or has to wait long. */
  readonly store = createStore(() => ({ isStalled: false }));
  private isRunning = false;
  private readonly queuesById = new Map<string, SendQueue>();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly outbox: Outbox,
    private readonly createTransport: () => OutboxTransport,
  ) {}

  start(): void {
    this.isRunning = true;
    this.unsubscribe = this.outbox.store.subscribe(({ entries }, previous) => {
      // One queue's failed attempt also changes the store, and must not end another's backoff.
      if (listPendingEntries(entries).length > listPendingEntries(previous.entries).length) {
        this.replayOutbox();
      } else {
        this.startIdleQueues();
      }
    });
    this.replayOutbox();
  }

  stop(): void {
    this.isRunning = false;
    this.unsubscribe?.();
    this.queuesById.forEach(cancelBackoff);
  }

  /** Sends the pending entries at once, without waiting for a backoff. A rate limit still applies. */
  replayOutbox(): void {
    for (const queue of this.queuesById.values()) {
      if (queue.retryAfterMs === 0) cancelBackoff(queue);
    }
    this.startIdleQueues();
  }

  /** Sends the pending entries at once, at the user's request. */
  retryQueues(): void {
    this.queuesById.forEach(cancelBackoff);
    this.startIdleQueues();
  }

  private groupSendableEntries(): Map<string, OutboxEntry[]> {
    const canSend = this.isRunning && useConnectionStore.getState().isDeviceOnline;
    return groupIntoQueues(canSend ? listPendingEntries(this.outbox.entries) : []);
  }

  private countUploads(): number {
    const queues = [...this.queuesById.values()];
    return queues.filter(({ id, isSending }) => isSending && id !== MAIN_QUEUE_ID).length;
  }

  private getQueue(id: string): SendQueue {
    const queue = this.queuesById.get(id) ?? {
      id,
      transport: this.createTransport(),
      isSending: false,
      failureCount: 0,
      retryAfterMs: 0,
    };
    this.queuesById.set(id, queue);
    return queue;
  }

  private startIdleQueues(): void {
    const queueIds = [...this.groupSendableEntries().keys()];
    const isStalled = queueIds.some((id) => isQueueStalled(this.getQueue(id)));
    if (isStalled !== this.store.getState().isStalled) this.store.setState({ isStalled });
    for (const queueId of queueIds) {
      const queue = this.getQueue(queueId);
      const isIdle = !queue.isSending && queue.retryTimer === undefined;
      const hasCapacity = queueId === MAIN_QUEUE_ID || this.countUploads() < MAX_CONCURRENT_UPLOADS;
      if (isIdle && hasCapacity) void this.drainQueue(queue);
    }
  }

  private async drainQueue(queue: SendQueue): Promise<void> {
    const listEntries = (): OutboxEntry[] => this.groupSendableEntries().get(queue.id) ?? [];
    queue.isSending = true;
    try {
      while (listEntries().length > 0) {
        await this.deliverBatch(queue.transport, queue.transport.selectBatch(listEntries()));
        queue.failureCount = 0;
        queue.retryAfterMs = 0;
      }
      this.queuesById.delete(queue.id);
    } catch (error) {
      // The entries are still pending, and the server ignores any that it has already applied.
      if (this.isRunning) this.scheduleRetry(queue, convertToAppError(error).retryAfterMs);
    }
    queue.isSending = false;
    this.startIdleQueues();
  }

  private scheduleRetry(queue: SendQueue, retryAfterMs: number): void {
    queue.retryAfterMs = retryAfterMs;
    queue.retryTimer = setTimeout(
      () => {
        queue.retryTimer = undefined;
        this.startIdleQueues();
      },
      retryAfterMs + getRetryDelayMs(queue.failureCount++),
    );
  }

  private async deliverBatch(transport: OutboxTransport, batch: OutboxEntry[]): Promise<void> {
    const outcome = await transport.sendBatch(batch).catch(convertToAppError);
    if (!this.isRunning) return;
    if (Array.isArray(outcome)) {
      await transport.persistResults(outcome, batch);
      await recordResults(this.outbox, batch, outcome);
    } else {
      await recordFailure(this.outbox, batch, outcome, transport.isServerReachable());
      if (!outcome.isRejection) throw outcome;
    }
  }
}
