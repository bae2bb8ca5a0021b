import { useRef, useState } from "react";

import type { ConversationRead, FileRead, MessageCreate } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { showErrorToast } from "@/components/ui/toast";
import { playCommitHaptic } from "@/device/haptics";
import { type Draft, type DraftState, useDraft } from "@/hooks/chat/use-draft";
import { type PickerHost, usePickerHost } from "@/hooks/files/use-picker-host";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { enqueueMessage } from "@/offline/chat/chat-outbox";
import { useUserSession } from "@/providers/user-session-provider";

export const MAX_MESSAGE_LENGTH = API_LIMITS.MessageCreate.body.maxLength;

const MAX_MENTION_COUNT = API_LIMITS.MessageCreate.mentionedStaffIds.maxItems;
const EMPTY_DRAFT: Draft = { text: "", selectedIds: [] };

interface ComposerState {
  draft: DraftState;
  files: FileRead[];
  isTooLong: boolean;
  canSend: boolean;
  pickerHost: PickerHost;
  addFiles: (files: FileRead[]) => void;
  removeFile: (file: FileRead) => void;
  sendDraft: () => void;
}

export function useComposer(
  conversation: ConversationRead,
  quotedSequenceNumber: number | undefined,
  onQueued: () => void,
): ComposerState {
  const session = useUserSession();
  const draft = useDraft(conversation);
  const [files, setShownFiles] = useState<FileRead[]>([]);
  // A send that has waited for an import runs before the next render.
  const filesRef = useRef(files);
  const [isWaitingForFiles, setIsWaitingForFiles] = useState(false);
  const pickerHost = usePickerHost({
    getValues: () => files,
    restoreValues: (values) => setFiles(values as FileRead[]),
  });
  const hasFiles = files.length > 0 || pickerHost.isImporting;
  const trimmedText = draft.text.trim();
  const isTooLong = trimmedText.length > MAX_MESSAGE_LENGTH;
  // A draft holds only the text.
  useDiscardGuard(hasFiles, () => false);

  function setFiles(newFiles: FileRead[]): void {
    filesRef.current = newFiles;
    setShownFiles(newFiles);
  }

  function addFiles(newFiles: FileRead[]): void {
    setFiles([...filesRef.current, ...newFiles]);
  }

  /** If the outbox cannot store the message, it returns to the composer. */
  function queueMessage(
    { text, selectedIds }: Draft,
    file: FileRead | undefined,
    references: Pick<MessageCreate, "quotedSequenceNumber" | "mentionedStaffIds"> = {},
  ): void {
    const body = text.trim();
    enqueueMessage(session, conversation.id, { body, ...references, fileId: file?.id }).then(
      onQueued,
      (error: unknown) => {
        const nextDraft = draft.getSavedDraft();
        draft.setDraft({
          text: body + nextDraft.text,
          selectedIds: [...selectedIds, ...nextDraft.selectedIds],
        });
        if (file) addFiles([file]);
        showErrorToast(error);
      },
    );
  }

  /** Clears the input before the disk write, so that typing can continue. Each file is a message. */
  function queueDraft(): void {
    const savedDraft = draft.getSavedDraft();
    const bodyLength = savedDraft.text.trim().length;
    const draftFiles = filesRef.current;
    if ((bodyLength === 0 && draftFiles.length === 0) || bodyLength > MAX_MESSAGE_LENGTH) return;
    draft.setDraft(EMPTY_DRAFT);
    setFiles([]);
    playCommitHaptic();
    draftFiles.slice(0, -1).forEach((file) => queueMessage(EMPTY_DRAFT, file));
    const mentionedStaffIds = draft.listMentionedIds(savedDraft).slice(0, MAX_MENTION_COUNT);
    queueMessage(savedDraft, draftFiles.at(-1), { quotedSequenceNumber, mentionedStaffIds });
  }

  async function queueDraftAfterImports(): Promise<void> {
    setIsWaitingForFiles(true);
    if (await pickerHost.waitForImports()) queueDraft();
    setIsWaitingForFiles(false);
  }

  return {
    draft,
    files,
    isTooLong,
    canSend: (trimmedText !== "" || hasFiles) && !isTooLong && !isWaitingForFiles,
    pickerHost,
    addFiles,
    removeFile: (file) => setFiles(files.filter((other) => other !== file)),
    sendDraft: pickerHost.isImporting ? queueDraftAfterImports : queueDraft,
  };
}
