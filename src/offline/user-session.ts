import type { QueryClient, QueryKey } from "@tanstack/react-query";
import type { Socket } from "socket.io-client";

import type { SessionTokens } from "@/api/generated/api.schemas";
import type { TokenManager } from "@/api/token-manager";
import type { DeviceAdapters } from "@/device/adapters";
import type { EncryptedStorage } from "@/offline/encrypted-storage";
import type { Outbox } from "@/offline/outbox/outbox";
import type { OutboxSender } from "@/offline/outbox/outbox-sender";
import type { QueryPersister } from "@/offline/query-persister";

/** Everything that belongs to one signed-in person: storage, cache, outbox and socket. */
export interface UserSession {
  readonly staffId: string;
  readonly tokenManager: TokenManager;
  readonly adapters: DeviceAdapters;
  readonly storage: EncryptedStorage;
  readonly queryClient: QueryClient;
  readonly persister: QueryPersister;
  readonly outbox: Outbox;
  readonly sender: OutboxSender;
  readonly socket: Socket;
  /** False once another person may be signed in. Check it between the steps of a long operation. */
  readonly isOpen: boolean;
  /** Refetches what the phone keeps, which also drops what the user may no longer see. */
  refetchOfflineSet: () => Promise<void>;
  /** Calls refetchOfflineSet once for a burst of calls. */
  scheduleOfflineSetRefetch: () => void;
  /** Refetches the open and the persisted queries under `queryKey`, once for a burst of calls. */
  scheduleInvalidation: (queryKey: QueryKey, delayMs?: number) => void;
  resumeWithTokens: (tokens: SessionTokens) => Promise<void>;
  close: () => Promise<void>;
  eraseData: () => Promise<void>;
}
