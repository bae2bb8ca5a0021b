import { useInfiniteQuery } from "@tanstack/react-query";

import type { Page } from "@/api/pagination";
import type { QueryResult } from "@/components/ui/query-state";
import type { TopicKey } from "@/offline/queries";

export interface PagedResult<T> extends QueryResult<T[]> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** A keyset-paged server list. With `fetchPage` null the query is disabled. */
export function usePagedQuery<T>(
  queryKey: TopicKey,
  fetchPage: ((cursor: string | null) => Promise<Page<T>>) | null,
): PagedResult<T> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage?.(pageParam) ?? { items: [], nextCursor: null },
    enabled: fetchPage !== null,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  return {
    data: data?.pages.flatMap((page) => page.items),
    error,
    refetch,
    hasNextPage,
    loadNextPage: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
