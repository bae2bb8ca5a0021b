export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

const MAX_PAGE_SIZE = 500;

export async function fetchAllPages<T>(
  fetchPage: (params: { cursor?: string; limit: number }) => Promise<Page<T>>,
): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
