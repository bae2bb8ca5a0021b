import { useTranslation } from "react-i18next";

import { hideToast } from "@/components/ui/toast";
import { useOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useAction } from "@/hooks/use-action";
import { isMessageEntry } from "@/offline/chat/chat-outbox";
import { describeEntry } from "@/offline/outbox/describe-entry";
import { useConfirmation } from "@/providers/sheet-provider";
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
  const requestConfirmation = useConfirmation();
  const entry = useOutboxEntries().find(
    (other) => other.state !== "pending" && isMessageEntry(other, messageId),
  );

  const retry = useAction(async () => {
    hideToast();
    if (entry) await session.outbox.retryEntry(entry);
  });
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("chat.discard.title"),
      message: t("outbox.discardMessage"),
      confirmLabel: t("chat.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed && entry) await session.outbox.removeEntries([entry]);
  });

  return {
    reason: entry && describeEntry(session, entry).reason,
    retryMessage: retry.run,
    discardMessage: discard.run,
  };
}
