import { getNotificationPreferences, setNotificationPreferences } from "@/api/generated/api";
import type { NotificationCategory } from "@/api/generated/api.schemas";
import { pickChangedFields } from "@/lib/collections";
import {
  applyToggles,
  type CategoryToggles,
  type ToggleName,
} from "@/lib/notifications/category-toggles";
import { createSerialQueue } from "@/lib/serial-queue";
import { defineQuery } from "@/offline/queries";
import type { UserSession } from "@/offline/user-session";
import { useSettingsStore } from "@/stores/settings-store";

export const PREFERENCES_KEY = ["notifications", "preferences"] as const;
export const UNSENT_TOGGLES_KEY = [...PREFERENCES_KEY, "unsent"] as const;

export const preferencesQuery = defineQuery([...PREFERENCES_KEY, "confirmed"], () =>
  getNotificationPreferences(),
);

const runSerially = createSerialQueue();

function getUnsentToggles({ queryClient }: UserSession): CategoryToggles {
  return queryClient.getQueryData(UNSENT_TOGGLES_KEY) ?? {};
}

export function isCategoryEnabled(session: UserSession, category: NotificationCategory): boolean {
  const confirmed = session.queryClient.getQueryData(preferencesQuery.queryKey);
  return !applyToggles(confirmed?.disabledCategories, getUnsentToggles(session)).includes(category);
}

async function sendPreferences(session: UserSession): Promise<void> {
  const { queryClient } = session;
  if (!session.isOpen) return;
  let preferences = await getNotificationPreferences();
  if (!session.isOpen) return;

  const toggles = getUnsentToggles(session);
  const { language } = useSettingsStore.getState();
  if (Object.keys(toggles).length > 0 || language !== preferences.language) {
    const disabledCategories = applyToggles(preferences.disabledCategories, toggles);
    const isMailEnabled = toggles.mail ?? preferences.isMailEnabled;
    preferences = { language, disabledCategories, isMailEnabled };
    await setNotificationPreferences(preferences);
    // A refetch that started before the write would restore the previous value.
    await queryClient.cancelQueries(preferencesQuery);
  }
  queryClient.setQueryData(preferencesQuery.queryKey, preferences);
  queryClient.setQueryData(
    UNSENT_TOGGLES_KEY,
    pickChangedFields(toggles, getUnsentToggles(session)),
  );
}

/** Copies the unsent toggles and the language to the server. Every connect repeats a failed copy. */
export function synchronizePreferences(session: UserSession): Promise<void> {
  return runSerially(() => sendPreferences(session)).catch(() => undefined);
}

/** Takes effect on this phone at once, and resolves when the change is on disk. */
export async function setCategoryEnabled(
  session: UserSession,
  name: ToggleName,
  isEnabled: boolean,
): Promise<void> {
  const toggles = { ...getUnsentToggles(session), [name]: isEnabled };
  session.queryClient.setQueryData(UNSENT_TOGGLES_KEY, toggles);
  void synchronizePreferences(session);
  await session.persister.flushChanges();
}
