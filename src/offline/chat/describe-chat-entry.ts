import { getConversationTitle } from "@/lib/chat/conversation-rules";
import { i18n } from "@/locales/i18n";
import { getCachedConversation } from "@/offline/chat/chat-cache";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import { findLocalFile } from "@/offline/files/file-access";
import type { EntryDescription } from "@/offline/offline-module";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { UserSession } from "@/offline/user-session";

function getFailureReason({ error }: OutboxEntry): string | undefined {
  if (error?.code === "forbidden") return i18n.t("chat.failures.notMember");
  if (error?.code === "offline" || error?.code === "timeout") {
    return i18n.t("chat.failures.unreachable");
  }
  return undefined;
}

export function describeChatEntry(
  session: UserSession,
  entry: OutboxEntry,
): EntryDescription | undefined {
  const { item } = entry;
  if (item.kind !== "message.send" && item.kind !== "message.delete") return undefined;
  const conversation = getCachedConversation(session, item.recordId);
  const directory = getCachedDirectory(session);
  const subject = conversation && directory && getConversationTitle(conversation, directory);
  if (item.kind === "message.delete")
    return { icon: "delete", action: i18n.t("chat.deletion.action"), subject };
  const { body, fileId } = item.payload;
  const fileName = fileId && findLocalFile(session, fileId)?.name;
  return {
    icon: "chat",
    action: i18n.t("chat.message"),
    subject,
    text: [fileName, body].filter(Boolean).join("\n"),
    reason: getFailureReason(entry),
  };
}
