import { useQueryClient } from "@tanstack/react-query";

import type { TopicKey } from "@/offline/queries";

/** Returns a function that refetches the open queries of `topics`, as pull to refresh does. */
export function useRefresh(...topics: TopicKey[0][]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}
