import type { ReactElement, ReactNode } from "react";

import { convertToAppError } from "@/api/errors";
import { ErrorState } from "@/components/ui/error-state";
import { ListSkeleton } from "@/components/ui/skeleton";

/** The part of a TanStack Query result that screens use. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Cached data is shown after a connection error, but not after a rejection such as 403 or 404. */
export function getVisibleData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  return error && convertToAppError(error).isRejection ? undefined : data;
}

interface QueryPlaceholderProps {
  query: QueryResult<unknown>;
  skeleton?: ReactElement;
}

/** What a query without data shows: its error state or a skeleton. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactElement {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <ListSkeleton />;
}

interface QueryStateProps<Data> extends QueryPlaceholderProps {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({ children, ...props }: QueryStateProps<Data>): ReactNode {
  const data = getVisibleData(props.query);
  return data === undefined ? <QueryPlaceholder {...props} /> : children(data);
}
