import { useState } from "react";

import type { FileRead } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { showErrorToast } from "@/components/ui/toast";
import { playCommitHaptic } from "@/device/haptics";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { getDrafts, saveDraft } from "@/offline/chat/chat-drafts";
import { enqueueMessage } from "@/offline/chat/chat-outbox";
import { useUserSession } from "@/providers/user-session-provider";

export const MAX_MESSAGE_LENGTH = API_LIMITS.MessageCreate.body.maxLength;

interface ComposerState {
  text: string;
  files: FileRead[];
  isTooLong: boolean;
  canSend: boolean;
  changeText: (text: string) => void;
  addFiles: (files: FileRead[]) => void;
  removeFile: (file: FileRead) => void;
  sendDraft: () => void;
}

export function useComposer(conversationId: string, onQueued: () => void): ComposerState {
  const session = useUserSession();
  const getSavedText = (): string => getDrafts(session)[conversationId] ?? "";
  const [text, setText] = useState(getSavedText);
  const [files, setFiles] = useState<FileRead[]>([]);
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > MAX_MESSAGE_LENGTH;
  // A draft holds only the text.
  useDiscardGuard(files.length > 0, () => false);

  function changeText(newText: string): void {
    setText(newText);
    saveDraft(session, conversationId, newText);
  }

  function addFiles(newFiles: FileRead[]): void {
    setFiles((current) => [...current, ...newFiles]);
  }

  /** If the outbox cannot store the message, it returns to the composer. */
  function queueMessage(body: string, file?: FileRead): void {
    enqueueMessage(session, conversationId, body, file?.id).then(onQueued, (error: unknown) => {
      changeText(body + getSavedText());
      if (file) addFiles([file]);
      showErrorToast(error);
    });
  }

  /** Clears the input before the disk write, so that typing can continue. Each file is a message. */
  function sendDraft(): void {
    changeText("");
    setFiles([]);
    playCommitHaptic();
    files.slice(0, -1).forEach((file) => queueMessage("", file));
    queueMessage(trimmedText, files.at(-1));
  }

  return {
    text,
    files,
    isTooLong,
    canSend: (trimmedText !== "" || files.length > 0) && !isTooLong,
    changeText,
    addFiles,
    removeFile: (file) => setFiles(files.filter((other) => other !== file)),
    sendDraft,
  };
}
