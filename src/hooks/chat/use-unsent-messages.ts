import { useOutboxEntries } from "@/hooks/outbox/use-outbox";
import { buildUnsentMessage, type UnsentMessage } from "@/lib/chat/chat-messages";
import { useUserSession } from "@/providers/user-session-provider";

/** The queued and the failed messages of every conversation, in the order of writing. */
export function useUnsentMessages(): UnsentMessage[] {
  const { staffId } = useUserSession();
  return useOutboxEntries().flatMap(({ item, state }) =>
    item.kind === "message.send" ? [buildUnsentMessage(item, staffId, state !== "pending")] : [],
  );
}
