import { useDeferredValue } from "react";

import type { QueryResult } from "@/components/ui/query-state";
import { useRefresh } from "@/hooks/use-refresh";
import {
  buildDirectoryRows,
  buildSearchIndex,
  type DirectoryRow,
  type SearchEntry,
  searchStaff,
  type StaffFilter,
} from "@/lib/staff/directory-rows";
import { useDirectory } from "@/providers/directory-provider";

// A separate hook, so that the compiler memoises the index by the directory alone.
function useSearchIndex(): SearchEntry[] {
  return buildSearchIndex(useDirectory());
}

export function useDirectoryRows(filter: StaffFilter, search: string): QueryResult<DirectoryRow[]> {
  const directory = useDirectory();
  const index = useSearchIndex();
  const deferredSearch = useDeferredValue(search);
  const refetch = useRefresh("directory");
  const rows = buildDirectoryRows(searchStaff(index, filter, deferredSearch), directory);
  return { data: rows, error: null, refetch };
}
