import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutboxEntryCard } from "@/components/outbox/outbox-entry-card";
import { UnreadableEntriesCard } from "@/components/outbox/unreadable-entries-card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useUnreadableEntryCount, useVisibleOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useUserSession } from "@/providers/user-session-provider";

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const unreadableCount = useUnreadableEntryCount();
  const entryRows = useVisibleOutboxEntries()
    .map((entry) => ({ id: String(entry.sequence), entry }))
    .sort(
      (first, second) =>
        Number(first.entry.state === "pending") - Number(second.entry.state === "pending"),
    );
  const rows = [...(unreadableCount > 0 ? [{ id: "unreadable", entry: null }] : []), ...entryRows];

  return (
    <Screen title={t("outbox.title")}>
      <List
        query={{ data: rows, error: null, refetch: () => session.refetchOfflineSet() }}
        renderItem={({ entry }) =>
          entry ? (
            <OutboxEntryCard entry={entry} />
          ) : (
            <UnreadableEntriesCard count={unreadableCount} />
          )
        }
        estimatedItemSize={140}
        emptyState={
          <EmptyState
            icon="synced"
            tone="success"
            title={t("outbox.emptyTitle")}
            message={t("outbox.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
