import { useRef, useState } from "react";

import type {
  ConversationRead,
  FileRead,
  MessageCreate,
  StaffRead,
} from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { showErrorToast } from "@/components/ui/toast";
import { playCommitHaptic } from "@/device/haptics";
import { type PickerHost, usePickerHost } from "@/hooks/files/use-picker-host";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { listMentionableStaff } from "@/lib/chat/conversation-rules";
import { listMentionedIds, listMentionSuggestions } from "@/lib/chat/mentions";
import { getDrafts, saveDraft } from "@/offline/chat/chat-drafts";
import { enqueueMessage } from "@/offline/chat/chat-outbox";
import { useDirectory } from "@/providers/directory-provider";
import { useUserSession } from "@/providers/user-session-provider";

export const MAX_MESSAGE_LENGTH = API_LIMITS.MessageCreate.body.maxLength;

const MAX_MENTION_COUNT = API_LIMITS.MessageCreate.mentionedStaffIds.maxItems;

interface ComposerState {
  text: string;
  files: FileRead[];
  isTooLong: boolean;
  canSend: boolean;
  mentionSuggestions: StaffRead[];
  pickerHost: PickerHost;
  changeText: (text: string) => void;
  addFiles: (files: FileRead[]) => void;
  removeFile: (file: FileRead) => void;
  sendDraft: () => void;
}

export function useComposer(
  conversation: ConversationRead,
  quotedSequenceNumber: number | undefined,
  onQueued: () => void,
): ComposerState {
  const conversationId = conversation.id;
  const mentionableStaff = listMentionableStaff(conversation, useDirectory());
  const session = useUserSession();
  const getSavedText = (): string => getDrafts(session)[conversationId] ?? "";
  const [text, setText] = useState(getSavedText);
  const [files, setShownFiles] = useState<FileRead[]>([]);
  // A send that has waited for an import runs before the next render.
  const filesRef = useRef(files);
  const [isWaitingForFiles, setIsWaitingForFiles] = useState(false);
  const pickerHost = usePickerHost({
    getValues: () => files,
    restoreValues: (values) => setFiles(values as FileRead[]),
  });
  const hasFiles = files.length > 0 || pickerHost.isImporting;
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > MAX_MESSAGE_LENGTH;
  // A draft holds only the text.
  useDiscardGuard(hasFiles, () => false);

  function changeText(newText: string): void {
    setText(newText);
    saveDraft(session, conversationId, newText);
  }

  function setFiles(newFiles: FileRead[]): void {
    filesRef.current = newFiles;
    setShownFiles(newFiles);
  }

  function addFiles(newFiles: FileRead[]): void {
    setFiles([...filesRef.current, ...newFiles]);
  }

  /** If the outbox cannot store the message, it returns to the composer. */
  function queueMessage(content: Omit<MessageCreate, "messageId">, file?: FileRead): void {
    enqueueMessage(session, conversationId, { ...content, fileId: file?.id }).then(
      onQueued,
      (error: unknown) => {
        changeText(content.body + getSavedText());
        if (file) addFiles([file]);
        showErrorToast(error);
      },
    );
  }

  /** Clears the input before the disk write, so that typing can continue. Each file is a message. */
  function queueDraft(): void {
    const body = getSavedText().trim();
    const draftFiles = filesRef.current;
    if ((body === "" && draftFiles.length === 0) || body.length > MAX_MESSAGE_LENGTH) return;
    changeText("");
    setFiles([]);
    playCommitHaptic();
    draftFiles.slice(0, -1).forEach((file) => queueMessage({ body: "" }, file));
    const mentionedStaffIds = listMentionedIds(body, mentionableStaff).slice(0, MAX_MENTION_COUNT);
    queueMessage({ body, quotedSequenceNumber, mentionedStaffIds }, draftFiles.at(-1));
  }

  async function queueDraftAfterImports(): Promise<void> {
    setIsWaitingForFiles(true);
    if (await pickerHost.waitForImports()) queueDraft();
    setIsWaitingForFiles(false);
  }

  return {
    text,
    files,
    isTooLong,
    mentionSuggestions: listMentionSuggestions(text, mentionableStaff),
    canSend: (trimmedText !== "" || hasFiles) && !isTooLong && !isWaitingForFiles,
    pickerHost,
    changeText,
    addFiles,
    removeFile: (file) => setFiles(files.filter((other) => other !== file)),
    sendDraft: pickerHost.isImporting ? queueDraftAfterImports : queueDraft,
  };
}
