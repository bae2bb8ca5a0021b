/** Raises the system notification of each push or inbox entry, once. */
import type { InfiniteData } from "@tanstack/react-query";
import { AppState } from "react-native";

import type { NotificationRead, PageNotificationRead, Push } from "@/api/generated/api.schemas";
import { applyReadMarks } from "@/lib/notifications/read-marks";
import { i18n } from "@/locales/i18n";
import { getInboxKey } from "@/offline/notifications/inbox";
import { isCategoryEnabled } from "@/offline/notifications/preferences";
import type { UserSession } from "@/offline/user-session";
import { useSettingsStore } from "@/stores/settings-store";

/** The ids of the entries that were alerted, or that arrived while the app was in use. */
export const KNOWN_ENTRIES_KEY = ["notifications", "known-entries"] as const;
const MAX_KNOWN_COUNT = 200;
const MAX_ALERT_COUNT = 10;

interface AlertOptions {
  isLocked: boolean;
}

function listKnownIds({ queryClient }: UserSession): string[] {
  return queryClient.getQueryData(KNOWN_ENTRIES_KEY) ?? [];
}

function recordKnownIds(session: UserSession, ids: string[]): void {
  const knownIds = listKnownIds(session);
  if (ids.every((id) => knownIds.includes(id))) return;
  const newestIds = [...new Set([...ids, ...knownIds])].slice(0, MAX_KNOWN_COUNT);
  session.queryClient.setQueryData(KNOWN_ENTRIES_KEY, newestIds);
}

/** The first page of the inbox, newest first. */
function listRecentEntries({ queryClient, outbox }: UserSession): NotificationRead[] {
  const key = getInboxKey(useSettingsStore.getState().language);
  const inbox = queryClient.getQueryData<InfiniteData<PageNotificationRead>>(key);
  const outboxItems = outbox.entries.map(({ item }) => item);
  return applyReadMarks(inbox?.pages[0]?.items ?? [], outboxItems);
}

/** Anyone may pick up a locked shared phone, so its alerts name no record or person. */
function isAnonymous({ isLocked }: AlertOptions): boolean {
  return isLocked && useSettingsStore.getState().deviceType !== "personal";
}

function anonymizePush(push: Push): Push {
  return {
    ...push,
    title: i18n.t("notifications.anonymous.title"),
    body: i18n.t("notifications.anonymous.body"),
    // With one path and no entry, each alert replaces the previous one.
    path: "notifications",
    notificationId: null,
  };
}

export async function showAlert(
  session: UserSession,
  push: Push,
  options: AlertOptions,
): Promise<void> {
  if (push.notificationId) recordKnownIds(session, [push.notificationId]);
  // The server checks the toggles too, but may not have received the latest one.
  if (!isCategoryEnabled(session, push.category)) return;
  const shownPush = isAnonymous(options) ? anonymizePush(push) : push;
  // iOS rejects if the permission is denied; the inbox still has the entry.
  await session.adapters.pushGateway.send(session.staffId, shownPush).catch(() => undefined);
}

export async function alertOfUnreadEntries(
  session: UserSession,
  options: AlertOptions,
): Promise<void> {
  const knownIds = listKnownIds(session);
  const entries = listRecentEntries(session);
  const newEntries = entries
    .filter(({ id, isRead }) => !isRead && !knownIds.includes(id))
    .filter(({ category }) => isCategoryEnabled(session, category))
    .slice(0, isAnonymous(options) ? 1 : MAX_ALERT_COUNT);
  recordKnownIds(
    session,
    entries.map(({ id }) => id),
  );
  for (const entry of newEntries.reverse()) {
    await showAlert(session, { ...entry, notificationId: entry.id }, options);
  }
}

/** The bell shows what arrives while the app is in use, so a later run does not alert of it. */
export function recordVisibleEntries(session: UserSession): void {
  if (AppState.currentState !== "active") return;
  recordKnownIds(
    session,
    listRecentEntries(session).map(({ id }) => id),
  );
}
