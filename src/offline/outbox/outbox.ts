import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import type { OutboxItem } from "@/api/generated/api.schemas";
import { getServerTime } from "@/lib/clock";
import { createSerialQueue } from "@/lib/serial-queue";
import type { EncryptedStorage } from "@/offline/encrypted-storage";
import { listDependentEntries } from "@/offline/outbox/outbox-dependencies";
import {
  type EnqueueOptions,
  migrateEntry,
  type OutboxDraft,
  type OutboxEntry,
} from "@/offline/outbox/outbox-entry";
import { STORE_VERSION } from "@/offline/store-version";

const KEY_PREFIX = "outbox/";

function getStorageKey(entry: OutboxEntry): string {
  return `${KEY_PREFIX}${entry.sequence}`;
}

interface OutboxState {
  entries: OutboxEntry[];
  /** The storage keys of entries that cannot be decrypted, until the user acknowledges them. */
  unreadableKeys: string[];
}

/** The durable queue of edits. Each change reaches the disk before it reaches `store`. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ entries: [], unreadableKeys: [] }));
  private readonly runSerially = createSerialQueue();
  private lastSequence = 0;
  private lastEditTime = 0;

  constructor(
    private readonly storage: EncryptedStorage,
    private readonly findSubject: (entry: OutboxEntry) => string | undefined,
  ) {}

  get entries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  async restoreEntries(): Promise<void> {
    const { values, unreadableKeys } = await this.storage.readValues<OutboxEntry>(KEY_PREFIX);
    const entries = values
      .map(migrateEntry)
      .sort((first, second) => first.sequence - second.sequence);
    const unreadableSequences = unreadableKeys.map((key) => Number(key.slice(KEY_PREFIX.length)));
    this.lastSequence = Math.max(entries.at(-1)?.sequence ?? 0, ...unreadableSequences);
    this.lastEditTime = Math.max(0, ...entries.map(({ item }) => Date.parse(item.updatedAt)));
    this.store.setState({ entries, unreadableKeys });
  }

  enqueueItem(
    draft: OutboxDraft,
    { seenUpdatedAt, fileIds = [], ...options }: EnqueueOptions = {},
  ): Promise<OutboxEntry> {
    const entry: OutboxEntry = {
      version: STORE_VERSION,
      sequence: ++this.lastSequence,
      item: { ...draft, id: randomUUID(), updatedAt: this.allocateEditTime(seenUpdatedAt) },
      state: "pending",
      attempts: 0,
      fileIds,
      supersededFields: [],
      ...options,
    };
    entry.subject = this.findSubject(entry);
    return this.runSerially(async () => {
      await this.storage.writeValue(getStorageKey(entry), entry);
      this.store.setState({ entries: [...this.entries, entry] });
      return entry;
    });
  }

  /** Does nothing if the entry was removed meanwhile. */
  updateEntry({ sequence }: OutboxEntry, changes: Partial<OutboxEntry>): Promise<void> {
    return this.runSerially(async () => {
      const current = this.entries.find((entry) => entry.sequence === sequence);
      if (!current) return;
      const updated = { ...current, ...changes };
      await this.storage.writeValue(getStorageKey(updated), updated);
      this.store.setState({
        entries: this.entries.map((entry) => (entry === current ? updated : entry)),
      });
    });
  }

  /** Sends `entry` again, followed by the entries that failed for lack of it. */
  async retryEntry(entry: OutboxEntry): Promise<void> {
    await this.requeueEntry(entry);
    await this.requeueDependents(entry);
  }

  /** Sends `draft` in the position of a rejected entry, which the user has corrected. */
  async replaceEntry(
    entry: OutboxEntry,
    draft: OutboxDraft,
    { fileIds = [] }: EnqueueOptions = {},
  ): Promise<OutboxEntry> {
    await this.requeueEntry({
      ...entry,
      state: "rejected",
      item: { ...entry.item, ...draft } as OutboxItem,
      fileIds,
    });
    await this.requeueDependents(entry);
    return entry;
  }

  /** Removes `entry` together with the entries that depend on it. */
  discardEntry(entry: OutboxEntry): Promise<void> {
    return this.removeEntries([entry, ...listDependentEntries(this.entries, entry)]);
  }

  removeEntries(entries: OutboxEntry[]): Promise<void> {
    const keys = entries.map(getStorageKey);
    return this.runSerially(async () => {
      await this.storage.deleteValues(keys);
      this.store.setState({
        entries: this.entries.filter((entry) => !keys.includes(getStorageKey(entry))),
      });
    });
  }

  async removeUnreadableEntries(): Promise<void> {
    await this.storage.deleteValues(this.store.getState().unreadableKeys);
    this.store.setState({ unreadableKeys: [] });
  }

  /** Resolves with the entry if the server rejects it within `timeoutMs`, otherwise with null. */
  waitForRejection({ sequence }: OutboxEntry, timeoutMs: number): Promise<OutboxEntry | null> {
    return new Promise((resolve) => {
      const finishWaiting = (entry: OutboxEntry | null): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve(entry);
      };
      const timer = setTimeout(() => finishWaiting(null), timeoutMs);
      const checkEntry = (): void => {
        const entry = this.entries.find((other) => other.sequence === sequence);
        if (entry?.state !== "pending") finishWaiting(entry?.state === "rejected" ? entry : null);
      };
      const unsubscribe = this.store.subscribe(checkEntry);
      checkEntry();
    });
  }

  /**
   * The server may have applied a `failed` item, so it keeps its id. Any other item has a stored
   * result that its id would only replay, so it is sent as a new edit.
   */
  private requeueEntry(entry: OutboxEntry): Promise<void> {
    const item =
      entry.state === "failed"
        ? entry.item
        : { ...entry.item, id: randomUUID(), updatedAt: this.allocateEditTime() };
    return this.updateEntry(entry, {
      item,
      fileIds: entry.fileIds,
      state: "pending",
      attempts: 0,
      error: undefined,
      supersededFields: [],
    });
  }

  private async requeueDependents(entry: OutboxEntry): Promise<void> {
    for (const dependent of listDependentEntries(this.entries, entry)) {
      if (dependent.error) await this.requeueEntry(dependent);
    }
  }

  private allocateEditTime(seenUpdatedAt?: string): string {
    this.lastEditTime = Math.max(
      getServerTime(),
      this.lastEditTime + 1,
      seenUpdatedAt ? Date.parse(seenUpdatedAt) + 1 : 0,
    );
    return new Date(this.lastEditTime).toISOString();
  }
}
