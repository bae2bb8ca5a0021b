import type { ReactElement } from "react";

import { NoAccessState, NotFoundState } from "@/components/ui/empty-state";
import { getVisibleData, QueryPlaceholder, type QueryResult } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { DetailSkeleton } from "@/components/ui/skeleton";
import { useCloseViewerOnLoss } from "@/hooks/files/use-close-viewer-on-loss";

interface QueryScreenProps<Data> {
  /** The title while there is no data. */
  title: string;
  query: QueryResult<Data>;
  /** Renders the whole screen once there is data. */
  children: (data: Data) => ReactElement;
}

export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const data = getVisibleData(query);
  useCloseViewerOnLoss(data === undefined);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}

export function NoAccessScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <NoAccessState />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Koridor">
      <NotFoundState />
    </Screen>
  );
}
