import { apiStore } from "@/api/client";
import { createSocket, maintainConnection } from "@/api/socket";
import type { TokenManager } from "@/api/token-manager";
import type { DeviceAdapters } from "@/device/adapters";
import { EncryptedStorage } from "@/offline/encrypted-storage";
import { OFFLINE_MODULES } from "@/offline/modules";
import { describeEntry } from "@/offline/outbox/describe-entry";
import { Outbox } from "@/offline/outbox/outbox";
import { OutboxSender } from "@/offline/outbox/outbox-sender";
import { createOutboxTransport } from "@/offline/outbox/outbox-transport";
import { createQueryClient } from "@/offline/queries";
import { QueryPersister } from "@/offline/query-persister";
import { QueryRefetcher } from "@/offline/query-refetcher";
import type { UserSession } from "@/offline/user-session";
import { useConnectionStore } from "@/stores/connection-store";

export async function openUserSession(
  staffId: string,
  tokenManager: TokenManager,
  adapters: DeviceAdapters,
): Promise<UserSession> {
  const storage = await EncryptedStorage.open(staffId, adapters);
  const queryClient = createQueryClient(() => refetcher.connectionState === "starting");
  const persister = new QueryPersister(
    queryClient,
    storage,
    OFFLINE_MODULES.flatMap((module) => module.persistedKeys ?? []),
    OFFLINE_MODULES.flatMap((module) => module.localDataKeys ?? []),
  );
  const outbox: Outbox = new Outbox(storage, (entry) => describeEntry(session, entry).subject);
  const sender = new OutboxSender(outbox, () => createOutboxTransport(session));
  const socket = createSocket(tokenManager);
  const session: UserSession = {
    staffId,
    tokenManager,
    adapters,
    storage,
    queryClient,
    persister,
    outbox,
    sender,
    socket,
    get isOpen() {
      return apiStore.getState().tokenManager === tokenManager;
    },
    refetchOfflineSet: () => refetcher.refetchOfflineSet(),
    scheduleOfflineSetRefetch: () => refetcher.scheduleOfflineSetRefetch(),
    scheduleInvalidation: (queryKey, delayMs) => refetcher.scheduleInvalidation(queryKey, delayMs),
    async resumeWithTokens(tokens) {
      await tokenManager.replaceTokens(tokens);
      socket.disconnect().connect();
    },
    async close() {
      sender.stop();
      cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp?.());
      if (session.isOpen) apiStore.setState({ tokenManager: null });
      await persister.close();
      queryClient.clear();
    },
    async eraseData() {
      await session.close();
      await storage.eraseAll();
      await Promise.all(OFFLINE_MODULES.map((module) => module.eraseDeviceData?.(session)));
    },
  };
  const refetcher: QueryRefetcher = new QueryRefetcher(session, OFFLINE_MODULES);

  // Restored first: a live event or an outbox result would otherwise overwrite stored data.
  await Promise.all([persister.restoreQueries(), outbox.restoreEntries()]);
  apiStore.setState({ tokenManager });
  socket.on("connect", () => sender.replayOutbox());
  const cleanupFunctions = [
    refetcher.start(),
    ...OFFLINE_MODULES.map((module) => module.subscribeToEvents?.(session)),
    useConnectionStore.subscribe(() => sender.replayOutbox()),
    maintainConnection(socket, tokenManager),
  ];
  sender.start();
  return session;
}
