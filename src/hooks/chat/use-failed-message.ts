import { useTranslation } from "react-i18next";

import { hideToast } from "@/components/ui/toast";
import { useOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { isMessageEntry } from "@/offline/chat/chat-outbox";
import { describeEntry } from "@/offline/outbox/describe-entry";
import { useUserSession } from "@/providers/user-session-provider";

interface FailedMessage {
  /** Undefined unless the message has failed. */
  reason: string | undefined;
  retryMessage: () => void;
  discardMessage: () => void;
}

export function useFailedMessage(messageId: string): FailedMessage {
  const { t } = useTranslation();
  const session = useUserSession();
  const entry = useOutboxEntries().find(
    (other) => other.state !== "pending" && isMessageEntry(other, messageId),
  );

  const retry = useAction(async () => {
    hideToast();
    if (entry) await session.outbox.retryEntry(entry);
  });
  const discard = useConfirmedAction(async () => entry && session.outbox.removeEntries([entry]), {
    title: t("chat.discard.title"),
    message: t("outbox.discardMessage"),
    confirmLabel: t("chat.discard.confirm"),
    isDestructive: true,
  });

  return {
    reason: entry && describeEntry(session, entry).reason,
    retryMessage: retry.runAction,
    discardMessage: discard.runAction,
  };
}
