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

/**
 * For forms: stores an edit and waits briefly for its result. A prompt rejection is thrown and
 * leaves the outbox, because the open form still holds the user's text.
 */
export function useSubmitEdit(): (draft: OutboxDraft, options?: EnqueueOptions) => Promise<void> {
  const { outbox } = useUserSession();
  const isOnline = useIsOnline();

  return async (draft, options) => {
    const entry = await outbox.enqueueItem(draft, options);
    const rejectedEntry = isOnline
      ? await outbox.waitForRejection(entry, FORM_RESULT_TIMEOUT_MS)
      : null;
    if (!rejectedEntry?.error) return;
    hideToast();
    await outbox.removeEntries([rejectedEntry]);
    throw new AppError(rejectedEntry.error.status, rejectedEntry.error);
  };
}
