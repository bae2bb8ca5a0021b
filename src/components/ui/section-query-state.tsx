import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { type QueryResult, QueryState } from "@/components/ui/query-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useIsOnline } from "@/stores/connection-store";

interface SectionQueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** A QueryState for one section of a screen: its loading, error and offline states take one row. */
export function SectionQueryState<Data>(props: SectionQueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch } = props.query;

  if (data === undefined && !isOnline) {
    return (
      <Banner tone="neutral" icon="offline" message={t("common.states.needsConnectionMessage")} />
    );
  }
  if (data === undefined && error && !convertToAppError(error).isRejection) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon="error"
          tone="danger"
          title={t("common.states.loadFailed")}
          trailing={<IconButton icon="retry" label={t("common.retry")} onPress={refetch} />}
        />
      </Card>
    );
  }
  return <QueryState skeleton={<ListSkeleton rowCount={1} />} {...props} />;
}
