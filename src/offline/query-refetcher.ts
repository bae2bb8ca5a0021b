import { hashKey, type Query, type QueryFilters, type QueryKey } from "@tanstack/react-query";

import { convertToAppError } from "@/api/errors";
import type { QueryInvalidation } from "@/api/generated/api.schemas";
import { type ConnectError, isTokenRejection } from "@/api/socket";
import { getRetryDelayMs } from "@/lib/backoff";
import { CoalescingScheduler } from "@/lib/coalescing-scheduler";
import { getFacilityJitterMs } from "@/lib/jitter";
import { countCachedStaff, directoryQuery } from "@/offline/directory/directory-query";
import type { OfflineModule } from "@/offline/offline-module";
import type { UserSession } from "@/offline/user-session";

const INVALIDATION_DELAY_MS = 200;
const OFFLINE_SET_DELAY_MS = 1000;

function isPersisted(query: Query): boolean {
  return query.meta?.isPersisted === true;
}

function isRetryable(error: unknown): boolean {
  return !convertToAppError(error).isRejection;
}

function needsRetry(request: Promise<unknown> | undefined): Promise<boolean> {
  return Promise.resolve(request).then(() => false, isRetryable);
}

/** Refetches after connects and invalidations, and repeats what fails. */
export class QueryRefetcher {
  /** The first connect refetches every query, so a screen that mounts before it does not. */
  connectionState: "starting" | "connected" | "unreachable" = "starting";
  /** The queries that were requested since the last connect and have not failed. */
  private readonly requestedHashes = new Set<string>();
  private readonly scheduler = new CoalescingScheduler();

  constructor(
    private readonly session: UserSession,
    private readonly modules: OfflineModule[],
  ) {}

  /** Returns a function that stops all refetching. */
  start(): () => void {
    const { socket, queryClient } = this.session;
    socket.on("connect", () => this.handleConnect());
    socket.on("connect_error", (error: ConnectError) => {
      if (!isTokenRejection(error)) this.handleUnreachableServer();
    });
    socket.on("query:invalidate", ({ topics }: QueryInvalidation) => {
      // Every phone in the facility receives a directory change.
      const jitterMs = topics.includes("directory") ? this.getJitterMs() : 0;
      for (const topic of topics) {
        this.scheduleInvalidation([topic], INVALIDATION_DELAY_MS + jitterMs);
      }
    });
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || !isPersisted(event.query)) return;
      if (event.action.type === "fetch") this.requestedHashes.add(event.query.queryHash);
      if (event.action.type === "error") this.requestedHashes.delete(event.query.queryHash);
    });
    return () => {
      unsubscribe();
      this.scheduler.stop();
    };
  }

  refetchOfflineSet(): Promise<void> {
    this.invalidateOfflineSet();
    return this.prefetchModules(this.modules);
  }

  scheduleOfflineSetRefetch(): void {
    this.scheduler.schedule("offline-set", OFFLINE_SET_DELAY_MS, () => this.refetchOfflineSet());
  }

  scheduleInvalidation(queryKey: QueryKey, delayMs = INVALIDATION_DELAY_MS): void {
    this.scheduler.schedule(hashKey(queryKey), delayMs, () => this.refetchQueries(queryKey));
  }

  private getJitterMs(): number {
    return getFacilityJitterMs(countCachedStaff(this.session));
  }

  private handleConnect(): void {
    if (this.connectionState === "unreachable") {
      // Every phone reconnects after a server restart, so only open screens refetch at once.
      this.invalidateOfflineSet({ predicate: ({ queryKey }) => queryKey[0] !== "directory" });
      this.schedulePrefetch(this.modules, 0, this.getJitterMs());
    } else {
      void this.refetchOfflineSet();
    }
    this.connectionState = "connected";
  }

  private handleUnreachableServer(): void {
    if (this.connectionState === "starting") {
      // A network that blocks WebSockets may still pass requests.
      const filters: QueryFilters = { type: "active", stale: true, predicate: isPersisted };
      void this.session.queryClient.refetchQueries(filters, { cancelRefetch: false });
    }
    this.connectionState = "unreachable";
  }

  /** Refetches the open queries that match `filters`. */
  private invalidateOfflineSet(filters?: QueryFilters): void {
    this.requestedHashes.clear();
    void this.session.queryClient.invalidateQueries(filters);
  }

  /** A live update marks its query as fresh, although the query may have missed earlier updates. */
  private invalidateUnfetchedQueries(): void {
    const isFetched = ({ queryHash, state }: Query): boolean =>
      this.requestedHashes.has(queryHash) && state.fetchStatus === "idle";
    void this.session.queryClient.invalidateQueries({
      predicate: (query) => isPersisted(query) && !isFetched(query),
      refetchType: "none",
    });
  }

  private schedulePrefetch(modules: OfflineModule[], failureCount: number, delayMs: number): void {
    const key = `prefetch-${modules.map((module) => this.modules.indexOf(module))}`;
    this.scheduler.schedule(key, delayMs, () => this.prefetchModules(modules, failureCount));
  }

  private async prefetchModules(modules: OfflineModule[], failureCount = 0): Promise<void> {
    const { session } = this;
    this.invalidateUnfetchedQueries();
    // What a module keeps depends on the directory, so its failure repeats every module.
    const hasDirectoryFailed = await needsRetry(session.queryClient.fetchQuery(directoryQuery));
    if (!session.isOpen) return;

    this.invalidateUnfetchedQueries();
    const failures = await Promise.all(
      modules.map((module) => needsRetry(module.prefetchQueries?.(session))),
    );
    const failedModules = modules.filter((_, index) => hasDirectoryFailed || failures[index]);
    // While the socket is down there is no need: the next connect refetches everything.
    if (failedModules.length === 0 || !session.socket.connected) return;
    const delayMs = getRetryDelayMs(failureCount) + this.getJitterMs();
    this.schedulePrefetch(failedModules, failureCount + 1, delayMs);
  }

  private async refetchQueries(queryKey: QueryKey): Promise<void> {
    const { queryClient, socket } = this.session;
    await Promise.all([
      queryClient.invalidateQueries({ queryKey }),
      queryClient.refetchQueries({
        queryKey,
        type: "inactive",
        predicate: (query) => isPersisted(query) && query.options.queryFn !== undefined,
      }),
    ]);
    if (!socket.connected) return;
    for (const query of queryClient.getQueryCache().findAll({ queryKey, predicate: isPersisted })) {
      const { error, errorUpdateCount } = query.state;
      if (!error || !isRetryable(error) || query.isDisabled()) continue;
      const delayMs = getRetryDelayMs(errorUpdateCount) + this.getJitterMs();
      this.scheduleInvalidation(query.queryKey, delayMs);
    }
  }
}
