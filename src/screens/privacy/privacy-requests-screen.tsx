import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { QueuedRequestCard } from "@/components/privacy/queued-request-card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { usePrivacyRequests } from "@/hooks/privacy/use-privacy-requests";
import { useDirectory } from "@/providers/directory-provider";

const SEGMENTS = ["pending", "all"] as const;

function RequestQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("pending");
  const requests = usePrivacyRequests(segment === "all" ? {} : { status: segment });

  return (
    <Screen
      title={t("privacy.queue.title")}
      toolbar={
        <SegmentedControl
          options={SEGMENTS.map((value) => ({
            value,
            label: t(`privacy.queue.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      <List
        key={segment}
        query={requests}
        renderItem={(request) => <QueuedRequestCard request={request} />}
        estimatedItemSize={164}
        emptyState={
          <EmptyState
            icon="privacy"
            title={t(`privacy.queue.emptyTitles.${segment}`)}
            message={t("privacy.queue.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

export function PrivacyRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useDirectory();
  return isAdmin ? <RequestQueueScreen /> : <NoAccessScreen title={t("privacy.queue.title")} />;
}
