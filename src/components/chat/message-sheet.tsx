import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { ReadReceiptList } from "@/components/chat/read-receipt-list";
import { ActionSheet, type MenuAction } from "@/components/ui/action-menu";
import { Banner } from "@/components/ui/banner";
import type { SheetVisibility } from "@/components/ui/sheet";
import { showToast } from "@/components/ui/toast";
import { useAttachment } from "@/hooks/chat/use-attachment";
import { useFailedMessage } from "@/hooks/chat/use-failed-message";
import { useShareFile } from "@/hooks/files/use-file-sharing";
import { useQueueEdit } from "@/hooks/outbox/use-outbox";
import { useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { type ChatMessage, hasMessageFailed } from "@/lib/chat/chat-messages";
import { canDeleteMessage } from "@/lib/chat/conversation-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";
import { useUserSession } from "@/providers/user-session-provider";

interface MessageSheetProps extends SheetVisibility {
  conversation: ConversationRead;
  message: ChatMessage;
  onReply?: (sequenceNumber: number) => void;
}

export function MessageSheet({
  conversation,
  message,
  onReply,
  ...visibility
}: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { staffId } = useUserSession();
  const getStaffName = useStaffName();
  const sentTime = useFormatters().formatDateTime(message.sentAt, useNow());
  const { reason, retryMessage, discardMessage } = useFailedMessage(message.id);
  const file = useAttachment(message);
  const shareFile = useShareFile();
  const copyText = useAction(async () => {
    await setStringAsync(message.body);
    showToast({ message: t("chat.copied") });
  });

  const directory = useDirectory();
  const queueEdit = useQueueEdit();
  const deletion = useConfirmedAction(
    (sequenceNumber: number) =>
      queueEdit({ kind: "message.delete", recordId: conversation.id, payload: { sequenceNumber } }),
    {
      title: t("chat.deletion.title"),
      message: t(
        message.senderId === staffId ? "chat.deletion.message" : "chat.deletion.managerMessage",
      ),
      confirmLabel: t("chat.discard.confirm"),
      isDestructive: true,
    },
  );

  const actions: MenuAction[] = [];
  if (onReply && message.sequenceNumber !== null && !message.isDeleted)
    actions.push({
      title: t("chat.reply"),
      icon: "reply",
      onPress: () => onReply(message.sequenceNumber),
    });
  if (message.body !== "")
    actions.push({ title: t("chat.copy"), icon: "copy", onPress: copyText.runAction });
  if (file)
    actions.push({
      title: t("chat.shareFile"),
      icon: "share",
      onPress: () => shareFile.runAction(file),
    });
  if (message.sequenceNumber !== null && canDeleteMessage(conversation, message, directory))
    actions.push({
      title: t("chat.deletion.action"),
      icon: "delete",
      tone: "danger",
      onPress: () => deletion.runAction(message.sequenceNumber),
    });
  if (hasMessageFailed(message)) {
    actions.unshift({
      title: t("chat.sendAgain"),
      icon: "retry",
      tone: "lime",
      onPress: retryMessage,
    });
    actions.push({
      title: t("chat.discard.action"),
      icon: "delete",
      tone: "danger",
      onPress: discardMessage,
    });
  }

  return (
    <ActionSheet
      actions={actions}
      {...visibility}
      title={t("chat.messageDetails")}
      subtitle={joinDetails(getStaffName(message.senderId), sentTime)}
    >
      {!!reason && <Banner tone="danger" icon="error" message={reason} />}
      {message.senderId === staffId && message.sequenceNumber !== null && (
        <ReadReceiptList conversation={conversation} message={message} />
      )}
    </ActionSheet>
  );
}
