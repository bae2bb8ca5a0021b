import { useState } from "react";
import { useStore } from "zustand";

import { AppError } from "@/api/errors";
import type { OutboxItem } from "@/api/generated/api.schemas";
import { hideToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/use-action";
import type { EnqueueOptions, OutboxDraft, OutboxEntry } from "@/offline/outbox/outbox-entry";
import { useUserSession } from "@/providers/user-session-provider";
import { useIsOnline } from "@/stores/connection-store";

const FORM_RESULT_TIMEOUT_MS = 1000;

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useUserSession().outbox.store, (state) => state.entries);
}

/** The entries that the user made on purpose, which the banner counts and the outbox screen lists. */
export function useVisibleOutboxEntries(): OutboxEntry[] {
  return useOutboxEntries().filter((entry) => !entry.isImplicit);
}

export function useUnreadableEntryCount(): number {
  return useStore(useUserSession().outbox.store, (state) => state.unreadableKeys.length);
}

/** The unsent items, in order, for a hook to apply over cached records. */
export function usePendingItems(): OutboxItem[] {
  return useOutboxEntries()
    .filter((entry) => entry.state === "pending")
    .map((entry) => entry.item);
}

/** For buttons: stores an edit without waiting for the server, and resolves with whether it did. */
export function useQueueEdit(): (draft: OutboxDraft, options?: EnqueueOptions) => Promise<boolean> {
  const { outbox } = useUserSession();
  return useAction((draft: OutboxDraft, options?: EnqueueOptions) =>
    outbox.enqueueItem(draft, options),
  ).runAction;
}

/** The item of the entry that a form was opened to correct, if it is still in the outbox. */
export function useOutboxItem<Kind extends OutboxItem["kind"]>(
  sequence: number | undefined,
  kind: Kind,
): Extract<OutboxItem, { kind: Kind }> | undefined {
  const { outbox } = useUserSession();
  // Read once, so that the form does not change when its entry is accepted.
  const [item] = useState(() => outbox.entries.find((entry) => entry.sequence === sequence)?.item);
  return item?.kind === kind ? (item as Extract<OutboxItem, { kind: Kind }>) : undefined;
}

interface SubmitOptions extends EnqueueOptions {
  /** The `sequence` of the rejected entry that this edit corrects. */
  replacedSequence?: number;
}

/**
 * For forms: stores an edit and waits briefly for its result. A prompt rejection is thrown, and a
 * new entry then leaves the outbox, because the open form still holds the user's text.
 */
export function useSubmitEdit(): (draft: OutboxDraft, options?: SubmitOptions) => Promise<void> {
  const { outbox } = useUserSession();
  const isOnline = useIsOnline();

  return async (draft, { replacedSequence, ...options } = {}) => {
    const replacedEntry = outbox.entries.find(({ sequence }) => sequence === replacedSequence);
    const entry = await (replacedEntry
      ? outbox.replaceEntry(replacedEntry, draft, options)
      : outbox.enqueueItem(draft, options));
    const rejectedEntry = isOnline
      ? await outbox.waitForRejection(entry, FORM_RESULT_TIMEOUT_MS)
      : null;
    if (!rejectedEntry?.error) return;
    hideToast();
    if (!replacedEntry) await outbox.removeEntries([rejectedEntry]);
    throw new AppError(rejectedEntry.error.status, rejectedEntry.error);
  };
}
