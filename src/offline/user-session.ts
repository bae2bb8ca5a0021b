import type { QueryKey } from "@tanstack/react-query";
import type { Socket } from "socket.io-client";

import { apiStore } from "@/api/client";
import type { SessionTokens } from "@/api/generated/api.schemas";
import { createSocket, maintainConnection } from "@/api/socket";
import type { TokenManager } from "@/api/token-manager";
import type { DeviceAdapters } from "@/device/adapters";
import { EncryptedStorage } from "@/offline/encrypted-storage";
import { OFFLINE_MODULES } from "@/offline/modules";
import { Outbox } from "@/offline/outbox/outbox";
import { OutboxSender } from "@/offline/outbox/outbox-sender";
import { createOutboxTransport } from "@/offline/outbox/outbox-transport";
import { createQueryClient } from "@/offline/queries";
import { QueryPersister } from "@/offline/query-persister";
import { QueryRefetcher } from "@/offline/query-refetcher";
import { useConnectionStore } from "@/stores/connection-store";

/** Everything that belongs to one signed-in person: storage, cache, outbox and socket. */
export class UserSession {
  readonly refetcher: QueryRefetcher = new QueryRefetcher(this, OFFLINE_MODULES);
  readonly queryClient = createQueryClient(() => this.refetcher.isFirstConnectPending);
  readonly persister: QueryPersister;
  readonly outbox: Outbox;
  readonly socket: Socket;
  private readonly sender: OutboxSender;
  private cleanupFunctions: ((() => void) | void)[] = [];

  private constructor(
    readonly staffId: string,
    readonly tokenManager: TokenManager,
    readonly adapters: DeviceAdapters,
    readonly storage: EncryptedStorage,
  ) {
    const persistedKeys = OFFLINE_MODULES.flatMap((module) => module.persistedKeys ?? []);
    this.persister = new QueryPersister(this.queryClient, storage, persistedKeys);
    this.outbox = new Outbox(storage);
    this.socket = createSocket(tokenManager);
    this.sender = new OutboxSender(this.outbox, () => createOutboxTransport(this));
  }

  static async open(
    staffId: string,
    tokenManager: TokenManager,
    adapters: DeviceAdapters,
  ): Promise<UserSession> {
    const session = new UserSession(
      staffId,
      tokenManager,
      adapters,
      await EncryptedStorage.open(staffId, adapters),
    );
    // Restored first: a live event or an outbox result would otherwise overwrite stored data.
    await Promise.all([session.persister.restoreQueries(), session.outbox.restoreEntries()]);
    session.startSynchronization();
    return session;
  }

  /** False once another person may be signed in. Check it between the steps of a long operation. */
  get isOpen(): boolean {
    return apiStore.getState().tokenManager === this.tokenManager;
  }

  refetchOfflineSet(): Promise<void> {
    return this.refetcher.refetchOfflineSet();
  }

  scheduleInvalidation(queryKey: QueryKey, delayMs?: number): void {
    this.refetcher.scheduleInvalidation(queryKey, delayMs);
  }

  async resumeWithTokens(tokens: SessionTokens): Promise<void> {
    await this.tokenManager.replaceTokens(tokens);
    this.socket.disconnect().connect();
  }

  async close(): Promise<void> {
    this.sender.stop();
    this.cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp?.());
    if (this.isOpen) apiStore.setState({ tokenManager: null });
    await this.persister.close();
    this.queryClient.clear();
  }

  async eraseData(): Promise<void> {
    await this.close();
    await this.storage.eraseAll();
    await Promise.all(OFFLINE_MODULES.map((module) => module.eraseDeviceData?.(this)));
  }

  private startSynchronization(): void {
    apiStore.setState({ tokenManager: this.tokenManager });
    this.socket.on("connect", () => this.sender.replayOutbox());
    this.cleanupFunctions = [
      this.refetcher.start(),
      ...OFFLINE_MODULES.map((module) => module.subscribeToEvents?.(this)),
      useConnectionStore.subscribe(() => this.sender.replayOutbox()),
      maintainConnection(this.socket, this.tokenManager),
    ];
    this.sender.start();
  }
}
