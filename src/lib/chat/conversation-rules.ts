import type { ConversationRead, MessageRead, StaffRead } from "@/api/generated/api.schemas";
import type { ChatMessage } from "@/lib/chat/chat-messages";
import type { Directory } from "@/lib/directory/directory";
import { getStaffName } from "@/lib/staff/staff-name";
import { i18n } from "@/locales/i18n";

export type DeliveryStatus = "sending" | "failed" | "sent" | "readBySome" | "readByAll";

export interface Delivery {
  status: DeliveryStatus;
  readerCount: number;
}

interface ReadReceipts {
  readerIds: string[];
  nonReaderIds: string[];
}

/** Returns the other member of a direct chat, or null for any other kind. */
export function getPeerId({ kind, members }: ConversationRead, staffId: string): string | null {
  if (kind !== "direct") return null;
  return members.find((member) => member.staffId !== staffId)?.staffId ?? null;
}

export function getConversationTitle(conversation: ConversationRead, directory: Directory): string {
  switch (conversation.kind) {
    case "department":
      return (
        directory.getDepartment(conversation.departmentId)?.name ?? i18n.t("chat.kinds.department")
      );
    case "group":
      return conversation.name ?? i18n.t("chat.kinds.group");
    case "direct":
      return getStaffName(directory, getPeerId(conversation, directory.currentStaff.id));
  }
}

/**
 * Splits the members, other than the sender, by whether they have read a message. Nobody waits for
 * a deactivated member, or for one who joined after it.
 */
export function getReadReceipts(
  { members }: ConversationRead,
  { senderId, sequenceNumber }: MessageRead,
  { getStaff }: Pick<Directory, "getStaff">,
): ReadReceipts {
  const receipts: ReadReceipts = { readerIds: [], nonReaderIds: [] };
  for (const { staffId, lastReadSequenceNumber, joinedSequenceNumber } of members) {
    if (staffId === senderId) continue;
    if (joinedSequenceNumber >= sequenceNumber) continue;
    if (lastReadSequenceNumber >= sequenceNumber) receipts.readerIds.push(staffId);
    else if (getStaff(staffId)?.isActive) receipts.nonReaderIds.push(staffId);
  }
  return receipts;
}

export function getDelivery(
  conversation: ConversationRead,
  message: ChatMessage,
  directory: Pick<Directory, "getStaff">,
): Delivery {
  if (message.sequenceNumber === null) {
    return { status: message.hasFailed ? "failed" : "sending", readerCount: 0 };
  }
  const { readerIds, nonReaderIds } = getReadReceipts(conversation, message, directory);
  const readerCount = readerIds.length;
  if (readerCount === 0) return { status: "sent", readerCount };
  return { status: nonReaderIds.length > 0 ? "readBySome" : "readByAll", readerCount };
}

export function isGroupOwner({ members }: ConversationRead, staffId: string): boolean {
  return members.some((member) => member.staffId === staffId && member.isOwner);
}

export function canDeleteMessage(
  { departmentId }: ConversationRead,
  { senderId, isDeleted }: MessageRead,
  { currentStaff, isManagerOf }: Directory,
): boolean {
  return (
    !isDeleted &&
    (senderId === currentStaff.id || (departmentId !== null && isManagerOf(departmentId)))
  );
}

/** The active members other than the user. A direct chat has nobody to mention. */
export function listMentionableStaff(
  { kind, members }: ConversationRead,
  { activeStaff, currentStaff }: Directory,
): StaffRead[] {
  if (kind === "direct") return [];
  const memberIds = new Set(members.map(({ staffId }) => staffId));
  return activeStaff.filter(({ id }) => memberIds.has(id) && id !== currentStaff.id);
}
