import { useState } from "react";

import { API_LIMITS } from "@/api/generated/limits";
import { showErrorToast } from "@/components/ui/toast";
import { playCommitHaptic } from "@/device/haptics";
import { getDrafts, saveDraft } from "@/offline/chat/chat-drafts";
import { enqueueMessage } from "@/offline/chat/chat-outbox";
import { useUserSession } from "@/providers/user-session-provider";

export const MAX_MESSAGE_LENGTH = API_LIMITS.MessageCreate.body.maxLength;

interface Composer {
  text: string;
  isTooLong: boolean;
  canSend: boolean;
  changeText: (text: string) => void;
  sendMessage: () => void;
}

export function useComposer(conversationId: string, onQueued: () => void): Composer {
  const session = useUserSession();
  const [text, setText] = useState(() => getDrafts(session)[conversationId] ?? "");
  const body = text.trim();
  const isTooLong = body.length > MAX_MESSAGE_LENGTH;

  function changeText(newText: string): void {
    setText(newText);
    saveDraft(session, conversationId, newText);
  }

  function sendMessage(): void {
    changeText("");
    playCommitHaptic();
    enqueueMessage(session, conversationId, body).then(onQueued, (error: unknown) => {
      changeText(text + (getDrafts(session)[conversationId] ?? ""));
      showErrorToast(error);
    });
  }

  return { text, isTooLong, canSend: body !== "" && !isTooLong, changeText, sendMessage };
}
