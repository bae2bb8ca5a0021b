import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { type Notice, NOTICE_DURATION_MS, showToasts } from "@/components/ui/toast";
import { groupBy } from "@/lib/collections";
import { i18n } from "@/locales/i18n";
import { describeEntry } from "@/offline/outbox/describe-entry";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { UserSession } from "@/offline/user-session";
import { useSessionState } from "@/providers/session-provider";
import { useUserSession } from "@/providers/user-session-provider";

const MAX_NOTICE_COUNT = 3;

/** One notice per record, with the reason of its first entry: the later ones follow from it. */
function buildNotices(session: UserSession, entries: OutboxEntry[]): Notice[] {
  const notices = [...groupBy(entries, ({ item }) => item.recordId).values()].flatMap(([entry]) => {
    if (!entry) return [];
    const { action, subject, reason } = describeEntry(session, entry);
    return { title: subject ?? action, message: reason ?? action };
  });
  if (notices.length <= MAX_NOTICE_COUNT) return notices;
  const count = notices.length - (MAX_NOTICE_COUNT - 1);
  return [
    ...notices.slice(0, MAX_NOTICE_COUNT - 1),
    { message: i18n.t("outbox.moreUnsavedRecords", { count }) },
  ];
}

/** Shows notices when queued edits are rejected, superseded or fail. */
export function useOutboxNotices(): void {
  const session = useUserSession();
  const navigation = useNavigation();
  const isLocked = useSessionState((state) => state.lockReason !== null);

  useEffect(() => {
    let shownEntries: OutboxEntry[] = [];
    let shownAt = 0;
    return session.outbox.store.subscribe(({ entries }, previous) => {
      const unsavedEntries = entries.filter(({ state }) => state !== "pending");
      const isNew = (entry: OutboxEntry): boolean => !previous.entries.includes(entry);
      if (isLocked || !unsavedEntries.some(isNew)) return;
      if (Date.now() - shownAt > NOTICE_DURATION_MS) shownEntries = [];
      shownEntries = unsavedEntries.filter((entry) => isNew(entry) || shownEntries.includes(entry));
      shownAt = Date.now();
      const action = {
        label: i18n.t("outbox.review"),
        onPress: () => navigation.navigate("Outbox"),
      };
      showToasts(
        buildNotices(session, shownEntries).map((notice, index, notices) => ({
          ...notice,
          tone: "warning",
          action: index === notices.length - 1 ? action : undefined,
        })),
      );
    });
  }, [session, navigation, isLocked]);
}
