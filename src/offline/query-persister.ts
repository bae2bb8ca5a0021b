import { partialMatchKey, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { MAX_JITTER_MS } from "@/lib/jitter";
import { createSerialQueue } from "@/lib/serial-queue";
import { decodeJson, encodeJson, type EncryptedStorage } from "@/offline/encrypted-storage";
import { STORE_VERSION } from "@/offline/store-version";

interface StoredQuery {
  version?: number;
  queryKey: QueryKey;
  queryHash: string;
  data: unknown;
  updatedAt: number;
}

const FILE_PREFIX = "query-";
// Long enough to join a burst of live events, short enough that a killed app loses little.
const WRITE_DELAY_MS = 50;
// Live events keep these queries current, and a delayed prefetch must not repeat a screen's fetch.
const STALE_TIME_MS = MAX_JITTER_MS + 60_000;

/** Keeps an encrypted file for each query under `persistedKeys`. */
export class QueryPersister {
  private readonly fileNamesByHash = new Map<string, string>();
  private readonly changedHashes = new Set<string>();
  private readonly localDataHashes = new Set<string>();
  private readonly runSerially = createSerialQueue();
  private writeTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: EncryptedStorage,
    persistedKeys: QueryKey[],
    private readonly localDataKeys: QueryKey[],
  ) {
    for (const queryKey of persistedKeys) {
      queryClient.setQueryDefaults(queryKey, {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        meta: { isPersisted: true },
      });
    }
  }

  /** Loads the stored queries into the cache, then starts to persist its changes. */
  async restoreQueries(): Promise<void> {
    const fileNames = await this.storage.listFiles(FILE_PREFIX);
    await Promise.all(fileNames.map((fileName) => this.restoreQuery(fileName)));
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      const hasChanged =
        event.type === "removed" || (event.type === "updated" && event.action.type === "success");
      if (hasChanged && event.query.meta?.isPersisted) this.scheduleWrite(event.query);
    });
  }

  /** Whether the query holds data that the server lacks, such as a draft. */
  isLocalData(queryKey: QueryKey): boolean {
    return this.localDataKeys.some((prefix) => partialMatchKey(queryKey, prefix));
  }

  /** Resolves once every change made so far is on disk. */
  flushChanges(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    return this.runSerially(async () => {
      for (const queryHash of [...this.changedHashes]) {
        // A draft cannot be fetched again, so it does not wait behind a prefetch's writes.
        for (const localHash of this.localDataHashes) await this.writeChangedQuery(localHash);
        await this.writeChangedQuery(queryHash);
      }
    });
  }

  async close(): Promise<void> {
    this.unsubscribe?.();
    await this.flushIgnoringErrors();
    this.changedHashes.clear();
  }

  /** A failed write is repeated by the next flush. */
  flushIgnoringErrors(): Promise<void> {
    return this.flushChanges().catch(() => undefined);
  }

  private scheduleWrite({
    queryKey,
    queryHash,
  }: Pick<StoredQuery, "queryKey" | "queryHash">): void {
    if (this.isLocalData(queryKey)) this.localDataHashes.add(queryHash);
    this.changedHashes.add(queryHash);
    this.writeTimer ??= setTimeout(() => this.flushIgnoringErrors(), WRITE_DELAY_MS);
  }

  private async restoreQuery(fileName: string): Promise<void> {
    const bytes = await this.storage
      .readFile(fileName)
      .catch(() => this.storage.deleteFile(fileName));
    if (!bytes) return;
    const { version, queryKey, queryHash, data, updatedAt } = decodeJson<StoredQuery>(bytes);
    if (version !== STORE_VERSION && !this.isLocalData(queryKey))
      return this.storage.deleteFile(fileName);
    this.fileNamesByHash.set(queryHash, fileName);
    this.queryClient.setQueryData(queryKey, data, { updatedAt });
  }

  private async writeChangedQuery(queryHash: string): Promise<void> {
    if (!this.changedHashes.delete(queryHash)) return;
    try {
      await this.writeQuery(queryHash);
    } catch (error) {
      this.changedHashes.add(queryHash);
      throw error;
    }
  }

  private async writeQuery(queryHash: string): Promise<void> {
    const fileName = this.fileNamesByHash.get(queryHash) ?? FILE_PREFIX + randomUUID();
    this.fileNamesByHash.set(queryHash, fileName);
    const query = this.queryClient.getQueryCache().get(queryHash);
    if (query?.state.data === undefined) return this.storage.deleteFile(fileName);
    const stored: StoredQuery = {
      version: STORE_VERSION,
      queryKey: query.queryKey,
      queryHash,
      data: query.state.data,
      updatedAt: query.state.dataUpdatedAt,
    };
    await this.storage.writeFile(fileName, encodeJson(stored));
  }
}
