import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { useCoverRequests } from "@/hooks/cover/use-cover-requests";
import { useNow } from "@/hooks/use-now";
import { isAwaitingViewer } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";

const MAX_CARD_COUNT = 2;

/** The requests that have a card on Home: the earliest that wait for the user's answer. */
export function useAwaitingRequests(): CoverRequestDetail[] {
  const directory = useDirectory();
  const now = useNow();
  const requests = useCoverRequests().data ?? [];
  return requests
    .filter((request) => isAwaitingViewer(request, directory, now))
    .slice(0, MAX_CARD_COUNT);
}
