import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutboxEntryCard } from "@/components/outbox/outbox-entry-card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useVisibleOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useUserSession } from "@/providers/user-session-provider";

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const rows = useVisibleOutboxEntries()
    .map((entry) => ({ id: String(entry.sequence), entry }))
    .sort(
      (first, second) =>
        Number(first.entry.state === "pending") - Number(second.entry.state === "pending"),
    );

  return (
    <Screen title={t("outbox.title")}>
      <List
        query={{ data: rows, error: null, refetch: () => session.refetchOfflineSet() }}
        renderItem={({ entry }) => <OutboxEntryCard entry={entry} />}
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
