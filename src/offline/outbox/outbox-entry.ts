import type { ErrorDetails } from "@/api/errors";
import type { OutboxItem } from "@/api/generated/api.schemas";

type OmitFromEach<T, Key extends PropertyKey> = T extends unknown ? Omit<T, Key> : never;

/** An edit as a screen describes it. The outbox adds the id and the edit time. */
export type OutboxDraft = OmitFromEach<OutboxItem, "id" | "updatedAt">;

export interface EnqueueOptions {
  /** `updatedAt` of the record as the user saw it. A slow device clock cannot predate it. */
  seenUpdatedAt?: string;
  /** Local files to upload before the item is sent. */
  fileIds?: string[];
  /** Failed sends, counted while the server is reachable, after which the entry is `failed`. */
  maxAttempts?: number;
  /** An edit that the app made by itself, such as a read mark. It is dropped if rejected. */
  isImplicit?: boolean;
}

/** Every state except `pending` waits for the user to retry or discard the entry. */
type OutboxEntryState = "pending" | "failed" | "rejected" | "superseded";

export interface OutboxEntry extends Pick<EnqueueOptions, "maxAttempts" | "isImplicit"> {
  version: number;
  /** The replay order, and the identity of the entry on this phone. */
  sequence: number;
  item: OutboxItem;
  state: OutboxEntryState;
  attempts: number;
  fileIds: string[];
  error?: ErrorDetails;
  supersededFields: string[];
  /** The record's name when the edit was made. The record may be hidden when the edit fails. */
  subject?: string;
}

/** Returns an entry of any earlier store version in the current shape. */
export function migrateEntry(entry: OutboxEntry): OutboxEntry {
  return entry.version >= 2 ? entry : { ...entry, version: 2, supersededFields: [] };
}
