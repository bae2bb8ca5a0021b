import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { type QueryResult, QueryState } from "@/components/ui/query-state";
import { SectionHeader } from "@/components/ui/section-header";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useIsOnline } from "@/stores/connection-store";

interface ActivitySectionProps<Event> {
  /** Oldest event first. */
  query: QueryResult<Event[]>;
  /** Returns an element with a `key`. */
  renderEvent: (event: Event, history: Event[]) => ReactElement;
}

/** A record's history, newest event first, with its loading, error and offline states. */
export function ActivitySection<Event>({
  query,
  renderEvent,
}: ActivitySectionProps<Event>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <SectionHeader title={t("common.activity")} />
      {query.data || isOnline ? (
        <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {(history) => history.map((event) => renderEvent(event, history)).reverse()}
        </QueryState>
      ) : (
        <Banner tone="neutral" icon="history" message={t("common.historyNeedsConnection")} />
      )}
    </>
  );
}
