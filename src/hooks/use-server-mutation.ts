import { useMutation } from "@tanstack/react-query";

import type { QueryTopic } from "@/api/generated/api.schemas";
import { useRefresh } from "@/hooks/use-refresh";

/** A write that needs a connection. It resolves after the open queries of `topics` are current. */
export function useServerMutation<Result, Variables = void>(
  sendWrite: (variables: Variables) => Promise<Result>,
  topics: QueryTopic[],
): (variables: Variables) => Promise<Result> {
  const refreshTopics = useRefresh(...topics);
  return useMutation({
    mutationFn: (variables: Variables) => sendWrite(variables),
    onSuccess: refreshTopics,
  }).mutateAsync;
}
