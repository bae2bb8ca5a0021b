import type { QueryKey } from "@tanstack/react-query";

import type { OutboxItem, OutboxRecord } from "@/api/generated/api.schemas";
import type { IconName } from "@/constants/icons";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { UserSession } from "@/offline/user-session";

/** An outbox entry in the user's words. */
export interface EntryDescription {
  icon: IconName;
  /** What was done, such as "Comment". */
  action: string;
  /** The record that it was done to. */
  subject?: string;
  /** What the user typed, so that they can copy it out of a rejected edit. */
  text?: string;
  /** Why the edit was rejected, where the translation of its error code says too little. */
  reason?: string;
  /** The form that corrects the entry after a rejection. See `useOutboxItem`. */
  editRoute?: { name: string; params: object };
}

/** What one domain adds to a user's session. */
export interface OfflineModule {
  /** Prefixes of the query keys that stay in memory and on disk. */
  persistedKeys?: QueryKey[];
  /** Prefixes of the persisted keys whose data the server lacks. A new store version keeps them. */
  localDataKeys?: QueryKey[];
  /** Item kinds that travel as a socket event while the socket is connected. */
  socketEventsByKind?: Partial<Record<OutboxItem["kind"], string>>;
  /**
   * Fetches the domain's part of the offline set, on every connect and after the directory. It is
   * repeated if it rejects. `fetchQuery` skips what an open screen has just refetched.
   */
  prefetchQueries?: (session: UserSession) => Promise<unknown>;
  /** Runs once, before the socket connects. Socket listeners need no cleanup function. */
  subscribeToEvents?: (session: UserSession) => (() => void) | void;
  /** Receives the record of every outbox result, and caches those of its own `recordType`. */
  storeRecord?: (session: UserSession, record: OutboxRecord) => void;
  /** Returns undefined for another domain's entry. */
  describeEntry?: (session: UserSession, entry: OutboxEntry) => EntryDescription | undefined;
  /** Removes what the domain keeps outside the encrypted storage, at sign-out. */
  eraseDeviceData?: (session: UserSession) => Promise<void>;
}
