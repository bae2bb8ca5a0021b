import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { type QueryResult, QueryState } from "@/components/ui/query-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useIsOnline } from "@/stores/connection-store";

interface SectionQueryStateProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A QueryState for one section of a screen: its loading and offline states take one row. */
export function SectionQueryState<Data>(props: SectionQueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline && props.query.data === undefined) {
    return (
      <Banner tone="neutral" icon="offline" message={t("common.states.needsConnectionMessage")} />
    );
  }
  return <QueryState {...props} skeleton={<ListSkeleton rowCount={1} />} />;
}
